import { extendCandidate } from './candidates';
import { readCoordinate } from './coordinates';
import { hashPerimeterEntry, NO_TURN } from './finishTables';

const NODES_PER_POLL = 4096;

function readPieceGroup(coordinates, locations) {
  return coordinates.reduce(
    (value, coordinate) => value * coordinate.size + readCoordinate(coordinate, locations),
    0,
  );
}

/**
 * Returns `findMoves(first, second, third, fourth, length, previousTurnIndex)`, which returns exactly
 * `length` moves that solve the state, or null. It tries every sequence until `radius` moves remain,
 * and from there only those that stay inside the perimeter.
 */
function createDepthSearch({ subgroup: { moves }, pieceGroups, radius, bitCount }, tables, poll) {
  const [firstMoves, secondMoves, thirdMoves, fourthMoves] = pieceGroups.map(
    (_, index) => tables[`finish:moves${index}`],
  );
  const bitmap = tables['finish:perimeter'];
  const bitMask = bitCount - 1;
  const hashEntry = hashPerimeterEntry;
  const moveCount = moves.length;
  const turnIndices = moves.map(({ turnIndex }) => turnIndex);
  let nodesUntilPoll = NODES_PER_POLL;

  return function findMoves(first, second, third, fourth, length, previousTurnIndex) {
    if (length === 0) return first + second + third + fourth === 0 ? [] : null;
    if (--nodesUntilPoll === 0) {
      nodesUntilPoll = NODES_PER_POLL;
      poll();
    }
    const distance = length - 1;
    for (let move = 0; move < moveCount; move++) {
      const turnIndex = turnIndices[move];
      if (turnIndex === previousTurnIndex) continue;
      const nextFirst = firstMoves[first * moveCount + move];
      const nextSecond = secondMoves[second * moveCount + move];
      const nextThird = thirdMoves[third * moveCount + move];
      const nextFourth = fourthMoves[fourth * moveCount + move];
      if (distance <= radius) {
        const bit = hashEntry(nextFirst, nextSecond, nextThird, nextFourth, distance) & bitMask;
        if ((bitmap[bit >> 3] & (1 << (bit & 7))) === 0) continue;
      }
      const laterMoves = findMoves(
        nextFirst,
        nextSecond,
        nextThird,
        nextFourth,
        distance,
        turnIndex,
      );
      if (laterMoves !== null) return [moves[move], ...laterMoves];
    }
    return null;
  };
}

/**
 * Returns the shortest full solution that continues any of `candidates`, by iterative deepening of
 * the total length. The progress is a half after `typicalNodeCount` nodes, and then slows down.
 */
export function searchFinish({ step, tables }, candidates, job) {
  let nodeCount = 0;
  const findMoves = createDepthSearch(step, tables, () => {
    job.checkCancelled();
    nodeCount += NODES_PER_POLL;
    job.reportProgress(nodeCount / (nodeCount + step.typicalNodeCount));
  });
  const states = candidates.map(({ locations }) =>
    step.pieceGroups.map((coordinates) => readPieceGroup(coordinates, locations)),
  );

  for (let totalLength = candidates[0].moves.length; ; totalLength++) {
    for (const [index, candidate] of candidates.entries()) {
      if (candidate.moves.length > totalLength) break;
      const moves = findMoves(...states[index], totalLength - candidate.moves.length, NO_TURN);
      if (moves !== null) return extendCandidate(candidate, moves, []);
    }
  }
}
