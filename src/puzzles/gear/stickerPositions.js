import { EPSILON, getDotProduct } from '../geometry/vector';

/** The faces of the corner that no move displaces. */
const FIXED_FACE_CODES = ['D', 'B', 'L'];

function findOppositeFace({ faces }, { normal }) {
  return faces.find((face) => getDotProduct(face.normal, normal) < EPSILON - 1);
}

/** Returns `{ [color]: faceCode }`: the fixed corner names three faces, and the centers the rest. */
function inferFaceCodes(cubeGeometry, colors) {
  const { faces, facesByCode, pieces, stickers } = cubeGeometry;
  const fixedCorner = pieces.find(
    ({ kind, stickerIndices }) =>
      kind === 'corner' &&
      stickerIndices.every((index) => FIXED_FACE_CODES.includes(stickers[index].faceCode)),
  );
  const faceCodes = {};
  for (const index of fixedCorner.stickerIndices) {
    const solvedFace = facesByCode[stickers[index].faceCode];
    const centerFace = faces.find((face) => colors[face.centerStickerIndex] === colors[index]);
    const oppositeColor = colors[findOppositeFace(cubeGeometry, centerFace).centerStickerIndex];
    faceCodes[colors[index]] = solvedFace.code;
    faceCodes[oppositeColor] = findOppositeFace(cubeGeometry, solvedFace).code;
  }
  return faceCodes;
}

/** Returns a key per cell: its own code, then the codes of its piece. */
function listCellKeys({ pieces }, codes) {
  const keys = [];
  for (const { stickerIndices } of pieces) {
    const pieceCodes = stickerIndices.map((index) => codes[index]).sort();
    for (const index of stickerIndices) keys[index] = codes[index] + pieceCodes.join('');
  }
  return keys;
}

/**
 * Returns `locateStickers(entry)`, whose result maps the `mainIndex` of each cell to the index at
 * which that sticker of the solved puzzle now is. `entry` must hold each piece exactly once.
 */
export function createStickerLocator(cubeGeometry, { cells, slices }) {
  const solvedCodes = cubeGeometry.stickers.map(({ faceCode }) => faceCode);
  const solvedIndices = new Map(
    listCellKeys(cubeGeometry, solvedCodes).map((key, index) => [key, cells[index].mainIndex]),
  );
  const sliceIndices = cells.map(({ mainIndex }) =>
    slices.findIndex(({ stickerIndices }) => stickerIndices.includes(mainIndex)),
  );

  return ({ colors, tilts }) => {
    const faceCodes = inferFaceCodes(cubeGeometry, colors);
    const codes = colors.map((color) => faceCodes[color]);
    const positions = [];
    listCellKeys(cubeGeometry, codes).forEach((key, cellIndex) => {
      // A clockwise tilt carries the middle tooth of a half to the preceding index.
      const tilt = tilts[sliceIndices[cellIndex]] ?? 0;
      positions[solvedIndices.get(key)] = cells[cellIndex].mainIndex - tilt;
    });
    return positions;
  };
}
