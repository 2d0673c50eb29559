import {
  addVectors,
  getDotProduct,
  getLength,
  normalizeVector,
  scaleVector,
  subtractVectors,
} from '../puzzles/geometry/vector';
import { getMainRotation } from './motions';
import { getStickerPlanes } from './planes';

const MAX_RING_COUNT = 3;
const SIDE_MAX_COSINE = 0.95;
// Pieces of unequal depth, as on a Skewb, overlap; up to this excess is still one layer.
const LAYER_COUNT_TOLERANCE = 0.75;
const EPSILON = 1e-6;

// A whole-cube rotation of a 7x7 passes 294 stickers through these loops within one frame, so they
// use indices and allocate little: iterators and destructuring are slow on Hermes.

/** Returns the stickers of `pieces` that go round `axis` rather than face along it. */
function getSideStickers(pieces, [axisX, axisY, axisZ]) {
  const sideStickers = [];
  for (let pieceIndex = 0; pieceIndex < pieces.length; pieceIndex++) {
    const { stickers } = pieces[pieceIndex];
    for (let index = 0; index < stickers.length; index++) {
      const { normal } = stickers[index];
      const cosine = normal[0] * axisX + normal[1] * axisY + normal[2] * axisZ;
      if (cosine < SIDE_MAX_COSINE && cosine > -SIDE_MAX_COSINE) sideStickers.push(stickers[index]);
    }
  }
  return sideStickers;
}

/**
 * Returns `sides`, each polygon with its `min` and `max` height along `axis`, and over all of them
 * `minHeight`, `maxHeight`, the `meanHeight` of their middles and the `maxSideDepth` of one.
 */
function measureSides(polygons, [axisX, axisY, axisZ]) {
  let minHeight = Infinity;
  let maxHeight = -Infinity;
  let heightSum = 0;
  let maxSideDepth = EPSILON;
  const sides = polygons.map((polygon) => {
    let min = Infinity;
    let max = -Infinity;
    for (let index = 0; index < polygon.length; index++) {
      const vertex = polygon[index];
      const height = vertex[0] * axisX + vertex[1] * axisY + vertex[2] * axisZ;
      if (height < min) min = height;
      if (height > max) max = height;
    }
    if (min < minHeight) minHeight = min;
    if (max > maxHeight) maxHeight = max;
    if (max - min > maxSideDepth) maxSideDepth = max - min;
    heightSum += (min + max) / 2;
    return { polygon, min, max };
  });
  return { sides, minHeight, maxHeight, meanHeight: heightSum / sides.length, maxSideDepth };
}

/** Returns the distance from `center` to the farthest point of the cross-section through it. */
function measureSectionRadius(sides, axis, center) {
  const [axisX, axisY, axisZ] = axis;
  const height = getDotProduct(center, axis);
  let maxSquaredDistance = 0;
  for (let sideIndex = 0; sideIndex < sides.length; sideIndex++) {
    const { polygon, min, max } = sides[sideIndex];
    if (min > height + EPSILON || max < height - EPSILON) continue;
    for (let index = 0; index < polygon.length; index++) {
      const start = polygon[index];
      const end = polygon[(index + 1) % polygon.length];
      const startOffset = start[0] * axisX + start[1] * axisY + start[2] * axisZ - height;
      const endOffset = end[0] * axisX + end[1] * axisY + end[2] * axisZ - height;
      if (startOffset * endOffset > EPSILON * EPSILON) continue;
      const fraction = startOffset / (startOffset - endOffset || 1);
      const x = start[0] + (end[0] - start[0]) * fraction - center[0];
      const y = start[1] + (end[1] - start[1]) * fraction - center[1];
      const z = start[2] + (end[2] - start[2]) * fraction - center[2];
      const squaredDistance = x * x + y * y + z * z;
      if (squaredDistance > maxSquaredDistance) maxSquaredDistance = squaredDistance;
    }
  }
  return Math.sqrt(maxSquaredDistance);
}

/**
 * Describes a move as a unit `axis`, an `angle`, and one ring `{ center, radius }` around each
 * turning layer, or three spread across the layers if there are more. `spacing` is the distance
 * between rings; `sidePlanes` are the planes of the layers' outer sides. A motion's optional
 * `arrowOffset` is the vector from its axis to the middle of its arrow, and its optional
 * `arrowRing` replaces the measured rings.
 */
export function measureTurnLayers(shape, motions) {
  const { axis: rotationAxis, angle, origin } = getMainRotation(motions);
  const axis = normalizeVector(rotationAxis);
  const { pieceIndices, arrowOffset, arrowRing } = motions[0];
  if (arrowRing) {
    return { axis, angle, rings: [arrowRing], spacing: arrowRing.radius, sidePlanes: [] };
  }
  const pieces = pieceIndices.map((index) => shape.pieces[index]);
  const sideStickers = getSideStickers(pieces, axis);
  // A flat piece, such as a clock's hand, has no side stickers.
  const polygons =
    sideStickers.length > 0
      ? sideStickers.map((sticker) => sticker.polygon)
      : pieces.flatMap((piece) => piece.bodyPolygons);
  const { sides, minHeight, maxHeight, meanHeight, maxSideDepth } = measureSides(polygons, axis);

  const depth = maxHeight - minHeight;
  const layerCount = Math.max(1, Math.ceil(depth / maxSideDepth - LAYER_COUNT_TOLERANCE));
  const ringCount = Math.min(layerCount, MAX_RING_COUNT);
  const margin = depth / layerCount / 2;
  const ringSpacing = ringCount === 1 ? depth : (depth - 2 * margin) / (ringCount - 1);
  const spacing = arrowOffset ? getLength(arrowOffset) : ringSpacing;

  const axisBase = subtractVectors(origin, scaleVector(axis, getDotProduct(origin, axis)));
  const rings = Array.from({ length: ringCount }, (_, index) => {
    // The mean keeps a single ring on the layer when a few pieces stand far out of it.
    const height = ringCount === 1 ? meanHeight : minHeight + margin + index * ringSpacing;
    const center = addVectors(axisBase, scaleVector(axis, height));
    return { center, radius: measureSectionRadius(sides, axis, center) };
  });
  return { axis, angle, rings, spacing, arrowOffset, sidePlanes: getStickerPlanes(sideStickers) };
}
