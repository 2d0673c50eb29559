import { DOCUMENTS } from '../../../store/documents';
import {
  createEnvelope,
  isPlainObject,
  NewerVersionError,
  openEnvelope,
} from '../../../store/storedFormat';
import { CHUNK_FORMAT } from '../../../store/times/chunks';
import { createMissingSessions, SESSIONS_FORMAT } from '../../../store/times/sessions';
import { ImportError } from '../importErrors';
import { forEachBatch } from '../steps';
import { findPuzzleId } from './puzzleCodes';

const APP_ID = 'quarterturn';

/**
 * The data is `{ documents: { [key]: envelope }, sessions: envelope, times: envelope[] }`. Each
 * envelope is that of the storage, so a stored format's migrations also apply to old backups.
 */
const BACKUP_FORMAT = {
  migrations: [],
  parse(data) {
    if (!isPlainObject(data?.documents) || !Array.isArray(data.times)) {
      throw new TypeError('data must have an object "documents" and an array "times"');
    }
    return data;
  },
};

export function isBackup(json) {
  return json.app === APP_ID;
}

/** Steps that pass the backup of the store's `state` to `write`, in parts. */
export function* writeBackup(state, write) {
  const documents = DOCUMENTS.map((definition) => [
    definition.key,
    createEnvelope(definition, state[definition.key]),
  ]);
  const envelope = createEnvelope(BACKUP_FORMAT, {
    documents: Object.fromEntries(documents),
    sessions: createEnvelope(SESSIONS_FORMAT, state.sessions),
    times: [],
  });
  // `times` is the last value, so its items go before the closing brackets.
  const closingText = ']}}';
  write(JSON.stringify({ app: APP_ID, ...envelope }).slice(0, -closingText.length));
  yield* forEachBatch(state.times, (batch, startIndex) =>
    write(`${startIndex > 0 ? ',' : ''}\n${JSON.stringify(createEnvelope(CHUNK_FORMAT, batch))}`),
  );
  write(closingText);
}

/** Steps that return the result of `parseTimerExport` for the parsed `json` of a backup. */
export function* readBackup(json) {
  const skippedRows = [];

  function openPart(format, envelope, location) {
    let isDamaged = false;
    try {
      const value = openEnvelope(format, envelope, () => (isDamaged = true));
      if (isDamaged) skippedRows.push({ location, reason: 'Damaged entries are left out.' });
      return value;
    } catch (error) {
      throw new ImportError(error instanceof NewerVersionError ? 'newerVersion' : 'damaged');
    }
  }

  const data = openPart(BACKUP_FORMAT, json);
  const documents = {};
  for (const [key, envelope] of Object.entries(data.documents)) {
    const definition = DOCUMENTS.find((candidate) => candidate.key === key);
    if (!definition) throw new ImportError('newerVersion');
    documents[key] = openPart(definition, envelope, 'Settings and progress');
  }
  const sessions = openPart(SESSIONS_FORMAT, data.sessions, 'Sessions');
  const times = [];
  for (const [index, envelope] of data.times.entries()) {
    const entries = openPart(CHUNK_FORMAT, envelope, `Solves, part ${index + 1}`);
    sessions.push(...createMissingSessions(sessions, entries));
    entries.forEach((entry) => times.push(entry));
    yield (index + 1) / data.times.length;
  }
  if (sessions.some(({ puzzleId }) => findPuzzleId(puzzleId) !== puzzleId)) {
    throw new ImportError('newerVersion');
  }
  return {
    formatName: 'Quarterturn backup',
    sessions,
    times,
    documents,
    skippedRows,
    warnings: [],
  };
}
