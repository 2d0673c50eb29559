import { MAX_SOLVE_MS, PENALTIES } from './results';

/** The longest scramble or note. It keeps every stored chunk below Android's read limit. */
export const MAX_TEXT_LENGTH = 20000;

// The form of `Date.toISOString`, in which text order is date order.
const TIMESTAMP_PATTERN =
  /^\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/;

function isText(value) {
  return typeof value === 'string' && value.length <= MAX_TEXT_LENGTH;
}

function isTimestamp(value) {
  return typeof value === 'string' && TIMESTAMP_PATTERN.test(value);
}

function hasValidSource({ source, sessionId, turnCount }) {
  if (source === 'timer') return isText(sessionId);
  return source === 'freeplay' && (turnCount === undefined || Number.isInteger(turnCount));
}

/**
 * A time entry is `{ id, sessionId, puzzleId, ms, penalty, scramble, note?, source, createdAt }`.
 * `ms` excludes the penalty. A free-play result has a `turnCount` and a null `sessionId`.
 */
export function isValidTimeEntry(entry) {
  return (
    isText(entry?.id) &&
    isText(entry.puzzleId) &&
    Number.isInteger(entry.ms) &&
    entry.ms >= 0 &&
    entry.ms <= MAX_SOLVE_MS &&
    PENALTIES.includes(entry.penalty) &&
    isText(entry.scramble) &&
    isText(entry.note ?? '') &&
    hasValidSource(entry) &&
    isTimestamp(entry.createdAt)
  );
}

/** A timer session is `{ id, puzzleId, name, createdAt }`. */
export function isValidSession(session) {
  return [session?.id, session?.puzzleId, session?.name, session?.createdAt].every(isText);
}

/** Returns the timer solves of a puzzle, or only those of `sessionId` if it is given. */
export function selectSolves(times, { puzzleId, sessionId }) {
  return times.filter(
    (entry) =>
      entry.puzzleId === puzzleId &&
      entry.source === 'timer' &&
      (!sessionId || entry.sessionId === sessionId),
  );
}

export function selectFreePlayResults(times, puzzleId) {
  return times.filter((entry) => entry.source === 'freeplay' && entry.puzzleId === puzzleId);
}

/** Returns a Map of the number of entries by `sessionId`. */
export function countEntriesBySession(times) {
  const counts = new Map();
  // A session's entries come in runs, so the Map is updated once for each run.
  for (let start = 0, end = 0; start < times.length; start = end) {
    const { sessionId } = times[start];
    while (end < times.length && times[end].sessionId === sessionId) end++;
    counts.set(sessionId, (counts.get(sessionId) ?? 0) + end - start);
  }
  return counts;
}
