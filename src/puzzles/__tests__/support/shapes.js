import { addVectors, getMeanVector, rotateVector, subtractVectors } from '../../geometry/vector';

// Keeps a floating-point error from deciding how an exact half is rounded.
const ROUNDING_BIAS = 1e-6;

function movePoint(point, motion) {
  return (motion?.rotations ?? []).reduce(
    (current, { axis, angle, origin = [0, 0, 0] }) =>
      addVectors(origin, rotateVector(subtractVectors(current, origin), axis, angle)),
    point,
  );
}

/** Returns "color at x,y,z" for each sticker of `pieces` after `motions`, in a canonical order. */
export function listStickerPositions(pieces, motions = []) {
  return pieces
    .flatMap(({ stickers }, pieceIndex) => {
      const motion = motions.find(({ pieceIndices }) => pieceIndices.includes(pieceIndex));
      return stickers.map(({ index, color, polygon }) => {
        const center = movePoint(getMeanVector(polygon), motion);
        return `${color ?? index} at ${center.map((value) => Math.round(value * 1000 + ROUNDING_BIAS))}`;
      });
    })
    .sort();
}
