import { FACE_CODES, STICKERS_PER_FACE } from '../../solvers/cube/cubeLayout';
import { findAssembledStickers, findLegalStickers } from './assignPieces';
import { calibrateReadings } from './calibrateReadings';
import { findLayout, listFaceOrders, SCANNED_FACE_ORDER } from './findLayout';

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

/** Returns true if more than nine stickers can only have one color, which no layout mends. */
function hasExcessColor(plausibleCosts) {
  const clearCosts = plausibleCosts.filter((costs) => costs.filter(Number.isFinite).length === 1);
  return FACE_CODES.some(
    (_, color) =>
      clearCosts.filter((costs) => Number.isFinite(costs[color])).length > STICKERS_PER_FACE,
  );
}

function findMovedLayout(plausibleCosts) {
  if (hasExcessColor(plausibleCosts)) return null;
  return (
    findLayout(plausibleCosts, [SCANNED_FACE_ORDER], findLegalStickers) ??
    findLayout(plausibleCosts, [SCANNED_FACE_ORDER], findAssembledStickers) ??
    findLayout(plausibleCosts, listFaceOrders(), findLegalStickers)
  );
}

function describeLayout(readings, { faceOrder, turnCounts, sourceIndices, stickers }) {
  const movedReadings = sourceIndices.map((index) => readings[index]);
  return {
    ...mergeReadings(movedReadings, stickers),
    rotatedFaceCodes: faceOrder
      .filter((_, position) => turnCounts[position] > 0)
      .map((faceIndex) => FACE_CODES[faceIndex]),
    isReordered: faceOrder.some((faceIndex, position) => faceIndex !== position),
  };
}

/**
 * Classifies 54 `[r, g, b]` samples in URFDLB order. `stickers[i]` is the letter of the scanned face
 * whose center matches sticker i; `corrections` fixes that letter by sample index.
 *
 * The result is the cube nearest to the samples that contradicts no clear reading, and the first of:
 * 1. a legal cube, with the faces as scanned;
 * 2. the only legal cube that rotating the `rotatedFaceCodes` gives;
 * 3. likewise the only cube of real pieces, so that validation reports a twisted corner;
 * 4. the only legal cube with the faces in any order (`isReordered`), as for another color scheme;
 * 5. the stickers as read.
 */
export function classifyStickers(rgbSamples, corrections = {}) {
  if (rgbSamples.length !== STICKER_COUNT) {
    throw new RangeError(
      `rgbSamples must have ${STICKER_COUNT} items, received ${rgbSamples.length}`,
    );
  }
  const readings = calibrateReadings(rgbSamples, corrections);
  const plausibleCosts = readings.map(getPlausibleCosts);
  const describeScannedLayout = (stickers) => ({
    ...mergeReadings(readings, stickers),
    rotatedFaceCodes: [],
    isReordered: false,
  });

  const legalStickers = findLegalStickers(plausibleCosts);
  if (legalStickers) return describeScannedLayout(legalStickers);

  const layout = findMovedLayout(plausibleCosts);
  if (layout) return describeLayout(readings, layout);

  return describeScannedLayout(findAssembledStickers(readings.map(({ costs }) => costs)));
}
