import { solvers as twoPhaseSolvers } from './two-phase/solvers';

/**
 * Every solver. A solver is an object with:
 *
 * - `puzzleId` and `method`
 * - `tableSets`: the table sets that `solve` needs (see search/tableStore.js)
 * - `solve({ state, prefs }, job)`, which returns `{ moves, stages }`
 * - optionally `optionalTableSets`, built while the worker is idle and read with `getLoadedTables`
 * - optionally `createScramble(random, job)`, which returns moves; one solver per puzzle has it
 * - optionally `scrambleTableSets`, if `createScramble` needs other sets than `tableSets`
 */
const SOLVERS = [...twoPhaseSolvers];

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
