import { createCone } from './createShape';
import { addVectors, scaleVector, subtractVectors } from './vector';

// An Ivy is cut by spheres, so cones that reach its center would cross the stickers of a turning
// corner. Each piece is a shallow shell, over its share of a core that no sticker can touch.

/** The distance of a shell's apex from the center, relative to that of its corner or face. */
const APEX_SCALE = 0.7;
/** Below 1 / √3, which keeps the corners of the core under the nearest sticker. */
const CORE_SCALE = 0.57;

function createShell(polygon, apex) {
  const cone = createCone(polygon.map((vertex) => subtractVectors(vertex, apex)));
  return cone.map((side) => side.map((vertex) => addVectors(vertex, apex)));
}

function createBodyPolygons(stickers) {
  // The outline of a corner sticker starts at the corner of the cube.
  const [{ normal, polygon: firstPolygon }] = stickers;
  const apex = scaleVector(stickers.length === 1 ? normal : firstPolygon[0], APEX_SCALE);
  return stickers.flatMap(({ polygon }) => [
    ...createShell(polygon, apex),
    ...createCone(polygon.map((vertex) => scaleVector(vertex, CORE_SCALE))),
  ]);
}

/** Returns `shape` with bodies that stay clear of every sticker during a turn. */
export function createIvyShape(shape) {
  const pieces = shape.pieces.map(({ stickers }) => ({
    stickers,
    bodyPolygons: createBodyPolygons(stickers),
  }));
  return { ...shape, pieces };
}
