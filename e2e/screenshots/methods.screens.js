import { createVariantState, getCase } from '../../src/puzzles/lastLayerCases';
import { tapButton } from '../support/app';
import { expect, test } from '../support/fixtures';
import { waitForPlayer } from '../support/player';
import { getSolvedCard, openMethodChoice } from '../support/solving';
import { controlWorker } from '../support/worker';

test('methods', async ({ page, captureScreen }) => {
  await openMethodChoice(page);
  await getSolvedCard(page, 'Full CFOP').waitFor();
  await captureScreen('method-choice');

  await tapButton(page, 'Compare');
  await captureScreen('analysis');
  await page.getByRole('button', { name: /^PLL/ }).scrollIntoViewIfNeeded();
  await captureScreen('analysis-stages');

  await tapButton(page, /^F2L 2,/);
  await waitForPlayer(page);
  await captureScreen('player-cfop');
});

test('analysis with skips', async ({ page, captureScreen }) => {
  await openMethodChoice(page, { state: createVariantState(getCase('OLL21'), 0) });
  await getSolvedCard(page, 'Full CFOP').waitFor();
  await tapButton(page, 'Compare');
  await captureScreen('analysis-skips');
});

test('unfinished analysis', async ({ page, captureScreen }) => {
  const worker = await controlWorker(page, 'failing');
  await openMethodChoice(page);
  await tapButton(page, 'Compare');
  await expect(page.getByRole('button', { name: 'Retry Full CFOP' })).toBeVisible();
  await captureScreen('analysis-failed');

  await worker.setMode('stalled');
  await tapButton(page, 'Retry Full CFOP');
  await worker.waitUntilStalled();
  await captureScreen('analysis-solving');
});
