import { getPuzzle } from '../../src/puzzles/catalog';
import { openApp, openInput, tapButton } from '../support/app';
import { test } from '../support/fixtures';
import { continueSolution, createSolution } from '../support/playerSolutions';

const ANIMATION_TIMEOUT_MS = 800;
const MID_TURN_MS = 350;
/** The first move of each is at the front, and the second is the most hidden one. */
const NOTATIONS = {
  222: "R U' F2 R' U2 F R2 U'",
  pyraminx: "R B' U L' R' U b l'",
  skewb: "R B' U L' R' U B L",
  'skewb-diamond': "R L' U F' R' U L",
  ivy: "L B' R D' L' R",
  dino: "F b' R l f' L B r'",
  223: "R2 D F2 U' R2 D2 F2 U R2",
};

for (const [puzzleId, notation] of Object.entries(NOTATIONS)) {
  test(`${puzzleId} entry`, async ({ page, captureScreen }) => {
    await openApp(page);
    await openInput(page, getPuzzle(puzzleId).name);
    await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
    await captureScreen(`small-${puzzleId}-entry-front`);
    await tapButton(page, 'Next face');
    await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
    await captureScreen(`small-${puzzleId}-entry-next`);
  });

  test(`${puzzleId} player`, async ({ page, captureScreen }) => {
    await page.clock.install();
    await continueSolution(page, createSolution(notation, { puzzleId }));
    await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
    await captureScreen(`small-${puzzleId}-player-start`);

    await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));
    await tapButton(page, 'Next move');
    await page.clock.runFor(MID_TURN_MS);
    await captureScreen(`small-${puzzleId}-player-turning`);

    await page.clock.resume();
    await page.waitForTimeout(2 * ANIMATION_TIMEOUT_MS);
    await captureScreen(`small-${puzzleId}-player-second-move`);
    await tapButton(page, 'How to read the moves');
    await captureScreen(`small-${puzzleId}-notation`);
  });
}
