import { ImportError } from '../importErrors';
import { csTimerCsvFormat } from './csTimerCsv';
import { cubeTimeCsvFormat } from './cubeTimeCsv';
import { timesCsvFormat } from './timesCsv';
import { twistyTimerBackupFormat, twistyTimerExternalFormat } from './twistyTimer';

/**
 * A table format has a `formatName`, `warnings` and:
 * - `columns`, the heading of each field of a row, and `requiredColumns`, which identify it;
 * - `readRows(table)`, which yields like `readCsvRows`;
 * - `readSolve(row)`, which returns `{ ms, penalty }` and any other field of the collector's solve
 *   that is not simply the row's;
 * - `describeSession(row, fileName)`, which returns `{ puzzleId, name }`.
 *
 * CubeTime's columns are a subset of csTimer's, so it comes later.
 */
const FORMATS_WITH_HEADER = [
  timesCsvFormat,
  twistyTimerBackupFormat,
  csTimerCsvFormat,
  cubeTimeCsvFormat,
];
const SEARCHED_TEXT_LENGTH = 10000;
const DELIMITER_PATTERN = /[,;\t|]/;
// A time, then a scramble, then a date with a time of day.
const EXTERNAL_ROW_PATTERN =
  /^\s*(?:"[\d:.,h -]+"|[\d:.h -]+|[\d:]+,\d+(?=[;\t|]))\s*([,;\t|])\s*(?:"[^"]*"|[^"\n]*?)\s*\1\s*"?\d+[-/.]\w+[-/.]\d+[T ]\d+:\d/i;

function normalizeHeading(heading) {
  return heading.toLowerCase().replace(/[^a-z0-9]/g, '');
}

function listMissingHeadings({ columns, requiredColumns }, headings) {
  return requiredColumns
    .map((field) => columns[field])
    .filter((heading) => !headings.includes(normalizeHeading(heading)));
}

function createTable(format, headings, fields) {
  const columns = Object.entries(format.columns).map(([field, heading]) => ({
    field,
    index: headings.indexOf(normalizeHeading(heading)),
  }));
  return { format, headings, columns, ...fields };
}

function createExternalTable(fields) {
  const headings = Object.values(twistyTimerExternalFormat.columns).map(normalizeHeading);
  // The last cell is present only for a DNF.
  const minCellCount = headings.length - 1;
  return createTable(twistyTimerExternalFormat, headings, { ...fields, minCellCount });
}

function splitHeader(line) {
  const headings = line.split(DELIMITER_PATTERN).map(normalizeHeading);
  while (headings.at(-1) === '') headings.pop();
  return headings;
}

/**
 * Finds the header, or the first row of the format that has none, below any title rows. Returns
 * `{ format, headings, columns, text, delimiter, firstRowNumber, minCellCount }`, where `text` holds
 * the rows. Line breaks must be LF.
 */
export function findTable(text) {
  const searchedText = text.slice(0, SEARCHED_TEXT_LENGTH);
  let missingHeading = null;
  let start = 0;
  for (const [lineIndex, line] of searchedText.split('\n').entries()) {
    const externalMatch = /\d/.test(line) && EXTERNAL_ROW_PATTERN.exec(searchedText.slice(start));
    if (externalMatch && !missingHeading) {
      const delimiter = externalMatch[1];
      return createExternalTable({
        text: text.slice(start),
        delimiter,
        firstRowNumber: lineIndex + 1,
      });
    }
    start += line.length + 1;
    const headings = splitHeader(line);
    const missingLists = FORMATS_WITH_HEADER.map((format) => listMissingHeadings(format, headings));
    const format = FORMATS_WITH_HEADER[missingLists.findIndex(({ length }) => length === 0)];
    missingHeading ??= missingLists.findLast(({ length }) => length === 1)?.[0];
    if (!format) continue;
    const delimitedText = format.hasOwnRowDelimiter ? searchedText.slice(start) : line;
    return createTable(format, headings, {
      text: text.slice(start),
      delimiter: DELIMITER_PATTERN.exec(delimitedText)?.[0] ?? ',',
      firstRowNumber: lineIndex + 2,
      minCellCount: headings.length,
    });
  }
  throw new ImportError(missingHeading ? 'missingColumn' : 'unrecognised', missingHeading);
}
