import { getBrightness, getChannelDifference, getMedian, getMedianColor } from './colorSpace';
import { countSeams } from './countSeams';
import { CELL_INDICES, CENTER_CELL, getCellMiddle, readPixel } from './faceGrid';

// Radii are distances from the middle of a cell, as a ratio of its side.
const CELL_REGION = { minRadius: 0, maxRadius: 0.28 };
/** A center is sampled in a ring around its logo. */
const CENTER_REGION = { minRadius: 0.28, maxRadius: 0.42 };
const OFFSET_STEP = 0.06;
const OFFSET_STEP_COUNT = 7;
/** A pixel below this ratio of its region's median brightness is a gap or printing. */
const GAP_BRIGHTNESS_RATIO = 0.7;
const HIGHLIGHT_MIN_CHANNEL = 225;
const MIN_STICKER_PIXEL_RATIO = 0.25;
const HIGHLIGHT_MIN_CONTRAST = 70;
/** Keeps sensor noise on a dark sticker from counting as texture. */
const MIN_DEVIATION_DIVISOR = 100;

function readRegion(image, cell, { minRadius, maxRadius }) {
  const [x, y] = getCellMiddle(cell);
  const pixels = [];
  for (let row = -OFFSET_STEP_COUNT; row <= OFFSET_STEP_COUNT; row++) {
    for (let column = -OFFSET_STEP_COUNT; column <= OFFSET_STEP_COUNT; column++) {
      const radius = Math.hypot(row, column) * OFFSET_STEP;
      if (radius < minRadius || radius > maxRadius) continue;
      pixels.push(readPixel(image, x + column * OFFSET_STEP, y + row * OFFSET_STEP));
    }
  }
  return pixels;
}

function getMinChannel(rgb) {
  return Math.min(rgb[0], rgb[1], rgb[2]);
}

/** Returns `pixels` without the white ones, if the rest show a sticker of another color. */
function removeHighlights(pixels) {
  const otherPixels = pixels.filter((rgb) => getMinChannel(rgb) < HIGHLIGHT_MIN_CHANNEL);
  const colorPixels = otherPixels.filter(
    (rgb) => getBrightness(rgb) - getMinChannel(rgb) > HIGHLIGHT_MIN_CONTRAST,
  );
  return colorPixels.length < MIN_STICKER_PIXEL_RATIO * pixels.length ? pixels : otherPixels;
}

function removeGaps(pixels) {
  const minBrightness = GAP_BRIGHTNESS_RATIO * getMedian(pixels.map(getBrightness));
  return pixels.filter((rgb) => getBrightness(rgb) >= minBrightness);
}

function sampleCell(image, cell) {
  const isCenter = cell === CENTER_CELL;
  const pixels = readRegion(image, cell, isCenter ? CENTER_REGION : CELL_REGION);
  // On a center, white beside a color is a white sticker with a logo rather than a highlight.
  const mattePixels = isCenter ? pixels : removeHighlights(pixels);
  const rgb = getMedianColor(removeGaps(mattePixels));
  const deviation = getMedian(pixels.map((pixel) => getChannelDifference(pixel, rgb)));
  return {
    rgb,
    highlightRatio: 1 - mattePixels.length / pixels.length,
    relativeDeviation: deviation / Math.max(getBrightness(rgb), MIN_DEVIATION_DIVISOR),
  };
}

/**
 * Samples an RGBA `image` of the grid. Returns the nine `cells` by rows, each
 * `{ rgb, highlightRatio, relativeDeviation }`, and the `seamCount` out of 12 between them.
 */
export function samplePhoto(image) {
  const cells = CELL_INDICES.map((cell) => sampleCell(image, cell));
  const samples = cells.map(({ rgb }) => rgb);
  return { cells, seamCount: countSeams(image, samples) };
}
