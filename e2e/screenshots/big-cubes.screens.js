import { createScrambledState } from '../../src/puzzles/__tests__/support/states';
import { getPuzzle } from '../../src/puzzles/catalog';
import { tapButton } from '../support/app';
import { openDraft } from '../support/entry';
import { test } from '../support/fixtures';
import { readMoves, waitForPlayer } from '../support/player';

const SMALL_VIEWPORT = { width: 320, height: 568 };
const VIEW_ANIMATION_MS = 800;
const SLOW_SETTINGS = { moveSeconds: 2 };
const MID_TURN_MS = 700;
/** `pauseAt` needs a time that has not passed when it runs. */
const CLOCK_MARGIN_MS = 10000;

for (const puzzleId of ['444', '555', '666', '777']) {
  const state = createScrambledState(getPuzzle(puzzleId), 1);

  test(`${puzzleId} entry`, async ({ page, captureScreen }) => {
    await page.setViewportSize(SMALL_VIEWPORT);
    await openDraft(page, { state });
    await page.waitForTimeout(VIEW_ANIMATION_MS);
    await captureScreen(`big-cubes-${puzzleId}-entry`);
  });

  test(`${puzzleId} player`, async ({ page, captureScreen }) => {
    await page.clock.install();
    await openDraft(page, { state }, SLOW_SETTINGS);
    await tapButton(page, 'Solve');
    await waitForPlayer(page);
    const moves = await readMoves(page);
    const widePattern = puzzleId >= '666' ? /^3[URF]w/ : /^[URF]w/;
    const wideIndex = moves.findIndex((move) => widePattern.test(move));
    await tapButton(page, 'Show all moves');
    await tapButton(page, `Step ${wideIndex + 1}: ${moves[wideIndex]}`);
    const collapseButton = page.getByRole('button', { name: 'Show fewer moves' });
    if (await collapseButton.isVisible()) await collapseButton.tap();
    await page.waitForTimeout(VIEW_ANIMATION_MS);
    await captureScreen(`big-cubes-${puzzleId}-player`);

    await page.clock.pauseAt((await page.evaluate(() => Date.now())) + CLOCK_MARGIN_MS);
    await tapButton(page, 'Play');
    await page.clock.runFor(MID_TURN_MS);
    await captureScreen(`big-cubes-${puzzleId}-turning`);
  });
}
