import { extendCandidate, rotateCandidates } from './candidates';
import { readCoordinate } from './coordinates';
import { getExcludedTurn } from './finishTables';
import { MOVES_PER_TURN } from './model';

const EXPANSIONS_PER_POLL = 2048;

function readGroupValue(coordinates, locations) {
  return coordinates.reduce(
    (value, coordinate) => value * coordinate.size + readCoordinate(coordinate, locations),
    0,
  );
}

function isSolvedAfter({ pieces }, locations, moves) {
  return pieces.every(
    ({ stickerIndices: [solvedIndex] }) =>
      moves.reduce((location, { targets }) => targets[location], locations[solvedIndex]) ===
      solvedIndex,
  );
}

/**
 * Returns `findMoves({ locations, values }, length)`, which returns exactly `length` moves that solve
 * the state and fit `getExcludedTurn`, or null. It tries every sequence until `radius` moves remain,
 * and from there only those inside the perimeter (see finishTables.js).
 */
function createDepthSearch(step, tables, poll) {
  const { subgroup, coordinateGroups, radius } = step;
  const getGroupTables = (name) => coordinateGroups.map((_, i) => tables[`finish:${name}${i}`]);
  const [firstMoves, secondMoves, thirdMoves] = getGroupTables('moves');
  const [firstKeys, secondKeys, thirdKeys] = getGroupTables('keys');
  const bitmap = tables['finish:perimeter'];
  const turnCount = subgroup.turns.length;
  const powerCount = MOVES_PER_TURN;
  let expansionsUntilPoll = EXPANSIONS_PER_POLL;
  let startLocations = null;
  /** The move indices of the current sequence, last move first. */
  let reversedPath = [];

  const listPathMoves = () => reversedPath.map((index) => subgroup.moves[index]).reverse();

  function searchNode(first, second, third, length, previousTurn) {
    // The three groups leave out a few pieces, so a replay verifies the solution.
    if (length === 0) {
      return (
        first + second + third === 0 && isSolvedAfter(subgroup, startLocations, listPathMoves())
      );
    }
    for (let turn = 0; turn < turnCount; turn++) {
      if (turn === previousTurn) continue;
      const firstEntry = first * turnCount + turn;
      const secondEntry = second * turnCount + turn;
      const thirdEntry = third * turnCount + turn;
      if (length <= radius) {
        const bit =
          firstKeys[firstEntry] ^ secondKeys[secondEntry] ^ thirdKeys[thirdEntry] ^ length;
        if ((bitmap[bit >> 3] & (1 << (bit & 7))) === 0) continue;
      }
      if (--expansionsUntilPoll === 0) {
        expansionsUntilPoll = EXPANSIONS_PER_POLL;
        poll();
      }
      for (let power = 0; power < powerCount; power++) {
        reversedPath[length - 1] = turn * powerCount + power;
        const isSolved = searchNode(
          firstMoves[firstEntry * powerCount + power],
          secondMoves[secondEntry * powerCount + power],
          thirdMoves[thirdEntry * powerCount + power],
          length - 1,
          turn,
        );
        if (isSolved) return true;
      }
    }
    return false;
  }

  return function findMoves({ locations, values }, length) {
    startLocations = locations;
    reversedPath = new Array(length).fill(0);
    return searchNode(...values, length, getExcludedTurn(step, length)) ? listPathMoves() : null;
  };
}

/**
 * Returns the shortest full solution that continues any of `candidates`, by iterative deepening of
 * the total length. The progress is a half after `typicalExpansionCount`, and then slows down.
 */
export function searchFinish({ step, tables }, candidates, job) {
  let expansionCount = 0;
  const findMoves = createDepthSearch(step, tables, () => {
    job.checkCancelled();
    expansionCount += EXPANSIONS_PER_POLL;
    job.reportProgress(expansionCount / (expansionCount + step.typicalExpansionCount));
  });
  const roots = rotateCandidates(candidates, step.rotations, job);
  const states = roots.map(({ locations }) => ({
    locations,
    values: step.coordinateGroups.map((coordinates) => readGroupValue(coordinates, locations)),
  }));

  for (let totalLength = candidates[0].moves.length; ; totalLength++) {
    for (const [index, candidate] of roots.entries()) {
      if (candidate.moves.length > totalLength) break;
      const moves = findMoves(states[index], totalLength - candidate.moves.length);
      if (moves !== null) return extendCandidate(candidate, moves, []);
    }
  }
}
