import { getBrightness } from './colorSpace';

const MIN_PEAK_BRIGHTNESS = 60;
const MIN_SEAM_COUNT = 8;
const MAX_RELATIVE_DEVIATION = 0.16;
const MAX_UNEVEN_CELL_COUNT = 2;
const MAX_HIGHLIGHT_RATIO = 0.3;
const CLIPPED_LEVEL = 243;
const OVEREXPOSED_WHITE_COUNT = 3;
const OVEREXPOSED_CELL_COUNT = 8;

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
