import { findLowestIndex } from '../../times/averages';
import { getResultMs } from '../../times/results';
import { AVERAGE_SIZES, computeAverages, computeStatistics } from '../../times/statistics';
import { forEachBatch } from '../../times/steps';
import { computeStreak } from '../../times/streak';
import { selectFreePlayResults, selectSolves } from '../../times/timeEntry';
import { computeHistogram } from './histogram';

/** Steps that return what the screen shows for `filter`, which is `{ puzzleId, sessionId? }`. */
export function* computeStatsData(times, filter, today) {
  const solves = [];
  const races = [];
  yield* forEachBatch(times, (batch) => {
    solves.push(...selectSolves(batch, filter));
    races.push(...selectFreePlayResults(batch, filter.puzzleId));
  });
  return {
    filter,
    races,
    bestRace: races[findLowestIndex(races.map(getResultMs))],
    statistics: yield* computeStatistics(solves),
    streak: yield* computeStreak(times, today),
  };
}

/** Steps that return what the Analysis tab adds: the histogram's `bins`, and the other `averages`. */
export function* computeAnalysis(statistics) {
  const otherSizes = AVERAGE_SIZES.filter((size) => !statistics.averages[size]);
  return {
    bins: computeHistogram(statistics.results),
    averages: yield* computeAverages(statistics, otherSizes),
  };
}
