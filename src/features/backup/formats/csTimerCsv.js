import { PLUS_TWO_MS } from '../../../times/results';
import { parseDuration } from './cellValues';
import { readCsvRows } from './csvRows';

const DNF_PATTERN = /^DNF\s*(?:\((.*)\))?$/i;
// csTimer quotes a note only for a semicolon or line break, so a note can start with a bare quote.
const BARE_QUOTE_PATTERN = /^(\d+;[^;\n]*;)("(?![^"]*(?:""[^"]*)*";)[^;\n]*)/gm;

function quoteBareNotes(text) {
  if (!text.includes(';"')) return text;
  return text.replace(
    BARE_QUOTE_PATTERN,
    (match, prefix, note) => `${prefix}"${note.replace(/"/g, '""')}"`,
  );
}

function readResult(text) {
  if (text.endsWith('+')) {
    return { ms: parseDuration(text.slice(0, -1)) - PLUS_TWO_MS, penalty: 'plus2' };
  }
  const dnfMatch = DNF_PATTERN.exec(text);
  if (dnfMatch) return { ms: parseDuration(dnfMatch[1] ?? '0'), penalty: 'dnf' };
  return { ms: parseDuration(text), penalty: 'none' };
}

export const csTimerCsvFormat = {
  formatName: 'csTimer CSV',
  warnings: [
    'This format names no puzzle or time zone, so dates are read in this phone’s zone. Split times are not imported.',
  ],
  columns: { number: 'No.', time: 'Time', note: 'Comment', scramble: 'Scramble', date: 'Date' },
  requiredColumns: ['number', 'time', 'scramble', 'date'],
  readRows: (table) => readCsvRows({ ...table, text: quoteBareNotes(table.text) }),
  readSolve: (row) => readResult(row.time),
  describeSession: () => ({ puzzleId: null, name: 'csTimer' }),
};
