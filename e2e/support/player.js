import { expect } from '@playwright/test';
import { tapButton } from './app';

const SOLVE_TIMEOUT_MS = 90000;

function getMoveButtons(page) {
  return page.getByRole('button', { name: /^Step \d+: / });
}

/** Resolves once the Player has its solution, which may have to be computed first. */
export function waitForPlayer(page) {
  const playButton = page.getByRole('button', { name: 'Play', exact: true });
  return expect(playButton).toBeVisible({ timeout: SOLVE_TIMEOUT_MS });
}

async function expandMoveList(page) {
  await waitForPlayer(page);
  const expandButton = page.getByRole('button', { name: 'Show all moves' });
  if (await expandButton.isVisible()) await expandButton.tap();
}

/** Resolves to every move in the Player's list, and leaves the position as it was. */
export async function readMoves(page) {
  await expandMoveList(page);
  const moves = await getMoveButtons(page).allTextContents();
  const collapseButton = page.getByRole('button', { name: 'Show fewer moves' });
  if (await collapseButton.isVisible()) await collapseButton.tap();
  return moves;
}

/**
 * Seeks to the last move, plays it and expects `endLabel`. The Player says "Solved" only when the
 * state that it shows, with every move applied, is solved.
 */
export async function playToSolved(page, endLabel = 'Solved') {
  await expandMoveList(page);
  await getMoveButtons(page).last().tap();
  await tapButton(page, 'Play');
  await expect(page.getByRole('heading', { name: endLabel, exact: true }).last()).toBeVisible();
}
