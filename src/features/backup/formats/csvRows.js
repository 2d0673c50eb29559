import Papa from 'papaparse';
import { ImportError } from '../importErrors';

export const BATCH_TEXT_LENGTH = 32000;

export function isEmptyRow(cells) {
  return cells.every((cell) => cell.trim() === '');
}

/** Returns the index after the first line break at or after `index`, or the length of `text`. */
export function findLineEnd(text, index) {
  return text.indexOf('\n', index) + 1 || text.length;
}

/**
 * Yields `{ rows, fraction }` for consecutive parts of `table.text`, where a row is a list of cells.
 * `table` is `{ text, delimiter, firstRowNumber }`.
 */
export function* readCsvRows({ text, delimiter, firstRowNumber }) {
  let start = 0;
  let length = BATCH_TEXT_LENGTH;
  let rowNumber = firstRowNumber;
  while (start < text.length) {
    const end = findLineEnd(text, start + length);
    const part = text.slice(start, text[end - 1] === '\n' ? end - 1 : end);
    const { data: rows, errors } = Papa.parse(part, { delimiter, newline: '\n' });
    if (errors[0]?.code === 'MissingQuotes' && end < text.length) {
      // The part ends inside a quoted cell of several lines.
      length *= 2;
      continue;
    }
    if (errors.length > 0) throw new ImportError('unclosedQuote', rowNumber + errors[0].row);
    yield { rows, fraction: end / text.length };
    rowNumber += rows.length;
    start = end;
    length = BATCH_TEXT_LENGTH;
  }
}
