import { forEachBatch, scaleProgress } from '../../times/steps';
import { UNKNOWN_DATE } from './formats/solveCollector';

const SECONDS_PRECISION_LENGTH = 'YYYY-MM-DDTHH:mm:ss'.length;

/** Identifies a solve at the precision that every format keeps, whatever its penalty or note. */
function getFingerprint({ createdAt, ms, scramble }) {
  const origin =
    createdAt === UNKNOWN_DATE ? scramble.trim() : createdAt.slice(0, SECONDS_PRECISION_LENGTH);
  return `${origin} ${Math.floor(ms / 10)}`;
}

function* indexHistory(times) {
  const entriesByFingerprint = new Map();
  yield* forEachBatch(times, (batch) =>
    batch.forEach((entry) => {
      const fingerprint = getFingerprint(entry);
      const entries = entriesByFingerprint.get(fingerprint);
      if (entries) entries.push(entry);
      else entriesByFingerprint.set(fingerprint, [entry]);
    }),
  );
  return entriesByFingerprint;
}

/**
 * Steps that compare a parsed `file` with the stored `times`. They return the file with only its
 * new `times`, a `duplicateCount`, and on each session `solveCount`, `newCount` and
 * `storedSessionId`, the session that already holds some of its solves.
 */
export function* createPreview(file, times) {
  const entriesByFingerprint = yield* scaleProgress(indexHistory(times), 0, 0.5);
  const sessions = file.sessions.map((session) => ({ ...session, solveCount: 0, newCount: 0 }));
  const sessionsById = new Map(sessions.map((session) => [session.id, session]));
  const newTimes = [];

  function compareEntry(entry) {
    // Each stored solve matches once, so that equal solves within one file are all kept.
    const storedEntry = entriesByFingerprint.get(getFingerprint(entry))?.pop();
    if (!storedEntry) newTimes.push(entry);
    const session = sessionsById.get(entry.sessionId);
    if (!session) return;
    session.solveCount++;
    if (storedEntry) session.storedSessionId = storedEntry.sessionId;
    else session.newCount++;
  }

  yield* scaleProgress(
    forEachBatch(file.times, (batch) => batch.forEach(compareEntry)),
    0.5,
    1,
  );
  return {
    ...file,
    sessions,
    times: newTimes,
    duplicateCount: file.times.length - newTimes.length,
  };
}

/** Returns the preview's sessions with `choices`, `{ [sessionId]: { puzzleId, isExcluded } }`. */
export function applyChoices(preview, choices) {
  return preview.sessions.map((session) => ({ ...session, ...choices[session.id] }));
}

export function needsPuzzle({ puzzleId, newCount, isExcluded }) {
  return puzzleId === null && newCount > 0 && !isExcluded;
}

/** Returns the stored or new session that receives each of `sessions`, by the id in the file. */
function assignSessions(sessions, storedSessions, getNewId) {
  const unmatchedSessions = new Set(storedSessions);
  const targets = new Map();
  for (const { id, puzzleId, name, createdAt, storedSessionId } of sessions) {
    const candidates = storedSessions.filter((session) => session.puzzleId === puzzleId);
    const storedSession =
      candidates.find((session) => session.id === id) ??
      candidates.find((session) => session.id === storedSessionId) ??
      candidates.find((session) => session.name === name && unmatchedSessions.has(session));
    unmatchedSessions.delete(storedSession);
    targets.set(id, storedSession ?? { id: getNewId(id), puzzleId, name, createdAt });
  }
  return targets;
}

/** Steps that return the `{ sessions, times, documents }` for the store's `importData`. */
export function* createImportRecords(preview, { choices, storedSessions, createId }) {
  const isBackup = preview.documents !== undefined;
  const getNewId = isBackup ? (id) => id : () => createId();
  const sessions = applyChoices(preview, choices).filter(
    ({ isExcluded, newCount, solveCount }) => !isExcluded && (newCount > 0 || solveCount === 0),
  );
  const targets = assignSessions(sessions, storedSessions, getNewId);
  const times = [];

  function addEntry(entry) {
    const session = targets.get(entry.sessionId);
    if (!session && entry.source === 'timer') return;
    const sessionFields = session && { sessionId: session.id, puzzleId: session.puzzleId };
    times.push({ ...entry, id: getNewId(entry.id), ...sessionFields });
  }

  yield* forEachBatch(preview.times, (batch) => batch.forEach(addEntry));
  return { sessions: [...targets.values()], times, documents: preview.documents };
}
