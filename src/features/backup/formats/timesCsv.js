import Papa from 'papaparse';
import { listPuzzles } from '../../../puzzles/catalog';
import { memoizeFunction } from '../../../puzzles/memoizeFunction';
import { forEachBatch } from '../../../times/steps';
import { createFieldError } from '../importErrors';
import { parseDuration, parseInteger, parsePenalty } from './cellValues';
import { readCsvRows } from './csvRows';
import { findPuzzleId } from './puzzleCodes';

const COLUMNS = {
  puzzle: 'Puzzle',
  session: 'Session',
  date: 'Date',
  time: 'Seconds',
  penalty: 'Penalty',
  scramble: 'Scramble',
  note: 'Note',
  source: 'Source',
  turnCount: 'Turns',
};
const PENALTIES = new Map([
  ['', 'none'],
  ['none', 'none'],
  ['plus2', 'plus2'],
  ['+2', 'plus2'],
  ['dnf', 'dnf'],
]);
// Text that a spreadsheet would evaluate gets a leading apostrophe. So does the same text after
// apostrophes of its own, which makes the escape reversible.
const FORMULA_PATTERN = /^'*(?:[\t\r\n]|\s*[=+\-@])/;
// Without a byte-order mark, Excel does not read the file as UTF-8.
const BYTE_ORDER_MARK = '\uFEFF';

function unescapeFormula(text) {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}

function formatRows(rows) {
  return `${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

/** Steps that pass every time of the store's state to `write`, in parts. */
export function* writeTimesCsv({ sessions, times }, write) {
  const sessionNames = new Map(sessions.map(({ id, name }) => [id, name]));
  const puzzleNames = new Map(listPuzzles().map(({ id, name }) => [id, name]));
  const createRow = (entry) => [
    puzzleNames.get(entry.puzzleId),
    sessionNames.get(entry.sessionId),
    entry.createdAt,
    (entry.ms / 1000).toFixed(3),
    entry.penalty,
    entry.scramble,
    entry.note,
    entry.source,
    entry.turnCount,
  ];
  write(BYTE_ORDER_MARK + formatRows([Object.values(COLUMNS)]));
  yield* forEachBatch(times, (batch) => write(formatRows(batch.map(createRow))));
}

const findPuzzleIdByName = memoizeFunction((text) => {
  const normalizeName = (name) => name.toLowerCase().replace(/×/g, 'x');
  const puzzle = listPuzzles().find(({ name }) => normalizeName(name) === normalizeName(text));
  return puzzle?.id ?? findPuzzleId(text);
});

function readRace(row) {
  const puzzleId = findPuzzleIdByName(row.puzzle);
  if (puzzleId === null) throw createFieldError('puzzle', row.puzzle);
  return { puzzleId, turnCount: parseInteger(row.turnCount) ?? undefined };
}

export const timesCsvFormat = {
  formatName: 'Quarterturn CSV',
  warnings: ['This format holds times only. Settings and progress come back from a backup.'],
  columns: COLUMNS,
  requiredColumns: ['puzzle', 'session', 'date', 'time', 'penalty'],
  readRows: readCsvRows,
  readSolve: (row) => ({
    sessionKey: `${findPuzzleIdByName(row.puzzle) ?? row.puzzle}\n${row.session}`,
    ms: parseDuration(row.time),
    penalty: parsePenalty(row.penalty, PENALTIES),
    scramble: unescapeFormula(row.scramble),
    note: unescapeFormula(row.note),
    race: row.source.toLowerCase() === 'freeplay' ? readRace(row) : undefined,
  }),
  describeSession: (row) => ({
    puzzleId: findPuzzleIdByName(row.puzzle),
    name: unescapeFormula(row.session) || 'Imported',
  }),
};
