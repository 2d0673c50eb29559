import {
  addVectors,
  areVectorsEqual,
  getMeanVector,
  normalizeVector,
  rotateVector,
  subtractVectors,
} from './vector';

const ARC_SEGMENT_COUNT = 12;

/** Returns one kite per vertex, from the midpoints of its edges to the center of the face. */
function createKiteOutlines({ polygon, center }) {
  return polygon.map((vertex, index) => [
    vertex,
    getMeanVector([vertex, polygon[(index + 1) % polygon.length]]),
    center,
    getMeanVector([vertex, polygon.at(index - 1)]),
  ]);
}

/** Returns the counter-clockwise quarter circle about `center` from `start`, both ends included. */
function createArc(center, start, normal) {
  const radius = subtractVectors(start, center);
  return Array.from({ length: ARC_SEGMENT_COUNT + 1 }, (_, index) =>
    addVectors(center, rotateVector(radius, normal, (Math.PI / 2) * (index / ARC_SEGMENT_COUNT))),
  );
}

/** Returns the leaf of a square face, and the two concave corners that lie on `axes`. */
function createLeafOutlines({ polygon, normal }, axes) {
  const isFirstOnAxis = axes.some(({ direction }) =>
    areVectorsEqual(direction, normalizeVector(polygon[0])),
  );
  const [corner, leafEnd, oppositeCorner, oppositeLeafEnd] = isFirstOnAxis
    ? polygon
    : [...polygon.slice(1), polygon[0]];
  const farArc = createArc(corner, leafEnd, normal);
  const nearArc = createArc(oppositeCorner, oppositeLeafEnd, normal);
  return [
    [...farArc.slice(1), ...nearArc.slice(1)],
    [corner, ...[...nearArc].reverse()],
    [oppositeCorner, ...[...farArc].reverse()],
  ];
}

/** Sticker outlines that planes cannot cut, by `definition.outline`: `(face, axes) => polygons`. */
export const OUTLINE_FACTORIES = { kite: createKiteOutlines, leaf: createLeafOutlines };
