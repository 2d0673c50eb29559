import { DOCUMENTS } from '../../../store/documents';
import {
  createEnvelope,
  isPlainObject,
  NewerVersionError,
  openEnvelope,
} from '../../../store/storedFormat';
import { CHUNK_FORMAT } from '../../../store/times/chunks';
import { createMissingSessions, SESSIONS_FORMAT } from '../../../store/times/sessions';
import { forEachBatch } from '../../../times/steps';
import { ImportError } from '../importErrors';
import { joinParts } from '../textParts';
import { parseJsonFile, parseJsonPart } from './jsonText';
import { findPuzzleId } from './puzzleCodes';

const APP_ID = 'quarterturn';
const TIMES_OPENING = '"times":[';
const TIMES_CLOSING = ']}}';

/**
 * The data is `{ documents: { [key]: envelope }, sessions: envelope, times: envelope[] }`. Each
 * envelope is that of the storage, so a stored format's migrations also apply to old backups.
 * Each item of `times` has its own line, so that a file of any size can be read line by line.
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

/** Tests the beginning of a file for that of `writeBackup`. */
export function isBackupStart(text) {
  return text.trimStart().startsWith(`{"app":"${APP_ID}"`);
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
  write(JSON.stringify({ app: APP_ID, ...envelope }).slice(0, -TIMES_CLOSING.length));
  yield* forEachBatch(state.times, (batch, startIndex) =>
    write(`${startIndex > 0 ? ',' : ''}\n${JSON.stringify(createEnvelope(CHUNK_FORMAT, batch))}`),
  );
  write(TIMES_CLOSING);
}

function* listChunks(envelopes) {
  for (const [index, envelope] of envelopes.entries()) {
    yield { envelope, fraction: (index + 1) / envelopes.length };
  }
}

/** Yields like `listChunks`, from the `lines` that follow the opening of `times`. */
function* parseChunkLines(lines) {
  let isClosed = false;
  for (const { text, fraction } of lines) {
    isClosed = text.endsWith(`}${TIMES_CLOSING}`);
    if (!isClosed && !text.endsWith(']},')) {
      throw new ImportError(lines.next().done ? 'truncated' : 'damaged');
    }
    const separatorLength = isClosed ? TIMES_CLOSING.length : 1;
    yield { envelope: parseJsonPart(text.slice(0, -separatorLength)), fraction };
  }
  if (!isClosed) throw new ImportError('truncated');
}

/** Like `readBackup`, for an iterator from `splitIntoLines`. */
export function* readBackupLines(lines) {
  const firstLine = lines.next().value.text;
  if (firstLine.endsWith(TIMES_OPENING)) {
    return yield* readBackup(parseJsonPart(firstLine + TIMES_CLOSING), parseChunkLines(lines));
  }
  // The backup has no times, or another program has laid it out again.
  return yield* readBackup(parseJsonFile(firstLine + (yield* joinParts(lines))));
}

/**
 * Steps that return the result of `parseTimerExport` for the parsed `json` of a backup. `chunks`, if
 * given, replaces its `times`.
 */
export function* readBackup(json, chunks) {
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
  let partNumber = 0;
  for (const { envelope, fraction } of chunks ?? listChunks(data.times)) {
    const entries = openPart(CHUNK_FORMAT, envelope, `Solves, part ${++partNumber}`);
    sessions.push(...createMissingSessions(sessions, entries));
    entries.forEach((entry) => times.push(entry));
    yield fraction;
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
