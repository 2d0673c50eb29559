import { createRandom } from '../puzzles/random';
import { createJob } from './search/job';
import { pinTableSets } from './search/tableStore';
import { getScrambler, getScrambleTableSets } from './solverRegistry';

/** Returns the scramble moves that `seed` determines. `options` is as for `solvePuzzle`. */
export function createScramble({ puzzleId, seed }, options) {
  const solver = getScrambler(puzzleId);
  pinTableSets(getScrambleTableSets(solver));
  return solver.createScramble(createRandom(seed), createJob(options));
}
