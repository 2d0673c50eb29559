import { openApp, openTile, readStorage, restartApp, tapButton } from './support/app';
import { chooseFile, exportFile, getFixturePath, openBackup } from './support/backup';
import { expect, test } from './support/fixtures';
import { createHistoryDocuments, getFigure } from './support/timer';

const HISTORY = createHistoryDocuments([10, 'DNF', { penalty: 'plus2', note: '=1+1, "café" 🧊' }]);

test('export, "Delete all data" and import restore every stored value', async ({ page }) => {
  const documents = {
    ...HISTORY,
    algPrefs: { OLL21: 1 },
    lessons: { notation: { lessonId: 'notation', done: true, doneAt: '2024-01-02T00:00:00.000Z' } },
    timer: { puzzleId: '222', sessionIds: { 333: 'main' } },
  };
  await openApp(page, { documents });
  await tapButton(page, 'Settings');
  await page.getByRole('radio', { name: 'Dark' }).tap();
  await tapButton(page, /Backup and import/);
  const backupPath = await exportFile(page, 'Save a backup');
  const storedItems = await readStorage(page);

  await tapButton(page, 'Back');
  await tapButton(page, /Delete all data/);
  await tapButton(page, 'Delete everything');
  await expect.poll(() => readStorage(page)).toEqual({});
  await tapButton(page, /Backup and import/);
  await chooseFile(page, backupPath);
  await tapButton(page, 'Restore backup');
  await expect(page.getByText('Backup restored')).toBeVisible();
  await restartApp(page);

  expect(await readStorage(page)).toMatchObject(storedItems);
});

test('times imported from the empty Stats screen show there at once', async ({ page }) => {
  await openApp(page);
  await openTile(page, 'Stats');
  await tapButton(page, 'Import times');

  await chooseFile(page, getFixturePath('csTimer.csv'));
  await tapButton(page, 'Choose the puzzle');
  await tapButton(page, 'Megaminx');
  await tapButton(page, 'Import 3 solves');
  await tapButton(page, 'See stats');

  await expect(getFigure(page, 'Best single', '9.87')).toBeVisible();
});

test('an exported CSV adds nothing to the history it came from', async ({ page }) => {
  await openBackup(page, { documents: HISTORY });

  await chooseFile(page, await exportFile(page, /For a spreadsheet/));

  await expect(getFigure(page, 'Already here', '3')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Nothing new to import' })).toBeVisible();
});
