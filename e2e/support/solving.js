import { createStateAfter } from '../../src/puzzles/__tests__/support/states';
import { getPuzzle } from '../../src/puzzles/catalog';
import { openApp, openInput, tapButton } from './app';

const SCRAMBLE = "D2 F' R2 U B2 L' D R F2 U' L2 B D' R2 F U2 L B' R' D";
const SCRAMBLED_STATE = createStateAfter(getPuzzle('333'), SCRAMBLE);

/** Opens Method choice for a 3×3 `state`, which is stored as a finished entry beside `documents`. */
export async function openMethodChoice(page, { state = SCRAMBLED_STATE, documents } = {}) {
  const draft = { state, faceIndex: 5, flaggedIndices: [], notice: null };
  await openApp(page, {
    documents: { ...documents, entry: { lastPuzzleId: '333', drafts: { 333: draft } } },
  });
  await openInput(page, '3×3');
  await tapButton(page, 'Solve');
}

/** Returns the card of the method named `methodName` once it has its move count. */
export function getSolvedCard(page, methodName = 'Fastest') {
  return page.getByRole('button', { name: new RegExp(`^${methodName}, \\d+ moves$`) });
}

/** Taps Retry or Cancel on the first card that has it. */
export function tapCardAction(page, name) {
  return page.getByRole('button', { name, exact: true }).first().tap();
}
