// Both ratios are relative to the polygon's inradius. The inset leaves 87% of a square's side.
const INSET_RATIO = 0.13;
const CORNER_RATIO = 0.42;
// A vertex that turns by less than about 25° belongs to a sampled curve and is not rounded.
const SMOOTH_VERTEX_COSINE = 0.9;
const CORNER_SEGMENT_COUNT = 5;
const TRUE_OUTLINE_CORNER_RATIO = 0.2;
const EPSILON = 1e-9;

/** Returns the signed area, the centroid and the inradius (exact for a regular polygon). */
export function measurePolygon(points) {
  let doubleArea = 0;
  let perimeter = 0;
  let momentX = 0;
  let momentY = 0;
  for (let index = 0; index < points.length; index++) {
    const start = points[index];
    const end = points[(index + 1) % points.length];
    const crossProduct = start[0] * end[1] - end[0] * start[1];
    doubleArea += crossProduct;
    perimeter += Math.hypot(end[0] - start[0], end[1] - start[1]);
    momentX += (start[0] + end[0]) * crossProduct;
    momentY += (start[1] + end[1]) * crossProduct;
  }
  return {
    signedArea: doubleArea / 2,
    center: [momentX / (3 * doubleArea), momentY / (3 * doubleArea)],
    inradius: Math.abs(doubleArea) / perimeter,
  };
}

export function getDefaultInset(inradius) {
  return inradius * INSET_RATIO;
}

/** Returns the line of each edge, moved to its left by `offset`, as a point and a direction. */
function createOffsetLines(points, offset) {
  const lines = [];
  for (let index = 0; index < points.length; index++) {
    const start = points[index];
    const end = points[(index + 1) % points.length];
    const length = Math.hypot(end[0] - start[0], end[1] - start[1]);
    if (length < EPSILON) continue;
    const dx = (end[0] - start[0]) / length;
    const dy = (end[1] - start[1]) / length;
    lines.push({ x: start[0] - dy * offset, y: start[1] + dx * offset, dx, dy });
  }
  return lines;
}

function intersectLines(first, second) {
  const sine = first.dx * second.dy - first.dy * second.dx;
  if (sine < EPSILON && sine > -EPSILON) return [second.x, second.y];
  const distance = ((second.x - first.x) * second.dy - (second.y - first.y) * second.dx) / sine;
  return [first.x + first.dx * distance, first.y + first.dy * distance];
}

/** Returns the edges of the inset polygon, without those that the inset reverses near a tip. */
function createInsetEdges(lines) {
  const count = lines.length;
  const vertices = lines.map((line, index) =>
    intersectLines(lines[(index + count - 1) % count], line),
  );
  const edges = lines.map(({ dx, dy }, index) => {
    const start = vertices[index];
    const end = vertices[(index + 1) % count];
    return { start, dx, dy, length: (end[0] - start[0]) * dx + (end[1] - start[1]) * dy };
  });
  const reversedIndex = edges.findIndex((edge) => edge.length <= 0);
  if (reversedIndex === -1 || count === 3) return edges;
  return createInsetEdges(lines.filter((_, index) => index !== reversedIndex));
}

/**
 * Insets a gapless sticker polygon, of either winding, by the distance `inset` and rounds it.
 * Returns each corner as `[start, control, end]` of a quadratic curve, or as `[vertex]`.
 */
export function createStickerCorners(points, inset, cornerRatio = CORNER_RATIO) {
  const { signedArea, inradius } = measurePolygon(points);
  const distance = inset ?? getDefaultInset(inradius);
  const edges = createInsetEdges(createOffsetLines(points, signedArea > 0 ? distance : -distance));
  return edges.map((edge, index) => {
    const previous = edges[(index + edges.length - 1) % edges.length];
    const vertex = edge.start;
    if (previous.dx * edge.dx + previous.dy * edge.dy > SMOOTH_VERTEX_COSINE) return [vertex];
    const length = Math.min(inradius * cornerRatio, previous.length / 2, edge.length / 2);
    return [
      [vertex[0] - previous.dx * length, vertex[1] - previous.dy * length],
      vertex,
      [vertex[0] + edge.dx * length, vertex[1] + edge.dy * length],
    ];
  });
}

/** Returns the corners of `createStickerCorners` as a polygon. */
export function flattenCorners(corners, segmentCount = CORNER_SEGMENT_COUNT) {
  const points = [];
  for (let index = 0; index < corners.length; index++) {
    const corner = corners[index];
    const start = corner[0];
    points.push(start);
    if (corner.length === 1) continue;
    const control = corner[1];
    const end = corner[2];
    for (let step = 1; step <= segmentCount; step++) {
      const t = step / segmentCount;
      const startWeight = (1 - t) * (1 - t);
      const controlWeight = 2 * t * (1 - t);
      points.push([
        startWeight * start[0] + controlWeight * control[0] + t * t * end[0],
        startWeight * start[1] + controlWeight * control[1] + t * t * end[1],
      ]);
    }
  }
  return points;
}

function formatPoint(point) {
  return `${Math.round(point[0] * 100) / 100} ${Math.round(point[1] * 100) / 100}`;
}

/** Returns SVG path data for an open line through `points`, to two decimal places. */
export function createLinePath(points) {
  return `M${points.map(formatPoint).join('L')}`;
}

export function createPolygonPath(points) {
  return `${createLinePath(points)}Z`;
}

/** Returns SVG path data for the corners of `createStickerCorners`. */
export function createCornersPath(corners) {
  const segments = corners.map((corner) =>
    corner.length === 1
      ? formatPoint(corner[0])
      : `${formatPoint(corner[0])}Q${formatPoint(corner[1])} ${formatPoint(corner[2])}`,
  );
  return `M${segments.join('L')}Z`;
}

/** Returns SVG path data for the inset, rounded sticker. `points` are in view points. */
export function createStickerPath(points, inset, cornerRatio) {
  return createCornersPath(createStickerCorners(points, inset, cornerRatio));
}

/**
 * Returns SVG path data for the sticker of a geometry, whose polygon is `points` in the view. A
 * sticker with a separate `touchArea` has its true outline already, so it is not inset.
 */
export function createFlatStickerPath({ touchArea }, points) {
  return touchArea
    ? createStickerPath(points, 0, TRUE_OUTLINE_CORNER_RATIO)
    : createStickerPath(points);
}

/** Tests `[x, y]` against a convex or concave polygon by the even-odd rule. */
export function containsPoint(points, [x, y]) {
  let isInside = false;
  points.forEach(([startX, startY], index) => {
    const [endX, endY] = points[(index + 1) % points.length];
    if (startY > y === endY > y) return;
    const crossingX = startX + ((y - startY) / (endY - startY)) * (endX - startX);
    if (x < crossingX) isInside = !isInside;
  });
  return isInside;
}

/** Returns `{ d, fill }` for each distinct fill of `items`, since every SVG shape is a native view. */
export function mergePathsByFill(items, getFill, createPath) {
  const pathsByFill = {};
  for (const item of items) {
    const fill = getFill(item);
    pathsByFill[fill] = (pathsByFill[fill] ?? '') + createPath(item);
  }
  return Object.entries(pathsByFill).map(([fill, d]) => ({ d, fill }));
}
