import { groupItems } from '../../../../puzzles/arrays';

export function paintStickers(state, stickerIndices, colorCode) {
  const stickers = [...state.stickers];
  for (const index of stickerIndices) stickers[index] = colorCode;
  return { ...state, stickers };
}

/** Like `paintStickers`, but also updates the stickers that `puzzle` derives from those painted. */
export function paintEntry(puzzle, state, stickerIndices, colorCode) {
  if (stickerIndices.length === 0) return state;
  return (puzzle.paintStickers ?? paintStickers)(state, stickerIndices, colorCode);
}

/** Returns those of `stickerIndices` that the user paints. */
export function listPaintableIndices(geometry, stickerIndices) {
  return stickerIndices.filter((index) => !geometry.stickers[index].isDerived);
}

/** Returns the blank stickers of `face`, or all but its fixed centre when none is blank. */
export function getFillIndices(geometry, state, face) {
  const indices = listPaintableIndices(geometry, face.stickerIndices);
  const blankIndices = indices.filter((index) => state.stickers[index] === null);
  if (blankIndices.length > 0) return blankIndices;
  return indices.filter((index) => index !== face.centerStickerIndex);
}

export function countColor({ geometry }, state, colorCode) {
  return state.stickers.filter(
    (code, index) => code === colorCode && !geometry.stickers[index].isDerived,
  ).length;
}

/**
 * Returns how many stickers have `colorCode` on a valid puzzle. Where faces differ in size, that is
 * the size of the faces that hold most of its stickers, because makers arrange colors differently.
 */
export function getExpectedCount({ geometry }, state, colorCode) {
  const getFaceSize = (face) => listPaintableIndices(geometry, face.stickerIndices).length;
  const sizes = geometry.faces.flatMap((face) => {
    const size = getFaceSize(face);
    return face.stickerIndices.filter((i) => state.stickers[i] === colorCode).map(() => size);
  });
  const [largestGroup] = [...groupItems(sizes, (size) => size).values()].sort(
    (first, second) => second.length - first.length,
  );
  return largestGroup?.[0] ?? getFaceSize(geometry.facesByCode[colorCode]);
}
