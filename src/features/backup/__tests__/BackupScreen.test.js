import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createStorageWith, readStoredData } from '../../../__tests__/support/memoryStorage';
import { pressButton, pressElement } from '../../../__tests__/support/pressing';
import { renderApp } from '../../../__tests__/support/renderApp';
import { createPickedFile } from '../../../__tests__/support/testFiles';
import { createEntries, SESSION } from '../../../times/__tests__/support/entries';
import { readFixture } from './support/importing';

const TIMEOUT = { timeout: 20000 };
const HISTORY = { sessions: [SESSION], times: createEntries([10, 11]) };

const findText = (text) => screen.findByText(text, {}, TIMEOUT);
const createFixtureFile = (name) => createPickedFile(name, readFixture(name));

async function pressText(text) {
  const element = await findText(text);
  await pressElement(element);
}

async function openBackup(options) {
  const services = await renderApp({ route: 'Backup', ...options });
  await waitFor(() => expect(screen.queryByText(/Opening your times/)).toBeNull(), TIMEOUT);
  return services;
}

async function chooseFile(pickedFile) {
  const services = await openBackup();
  services.files.pickFile.mockResolvedValue(pickedFile);
  await pressText('Choose a file');
  return services;
}

it('shares a backup of the stored times', async () => {
  const { files } = await openBackup({ documents: HISTORY });

  await pressText('Save a backup');

  await findText(/^Backup made/);
  expect(JSON.parse(files.sharedFiles[0].text).data.times[0].data).toEqual(HISTORY.times);
});

it('reports an export that cannot be written, and deletes the partial file', async () => {
  const { files } = await openBackup({ documents: HISTORY });
  files.createExport = () => ({
    append() {
      throw new Error('disk is full');
    },
  });

  await pressText('For a spreadsheet');

  await findText(/could not be made/);
  expect(files.deleteCachedFiles).toHaveBeenCalled();
});

it('warns that an export is incomplete, even after the storage notice is dismissed', async () => {
  const storage = createStorageWith(HISTORY);
  jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('read failed'));
  await openBackup({ services: { storage } });
  await pressButton('Dismiss');

  await pressText('Save a backup');

  expect(await findText(/lacks the data that could not be read/)).toBeOnTheScreen();
});

it('imports to the puzzle that the user chooses', async () => {
  const { storage } = await chooseFile(createFixtureFile('cubeTime.csv'));

  await pressText('Choose the puzzle');
  await pressText('Skewb');
  await pressText('Import 3 solves');

  await findText('3 solves added');
  expect(readStoredData(storage, 'sessions')).toMatchObject([{ puzzleId: 'skewb' }]);
});

it('leaves out a session on request', async () => {
  const { storage } = await chooseFile(createFixtureFile('twistyTimerBackup.txt'));

  await pressText('OH');
  await pressText('Leave this session out');
  await pressText('Import 3 solves');

  await findText('3 solves added');
  expect(readStoredData(storage, 'sessions')).toHaveLength(2);
});

it('asks for the date order, then lists the skipped rows', async () => {
  const text = 'No.;Time;Scramble;Date\n1;9.00;R;01/02/2024\n2;fast;R;01/02/2024\n';
  await chooseFile(createPickedFile('times.csv', text));

  await pressText(/^Day first/);

  expect(await findText('The time “fast” cannot be read.')).toBeOnTheScreen();
});

it('stores nothing when the import is cancelled', async () => {
  const { storage } = await chooseFile(createFixtureFile('twistyTimerBackup.txt'));

  fireEvent.press(await findText('Import 4 solves'));
  fireEvent.press(screen.getByText('Cancel'));

  await findText('Import 4 solves');
  expect(storage.items.size).toBe(0);
});

it('keeps the preview when the import cannot be written', async () => {
  const { storage } = await chooseFile(createFixtureFile('twistyTimerBackup.txt'));
  storage.setItem = () => Promise.reject(new Error('disk is full'));

  await pressText('Import 4 solves');

  expect(await findText(/nothing has changed/)).toBeOnTheScreen();
});

it('releases a file that it rejects', async () => {
  const pickedFile = createPickedFile('notes.txt', 'Buy milk');

  await chooseFile(pickedFile);

  await findText('Nothing was imported');
  expect(pickedFile.release).toHaveBeenCalled();
});

it('deletes the exported file with all other data', async () => {
  const { files } = await renderApp({ route: 'Settings' });

  await pressText('Delete all data');
  await pressText('Delete everything');

  await findText('All your data has been deleted.');
  expect(files.deleteCachedFiles).toHaveBeenCalled();
});
