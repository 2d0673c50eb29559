import { computeMeanMs, computeRollingAverages, findLowestIndex } from './averages';
import { getResultMs, roundAverageMs } from './results';

export const AVERAGE_SIZES = [3, 5, 12, 50, 100];

function describeAverage(rollingAverages, startIndex) {
  return startIndex < 0 ? null : { ms: roundAverageMs(rollingAverages[startIndex]), startIndex };
}

/**
 * Returns the statistics of date-ordered `solves`. `averages[size]` is `{ rolling, current, best }`,
 * where the last two are `{ ms, startIndex }`, or null with fewer than `size` solves.
 */
export function computeStatistics(solves) {
  const results = solves.map(getResultMs);
  const bestIndex = findLowestIndex(results);
  const averages = {};
  for (const size of AVERAGE_SIZES) {
    const rolling = computeRollingAverages(results, size);
    averages[size] = {
      rolling,
      current: describeAverage(rolling, rolling.length - 1),
      best: describeAverage(rolling, findLowestIndex(rolling)),
    };
  }
  return {
    results,
    bestIndex,
    bestMs: results[bestIndex] ?? null,
    meanMs: computeMeanMs(results),
    averages,
  };
}
