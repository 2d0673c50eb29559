import { haveSameItems } from '../../puzzles/arrays';
import { memoizeFunction } from '../../puzzles/memoizeFunction';
import {
  CENTER_STICKERS,
  CORNER_NAMES,
  CORNER_STICKERS,
  EDGE_NAMES,
  EDGE_STICKERS,
  FACE_CODES,
} from './cubeLayout';
import { createCubeFromStickers, getCubeStickers } from './cubeStickers';

// A symmetry of the cube is written as the faces to which it sends U, R, F, D, L and B.

export const IDENTITY_SYMMETRY = 'URFDLB';

const PIECE_NAMES = [...FACE_CODES, ...EDGE_NAMES, ...CORNER_NAMES];
const PIECE_STICKERS = [
  ...CENTER_STICKERS.map((index) => [index]),
  ...EDGE_STICKERS,
  ...CORNER_STICKERS,
];

/** Maps every face letter of `text`. Applied to a symmetry, it returns their composition. */
export function mapFaces(text, symmetry) {
  return [...text].map((letter) => symmetry[FACE_CODES.indexOf(letter)] ?? letter).join('');
}

/** Returns the index in `pieceNames` of the slot to which `symmetry` sends the slot `pieceName`. */
export function findMappedSlot(pieceName, pieceNames, symmetry) {
  const faceCodes = [...mapFaces(pieceName, symmetry)];
  return pieceNames.findIndex((name) => haveSameItems(name, faceCodes));
}

/** A reflection reverses the clockwise order of the faces around a corner. */
function isReflection(symmetry) {
  const mappedName = mapFaces(CORNER_NAMES[0], symmetry);
  return !CORNER_NAMES.some((name) => name.repeat(2).includes(mappedName));
}

/** Returns the image of the face move `moveName` under `symmetry`. */
export function mapFaceMove(moveName, symmetry) {
  const mappedName = mapFaces(moveName, symmetry);
  if (moveName.endsWith('2') || !isReflection(symmetry)) return mappedName;
  return moveName.endsWith("'") ? mappedName[0] : `${mappedName}'`;
}

const getStickerTargets = memoizeFunction((symmetry) => {
  const targets = [];
  PIECE_NAMES.forEach((name, slot) => {
    const targetSlot = findMappedSlot(name, PIECE_NAMES, symmetry);
    [...mapFaces(name, symmetry)].forEach((faceCode, offset) => {
      const targetOffset = PIECE_NAMES[targetSlot].indexOf(faceCode);
      targets[PIECE_STICKERS[slot][offset]] = PIECE_STICKERS[targetSlot][targetOffset];
    });
  });
  return targets;
});

/** Returns the image of `cube` under `symmetry`, which the image of any solution of `cube` solves. */
export function conjugateCube(cube, symmetry) {
  const targets = getStickerTargets(symmetry);
  const stickers = [];
  getCubeStickers(cube).forEach((faceCode, index) => {
    stickers[targets[index]] = faceCode;
  });
  return createCubeFromStickers(stickers);
}
