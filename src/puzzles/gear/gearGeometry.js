import { projectOntoFace } from '../geometry/solid';
import { addVectors, normalizeVector, scaleVector } from '../geometry/vector';
import {
  createCenterOutline,
  createCornerOutline,
  createHalfGearOutline,
  createToothOutline,
  rotatePoint,
} from './outlines';

// A cell is one of the 54 stickers of a 3x3 cube. A corner or center cell holds one sticker of the
// Gear Cube, and an edge cell three teeth.

/**
 * The cells of a face in sticker order. `offset` is the row-major index in the face, and
 * `turnCount` rotates the outline from the top or top right.
 */
const FACE_CELLS = [
  { kind: 'corner', offset: 0, turnCount: 3 },
  { kind: 'corner', offset: 2, turnCount: 0 },
  { kind: 'corner', offset: 6, turnCount: 2 },
  { kind: 'corner', offset: 8, turnCount: 1 },
  { kind: 'center', offset: 4, turnCount: 0 },
  { kind: 'edge', offset: 1, turnCount: 0 },
  { kind: 'edge', offset: 5, turnCount: 1 },
  { kind: 'edge', offset: 7, turnCount: 2 },
  { kind: 'edge', offset: 3, turnCount: 3 },
];

const CELL_OUTLINE_FACTORIES = {
  corner: createCornerOutline,
  center: createCenterOutline,
  edge: createHalfGearOutline,
};

/** `faceCodes` locate the sample gear, from which the user reads the tilt of the slice. */
const SLICES = [
  {
    faceCodes: ['U', 'F'],
    dimension: 0,
    name: 'the upright middle layer',
    sampleName: 'Top front gear',
  },
  {
    faceCodes: ['F', 'R'],
    dimension: 1,
    name: 'the flat middle layer',
    sampleName: 'Front right gear',
  },
  {
    faceCodes: ['U', 'R'],
    dimension: 2,
    name: 'the layer between front and back',
    sampleName: 'Top right gear',
  },
];

function positionOutline(outline, { center, right, up }, turnCount) {
  return outline
    .map((point) => rotatePoint(point, turnCount))
    .map(([x, y]) => addVectors(center, addVectors(scaleVector(right, x), scaleVector(up, y))));
}

function createSticker(cubeSticker, face, polygon, isDerived) {
  const facePolygon = projectOntoFace(polygon, face);
  // No face of a cube's net is rotated, so one offset maps face coordinates to net coordinates.
  const [dx, dy] = [0, 1].map((axis) => face.netPolygon[0][axis] - face.facePolygon[0][axis]);
  return {
    ...cubeSticker,
    polygon,
    facePolygon,
    netPolygon: facePolygon.map(([x, y]) => [x + dx, y + dy]),
    touchArea: cubeSticker,
    isDerived,
  };
}

/** Returns the `stickers`, and for each cell its `outline`, `stickerIndices` and `mainIndex`. */
function createCells(cubeGeometry) {
  const stickers = [];
  const cells = [];
  for (const face of cubeGeometry.faces) {
    for (const { kind, offset, turnCount } of FACE_CELLS) {
      const cellIndex = face.stickerIndices[offset];
      const outline = positionOutline(CELL_OUTLINE_FACTORIES[kind](), face, turnCount);
      const polygons =
        kind === 'edge'
          ? [0, 1, 2].map((tooth) => positionOutline(createToothOutline(tooth), face, turnCount))
          : [outline];
      const stickerIndices = polygons.map((_, position) => stickers.length + position);
      const mainIndex = stickerIndices[kind === 'edge' ? 1 : 0];
      polygons.forEach((polygon, position) => {
        const isDerived = stickerIndices[position] !== mainIndex;
        stickers.push(createSticker(cubeGeometry.stickers[cellIndex], face, polygon, isDerived));
      });
      cells[cellIndex] = { outline, stickerIndices, mainIndex };
    }
  }
  return { stickers, cells };
}

function createSlices(pieces, stickers) {
  return SLICES.map(({ faceCodes, dimension, name, sampleName }) => {
    const gears = pieces.filter(
      ({ kind, axle }) => kind === 'edge' && Math.abs(axle[dimension]) < 0.5,
    );
    const findMiddleTooth = ({ stickerIndices }, faceCode) =>
      stickerIndices.find((i) => stickers[i].faceCode === faceCode && !stickers[i].isDerived);
    const sampleIndices = gears
      .map((gear) => faceCodes.map((faceCode) => findMiddleTooth(gear, faceCode)))
      .find((indices) => !indices.includes(undefined));
    const stickerIndices = gears.flatMap((gear) => gear.stickerIndices);
    return {
      name,
      sampleName,
      gears,
      stickerIndices,
      sampleIndices,
      isEdgeUpright: dimension === 1,
    };
  });
}

/**
 * Returns the geometry of the 102 stickers, in the form of `createGeometry`, with these additions:
 * - a sticker's `touchArea` is its whole cell, and the outer teeth of a cell are `isDerived`
 * - `cells`, in the sticker order of `cubeGeometry`; an edge cell's `mainIndex` is its middle tooth
 * - a piece's `cellIndices`, and its outward unit vector `axle`
 * - `slices`, each with its `gears` and `sampleIndices`, the middle teeth of one of them
 */
export function createGearGeometry(cubeGeometry) {
  const { stickers, cells } = createCells(cubeGeometry);
  const listStickerIndices = (cellIndices) =>
    cellIndices.flatMap((cellIndex) => cells[cellIndex].stickerIndices);
  const faces = cubeGeometry.faces.map((face) => ({
    ...face,
    stickerIndices: listStickerIndices(face.stickerIndices).sort((a, b) => a - b),
    centerStickerIndex: cells[face.centerStickerIndex].mainIndex,
  }));
  const pieces = cubeGeometry.pieces.map((piece) => ({
    ...piece,
    axle: normalizeVector(piece.center),
    cellIndices: piece.stickerIndices,
    stickerIndices: listStickerIndices(piece.stickerIndices),
  }));
  return {
    ...cubeGeometry,
    faces,
    facesByCode: Object.fromEntries(faces.map((face) => [face.code, face])),
    stickers,
    pieces,
    cells,
    slices: createSlices(pieces, stickers),
  };
}
