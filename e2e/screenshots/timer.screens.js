import { listPuzzles } from '../../src/puzzles/catalog';
import { openApp, openTile, tapButton } from '../support/app';
import { expect, test } from '../support/fixtures';
import { createTouchInput, enterTime, getDigits, openTimer } from '../support/timer';
import { controlWorker } from '../support/worker';

test('timer', async ({ page, captureScreen }) => {
  await openTimer(page, { url: '/?sample=times' });
  await captureScreen('timer');
  const touch = await createTouchInput(page);
  await touch.holdUntilReady();
  await captureScreen('timer-ready');
  const startMs = Date.now();
  await touch.release(startMs);
  await expect(getDigits(page)).toHaveText(/^1\./);
  await captureScreen('timer-running');
  await touch.press(undefined, startMs + 9085);
  await touch.release();
  await captureScreen('timer-best');
  await tapButton(page, '+2');
  await tapButton(page, 'Delete solve');
  await captureScreen('timer-deleted');
  await tapButton(page, 'Undo');
  await captureScreen('timer-penalty');
  await tapButton(page, 'Add a note');
  await page.getByRole('textbox', { name: 'Note' }).fill('Easy cross, then a PLL skip');
  await captureScreen('timer-note');
  await tapButton(page, 'Save');
  await tapButton(page, 'Enlarge the scramble');
  await captureScreen('timer-scramble');
  await tapButton(page, 'Close');
  await enterTime(page, 'fast');
  await captureScreen('timer-entry-error');
  await tapButton(page, 'Close');
  await tapButton(page, /^3×3/);
  await expect(page.getByRole('dialog').locator('svg')).toHaveCount(listPuzzles().length);
  await captureScreen('timer-puzzles');
  await page.getByRole('radio', { name: 'Session' }).tap();
  await captureScreen('timer-sessions');
  await tapButton(page, 'Delete Sample');
  await captureScreen('timer-session-delete');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'New session');
  await tapButton(page, 'Save');
  await captureScreen('timer-session-name');
});

for (const puzzleId of ['777', 'megaminx']) {
  test(`long scramble of ${puzzleId}`, async ({ page, captureScreen }) => {
    await openTimer(page, { documents: { timer: { puzzleId } } });
    await enterTime(page, '2:34.56');
    await captureScreen(`timer-${puzzleId}`);
  });
}

test('inspection', async ({ page, captureScreen }) => {
  await openTimer(page, { documents: { settings: { useInspection: true } } });
  const touch = await createTouchInput(page);
  await touch.press();
  await touch.release();
  await expect(page.getByText('8 seconds')).toBeVisible();
  await captureScreen('timer-inspection');
});

for (const [mode, text] of [
  ['stalled', 'Making a scramble…'],
  ['failing', 'A scramble could not be made.'],
]) {
  test(`${mode} scrambler`, async ({ page, captureScreen }) => {
    await controlWorker(page, mode);
    await openApp(page);
    await openTile(page, 'Timer');
    await expect(page.getByText(text)).toBeVisible({ timeout: 60000 });
    await captureScreen(`timer-${mode}`);
  });
}
