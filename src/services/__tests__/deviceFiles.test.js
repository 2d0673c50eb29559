import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { deviceFiles } from '../deviceFiles';

// expo-file-system runs for real, on the in-memory native module that it ships.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

/** Makes the picker resolve to a DocumentPickerSuccessResult, and returns the picked file. */
function prepareDocument(assetFields) {
  const file = new File(Paths.document, 'picked.csv');
  file.write('café');
  const asset = { uri: file.uri, name: 'times.csv', size: 5, lastModified: 0, ...assetFields };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });
  return file;
}

async function shareFile(name, parts = ['text']) {
  const exportedFile = deviceFiles.createExport({ name, mimeType: 'text/csv' });
  parts.forEach((text) => exportedFile.append(text));
  await exportedFile.share();
  return new File(shareAsync.mock.lastCall[0]);
}

it('resolves to null when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await deviceFiles.pickFile()).toBeNull();
});

it('reads any range of the picked file', async () => {
  prepareDocument();

  const { readBytes } = await deviceFiles.pickFile();

  expect([...readBytes(3, 2), ...readBytes(0, 1)]).toEqual([...Buffer.from('éc')]);
});

it("asks for a copy on Android, so that the user's own document is never deleted", async () => {
  prepareDocument();

  await deviceFiles.pickFile();

  const copyToCacheDirectory = Platform.OS === 'android';
  expect(getDocumentAsync).toHaveBeenLastCalledWith({ copyToCacheDirectory });
});

it('measures a file whose provider reports no size', async () => {
  prepareDocument({ size: null });

  expect((await deviceFiles.pickFile()).size).toBe(5);
});

it('deletes the copy when it is released', async () => {
  const file = prepareDocument();

  (await deviceFiles.pickFile()).release();

  expect(file.exists).toBe(false);
});

it('shares a file URL that holds all appended text', async () => {
  const file = await shareFile('times.csv', ['a,', 'é']);

  expect(file.uri).toMatch(/^file:.*\/times\.csv$/);
  expect(await file.text()).toBe('a,é');
});

it('deletes the previous export at the next one', async () => {
  const firstFile = await shareFile('first.csv');

  await shareFile('second.csv');

  expect(firstFile.exists).toBe(false);
});

it('deletes the last export on request', async () => {
  const file = await shareFile('times.csv');

  deviceFiles.deleteCachedFiles();

  expect(file.exists).toBe(false);
});

it('deletes a copy that an interrupted import left', () => {
  const file = new File(Paths.cache, 'DocumentPicker', 'copy.json');
  file.create({ intermediates: true });

  deviceFiles.deleteCachedFiles();

  expect(file.exists).toBe(false);
});
