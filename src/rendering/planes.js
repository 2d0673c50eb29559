import { getCrossProduct, getDotProduct, normalizeVector } from '../puzzles/geometry/vector';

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
