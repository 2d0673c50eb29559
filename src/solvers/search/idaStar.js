const NODES_PER_POLL = 1024;

/**
 * Returns the move indices of a shortest solution, by iterative-deepening A*, or null if there is
 * none of at most `maxLength` moves.
 *
 * - `successorLists`: from `buildSuccessorLists`
 * - `moveTables`: one per coordinate
 * - `heuristics`: `{ distances, coordinateIndices }`, a pruning table and its one or two coordinates
 * - `start` and each of `goals`: one value per coordinate
 */
export function searchIdaStar(problem, job) {
  const { successorLists, moveTables, heuristics, start, goals, maxLength } = problem;
  const moveCount = successorLists.length - 1;
  const coordinateCount = moveTables.length;
  const bounds = heuristics.map(({ distances, coordinateIndices }) => {
    const first = coordinateIndices[0];
    const second = coordinateIndices[1];
    // A single coordinate is indexed as a pair with itself and a stride of 0.
    return second === undefined
      ? { distances, first, second: first, stride: 0 }
      : { distances, first, second, stride: moveTables[second].length / moveCount };
  });
  // One reusable array per depth, so that the search allocates nothing.
  const valuesByRemainingCount = [];
  let nodeCount = 0;

  function exceedsBound(values, maxDistance) {
    for (let index = 0; index < bounds.length; index++) {
      const { distances, first, second, stride } = bounds[index];
      if (distances[values[first] * stride + values[second]] > maxDistance) return true;
    }
    return false;
  }

  function searchNode(values, remainingCount, previousMove) {
    if (remainingCount === 0) {
      const isGoal = goals.some((goal) => goal.every((value, index) => value === values[index]));
      return isGoal ? [] : null;
    }
    if (nodeCount++ % NODES_PER_POLL === 0) job.checkCancelled();
    const nextValues = valuesByRemainingCount[remainingCount];
    const successors = successorLists[previousMove];
    for (let successorIndex = 0; successorIndex < successors.length; successorIndex++) {
      const move = successors[successorIndex];
      for (let index = 0; index < coordinateCount; index++) {
        nextValues[index] = moveTables[index][values[index] * moveCount + move];
      }
      if (exceedsBound(nextValues, remainingCount - 1)) continue;
      const laterMoves = searchNode(nextValues, remainingCount - 1, move);
      if (laterMoves !== null) return [move].concat(laterMoves);
    }
    return null;
  }

  for (let length = 0; length <= maxLength; length++) {
    valuesByRemainingCount[length] = start.slice();
    if (exceedsBound(start, length)) continue;
    const solution = searchNode(start, length, moveCount);
    if (solution !== null) return solution;
  }
  return null;
}
