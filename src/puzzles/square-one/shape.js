import { findIndices } from '../arrays';
import { extrudePolygon } from '../geometry/extrudePolygon';
import {
  getCrossProduct,
  getDotProduct,
  getMeanVector,
  normalizeVector,
  rotateVector,
  subtractVectors,
} from '../geometry/vector';
import { memoizeFunction } from '../memoizeFunction';
import { HALF_SLOT_COUNT, LAYER_NAMES, listPlacements, parseOrder } from './layers';
import { parseTurn, SLICE_MOVE } from './notation';
import { CUT_ANGLE, getMiddleOutlines, getPieceOutline, SLOT_ANGLE } from './outlines';

/** A sticker's index selects its color here, because the stickers travel with their pieces. */
export const STICKER_CODES = ['U', 'D', 'F', 'B', 'R', 'L'];
export const DEFAULT_VIEW = { yaw: -Math.PI / 6, pitch: Math.PI / 6 };

const MIDDLE_HALF_HEIGHT = 0.26;
const STICKER_INSET = 0.032;
const UP = [0, 1, 0];
const CUT_DIRECTION = [-Math.sin(CUT_ANGLE), 0, Math.cos(CUT_ANGLE)];
const SLICE_AXIS = [Math.cos(CUT_ANGLE), 0, Math.sin(CUT_ANGLE)];
const VIEWER_DIRECTION = [-Math.sin(DEFAULT_VIEW.yaw), 0, Math.cos(DEFAULT_VIEW.yaw)];

function createSticker(code, polygon) {
  const [first, second, third] = polygon;
  const normal = normalizeVector(
    getCrossProduct(subtractVectors(second, first), subtractVectors(third, second)),
  );
  return { index: STICKER_CODES.indexOf(code), polygon, normal };
}

/** Extrudes an outline from `top` down to `bottom`, and turns it over if `isInverted`. */
function createPiece({ points, sideCodes }, { capCode, top, bottom, isInverted }) {
  const orientVector = (vector) =>
    isInverted ? rotateVector(vector, CUT_DIRECTION, Math.PI) : vector;
  const cap = points.map(([x, y]) => orientVector([x, top, -y]));
  const { sides, polygons } = extrudePolygon(cap, orientVector([0, bottom - top, 0]));
  const stickers = [capCode, ...sideCodes].flatMap((code, index) =>
    code ? createSticker(code, [cap, ...sides][index]) : [],
  );
  return { bodyPolygons: polygons, stickers };
}

// Each piece is built once for each position, so the renderer can reuse its triangles.
const getLayerPiece = memoizeFunction((key) => {
  const [piece, layerName, slot] = key.split(' ');
  return createPiece(getPieceOutline(piece, Number(slot)), {
    capCode: piece[0],
    top: 1,
    bottom: MIDDLE_HALF_HEIGHT,
    isInverted: layerName === 'bottom',
  });
});

const getMiddlePieces = memoizeFunction((middle) =>
  getMiddleOutlines(middle).map((outline) =>
    createPiece(outline, { top: MIDDLE_HALF_HEIGHT, bottom: -MIDDLE_HALF_HEIGHT }),
  ),
);

/** Returns `{ piece, layerName, isRight }` for each piece of the shape. */
function listParts({ sq1Order }) {
  const layers = parseOrder(sq1Order);
  const layerParts = LAYER_NAMES.flatMap((layerName) =>
    listPlacements(layers[layerName]).map(({ piece, slot }) => ({
      piece: getLayerPiece(`${piece} ${layerName} ${slot}`),
      layerName,
      isRight: slot >= HALF_SLOT_COUNT === (layerName === 'top'),
    })),
  );
  const middleParts = getMiddlePieces(layers.middle).map((piece, index) => ({
    piece,
    layerName: 'middle',
    isRight: index === 1,
  }));
  return [...layerParts, ...middleParts];
}

/** Returns the painting order for the default view: halves in a slice, otherwise single pieces. */
function listPictureGroups(parts, move) {
  if (move === SLICE_MOVE) {
    return [false, true].map((side) => findIndices(parts, ({ isRight }) => isRight === side));
  }
  const getNearness = (index) =>
    getDotProduct(
      normalizeVector(getMeanVector(parts[index].piece.bodyPolygons[0])),
      VIEWER_DIRECTION,
    );
  return ['bottom', 'middle', 'top'].flatMap((name) =>
    findIndices(parts, ({ layerName }) => layerName === name)
      .sort((first, second) => getNearness(first) - getNearness(second))
      .map((index) => [index]),
  );
}

export function getShape(state, move) {
  const parts = listParts(state);
  return {
    radius: Math.sqrt(3),
    stickerInset: STICKER_INSET,
    pieces: parts.map(({ piece }) => piece),
    pictureGroups: listPictureGroups(parts, move),
  };
}

export function getMotions(state, move) {
  const parts = listParts(state);
  if (move === SLICE_MOVE) {
    const pieceIndices = findIndices(parts, ({ isRight }) => isRight);
    return [{ pieceIndices, rotations: [{ axis: SLICE_AXIS, angle: -Math.PI }] }];
  }
  const [topSteps, bottomSteps] = parseTurn(move);
  return [
    { name: 'top', angle: -topSteps * SLOT_ANGLE },
    { name: 'bottom', angle: bottomSteps * SLOT_ANGLE },
  ]
    .filter(({ angle }) => angle !== 0)
    .map(({ name, angle }) => ({
      pieceIndices: findIndices(parts, ({ layerName }) => layerName === name),
      rotations: [{ axis: UP, angle }],
      hasArrow: true,
    }));
}
