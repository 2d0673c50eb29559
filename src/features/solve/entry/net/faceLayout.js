import {
  containsPoint,
  createFlatStickerPath,
  measurePolygon,
} from '../../../../rendering/polygons';
import { SPACING, TOUCH_TARGET_SIZE } from '../../../../theme/tokens';
import { listPaintableIndices } from './painting';

// All in points. The view extends by BLEED into the screen's padding and the gaps above and below
// it. Only a face with small stickers uses that space.
export const BLEED = { horizontal: SPACING.screen, vertical: 6 };
// Outwards from the face, a frame is the body's margin, a gap and the neighbour marks.
const REGULAR_FRAME = { bodyMargin: 5, gap: 4, markWidth: 8, cornerRatio: 0.14 };
const THIN_FRAME = { bodyMargin: 1, gap: 1, markWidth: 4, cornerRatio: 0.08 };
const MAX_FACE_SIZE = 420;
const MARK_END_INSET = 7;
const EDGE_TOLERANCE = 0.5;
// The part of an edge, as fractions of its length, that shows the neighbour's centre colour.
const CENTER_MARK_RANGE = [0.36, 0.64];

function interpolatePoint([startX, startY], [endX, endY], fraction) {
  return [startX + (endX - startX) * fraction, startY + (endY - startY) * fraction];
}

function measureBounds(polygon) {
  const [xs, ys] = [0, 1].map((axis) => polygon.map((point) => point[axis]));
  const [minX, maxX, minY, maxY] = [xs, ys].flatMap((all) => [Math.min(...all), Math.max(...all)]);
  return { width: maxX - minX, height: maxY - minY, x: (minX + maxX) / 2, y: (minY + maxY) / 2 };
}

/** Returns the largest scale at which `bounds` and `frame` fit in `size`. */
function getFittingScale(bounds, size, { bodyMargin, gap, markWidth }) {
  const frameSize = 2 * (bodyMargin + gap + markWidth);
  return Math.min(
    Math.min(size.width - frameSize, MAX_FACE_SIZE) / bounds.width,
    Math.min(size.height - frameSize, MAX_FACE_SIZE) / bounds.height,
  );
}

/**
 * Centres `outline` in `size`, and returns its `frame` and `projectPoint`. To give `touchPolygons`
 * the area of a touch target, the face grows into the bleed, and then its frame becomes thin.
 */
function fitFace(outline, touchPolygons, size) {
  const bounds = measureBounds(outline);
  const areas = touchPolygons.map((polygon) => Math.abs(measurePolygon(polygon).signedArea));
  const targetScale = TOUCH_TARGET_SIZE / Math.sqrt(Math.min(...areas));
  const innerSize = {
    width: size.width - 2 * BLEED.horizontal,
    height: size.height - 2 * BLEED.vertical,
  };
  const scale = Math.max(
    getFittingScale(bounds, innerSize, REGULAR_FRAME),
    Math.min(getFittingScale(bounds, size, THIN_FRAME), targetScale),
  );
  return {
    frame: scale > getFittingScale(bounds, size, REGULAR_FRAME) ? THIN_FRAME : REGULAR_FRAME,
    projectPoint: ([x, y]) => [
      size.width / 2 + (x - bounds.x) * scale,
      size.height / 2 + (y - bounds.y) * scale,
    ],
  };
}

/** Returns half the side of the largest upright square around `point` that no edge crosses. */
function measureClearance(polygon, [x, y]) {
  const distances = polygon.flatMap((vertex, index) => {
    const nextVertex = polygon[(index + 1) % polygon.length];
    const [startX, startY] = [vertex[0] - x, vertex[1] - y];
    const [dx, dy] = [nextVertex[0] - vertex[0], nextVertex[1] - vertex[1]];
    // A growing square first touches an edge at a vertex or on one of its own diagonals.
    return [0, (startY - startX) / (dx - dy), -(startX + startY) / (dx + dy)]
      .filter((fraction) => fraction >= 0 && fraction <= 1)
      .map((fraction) =>
        Math.max(Math.abs(startX + dx * fraction), Math.abs(startY + dy * fraction)),
      );
  });
  return Math.min(...distances);
}

