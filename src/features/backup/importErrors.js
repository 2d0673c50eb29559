// Hermes's longest string has 256 × 2^20 characters.
const MAX_FILE_MEGABYTES = 250;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1000 * 1000;

const MAX_QUOTED_LENGTH = 30;

const MESSAGES = {
  tooLarge: () =>
    `This file is over ${MAX_FILE_MEGABYTES} MB. Only a Quarterturn backup can be larger.`,
  notText: () =>
    'This is not UTF-8 text. Unzip it if it is an archive, or save it from your spreadsheet as “CSV UTF-8”.',
  empty: () => 'This file is empty. Export it again from your timer.',
  unrecognised: () =>
    'This is not a file from Quarterturn, csTimer, Twisty Timer or CubeTime. If you edited it, keep its column names and save it as UTF-8 text.',
  missingColumn: (name) => `This file has no “${name}” column. Export it again from your timer.`,
  truncated: () => 'This file is cut short. Export or download it again.',
  damaged: () => 'Part of this file is damaged. Export or download it again.',
  unclosedQuote: (rowNumber) =>
    `A quotation mark in row ${rowNumber} is not closed, so the file is cut short or damaged. Export it again.`,
  newerVersion: () =>
    'This backup is from a newer version of Quarterturn. Update the app, then try again.',
  noSolves: () => 'This file holds no solves.',
  noReadableSolves: ({ location, reason }) =>
    `None of the solves in this file can be read. ${location}: ${reason}`,
  ambiguousDate: (text) =>
    `The date ${quoteValue(text)} can be read in two ways. Which comes first in this file?`,
};

/** A file that cannot be imported. `code` is a key of MESSAGES, and `message` is for the user. */
export class ImportError extends Error {
  constructor(code, detail) {
    super(MESSAGES[code](detail));
    this.name = 'ImportError';
    this.code = code;
  }
}

/** A row that is skipped. `message` is the reason, for the user. */
export class RowError extends Error {}

function quoteValue(value) {
  const text = String(value);
  return `“${text.slice(0, MAX_QUOTED_LENGTH)}${text.length > MAX_QUOTED_LENGTH ? '…' : ''}”`;
}

export function createFieldError(fieldName, value) {
  if (value === undefined || value === '') return new RowError(`The ${fieldName} is missing.`);
  return new RowError(`The ${fieldName} ${quoteValue(value)} cannot be read.`);
}
