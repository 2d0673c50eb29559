import { findMinimumIndex, getColorPoint, getDistance } from './colorSpace';

// The margin of the nearest reference over another is the difference of the sample's distances to
// them. Each limit is a ratio of the distance between those two references, with a lower bound.
const SMALL_MARGIN = { ratio: 0.35, minimum: 0.04 };
const CLEAR_MARGIN = { ratio: 0.65, minimum: 0.12 };
/** A sample this far from every reference is not a sticker color: a finger or a reflection. */
export const OUTLIER_DISTANCE = 0.4;
/** Exceeds the cost of any measured sample. */
const FIXED_MISMATCH_COST = 100;

/**
 * Compares `rgb` with `referencePoints` and returns a reading: the `nearestIndex`, whether it
 * `isUncertain`, and for each reference its `costs` entry (the squared distance) and whether it is
 * plausible. A clear reading has one plausible reference.
 */
export function readColor(rgb, referencePoints) {
  const point = getColorPoint(rgb);
  const distances = referencePoints.map((reference) => getDistance(point, reference));
  const nearestIndex = findMinimumIndex(distances);
  const isOutlier = distances[nearestIndex] > OUTLIER_DISTANCE;

  function isWithinMargin(index, { ratio, minimum }) {
    const separation = getDistance(referencePoints[index], referencePoints[nearestIndex]);
    const margin = distances[index] - distances[nearestIndex];
    return isOutlier || margin < Math.max(ratio * separation, minimum);
  }

  return {
    nearestIndex,
    costs: distances.map((distance) => distance ** 2),
    plausibleFlags: distances.map((_, index) => isWithinMargin(index, CLEAR_MARGIN)),
    isUncertain: distances.some(
      (_, index) => index !== nearestIndex && isWithinMargin(index, SMALL_MARGIN),
    ),
  };
}

/** Returns the reading of a sticker whose color is known: a center or a manual correction. */
export function createFixedReading(colorIndex, colorCount) {
  const plausibleFlags = Array.from({ length: colorCount }, (_, index) => index === colorIndex);
  return {
    nearestIndex: colorIndex,
    costs: plausibleFlags.map((isPlausible) => (isPlausible ? 0 : FIXED_MISMATCH_COST)),
    plausibleFlags,
    isUncertain: false,
  };
}
