import { printTable } from '../../benchmarks/harness/printTable';
import { openApp, openTile, tapButton } from '../support/app';
import { expect, test } from '../support/fixtures';

// The CPU time includes this long after the title appears, to cover deferred rendering.
const SETTLE_MS = 500;
const RETURN_STEP = { buttonName: 'Back' };
/** A step taps a Home tile or a button, and is timed if it has a `screenName`. */
const STEPS = [
  { screenName: 'Puzzle picker', tileTitle: 'Solve' },
  ...['3×3', '7×7', 'Megaminx', 'Gear Cube', 'Clock', 'Square-1'].flatMap((name) => [
    { screenName: `Input, ${name}`, buttonName: name },
    RETURN_STEP,
  ]),
  RETURN_STEP,
  { screenName: 'Learn', tileTitle: 'Learn' },
  { screenName: 'Algorithms', buttonName: 'Algorithm library' },
  RETURN_STEP,
  { screenName: 'Trainer', buttonName: 'Case trainer' },
  RETURN_STEP,
  { screenName: 'Patterns', buttonName: 'Patterns' },
  { screenName: 'Player', buttonName: /^Superflip/ },
  ...Array(3).fill(RETURN_STEP),
  ...['Timer', 'Stats'].flatMap((title) => [{ screenName: title, tileTitle: title }, RETURN_STEP]),
  { screenName: 'Settings', buttonName: 'Settings' },
  { screenName: 'Backup', buttonName: /^Backup and import/ },
  ...Array(2).fill(RETURN_STEP),
  { screenName: 'Free play', tileTitle: 'Free play' },
];

test('times start-up and the first opening of each screen', async ({ page, context }) => {
  const devTools = await context.newCDPSession(page);
  await devTools.send('Performance.enable', { timeDomain: 'threadTicks' });
  const rows = [];

  async function getCpuMs() {
    const { metrics } = await devTools.send('Performance.getMetrics');
    return 1000 * metrics.find(({ name }) => name === 'TaskDuration').value;
  }

  async function runStep(screenName, action) {
    const startCpuMs = await getCpuMs();
    const startMs = Date.now();
    await action();
    const elapsedMs = Date.now() - startMs;
    await page.waitForTimeout(SETTLE_MS);
    const cpuMs = Math.round((await getCpuMs()) - startCpuMs);
    if (screenName) rows.push({ Screen: screenName, 'Title ms': elapsedMs, 'CPU ms': cpuMs });
  }

  await runStep('Start-up to Home', () => openApp(page));
  for (const { screenName, tileTitle, buttonName } of STEPS) {
    await runStep(screenName, async () => {
      const heading = page.getByRole('heading').first();
      const previousTitle = await heading.textContent();
      await (tileTitle ? openTile(page, tileTitle) : tapButton(page, buttonName));
      await expect(heading).not.toHaveText(previousTitle);
    });
  }
  printTable(rows);
});
