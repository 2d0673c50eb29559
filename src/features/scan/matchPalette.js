import { getSum } from '../../puzzles/arrays';
import { parseHex } from '../../rendering/stickerColors';
import { findMinimumIndex, getColorPoint, getDistance } from './colorSpace';
import { CENTER_CELL } from './faceGrid';
import { readColor } from './readColor';

/** A camera can show green as teal and orange as red, so the guide's color gets this margin. */
const GUIDE_MARGIN = 0.2;
/** Beyond this distance all colors fit equally badly, so a misread center displaces no other. */
const MAX_CENTER_DISTANCE = 0.7;
const MANUAL_MISMATCH_COST = 100;
/** Keeps a channel's gain near 1 while the centers so far contain little of that channel. */
const GAIN_PRIOR_LEVEL = 60;

/** Returns `{ [faceId]: rgb }`. */
function getCenters(faces) {
  return Object.fromEntries(faces.map(({ faceId, samples }) => [faceId, samples[CENTER_CELL]]));
}

/** Returns `{ [code]: rgb }`: the palette in the light measured by `centers`. */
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

function getCenterDistance({ samples }, referenceRgb) {
  return getDistance(getColorPoint(samples[CENTER_CELL]), getColorPoint(referenceRgb));
}

/** Returns the distance from the center of `face` to the palette color of its `faceId`. */
export function getPaletteDistance(face, palette) {
  return getCenterDistance(face, parseHex(palette[face.faceId].hex));
}

/** Returns true if the center of `face` may have the color that the guide asked for. */
function fitsGuide(face, references) {
  if (face.corrections[CENTER_CELL]) return false;
  const distances = Object.values(references).map((rgb) => getCenterDistance(face, rgb));
  return getCenterDistance(face, references[face.faceId]) - Math.min(...distances) < GUIDE_MARGIN;
}

function getCenterCost(face, code, references) {
  const chosenCode = face.corrections[CENTER_CELL];
  if (chosenCode) return code === chosenCode ? 0 : MANUAL_MISMATCH_COST;
  return Math.min(getCenterDistance(face, references[code]), MAX_CENTER_DISTANCE) ** 2;
}

/**
 * Returns distinct palette codes for the centers of `face` and then `otherFaces`. They share the
 * codes of `otherFaces` and one more, so a red and an orange swap once they can be compared.
 */
export function matchCenters(face, otherFaces, palette) {
  const references = tintPalette(palette, getCenters(otherFaces));
  const usedCodes = otherFaces.map(({ faceId }) => faceId);
  const newCodes = fitsGuide(face, references)
    ? [face.faceId]
    : [face.faceId, ...Object.keys(palette)].filter((code) => !usedCodes.includes(code));
  const matches = newCodes.map((newCode) => {
    const codes = [newCode, ...usedCodes];
    const { cost, indices } = findAssignment(
      [face, ...otherFaces].map((row) => codes.map((code) => getCenterCost(row, code, references))),
    );
    return { cost, codes: indices.map((index) => codes[index]) };
  });
  return matches[findMinimumIndex(matches.map(({ cost }) => cost))].codes;
}

/**
 * Returns the provisional `colours` and `uncertainFlags` of the nine cells of a face. The references
 * are the centers of `scannedFaces`, and the palette for the other colors.
 */
export function previewFace({ faceId, samples, corrections }, scannedFaces, palette) {
  const centers = getCenters(scannedFaces);
  const references = { ...tintPalette(palette, centers), ...centers };
  const codes = Object.keys(references);
  const referencePoints = Object.values(references).map(getColorPoint);
  const readings = samples.map((rgb) => readColor(rgb, referencePoints));
  const fixedCodes = corrections.toSpliced(CENTER_CELL, 1, faceId);
  return {
    colours: readings.map(({ nearestIndex }, cell) => fixedCodes[cell] ?? codes[nearestIndex]),
    uncertainFlags: readings.map(({ isUncertain }, cell) => isUncertain && !fixedCodes[cell]),
  };
}
