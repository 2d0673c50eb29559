import { getDefaultColorIds } from '../../src/puzzles/palette';
import { expandCase, openLibrary, openTrainer, waitForScramble } from '../support/algorithms';
import { openApp, tapButton } from '../support/app';
import { expect, test } from '../support/fixtures';
import { waitForPlayer } from '../support/player';
import { createTouchInput } from '../support/timer';
import { controlWorker } from '../support/worker';

const RECORD = { bestMs: 2140, attemptCount: 3, recentMs: [2900, 2140, 2610] };
const DOCUMENTS = {
  algPrefs: { OLL21: 1, OLL2: 1 },
  algMarks: { OLL1: 'learned', OLL2: 'learning', OLL21: 'learned' },
  trainer: { caseIds: ['OLL21'], records: { OLL2: RECORD, OLL21: RECORD } },
};

test('library', async ({ page, captureScreen }) => {
  await openApp(page, { documents: DOCUMENTS });
  await openLibrary(page);
  await expect(page.getByText('OLL 2', { exact: true })).toBeVisible();
  await captureScreen('algorithms-oll');
  await page.getByRole('radio', { name: /^PLL/ }).tap();
  await expect(page.getByText('PLL Ab', { exact: true })).toBeVisible();
  await captureScreen('algorithms-pll');
  await tapButton(page, '2-look');
  await captureScreen('algorithms-two-look');
  await tapButton(page, 'Learned');
  await captureScreen('algorithms-empty');
  await tapButton(page, 'Show all cases');
  await expandCase(page, 'OLL 21');
  await captureScreen('algorithms-expanded');
  await tapButton(page, 'Play variant 2');
  await waitForPlayer(page);
  await captureScreen('algorithms-player');
});

test('library with letters and white as the front color', async ({ page, captureScreen }) => {
  const cube = { ...getDefaultColorIds('cube'), U: 'green', F: 'white', D: 'blue', B: 'yellow' };
  await openApp(page, { documents: { settings: { showLetters: true, faceColours: { cube } } } });
  await openLibrary(page);
  await tapButton(page, 'Search');
  await page.getByRole('textbox').fill('G perm');
  await expect(page.getByText('PLL Gb', { exact: true })).toBeVisible();
  await captureScreen('algorithms-letters');
});

test('case selection', async ({ page, captureScreen }) => {
  await openTrainer(page);
  await captureScreen('trainer-empty');
  await tapButton(page, 'Choose cases');
  await tapButton(page, '2-look');
  await captureScreen('trainer-cases-oll');
  await page.getByRole('radio', { name: /^PLL/ }).tap();
  await page.getByRole('checkbox', { name: 'Corners only' }).tap();
  await captureScreen('trainer-cases-pll');
});

test('trainer', async ({ page, captureScreen }) => {
  const worker = await controlWorker(page, 'failing');
  await openTrainer(page, { documents: DOCUMENTS });
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible({ timeout: 60000 });
  await captureScreen('trainer-error');
  await worker.setMode('normal');
  await tapButton(page, 'Retry');
  await waitForScramble(page);
  await captureScreen('trainer-ready');
  await (await createTouchInput(page)).timeSolve(1870);
  await waitForScramble(page);
  await captureScreen('trainer-result');
  await tapButton(page, 'Show algorithm');
  await captureScreen('trainer-algorithm');
});

test('trainer before its first scramble', async ({ page, captureScreen }) => {
  await controlWorker(page, 'stalled');
  await openTrainer(page, { documents: DOCUMENTS });
  await expect(page.getByText('Making a scramble…')).toBeVisible();
  await captureScreen('trainer-loading');
});
