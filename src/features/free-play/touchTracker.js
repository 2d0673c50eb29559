import { createProjection } from '../../rendering/projection';
import { pickSticker } from './pickSticker';
import {
  chooseTurn,
  getTurnFraction,
  listSwipeTurns,
  shouldCompleteTurn,
  SWIPE_TUNING,
} from './swipeTurns';

/**
 * Interprets the touches on a view of `width` by `height` points. One finger on the cube turns a
 * layer of `game`; one on the background, or two anywhere, rotate `viewController`.
 */
export function createTouchTracker({ game, viewController, width, height }) {
  const { puzzle } = game;
  const { radius } = puzzle.getShape(puzzle.createSolvedState());
  const margin = SWIPE_TUNING.marginRatio * Math.min(width, height);
  // `{ startPoint, turns, turn, fraction, isLocked }` while one finger is turning a layer.
  let swipe = null;
  let isRotating = false;

  function cancelTouch() {
    if (swipe?.turn) game.cancelTurn(swipe.turn.move, swipe.fraction);
    swipe = null;
    isRotating = false;
  }

  function startTouch(point, touchCount) {
    cancelTouch();
    // A touch can arrive before the view is measured, and a view of zero size has no projection.
    if (width === 0 || height === 0) return;
    const orientation = viewController.getOrientation();
    const projection = createProjection({ width, height, radius, orientation });
    const stickerIndex =
      touchCount === 1 ? pickSticker(puzzle.geometry, projection, point, margin) : null;
    isRotating = stickerIndex === null;
    if (isRotating) return;
    const turns = listSwipeTurns(puzzle.geometry, projection, stickerIndex);
    swipe = { startPoint: point, turns, turn: null, fraction: 0, isLocked: false };
  }

  function moveTouch([x, y]) {
    if (!swipe) return;
    const drag = [x - swipe.startPoint[0], y - swipe.startPoint[1]];
    if (!swipe.turn && Math.hypot(...drag) < SWIPE_TUNING.minDistance) return;
    // The first points of a swipe are imprecise, so the turn can change until it would complete.
    if (!swipe.isLocked) swipe.turn = chooseTurn(swipe.turns, drag);
    swipe.fraction = getTurnFraction(swipe.turn, drag);
    swipe.isLocked ||= swipe.fraction > SWIPE_TUNING.commitFraction;
    game.showPartialTurn(swipe.turn.move, swipe.fraction);
  }

  function endTouch(velocity) {
    if (swipe?.turn && shouldCompleteTurn(swipe.turn, swipe.fraction, velocity)) {
      const { turn, fraction } = swipe;
      const [move] = fraction > 0 ? [turn.move] : puzzle.invertMoves([turn.move]);
      swipe = null;
      game.completeTurn(move, Math.abs(fraction));
    }
    cancelTouch();
  }

  function rotateView(dx, dy) {
    if (isRotating) viewController.rotateBy(dx, dy);
  }

  return { startTouch, moveTouch, endTouch, cancelTouch, rotateView };
}
