/**
 * A two-phase search for few slices.
 *
 * Phase 1 walks every path of a given length to a goal shape: two square layers with the parity of
 * the solved puzzle. Phase 2 keeps that shape, and is a descent through the perimeter table. Phase 1
 * keeps deepening after the first solution, because a longer one can reach a much shorter phase 2.
 */

import { createPathWalker, createPosition } from './pathWalker';
import { PERIMETER_DEPTH, PERIMETER_MASK } from './tables';

// Each slice toggles the middle layer, so the lengths of two solutions differ by an even number.
const LENGTH_STEP = 2;

/**
 * Returns the shortest result of `completeMoves(turns)` that is found within `nodeBudget` nodes, or
 * else the first. `turns` are the `[top, bottom]` steps before each slice of a path that solves
 * `layers` up to turning and exchanging them; `completeMoves` returns null if they do not.
 */
export function searchTurns(layers, { completeMoves, nodeBudget }, tables, job) {
  const { perimeter, distances } = tables;
  const perimeterMask = PERIMETER_MASK;
  const position = createPosition(layers, tables);
  const { walkPaths, getTurns, getNodeCount } = createPathWalker(tables, job);
  let bestMoves = completeMoves([]);
  let maxLength = bestMoves ? -1 : Infinity;

  const isOverBudget = () => bestMoves !== null && getNodeCount() > nodeBudget;

  function searchPhase1Length(phase1Length) {
    const pathLength = phase1Length + PERIMETER_DEPTH;

    function onMove(hash, shape, remainingCount) {
      if (remainingCount > PERIMETER_DEPTH + 1) return !isOverBudget();
      if (remainingCount > PERIMETER_DEPTH) {
        // From a goal shape, the previous length's perimeter has covered any shorter solution.
        return distances[shape] > 0 || maxLength >= pathLength;
      }
      const length = pathLength - remainingCount;
      const distance = perimeter[hash & perimeterMask];
      if (distance > remainingCount || length + distance > maxLength) return false;

      const moves = distance === 0 ? completeMoves(getTurns(length)) : null;
      if (!moves) return remainingCount > 0;
      bestMoves = moves;
      maxLength = length - LENGTH_STEP;
      return false;
    }

    const maxDistances = Array.from({ length: pathLength }, (_, remainingCount) =>
      Math.max(0, remainingCount - PERIMETER_DEPTH),
    );
    walkPaths(position, pathLength, { maxDistances, onMove });
  }

  for (let length = distances[position.shape]; length <= maxLength && !isOverBudget(); length++) {
    searchPhase1Length(length);
  }
  return bestMoves;
}
