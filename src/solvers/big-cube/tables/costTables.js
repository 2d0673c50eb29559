/**
 * A cost table holds, for part of a state, a cost that grows with its distance from the goal. The
 * breadth-first search stops at `maxDistance`, and all further entries count as one move more.
 */
import { getRanking } from '../masks';

const MASKS_PER_POLL = 2048;
const ROWS_PER_POLL = 16;

/** The exponent makes a sum of costs favor progress on the part that is furthest from its goal. */
export function getCost(distance) {
  return Math.ceil(4 * distance ** 1.5);
}

/** Returns the costs of reaching `goalMask` with `maskMoves`, indexed by rank (see masks.js). */
export function buildMaskCosts({ maskMoves, goalMask, maxDistance }, job) {
  const { low, middle, high } = maskMoves;
  const { lowRanks, highRanks, count } = getRanking(goalMask);
  const moveCount = low[0].length - 1;
  const unvisited = getCost(maxDistance + 1);
  const costs = new Uint8Array(count).fill(unvisited);
  costs[highRanks[goalMask >> 12] + lowRanks[goalMask & 0xfff]] = 0;

  let frontier = [goalMask];
  for (let distance = 1; distance <= maxDistance; distance++) {
    const cost = getCost(distance);
    const nextFrontier = [];
    for (let index = 0; index < frontier.length; index++) {
      if (index % MASKS_PER_POLL === 0) {
        job.checkCancelled();
        job.reportProgress((distance - 1 + index / frontier.length) / maxDistance);
      }
      const mask = frontier[index];
      const lowRow = low[mask & 0xff];
      const middleRow = middle[(mask >> 8) & 0xff];
      const highRow = high[mask >> 16];
      for (let move = 0; move < moveCount; move++) {
        const nextMask = lowRow[move] | middleRow[move] | highRow[move];
        const rank = highRanks[nextMask >> 12] + lowRanks[nextMask & 0xfff];
        if (costs[rank] !== unvisited) continue;
        costs[rank] = cost;
        if (distance < maxDistance) nextFrontier.push(nextMask);
      }
    }
    frontier = nextFrontier;
  }
  return costs;
}

/** Returns the costs of one coordinate. `options` is as for `buildPairCosts`. */
export function buildSingleCosts(coordinate, options, job) {
  const columnCount = coordinate.transitions.length / coordinate.keys.length;
  const constantCoordinate = { keys: [0], transitions: new Uint16Array(columnCount) };
  return buildPairCosts([constantCoordinate, coordinate], options, job);
}

/**
 * Returns the costs of two coordinates, indexed by `firstIndex * second.keys.length + secondIndex`.
 * The goals are the entry `solvedIndex` and all that the moves `goalMoveIndices` reach from it, which
 * are normally the moves of the next stage.
 */
export function buildPairCosts([first, second], options, job) {
  const { goalMoveIndices = [], solvedIndex = 0, maxDistance } = options;
  const unvisited = getCost(maxDistance + 1);
  const table = {
    costs: new Uint8Array(first.keys.length * second.keys.length).fill(unvisited),
    firstMoves: first.transitions,
    secondMoves: second.transitions,
    rowLength: second.keys.length,
    columnCount: first.transitions.length / first.keys.length,
    unvisited,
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
 * Marks the entries at `distance + 1` and returns their number. Once most entries are visited, it is
 * faster to go backward: from each unvisited entry, look for one neighbor at `distance`.
 */
function expandFrontier(table, distance, isBackward, job) {
  const { costs, firstMoves, secondMoves, rowLength, columnCount, unvisited } = table;
  const moveCount = columnCount - 1;
  const frontierCost = getCost(distance);
  const nextCost = getCost(distance + 1);
  const sourceCost = isBackward ? unvisited : frontierCost;
  const neighborOffsets = new Array(moveCount).fill(0);
  let markedCount = 0;

  for (let first = 0; first * rowLength < costs.length; first++) {
    if (first % ROWS_PER_POLL === 0) job.checkCancelled();
    const row = costs.subarray(first * rowLength, (first + 1) * rowLength);
    let second = row.indexOf(sourceCost);
    if (second === -1) continue;
    for (let move = 0; move < moveCount; move++) {
      neighborOffsets[move] = firstMoves[first * columnCount + move] * rowLength;
    }
    for (; second !== -1; second = row.indexOf(sourceCost, second + 1)) {
      const secondRow = second * columnCount;
      for (let move = 0; move < moveCount; move++) {
        const neighbor = neighborOffsets[move] + secondMoves[secondRow + move];
        if (isBackward) {
          if (costs[neighbor] !== frontierCost) continue;
          row[second] = nextCost;
          markedCount++;
          break;
        }
        if (costs[neighbor] !== unvisited) continue;
        costs[neighbor] = nextCost;
        markedCount++;
      }
    }
  }
  return markedCount;
}
