// A Mirror cube has the mechanism of an ordinary cube, and its six heights take the role of the six
// colors. The ordinary solvers infer the solved arrangement, so either handedness works.

import { cube222Solver } from '../small/solvers';
import { fastestSolver } from '../two-phase/solvers';

export const solvers = [
  { ...cube222Solver, puzzleId: 'mirror-222', method: 'generic' },
  { ...fastestSolver, puzzleId: 'mirror-333', method: 'generic' },
];
