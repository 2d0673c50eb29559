import { getPuzzle } from '../../puzzles/catalog';
import { applyPermutation } from '../../puzzles/geometry/permutations';
import { createRange } from '../search/coordinates';
import { readPieceState } from './pieceState';
import { createPuzzleSearch, createSearchModel } from './puzzleSearch';
import { DINO_SEARCH } from './searchDefinitions';

// Every edge of a Dino moves, so 24 states look solved. The search follows each turn with the
// rotation that returns one edge, the anchor, to its position. That leaves two solved states, which
// are mirror images.

/** The top sticker of the top back edge. */
const ANCHOR_INDEX = 0;
/** The reflection that keeps the anchor in its position. */
const MIRRORED_CODES = { L: 'R', R: 'L' };

/** Returns the sticker `permutation` followed by the rotation that restores the anchor. */
function restoreAnchor(puzzle, permutation) {
  const rotation = puzzle
    .getRotations()
    .find((candidate) => permutation[candidate[ANCHOR_INDEX]] === ANCHOR_INDEX);
  return applyPermutation(permutation, rotation);
}

function getAnchoredPermutation(puzzle, move) {
  return restoreAnchor(puzzle, puzzle.getMovePermutation(move));
}

function createDinoModel(puzzle) {
  const { stickers } = puzzle.createSolvedState();
  return createSearchModel(puzzle, {
    getMovePermutation: (move) => getAnchoredPermutation(puzzle, move),
    goals: [stickers, stickers.map((code) => MIRRORED_CODES[code] ?? code)],
  });
}

/** Returns the solved stickers in which the edge now in the anchor's position is solved. */
function inferAnchoredStickers(puzzle, state) {
  const { pieces, stickers } = puzzle.geometry;
  const anchorIndices = pieces[stickers[ANCHOR_INDEX].pieceIndex].stickerIndices;
  const solvedStickers = puzzle.inferSolvedStickers(state);
  const rotation = puzzle
    .getRotations()
    .find((candidate) =>
      anchorIndices.every((index) => solvedStickers[candidate[index]] === state.stickers[index]),
    );
  return applyPermutation(solvedStickers, rotation);
}

/** Returns the moves that equal `anchoredMoves` on a puzzle that is never rotated. */
function removeRotations(puzzle, anchoredMoves) {
  const allMoves = puzzle.moveGroups.flat();
  let sourceIndices = createRange(puzzle.stickerCount);
  const applyMove = (move) => applyPermutation(sourceIndices, puzzle.getMovePermutation(move));

  return anchoredMoves.map((anchoredMove) => {
    const turn = getAnchoredPermutation(puzzle, anchoredMove);
    const expected = applyPermutation(restoreAnchor(puzzle, sourceIndices), turn);
    const move = allMoves.find((candidate) =>
      restoreAnchor(puzzle, applyMove(candidate)).every((source, i) => source === expected[i]),
    );
    sourceIndices = applyMove(move);
    return move;
  });
}

const search = createPuzzleSearch(DINO_SEARCH, createDinoModel);

export const dinoSearch = {
  ...search,
  solveState(state, job) {
    const puzzle = getPuzzle(search.puzzleId);
    const start = readPieceState(puzzle, state.stickers, inferAnchoredStickers(puzzle, state));
    return removeRotations(puzzle, search.findMoves(start, job));
  },
};
