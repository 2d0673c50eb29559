import { createRandom, getRandomIndex } from '../../puzzles/random';
import { listSubgroupRotations } from './candidates';
import { buildCoordinateMoveTable, combineMoveTables, createPieceCoordinate } from './coordinates';
import { createSubgroup, MOVES_PER_TURN } from './model';

/**
 * The perimeter is a bitmap that answers: can `length` moves, the first of them on a given face, solve
 * this state? Other questions share its bits, so only a clear bit, which means no, is conclusive.
 *
 * The answer does not depend on how far that face is turned already, so one bit serves all five
 * positions. That makes the perimeter one move deeper for the same size and build time.
 *
 *   bit = firstKeys[first * turnCount + turn] ^ secondKeys[...] ^ thirdKeys[...] ^ length
 *
 * Two faces alternate, and a rotation exchanges them. Their perimeter is halved by holding only the
 * sequences that end on the first face, and the search tries each state under both rotations.
 */

const NO_TURN = -1;
const KEY_SEED = 1;
const NO_KEY = -1;
const PERIMETER_START_FRACTION = 0.1;
/** The perimeter build polls once for each subtree of this height. */
const POLL_HEIGHT = 3;

/**
 * Returns the last step, which solves every piece of `faceCodes`. Its search follows three groups of
 * those pieces, each combined into one value; `pieceIndexGroups` indexes the subgroup's pieces.
 */
export function createFinishStep(puzzleId, { faceCodes, pieceIndexGroups, ...searchOptions }) {
  const subgroup = createSubgroup(puzzleId, faceCodes);
  const coordinateGroups = pieceIndexGroups.map((pieceIndices) =>
    pieceIndices.map((index) => createPieceCoordinate(subgroup, subgroup.pieces[index])),
  );
  const isAlternating = faceCodes.length === 2;
  const rotations = listSubgroupRotations(puzzleId, subgroup);
  return {
    subgroup,
    coordinateGroups,
    isAlternating,
    rotations: isAlternating ? rotations : rotations.slice(0, 1),
    ...searchOptions,
  };
}

/** Returns the turn that a sequence of `length` moves in the perimeter cannot start with, if any. */
export function getExcludedTurn({ isAlternating }, length) {
  return isAlternating ? length % 2 : NO_TURN;
}

/** Returns a random key for each value and turn, which the moves of that turn do not change. */
function buildKeys({ subgroup: { turns }, bitCount }, moveTable, random) {
  const turnCount = turns.length;
  const powerCount = MOVES_PER_TURN;
  const keys = new Int32Array(moveTable.length / powerCount).fill(NO_KEY);
  for (let entry = 0; entry < keys.length; entry++) {
    if (keys[entry] !== NO_KEY) continue;
    const turn = entry % turnCount;
    keys[entry] = getRandomIndex(bitCount, random);
    for (let power = 0; power < powerCount; power++) {
      keys[moveTable[entry * powerCount + power] * turnCount + turn] = keys[entry];
    }
  }
  return keys;
}

/** Returns the perimeter of every `length` up to `radius`, by a depth-first search from solved. */
function buildPerimeter(step, moveTables, keyTables, job) {
  const { subgroup, radius, bitCount, isAlternating } = step;
  const [firstMoves, secondMoves, thirdMoves] = moveTables;
  const [firstKeys, secondKeys, thirdKeys] = keyTables;
  const turnCount = subgroup.turns.length;
  const powerCount = MOVES_PER_TURN;
  const bitmap = new Uint8Array(bitCount / 8);
  const pollLength = radius - POLL_HEIGHT;
  const branchCount = (turnCount - 1) * powerCount;
  const lastTurnCount = isAlternating ? 1 : turnCount;
  const expectedPollCount = lastTurnCount * branchCount ** (pollLength - 2);
  let pollCount = 0;

  /**
   * Marks the turns that can follow each move of `turn`, whose results start at these rows of the move
   * tables. Most marks are at the last `length`, where this form needs no call for each.
   */
  function markSuccessors(firstRow, secondRow, thirdRow, turn, length) {
    if (length === pollLength) {
      job.checkCancelled();
      job.reportProgress(pollCount++ / expectedPollCount);
    }
    for (let nextTurn = 0; nextTurn < turnCount; nextTurn++) {
      if (nextTurn === turn) continue;
      for (let power = 0; power < powerCount; power++) {
        const first = firstMoves[firstRow + power] * turnCount + nextTurn;
        const second = secondMoves[secondRow + power] * turnCount + nextTurn;
        const third = thirdMoves[thirdRow + power] * turnCount + nextTurn;
        const bit = firstKeys[first] ^ secondKeys[second] ^ thirdKeys[third] ^ length;
        bitmap[bit >> 3] |= 1 << (bit & 7);
        if (length === radius) continue;
        markSuccessors(
          first * powerCount,
          second * powerCount,
          third * powerCount,
          nextTurn,
          length + 1,
        );
      }
    }
  }

  for (let turn = 0; turn < turnCount; turn++) {
    if (turn === getExcludedTurn(step, 1)) continue;
    const bit = firstKeys[turn] ^ secondKeys[turn] ^ thirdKeys[turn] ^ 1;
    bitmap[bit >> 3] |= 1 << (bit & 7);
    const row = turn * powerCount;
    markSuccessors(row, row, row, turn, 2);
  }
  return bitmap;
}

/** Returns `finish:perimeter`, and `finish:moves0`, `finish:keys0` and so on for each group. */
export function buildFinishTables(step, job) {
  const { subgroup, coordinateGroups } = step;
  const random = createRandom(KEY_SEED);
  const moveTables = coordinateGroups.map((coordinates) =>
    coordinates
      .map((coordinate) => buildCoordinateMoveTable(coordinate, subgroup, job))
      .reduce((first, second) => combineMoveTables(first, second, subgroup.moves.length)),
  );
  const keyTables = moveTables.map((moveTable) => {
    job.checkCancelled();
    return buildKeys(step, moveTable, random);
  });
  const perimeterJob = job.createSubjob(PERIMETER_START_FRACTION, 1);
  return Object.fromEntries([
    ...moveTables.map((table, index) => [`finish:moves${index}`, table]),
    ...keyTables.map((table, index) => [`finish:keys${index}`, table]),
    ['finish:perimeter', buildPerimeter(step, moveTables, keyTables, perimeterJob)],
  ]);
}
