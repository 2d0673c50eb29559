import { openApp, openTile, tapButton } from './support/app';
import { expect, test } from './support/fixtures';
import { createHistoryDocuments, enterTime, getFigure, openTimer } from './support/timer';

async function openStats(page, options) {
  await openApp(page, options);
  await openTile(page, 'Stats');
}

test('acceptance 1: a fresh install shows the empty message and a streak of 0', async ({
  page,
}) => {
  await openStats(page);

  await expect(page.getByText('Do a solve to see stats')).toBeVisible();
  await expect(page.getByText('Streak: 0 days').filter({ visible: true })).toBeVisible();
});

test('acceptance 10: solves yesterday and today make a streak of 2', async ({ page }) => {
  const yesterday = new Date();
  yesterday.setDate(yesterday.getDate() - 1);
  const documents = createHistoryDocuments([{ createdAt: yesterday.toISOString() }]);
  await openTimer(page, { documents });

  await enterTime(page, '12,34');
  await tapButton(page, 'Stats');

  await expect(getFigure(page, 'Streak', '2 days')).toBeVisible();
  await tapButton(page, 'Back');
  await tapButton(page, 'Back');
  await expect(page.getByText('Streak: 2 days')).toBeVisible();
});

test('the time list scrolls to the oldest solve of a long history', async ({ page }) => {
  const documents = createHistoryDocuments([77.77, ...Array(700).fill(12)]);
  await openStats(page, { documents });
  await page.mouse.move(195, 600);

  await expect(async () => {
    await page.mouse.wheel(0, 20000);
    await expect(page.getByRole('button', { name: '1:17.77' })).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [100], timeout: 30000 });
});

test('"Show a solution" hands the scramble to the solver', async ({ page }) => {
  await openStats(page, { documents: createHistoryDocuments([{ scramble: 'R U' }]) });

  await tapButton(page, '10.00, best');
  await tapButton(page, 'Show a solution');

  await expect(page.getByRole('button', { name: 'Fastest, 2 moves' })).toBeVisible({
    timeout: 60000,
  });
});
