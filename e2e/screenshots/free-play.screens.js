import { openApp, openTile, tapButton } from '../support/app';
import { expect, test } from '../support/fixtures';
import { createTouchInput, openFreePlay } from '../support/freePlay';
import { controlWorker } from '../support/worker';

test('free play on first use', async ({ page, captureScreen }) => {
  const worker = await controlWorker(page, 'failing');
  await openApp(page);
  await openTile(page, 'Free play');
  await expect(page.locator('canvas')).toBeVisible();
  await captureScreen('free-play-hint');
  await tapButton(page, 'Got it');
  await captureScreen('free-play');

  await tapButton(page, 'Scramble');
  await page.getByRole('button', { name: 'Retry' }).waitFor({ timeout: 90000 });
  await captureScreen('free-play-scramble-failed');
  await worker.setMode('stalled');
  await tapButton(page, 'Retry');
  await captureScreen('free-play-scrambling');
});

test('free play during a race', async ({ page, captureScreen }) => {
  const scramble = "Rw U2 F' Uw L D2 Fw R' B Uw2 F Rw' D L2 Fw' U".split(' ');
  const cube = { scramble, moves: ['R', '2U', "F'"], race: { elapsedMs: 70000 } };
  await openFreePlay(page, { puzzleId: '444', cube });
  const { dragLayer, releaseTouches } = await createTouchInput(page, '444');
  await dragLayer('2R', 40);
  await captureScreen('free-play-race');
  await releaseTouches();

  await tapButton(page, 'Reset');
  await captureScreen('free-play-end-race');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'Back');
  await captureScreen('free-play-paused');
});

test('free play result', async ({ page, captureScreen }) => {
  const cube = { scramble: ['R', 'U', 'F'], race: { elapsedMs: null } };
  await openFreePlay(page, { puzzleId: '555', cube });
  await captureScreen('free-play-ready');
  const { swipeMoves } = await createTouchInput(page, '555');
  await swipeMoves(["F'", "U'", "R'"]);
  await page.getByRole('button', { name: 'Race again' }).waitFor();
  await captureScreen('free-play-result');
});
