import { getPieceOutline, getSlotPoint } from '../../puzzles/square-one/outlines';

// The top is seen from above, with the front nearest to the user. The bottom is seen from below
// with the front at the top, which puts its first slot five slots further round.
const SLOT_OFFSETS = { top: 0, bottom: 5 };

/** The part of a piece's length that its top or bottom color covers. Its sides fill the rest. */
const CAP_RATIO = 0.72;

/** Returns `{ outline, stickers }` of `piece` at `slot`. A sticker is `{ code, polygon }`. */
export function createPieceDrawing(piece, { layerName, slot }, toView) {
  const { points, sideCodes } = getPieceOutline(piece, slot + SLOT_OFFSETS[layerName]);
  const outline = points.map(toView);
  const cap = points.map(([x, y]) => toView([x * CAP_RATIO, y * CAP_RATIO]));
  const sides = sideCodes.flatMap((code, index) =>
    code ? { code, polygon: [cap[index], outline[index], outline[index + 1], cap[index + 1]] } : [],
  );
  return { outline, stickers: [{ code: piece[0], polygon: cap }, ...sides] };
}

/** Returns the drawing functions of a layer whose circle of `radius` fills a square of `size`. */
export function createLayerLayout(layerName, size, radius) {
  const scale = size / (2 * radius);
  const toView = ([x, y]) => [size / 2 + x * scale, size / 2 - y * scale];
  const getPoint = (slot, distance) =>
    toView(getSlotPoint(slot + SLOT_OFFSETS[layerName], distance));
  return {
    scale,
    getPoint,
    getSlotOutline: (slot) => [toView([0, 0]), getPoint(slot + 1), getPoint(slot)],
    drawPiece: ({ piece, slot }) => createPieceDrawing(piece, { layerName, slot }, toView),
  };
}
