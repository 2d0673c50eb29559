import path from 'node:path';
import { openApp, tapButton } from './app';

const FIXTURE_DIRECTORY = path.join(__dirname, '../../src/features/backup/__tests__/fixtures');

export function getFixturePath(name) {
  return path.join(FIXTURE_DIRECTORY, name);
}

/** Returns a file for `chooseFile`. */
export function createTextFile(name, text) {
  return { name, mimeType: 'text/plain', buffer: Buffer.from(text) };
}

/** Opens Backup from Settings. `options` are those of `openApp`. */
export async function openBackup(page, options) {
  await openApp(page, options);
  await tapButton(page, 'Settings');
  await tapButton(page, /Backup and import/);
}

/** `file` is a path, or a result of `createTextFile`. */
export async function chooseFile(page, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, /^Choose (a|another) file$/);
  await (await fileChooser).setFiles(file);
}

/** Taps the export button `name`, and resolves to the path of the file. */
export async function exportFile(page, name) {
  const download = page.waitForEvent('download');
  await tapButton(page, name);
  return (await download).path();
}
