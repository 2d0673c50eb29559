import { rotateItems } from '../../puzzles/arrays';
import { memoizeFunction } from '../../puzzles/memoizeFunction';
import {
  CENTER_STICKERS,
  CORNER_NAMES,
  CORNER_STICKERS,
  EDGE_NAMES,
  EDGE_STICKERS,
  FACE_CODES,
} from '../cube/cubeLayout';

// A slot name lists faces, clockwise for a corner. A piece is an array of color codes in that
// order, so the piece at "FU" has its first color on the front and its second on the top.

export const BOTTOM_EDGES = ['DF', 'DR', 'DB', 'DL'];
export const BOTTOM_CORNERS = ['DFR', 'DRB', 'DBL', 'DLF'];
export const MIDDLE_EDGES = ['FR', 'BR', 'BL', 'FL'];
export const TOP_EDGES = ['UF', 'UR', 'UB', 'UL'];
export const TOP_CORNERS = ['URF', 'UBR', 'ULB', 'UFL'];

const getSlots = memoizeFunction(() => {
  const slotStickers = [
    ...EDGE_STICKERS,
    ...CORNER_STICKERS,
    ...CENTER_STICKERS.map((index) => [index]),
  ];
  return [...EDGE_NAMES, ...CORNER_NAMES, ...FACE_CODES].flatMap((name, slotIndex) =>
    slotStickers[slotIndex].map((_, offset) => ({
      name: rotateItems(name, offset).join(''),
      indices: rotateItems(slotStickers[slotIndex], offset),
    })),
  );
});

export const getStickerIndices = memoizeFunction(
  (slotName) => getSlots().find(({ name }) => name === slotName).indices,
);

export function readPiece(stickers, slotName) {
  return getStickerIndices(slotName).map((index) => stickers[index]);
}

/** Returns the piece that the centers assign to `slotName`. */
export function getExpectedPiece(stickers, slotName) {
  return [...slotName].map((faceCode) => stickers[getStickerIndices(faceCode)[0]]);
}

/** Returns the name of the slot that holds `piece`. */
export function findLocation(stickers, piece) {
  return getSlots().find(
    ({ indices }) =>
      stickers[indices[0]] === piece[0] &&
      indices.length === piece.length &&
      indices.every((index, offset) => stickers[index] === piece[offset]),
  ).name;
}

/** Returns the name of the slot in which `piece` is solved. */
export function findTarget(stickers, piece) {
  const centerColors = CENTER_STICKERS.map((index) => stickers[index]);
  return piece.map((color) => FACE_CODES[centerColors.indexOf(color)]).join('');
}

/** Compares two slot names without regard to orientation. */
export function isSameSlot(firstName, secondName) {
  return firstName.length === secondName.length && firstName.repeat(2).includes(secondName);
}

/** Whether the first sticker of `slotName` has the color of its face's center. */
export function isSlotOriented(stickers, slotName) {
  return readPiece(stickers, slotName)[0] === getExpectedPiece(stickers, slotName)[0];
}

export function isSlotSolved(stickers, slotName) {
  return findTarget(stickers, readPiece(stickers, slotName)) === slotName;
}
