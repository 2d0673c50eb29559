import { computeRollingAverages, findLowestIndex, getTrimCount } from './averages';
import { DNF } from './results';

const WINDOWS_PER_BLOCK = 256;
/** Any cap gives a valid bound. This multiple of the best average is near the trimmed results. */
const CAP_RATIO = 1.3;

/**
 * Returns false only if every window of `size` in `results` has an average above `bestMs`.
 *
 * With each result capped at `capMs`, a window's sum is at most `capMs` for each high result that
 * is dropped, plus its average for each other result. A running sum tests that without sorting.
 */
function canReachAverage(results, size, bestMs) {
  if (bestMs === DNF) return true;
  const trimCount = getTrimCount(size);
  const capMs = Math.ceil(bestMs * CAP_RATIO);
  const maxSum = trimCount * capMs + (size - trimCount) * Math.ceil(bestMs);
  let sum = size * capMs;
  for (let index = 0, count = results.length; index < count; index++) {
    const added = results[index];
    const removed = index < size ? capMs : results[index - size];
    sum += (added < capMs ? added : capMs) - (removed < capMs ? removed : capMs);
    if (sum <= maxSum) return true;
  }
  return false;
}

/**
 * Steps that return the first lowest average of `size` consecutive results as `{ ms, startIndex }`,
 * unrounded, or null if there are fewer. The newest blocks come first, because they tend to rule out
 * the rest.
 */
export function* findBestAverage(results, size) {
  let best = null;
  for (let end = results.length; end >= size; end -= WINDOWS_PER_BLOCK) {
    yield 1 - end / results.length;
    const start = Math.max(0, end - (WINDOWS_PER_BLOCK + size - 1));
    const block = results.slice(start, end);
    if (best && !canReachAverage(block, size, best.ms)) continue;
    const averages = computeRollingAverages(block, size);
    const index = findLowestIndex(averages);
    if (!best || averages[index] <= best.ms) {
      best = { ms: averages[index], startIndex: start + index };
    }
  }
  return best;
}
