import { tapButton } from '../support/app';
import { expect, test } from '../support/fixtures';
import { getSolvedCard, openMethodChoice, tapCardAction } from '../support/solving';
import { controlWorker } from '../support/worker';

test('solving', async ({ page, captureScreen }) => {
  const worker = await controlWorker(page, 'stalled');
  await openMethodChoice(page);
  await worker.waitUntilStalled();
  await captureScreen('method-solving');

  await tapButton(page, 'Fastest');
  await expect(page.getByRole('heading', { name: 'Finding a solution' })).toBeVisible();
  await expect(page.getByRole('progressbar')).not.toHaveAttribute('aria-valuenow', '0');
  await captureScreen('solve-waiting');
  await tapButton(page, 'Cancel');
  await captureScreen('solve-cancelled');

  await worker.setMode('failing');
  await tapButton(page, 'Retry');
  await expect(page.getByRole('heading', { name: 'The solver stopped' })).toBeVisible();
  await captureScreen('solve-failed');
  await tapButton(page, 'Back');
  await expect(page.getByRole('button', { name: 'Retry' })).toHaveCount(4);
  await captureScreen('method-failed');

  await worker.setMode('normal');
  await tapCardAction(page, 'Retry');
  await expect(getSolvedCard(page)).toBeVisible();
  await captureScreen('method-retried');
});
