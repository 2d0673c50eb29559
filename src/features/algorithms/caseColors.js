import { createSolvedCaseState } from '../../puzzles/lastLayerCases';
import { memoizeFunction } from '../../puzzles/memoizeFunction';
import { createHeldState } from '../../solvers/cube/cubeOrientation';

/**
 * Returns `{ [code]: code }`, from the colors of the diagrams and states of lastLayerCases.js to
 * those of the same stickers on a cube held with `crossColorCode` down.
 */
export const getCaseColorMap = memoizeFunction((crossColorCode) => {
  const heldStickers = createHeldState(crossColorCode).stickers;
  return Object.fromEntries(
    createSolvedCaseState().stickers.map((code, index) => [code, heldStickers[index]]),
  );
});
