import { getSum } from '../../puzzles/arrays';
import { findMinimumIndex, getColorPoint, getDistance } from './colorSpace';
import { CENTER_CELL, QUARTER_TURN_COUNTS, rotateCells } from './faceGrid';
import { OUTLIER_DISTANCE } from './readColor';

const MAX_DUPLICATE_MEAN_DISTANCE = 0.11;
const MAX_DUPLICATE_CENTER_DISTANCE = 0.2;
/** Below the distance between a red and an orange center in poor light. */
const MAX_IDENTICAL_CENTER_DISTANCE = 0.06;
/** The majority of one color's stickers. */
const MIN_MISSING_COLOR_COUNT = 5;

/**
 * Returns true if two lists of nine samples have the same center, or similar centers and the same
 * pattern in any rotation.
 */
export function isSameFace(samples, otherSamples) {
  const points = samples.map(getColorPoint);
  const otherPoints = otherSamples.map(getColorPoint);
  const centerDistance = getDistance(points[CENTER_CELL], otherPoints[CENTER_CELL]);
  if (centerDistance < MAX_IDENTICAL_CENTER_DISTANCE) return true;
  if (centerDistance > MAX_DUPLICATE_CENTER_DISTANCE) return false;
  return QUARTER_TURN_COUNTS.some((turnCount) => {
    const distances = rotateCells(points, turnCount).map((point, cell) =>
      getDistance(point, otherPoints[cell]),
    );
    return getSum(distances) / distances.length < MAX_DUPLICATE_MEAN_DISTANCE;
  });
}

/**
 * Returns the two of six `faces` whose centers have one color, or null. Distance alone cannot tell
 * two reds from a red and an orange, so the stickers must also show a color that no center has.
 */
export function findMissingColorPair(faces) {
  const centers = faces.map(({ samples }) => getColorPoint(samples[CENTER_CELL]));
  const outliers = faces
    .flatMap(({ samples }) => samples.map(getColorPoint))
    .filter((point) => centers.every((center) => getDistance(point, center) > OUTLIER_DISTANCE));
  if (outliers.length < MIN_MISSING_COLOR_COUNT) return null;

  const pairs = centers.flatMap((_, a) => centers.slice(0, a).map((center, b) => [a, b]));
  const distances = pairs.map(([a, b]) => getDistance(centers[a], centers[b]));
  if (Math.min(...distances) > MAX_DUPLICATE_CENTER_DISTANCE) return null;
  return pairs[findMinimumIndex(distances)].map((index) => faces[index]);
}
