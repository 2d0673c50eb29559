import { computeAverageAt, computeMeanMs, findLowestIndex } from './averages';
import { findBestAverage } from './bestAverage';
import { getResultMs, roundAverageMs } from './results';
import { forEachBatch } from './steps';

export const AVERAGE_SIZES = [3, 5, 12, 50, 100];
const HEADLINE_SIZES = [5, 12];

/**
 * Steps that return `{ [size]: { current, best } }` for each of `sizes`. Both averages are
 * `{ ms, entries }`, or null with fewer than `size` solves.
 */
export function* computeAverages({ solves, results }, sizes) {
  const averages = {};
  for (const size of sizes) {
    const createAverage = (startIndex) => ({
      ms: roundAverageMs(computeAverageAt(results, size, startIndex)),
      entries: solves.slice(startIndex, startIndex + size),
    });
    const best = yield* findBestAverage(results, size);
    averages[size] = {
      current: best && createAverage(results.length - size),
      best: best && createAverage(best.startIndex),
    };
  }
  return averages;
}

/** Steps that return the statistics of date-ordered `solves`, with the `averages` of 5 and 12. */
export function* computeStatistics(solves) {
  const results = [];
  yield* forEachBatch(solves, (batch) => results.push(...batch.map(getResultMs)));
  const bestIndex = findLowestIndex(results);
  return {
    solves,
    results,
    bestSolve: solves[bestIndex],
    bestMs: results[bestIndex] ?? null,
    meanMs: computeMeanMs(results),
    averages: yield* computeAverages({ solves, results }, HEADLINE_SIZES),
  };
}
