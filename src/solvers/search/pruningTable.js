/** The pruning table entry of a state from which no goal can be reached. */
export const UNREACHABLE_DISTANCE = 255;

const STATES_PER_POLL = 2048;

/**
 * Returns the exact number of moves to the nearest of `goalIndices`, by breadth-first search, for
 * one coordinate or a pair. A pair is indexed by `firstValue * secondSize + secondValue`. The moves
 * must include their inverses.
 */
export function buildPruningTable({ moveTables, moveCount, goalIndices }, job) {
  // A single coordinate is paired with a constant one.
  const [firstMoves, secondMoves = new Uint16Array(moveCount)] = moveTables;
  const secondSize = secondMoves.length / moveCount;
  const size = (firstMoves.length / moveCount) * secondSize;
  const distances = new Uint8Array(size).fill(UNREACHABLE_DISTANCE);
  const queue = new Uint32Array(size);
  let queueLength = 0;

  for (const goalIndex of new Set(goalIndices)) {
    distances[goalIndex] = 0;
    queue[queueLength++] = goalIndex;
  }

  for (let queueIndex = 0; queueIndex < queueLength && queueLength < size; queueIndex++) {
    if (queueIndex % STATES_PER_POLL === 0) {
      job.checkCancelled();
      job.reportProgress(queueIndex / size);
    }
    const index = queue[queueIndex];
    const secondValue = index % secondSize;
    const firstRow = ((index - secondValue) / secondSize) * moveCount;
    const secondRow = secondValue * moveCount;
    const nextDistance = distances[index] + 1;
    for (let move = 0; move < moveCount; move++) {
      const nextIndex = firstMoves[firstRow + move] * secondSize + secondMoves[secondRow + move];
      if (distances[nextIndex] === UNREACHABLE_DISTANCE) {
        distances[nextIndex] = nextDistance;
        queue[queueLength++] = nextIndex;
      }
    }
  }
  return distances;
}
