import { computeMeanMs, computeRollingAverages, findLowestIndex } from './averages';
import { getResultMs, roundAverageMs } from './results';

export const AVERAGE_SIZES = [3, 5, 12, 50, 100];

function describeAverage(rollingAverages, startIndex) {
  return startIndex < 0 ? null : { ms: roundAverageMs(rollingAverages[startIndex]), startIndex };
}

function computeAverages(results, size) {
  const rolling = computeRollingAverages(results, size);
  return {
    rolling,
    current: describeAverage(rolling, rolling.length - 1),
    best: describeAverage(rolling, findLowestIndex(rolling)),
  };
}

/**
 * Returns the statistics of date-ordered `solves`. `getAverages(size)` computes one size on first
 * use and returns `{ rolling, current, best }`, where the last two are `{ ms, startIndex }`, or null
 * with fewer than `size` solves.
 */
export function computeStatistics(solves) {
  const results = solves.map(getResultMs);
  const bestIndex = findLowestIndex(results);
  const averagesBySize = {};
  return {
    results,
    bestIndex,
    bestMs: results[bestIndex] ?? null,
    meanMs: computeMeanMs(results),
    getAverages: (size) => (averagesBySize[size] ??= computeAverages(results, size)),
  };
}
