import { expect } from '@playwright/test';
import { openApp, openTile, tapButton } from './app';

/** Goes from Home to the Algorithm library. */
export async function openLibrary(page) {
  await openTile(page, 'Learn');
  await tapButton(page, 'Algorithm library');
}

/** Searches the library for the case titled `title`, such as "OLL 21", and expands it. */
export async function expandCase(page, title) {
  await tapButton(page, 'Search');
  await page.getByRole('textbox').fill(title);
  await tapButton(page, new RegExp(`^${title},`));
}

export function getVariant(page, variantIndex) {
  return page.getByRole('radio', { name: `Variant ${variantIndex + 1}:` });
}

/** Opens the Case trainer. `options` are those of `openApp`. */
export async function openTrainer(page, options) {
  await openApp(page, options);
  await openTile(page, 'Learn');
  await tapButton(page, 'Case trainer');
}

export function waitForScramble(page) {
  return expect(page.getByTestId('scramble')).toBeVisible({ timeout: 60000 });
}
