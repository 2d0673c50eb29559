import {
  addVectors,
  getDotProduct,
  normalizeVector,
  scaleVector,
  subtractVectors,
} from '../puzzles/geometry/vector';
import { getMainRotation } from './motions';

const MAX_RING_COUNT = 3;
const SIDE_MAX_COSINE = 0.95;
// Pieces of unequal depth, as on a Skewb, overlap; up to this excess is still one layer.
const LAYER_COUNT_TOLERANCE = 0.75;
const EPSILON = 1e-6;

/** Returns the stickers that go round the axis or, for a flat piece such as a dial, its body. */
function getSidePolygons(pieces, axis) {
  const polygons = [];
  const dotProduct = getDotProduct;
  for (const piece of pieces) {
    for (const { polygon, normal } of piece.stickers) {
      const cosine = dotProduct(normal, axis);
      if (cosine < SIDE_MAX_COSINE && cosine > -SIDE_MAX_COSINE) polygons.push(polygon);
    }
  }
  return polygons.length > 0 ? polygons : pieces.flatMap((piece) => piece.bodyPolygons);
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
 * between rings.
 */
export function measureTurnLayers(shape, motions) {
  const { axis: rotationAxis, angle, origin } = getMainRotation(motions);
  const axis = normalizeVector(rotationAxis);
  const pieces = motions[0].pieceIndices.map((index) => shape.pieces[index]);
  const sides = measureHeights(getSidePolygons(pieces, axis), axis);

  const minHeight = Math.min(...sides.map((side) => side.min));
  const depth = Math.max(...sides.map((side) => side.max)) - minHeight;
  const layerDepth = Math.max(EPSILON, ...sides.map((side) => side.max - side.min));
  const layerCount = Math.max(1, Math.ceil(depth / layerDepth - LAYER_COUNT_TOLERANCE));
  const ringCount = Math.min(layerCount, MAX_RING_COUNT);
  const margin = depth / layerCount / 2;
  const spacing = ringCount === 1 ? depth : (depth - 2 * margin) / (ringCount - 1);

  const axisBase = subtractVectors(origin, scaleVector(axis, getDotProduct(origin, axis)));
  const rings = Array.from({ length: ringCount }, (_, index) => {
    const height = minHeight + margin + index * spacing;
    const center = addVectors(axisBase, scaleVector(axis, height));
    return { center, radius: measureSectionRadius(sides, height, center) };
  });
  return { axis, angle, rings, spacing };
}
