import {
  containsPoint,
  createFlatStickerPath,
  measurePolygon,
} from '../../../../rendering/polygons';
import { listPaintableIndices } from './painting';

// All in points. The neighbour marks lie outside the body, which is wider than the face.
export const BODY_MARGIN = 5;
export const NEIGHBOR_WIDTH = 7;
const NEIGHBOR_OFFSET = BODY_MARGIN + 4 + NEIGHBOR_WIDTH / 2;
const FACE_MARGIN = NEIGHBOR_OFFSET + NEIGHBOR_WIDTH / 2 + 1;
const MAX_FACE_SIZE = 420;
const EDGE_TOLERANCE = 0.5;
// The part of an edge, as fractions of its length, that shows the neighbour's centre colour.
const CENTER_MARK_RANGE = [0.36, 0.64];

function interpolatePoint([startX, startY], [endX, endY], fraction) {
  return [startX + (endX - startX) * fraction, startY + (endY - startY) * fraction];
}

/** Returns a function that centres the points of `outline` in `size`, as large as they fit. */
function createProjection(outline, size) {
  const [xs, ys] = [0, 1].map((axis) => outline.map((point) => point[axis]));
  const [minX, maxX, minY, maxY] = [xs, ys].flatMap((all) => [Math.min(...all), Math.max(...all)]);
  const scale = Math.min(
    Math.min(size.width - 2 * FACE_MARGIN, MAX_FACE_SIZE) / (maxX - minX),
    Math.min(size.height - 2 * FACE_MARGIN, MAX_FACE_SIZE) / (maxY - minY),
  );
  return ([x, y]) => [
    size.width / 2 + (x - (minX + maxX) / 2) * scale,
    size.height / 2 + (y - (minY + maxY) / 2) * scale,
  ];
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
  const capFraction = NEIGHBOR_WIDTH / length;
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

function createNeighborMarks(geometry, face, outline, stickers) {
  const windingSign = Math.sign(measurePolygon(outline).signedArea);
  return face.neighborCodes.flatMap((neighborCode, edgeIndex) => {
    const start = outline[edgeIndex];
    const end = outline[(edgeIndex + 1) % outline.length];
    const [dx, dy] = [end[0] - start[0], end[1] - start[1]];
    const offsetScale = (windingSign * NEIGHBOR_OFFSET) / Math.hypot(dx, dy);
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
 * Positions `face` in a view of `size`, in points. Returns its `outline`, its `drawnStickers` as
 * `{ index, path }`, the touch areas of its paintable `stickers` as
 * `{ index, polygon, inradius, center, squareSize }` and its `neighborMarks` as `{ index, line }`.
 * The upright square of side `squareSize` around `center` overlaps no other sticker.
 */
export function createFaceLayout(geometry, face, size) {
  const projectPoint = createProjection(face.facePolygon, size);
  const outline = face.facePolygon.map(projectPoint);
  const drawnStickers = face.stickerIndices.map((index) => ({
    index,
    path: createFlatStickerPath(
      geometry.stickers[index],
      geometry.stickers[index].facePolygon.map(projectPoint),
    ),
  }));
  const stickers = listPaintableIndices(geometry, face.stickerIndices).map((index) => {
    const sticker = geometry.stickers[index];
    const polygon = (sticker.touchArea ?? sticker).facePolygon.map(projectPoint);
    const { inradius } = measurePolygon(polygon);
    return { index, polygon, inradius, ...findInnerSquare(polygon) };
  });
  return {
    outline,
    drawnStickers,
    stickers,
    neighborMarks: createNeighborMarks(geometry, face, outline, stickers),
  };
}
