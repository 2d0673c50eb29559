import { findShortSolution } from '../search/shortSolution';
import { joinStages } from '../solutionStages';
import { getCubePuzzle } from './slots';

/** `maxDisorderFraction` admits nearly every scramble of 12 moves and nearly no random state. */
const OPTIONS_BY_SIZE = {
  4: { width: 120, maxDisorderFraction: 0.85 },
  5: { width: 120, maxDisorderFraction: 0.82 },
  6: { width: 80, maxDisorderFraction: 0.78 },
  7: { width: 80, maxDisorderFraction: 0.72 },
};
const LEVEL_LIMIT = 20;
const ATTEMPT_COUNT = 3;

/** Returns true if the centers are solved and the edges paired, so that only a 3x3 remains. */
function isReduced(size, stickers) {
  const getBlockStart = (line) => (line === 0 || line === size - 1 ? line : 1);
  return stickers.every((color, index) => {
    const column = index % size;
    const row = Math.floor(index / size) % size;
    const offset = (row - getBlockStart(row)) * size + column - getBlockStart(column);
    return color === stickers[index - offset];
  });
}

/** Returns `{ moves, stages }` if search/shortSolution.js solves `state`, or else null. */
export function solveShortScramble(size, state, job) {
  // A reduced cube always has little disorder, and the 3x3 solver finds its short solutions too.
  const attemptCount = isReduced(size, state.stickers) ? 1 : ATTEMPT_COUNT;
  const options = { ...OPTIONS_BY_SIZE[size], levelLimit: LEVEL_LIMIT, attemptCount };
  const moves = findShortSolution(getCubePuzzle(size), state, options, job);
  return moves && joinStages([{ name: 'Whole cube', moves }]);
}
