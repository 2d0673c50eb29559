import { getPuzzle } from '../src/puzzles/catalog';
import REFERENCE_STATES from '../src/puzzles/gear/__tests__/referenceStates.json';
import { openApp, openInput, restartApp, tapButton } from './support/app';
import { enterStickers, openDraft } from './support/entry';
import { expect, test } from './support/fixtures';
import { playToSolved, readMoves } from './support/player';

const gear = getPuzzle('gear');
const STATE = { puzzleId: 'gear', stickers: [...REFERENCE_STATES.cases.at(-1).stickers] };

test('a Gear Cube is entered by its colours and tilts and played to solved', async ({ page }) => {
  await openApp(page);
  await openInput(page, 'Gear Cube');
  await enterStickers(page, 'gear', STATE.stickers);

  await tapButton(page, 'Solve');

  expect(gear.isSolved(gear.applyMoves(STATE, await readMoves(page)))).toBe(true);
  await playToSolved(page);
});

test('a missing tilt leads to the tilt step, which survives a restart', async ({ page }) => {
  await openDraft(page, { state: gear.setTilt(STATE, 1, null) });
  await tapButton(page, 'Solve');
  await tapButton(page, 'Carry on');

  await restartApp(page);
  await tapButton(page, /^Continue/);

  await expect(page.getByRole('radio', { checked: true })).toHaveCount(2);
});
