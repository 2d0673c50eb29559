import { restartApp, openTile, tapButton } from './support/app';
import { expect, test } from './support/fixtures';
import {
  createHistoryDocuments,
  createTouchInput,
  enterTime,
  getDigits,
  getFigure,
  getScramble,
  openTimer,
} from './support/timer';

test('acceptance 8: ao5 is 12.00, and 13.00 once the best solve is a DNF', async ({ page }) => {
  await openTimer(page);
  const touch = await createTouchInput(page);
  for (const seconds of [10, 11, 12, 13, 14]) await touch.timeSolve(seconds * 1000);
  await expect(getFigure(page, 'ao5', '12.00')).toBeVisible();

  await tapButton(page, 'Stats');
  await tapButton(page, '10.00, best');
  await page.getByRole('radio', { name: 'DNF' }).tap();
  await tapButton(page, 'Close');
  await expect(getFigure(page, 'Best ao5', '13.00')).toBeVisible();
  await tapButton(page, 'Back');

  await expect(getFigure(page, 'ao5', '13.00')).toBeVisible();
});

test('acceptance 9: two DNFs among five make ao5 a DNF', async ({ page }) => {
  await openTimer(page, { documents: createHistoryDocuments([10, 'DNF', 12, 13]) });

  await enterTime(page, '14');
  await tapButton(page, 'DNF');

  await expect(getFigure(page, 'ao5', 'DNF')).toBeVisible();
});

test('an early release does not start the timer', async ({ page }) => {
  await openTimer(page);
  const touch = await createTouchInput(page);
  const pressMs = Date.now();

  await touch.press(undefined, pressMs);
  await touch.release(pressMs + 200);
  await enterTime(page, '9.5');

  await expect(getFigure(page, 'Solves', '1')).toBeVisible();
});

test('finger movement and a second finger do not cancel a hold', async ({ page }) => {
  await openTimer(page);
  const touch = await createTouchInput(page);
  const movedPoint = { x: 120, y: 220 };

  await touch.press();
  await touch.move([movedPoint]);
  await touch.press([movedPoint, { x: 350, y: 30 }]);
  await expect(page.getByText('Let go to start')).toBeVisible();
  await touch.release();

  await expect(getDigits(page)).not.toHaveText('0.00');
  await expect(page.getByRole('button')).toHaveCount(0);
});

test('the stopping touch does not press the button under it', async ({ page }) => {
  await openTimer(page);
  const touch = await createTouchInput(page);
  await enterTime(page, '20');
  const box = await page.getByRole('button', { name: 'DNF' }).boundingBox();

  await touch.timeSolve(1230, { x: box.x + box.width / 2, y: box.y + box.height / 2 });
  await tapButton(page, 'Stats');

  await expect(getFigure(page, 'Best single', '1.23')).toBeVisible();
});

test('a solve brings a new scramble and survives a restart', async ({ page }) => {
  await openTimer(page);
  const scramble = await getScramble(page).textContent();

  await (await createTouchInput(page)).timeSolve(59990);
  await expect(getDigits(page)).toHaveText('59.99');
  await expect(getScramble(page)).not.toHaveText(scramble);
  await restartApp(page);
  await openTile(page, 'Stats');
  await tapButton(page, '59.99, best');

  await expect(page.getByRole('dialog')).toContainText(scramble);
});

test('a start after 15 seconds of inspection adds +2 to that solve only', async ({ page }) => {
  await openTimer(page, { documents: { settings: { useInspection: true } } });
  const touch = await createTouchInput(page);

  for (const [inspectionMs, expectedText] of [
    [15500, '12.00+'],
    [2000, '10.00'],
  ]) {
    const startMs = Date.now() + inspectionMs;
    await touch.press(undefined, startMs - inspectionMs);
    await touch.release(startMs - inspectionMs);
    await touch.press(undefined, startMs - 600);
    await touch.release(startMs);
    await touch.press(undefined, startMs + 10005);
    await touch.release(startMs + 10005);

    await expect(getDigits(page)).toHaveText(expectedText);
  }
});
