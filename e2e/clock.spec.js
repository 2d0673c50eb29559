import { getPuzzle } from '../src/puzzles/catalog';
import REFERENCE from '../src/puzzles/clock/__tests__/referenceStates.json';
import { openApp, openInput, tapButton } from './support/app';
import { expect, test } from './support/fixtures';
import { playToSolved, readMoves } from './support/player';

const BACK_CROSS_INDICES = [10, 12, 13, 14, 16];

/** Resolves to the point, relative to a dial, at which its hand shows `hour`. */
async function getHourPosition(dial, hour) {
  const { width } = await dial.boundingBox();
  const angle = (hour * Math.PI) / 6;
  return { x: width * (0.5 + 0.35 * Math.sin(angle)), y: width * (0.5 - 0.35 * Math.cos(angle)) };
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openInput(page, 'Clock');
});

test('a scrambled Clock is entered and played to Solved', async ({ page }) => {
  const puzzle = getPuzzle('clock');
  const { dials } = REFERENCE.cases.at(-1);
  for (const hour of dials.slice(0, 9)) await page.getByTestId(`hour-${hour}`).tap();
  await tapButton(page, 'Other side');
  for (const index of BACK_CROSS_INDICES) {
    const dial = page.getByTestId(`dial-${index}`);
    await dial.tap({ position: await getHourPosition(dial, dials[index]) });
  }

  await tapButton(page, 'Solve');

  expect(puzzle.isSolved(puzzle.applyMoves({ dials }, await readMoves(page)))).toBe(true);
  await playToSolved(page);
});

test('dragging a hand is one undo step', async ({ page }) => {
  const dial = page.getByTestId('dial-4');
  await dial.hover({ position: await getHourPosition(dial, 1) });
  await page.mouse.down();
  for (const hour of [3, 5]) await dial.hover({ position: await getHourPosition(dial, hour) });
  await page.mouse.up();
  await expect(dial).toHaveAccessibleName('centre dial, 5');

  await tapButton(page, 'Undo');

  await expect(dial).toHaveAccessibleName('centre dial, blank');
});
