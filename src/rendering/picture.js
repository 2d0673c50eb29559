import { getDotProduct, normalizeVector, subtractVectors } from '../puzzles/geometry/vector';
import { getMainRotation, getMotionTransform, IDENTITY_TRANSFORM, transformPoint } from './motions';
import { createStickerOutline, getPolygonNormal, getStickerPlanes } from './planes';
import { createCornersPath, createPolygonPath, mergePathsByFill } from './polygons';
import { createOrientation, createProjection } from './projection';
import { applyRotation } from './quaternions';
import { createStickerColorGetter } from './stickerColors';

// The body's rounded stroke, as a part of the picture's side.
const BODY_STROKE_RATIO = 0.014;
const SHADOW_MARGIN_RATIO = 0.06;
const EPSILON = 1e-6;

/** Tests whether stickers that face the same way are coplanar, so that none covers another. */
function hasFlatFaces(stickers) {
  return getStickerPlanes(stickers).every((plane) => plane.maxOffset - plane.minOffset < EPSILON);
}

function movePiece(piece, transform) {
  if (transform === IDENTITY_TRANSFORM) return piece;
  const movePolygon = (polygon) => polygon.map((vertex) => transformPoint(transform, vertex));
  return {
    bodyPolygons: piece.bodyPolygons.map(movePolygon),
    stickers: piece.stickers.map((sticker) => ({
      ...sticker,
      polygon: movePolygon(sticker.polygon),
      normal: applyRotation(transform.rotation, sticker.normal),
    })),
  };
}

/** Returns a convex puzzle's pieces as up to three slabs along the turn's axis, farthest first. */
function splitIntoSlabs(pieces, motions, cameraPosition) {
  const axis = normalizeVector(getMainRotation(motions).axis);
  const getHeight = (piece) => {
    const vertices = piece.bodyPolygons.flat();
    return vertices.reduce((sum, vertex) => sum + getDotProduct(vertex, axis), 0) / vertices.length;
  };
  const movingIndices = new Set(motions[0].pieceIndices);
  const moving = pieces.filter((_, index) => movingIndices.has(index));
  const resting = pieces.filter((_, index) => !movingIndices.has(index));
  const movingHeight = getHeight(moving[0]);
  const below = resting.filter((piece) => getHeight(piece) < movingHeight);
  const above = resting.filter((piece) => getHeight(piece) >= movingHeight);
  return getDotProduct(cameraPosition, axis) > movingHeight
    ? [below, moving, above]
    : [above, moving, below];
}

function sortFarthestFirst(pieces, cameraPosition) {
  const getDistance = (vertex) => Math.hypot(...subtractVectors(vertex, cameraPosition));
  return pieces
    .map((piece) => ({ piece, distance: Math.max(...piece.bodyPolygons.flat().map(getDistance)) }))
    .sort((first, second) => second.distance - first.distance)
    .map(({ piece }) => piece);
}

/** Returns the visible polygons as layers in painting order; a layer never covers itself. */
function getVisibleLayers(shape, motions, fraction, cameraPosition) {
  const isVisible = (polygon, normal) =>
    getDotProduct(subtractVectors(cameraPosition, polygon[0]), normal) > 0;
  const getVisibleStickers = (pieces) =>
    pieces
      .flatMap((piece) => piece.stickers)
      .filter(({ polygon, normal }) => isVisible(polygon, normal));

  const stickers = getVisibleStickers(shape.pieces);
  const isConvexShape = hasFlatFaces(stickers);
  if (isConvexShape && motions.length === 0) {
    return [{ stickers, bodyPolygons: stickers.map((sticker) => sticker.polygon) }];
  }

  const pieces = shape.pieces.map((piece, index) => {
    const motion = motions.find(({ pieceIndices }) => pieceIndices.includes(index));
    return movePiece(piece, motion ? getMotionTransform(motion, fraction) : IDENTITY_TRANSFORM);
  });
  const groups =
    isConvexShape && motions.length === 1
      ? splitIntoSlabs(pieces, motions, cameraPosition)
      : sortFarthestFirst(pieces, cameraPosition).map((piece) => [piece]);
  return groups
    .filter((group) => group.length > 0)
    .map((group) => ({
      stickers: getVisibleStickers(group),
      bodyPolygons: group
        .flatMap((piece) => piece.bodyPolygons)
        .filter((polygon) => isVisible(polygon, getPolygonNormal(polygon))),
    }));
}

/** Returns the mapping that centres `points` in a square of side `size`, and their lowest y. */
function fitPoints(points, size, margin) {
  const xs = points.map((point) => point[0]);
  const ys = points.map((point) => point[1]);
  const [left, right] = [Math.min(...xs), Math.max(...xs)];
  const [top, bottom] = [Math.min(...ys), Math.max(...ys)];
  const zoom = (size - 2 * margin) / Math.max(right - left, bottom - top);
  const offsetX = (size - (left + right) * zoom) / 2;
  const offsetY = (size - (top + bottom) * zoom) / 2;
  return {
    fitPoint: (point) => [point[0] * zoom + offsetX, point[1] * zoom + offsetY],
    groundY: bottom * zoom + offsetY,
  };
}

/**
 * Returns a perspective drawing of a puzzle that fills a square of side `size`: `groundY`, and
 * `paths`, the attributes of SVG paths in painting order. Stickers of one colour share a path.
 */
export function createPicture(puzzle, options) {
  const { state, size, move, fraction, palette, puzzleColors, dimmedIndices, shadow } = options;
  const shape = puzzle.getShape(state);
  const { projectPoint, cameraPosition } = createProjection({
    width: 1,
    height: 1,
    radius: shape.radius,
    orientation: createOrientation(puzzle.defaultView),
  });
  const motions = move && fraction ? puzzle.getMotions(state, move) : [];
  const layers = getVisibleLayers(shape, motions, fraction, cameraPosition);
  const bodyOutlines = layers.map((layer) =>
    layer.bodyPolygons.map((polygon) => polygon.map(projectPoint)),
  );
  const strokeWidth = size * BODY_STROKE_RATIO;
  const margin = strokeWidth + (shadow ? size * SHADOW_MARGIN_RATIO : 0);
  const { fitPoint, groundY } = fitPoints(bodyOutlines.flat(2), size, margin);
  const codes = puzzle.getStickerCodes(state);
  const getColor = createStickerColorGetter({ codes, palette, puzzleColors, dimmedIndices });

  function createProjectedStickerPath(sticker) {
    const { corners, toSpace } = createStickerOutline(sticker, shape);
    const toPicture = (point) => fitPoint(projectPoint(toSpace(point)));
    return createCornersPath(corners.map((corner) => corner.map(toPicture)));
  }

  const paths = layers.flatMap(({ stickers }, layerIndex) => {
    const bodyPath = {
      d: bodyOutlines[layerIndex].map((points) => createPolygonPath(points.map(fitPoint))).join(''),
      fill: puzzleColors.body,
      stroke: puzzleColors.body,
      strokeWidth,
      strokeLinejoin: 'round',
    };
    return [bodyPath, ...mergePathsByFill(stickers, getColor, createProjectedStickerPath)];
  });
  return { paths, groundY };
}
