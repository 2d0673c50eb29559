export function paintStickers(state, stickerIndices, colorCode) {
  if (stickerIndices.length === 0) return state;
  const stickers = [...state.stickers];
  for (const index of stickerIndices) stickers[index] = colorCode;
  return { ...state, stickers };
}

/** Returns the blank stickers of `face`, or all but its fixed centre when none is blank. */
export function getFillIndices(state, face) {
  const blankIndices = face.stickerIndices.filter((index) => state.stickers[index] === null);
  if (blankIndices.length > 0) return blankIndices;
  return face.stickerIndices.filter((index) => index !== face.centerStickerIndex);
}

export function countColor(state, colorCode) {
  return state.stickers.filter((code) => code === colorCode).length;
}
