import { buildConjugationTable } from '../../search/conjugationTable';
import { createRange } from '../../search/coordinates';
import { getCost } from './cost';

const ROWS_PER_POLL = 16;

/** Returns the costs of one coordinate. `options` is as for `buildPairCosts`. */
export function buildSingleCosts(coordinate, options, job) {
  const columnCount = coordinate.transitions.length / coordinate.keys.length;
  const constantCoordinate = { keys: [0], transitions: new Uint16Array(columnCount) };
  return buildPairCosts([constantCoordinate, coordinate], options, job);
}

/**
 * Returns the costs of two coordinates, indexed by `firstIndex * second.keys.length + secondIndex`.
 * The goals are the entry `solvedIndex` and all that the moves `goalMoveIndices` reach from it, which
 * are normally the moves of the next stage. `moveImages`, from `listMoveImages`, speeds up the build;
 * its rotations must keep the goals.
 */
export function buildPairCosts([first, second], options, job) {
  const { goalMoveIndices = [], solvedIndex = 0, moveImages, maxDistance } = options;
  const unvisited = getCost(maxDistance + 1);
  const table = {
    costs: new Uint8Array(first.keys.length * second.keys.length).fill(unvisited),
    firstMoves: first.transitions,
    secondMoves: second.transitions,
    rowLength: second.keys.length,
    columnCount: first.transitions.length / first.keys.length,
    unvisited,
    ...buildRotationTables(first, second, moveImages, job),
  };

  let frontierSize = markGoals(table, solvedIndex, goalMoveIndices);
  let unvisitedCount = table.costs.length - frontierSize;
  for (let distance = 0; distance < maxDistance && frontierSize > 0; distance++) {
    job.reportProgress(distance / maxDistance);
    const isBackward = 2 * frontierSize > unvisitedCount;
    frontierSize = expandFrontier(table, distance, isBackward, job);
    unvisitedCount -= frontierSize;
  }
  return table.costs;
}

/** Returns the images of both coordinates, and the rows that no rotation maps to an earlier one. */
function buildRotationTables(first, second, moveImages, job) {
  const columnCount = first.transitions.length / first.keys.length;
  const images = moveImages ?? createRange(columnCount).map((move) => [move]);
  const rotationCount = images[0].length;
  const firstImages = buildConjugationTable(first.transitions, images, job);
  const secondImages = buildConjugationTable(second.transitions, images, job);
  const isCovered = new Uint8Array(first.keys.length);
  const searchedRows = [];
  for (let row = 0; row < isCovered.length; row++) {
    if (isCovered[row]) continue;
    searchedRows.push(row);
    for (let rotation = 0; rotation < rotationCount; rotation++) {
      isCovered[firstImages[row * rotationCount + rotation]] = 1;
    }
  }
  return { firstImages, secondImages, rotationCount, searchedRows };
}

/** Returns the number of goals. */
function markGoals(table, solvedIndex, goalMoveIndices) {
  const { costs, firstMoves, secondMoves, rowLength, columnCount } = table;
  const goals = [solvedIndex];
  costs[solvedIndex] = 0;
  for (let index = 0; index < goals.length; index++) {
    const firstRow = Math.floor(goals[index] / rowLength) * columnCount;
    const secondRow = (goals[index] % rowLength) * columnCount;
    for (const move of goalMoveIndices) {
      const neighbor = firstMoves[firstRow + move] * rowLength + secondMoves[secondRow + move];
      if (costs[neighbor] === 0) continue;
      costs[neighbor] = 0;
      goals.push(neighbor);
    }
  }
  return goals.length;
}

/**
 * Marks the entries at `distance + 1` and returns about their number. Once most entries are visited,
 * it is faster to go backward: from each unvisited entry, look for one neighbor at `distance`.
 */
function expandFrontier(table, distance, isBackward, job) {
  const { costs, firstMoves, secondMoves, rowLength, columnCount, unvisited } = table;
  const { firstImages, secondImages, rotationCount, searchedRows } = table;
  const moveCount = columnCount - 1;
  const frontierCost = getCost(distance);
  const nextCost = getCost(distance + 1);
  const sourceCost = isBackward ? unvisited : frontierCost;
  const neighborCost = isBackward ? frontierCost : unvisited;
  const neighborOffsets = new Array(moveCount).fill(0);
  let markedCount = 0;

  function markRotatedEntries(first, second) {
    let firstEntry = first * rotationCount;
    let secondEntry = second * rotationCount;
    for (const end = firstEntry + rotationCount; firstEntry < end; firstEntry++, secondEntry++) {
      costs[firstImages[firstEntry] * rowLength + secondImages[secondEntry]] = nextCost;
    }
    markedCount += rotationCount;
  }

  searchedRows.forEach((first, rowIndex) => {
    if (rowIndex % ROWS_PER_POLL === 0) job.checkCancelled();
    const row = costs.subarray(first * rowLength, (first + 1) * rowLength);
    let second = row.indexOf(sourceCost);
    if (second === -1) return;
    const firstRow = first * columnCount;
    for (let move = 0; move < moveCount; move++) {
      neighborOffsets[move] = firstMoves[firstRow + move] * rowLength;
    }
    for (; second !== -1; second = row.indexOf(sourceCost, second + 1)) {
      const secondRow = second * columnCount;
      for (let move = 0; move < moveCount; move++) {
        const nextSecond = secondMoves[secondRow + move];
        if (costs[neighborOffsets[move] + nextSecond] !== neighborCost) continue;
        if (isBackward) {
          markRotatedEntries(first, second);
          break;
        }
        markRotatedEntries(firstMoves[firstRow + move], nextSecond);
      }
    }
  });
  return markedCount;
}
