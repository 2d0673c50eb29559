import { createScrambledState } from '../../src/puzzles/__tests__/support/states';
import { getPuzzle, listPuzzles } from '../../src/puzzles/catalog';
import { waitForAnimation } from '../support/animation';
import { openApp, openInput, openTile, tapButton } from '../support/app';
import { openDraft, paintSticker, showOverview } from '../support/entry';
import { test } from '../support/fixtures';

const cube = getPuzzle('333');
const SCRAMBLED_STATE = cube.applyMoves(
  cube.createSolvedState(),
  cube.parseMoves("R U F2 L D' B R2 U' F D2 L' B2"),
);

function replaceStickers(state, codesByIndex) {
  return { ...state, stickers: Object.assign([...state.stickers], codesByIndex) };
}

/** Returns a draft of a scrambled puzzle in which every fifth sticker is blank. */
function createPartialDraft(puzzleId) {
  const state = createScrambledState(getPuzzle(puzzleId), 1);
  const stickers = state.stickers.map((code, index) => (index % 5 === 3 ? null : code));
  return { state: { ...state, stickers } };
}

async function showDraft(page, draft, options) {
  await openDraft(page, draft, options);
  await waitForAnimation(page);
}

test('empty', async ({ page, captureScreen }) => {
  await openApp(page);
  await openInput(page, cube.name);
  await waitForAnimation(page);
  await captureScreen('entry-empty');
  await tapButton(page, 'Solve');
  await captureScreen('entry-incomplete');
});

test('filled', async ({ page, captureScreen }) => {
  await showDraft(page, { state: SCRAMBLED_STATE });
  await tapButton(page, 'Next face');
  await waitForAnimation(page);
  await captureScreen('entry-filled');
  await tapButton(page, 'Solve');
  await tapButton(page, 'Back');
  await waitForAnimation(page);
  await captureScreen('entry-submitted');
});

test('error', async ({ page, captureScreen }) => {
  const index = SCRAMBLED_STATE.stickers.indexOf('R');
  await showDraft(page, { state: replaceStickers(SCRAMBLED_STATE, { [index]: 'U' }) });
  await tapButton(page, 'Solve');
  await captureScreen('entry-fix');
  await tapButton(page, 'Check my entry');
  await waitForAnimation(page);
  await captureScreen('entry-error');
  await paintSticker(page, index, 'R');
  await captureScreen('entry-corrected');
});

test('flagged, with letters', async ({ page, captureScreen }) => {
  const draft = { state: SCRAMBLED_STATE, flaggedIndices: [18, 23, 40] };
  await showDraft(page, draft, { settings: { showLetters: true } });
  await captureScreen('entry-flagged');
});

test('other colours', async ({ page, captureScreen }) => {
  await openDraft(page, { state: SCRAMBLED_STATE });
  await showOverview(page);
  await tapButton(page, 'My colours are different');
  await captureScreen('entry-colors');
});

test('earlier entries', async ({ page, captureScreen }) => {
  const earlierStates = [SCRAMBLED_STATE, replaceStickers(cube.createEntryState(), { 18: 'R' })];
  await openDraft(page, { state: cube.createSolvedState() }, { earlierStates });
  await tapButton(page, 'Earlier entries');
  await captureScreen('entry-earlier');
});

test('already solved', async ({ page, captureScreen }) => {
  await showDraft(page, { state: cube.createSolvedState() });
  await tapButton(page, 'Solve');
  await captureScreen('entry-solved');
});

test('overview hidden', async ({ page, captureScreen, fontScale }) => {
  test.skip(fontScale > 1, 'With large text, the overview starts hidden');
  await page.setViewportSize({ width: 320, height: 568 });
  await showDraft(page, { state: SCRAMBLED_STATE });
  await tapButton(page, 'Hide overview');
  await tapButton(page, 'Next face');
  await captureScreen('entry-overview-hidden');
});

test('every puzzle with a net', async ({ page, captureScreen }) => {
  test.slow();
  const puzzles = listPuzzles().filter(({ inputKind }) => inputKind === 'net');
  const drafts = Object.fromEntries(puzzles.map(({ id }) => [id, createPartialDraft(id)]));
  await openApp(page, { documents: { entry: { drafts } } });
  await openTile(page, 'Solve');
  for (const { id, name } of puzzles) {
    await tapButton(page, name);
    await waitForAnimation(page);
    await captureScreen(`entry-puzzle-${id}`);
    await tapButton(page, 'Back');
  }
});
