import REFERENCE_STATES from '../src/puzzles/__tests__/fixtures/referenceStates.json';
import { getPuzzle } from '../src/puzzles/catalog';
import { openApp, openInput, tapButton } from './support/app';
import { enterStickers } from './support/entry';
import { expect, test } from './support/fixtures';
import { playToSolved } from './support/player';

for (const cubeId of ['222', '333']) {
  const { id, name } = getPuzzle(`mirror-${cubeId}`);

  test(`a ${name} is entered by its heights and played to solved`, async ({ page }) => {
    await openApp(page);
    await openInput(page, name);
    await enterStickers(page, id, [...REFERENCE_STATES.cases[cubeId][0].stickers]);

    await tapButton(page, 'Solve');

    await playToSolved(page);
  });
}

test('the guide explains how to read a height', async ({ page }) => {
  await openApp(page);
  await openInput(page, 'Mirror 3×3');

  await tapButton(page, 'How to read a height');

  await expect(page.getByRole('img', { name: /Blocks seen from the side/ })).toBeVisible();
});
