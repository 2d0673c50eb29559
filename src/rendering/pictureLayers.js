import {
  EPSILON,
  getDotProduct,
  getLength,
  normalizeVector,
  subtractVectors,
} from '../puzzles/geometry/vector';
import { getMainRotation, getMotionTransform, IDENTITY_TRANSFORM, transformPoint } from './motions';
import { getPolygonNormal, getStickerPlanes } from './planes';
import { applyRotation } from './quaternions';

// A meshing piece whose direction has a lower cosine to the camera is hidden by the others.
const MIN_MESHING_COSINE = -0.55;

/** Tests whether stickers that face the same way are coplanar, so that none covers another. */
function hasFlatFaces(stickers) {
  return getStickerPlanes(stickers).every((plane) => plane.maxOffset - plane.minOffset < EPSILON);
}

function movePiece(piece, transform) {
  if (transform === IDENTITY_TRANSFORM) return piece;
  const movePolygon = (polygon) => polygon.map((vertex) => transformPoint(transform, vertex));
  return {
    cellCenter: piece.cellCenter && transformPoint(transform, piece.cellCenter),
    bodyPolygons: piece.bodyPolygons.map(movePolygon),
    stickers: piece.stickers.map((sticker) => ({
      ...sticker,
      polygon: movePolygon(sticker.polygon),
      normal: applyRotation(transform.rotation, sticker.normal),
    })),
  };
}

/** A piece's optional `cellCenter` stands for it where its size would misjudge the order. */
function listOrderPoints({ cellCenter, bodyPolygons }) {
  return cellCenter ? [cellCenter] : bodyPolygons.flat();
}

/** Returns the pieces as up to three slabs along the turn's axis, farthest first. */
function splitIntoSlabs(pieces, motions, cameraPosition) {
  const axis = normalizeVector(getMainRotation(motions).axis);
  const getHeight = (piece) => {
    const vertices = listOrderPoints(piece);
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
    .map((piece) => ({ piece, distance: Math.max(...listOrderPoints(piece).map(getDistance)) }))
    .sort((first, second) => second.distance - first.distance)
    .map(({ piece }) => piece);
}

/** Returns `pieces` as groups in painting order, so that no group covers itself. */
function groupPieces(pieces, motions, cameraPosition, isConvexShape) {
  const separatePieces = (group) =>
    sortFarthestFirst(group, cameraPosition).map((piece) => [piece]);
  const hasSlabs = motions.length === 1 && (isConvexShape || pieces[0].cellCenter);
  if (!hasSlabs) return separatePieces(pieces);
  const slabs = splitIntoSlabs(pieces, motions, cameraPosition);
  return isConvexShape ? slabs.filter((slab) => slab.length > 0) : slabs.flatMap(separatePieces);
}

/**
 * Returns the visible polygons as layers in painting order; a layer never covers itself. A shape
 * can list the piece indices of each layer in `pictureGroups`, and omit pieces from the picture.
 */
export function getVisibleLayers(shape, motions, fraction, cameraPosition) {
  const isVisible = (polygon, normal) =>
    getDotProduct(subtractVectors(cameraPosition, polygon[0]), normal) > 0;
  const getVisibleStickers = (pieces) =>
    pieces
      .flatMap((piece) => piece.stickers)
      .filter(({ polygon, normal }) => isVisible(polygon, normal));
  const getVisibleBodies = (pieces) =>
    pieces
      .flatMap((piece) => piece.bodyPolygons)
      .filter((polygon) => isVisible(polygon, getPolygonNormal(polygon)));
  const createStickerLayer = (stickers) => ({
    stickers,
    bodyPolygons: stickers.map((sticker) => sticker.polygon),
  });

  const stickers = getVisibleStickers(shape.pieces);
  const isConvexShape = !shape.hasMeshingPieces && !shape.pictureGroups && hasFlatFaces(stickers);
  if (isConvexShape && motions.length === 0) return [createStickerLayer(stickers)];

  const pieces = shape.pieces.map((piece, index) => {
    const motion = motions.find(({ pieceIndices }) => pieceIndices.includes(index));
    return movePiece(piece, motion ? getMotionTransform(motion, fraction) : IDENTITY_TRANSFORM);
  });
  if (!shape.hasMeshingPieces) {
    const groups =
      shape.pictureGroups?.map((indices) => indices.map((index) => pieces[index])) ??
      groupPieces(pieces, motions, cameraPosition, isConvexShape);
    return groups.map((group) => ({
      stickers: getVisibleStickers(group),
      bodyPolygons: getVisibleBodies(group),
    }));
  }

  // Meshing teeth cover each other both ways, so all bodies are painted before any sticker.
  const toCamera = normalizeVector(cameraPosition);
  const stickerLayers = sortFarthestFirst(pieces, cameraPosition)
    .filter(
      ({ cellCenter }) =>
        getDotProduct(cellCenter, toCamera) > MIN_MESHING_COSINE * getLength(cellCenter),
    )
    .map((piece) => createStickerLayer(getVisibleStickers([piece])))
    .filter((layer) => layer.stickers.length > 0);
  return [{ stickers: [], bodyPolygons: getVisibleBodies(pieces) }, ...stickerLayers];
}
