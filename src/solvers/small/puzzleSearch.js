import { getPuzzle } from '../../puzzles/catalog';
import { applyPermutation } from '../../puzzles/geometry/permutations';
import { areVectorsEqual, getCrossProduct } from '../../puzzles/geometry/vector';
import { createCoordinateSearch } from '../search/coordinateSearch';
import { createPieceState, multiplyPieceStates, readPieceState } from './pieceState';

const TABLE_VERSION = 4;

/** Returns, for each move group, the index of the first one that turns about the same line. */
function getAxisIndices(puzzle, moveGroups) {
  const solved = puzzle.createSolvedState();
  const axes = moveGroups.map(([move]) => puzzle.getMotions(solved, move)[0].rotations[0].axis);
  return axes.map((axis) =>
    axes.findIndex((other) => areVectorsEqual(getCrossProduct(axis, other), [0, 0, 0])),
  );
}

/**
 * Returns the model of `puzzle` for `createCoordinateSearch`. By default every move group turns as
 * the geometry says, and the solved state is the only goal.
 */
export function createSearchModel(puzzle, options = {}) {
  const { stickers: solvedStickers } = puzzle.createSolvedState();
  const {
    moveGroups = puzzle.moveGroups,
    getMovePermutation = puzzle.getMovePermutation,
    goals = [solvedStickers],
  } = options;
  const readStickers = (stickers) => readPieceState(puzzle, stickers, solvedStickers);
  const axisIndices = getAxisIndices(puzzle, moveGroups);

  const turns = moveGroups.map(([move, inverse, halfTurn], index) => {
    const moveState = readStickers(applyPermutation(solvedStickers, getMovePermutation(move)));
    return {
      names: [move, halfTurn, inverse].filter(Boolean),
      axis: axisIndices[index],
      apply: (state) => multiplyPieceStates(state, moveState),
    };
  });
  return { solvedState: readStickers(solvedStickers), turns, goalStates: goals.map(readStickers) };
}

/**
 * Returns `{ puzzleId, tableSet, findMoves, solveState }` for one of
 * searchDefinitions.js. `findMoves` takes a piece state and `solveState` a legal sticker state.
 * `createModel(puzzle)` runs on first use.
 */
export function createPuzzleSearch({ puzzleId, ...definition }, createModel = createSearchModel) {
  const { tableSet, findMoves } = createCoordinateSearch({
    ...definition,
    id: `small-${puzzleId}`,
    version: TABLE_VERSION,
    createModel: () => createModel(getPuzzle(puzzleId)),
  });

  // The move groups leave some piece in its position, so only one solved state fits the stickers.
  function solveState(state, job) {
    return findMoves(createPieceState(getPuzzle(puzzleId).readPieces(state).orbits), job);
  }

  return { puzzleId, tableSet, findMoves, solveState };
}
