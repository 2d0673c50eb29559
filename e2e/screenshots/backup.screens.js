import { tapButton } from '../support/app';
import {
  chooseFile,
  createTextFile,
  exportFile,
  getFixturePath,
  openBackup,
} from '../support/backup';
import { expect, test } from '../support/fixtures';

const CSV_HEADER = 'No.;Time;Comment;Scramble;Date\n';

test('menu, export and restore', async ({ page, captureScreen }) => {
  await openBackup(page, { url: '/?sample=times' });
  await captureScreen('backup');
  const backupPath = await exportFile(page, 'Save a backup');
  await expect(page.getByText(/^Backup made/)).toBeVisible();
  await captureScreen('backup-exported');
  await exportFile(page, /For csTimer/);
  await expect(page.getByText(/^In csTimer/)).toBeVisible();
  await captureScreen('backup-exported-cstimer');
  await chooseFile(page, backupPath);
  await expect(page.getByText('Check the import')).toBeVisible();
  await captureScreen('backup-restore-preview');
  await tapButton(page, 'Restore backup');
  await expect(page.getByText('Backup restored')).toBeVisible();
  await captureScreen('backup-restored');
});

test('import', async ({ page, captureScreen }) => {
  await openBackup(page);
  await captureScreen('backup-empty');
  await chooseFile(page, getFixturePath('csTimer.txt'));
  await expect(page.getByText('Check the import')).toBeVisible();
  await captureScreen('backup-preview');
  await tapButton(page, 'Choose the puzzle');
  await page.getByRole('button', { name: 'Square-1' }).locator('svg').waitFor();
  await captureScreen('backup-puzzle-choice');
  await tapButton(page, 'Leave this session out');
  await tapButton(page, 'Import 4 solves');
  await expect(page.getByText('4 solves added')).toBeVisible();
  await captureScreen('backup-imported');
});

test('problems', async ({ page, captureScreen }) => {
  await openBackup(page);
  await chooseFile(page, createTextFile('cstimer.txt', '{"session1":[[[0,1'));
  await expect(page.getByText('Nothing was imported')).toBeVisible();
  await captureScreen('backup-failed');
  const rows = '1;12.34;;R U;01/02/2024 10:00\n2;fast;;R U;01/02/2024 10:01\n3;9.10;;R U;soon\n';
  await chooseFile(page, createTextFile('times.csv', CSV_HEADER + rows));
  await expect(page.getByText('Day or month first?')).toBeVisible();
  await captureScreen('backup-date-order');
  await tapButton(page, /^Day first/);
  await page.getByText('Row 4').scrollIntoViewIfNeeded();
  await captureScreen('backup-skipped');
});

test('progress', async ({ page, captureScreen }) => {
  await openBackup(page);
  const rows = '1;12.34;;R U;2024-03-01 10:00:00\n'.repeat(600000);
  await chooseFile(page, createTextFile('times.csv', CSV_HEADER + rows));
  await expect(page.getByRole('progressbar', { name: 'Reading the file' })).toBeVisible();
  await captureScreen('backup-progress');
});
