import {
  addVectors,
  getCrossProduct,
  getDotProduct,
  getLength,
  normalizeVector,
  scaleVector,
  subtractVectors,
} from '../puzzles/geometry/vector';
import { applyRotation, invertRotation } from './quaternions';
import { createProjection, SPHERE_RATIO } from './projection';
import { appendDisc, appendRibbon } from './strokes';

const DEGREE = Math.PI / 180;
const DOUBLE_HEAD_MIN_ANGLE = 135 * DEGREE;
const MIN_SWEEP = 55 * DEGREE;
const MAX_SWEEP = 135 * DEGREE;
const SWEEP_TO_ANGLE_RATIO = 1.25;
const ARC_SEGMENT_COUNT = 20;
// A higher exponent follows the corners between a layer's sides more tightly.
const CORNER_EXPONENT = 6;
// Inradius over circumradius. A square has 0.707; a narrower section gets a circular arc.
const MIN_SECTION_ROUNDNESS = 0.68;
const CIRCLE_TO_RING_RATIO = 0.8;
// Leaves room for the head around a small tip. A part of the shape's radius.
const MIN_ARC_RADIUS = 0.24;
// Makes the top the viewer's side of a layer that is seen along its axis.
const UPWARD_BIAS = 0.02;

// The shaft's width is a part of the view's side; the other sizes are multiples of that width.
const MIN_SHAFT_WIDTH = 0.016;
const MAX_SHAFT_WIDTH = 0.027;
const SHAFT_TO_SPACING_RATIO = 0.2;
const OUTLINE_WIDTH = 0.36;
const HEAD_LENGTH = 2.9;
const HEAD_HALF_WIDTH = 1.6;
const HEAD_SPACING = 2.7;

/**
 * Returns a function from a direction to the arc's distance from the centre of `ring`. That is a
 * smooth minimum over the side planes, so the arc lies on the stickers and rounds the corners.
 */
function createArcDistanceGetter(ring, { axis, sidePlanes, arrowOffset }, minDistance) {
  if (arrowOffset) return () => getLength(arrowOffset);
  const sides = sidePlanes.map(({ normal, maxOffset }) => ({
    normal,
    clearance: maxOffset - getDotProduct(normal, ring.center),
  }));
  const inradius = Math.min(
    ...sides.map(({ normal, clearance }) => clearance / getLength(getCrossProduct(normal, axis))),
  );
  if (inradius < Math.max(minDistance, MIN_SECTION_ROUNDNESS * ring.radius)) {
    return () => Math.max(minDistance, CIRCLE_TO_RING_RATIO * ring.radius);
  }
  return (direction) => {
    let sum = 0;
    for (const { normal, clearance } of sides) {
      const slope = getDotProduct(normal, direction);
      if (slope > 0) sum += (slope / clearance) ** CORNER_EXPONENT;
    }
    return Math.min(ring.radius, sum ** (-1 / CORNER_EXPONENT));
  };
}

/**
 * Returns one arc per ring of `layers` (see turnLayers.js), from tail to tip, on the side that
 * faces the viewer. Points are in a view of side 1.
 */
export function getArrowArcs(layers, { radius, orientation }) {
  const { axis, angle, rings, arrowOffset } = layers;
  const { projectPoint } = createProjection({ width: 1, height: 1, radius, orientation });
  const toViewer = applyRotation(invertRotation(orientation), [0, UPWARD_BIAS, 1]);
  const front = normalizeVector(
    arrowOffset ?? subtractVectors(toViewer, scaleVector(axis, getDotProduct(toViewer, axis))),
  );
  const forward = scaleVector(getCrossProduct(axis, front), Math.sign(angle));
  const sweep = Math.min(MAX_SWEEP, Math.max(MIN_SWEEP, Math.abs(angle) * SWEEP_TO_ANGLE_RATIO));

  const directions = Array.from({ length: ARC_SEGMENT_COUNT + 1 }, (_, index) => {
    const arcAngle = sweep * (index / ARC_SEGMENT_COUNT - 0.5);
    return addVectors(
      scaleVector(front, Math.cos(arcAngle)),
      scaleVector(forward, Math.sin(arcAngle)),
    );
  });
  return rings.map((ring) => {
    const getDistance = createArcDistanceGetter(ring, layers, MIN_ARC_RADIUS * radius);
    return directions.map((direction) =>
      projectPoint(addVectors(ring.center, scaleVector(direction, getDistance(direction)))),
    );
  });
}

