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

/** Returns the stickers of `pieces` that go round `axis` rather than face along it. */
function getSideStickers(pieces, [axisX, axisY, axisZ]) {
  const stickers = [];
  for (const piece of pieces) {
    for (const sticker of piece.stickers) {
      const { normal } = sticker;
      const cosine = normal[0] * axisX + normal[1] * axisY + normal[2] * axisZ;
      if (cosine < SIDE_MAX_COSINE && cosine > -SIDE_MAX_COSINE) stickers.push(sticker);
    }
  }
  return stickers;
}

/** Returns each polygon with the heights of its vertices along `axis`. */
function measureHeights(polygons, [axisX, axisY, axisZ]) {
  return polygons.map((polygon) => {
    const heights = [];
    let min = Infinity;
    let max = -Infinity;
    for (let index = 0; index < polygon.length; index++) {
      const vertex = polygon[index];
      const height = vertex[0] * axisX + vertex[1] * axisY + vertex[2] * axisZ;
      heights.push(height);
      if (height < min) min = height;
      if (height > max) max = height;
    }
    return { polygon, heights, min, max };
  });
}

/** Returns the distance from `center` to the farthest point of the cross-section at `height`. */
function measureSectionRadius(sides, height, center) {
  let maxSquaredDistance = 0;
  for (const { polygon, heights, min, max } of sides) {
    if (min > height + EPSILON || max < height - EPSILON) continue;
    for (let index = 0; index < polygon.length; index++) {
      const nextIndex = (index + 1) % polygon.length;
      const startOffset = heights[index] - height;
      const endOffset = heights[nextIndex] - height;
      if (startOffset * endOffset > EPSILON * EPSILON) continue;
      const fraction = startOffset / (startOffset - endOffset || 1);
      const start = polygon[index];
      const end = polygon[nextIndex];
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
 * `arrowOffset` is the vector from its axis to the middle of its arrow.
 */
export function measureTurnLayers(shape, motions) {
  const { axis: rotationAxis, angle, origin } = getMainRotation(motions);
  const axis = normalizeVector(rotationAxis);
  const { pieceIndices, arrowOffset } = motions[0];
  const pieces = pieceIndices.map((index) => shape.pieces[index]);
  const sideStickers = getSideStickers(pieces, axis);
  // A flat piece, such as a clock's hand, has no side stickers.
  const polygons =
    sideStickers.length > 0
      ? sideStickers.map((sticker) => sticker.polygon)
      : pieces.flatMap((piece) => piece.bodyPolygons);
  const sides = measureHeights(polygons, axis);

  const minHeight = Math.min(...sides.map((side) => side.min));
  const depth = Math.max(...sides.map((side) => side.max)) - minHeight;
  const layerDepth = Math.max(EPSILON, ...sides.map((side) => side.max - side.min));
  const layerCount = Math.max(1, Math.ceil(depth / layerDepth - LAYER_COUNT_TOLERANCE));
  const ringCount = Math.min(layerCount, MAX_RING_COUNT);
  const margin = depth / layerCount / 2;
  const ringSpacing = ringCount === 1 ? depth : (depth - 2 * margin) / (ringCount - 1);
  const spacing = arrowOffset ? getLength(arrowOffset) : ringSpacing;

  const axisBase = subtractVectors(origin, scaleVector(axis, getDotProduct(origin, axis)));
  const rings = Array.from({ length: ringCount }, (_, index) => {
    const height = minHeight + margin + index * ringSpacing;
    const center = addVectors(axisBase, scaleVector(axis, height));
    return { center, radius: measureSectionRadius(sides, height, center) };
  });
  return { axis, angle, rings, spacing, arrowOffset, sidePlanes: getStickerPlanes(sideStickers) };
}
