import SOLIDS from '../../data/solids.json';
import { groupItems } from '../arrays';
import { createAxes, cutShape, getCellKey, getDistinctAxes, getLayerIndex } from './axes';
import { createNet, transformPolygon } from './net';
import { OUTLINE_FACTORIES } from './outlines';
import { getCentroid, splitPolygon } from './polygon';
import { createSolidFaces, projectOntoFace } from './solid';
import {
  areVectorsEqual,
  EPSILON,
  getAngleAbout,
  getLength,
  getMeanVector,
  normalizeVector,
} from './vector';

const FULL_TURN = 2 * Math.PI;

function getMeanCoordinate(polygon, dimension) {
  return polygon.reduce((sum, point) => sum + point[dimension], 0) / polygon.length;
}

/** Returns the stickers of `face` in the reading order of the net: by row, then left to right. */
function createFaceStickers(face, polygons, netTransform) {
  return polygons
    .map((polygon) => {
      const facePolygon = projectOntoFace(polygon, face);
      const netPolygon = transformPolygon(facePolygon, netTransform);
      const center = getCentroid(polygon, face.normal);
      return {
        sticker: { faceCode: face.code, polygon, center, facePolygon, netPolygon },
        x: getMeanCoordinate(netPolygon, 0),
        y: getMeanCoordinate(netPolygon, 1),
      };
    })
    .sort((a, b) => (Math.abs(a.y - b.y) > EPSILON ? a.y - b.y : a.x - b.x))
    .map(({ sticker }) => sticker);
}

/** Orders `stickerIndices` clockwise about `center`, seen from outside, keeping the first. */
function sortClockwise(stickerIndices, stickers, center) {
  if (stickerIndices.length < 3) return stickerIndices;
  const [firstIndex, ...otherIndices] = stickerIndices;
  const axis = normalizeVector(center);
  const getAngle = (index) =>
    (getAngleAbout(axis, stickers[index].center, stickers[firstIndex].center) + FULL_TURN) %
    FULL_TURN;
  return [firstIndex, ...otherIndices.sort((a, b) => getAngle(a) - getAngle(b))];
}

/** `cornerKinds` names corner pieces by their depth along the nearest axis. */
function getPieceKind(stickerCount, center, axes, cornerKinds) {
  if (stickerCount === 1) return 'center';
  if (stickerCount === 2) return 'edge';
  if (!cornerKinds) return 'corner';
  return cornerKinds[Math.min(...axes.map((axis) => getLayerIndex(axis, center)))];
}

/** Groups the stickers that no cut separates. */
function createPieces(stickers, axes, cornerKinds) {
  const indicesByCell = groupItems(stickers.keys(), (index) =>
    getCellKey(axes, stickers[index].center),
  );
  return [...indicesByCell.values()].map((indices) => {
    const center = getMeanVector(indices.map((index) => stickers[index].center));
    return {
      kind: getPieceKind(indices.length, center, axes, cornerKinds),
      stickerIndices: sortClockwise(indices, stickers, center),
      center,
    };
  });
}

/**
 * Builds faces, stickers, pieces and net from the `geometry` field of a puzzle definition:
 * - `solid`: a key of solids.json.
 * - `layerCounts` along x, y and z for a cuboid; otherwise `cuts`, `turnOrder` and optional `axes`
 *   (see `createAxes`).
 * - `outline`: a key of `OUTLINE_FACTORIES`, when the cut planes do not shape the stickers.
 * - `hasFixedCenters`, `cornerKinds`: optional.
 *
 * Stickers are ordered by face, as solids.json lists them, then in the reading order of the net.
 */
export function createGeometry(definition) {
  const solid = SOLIDS[definition.solid];
  const solidFaces = createSolidFaces(definition);
  const axes = createAxes(definition, solidFaces);
  const distinctAxes = getDistinctAxes(axes);
  const net = createNet(solidFaces, solid.net);

  const stickers = [];
  const faces = solidFaces.map((face) => {
    const polygons = definition.outline
      ? OUTLINE_FACTORIES[definition.outline](face, axes)
      : cutShape(face.polygon, distinctAxes, splitPolygon);
    const netTransform = net.transforms[face.code];
    const stickerIndices = polygons.map((_, index) => stickers.length + index);
    stickers.push(...createFaceStickers(face, polygons, netTransform));
    return {
      ...face,
      netPolygon: transformPolygon(face.facePolygon, netTransform),
      stickerIndices,
      centerStickerIndex: definition.hasFixedCenters
        ? stickerIndices.find((index) => areVectorsEqual(stickers[index].center, face.center))
        : null,
    };
  });

  const pieces = createPieces(stickers, distinctAxes, definition.cornerKinds);
  pieces.forEach(({ stickerIndices }, pieceIndex) => {
    for (const index of stickerIndices) stickers[index].pieceIndex = pieceIndex;
  });

  return {
    faces,
    facesByCode: Object.fromEntries(faces.map((face) => [face.code, face])),
    stickers,
    pieces,
    axes,
    radius: getLength(faces[0].polygon[0]),
    netWidth: net.width,
    netHeight: net.height,
    entryOrder: solid.entryOrder,
  };
}
