import { getSum } from '../../puzzles/arrays';
import { parseHex } from '../../rendering/stickerColors';
import { getColorPoint, getDistance } from './colorSpace';
import { CENTER_CELL } from './faceGrid';
import { readColor } from './readColor';

/** The bias towards the color that the guide asked for, per center that is not yet scanned. */
const GUIDE_BIAS_PER_MISSING_CENTER = 0.03;
const MANUAL_MISMATCH_COST = 100;
/** Keeps a channel's gain near 1 while the centers so far contain little of that channel. */
const GAIN_PRIOR_LEVEL = 60;

/** Returns `{ [code]: rgb }`: the palette in the light measured by `centers`, `{ [code]: rgb }`. */
function tintPalette(palette, centers) {
  const codes = Object.keys(centers);
  const gains = [0, 1, 2].map((channel) => {
    const measuredLevel = getSum(codes.map((code) => centers[code][channel]));
    const nominalLevel = getSum(codes.map((code) => parseHex(palette[code].hex)[channel]));
    return (measuredLevel + GAIN_PRIOR_LEVEL) / (nominalLevel + GAIN_PRIOR_LEVEL);
  });
  return Object.fromEntries(
    Object.entries(palette).map(([code, { hex }]) => [
      code,
      parseHex(hex).map((value, channel) => value * gains[channel]),
    ]),
  );
}

/** Returns the cost of each palette code for the center of `face`. */
function getCenterCosts({ faceId, samples, corrections }, references, guideBias) {
  const point = getColorPoint(samples[CENTER_CELL]);
  const chosenCode = corrections[CENTER_CELL];
  return Object.entries(references).map(([code, rgb]) => {
    if (chosenCode) return code === chosenCode ? 0 : MANUAL_MISMATCH_COST;
    const distance = getDistance(point, getColorPoint(rgb));
    return distance ** 2 + (code === faceId ? 0 : guideBias);
  });
}

/** Returns the `indices` of one distinct column per row of `costs` with the lowest total `cost`. */
function findAssignment(costs, usedIndices = []) {
  if (usedIndices.length === costs.length) return { cost: 0, indices: usedIndices };
  let best = { cost: Infinity };
  costs[usedIndices.length].forEach((cost, index) => {
    if (cost >= best.cost || usedIndices.includes(index)) return;
    const rest = findAssignment(costs, usedIndices.concat(index));
    if (cost + rest.cost < best.cost) best = { cost: cost + rest.cost, indices: rest.indices };
  });
  return best;
}

/**
 * Returns a distinct palette code for the center of each of `faces`: the user's correction, or the
 * best fit. A cube whose colors are arranged differently from the guide thus keeps its own colors.
 */
export function matchCenters(faces, palette) {
  const codes = Object.keys(palette);
  const references = tintPalette(palette, {});
  const guideBias = (codes.length - faces.length) * GUIDE_BIAS_PER_MISSING_CENTER;
  const costs = faces.map((face) => getCenterCosts(face, references, guideBias));
  const { indices } = findAssignment(costs);
  return indices.map((index) => codes[index]);
}

/**
 * Returns the provisional `colours` and `uncertainFlags` of the nine cells of `face`. The references
 * are the centers of `face` and `otherFaces`, and the palette for the centers not yet scanned.
 */
export function previewFace(face, otherFaces, palette) {
  const faces = [face, ...otherFaces];
  const centerCodes = matchCenters(faces, palette);
  const centers = Object.fromEntries(
    faces.map(({ samples }, index) => [centerCodes[index], samples[CENTER_CELL]]),
  );
  const references = { ...tintPalette(palette, centers), ...centers };
  const codes = Object.keys(references);
  const referencePoints = Object.values(references).map(getColorPoint);
  const readings = face.samples.map((rgb) => readColor(rgb, referencePoints));
  return {
    colours: readings.map(({ nearestIndex }, cell) =>
      cell === CENTER_CELL ? centerCodes[0] : codes[nearestIndex],
    ),
    uncertainFlags: readings.map(({ isUncertain }, cell) => isUncertain && cell !== CENTER_CELL),
  };
}
