import { sortByDate } from '../../../times/dateOrder';
import { MAX_SOLVE_MS } from '../../../times/results';
import { forEachBatch, scaleProgress } from '../../../times/steps';
import { MAX_TEXT_LENGTH } from '../../../times/timeEntry';
import { RowError } from '../importErrors';

/** The date of a solve that has none, and follows no dated solve in its session. */
export const UNKNOWN_DATE = '1970-01-01T00:00:00.000Z';
/** The share of the progress that reading the rows takes; sorting takes the rest. */
export const READING_PROGRESS = 0.9;

const MAX_DATE_MS = Date.UTC(9999, 0);
const DAY_TEXT_LENGTH = 'YYYY-MM-DD'.length;
const MAX_NAME_LENGTH = 200;
const UNDATED_WARNING =
  'Some solves have no date. They take the date of the solve before them, or 1 January 1970.';

function checkSolve({ ms, dateMs, scramble, note }) {
  if (ms < 0) throw new RowError('The time is below zero once its +2 is taken off.');
  if (ms > MAX_SOLVE_MS) throw new RowError('The time is over 24 hours.');
  if (dateMs < 0 || dateMs > MAX_DATE_MS) throw new RowError('The date is out of range.');
  if (scramble.length > MAX_TEXT_LENGTH) throw new RowError('The scramble is too long.');
  if (note.length > MAX_TEXT_LENGTH) throw new RowError('The note is too long.');
}

/** Steps of a stable sort. Grouping by day first keeps it near linear for rows in any order. */
function* sortEntries(entries) {
  const entriesByDay = new Map();
  yield* forEachBatch(entries, (batch) =>
    batch.forEach((entry) => {
      const day = entry.createdAt.slice(0, DAY_TEXT_LENGTH);
      if (!entriesByDay.has(day)) entriesByDay.set(day, []);
      entriesByDay.get(day).push(entry);
    }),
  );
  const sortedEntries = [];
  for (const day of [...entriesByDay.keys()].sort()) {
    sortByDate(entriesByDay.get(day)).forEach((entry) => sortedEntries.push(entry));
    yield 1;
  }
  return sortedEntries;
}

/** Builds the result of `parseTimerExport` from the rows of a file. */
export function createSolveCollector() {
  const groupsByKey = new Map();
  const entries = [];
  const skippedRows = [];
  let hasUndatedSolves = false;

  function getGroup(key, describeSession) {
    if (!groupsByKey.has(key)) {
      const { puzzleId, name } = describeSession();
      const id = `session-${groupsByKey.size + 1}`;
      const session = { id, puzzleId, name: name.slice(0, MAX_NAME_LENGTH), createdAt: null };
      groupsByKey.set(key, { session, lastDate: UNKNOWN_DATE });
    }
    return groupsByKey.get(key);
  }

  return {
    /**
     * `solve` is `{ sessionKey, ms, penalty, scramble, note, dateMs, race? }`, where `ms` excludes
     * the penalty, `dateMs` may be null, and `race` holds the fields of a free-play result.
     * `describeSession` returns `{ puzzleId, name }` for a new `sessionKey`. Throws a RowError.
     */
    addSolve(solve, describeSession) {
      checkSolve(solve);
      const { sessionKey, ms, penalty, scramble, note, dateMs, race } = solve;
      const group = race ? null : getGroup(sessionKey, describeSession);
      const createdAt =
        dateMs === null ? (group?.lastDate ?? UNKNOWN_DATE) : new Date(dateMs).toISOString();
      hasUndatedSolves ||= dateMs === null;
      const entry = {
        id: `time-${entries.length + 1}`,
        sessionId: group?.session.id ?? null,
        puzzleId: group?.session.puzzleId ?? null,
        ms,
        penalty,
        scramble: scramble.trim(),
        source: 'timer',
        createdAt,
      };
      if (note !== '') entry.note = note;
      entries.push(race ? { ...entry, ...race, source: 'freeplay' } : entry);
      if (!group) return;
      group.lastDate = createdAt;
      const { session } = group;
      if (session.createdAt === null || createdAt < session.createdAt) {
        session.createdAt = createdAt;
      }
    },

    /** Records a RowError, and rethrows any other `error`. */
    skipRow(location, error) {
      if (!(error instanceof RowError)) throw error;
      skippedRows.push({ location, reason: error.message });
    },

    *createResult({ formatName, warnings }) {
      return {
        formatName,
        sessions: [...groupsByKey.values()].map(({ session }) => session),
        times: yield* scaleProgress(sortEntries(entries), READING_PROGRESS, 1),
        skippedRows,
        warnings: hasUndatedSolves ? [...warnings, UNDATED_WARNING] : warnings,
      };
    },
  };
}
