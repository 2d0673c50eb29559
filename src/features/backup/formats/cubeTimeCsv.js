import { parseDuration } from './cellValues';
import { isEmptyRow, readCsvRows } from './csvRows';
import { isDateText } from './dateText';

const NATIVE_HEADER = 'time,comment,scramble,date';
const SECONDS_PATTERN = /^\s*\d+(?:[.,]\d+)?\s*$/;
const FILE_NAME_PATTERN = /^CubeTime - (.+)\.csv$/i;

function removeTrailingEmptyCells(cells) {
  let length = cells.length;
  while (length > 0 && cells[length - 1] === '') length--;
  return cells.slice(0, length);
}

function joinScramble(cells) {
  if (cells.length <= 4) return cells;
  return [cells[0], cells[1], cells.slice(2, -1).join(','), cells.at(-1)];
}

/**
 * CubeTime never quotes a scramble, so its commas start new cells and its line breaks new rows.
 * A record runs up to its date. Each row that is joined to a record is replaced by an empty one.
 */
function* readUnquotedScrambleRows(table) {
  let record = null;
  let emptyRows = [];
  for (const { rows, fraction } of readCsvRows(table)) {
    const records = [];
    for (const row of rows) {
      const cells = removeTrailingEmptyCells(row);
      const isOpen = record?.length >= 3 && !isDateText(record.at(-1));
      if (record && isEmptyRow(cells)) {
        emptyRows.push([]);
      } else if (isOpen && !SECONDS_PATTERN.test(cells[0])) {
        record.push(`${record.pop()}\n${cells[0]}`, ...cells.slice(1));
        emptyRows.push([]);
      } else {
        if (record) records.push(joinScramble(record));
        emptyRows.forEach((emptyRow) => records.push(emptyRow));
        record = cells;
        emptyRows = [];
      }
    }
    yield { rows: records, fraction };
  }
  if (record) yield { rows: [joinScramble(record)], fraction: 1 };
}

export const cubeTimeCsvFormat = {
  formatName: 'CubeTime CSV',
  warnings: [
    'This format has no penalties: a +2 or DNF is imported as a clean solve. CubeTime’s “JSON (csTimer)” export keeps them.',
  ],
  columns: { time: 'Time', note: 'Comment', scramble: 'Scramble', date: 'Date' },
  requiredColumns: ['time', 'note', 'scramble', 'date'],
  readRows: (table) =>
    table.headings.join(',') === NATIVE_HEADER
      ? readUnquotedScrambleRows(table)
      : readCsvRows(table),
  readSolve: (row) => ({ ms: parseDuration(row.time), penalty: 'none' }),
  describeSession: (row, fileName) => ({
    puzzleId: null,
    name: FILE_NAME_PATTERN.exec(fileName)?.[1] ?? 'CubeTime',
  }),
};
