import { listPuzzles } from '../../src/puzzles/catalog';
import { openApp, openTile, tapButton } from '../support/app';
import { test } from '../support/fixtures';

/** Runs in the page: makes `toFixed` throw for `failingValue`, and with it the screen that shows it. */
function failFormattingOf(failingValue) {
  const { toFixed } = Number.prototype;
  Object.assign(Number.prototype, {
    toFixed(digitCount) {
      if (Number(this) === failingValue) throw new Error('Simulated render failure');
      return toFixed.call(this, digitCount);
    },
  });
}

test('home and picker', async ({ page, captureScreen }) => {
  await openApp(page);
  await captureScreen('home-empty');
  await openTile(page, 'Solve');
  for (const { name } of listPuzzles()) {
    const card = page.getByRole('button', { name, exact: true });
    await card.locator('svg').waitFor({ state: 'attached' });
  }
  await captureScreen('picker');
  await page.getByRole('button', { name: listPuzzles().at(-1).name }).scrollIntoViewIfNeeded();
  await captureScreen('picker-end');
});

test('damaged data', async ({ page, captureScreen }) => {
  await openApp(page, { documents: { settings: '{' } });
  await captureScreen('home-damaged-data');
});

test('render error', async ({ page, captureScreen }) => {
  const moveSeconds = 1.25;
  await openApp(page, { documents: { settings: { moveSeconds } } });
  await page.evaluate(failFormattingOf, moveSeconds);
  await tapButton(page, 'Settings');
  await page.getByText('Something went wrong').waitFor();
  await captureScreen('render-error');
});

test('settings', async ({ page, captureScreen }) => {
  await openApp(page);
  await tapButton(page, 'Settings');
  await captureScreen('settings');
  await tapButton(page, 'Delete all data');
  await captureScreen('settings-delete');
  await tapButton(page, 'Delete everything');
  await captureScreen('settings-deleted');
  await tapButton(page, 'Cubes');
  await captureScreen('settings-colors');
  await tapButton(page, /^Top/);
  await captureScreen('settings-color-dialog');
});
