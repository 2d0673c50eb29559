import { getPuzzle } from '../src/puzzles/catalog';
import REFERENCE from '../src/puzzles/square-one/__tests__/referenceStates.json';
import { listPlacements, parseOrder } from '../src/puzzles/square-one/layers';
import { openApp, openInput, tapButton } from './support/app';
import { expect, test } from './support/fixtures';
import { playToSolved, readMoves } from './support/player';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await openInput(page, 'Square-1');
});

test('a scrambled Square-1 is entered and played to Solved', async ({ page }) => {
  const puzzle = getPuzzle('sq1');
  const { sq1Order } = REFERENCE.cases.find(({ moves }) => moves.split('/').length > 10);
  const { top, bottom, middle } = parseOrder(sq1Order);
  await page.getByTestId(`middle-${middle}`).tap();
  for (const slots of [top, bottom]) {
    await tapButton(page, 'Next layer');
    for (const { piece } of listPlacements(slots)) await page.getByTestId(`piece-${piece}`).tap();
  }

  await tapButton(page, 'Solve');

  expect(puzzle.isSolved(puzzle.applyMoves({ sq1Order }, await readMoves(page)))).toBe(true);
  await playToSolved(page);
});

test('tapping a placed piece returns it to the tray', async ({ page }) => {
  await tapButton(page, 'Next layer');
  await page.getByTestId('piece-UFL').tap();
  const { x, y, width, height } = await page.getByTestId('placed-UFL').boundingBox();

  await page.touchscreen.tap(x + width / 2, y + height / 2);

  await expect(page.getByTestId('piece-UFL')).toBeEnabled();
});
