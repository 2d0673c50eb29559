import { HOUR_COUNT, listSideIndices } from '../../../../puzzles/clock/dials';
import { getDialCenter, HAND_HUB_RADIUS, HOUR_ANGLE } from '../../../../puzzles/clock/layout';
import { getResidue } from '../../../../puzzles/modular';

// In units of the distance between two dials.
const TOUCH_RADIUS = 0.6;

function getOffset({ scale, toView }, dialIndex, [x, y]) {
  const [centerX, centerY] = toView(getDialCenter(dialIndex));
  return [(x - centerX) / scale, (centerY - y) / scale];
}

function findDialIndex(layout, sideIndex, point) {
  const getDistance = (index) => Math.hypot(...getOffset(layout, index, point));
  const [nearestIndex] = listSideIndices(sideIndex).sort((a, b) => getDistance(a) - getDistance(b));
  return getDistance(nearestIndex) <= TOUCH_RADIUS ? nearestIndex : null;
}

/**
 * Follows one touch. It stays with the dial on which it began, and points that dial's hand at the
 * finger. Each method returns `{ dialIndex, hour }`, or null for a touch that began on no dial.
 * `hour` is null while the finger has not left the hub, so a tap there only selects the dial.
 */
export function createDialTracker() {
  let touch = null;

  function moveTouch(layout, point) {
    if (!touch) return null;
    const [x, y] = getOffset(layout, touch.dialIndex, point);
    if (Math.hypot(x, y) > HAND_HUB_RADIUS) {
      touch = { ...touch, hour: getResidue(Math.round(Math.atan2(x, y) / HOUR_ANGLE), HOUR_COUNT) };
    }
    return touch;
  }

  return {
    moveTouch,

    beginTouch(layout, sideIndex, point) {
      const dialIndex = findDialIndex(layout, sideIndex, point);
      touch = dialIndex === null ? null : { dialIndex, hour: null };
      return moveTouch(layout, point);
    },

    endTouch() {
      const endedTouch = touch;
      touch = null;
      return endedTouch;
    },
  };
}
