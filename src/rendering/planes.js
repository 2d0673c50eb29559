import { getCrossProduct, getDotProduct, normalizeVector } from '../puzzles/geometry/vector';
import { createStickerCorners, measurePolygon, getDefaultInset } from './polygons';

// Keeps the gap around a very large sticker in proportion. A part of the shape's radius.
const MAX_INSET_RATIO = 0.03;
const EPSILON = 1e-6;
const CONVEXITY_TOLERANCE = 1e-9;

/** Returns the unit normal of a counter-clockwise polygon, convex or not (Newell's method). */
export function getPolygonNormal(polygon) {
  let x = 0;
  let y = 0;
  let z = 0;
  for (let index = 0; index < polygon.length; index++) {
    const start = polygon[index];
    const end = polygon[(index + 1) % polygon.length];
    x += (start[1] - end[1]) * (start[2] + end[2]);
    y += (start[2] - end[2]) * (start[0] + end[0]);
    z += (start[0] - end[0]) * (start[1] + end[1]);
  }
  return normalizeVector([x, y, z]);
}

/** Tests whether a polygon that is counter-clockwise about `normal` has no reflex vertex. */
export function isConvex(polygon, normal) {
  const count = polygon.length;
  for (let index = 0; index < count; index++) {
    const a = polygon[index];
    const b = polygon[(index + 1) % count];
    const c = polygon[(index + 2) % count];
    const ux = b[0] - a[0];
    const uy = b[1] - a[1];
    const uz = b[2] - a[2];
    const vx = c[0] - b[0];
    const vy = c[1] - b[1];
    const vz = c[2] - b[2];
    const turn =
      normal[0] * (uy * vz - uz * vy) +
      normal[1] * (uz * vx - ux * vz) +
      normal[2] * (ux * vy - uy * vx);
    if (turn < -CONVEXITY_TOLERANCE) return false;
  }
  return true;
}

/**
 * Returns a 3D polygon as 2D `points` of the same winding, and `toSpace`, which maps a 2D point
 * back to 3D, `elevation` above the polygon's plane.
 */
export function flattenPolygon(polygon, normal, elevation = 0) {
  const u = normalizeVector(
    getCrossProduct(Math.abs(normal[1]) < 0.9 ? [0, 1, 0] : [1, 0, 0], normal),
  );
  const v = getCrossProduct(normal, u);
  const offset = getDotProduct(polygon[0], normal) + elevation;
  return {
    points: polygon.map((vertex) => [getDotProduct(vertex, u), getDotProduct(vertex, v)]),
    toSpace: (point) => [
      u[0] * point[0] + v[0] * point[1] + normal[0] * offset,
      u[1] * point[0] + v[1] * point[1] + normal[1] * offset,
      u[2] * point[0] + v[2] * point[1] + normal[2] * offset,
    ],
  };
}

/**
 * Returns a sticker of `shape` inset and rounded in its own plane: `corners` and `center` in 2D,
 * `inradius`, and `toSpace` as in `flattenPolygon`. The shape's optional
 * `stickerInset` and `stickerCornerRatio` override the defaults.
 */
export function createStickerOutline({ polygon, normal }, shape, elevation) {
  const { points, toSpace } = flattenPolygon(polygon, normal, elevation);
  const { center, inradius } = measurePolygon(points);
  const inset =
    shape.stickerInset ?? Math.min(getDefaultInset(inradius), MAX_INSET_RATIO * shape.radius);
  const corners = createStickerCorners(points, inset, shape.stickerCornerRatio);
  return { corners, center, inradius, toSpace };
}

function findPlane(planes, normal) {
  for (let index = 0; index < planes.length; index++) {
    const other = planes[index].normal;
    const cosine = other[0] * normal[0] + other[1] * normal[1] + other[2] * normal[2];
    if (cosine > 1 - EPSILON) return planes[index];
  }
  return null;
}

/** Returns `{ normal, minOffset, maxOffset, meanOffset }` for each distinct normal of `stickers`. */
export function getStickerPlanes(stickers) {
  const planes = [];
  for (let index = 0; index < stickers.length; index++) {
    const { polygon, normal } = stickers[index];
    const offset =
      polygon[0][0] * normal[0] + polygon[0][1] * normal[1] + polygon[0][2] * normal[2];
    const plane = findPlane(planes, normal);
    if (!plane) {
      planes.push({ normal, minOffset: offset, maxOffset: offset, meanOffset: offset, count: 1 });
      continue;
    }
    if (offset < plane.minOffset) plane.minOffset = offset;
    if (offset > plane.maxOffset) plane.maxOffset = offset;
    plane.count++;
    plane.meanOffset += (offset - plane.meanOffset) / plane.count;
  }
  return planes;
}
