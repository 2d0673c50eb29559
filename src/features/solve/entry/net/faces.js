// The steps of an entry are its faces. A puzzle that `hasTilts` has one more step after them.

export function getStepCount({ entryStepCount, geometry }) {
  return entryStepCount ?? geometry.entryOrder.length;
}

export function isTiltStep({ geometry }, faceIndex) {
  return faceIndex === geometry.entryOrder.length;
}

/** Returns the face at `faceIndex` in the order of entry. The tilt step shows the first face. */
export function getFace({ geometry }, faceIndex) {
  return geometry.facesByCode[geometry.entryOrder[faceIndex % geometry.entryOrder.length]];
}

export function describeFacePosition(puzzle, faceIndex) {
  if (isTiltStep(puzzle, faceIndex)) return 'Gear tilts';
  return `Face ${faceIndex + 1} of ${puzzle.geometry.entryOrder.length}`;
}

/** Returns the first step with one of `stickerIndices`, searching cyclically from `startFaceIndex`. */
export function findFaceIndex(puzzle, stickerIndices, startFaceIndex) {
  const { entryOrder, stickers } = puzzle.geometry;
  const getStepIndex = ({ isDerived, faceCode }) =>
    isDerived ? entryOrder.length : entryOrder.indexOf(faceCode);
  const matchingSteps = new Set(stickerIndices.map((index) => getStepIndex(stickers[index])));
  const stepCount = getStepCount(puzzle);
  const steps = Array.from({ length: stepCount }, (_, i) => (startFaceIndex + i) % stepCount);
  return steps.find((stepIndex) => matchingSteps.has(stepIndex)) ?? startFaceIndex;
}
