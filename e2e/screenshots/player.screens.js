import { getPuzzle } from '../../src/puzzles/catalog';
import { captureAtRest } from '../support/animation';
import { openApp, openTile, tapButton } from '../support/app';
import { test } from '../support/fixtures';
import { playToSolved } from '../support/player';
import { continueSolution, createSolution } from '../support/playerSolutions';
import { openMethodChoice } from '../support/solving';
import { createHistoryDocuments } from '../support/timer';

const NOTATION = "R U2 B' D L2 F R' D2 B U' L F2 D' R2 U B2 L' F' U R2";

/** Returns the sticker indices, in the state of `solution`, of the pieces in the given colours. */
function findPieceStickers({ state }, pieceCodes) {
  return getPuzzle('333').geometry.pieces.flatMap(({ stickerIndices }) => {
    const codes = stickerIndices.map((index) => state.stickers[index]);
    return pieceCodes.includes(codes.sort().join('')) ? stickerIndices : [];
  });
}

function createStagedSolution() {
  const solution = createSolution(
    "D' L F2 U R' B D2 U' R U R' L' U2 L U' L' U L R U R' U R U2 R' U2",
  );
  const stages = [
    { name: 'Cross', start: 0, end: 7, pieceCodes: ['DF', 'DR', 'BD', 'DL'] },
    { name: 'F2L 1', start: 7, end: 7, skipped: true, pieceCodes: ['FL', 'DFL'] },
    {
      name: 'F2L 2',
      detail: '{F} and {R} pair',
      start: 7,
      end: 11,
      pieceCodes: ['FR', 'DFR'],
      lessonId: 'middle-layer',
    },
    { name: 'F2L 3', start: 11, end: 18, pieceCodes: ['BL', 'BDL'] },
    { name: 'OLL 27', start: 18, end: 26, pieceCodes: [] },
  ].map(({ pieceCodes, ...stage }) => ({
    ...stage,
    stickerIndices: findPieceStickers(solution, pieceCodes),
  }));
  return { ...solution, stages };
}

test('player', async ({ page, captureScreen }) => {
  const fixtures = { page, captureScreen };
  await continueSolution(page, createSolution(NOTATION));
  await captureAtRest(fixtures, 'player-start');
  await tapButton(page, "Step 3: B'");
  await captureAtRest(fixtures, 'player-back-move');
  await tapButton(page, 'How to read the moves');
  await captureAtRest(fixtures, 'player-help');
  await tapButton(page, 'Got it');
  await tapButton(page, 'My cube looks different');
  await captureScreen('player-mismatch');
  await tapButton(page, 'It matches now');
  await playToSolved(page);
  await captureAtRest(fixtures, 'player-solved');
});

test('speed dialog of a short screen', async ({ page, captureScreen }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await continueSolution(page, createSolution(NOTATION));
  await tapButton(page, 'OK');
  await tapButton(page, /Speed$/);
  await captureScreen('player-speed');
});

test('player of a solved puzzle', async ({ page, captureScreen }) => {
  const history = createHistoryDocuments([{ puzzleId: 'ivy', scramble: "R R'" }]);
  await openApp(page, { documents: { ...history, timer: { puzzleId: 'ivy' } } });
  await openTile(page, 'Stats');
  await tapButton(page, '10.00, best');
  await tapButton(page, 'Show a solution');
  await page.getByText('There is nothing to turn.').waitFor();
  await captureAtRest({ page, captureScreen }, 'player-empty');
});

test('player reopened part-way', async ({ page, captureScreen }) => {
  const solution = createSolution(NOTATION);
  const documents = { playback: { solution, moveIndex: 6 } };
  await openMethodChoice(page, { state: solution.state, documents });
  await tapButton(page, /^Fastest/);
  await page.getByRole('heading', { name: 'Carry on solving?' }).waitFor();
  await captureScreen('player-resume');
});

test('player with stages', async ({ page, captureScreen }) => {
  await continueSolution(page, createStagedSolution(), 7);
  await tapButton(page, 'Step 9: R');
  await captureAtRest({ page, captureScreen }, 'player-stages');
});

test('player with 200 moves', async ({ page, captureScreen }) => {
  await continueSolution(page, createSolution(Array(10).fill(NOTATION).join(' ')), 120);
  await tapButton(page, 'Show all moves');
  await captureAtRest({ page, captureScreen }, 'player-all-moves');
});
