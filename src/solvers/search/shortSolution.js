/**
 * Solves a lightly scrambled puzzle without tables, by a beam search on its disorder (see
 * disorder.js). Undoing the latest move of a scramble repairs the junctions on one cut, while almost
 * any other move breaks more. The search therefore tends to retrace the scramble.
 */
import { findBeamPaths, MAX_SCORE } from './beamSearch';
import { createDisorderMeter, listJunctions, measureEdgeMismatch, readColorBits } from './disorder';
import { hashIntegers } from './hashIntegers';
import { permuteToUint16 } from './permuteToUint16';

const modelsByMoveGroups = new Map();

/** Lists the moves of one block, with meters of the disorder on its cut before and after each. */
function listTurnMoves(puzzle, junctions, names, turnIndex) {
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

/** Returns `{ junctions, moves }`, which are built once for each list of `moveGroups`. */
function getModel(puzzle, moveGroups, job) {
  if (!modelsByMoveGroups.has(moveGroups)) {
    const junctions = listJunctions(puzzle.geometry, job);
    const moves = moveGroups.flatMap((names, turnIndex) => {
      job.checkCancelled();
      return listTurnMoves(puzzle, junctions, names, turnIndex);
    });
    modelsByMoveGroups.set(moveGroups, { junctions, moves });
  }
  return modelsByMoveGroups.get(moveGroups);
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
 * Returns moves that solve the state, or null if the search finds none. `options` has those of
 * `findBeamPaths`, and:
 * - `maxEdgeMismatch`: the result of `measureEdgeMismatch` above which the search is skipped, so
 *   that a well-scrambled puzzle costs nothing
 * - `moveGroups`: the moves to search, by default `puzzle.moveGroups`
 */
export function findShortSolution(puzzle, { stickers }, options, job) {
  const { moveGroups = puzzle.moveGroups, maxEdgeMismatch, ...beamOptions } = options;
  const { junctions, moves } = getModel(puzzle, moveGroups, job);
  const colorBits = readColorBits(puzzle.geometry, stickers);
  if (measureEdgeMismatch(junctions, colorBits) > maxEdgeMismatch) return null;

  const disorder = createDisorderMeter(junctions)(colorBits);
  const stage = createStage(moves, [...colorBits, disorder]);
  const [path] = findBeamPaths(stage, [{ moves: [] }], beamOptions, job.createSubjob(0, 0));
  return path ? path.moveIndices.map((moveIndex) => moves[moveIndex].name) : null;
}
