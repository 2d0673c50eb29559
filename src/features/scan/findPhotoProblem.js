import { getSum } from '../../puzzles/arrays';
import { getBrightness, getColorPoint, getDistance } from './colorSpace';
import { CENTER_CELL, QUARTER_TURN_COUNTS, rotateCells } from './faceGrid';

const MIN_PEAK_BRIGHTNESS = 60;
const MIN_SEAM_COUNT = 8;
const MAX_RELATIVE_DEVIATION = 0.16;
const MAX_UNEVEN_CELL_COUNT = 2;
const MAX_HIGHLIGHT_RATIO = 0.3;
const CLIPPED_LEVEL = 243;
const OVEREXPOSED_WHITE_COUNT = 3;
const OVEREXPOSED_CELL_COUNT = 8;
const MAX_DUPLICATE_MEAN_DISTANCE = 0.11;
const MAX_DUPLICATE_CENTER_DISTANCE = 0.2;
/** Below the distance between a red and an orange center in poor light. */
const MAX_IDENTICAL_CENTER_DISTANCE = 0.06;

function isDark({ cells }) {
  return cells.every(({ rgb }) => getBrightness(rgb) < MIN_PEAK_BRIGHTNESS);
}

function hasGlare({ cells }) {
  const countCells = (isMatch) => cells.filter(({ rgb }) => isMatch(rgb)).length;
  const isOverexposed =
    countCells((rgb) => Math.min(...rgb) >= CLIPPED_LEVEL) >= OVEREXPOSED_WHITE_COUNT &&
    countCells((rgb) => getBrightness(rgb) >= CLIPPED_LEVEL) >= OVEREXPOSED_CELL_COUNT;
  return isOverexposed || cells.some(({ highlightRatio }) => highlightRatio > MAX_HIGHLIGHT_RATIO);
}

/** A cube shows nine flat colors with seams between them. */
function lacksCube({ cells, seamCount }) {
  const unevenCells = cells.filter((cell) => cell.relativeDeviation > MAX_RELATIVE_DEVIATION);
  return seamCount < MIN_SEAM_COUNT || unevenCells.length > MAX_UNEVEN_CELL_COUNT;
}

/** Returns 'dark', 'noCube', 'glare' or null for a result of `samplePhoto`. */
export function findPhotoProblem(photo) {
  if (isDark(photo)) return 'dark';
  if (lacksCube(photo)) return 'noCube';
  return hasGlare(photo) ? 'glare' : null;
}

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
