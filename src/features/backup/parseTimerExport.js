import { runSteps } from '../../times/steps';
import { isBackup, readBackup } from './formats/backupFile';
import { isCsTimerJson, readCsTimerJson } from './formats/csTimerJson';
import { parseJsonFile } from './formats/jsonText';
import { readTable } from './formats/readTable';
import { ImportError } from './importErrors';

const JSON_START_PATTERN = /^\s*\{/;

function* readJson(text) {
  const json = parseJsonFile(text);
  yield 0;
  if (isBackup(json)) return yield* readBackup(json);
  if (isCsTimerJson(json)) return yield* readCsTimerJson(json);
  throw new ImportError('unrecognised');
}

/** The steps of `parseTimerExport`. */
export function* readTimerExport(fileText, fileName = '', { dateOrder } = {}) {
  const text = fileText.startsWith('\uFEFF') ? fileText.slice(1) : fileText;
  if (!/\S/.test(text)) throw new ImportError('empty');
  const file = yield* JSON_START_PATTERN.test(text)
    ? readJson(text)
    : readTable(text, fileName, dateOrder);

  if (file.times.length === 0 && !file.documents) {
    const [skippedRow] = file.skippedRows;
    throw new ImportError(skippedRow ? 'noReadableSolves' : 'noSolves', skippedRow);
  }
  if (!text.includes('\uFFFD')) return file;
  const warning = 'Some letters show as \uFFFD. Saving the original as UTF-8 text keeps them.';
  return { ...file, warnings: [...file.warnings, warning] };
}

/**
 * Reads any supported file, recognised by its content. Throws an ImportError, or returns
 * `{ formatName, sessions, times, skippedRows, warnings, documents? }`:
 * - `times` are in date order, and `puzzleId` is null where the file does not name a known puzzle;
 * - `skippedRows` are `{ location, reason }`;
 * - only a backup has `documents`, and ids that are unique beyond the file.
 *
 * `options.dateOrder`, 'dayFirst' or 'monthFirst', answers an ImportError of code 'ambiguousDate'.
 */
export function parseTimerExport(text, fileName, options) {
  return runSteps(readTimerExport(text, fileName, options));
}
