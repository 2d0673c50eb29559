import fs from 'node:fs';
import path from 'node:path';
import { createImportRecords, createPreview } from '../../importPlan';
import { parseTimerExport } from '../../parseTimerExport';
import { runSteps } from '../../steps';

let idCount = 0;

export function readFixture(name) {
  return fs.readFileSync(path.join(__dirname, '../fixtures', name), 'utf8');
}

export function parseFixture(name) {
  return parseTimerExport(readFixture(name), name);
}

/** Returns the text that the steps `writeFile` produce for the store's `state`. */
export function exportText(writeFile, state) {
  const parts = [];
  runSteps(writeFile(state, (text) => parts.push(text)));
  return parts.join('');
}

/** Imports `text` as the screen does, and resolves to the added counts. */
export function importText(getState, text, choices = {}) {
  const preview = runSteps(createPreview(parseTimerExport(text), getState().times));
  const options = {
    choices,
    storedSessions: getState().sessions,
    createId: () => `imported-${++idCount}`,
  };
  return getState().importData(runSteps(createImportRecords(preview, options))).result;
}
