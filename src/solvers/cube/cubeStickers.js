import {
  CENTER_STICKERS,
  CORNER_NAMES,
  CORNER_STICKERS,
  EDGE_NAMES,
  EDGE_STICKERS,
  FACE_CODES,
  STICKERS_PER_FACE,
} from './cubeLayout';

function readOrbit(faceCodes, pieceNames, slotStickers) {
  const orbit = { permutation: [], orientation: [] };
  for (const stickerIndices of slotStickers) {
    const slotFaces = stickerIndices.map((index) => faceCodes[index]).join('');
    const rotatedNames = stickerIndices.map(
      (_, offset) => slotFaces.slice(offset) + slotFaces.slice(0, offset),
    );
    const orientation = rotatedNames.findIndex((name) => pieceNames.includes(name));
    if (orientation === -1) {
      throw new RangeError(
        `Stickers ${stickerIndices} show faces "${slotFaces}", which no piece has`,
      );
    }
    orbit.permutation.push(pieceNames.indexOf(rotatedNames[orientation]));
    orbit.orientation.push(orientation);
  }
  return orbit;
}

/**
 * Returns the cube that 54 `stickers` show. Each colour stands for the face whose centre has it, so
 * any orientation and any colour arrangement is accepted.
 */
export function createCubeFromStickers(stickers) {
  const centerColors = CENTER_STICKERS.map((index) => stickers[index]);
  const faceCodes = stickers.map((color) => FACE_CODES[centerColors.indexOf(color)]);
  return {
    corners: readOrbit(faceCodes, CORNER_NAMES, CORNER_STICKERS),
    edges: readOrbit(faceCodes, EDGE_NAMES, EDGE_STICKERS),
  };
}

function writeOrbit(stickers, { permutation, orientation }, pieceNames, slotStickers) {
  slotStickers.forEach((stickerIndices, slot) => {
    [...pieceNames[permutation[slot]]].forEach((faceCode, offset) => {
      stickers[stickerIndices[(offset + orientation[slot]) % stickerIndices.length]] = faceCode;
    });
  });
}

/** Returns the 54 stickers of `cube` as face codes. */
export function getCubeStickers({ corners, edges }) {
  const stickers = FACE_CODES.flatMap((faceCode) => new Array(STICKERS_PER_FACE).fill(faceCode));
  writeOrbit(stickers, corners, CORNER_NAMES, CORNER_STICKERS);
  writeOrbit(stickers, edges, EDGE_NAMES, EDGE_STICKERS);
  return stickers;
}
