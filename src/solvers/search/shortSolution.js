/**
 * Solves a lightly scrambled puzzle without tables, by a beam search on its disorder (see
 * disorder.js). Undoing the latest move of a scramble repairs the junctions on one cut, while almost
 * any other move breaks more. The search therefore tends to retrace the scramble.
 */
import { findBeamPaths, MAX_SCORE } from './beamSearch';
import { createDisorderMeter, getFullDisorder, listJunctions, readColorBits } from './disorder';
import { hashIntegers } from './hashIntegers';
import { permuteToUint16 } from './permuteToUint16';

const modelsByPuzzle = new Map();

/** Lists the moves of one block, with meters of the disorder on its cut before and after each. */
function listTurnMoves(puzzle, junctions, turnIndex) {
  const names = puzzle.moveGroups[turnIndex];
  const [{ pieceIndices }] = puzzle.getMotions(puzzle.createSolvedState(), names[0]);
  const turningPieces = new Set(pieceIndices);
  const isTurning = (index) => turningPieces.has(puzzle.geometry.stickers[index].pieceIndex);
  const cutJunctions = junctions.filter(
    ({ stickerIndices }) => stickerIndices.some(isTurning) && !stickerIndices.every(isTurning),
  );
  const measureCutBefore = createDisorderMeter(cutJunctions);

  return names.map((name) => {
    const permutation = puzzle.getMovePermutation(name);
    const measureCutAfter = createDisorderMeter(cutJunctions, permutation);
    return { name, turnIndex, axis: turnIndex, permutation, measureCutBefore, measureCutAfter };
  });
}

/** Returns `{ junctions, moves }`, which are built once for each puzzle. */
function getModel(puzzle, job) {
  if (!modelsByPuzzle.has(puzzle)) {
    const junctions = listJunctions(puzzle.geometry, job);
    const moves = puzzle.moveGroups.flatMap((_, turnIndex) => {
      job.checkCancelled();
      return listTurnMoves(puzzle, junctions, turnIndex);
    });
    modelsByPuzzle.set(puzzle, { junctions, moves });
  }
  return modelsByPuzzle.get(puzzle);
}

/** Returns a stage of beamSearch.js. A state is the color bit of each sticker, then the disorder. */
function createStage(moves, rootState) {
  const stickerCount = rootState.length - 1;
  const maxScore = MAX_SCORE;

  function scoreChildren(state, moveIndices, scores) {
    let turnIndex = null;
    let cutDisorder = 0;
    for (let index = 0, count = moveIndices.length; index < count; index++) {
      const move = moves[moveIndices[index]];
      if (move.turnIndex !== turnIndex) {
        turnIndex = move.turnIndex;
        cutDisorder = move.measureCutBefore(state);
      }
      // A cut without disorder was hardly the latest to turn, so its moves are not worth measuring.
      if (cutDisorder === 0) scores[index] = maxScore;
      else scores[index] = state[stickerCount] - cutDisorder + move.measureCutAfter(state);
    }
  }

  function applyMove(state, moveIndex) {
    const { permutation, measureCutBefore, measureCutAfter } = moves[moveIndex];
    const child = permuteToUint16(state, permutation, stickerCount + 1);
    child[stickerCount] = state[stickerCount] + measureCutAfter(state) - measureCutBefore(state);
    return child;
  }

  return {
    moves,
    listRootStates: () => [rootState],
    scoreState: (state) => state[stickerCount],
    scoreChildren,
    applyMove,
    hashState: hashIntegers,
  };
}

/**
 * Returns moves from `puzzle.moveGroups` that solve the state, or null if the search finds none. It
 * is skipped if the disorder exceeds `options.maxDisorderFraction` of the full disorder, so that a
 * well-scrambled puzzle costs nothing. The other `options` are those of `findBeamPaths`.
 */
export function findShortSolution(puzzle, { stickers }, options, job) {
  const { maxDisorderFraction, ...beamOptions } = options;
  const { junctions, moves } = getModel(puzzle, job);
  const colorBits = readColorBits(puzzle.geometry, stickers);
  const disorder = createDisorderMeter(junctions)(colorBits);
  if (disorder > maxDisorderFraction * getFullDisorder(junctions)) return null;

  const stage = createStage(moves, [...colorBits, disorder]);
  const [path] = findBeamPaths(stage, [{ moves: [] }], beamOptions, job.createSubjob(0, 0));
  return path ? path.moveIndices.map((moveIndex) => moves[moveIndex].name) : null;
}
