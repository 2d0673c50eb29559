import {
  addVectors,
  areVectorsEqual,
  EPSILON,
  getAngleAbout,
  getCrossProduct,
  getDotProduct,
  getMeanVector,
  interpolateVectors,
  scaleVector,
  subtractVectors,
} from './vector';

/** Returns the area centroid of a possibly concave `polygon` whose plane has `normal`. */
export function getCentroid(polygon, normal) {
  const [apex] = polygon;
  let weightedSum = [0, 0, 0];
  let totalArea = 0;
  for (let index = 2; index < polygon.length; index++) {
    const first = subtractVectors(polygon[index - 1], apex);
    const second = subtractVectors(polygon[index], apex);
    const area = getDotProduct(getCrossProduct(first, second), normal);
    weightedSum = addVectors(weightedSum, scaleVector(addVectors(first, second), area / 3));
    totalArea += area;
  }
  return addVectors(apex, scaleVector(weightedSum, 1 / totalArea));
}

/**
 * Splits a convex `polygon` by the plane `dot(point, normal) = offset`. `above` and `below` are
 * null when empty; `boundary` lists the points on the plane.
 */
export function splitPolygon(polygon, normal, offset) {
  const [x, y, z] = normal;
  const epsilon = EPSILON;
  const distances = polygon.map((point) => point[0] * x + point[1] * y + point[2] * z - offset);
  const above = [];
  const below = [];
  const boundary = [];
  for (let index = 0; index < polygon.length; index++) {
    const nextIndex = (index + 1) % polygon.length;
    const distance = distances[index];
    const nextDistance = distances[nextIndex];
    if (distance >= -epsilon) above.push(polygon[index]);
    if (distance <= epsilon) below.push(polygon[index]);
    if (distance >= -epsilon && distance <= epsilon) {
      boundary.push(polygon[index]);
    } else if (distance > 0 ? nextDistance < -epsilon : nextDistance > epsilon) {
      const fraction = distance / (distance - nextDistance);
      const intersection = interpolateVectors(polygon[index], polygon[nextIndex], fraction);
      above.push(intersection);
      below.push(intersection);
      boundary.push(intersection);
    }
  }
  return {
    above: above.length > boundary.length ? above : null,
    below: below.length > boundary.length ? below : null,
    boundary,
  };
}

/** Returns the distinct `points` of a convex polygon, counter-clockwise about `normal`. */
function createConvexPolygon(points, normal) {
  const vertices = [];
  for (const point of points) {
    if (!vertices.some((vertex) => areVectorsEqual(vertex, point))) vertices.push(point);
  }
  const center = getMeanVector(vertices);
  const reference = subtractVectors(vertices[0], center);
  return vertices
    .map((vertex) => ({
      vertex,
      angle: getAngleAbout(normal, reference, subtractVectors(vertex, center)),
    }))
    .sort((a, b) => a.angle - b.angle)
    .map(({ vertex }) => vertex);
}

/** Like `splitPolygon` for a convex polyhedron, given as its `polygons`. Both parts are closed. */
export function splitPolyhedron(polygons, normal, offset) {
  const above = [];
  const below = [];
  const boundary = [];
  for (const polygon of polygons) {
    const parts = splitPolygon(polygon, normal, offset);
    if (parts.above) above.push(parts.above);
    if (parts.below) below.push(parts.below);
    boundary.push(...parts.boundary);
  }
  if (above.length === 0) return { above: null, below: polygons };
  if (below.length === 0) return { above: polygons, below: null };
  const cap = createConvexPolygon(boundary, normal);
  return { above: [...above, [...cap].reverse()], below: [...below, cap] };
}
