import { computeAverageAt } from '../../times/averages';
import { DNF } from '../../times/results';
import { chooseStepMs, getQuantile, sampleFinishedResults } from './timeScale';

const MAX_BUCKET_COUNT = 120;
const TICK_STEP_COUNT = 3;
// One timer left running would flatten every other solve, so the axis ends this far above the
// 95th percentile.
const OUTLIER_RATIO = 1.5;

/** Returns the lowest and highest result of a range in their order, or a gap if all are DNFs. */
function selectExtremes(results, start, end) {
  const dnf = DNF;
  let lowest = { index: start, ms: dnf };
  let highest = null;
  for (let index = start; index < end; index++) {
    const ms = results[index];
    if (ms === dnf) continue;
    if (ms < lowest.ms) lowest = { index, ms };
    if (!highest || ms > highest.ms) highest = { index, ms };
  }
  if (!highest || highest.index === lowest.index) return [lowest];
  return [lowest, highest].sort((a, b) => a.index - b.index);
}

/**
 * Steps that return the `{ index, ms }` points of the `singles` and of the rolling `averages`, for
 * the results from `startIndex` to `lastIndex`. A long range is reduced to buckets.
 */
export function* selectChartPoints(results, averageSize, startIndex) {
  const bucketSize = Math.ceil((results.length - startIndex) / MAX_BUCKET_COUNT);
  const singles = [];
  const averages = [];
  for (let start = startIndex; start < results.length; start += bucketSize) {
    const index = Math.min(start + bucketSize, results.length) - 1;
    singles.push(...selectExtremes(results, start, index + 1));
    const windowStart = index + 1 - averageSize;
    if (windowStart >= 0) {
      averages.push({ index, ms: computeAverageAt(results, averageSize, windowStart) });
    }
    yield (index + 1 - startIndex) / (results.length - startIndex);
  }
  return { singles, averages, startIndex, lastIndex: results.length - 1 };
}

/** Returns round times, in ascending order, that span `points`. Empty if all are DNFs. */
export function chooseTicks(points) {
  const values = sampleFinishedResults(points.map(({ ms }) => ms));
  if (values.length === 0) return [];
  const maxMs = Math.min(values.at(-1), getQuantile(values, 0.95) * OUTLIER_RATIO);
  const stepMs = chooseStepMs(Math.max(maxMs - values[0], values[0] / 20), TICK_STEP_COUNT);
  const firstStep = Math.floor(values[0] / stepMs);
  const stepCount = Math.max(1, Math.ceil(maxMs / stepMs) - firstStep);
  return Array.from({ length: stepCount + 1 }, (_, index) => (firstStep + index) * stepMs);
}

/** Splits `points` at each DNF into the runs that are drawn as lines. */
export function splitAtGaps(points) {
  const runs = [[]];
  for (const point of points) {
    if (point.ms === DNF) runs.push([]);
    else runs.at(-1).push(point);
  }
  return runs.filter((run) => run.length > 0);
}