/** A half turn, or a double step of a Megaminx, has two heads. */
function getHeadCount(angle) {
  return Math.abs(angle) > DOUBLE_HEAD_MIN_ANGLE ? 2 : 1;
}

/** Returns `points` without their last `length`, keeping at least part of the first segment. */
function trimCurve(points, length) {
  let remainingLength = length;
  for (let index = points.length - 1; index > 0; index--) {
    const start = points[index - 1];
    const end = points[index];
    const segmentLength = Math.hypot(end[0] - start[0], end[1] - start[1]);
    if (segmentLength > remainingLength) {
      const fraction = remainingLength / segmentLength;
      const cut = [
        end[0] + (start[0] - end[0]) * fraction,
        end[1] + (start[1] - end[1]) * fraction,
      ];
      return [...points.slice(0, index), cut];
    }
    remainingLength -= segmentLength;
  }
  return points.slice(0, 2);
}

/** Returns the triangle whose tip is the last point of `curve`. */
function createHead(curve, shaftWidth) {
  const tip = curve[curve.length - 1];
  const [baseX, baseY] = trimCurve(curve, HEAD_LENGTH * shaftWidth).pop();
  const sideX = ((baseY - tip[1]) * HEAD_HALF_WIDTH) / HEAD_LENGTH;
  const sideY = ((tip[0] - baseX) * HEAD_HALF_WIDTH) / HEAD_LENGTH;
  return [tip, [baseX + sideX, baseY + sideY], [baseX - sideX, baseY - sideY]];
}

/** Appends the arrow's triangles, grown by `margin` on every side. */
function appendArrow(vertices, { shaft, heads, shaftWidth }, margin, z) {
  appendRibbon(vertices, shaft, shaftWidth + 2 * margin, z);
  appendDisc(vertices, shaft[0], shaftWidth / 2 + margin, z);
  for (const head of heads) {
    head.forEach((corner) => vertices.push(corner[0], corner[1], z));
    if (margin === 0) continue;
    head.forEach((corner, index) => {
      appendDisc(vertices, corner, margin, z);
      appendRibbon(vertices, [corner, head[(index + 1) % head.length]], 2 * margin, z);
    });
  }
}

/** Returns triangles as x, y, z triples: first the outlines (z = 0), then the fills (z = 1). */
export function createArrowVertices(layers, view) {
  const spacingOnScreen = (layers.spacing / view.radius) * SPHERE_RATIO;
  const shaftWidth = Math.min(
    MAX_SHAFT_WIDTH,
    Math.max(MIN_SHAFT_WIDTH, spacingOnScreen * SHAFT_TO_SPACING_RATIO),
  );
  const arrows = getArrowArcs(layers, view).map((arc) => ({
    shaftWidth,
    shaft: trimCurve(arc, (HEAD_LENGTH - 0.5) * shaftWidth),
    heads: Array.from({ length: getHeadCount(layers.angle) }, (_, index) =>
      createHead(trimCurve(arc, index * HEAD_SPACING * shaftWidth), shaftWidth),
    ),
  }));

  const vertices = [];
  arrows.forEach((arrow) => appendArrow(vertices, arrow, OUTLINE_WIDTH * shaftWidth, 0));
  arrows.forEach((arrow) => appendArrow(vertices, arrow, 0, 1));
  return vertices;
}
