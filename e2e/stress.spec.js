import { openApp, openTile, readStorage, restartApp, tapButton } from './support/app';
import { chooseFile, getFixturePath } from './support/backup';
import { expect, test } from './support/fixtures';
import { playToSolved, waitForPlayer } from './support/player';
import { tapRandomly } from './support/randomInput';
import { breakStore } from './support/storageFailures';
import { createHistoryDocuments, enterTime, getFigure } from './support/timer';
import { controlWorker } from './support/worker';

// For a long run: STRESS_SEED=7 STRESS_STEPS=500 npx playwright test stress -g random --timeout 0
const SEED = Number(process.env.STRESS_SEED ?? 1);
const STEP_COUNT = Number(process.env.STRESS_STEPS ?? 60);
const HISTORY = createHistoryDocuments([10, 11, 'DNF', 13, 14]);

// The Ivy's tables are small, so that each solve of it is quick.
const IVY_DOCUMENTS = {
  ...createHistoryDocuments([{ puzzleId: 'ivy', scramble: "R L'" }]),
  timer: { puzzleId: 'ivy' },
};

async function startIvySolve(page) {
  await openApp(page, { documents: IVY_DOCUMENTS });
  await openTile(page, 'Stats');
  await tapButton(page, '10.00, best');
  await tapButton(page, 'Show a solution');
}

async function doubleTapButton(page, name) {
  const button = page.getByRole('button', { name, exact: true });
  await button.tap({ trial: true });
  const { x, y, width, height } = await button.boundingBox();
  const tapCenter = () => page.touchscreen.tap(x + width / 2, y + height / 2);
  await Promise.all([tapCenter(), tapCenter()]);
}

async function expectSolveCountAfterRestart(page, solveCount) {
  await restartApp(page);
  await openTile(page, 'Stats');
  await expect(getFigure(page, 'Solves', solveCount)).toBeVisible();
}

test('random taps and restarts break no screen and lose no time', async ({ page }) => {
  await openApp(page, { documents: HISTORY, url: '/?camera=simulated' });

  await tapRandomly(page, { seed: SEED, stepCount: STEP_COUNT, excludedLabels: /^Delete/ });

  await restartApp(page);
  const storedItems = await readStorage(page);
  const storedText = Object.values(storedItems).join();
  for (const { id } of HISTORY.times) expect(storedText).toContain(id);
  expect(Object.keys(storedItems).filter((key) => key.startsWith('recovery:'))).toEqual([]);
});

test('a double tap on Save records one time', async ({ page }) => {
  await openApp(page, { documents: IVY_DOCUMENTS });
  await openTile(page, 'Timer');
  await tapButton(page, 'Enter a time');
  await page.getByRole('textbox', { name: 'Time' }).fill('12.34');

  await doubleTapButton(page, 'Save');

  await expectSolveCountAfterRestart(page, 2);
});

test('a double tap on Import adds the times once', async ({ page }) => {
  await openApp(page, { documents: { timer: { puzzleId: 'megaminx' } } });
  await openTile(page, 'Stats');
  await tapButton(page, 'Import times');
  await chooseFile(page, getFixturePath('csTimer.csv'));
  await tapButton(page, 'Choose the puzzle');
  await tapButton(page, 'Megaminx');

  await doubleTapButton(page, 'Import 3 solves');

  await expect.poll(() => readStorage(page)).toHaveProperty('sessions');
  await expectSolveCountAfterRestart(page, 3);
});

test.describe('the second tap of a double tap', () => {
  test.use({ hasDoubleTapCovers: true });

  /** Taps two buttons with no time between them. */
  async function tapBothAtOnce(page, firstName, secondName) {
    await page.getByRole('button', { name: firstName, exact: true }).tap({ trial: true });
    await page.clock.pauseAt(Date.now() + 60000);
    await tapButton(page, firstName);
    await page.getByRole('button', { name: secondName, exact: true }).tap({ force: true });
    await page.clock.resume();
  }

  test('does not confirm "Delete all data?"', async ({ page }) => {
    await openApp(page, { documents: HISTORY });
    await tapButton(page, 'Settings');

    await tapBothAtOnce(page, 'Delete all data', 'Delete everything');

    await expectSolveCountAfterRestart(page, 5);
  });

  test('presses nothing on the screen that the first tap opened', async ({ page }) => {
    await openApp(page);

    await tapBothAtOnce(page, 'Settings', 'Back');

    await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  });
});

for (const taskType of ['buildTables', 'solve']) {
  test(`Retry succeeds after Cancel during "${taskType}"`, async ({ page }) => {
    const worker = await controlWorker(page, 'stalled', [taskType]);
    await startIvySolve(page);
    await worker.waitUntilStalled();
    await tapButton(page, 'Cancel');
    await worker.setMode('normal');

    await tapButton(page, 'Retry');

    await waitForPlayer(page);
  });
}

test('a solve succeeds when the table cache fails', async ({ page }) => {
  const tableCache = await breakStore(page, 'tableCache', ['get', 'put']);

  await startIvySolve(page);

  await playToSolved(page);
  expect(await tableCache.getFailureCount()).toBeGreaterThan(0);
});

test('a time whose write failed is stored by Save', async ({ page }) => {
  await openApp(page, { documents: IVY_DOCUMENTS });
  const storage = await breakStore(page, 'storage', ['put']);
  await restartApp(page);
  await openTile(page, 'Timer');
  await enterTime(page, '12.34');
  const notice = page.getByText('Your latest changes are not saved').filter({ visible: true });
  await expect(notice).toBeVisible();
  await storage.repairStore();

  await tapButton(page, 'Save');

  await expect(notice).toBeHidden();
  await expectSolveCountAfterRestart(page, 2);
});

test('a time recorded while reads fail does not replace the history', async ({ page }) => {
  await openApp(page, { documents: HISTORY });
  const storage = await breakStore(page, 'storage', ['get']);
  await restartApp(page);
  await openTile(page, 'Timer');

  await enterTime(page, '12.34');

  await storage.repairStore();
  await expectSolveCountAfterRestart(page, 6);
});
