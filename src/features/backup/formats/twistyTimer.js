import { PLUS_TWO_MS } from '../../../times/results';
import { createFieldError, ImportError, RowError } from '../importErrors';
import { parseDuration, parseInteger, parsePenalty } from './cellValues';
import { BATCH_TEXT_LENGTH, findLineEnd, readCsvRows } from './csvRows';
import { findPuzzleId } from './puzzleCodes';

const FIELD_SEPARATOR = '";"';
const RECORD_START_PATTERN = /^"[^"\n]*";"/;
const UNESCAPED_TABLE_PATTERN = /^[\s;]*"[^"\n]*";"[^\n]*?";"[^\n]*?";"/;
const FILE_NAME_PATTERN = /^Solves_([^_]+)_(.+?)_\d[^_]*_\d[^_]*$/i;
const CATEGORY_PLACEHOLDER_CODE = '10';
const MULTI_BLIND_CODE = '333mbld';
// The Cubic Timer fork has events as puzzles, such as "333oh".
const EVENT_PATTERN = /^\d{3}([a-z]+)$/i;
const EPOCH_PATTERN = /^\d{9,}(?:\.\d+)?$/;
const EXPONENT_PATTERN = /^\d(?:[.,]\d+)?E\+\d+$/i;
const MIN_EPOCH_SECONDS = Date.UTC(2000, 0) / 1000;
const DEFAULT_NAME = 'Twisty Timer';

const BACKUP_PENALTIES = new Map([
  ['', 'none'],
  ['0', 'none'],
  ['1', 'plus2'],
  ['2', 'dnf'],
]);
const EXTERNAL_PENALTIES = new Map([
  ['', 'none'],
  ['dnf', 'dnf'],
]);

/** Returns the row of the record in `lines`, then a row for each line after its closing quote. */
function splitRecord(lines, columnCount) {
  let lineCount = lines.length;
  while (lineCount > 0 && !lines[lineCount - 1].trimEnd().endsWith('"')) lineCount--;
  const otherRows = lines.slice(lineCount).map((line) => line.split(';'));
  if (lineCount === 0) return otherRows;
  const cells = lines.slice(0, lineCount).join('\n').trimEnd().slice(1, -1).split(FIELD_SEPARATOR);
  if (cells.length > columnCount) cells.push(cells.splice(columnCount - 1).join(FIELD_SEPARATOR));
  return [cells, ...otherRows];
}

/** Twisty Timer quotes every field and escapes nothing, so its backup is not CSV. */
function* readUnescapedRows({ text, headings }) {
  let recordLines = [];
  for (let start = 0, end = 0; start < text.length; start = end) {
    end = findLineEnd(text, start + BATCH_TEXT_LENGTH);
    const rows = [];
    const lines = text.slice(start, text[end - 1] === '\n' ? end - 1 : end).split('\n');
    lines.forEach((line) => {
      if (RECORD_START_PATTERN.test(line)) {
        splitRecord(recordLines, headings.length).forEach((cells) => rows.push(cells));
        recordLines = [];
      }
      recordLines.push(line);
    });
    yield { rows, fraction: end / text.length };
  }
  const lastRecord = recordLines.join('\n').trimEnd();
  const isClosed = lastRecord.split(FIELD_SEPARATOR).at(-1).includes('"');
  if (!isClosed && !text.endsWith('\n')) throw new ImportError('truncated');
  yield { rows: splitRecord(recordLines, headings.length), fraction: 1 };
}

/** Returns undefined for a date that is not a number, which is then read as text. */
function parseEpochMs(text) {
  const value = EPOCH_PATTERN.test(text) ? Number(text) : parseInteger(text);
  if (value === null && EXPONENT_PATTERN.test(text)) {
    throw new RowError(`A spreadsheet has rounded the date to ${text}. Use the original backup.`);
  }
  if (value === null || value < MIN_EPOCH_SECONDS) return undefined;
  return Math.round(value < MIN_EPOCH_SECONDS * 1000 ? value * 1000 : value);
}

function readBackupSolve(row) {
  if (row.penalty === CATEGORY_PLACEHOLDER_CODE) {
    throw new RowError('This marks a category, and is not a solve.');
  }
  if (row.puzzle.toLowerCase() === MULTI_BLIND_CODE) {
    throw new RowError('A multi-blind score is not a time.');
  }
  const ms = parseInteger(row.time);
  if (ms === null) throw createFieldError('time', row.time);
  const penalty = parsePenalty(row.penalty, BACKUP_PENALTIES);
  return {
    sessionKey: `${row.puzzle}\n${row.category}`.toLowerCase(),
    ms: penalty === 'plus2' ? ms - PLUS_TWO_MS : ms,
    penalty,
    dateMs: parseEpochMs(row.date),
  };
}

function describeSession({ puzzle, category }) {
  const puzzleId = findPuzzleId(puzzle);
  const suffix = puzzleId === null ? puzzle : EVENT_PATTERN.exec(puzzle)?.[1].toUpperCase();
  return { puzzleId, name: `${category || DEFAULT_NAME}${suffix ? ` (${suffix})` : ''}` };
}

export const twistyTimerBackupFormat = {
  formatName: 'Twisty Timer backup',
  warnings: ['This format does not mark archived solves, so they are imported with the rest.'],
  columns: {
    puzzle: 'Puzzle',
    category: 'Category',
    time: 'Time(millis)',
    date: 'Date(millis)',
    scramble: 'Scramble',
    penalty: 'Penalty',
    note: 'Comment',
  },
  requiredColumns: ['puzzle', 'category', 'time', 'date', 'penalty'],
  // The header has commas even though the rows have semicolons.
  hasOwnRowDelimiter: true,
  readRows: (table) =>
    UNESCAPED_TABLE_PATTERN.test(table.text.slice(0, BATCH_TEXT_LENGTH))
      ? readUnescapedRows(table)
      : readCsvRows(table),
  readSolve: readBackupSolve,
  describeSession,
};

/** A time is "--" for zero, and "1h 2:03.45" from one hour. */
function parseExternalTime(text) {
  return text === '--' ? 0 : parseDuration(text.replace(/h\s*/i, ':'));
}

/** Has no header. `columns` gives the order of the cells. */
export const twistyTimerExternalFormat = {
  formatName: 'Twisty Timer export',
  warnings: [
    'This format has no notes, and a +2 is part of the time with no mark. Twisty Timer’s backup keeps both.',
  ],
  columns: { time: 'Time', scramble: 'Scramble', date: 'Date', penalty: 'Penalty' },
  readRows: readCsvRows,
  readSolve: (row) => ({
    ms: parseExternalTime(row.time),
    penalty: parsePenalty(row.penalty, EXTERNAL_PENALTIES),
  }),
  describeSession(row, fileName) {
    const [, puzzle = '', category = ''] = FILE_NAME_PATTERN.exec(fileName) ?? [];
    return describeSession({ puzzle, category });
  },
};
