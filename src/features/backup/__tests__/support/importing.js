import fs from 'node:fs';
import path from 'node:path';
import { runSteps } from '../../../../times/steps';
import { createPickedFile } from '../../../../__tests__/support/testFiles';
import { createImportRecords, createPreview } from '../../importPlan';
import { openFile } from '../../openFile';
import { parseTimerExport } from '../../parseTimerExport';

let idCount = 0;

export function readFixture(name) {
  return fs.readFileSync(path.join(__dirname, '../fixtures', name), 'utf8');
}

export function parseFixture(name) {
  return parseTimerExport(readFixture(name), name);
}

/** Reads a result of `createPickedFile` as the screen does. */
export function readPickedFile(pickedFile) {
  const readFile = runSteps(openFile(pickedFile));
  return runSteps(readFile());
}

/** Returns the text that the steps `writeFile` produce for the store's `state`. */
export function exportText(writeFile, state) {
  const parts = [];
  runSteps(writeFile(state, (text) => parts.push(text)));
  return parts.join('');
}

/** Imports `text` as the screen does, and resolves to the added counts. */
export function importText(getState, text, choices = {}) {
  const file = readPickedFile(createPickedFile('times.txt', text));
  const preview = runSteps(createPreview(file, getState().times));
  const options = {
    choices,
    storedSessions: getState().sessions,
    createId: () => `imported-${++idCount}`,
  };
  return getState().importData(runSteps(createImportRecords(preview, options))).result;
}
