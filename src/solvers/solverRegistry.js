import { solvers as beginnerSolvers } from './beginner/solvers';
import { solvers as bigCubeSolvers } from './big-cube/solvers';
import { solvers as cfopSolvers } from './cfop/solvers';
import { solvers as clockSolvers } from './clock/solvers';
import { solvers as dodecahedronSolvers } from './dodecahedron/solvers';
import { solvers as gearSolvers } from './gear/solvers';
import { solvers as mirrorSolvers } from './mirror/solvers';
import { solvers as smallPuzzleSolvers } from './small/solvers';
import { solvers as squareOneSolvers } from './square-one/solvers';
import { solvers as twoPhaseSolvers } from './two-phase/solvers';

/**
 * Every solver. A solver is an object with:
 *
 * - `puzzleId` and `method`
 * - `tableSets`: the table sets that `solve` needs (see search/tableStore.js)
 * - `solve({ state, prefs }, job)`, which returns `{ moves, stages }`
 * - optionally `solveWithoutTables({ state, prefs }, job)`, which runs first and may return null
 * - optionally `optionalTableSets`, built while the worker is idle and read with `getLoadedTables`
 * - optionally `createScramble(random, job)`, which returns moves; one solver per puzzle has it
 * - optionally `scrambleTableSets`, if `createScramble` needs other sets than `tableSets`
 */
const SOLVERS = [
  ...twoPhaseSolvers,
  ...beginnerSolvers,
  ...bigCubeSolvers,
  ...cfopSolvers,
  ...clockSolvers,
  ...dodecahedronSolvers,
  ...gearSolvers,
  ...mirrorSolvers,
  ...smallPuzzleSolvers,
  ...squareOneSolvers,
];

export function listSolvers() {
  return SOLVERS;
}

export function getSolver(puzzleId, method) {
  const solver = SOLVERS.find((item) => item.puzzleId === puzzleId && item.method === method);
  if (!solver) throw new RangeError(`No solver for puzzleId "${puzzleId}" and method "${method}"`);
  return solver;
}

/** Returns the solver that generates the puzzle's scrambles. */
export function getScrambler(puzzleId) {
  const solver = SOLVERS.find((item) => item.puzzleId === puzzleId && item.createScramble);
  if (!solver) throw new RangeError(`No scramble generator for puzzleId "${puzzleId}"`);
  return solver;
}

export function getScrambleTableSets(solver) {
  return solver.createScramble ? (solver.scrambleTableSets ?? solver.tableSets) : [];
}
