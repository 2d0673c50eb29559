import { findShortSolution } from '../search/shortSolution';
import { joinStages } from '../solutionStages';
import { convertToBlockMoves, listLayerMoveGroups } from './layerMoves';
import { getCubePuzzle } from './slots';

/** These admit nearly every scramble of 12 moves and nearly no random state. */
const MAX_EDGE_MISMATCHES = { 4: 0.89, 5: 0.86, 6: 0.78, 7: 0.72 };
const BLOCK_BEAM_OPTIONS = {
  4: { width: 120, attemptCount: 3, levelLimit: 20 },
  5: { width: 120, attemptCount: 2, levelLimit: 20 },
  6: { width: 80, attemptCount: 3, levelLimit: 20 },
  7: { width: 80, attemptCount: 3, levelLimit: 20 },
};
/** Swipes in Free play turn single layers, which a search of layer moves retraces more often. */
const LAYER_BEAM_OPTIONS = { width: 400, attemptCount: 1, levelLimit: 12 };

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

function findMoves(size, state, job) {
  const puzzle = getCubePuzzle(size);
  const maxEdgeMismatch = MAX_EDGE_MISMATCHES[size];
  const searchMoves = (options) =>
    findShortSolution(puzzle, state, { ...options, maxEdgeMismatch }, job);

  // A reduced cube always has little disorder, and the 3x3 solver finds its short solutions too.
  if (isReduced(size, state.stickers)) {
    return searchMoves({ ...BLOCK_BEAM_OPTIONS[size], attemptCount: 1 });
  }
  const blockMoves = searchMoves(BLOCK_BEAM_OPTIONS[size]);
  if (blockMoves || !puzzle.freePlay) return blockMoves;
  const layerMoves = searchMoves({ ...LAYER_BEAM_OPTIONS, moveGroups: listLayerMoveGroups(size) });
  return layerMoves && convertToBlockMoves(size, layerMoves);
}

/** Returns `{ moves, stages }` if search/shortSolution.js solves `state`, or else null. */
export function solveShortScramble(size, state, job) {
  const moves = findMoves(size, state, job);
  return moves && joinStages([{ name: 'Whole cube', moves }]);
}