/** Returns a large upright square inside `polygon`, whose centroid lies outside it if concave. */
function findInnerSquare(polygon) {
  const centroid = measurePolygon(polygon).center;
  const candidates = containsPoint(polygon, centroid)
    ? [centroid]
    : polygon
        .map((vertex) => interpolatePoint(centroid, vertex, 0.5))
        .filter((point) => containsPoint(polygon, point));
  return candidates
    .map((center) => ({ center, squareSize: 2 * measureClearance(polygon, center) }))
    .sort((first, second) => second.squareSize - first.squareSize)[0];
}

/** Returns the part of the edge from `start` to `end` that `polygon` covers, or null. */
function findEdgeRange(polygon, start, end) {
  const [dx, dy] = [end[0] - start[0], end[1] - start[1]];
  const length = Math.hypot(dx, dy);
  const fractions = polygon
    .map(([x, y]) => [x - start[0], y - start[1]])
    .filter(([x, y]) => Math.abs(x * dy - y * dx) / length < EDGE_TOLERANCE)
    .map(([x, y]) => (x * dx + y * dy) / length ** 2);
  if (fractions.length < 2) return null;
  const capFraction = MARK_END_INSET / length;
  return [Math.min(...fractions) + capFraction, Math.max(...fractions) - capFraction];
}

/** Returns `[{ index, range }]`: the neighbour's fixed centre, or its stickers along the edge. */
function listNeighborStickers(geometry, neighbor, stickers, start, end) {
  if (neighbor.centerStickerIndex !== null) {
    return [{ index: neighbor.centerStickerIndex, range: CENTER_MARK_RANGE }];
  }
  return stickers.flatMap((sticker) => {
    const range = findEdgeRange(sticker.polygon, start, end);
    const { pieceIndex } = geometry.stickers[sticker.index];
    const index = neighbor.stickerIndices.find(
      (neighborIndex) => geometry.stickers[neighborIndex].pieceIndex === pieceIndex,
    );
    return range && index !== undefined ? [{ index, range }] : [];
  });
}

function createNeighborMarks(geometry, face, { outline, stickers, frame }) {
  const offset = frame.bodyMargin + frame.gap + frame.markWidth / 2;
  const windingSign = Math.sign(measurePolygon(outline).signedArea);
  return face.neighborCodes.flatMap((neighborCode, edgeIndex) => {
    const start = outline[edgeIndex];
    const end = outline[(edgeIndex + 1) % outline.length];
    const [dx, dy] = [end[0] - start[0], end[1] - start[1]];
    const offsetScale = (windingSign * offset) / Math.hypot(dx, dy);
    const neighbor = geometry.facesByCode[neighborCode];
    return listNeighborStickers(geometry, neighbor, stickers, start, end).map(
      ({ index, range }) => ({
        index,
        line: range
          .map((fraction) => interpolatePoint(start, end, fraction))
          .map(([x, y]) => [x + dy * offsetScale, y - dx * offsetScale]),
      }),
    );
  });
}

/**
 * Positions `face` in a view of `size`, in points. Returns its `outline`, its `frame`, its
 * `drawnStickers` as `{ index, path }`, the touch areas of its paintable `stickers` as
 * `{ index, polygon, inradius, center, squareSize }` and its `neighborMarks` as `{ index, line }`.
 * The upright square of side `squareSize` around `center` overlaps no other sticker.
 */
export function createFaceLayout(geometry, face, size) {
  const paintableIndices = listPaintableIndices(geometry, face.stickerIndices);
  const touchPolygons = paintableIndices
    .map((index) => geometry.stickers[index])
    .map((sticker) => (sticker.touchArea ?? sticker).facePolygon);
  const { frame, projectPoint } = fitFace(face.facePolygon, touchPolygons, size);
  const outline = face.facePolygon.map(projectPoint);
  const drawnStickers = face.stickerIndices.map((index) => ({
    index,
    path: createFlatStickerPath(
      geometry.stickers[index],
      geometry.stickers[index].facePolygon.map(projectPoint),
    ),
  }));
  const stickers = paintableIndices.map((index, position) => {
    const polygon = touchPolygons[position].map(projectPoint);
    const { inradius } = measurePolygon(polygon);
    return { index, polygon, inradius, ...findInnerSquare(polygon) };
  });
  return {
    outline,
    frame,
    drawnStickers,
    stickers,
    neighborMarks: createNeighborMarks(geometry, face, { outline, stickers, frame }),
  };
}
