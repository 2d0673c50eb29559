import { ImportError, RowError } from '../importErrors';
import { BATCH_TEXT_LENGTH, findLineEnd, isEmptyRow } from './csvRows';
import {
  createLocalTimeConverter,
  inferDateOrder,
  needsDateOrder,
  parseDateText,
} from './dateText';
import { findTable } from './findTable';
import { createSolveCollector, READING_PROGRESS } from './solveCollector';

// csTimer's text for a solve without a date. An empty date is an error, as in a row of totals.
const MISSING_DATE_PATTERN = /^N\/A$/i;

/** Steps that return `text` with LF line breaks. */
function* normalizeLineBreaks(text) {
  if (!text.includes('\r')) return text;
  const parts = [];
  for (let start = 0, end = 0; start < text.length; start = end) {
    end = findLineEnd(text, start + BATCH_TEXT_LENGTH);
    parts.push(text.slice(start, end).split('\r\n').join('\n').split('\r').join('\n'));
    yield 0;
  }
  return parts.join('');
}

/** Returns the text of each field, which is empty where the row or the table lacks it. */
function createRow(cells, columns) {
  const row = {};
  columns.forEach(({ field, index }) => {
    row[field] = cells[index]?.trim() ?? '';
  });
  return row;
}

/** Returns the order of day and month shown by the first date that has only one reading. */
function* findDateOrder(table, ambiguousText) {
  const { index } = table.columns.find(({ field }) => field === 'date');
  for (const { rows } of table.format.readRows(table)) {
    const dateOrder = rows.map((cells) => inferDateOrder(cells[index]?.trim() ?? '')).find(Boolean);
    if (dateOrder) return dateOrder;
    yield 0;
  }
  throw new ImportError('ambiguousDate', ambiguousText);
}

function readSolve(row, format, dateOptions) {
  const solve = format.readSolve(row);
  solve.scramble ??= row.scramble;
  solve.note ??= row.note ?? '';
  solve.dateMs ??= MISSING_DATE_PATTERN.test(row.date)
    ? null
    : parseDateText(row.date, dateOptions);
  return solve;
}

/** Steps that return the result of `parseTimerExport` for any format with one solve a row. */
export function* readTable(text, fileName, dateOrder) {
  const table = findTable(yield* normalizeLineBreaks(text));
  const { format, columns, minCellCount } = table;
  const dateIndex = columns.find(({ field }) => field === 'date').index;
  const collector = createSolveCollector();
  const dateOptions = { dateOrder, toEpochMs: createLocalTimeConverter() };
  let rowNumber = table.firstRowNumber - 1;
  let isLastRowShort = false;

  function addRow(cells) {
    rowNumber++;
    if (isEmptyRow(cells)) return;
    isLastRowShort = cells.length < minCellCount;
    try {
      if (cells.length <= dateIndex) throw new RowError('The row is incomplete.');
      const row = createRow(cells, columns);
      collector.addSolve(readSolve(row, format, dateOptions), () =>
        format.describeSession(row, fileName),
      );
    } catch (error) {
      collector.skipRow(`Row ${rowNumber}`, error);
    }
  }

  yield 0;
  for (const { rows, fraction } of format.readRows(table)) {
    const getDateText = (cells) => cells[dateIndex]?.trim() ?? '';
    const ambiguousText = !dateOptions.dateOrder && rows.map(getDateText).find(needsDateOrder);
    if (ambiguousText) dateOptions.dateOrder = yield* findDateOrder(table, ambiguousText);
    rows.forEach(addRow);
    yield fraction * READING_PROGRESS;
  }
  if (isLastRowShort && !table.text.endsWith('\n')) throw new ImportError('truncated');
  return yield* collector.createResult(format);
}
