import { openApp, readStorage, restartApp, tapButton } from './support/app';
import { expect, test } from './support/fixtures';

test('a setting survives a restart', async ({ page }) => {
  await openApp(page);
  await tapButton(page, 'Settings');
  await page.getByRole('radio', { name: 'Dark' }).tap();

  await restartApp(page);

  await tapButton(page, 'Settings');
  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('acceptance 12: "Delete all data" clears times, preferences and progress', async ({
  page,
}) => {
  await openApp(page, { documents: { settings: { theme: 'dark' }, algPrefs: { OLL21: 1 } } });
  await tapButton(page, 'Settings');

  await tapButton(page, 'Delete all data');
  await tapButton(page, 'Delete everything');

  await expect(page.getByRole('radio', { name: 'System' })).toBeChecked();
  await restartApp(page);
  expect(await readStorage(page)).toEqual({});
});
