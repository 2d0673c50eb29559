import { clampValue } from '../../puzzles/clampValue';
import {
  addVectors,
  getDotProduct,
  getLength,
  scaleVector,
  subtractVectors,
} from '../../puzzles/geometry/vector';
import { containsPoint } from '../../rendering/polygons';

function findNearest(items, measureDistance) {
  const distances = items.map(measureDistance);
  return items[distances.indexOf(Math.min(...distances))];
}

function measureViewDistance(a, b) {
  return Math.hypot(a[0] - b[0], a[1] - b[1]);
}

function clampToSegment([x, y], [startX, startY], [endX, endY]) {
  const [dx, dy] = [endX - startX, endY - startY];
  const fraction = ((x - startX) * dx + (y - startY) * dy) / (dx * dx + dy * dy);
  const clampedFraction = clampValue(fraction, 0, 1);
  return [startX + dx * clampedFraction, startY + dy * clampedFraction];
}

function clampToOutline(point, outline) {
  if (containsPoint(outline, point)) return point;
  const edgePoints = outline.map((start, index) =>
    clampToSegment(point, start, outline[(index + 1) % outline.length]),
  );
  return findNearest(edgePoints, (edgePoint) => measureViewDistance(point, edgePoint));
}

/** Returns the distance of `position` above the plane of `face`; it is negative below it. */
function measureHeight(position, face) {
  return getDotProduct(subtractVectors(position, face.polygon[0]), face.normal);
}

function intersectFace({ origin, direction }, face) {
  const distance = -measureHeight(origin, face) / getDotProduct(direction, face.normal);
  return addVectors(origin, scaleVector(direction, distance));
}

export function listVisibleFaces(geometry, projection) {
  return geometry.faces.filter((face) => measureHeight(projection.cameraPosition, face) > 0);
}

/**
 * Returns the index of the visible sticker under the view point `point`, or of the nearest one
 * within `margin` points. Returns null for a point on the background.
 */
export function pickSticker(geometry, projection, point, margin) {
  const candidates = listVisibleFaces(geometry, projection).map((face) => {
    const viewPoint = clampToOutline(point, face.polygon.map(projection.projectPoint));
    return { face, viewPoint, distance: measureViewDistance(point, viewPoint) };
  });
  const { face, viewPoint, distance } = findNearest(candidates, (item) => item.distance);
  if (distance > margin) return null;

  const position = intersectFace(projection.castRay(viewPoint), face);
  return findNearest(face.stickerIndices, (index) =>
    getLength(subtractVectors(geometry.stickers[index].center, position)),
  );
}
