import { sortByDate } from '../../times/dateOrder';
import { forEachBatch } from '../../times/steps';
import { isValidSession, isValidTimeEntry } from '../../times/timeEntry';
import { createMissingSessions } from './sessions';

// All sessions share one stored value, which has to stay below Android's read limit.
const MAX_SESSIONS_TEXT_LENGTH = 600000;

/** Steps that return the `records` whose id is not among `storedRecords`. Throws for an invalid one. */
function* selectNewItems(name, { records, storedRecords, isValid }) {
  const ids = new Set();
  const newRecords = [];
  yield* forEachBatch(storedRecords, (batch) => batch.forEach(({ id }) => ids.add(id)));
  yield* forEachBatch(records, (batch, startIndex) => {
    const index = batch.findIndex((record) => !isValid(record));
    if (index >= 0) throw new TypeError(`${name}[${startIndex + index}] is not a valid record`);
    newRecords.push(...batch.filter(({ id }) => !ids.has(id) && ids.add(id)));
  });
  return newRecords;
}

/** Steps that return what `imported` adds to `stored`. All three are `{ sessions, times }`. */
export function* selectNewRecords(imported, stored) {
  const sessions = yield* selectNewItems('sessions', {
    records: imported.sessions,
    storedRecords: stored.sessions,
    isValid: isValidSession,
  });
  const times = yield* selectNewItems('times', {
    records: imported.times,
    storedRecords: stored.times,
    isValid: isValidTimeEntry,
  });
  sessions.push(...createMissingSessions([...stored.sessions, ...sessions], times));
  if (JSON.stringify([stored.sessions, sessions]).length > MAX_SESSIONS_TEXT_LENGTH) {
    throw new RangeError(`${sessions.length} more sessions do not fit in one stored value`);
  }
  yield 1;
  return { sessions, times: sortByDate(times) };
}
