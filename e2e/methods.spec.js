import { createVariantState, getCase, getVariantMoves } from '../src/puzzles/lastLayerCases';
import { expandCase, getVariant, openLibrary } from './support/algorithms';
import { openApp, readStorage, tapButton } from './support/app';
import { expect, test } from './support/fixtures';
import { playToSolved, readMoves, waitForPlayer } from './support/player';
import { getSolvedCard, openMethodChoice } from './support/solving';

const METHOD_NAMES = ['Fastest', 'Beginner', 'CFOP 2-look', 'Full CFOP'];
const OLL_21 = getCase('OLL21');

/** Resolves to the moves of the Player's stage named `stageName`, and seeks to its start. */
async function readStageMoves(page, stageName) {
  const moves = await readMoves(page);
  const chip = page.getByRole('button', { name: new RegExp(`^${stageName} · \\d+$`) });
  await chip.tap();
  const moveCount = Number((await chip.getAttribute('aria-label')).split(' · ')[1]);
  const currentMove = page
    .getByRole('button', { name: /^Step \d+: / })
    .and(page.locator('[aria-selected="true"]'));
  const start = Number((await currentMove.getAttribute('aria-label')).match(/\d+/)[0]) - 1;
  return moves.slice(start, start + moveCount);
}

test('acceptance 4: Full CFOP labels its stages, and analysis totals all four methods', async ({
  page,
}) => {
  await openMethodChoice(page);
  const cardLabels = [];
  for (const name of METHOD_NAMES) {
    cardLabels.push(await getSolvedCard(page, name).getAttribute('aria-label'));
  }

  await getSolvedCard(page, 'Full CFOP').tap();
  await waitForPlayer(page);
  for (const stageName of ['(X-)?Cross', 'F2L 1', 'F2L 2', 'F2L 3', 'F2L 4', 'OLL', 'PLL']) {
    await expect(page.getByRole('button', { name: new RegExp(`^${stageName}\\b`) })).toBeAttached();
  }
  await playToSolved(page);

  await tapButton(page, 'Back');
  await tapButton(page, 'Compare');
  for (const label of cardLabels) {
    await expect(page.getByRole('button', { name: label.replace(',', ' Total,') })).toBeVisible();
  }
});

OLL_21.variants.forEach((_, variantIndex) => {
  test(`acceptance 5: the OLL stage equals the preferred variant ${variantIndex + 1} of OLL 21`, async ({
    page,
  }) => {
    // Another variant is preferred at first, so that choosing the first one also changes something.
    const otherIndex = (variantIndex + 1) % OLL_21.variants.length;
    await openApp(page, { documents: { algPrefs: { OLL21: otherIndex } } });
    await openLibrary(page);
    await expandCase(page, 'OLL 21');
    await getVariant(page, variantIndex).tap();
    await readStorage(page);

    await openMethodChoice(page, { state: createVariantState(OLL_21, 0) });
    await getSolvedCard(page, 'Full CFOP').tap();

    expect(await readStageMoves(page, 'OLL 21')).toEqual(getVariantMoves(OLL_21, variantIndex));
  });
});
