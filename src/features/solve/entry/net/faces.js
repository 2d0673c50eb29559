/** Returns the face at `faceIndex` in the order of entry. */
export function getFace({ geometry }, faceIndex) {
  return geometry.facesByCode[geometry.entryOrder[faceIndex]];
}

export function describeFacePosition(puzzle, faceIndex) {
  return `Face ${faceIndex + 1} of ${puzzle.geometry.entryOrder.length}`;
}

/** Returns the first face with one of `stickerIndices`, searching cyclically from `startFaceIndex`. */
export function findFaceIndex({ geometry }, stickerIndices, startFaceIndex) {
  const { entryOrder, stickers } = geometry;
  const faceCodes = new Set(stickerIndices.map((index) => stickers[index].faceCode));
  const faceIndices = entryOrder.map((_, offset) => (startFaceIndex + offset) % entryOrder.length);
  return faceIndices.find((faceIndex) => faceCodes.has(entryOrder[faceIndex])) ?? startFaceIndex;
}
