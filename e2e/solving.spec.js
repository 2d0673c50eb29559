import { tapButton } from './support/app';
import { expect, test } from './support/fixtures';
import { getSolvedCard, openMethodChoice, tapCardAction } from './support/solving';
import { controlWorker } from './support/worker';

test('Retry solves the cube after the worker has failed', async ({ page }) => {
  const worker = await controlWorker(page, 'failing');
  await openMethodChoice(page);
  await expect(page.getByText('The solver stopped').first()).toBeVisible();

  await worker.setMode('normal');
  await tapCardAction(page, 'Retry');

  await expect(getSolvedCard(page)).toBeVisible();
});

test('Cancel ends the worker of a slow solve', async ({ page }) => {
  const worker = await controlWorker(page, 'stalled');
  await openMethodChoice(page);
  await worker.waitUntilStalled();

  await tapCardAction(page, 'Cancel');

  await expect(page.getByText('Solve cancelled')).toBeVisible();
  await expect.poll(worker.getTerminatedCount).toBe(1);
});

test('leaving the screen ends the worker of a slow solve', async ({ page }) => {
  const worker = await controlWorker(page, 'stalled');
  await openMethodChoice(page);
  await worker.waitUntilStalled();

  await tapButton(page, 'Back');

  await expect.poll(worker.getTerminatedCount).toBe(1);
});
