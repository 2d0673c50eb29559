import { buildCoordinateMoveTable, combineMoveTables, createPieceCoordinate } from './coordinates';
import { createSubgroup } from './model';

/** The `previousTurnIndex` at the start of a sequence. */
export const NO_TURN = -1;

const MOVE_TABLES_END_FRACTION = 0.1;
/** The perimeter build polls once for each subtree of this height. */
const POLL_HEIGHT = 5;

/**
 * Returns the last step, which solves every piece of `faceCodes`. Its state is four values, each of
 * which combines the coordinates of one of `pieceGroups`; `groupSizes` are their piece counts.
 */
export function createFinishStep(puzzleId, { faceCodes, groupSizes, ...searchOptions }) {
  const subgroup = createSubgroup(puzzleId, faceCodes);
  const coordinates = subgroup.pieces.map((piece) => createPieceCoordinate(subgroup, piece));
  const pieceGroups = groupSizes.map((size) => coordinates.splice(0, size));
  return { subgroup, pieceGroups, ...searchOptions };
}

/** Returns an integer whose low bits depend on all arguments. The multipliers are arbitrary and odd. */
export function hashPerimeterEntry(first, second, third, fourth, distance) {
  return (
    first * 82904771 +
    second * 51362459 +
    third * 109873513 +
    fourth * 30271847 +
    distance * 7368787
  );
}

/**
 * Returns a bitmap with the bit of `(state, distance)` set if `distance` moves, at most `radius`, can
 * solve the state. Other entries share those bits, so only a clear bit is conclusive.
 */
function buildPerimeter({ subgroup: { moves }, radius, bitCount }, moveTables, job) {
  const [firstMoves, secondMoves, thirdMoves, fourthMoves] = moveTables;
  const moveCount = moves.length;
  const turnIndices = moves.map(({ turnIndex }) => turnIndex);
  const bitmap = new Uint8Array(bitCount / 8);
  const bitMask = bitCount - 1;
  const hashEntry = hashPerimeterEntry;
  const pollDistance = radius - POLL_HEIGHT;
  const successorCount = turnIndices.filter((turnIndex) => turnIndex !== 0).length;
  const expectedPollCount = moveCount * successorCount ** (pollDistance - 1);
  let pollCount = 0;

  function markChildren(first, second, third, fourth, distance, previousTurnIndex) {
    if (distance === pollDistance + 1) {
      job.checkCancelled();
      job.reportProgress(pollCount++ / expectedPollCount);
    }
    for (let move = 0; move < moveCount; move++) {
      const turnIndex = turnIndices[move];
      if (turnIndex === previousTurnIndex) continue;
      const nextFirst = firstMoves[first * moveCount + move];
      const nextSecond = secondMoves[second * moveCount + move];
      const nextThird = thirdMoves[third * moveCount + move];
      const nextFourth = fourthMoves[fourth * moveCount + move];
      const bit = hashEntry(nextFirst, nextSecond, nextThird, nextFourth, distance) & bitMask;
      bitmap[bit >> 3] |= 1 << (bit & 7);
      if (distance < radius) {
        markChildren(nextFirst, nextSecond, nextThird, nextFourth, distance + 1, turnIndex);
      }
    }
  }

  // The solved state at distance 0 has the hash 0.
  bitmap[0] = 1;
  markChildren(0, 0, 0, 0, 1, NO_TURN);
  return bitmap;
}

/** Returns the move table of each piece group, from `finish:moves0` on, and `finish:perimeter`. */
export function buildFinishTables(step, job) {
  const { subgroup, pieceGroups } = step;
  const moveTables = pieceGroups.map((coordinates) =>
    coordinates
      .map((coordinate) => buildCoordinateMoveTable(coordinate, subgroup, job))
      .reduce((first, second) => combineMoveTables(first, second, subgroup.moves.length)),
  );
  const perimeterJob = job.createSubjob(MOVE_TABLES_END_FRACTION, 1);
  return {
    ...Object.fromEntries(moveTables.map((table, index) => [`finish:moves${index}`, table])),
    'finish:perimeter': buildPerimeter(step, moveTables, perimeterJob),
  };
}
