import { createPickedFile } from '../../../__tests__/support/testFiles';
import { createAppStore } from '../../../store/createAppStore';
import { createEntries, SESSION } from '../../../times/__tests__/support/entries';
import { writeBackup } from '../formats/backupFile';
import { MAX_FILE_BYTES } from '../importErrors';
import { PART_BYTE_COUNT, readTextParts } from '../textParts';
import { exportText, readFixture, readPickedFile } from './support/importing';

const TIMES = createEntries(Array(1100).fill(12));

const readText = (text) => readPickedFile(createPickedFile('file.txt', text));
const createOversizedFile = (text) => ({
  ...createPickedFile('file.txt', text),
  size: MAX_FILE_BYTES + 1,
});

function createBackupText(times = TIMES) {
  return exportText(writeBackup, { ...createAppStore({}).getState(), sessions: [SESSION], times });
}

it.each([1, 2, 3])('keeps a character that starts %i bytes before the end of a part', (offset) => {
  const text = `${'a'.repeat(PART_BYTE_COUNT - offset)}🧊é`;

  const parts = [...readTextParts(createPickedFile('file.txt', text))];

  expect(parts.map((part) => part.text).join('')).toBe(text);
});

it('names the cause for a UTF-16 file', () => {
  expect(() => readText(Buffer.from('\uFEFFNo.;Time', 'utf16le'))).toThrow('not UTF-8 text');
});

it("rejects another timer's file above the size limit", () => {
  expect(() => readPickedFile(createOversizedFile('No.;Time'))).toThrow('over 250 MB');
});

describe('a backup', () => {
  it('is read above the size limit', () => {
    expect(readPickedFile(createOversizedFile(createBackupText())).times).toEqual(TIMES);
  });

  it('is read as release 1.0.0 wrote it', () => {
    expect(readText(readFixture('backupVersion1.txt'))).toMatchObject({
      times: [{ ms: 12345, penalty: 'plus2', note: 'café' }, { source: 'freeplay' }],
      documents: { settings: { theme: 'dark' } },
      skippedRows: [],
    });
  });

  it('is read without times', () => {
    expect(readText(createBackupText([])).sessions).toEqual([SESSION]);
  });

  it.each([
    ['a byte-order mark and CRLF', (text) => `\uFEFF${text.replaceAll('\n', '\r\n')}\r\n`],
    ['no line breaks', (text) => text.replaceAll('\n', '')],
    ['indentation', (text) => JSON.stringify(JSON.parse(text), null, 2)],
  ])('is read with %s', (_, changeText) => {
    expect(readText(changeText(createBackupText())).times).toEqual(TIMES);
  });

  it.each([
    ['inside a line', (text) => text.length - 30],
    ['after its first line', (text) => text.indexOf('\n')],
    ['after a line of times', (text) => text.lastIndexOf('\n')],
    ['before its closing brackets', (text) => text.length - 3],
  ])('is rejected when it is cut %s', (_, getLength) => {
    const text = createBackupText();

    expect(() => readText(text.slice(0, getLength(text)))).toThrow('cut short');
  });

  it('is rejected when a line is damaged', () => {
    expect(() => readText(createBackupText().replace('"ms":', '"ms"'))).toThrow('is damaged');
  });
});
