import { getSum } from '../../puzzles/arrays';
import { CENTER_STICKERS, FACE_CODES, STICKERS_PER_FACE } from '../../solvers/cube/cubeLayout';
import { getColorPoint, getMedianColor } from './colorSpace';
import { createFixedReading, readColor } from './readColor';

const ROUND_COUNT = 3;
/** Pulls a channel's gain towards 1 as strongly as one sticker with this channel value. */
const GAIN_PRIOR_LEVEL = 60;

function getFaceIndex(stickerIndex) {
  return Math.floor(stickerIndex / STICKERS_PER_FACE);
}

/** Returns a color index per reading, nine of each, such that no exchange lowers the total cost. */
function assignNinePerColor(readings) {
  const costs = readings.map((reading) => reading.costs);
  const colors = readings.map((_, index) => getFaceIndex(index));
  let hasChanged = true;
  while (hasChanged) {
    hasChanged = false;
    for (let a = 0; a < colors.length; a++) {
      for (let b = 0; b < a; b++) {
        const colorA = colors[a];
        const colorB = colors[b];
        if (costs[a][colorB] + costs[b][colorA] < costs[a][colorA] + costs[b][colorB]) {
          colors[a] = colorB;
          colors[b] = colorA;
          hasChanged = true;
        }
      }
    }
  }
  return colors;
}

/** Returns the least-squares gain per channel from `samples` to `expectedColors`. */
function fitGains(samples, expectedColors) {
  const prior = GAIN_PRIOR_LEVEL ** 2;
  return [0, 1, 2].map((channel) => {
    const products = samples.map((rgb, index) => rgb[channel] * expectedColors[index][channel]);
    const squares = samples.map((rgb) => rgb[channel] ** 2);
    return (getSum(products) + prior) / (getSum(squares) + prior);
  });
}

/** Removes the differences in exposure and white balance between the six photos. */
function equalizeFaces(rgbSamples, expectedColors) {
  return FACE_CODES.flatMap((_, faceIndex) => {
    const isOnFace = (item, index) => getFaceIndex(index) === faceIndex;
    const samples = rgbSamples.filter(isOnFace);
    const gains = fitGains(samples, expectedColors.filter(isOnFace));
    return samples.map((rgb) => rgb.map((value, channel) => value * gains[channel]));
  });
}

/**
 * Returns a reading (see readColor.js) of each sample against the six centers. Each round groups
 * the samples into nine per center, moves the center's reference to the median of its group and
 * corrects each photo's light. No step depends on how a face is rotated.
 * `corrections` maps a sticker index to the face code that the user chose.
 */
export function calibrateReadings(rgbSamples, corrections) {
  function readSamples(samples, references) {
    const referencePoints = references.map(getColorPoint);
    return samples.map((rgb, index) => {
      const isCenter = CENTER_STICKERS.includes(index);
      const fixedColor = isCenter ? getFaceIndex(index) : FACE_CODES.indexOf(corrections[index]);
      return fixedColor === -1
        ? readColor(rgb, referencePoints)
        : createFixedReading(fixedColor, FACE_CODES.length);
    });
  }

  let samples = rgbSamples;
  let readings = readSamples(
    samples,
    CENTER_STICKERS.map((index) => samples[index]),
  );
  for (let round = 0; round < ROUND_COUNT; round++) {
    const colors = assignNinePerColor(readings);
    const references = FACE_CODES.map((_, color) =>
      getMedianColor(samples.filter((rgb, index) => colors[index] === color)),
    );
    // A sample that its group contradicts is its own expected color, so it moves no gain.
    const expectedColors = colors.map((color, index) =>
      readings[index].plausibleFlags[color] ? references[color] : samples[index],
    );
    samples = equalizeFaces(rgbSamples, expectedColors);
    readings = readSamples(samples, references);
  }
  return readings;
}
