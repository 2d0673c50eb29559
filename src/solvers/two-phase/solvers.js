import { createRandomCube } from '../cube/cube';
import { createCubeFromStickers } from '../cube/cubeStickers';
import { joinStages } from '../solutionStages';
import { PHASE_1_TABLE_SET } from './phase1Tables';
import { EXTENDED_PERIMETER_TABLE_SET, PHASE_2_TABLE_SET } from './phase2Tables';
import { findScramble, solveCube } from './solveCube';

// Two-phase search. Phase 1 orients every piece and brings the four middle edges into their slice;
// phase 2 finishes with U, D and half turns. Longer phase 1 solutions are tried until the total is
// short enough.

export const fastestSolver = {
  puzzleId: '333',
  method: 'fastest',
  tableSets: [PHASE_1_TABLE_SET, PHASE_2_TABLE_SET],
  optionalTableSets: [EXTENDED_PERIMETER_TABLE_SET],
  solve({ state }, job) {
    const moves = solveCube(createCubeFromStickers(state.stickers), job);
    return joinStages([{ name: 'Whole cube', moves }]);
  },
  createScramble: (random, job) => findScramble(createRandomCube(random), job),
};

export const solvers = [fastestSolver];
