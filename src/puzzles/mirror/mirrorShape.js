import HEIGHTS from '../../data/heights.json';
import { rotateItems } from '../arrays';
import { posePiece } from '../geometry/pose';
import { addVectors, getCrossProduct, scaleVector } from '../geometry/vector';
import { memoizeFunction } from '../memoizeFunction';

const TILE_COLOR = '#eef3fb';
const BLANK_TILE_COLOR = '#666c7a';
/** An unentered tile lies where the face of an ordinary cube would. */
const BLANK_EXTENT = 1;
const BLANK_CODE = '-';
const TILE_INSET = 0.028;
const TILE_CORNER_RATIO = 0.14;
/** The distance from the core to the corner of the three greatest heights. */
const RADIUS = Math.hypot(HEIGHTS.L.extent, HEIGHTS.B.extent, HEIGHTS.D.extent);

/** The normals of a template's tiles, clockwise like the stickers of a piece. */
const TEMPLATE_NORMALS = [
  [1, 0, 0],
  [0, 1, 0],
  [0, 0, -1],
];

/** Returns the distance from the core to the cut below an outer layer. */
export function getCutOffset({ axes }) {
  return axes[0].cuts[0];
}

/** Returns the side of a box that faces along `dimension`. `ranges` are `[min, max]` by dimension. */
function createBoxSide(ranges, dimension, isPositive) {
  const [u, v] = [(dimension + 1) % 3, (dimension + 2) % 3];
  const polygon = [0, 1, 2, 3].map((cornerIndex) => {
    const vertex = [];
    vertex[dimension] = ranges[dimension][isPositive ? 1 : 0];
    vertex[u] = ranges[u][cornerIndex === 1 || cornerIndex === 2 ? 1 : 0];
    vertex[v] = ranges[v][cornerIndex >= 2 ? 1 : 0];
    return vertex;
  });
  return isPositive ? polygon : polygon.reverse();
}

/** Returns the block whose tiles have the heights `codes` and face along `TEMPLATE_NORMALS`. */
function createTemplate(codes, cutOffset) {
  const isPositive = (dimension) => TEMPLATE_NORMALS[dimension][dimension] > 0;
  const ranges = [0, 1, 2].map((dimension) => {
    if (dimension >= codes.length) return [-cutOffset, cutOffset];
    const extent = HEIGHTS[codes[dimension]]?.extent ?? BLANK_EXTENT;
    return isPositive(dimension) ? [cutOffset, extent] : [-extent, -cutOffset];
  });
  return {
    bodyPolygons: [0, 1, 2].flatMap((dimension) =>
      [true, false].map((side) => createBoxSide(ranges, dimension, side)),
    ),
    stickers: codes.map((code, dimension) => ({
      polygon: createBoxSide(ranges, dimension, isPositive(dimension)),
      normal: TEMPLATE_NORMALS[dimension],
      color: code === BLANK_CODE ? BLANK_TILE_COLOR : TILE_COLOR,
    })),
  };
}

/**
 * Returns `getShape(state)`. Each block reaches from the cuts to the heights of its own tiles, so
 * a partly entered or impossible state has a shape too.
 */
export function createShapeGetter(geometry) {
  const cutOffset = getCutOffset(geometry);
  const getFace = (index) => geometry.facesByCode[geometry.stickers[index].faceCode];
  const getTemplate = memoizeFunction((codeText) => createTemplate([...codeText], cutOffset));

  function createBlock({ stickerIndices }, codes) {
    // Starting at the lowest code gives a block the same template in every orientation.
    const offset = codes.indexOf([...codes].sort()[0]);
    const indices = rotateItems(stickerIndices, offset);
    const normals = indices.map((index) => getFace(index).normal);
    const [xAxis, yAxis = getFace(indices[0]).up] = normals;
    const pose = { basis: [xAxis, yAxis, getCrossProduct(xAxis, yAxis)] };
    return {
      ...posePiece(getTemplate(rotateItems(codes, offset).join('')), pose, indices),
      // The cuts lie half-way between these points. A 2x2 needs only their direction.
      cellCenter: scaleVector(normals.reduce(addVectors), 2 * cutOffset || 1),
    };
  }

  const blockGetters = geometry.pieces.map((piece) =>
    memoizeFunction((codeText) => createBlock(piece, [...codeText])),
  );

  return ({ stickers }) => ({
    radius: RADIUS,
    stickerInset: TILE_INSET,
    stickerCornerRatio: TILE_CORNER_RATIO,
    isMetallic: true,
    pieces: geometry.pieces.map(({ stickerIndices }, pieceIndex) =>
      blockGetters[pieceIndex](
        stickerIndices.map((index) => stickers[index] ?? BLANK_CODE).join(''),
      ),
    ),
  });
}
