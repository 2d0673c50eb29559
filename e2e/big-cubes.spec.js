import { createScrambledState, createStateAfter } from '../src/puzzles/__tests__/support/states';
import { getPuzzle } from '../src/puzzles/catalog';
import { openApp, openInput, tapButton } from './support/app';
import { enterStickers, openDraft } from './support/entry';
import { expect, test } from './support/fixtures';
import { playToSolved, readMoves, waitForPlayer } from './support/player';
import { controlWorker } from './support/worker';

const createState = (puzzleId) => createScrambledState(getPuzzle(puzzleId), 1);

async function solveDraft(page, puzzleId) {
  await openDraft(page, { state: createState(puzzleId) });
  await tapButton(page, 'Solve');
}

test('a 4×4 entered by tapping plays to Solved', async ({ page }) => {
  await openApp(page);
  await openInput(page, '4×4');
  await enterStickers(page, '444', createState('444').stickers);

  await tapButton(page, 'Solve');

  await playToSolved(page);
});

for (const puzzleId of ['555', '666', '777']) {
  test(`a stored ${getPuzzle(puzzleId).name} entry plays to Solved`, async ({ page }) => {
    await solveDraft(page, puzzleId);

    await playToSolved(page);
  });
}

test('a 5×5 six moves from solved gets a solution of six moves', async ({ page }) => {
  await openDraft(page, { state: createStateAfter(getPuzzle('555'), "Rw U Fw' D2 Lw B") });

  await tapButton(page, 'Solve');

  expect(await readMoves(page)).toEqual(["B'", "Lw'", 'D2', 'Fw', "U'", "Rw'"]);
});

test('Cancel ends the worker of a big cube solve', async ({ page }) => {
  const worker = await controlWorker(page, 'stalled');
  await solveDraft(page, '444');
  await worker.waitUntilStalled();

  await tapButton(page, 'Cancel');

  await expect(page.getByText('Solve cancelled')).toBeVisible();
  await expect.poll(worker.getTerminatedCount).toBe(1);
});

test('Retry solves a big cube after the worker has failed', async ({ page }) => {
  const worker = await controlWorker(page, 'failing');
  await solveDraft(page, '444');
  await expect(page.getByText('The solver stopped')).toBeVisible();

  await worker.setMode('normal');
  await tapButton(page, 'Retry');

  await waitForPlayer(page);
});
