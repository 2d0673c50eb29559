import { clampValue } from '../puzzles/clampValue';
import {
  addVectors,
  EPSILON,
  getCrossProduct,
  getDotProduct,
  getLength,
  normalizeVector,
  scaleVector,
  subtractVectors,
} from '../puzzles/geometry/vector';
import { createStickerCorners, flattenCorners } from './polygons';
import { applyRotation, invertRotation } from './quaternions';
import { createProjection, SPHERE_RATIO } from './projection';
import { appendConvexPolygon, appendDisc, appendRibbon } from './strokes';

const DEGREE = Math.PI / 180;
const DOUBLE_HEAD_MIN_ANGLE = 135 * DEGREE;
const MIN_SWEEP = 55 * DEGREE;
const MAX_SWEEP = 135 * DEGREE;
const SWEEP_TO_ANGLE_RATIO = 1.25;
const ARC_SEGMENT_COUNT = 20;
// A higher exponent follows the corners between a layer's sides more tightly.
const CORNER_EXPONENT = 6;
// Inradius over circumradius. A narrower section, such as a flat Clock's, gets a circular arc.
const MIN_TAPERED_ROUNDNESS = 0.68;
const MIN_PRISM_ROUNDNESS = 0.33;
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
const HEAD_CORNER_RATIO = 0.8;
const HEAD_CORNER_SEGMENT_COUNT = 3;

// A head points along x, with its tip at the origin.
const HEAD_POLYGON = [
  [0, 0],
  [-HEAD_LENGTH, HEAD_HALF_WIDTH],
  [-HEAD_LENGTH, -HEAD_HALF_WIDTH],
];
const OUTLINE_PASS = {
  width: 1 + 2 * OUTLINE_WIDTH,
  headPolygon: flattenCorners(
    createStickerCorners(HEAD_POLYGON, -OUTLINE_WIDTH, HEAD_CORNER_RATIO),
    HEAD_CORNER_SEGMENT_COUNT,
  ),
  z: 0,
};
const FILL_PASS = { width: 1, headPolygon: HEAD_POLYGON, z: 1 };

/**
 * Returns a function from a direction to the arc's distance from the centre of `ring`. That is a
 * smooth minimum over the side planes, so the arc lies on the stickers and rounds the corners.
 */
function createArcDistanceGetter(ring, { axis, sidePlanes, arrowOffset }, minDistance) {
  if (arrowOffset) return () => getLength(arrowOffset);
  const sides = sidePlanes.map(({ normal, meanOffset }) => ({
    normal,
    clearance: meanOffset - getDotProduct(normal, ring.center),
  }));
  const inradius = Math.min(
    ...sides.map(({ normal, clearance }) => clearance / getLength(getCrossProduct(normal, axis))),
  );
  const isTapered = sides.some(({ normal }) => Math.abs(getDotProduct(normal, axis)) > EPSILON);
  const minRoundness = isTapered ? MIN_TAPERED_ROUNDNESS : MIN_PRISM_ROUNDNESS;
  if (inradius < Math.max(minDistance, minRoundness * ring.radius)) {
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
  const sweep = clampValue(Math.abs(angle) * SWEEP_TO_ANGLE_RATIO, MIN_SWEEP, MAX_SWEEP);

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

/** Returns a head whose `tip` is the last point of `curve`, and its unit `direction`. */
function createHead(curve, shaftWidth) {
  const tip = curve[curve.length - 1];
  const base = trimCurve(curve, HEAD_LENGTH * shaftWidth).pop();
  const dx = tip[0] - base[0];
  const dy = tip[1] - base[1];
  const length = Math.hypot(dx, dy) || 1;
  return { tip, direction: [dx / length, dy / length] };
}

/** Appends one pass of an arrow: its outline or its fill. */
function appendArrow(vertices, { shaft, heads, shaftWidth }, { width, headPolygon, z }) {
  appendRibbon(vertices, shaft, width * shaftWidth, z);
  appendDisc(vertices, shaft[0], (width * shaftWidth) / 2, z);
  for (const { tip, direction } of heads) {
    const dx = direction[0] * shaftWidth;
    const dy = direction[1] * shaftWidth;
    const points = headPolygon.map((point) => [
      tip[0] + point[0] * dx - point[1] * dy,
      tip[1] + point[0] * dy + point[1] * dx,
    ]);
    appendConvexPolygon(vertices, points, z);
  }
}

/** Appends the arrows of `layers` to a vertex list: first the outlines, then the fills. */
export function appendArrows(vertices, layers, view) {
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

  arrows.forEach((arrow) => appendArrow(vertices, arrow, OUTLINE_PASS));
  arrows.forEach((arrow) => appendArrow(vertices, arrow, FILL_PASS));
}
