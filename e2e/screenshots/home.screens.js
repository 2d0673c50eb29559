import { createScrambledState } from '../../src/puzzles/__tests__/support/states';
import { getPuzzle, listPuzzles } from '../../src/puzzles/catalog';
import { openApp, openTile, tapButton } from '../support/app';
import { test } from '../support/fixtures';
import { createSolution } from '../support/playerSolutions';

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
  await captureScreen('picker');
  await page.getByRole('button', { name: listPuzzles().at(-1).name }).scrollIntoViewIfNeeded();
  await captureScreen('picker-end');
});

test('unfinished solution and entry', async ({ page, captureScreen }) => {
  const puzzleId = 'skewb-diamond';
  const draft = { state: createScrambledState(getPuzzle(puzzleId), 1) };
  const documents = {
    playback: { solution: createSolution("R U2 B' D L2 F R' D2 B U' L F2"), moveIndex: 10 },
    entry: { lastPuzzleId: puzzleId, drafts: { [puzzleId]: draft } },
  };
  await openApp(page, { documents });
  await captureScreen('home-continue');
  await openTile(page, 'Solve');
  await captureScreen('picker-last-used');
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
  await page.getByRole('radio', { name: 'black' }).tap();
  await tapButton(page, 'Use the standard colours');
  await captureScreen('settings-colors-reset');
});
