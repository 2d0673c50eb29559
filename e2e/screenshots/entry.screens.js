import { getPuzzle, listPuzzles } from '../../src/puzzles/catalog';
import { waitForAnimation } from '../support/animation';
import { openApp, openInput, tapButton } from '../support/app';
import { openDraft } from '../support/entry';
import { test } from '../support/fixtures';

const cube = getPuzzle('333');
const SCRAMBLED_STATE = cube.applyMoves(
  cube.createSolvedState(),
  cube.parseMoves("R U F2 L D' B R2 U' F D2 L' B2"),
);

function replaceStickers(state, codesByIndex) {
  return { ...state, stickers: Object.assign([...state.stickers], codesByIndex) };
}

async function showDraft(page, draft, settings) {
  await openDraft(page, draft, settings);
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
});

test('error', async ({ page, captureScreen }) => {
  const index = SCRAMBLED_STATE.stickers.indexOf('R');
  await showDraft(page, { state: replaceStickers(SCRAMBLED_STATE, { [index]: 'U' }) });
  await tapButton(page, 'Solve');
  await captureScreen('entry-fix');
  await tapButton(page, 'Check my entry');
  await waitForAnimation(page);
  await captureScreen('entry-error');
});

test('flagged, with letters', async ({ page, captureScreen }) => {
  const draft = { state: SCRAMBLED_STATE, flaggedIndices: [18, 23, 40] };
  await showDraft(page, draft, { showLetters: true });
  await captureScreen('entry-flagged');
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

for (const { id } of listPuzzles().filter(({ inputKind }) => inputKind === 'net')) {
  test(`puzzle ${id}`, async ({ page, captureScreen }) => {
    const state = getPuzzle(id).createSolvedState();
    const { length } = state.stickers;
    const stickers = state.stickers.map((_, index) =>
      index % 5 === 3 ? null : state.stickers[(index * 13) % length],
    );
    await showDraft(page, { state: { ...state, stickers } });
    await captureScreen(`entry-puzzle-${id}`);
  });
}
