import { createStateAfter } from '../../src/puzzles/__tests__/support/states';
import { getPuzzle } from '../../src/puzzles/catalog';
import { waitForAnimation } from '../support/animation';
import { openApp, openInput, tapButton } from '../support/app';
import { openDraft } from '../support/entry';
import { test } from '../support/fixtures';
import { waitForPlayer } from '../support/player';

const SCRAMBLES = {
  clock: 'UR0+ DR4+ DL3- UL1+ U5+ R5+ D3+ L4- ALL5- y2 U3+ R1+ D1+ L3+ ALL2+',
  sq1: '(0,5) / (3,3) / (-3,6) / (4,-2) / (-3,0) / (0,-3) / (-4,0) / (-3,-3) / (-2,-3) / (4,0) /',
};

function openScrambledDraft(page, puzzleId, options) {
  const state = createStateAfter(getPuzzle(puzzleId), SCRAMBLES[puzzleId]);
  return openDraft(page, { state }, options);
}

async function tapEach(page, prefix, values) {
  for (const value of values) await page.getByTestId(`${prefix}-${value}`).tap();
}

test('clock editor', async ({ page, captureScreen }) => {
  await openApp(page);
  await openInput(page, 'Clock');
  await page.getByTestId('dial-0').waitFor();
  await captureScreen('clock-empty');
  await tapEach(page, 'hour', [3, 7, 10, 0, 5, 11]);
  await captureScreen('clock-front');
  await tapButton(page, 'Solve');
  await captureScreen('clock-incomplete');
  await tapButton(page, 'Carry on');
  await tapButton(page, 'Other side');
  await captureScreen('clock-back');
});

test('square-1 editor', async ({ page, captureScreen }) => {
  await openApp(page);
  await openInput(page, 'Square-1');
  await page.getByTestId('middle-flipped').tap();
  await waitForAnimation(page);
  await captureScreen('sq1-middle');
  await tapButton(page, 'My colours are different');
  await captureScreen('sq1-colors');
  await tapButton(page, 'Close');
  await tapButton(page, 'Next layer');
  await tapEach(page, 'piece', ['DLF', 'DBL', 'DR', 'UB', 'ULB']);
  await waitForAnimation(page);
  await captureScreen('sq1-top');
  await tapEach(page, 'piece', ['UFL', 'UF', 'URF']);
  await captureScreen('sq1-overfull');
  await tapButton(page, 'Solve');
  await captureScreen('sq1-incomplete');
});

test('square-1 editor, filled, with letters', async ({ page, captureScreen }) => {
  await openScrambledDraft(page, 'sq1', { settings: { showLetters: true } });
  await tapButton(page, 'Previous layer');
  await waitForAnimation(page);
  await captureScreen('sq1-bottom');
});

for (const [puzzleId, stageName, moveName] of [
  ['clock', 'Back', 'flip'],
  ['sq1', 'Pieces', 'pieces'],
]) {
  test(`${puzzleId} player`, async ({ page, captureScreen }) => {
    await openScrambledDraft(page, puzzleId);
    await tapButton(page, 'Solve');
    await waitForPlayer(page);
    await tapButton(page, new RegExp(`^${stageName}\\b.+`));
    await waitForAnimation(page);
    await captureScreen(`${puzzleId}-player-${moveName}`);
    await tapButton(page, 'Back');
    await waitForAnimation(page);
    await captureScreen(`${puzzleId}-submitted`);
  });
}
