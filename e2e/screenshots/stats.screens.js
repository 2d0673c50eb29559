import { openApp, openTile, tapButton } from '../support/app';
import { test } from '../support/fixtures';
import { createHistoryDocuments } from '../support/timer';

function scrollToText(page, text) {
  return page.getByText(text, { exact: true }).evaluate((element) => element.scrollIntoView());
}

/** Runs in the page: ends each slice of work after one step, and delays the next by a second. */
function slowDownSlices() {
  const { now } = Date;
  const { setTimeout } = window;
  let offsetMs = 0;
  Date.now = () => now() + (offsetMs += 30);
  window.setTimeout = (callback, delayMs) => setTimeout(callback, delayMs ?? 1000);
}

test('empty stats', async ({ page, captureScreen }) => {
  await openApp(page);
  await openTile(page, 'Stats');
  await captureScreen('stats-empty');
});

test('history still loading', async ({ page, captureScreen }) => {
  // The history is read after the list of stored keys, whose request now never completes.
  await page.addInitScript(() => (IDBObjectStore.prototype.getAllKeys = () => ({})));
  await openApp(page);
  await captureScreen('home-loading');
  await openTile(page, 'Stats');
  await page.getByText('Opening your times').waitFor();
  await captureScreen('stats-loading');
});

test('a few solves', async ({ page, captureScreen }) => {
  const note = 'Lost the last pair, then did the wrong OLL';
  const results = [31.2, 'DNF', 28.4, 35, 26.7, { ms: 64210, scramble: 'UR3+ DL2- y2', note }];
  await openApp(page, { documents: createHistoryDocuments(results) });
  await openTile(page, 'Stats');
  await captureScreen('stats-few');
  await tapButton(page, /^1:04.21/);
  await captureScreen('stats-unreadable-scramble');
  await tapButton(page, 'Delete solve');
  await captureScreen('stats-deleted');
  await page.evaluate(slowDownSlices);
  await tapButton(page, 'Undo');
  await page.getByText('Updating…').waitFor();
  await captureScreen('stats-updating');
});

test('sample history', async ({ page, captureScreen }) => {
  await openApp(page, { url: '/?sample=times' });
  await page.getByText('Streak: 6 days').scrollIntoViewIfNeeded();
  await captureScreen('home-streak');
  await openTile(page, 'Stats');
  await captureScreen('stats');
  await tapButton(page, /^Stats/);
  await page.getByRole('radio', { name: 'Session' }).tap();
  await captureScreen('stats-sessions');
  await tapButton(page, 'Close');
  await tapButton(page, /^Best ao5/);
  await captureScreen('stats-average');
  await page.getByRole('dialog').getByRole('button', { name: /\(/ }).first().tap();
  await captureScreen('stats-time');
  await tapButton(page, 'Close');
  await tapButton(page, 'Close');
  await tapButton(page, 'All time');
  await scrollToText(page, 'All time');
  await captureScreen('stats-all-time');
  await page.getByRole('radio', { name: 'Analysis' }).tap();
  await scrollToText(page, 'Averages');
  await captureScreen('stats-analysis');
  await scrollToText(page, 'Practice');
  await captureScreen('stats-practice');
  await page.getByRole('radio', { name: 'Free play' }).tap();
  await scrollToText(page, 'Analysis');
  await captureScreen('stats-free-play');
});
