import { computeCurrentAverageMs, findLowestIndex } from './averages';
import { findBestAverage } from './bestAverage';
import { getResultMs, roundAverageMs } from './results';
import { runSteps } from './steps';
import { selectSolves } from './timeEntry';

const RECORD_SIZES = { ao5: 5, ao12: 12 };
const RECENT_COUNT = 12;
export const ENTRIES_PER_BATCH = 4000;
const EMPTY_RECORDS = { count: 0, recent: [], best: { single: null, ao5: null, ao12: null } };

function getLowest(previousMs, lowestMs) {
  if (lowestMs === undefined) return previousMs;
  return Math.min(previousMs ?? lowestMs, lowestMs);
}

/** Returns `{ count, recent, best }` after `newSolves`, without reading the earlier solves again. */
function extendRecords(records, newSolves) {
  const solves = records.recent.concat(newSolves);
  const results = solves.map(getResultMs);
  const best = { single: getLowest(records.best.single, results[findLowestIndex(results)]) };
  for (const [name, size] of Object.entries(RECORD_SIZES)) {
    const lowestMs = getLowest(records.best[name], runSteps(findBestAverage(results, size))?.ms);
    best[name] = lowestMs === null ? null : roundAverageMs(lowestMs);
  }
  return { count: records.count + newSolves.length, recent: solves.slice(-RECENT_COUNT), best };
}

function hasSamePrefix(first, second, length) {
  let index = 0;
  while (index < length && first[index] === second[index]) index++;
  return index === length;
}

/** Returns the latest solve's `{ single, ao5, ao12 }`. */
function getCurrentResults({ recent }) {
  return {
    single: recent.length > 0 ? getResultMs(recent.at(-1)) : null,
    ao5: computeCurrentAverageMs(recent, RECORD_SIZES.ao5),
    ao12: computeCurrentAverageMs(recent, RECORD_SIZES.ao12),
  };
}

/** The first result of a kind beats nothing, so it is not listed. */
function listBeatenRecords(results, { best }) {
  return Object.keys(results).filter(
    (name) => results[name] !== null && best[name] !== null && results[name] < best[name],
  );
}

/**
 * Returns `summarizeTimes(times, latestEntry?)`, whose steps give the Timer's figures for one session:
 * `{ count, bestMs, ao5Ms, ao12Ms }`, and in `puzzleRecords` and `sessionRecords` the names of the
 * records that `latestEntry` beat. It caches the records before `latestEntry`, so that recording
 * or editing that entry does not process the history again.
 */
export function createSessionSummarizer({ puzzleId, sessionId }) {
  const emptyCache = { times: [], length: 0, puzzle: EMPTY_RECORDS, session: EMPTY_RECORDS };
  let lastCache = emptyCache;

  function extendCache(base, times, length) {
    const solves = selectSolves(times.slice(base.length, length), { puzzleId });
    const sessionSolves = selectSolves(solves, { puzzleId, sessionId });
    const puzzle = extendRecords(base.puzzle, solves);
    const isSameList = base.session === base.puzzle && sessionSolves.length === solves.length;
    const session = isSameList ? puzzle : extendRecords(base.session, sessionSolves);
    return { times, length, puzzle, session };
  }

  /** Steps that return the cache of the first `length` entries of `times`. */
  function* updateCache(times, length) {
    const isReusable =
      lastCache.length <= length && hasSamePrefix(lastCache.times, times, lastCache.length);
    let cache = isReusable ? lastCache : emptyCache;
    while (cache.length < length) {
      cache = extendCache(cache, times, Math.min(length, cache.length + ENTRIES_PER_BATCH));
      lastCache = cache;
      if (cache.length < length) yield cache.length / length;
    }
    return cache;
  }

  return function* summarizeTimes(times, latestEntry) {
    const earlierCount = latestEntry ? times.lastIndexOf(latestEntry) : times.length;
    const cache = yield* updateCache(times, earlierCount);
    const laterSolves = selectSolves(times.slice(cache.length), { puzzleId, sessionId });
    const session = extendRecords(cache.session, laterSolves);
    const { ao5, ao12 } = getCurrentResults(session);
    const latestResults = latestEntry
      ? getCurrentResults(extendRecords(cache.session, [latestEntry]))
      : {};
    return {
      count: session.count,
      bestMs: session.best.single,
      ao5Ms: ao5,
      ao12Ms: ao12,
      puzzleRecords: listBeatenRecords(latestResults, cache.puzzle),
      sessionRecords: listBeatenRecords(latestResults, cache.session),
    };
  };
}
