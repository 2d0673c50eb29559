import { FACE_CODES, STICKERS_PER_FACE } from '../../solvers/cube/cubeLayout';
import { findAssembledStickers, findLegalStickers } from './assignPieces';
import { calibrateReadings } from './calibrateReadings';
import { findFaceRotations } from './findFaceRotations';

const STICKER_COUNT = FACE_CODES.length * STICKERS_PER_FACE;

function getPlausibleCosts({ costs, plausibleFlags }) {
  return costs.map((cost, color) => (plausibleFlags[color] ? cost : Infinity));
}

/** Keeps each clear reading, and flags each one that is uncertain or differs from `assignedCodes`. */
function mergeReadings(readings, assignedCodes) {
  const stickers = [];
  const lowConfidenceIndices = [];
  readings.forEach(({ nearestIndex, plausibleFlags, isUncertain }, index) => {
    const nearestCode = FACE_CODES[nearestIndex];
    const assignedCode = assignedCodes[index];
    stickers.push(plausibleFlags[FACE_CODES.indexOf(assignedCode)] ? assignedCode : nearestCode);
    if (isUncertain || assignedCode !== nearestCode) lowConfidenceIndices.push(index);
  });
  return { stickers, lowConfidenceIndices };
}

/**
 * Classifies 54 `[r, g, b]` samples in URFDLB order. `stickers[i]` is the letter of the face whose
 * center matches sticker i; `corrections` fixes that letter by sample index.
 *
 * The result is the legal cube nearest to the samples that contradicts no clear reading. Without
 * one, it is the only such cube that rotating the `rotatedFaceCodes` gives. Failing that too, it is
 * the cube as read, so that validation reports a corner that really is twisted.
 */
export function classifyStickers(rgbSamples, corrections = {}) {
  if (rgbSamples.length !== STICKER_COUNT) {
    throw new RangeError(
      `rgbSamples must have ${STICKER_COUNT} items, received ${rgbSamples.length}`,
    );
  }
  const readings = calibrateReadings(rgbSamples, corrections);
  const plausibleCosts = readings.map(getPlausibleCosts);

  const legalStickers = findLegalStickers(plausibleCosts);
  if (legalStickers) return { ...mergeReadings(readings, legalStickers), rotatedFaceCodes: [] };

  const rotation = findFaceRotations(plausibleCosts);
  if (rotation) {
    const rotatedReadings = rotation.sourceIndices.map((index) => readings[index]);
    return {
      ...mergeReadings(rotatedReadings, rotation.stickers),
      rotatedFaceCodes: FACE_CODES.filter((_, faceIndex) => rotation.turnCounts[faceIndex] > 0),
    };
  }

  const assembledStickers = findAssembledStickers(readings.map(({ costs }) => costs));
  return { ...mergeReadings(readings, assembledStickers), rotatedFaceCodes: [] };
}
