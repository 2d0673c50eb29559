import { expandCase, getVariant, openLibrary } from './support/algorithms';
import { openApp, openInput, openTile, readStorage, restartApp, tapButton } from './support/app';
import { expect, test } from './support/fixtures';
import { enterTime } from './support/timer';

const getTile = (page, title) => page.getByRole('button', { name: new RegExp(`^${title}\\b`) });

async function goBack(page, screenCount) {
  for (let index = 0; index < screenCount; index++) await tapButton(page, 'Back');
}

/** From Home: records a time, prefers a variant, finishes a lesson and starts an entry. */
async function createUserData(page) {
  await openTile(page, 'Timer');
  await enterTime(page, '12.34');
  await goBack(page, 1);

  await openLibrary(page);
  await expandCase(page, 'OLL 21');
  await getVariant(page, 1).tap();
  await goBack(page, 1);
  await tapButton(page, '3. The white cross');
  await tapButton(page, 'Mark done');
  await goBack(page, 2);

  await openInput(page, '2×2');
  await page
    .getByTestId(/^sticker-/)
    .first()
    .tap();
  await goBack(page, 2);
}

/** From Home: expects each screen that `createUserData` changed to be as on a fresh install. */
async function expectFreshScreens(page) {
  await expect(getTile(page, 'Learn')).toContainText('0 of 9');
  await expect(getTile(page, 'Continue')).toBeHidden();
  await openTile(page, 'Stats');
  await expect(page.getByText('Do a solve to see stats')).toBeVisible();
  await goBack(page, 1);
  await openLibrary(page);
  await expandCase(page, 'OLL 21');
  await expect(getVariant(page, 0)).toBeChecked();
}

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
  await openApp(page);
  await createUserData(page);
  await expect(getTile(page, 'Stats')).toContainText('Streak: 1 day');
  await expect(getTile(page, 'Learn')).toContainText('1 of 9');
  await expect(getTile(page, 'Continue')).toBeVisible();
  await tapButton(page, 'Settings');
  await page.getByRole('radio', { name: 'Dark' }).tap();

  await tapButton(page, 'Delete all data');
  await tapButton(page, 'Delete everything');

  await expect(page.getByRole('radio', { name: 'System' })).toBeChecked();
  await goBack(page, 1);
  await expectFreshScreens(page);
  await restartApp(page);
  await expectFreshScreens(page);
  expect(await readStorage(page)).toEqual({});
});
