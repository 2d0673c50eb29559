import { computeAverageAt, computeMeanMs, findLowestIndex } from './averages';
import { findBestAverage } from './bestAverage';
import { getResultMs, roundAverageMs } from './results';

export const AVERAGE_SIZES = [3, 5, 12, 50, 100];
/** From this many entries, screens show a loading state before they compute statistics. */
export const LONG_HISTORY_COUNT = 20000;

function roundAverage({ ms, startIndex }) {
  return { ms: roundAverageMs(ms), startIndex };
}

function computeAverages(results, size) {
  const startIndex = results.length - size;
  if (startIndex < 0) return { current: null, best: null };
  return {
    current: roundAverage({ ms: computeAverageAt(results, size, startIndex), startIndex }),
    best: roundAverage(findBestAverage(results, size)),
  };
}

/**
 * Returns the statistics of date-ordered `solves`. `getAverages(size)` computes one size on first
 * use and returns `{ current, best }`, which are each `{ ms, startIndex }`, or null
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
