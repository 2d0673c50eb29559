/**
 * An edge of a 5x5 is a midge (middle edge piece) between two wings. Each piece is read from the
 * orbit of one of its stickers, so an edge has two slots, each the other's partner: one per wing, and
 * one per side of the midge.
 *
 * Without quarter turns of F and B, wings stay within two classes of twelve slots, high and low.
 */
import { memoizeFunction } from '../../puzzles/memoizeFunction';
import { FACE_CODES } from '../cube/cubeLayout';
import { createRange } from '../search/coordinates';
import { ALL_AXES, listBlockMoves, NO_AXES } from './blockMoves';
import { createMask } from './masks';
import {
  createOrbit,
  getCubePuzzle,
  getStickerFace,
  listSlotTargets,
  REFERENCE_SIZE,
  SLOT_COUNT,
} from './slots';

// The moves of the three edge stages, on a 4x4 or 5x5. Each list is a subset of the one before.
export const listOrientMoves = () => listBlockMoves([ALL_AXES, NO_AXES]);
export const listFourEdgeMoves = () => listBlockMoves(['UR', NO_AXES]);
export const listLastEdgeMoves = () =>
  listBlockMoves(['U', NO_AXES]).filter(({ depth, axis }) => depth === 1 || axis !== 'U');

const WING_COLUMN = 1;
const MIDGE_COLUMN = 2;

export const createWingOrbit = () => createOrbit(REFERENCE_SIZE, 0, WING_COLUMN);

export function listWingTargets(moves) {
  return listSlotTargets(createWingOrbit(), moves);
}

export function listMidgeTargets(moves) {
  return listSlotTargets(createOrbit(REFERENCE_SIZE, 0, MIDGE_COLUMN), moves);
}

/** Returns, by column, the two sticker indices of the piece in each slot, the slot's own first. */
const getEdgeStickers = memoizeFunction((size) => {
  const { pieces, stickers } = getCubePuzzle(size).geometry;
  const getPieceStickers = (index) => pieces[stickers[index].pieceIndex].stickerIndices;
  return createRange(size).map((column) =>
    createOrbit(size, 0, column).stickerIndices.map((index) => [
      index,
      getPieceStickers(index).find((otherIndex) => otherIndex !== index),
    ]),
  );
});

/** Returns the slot of the edge between two faces, indexed by `ownFace * 6 + otherFace`. */
const getSlotsByFaces = memoizeFunction((size) => {
  const slots = [];
  getEdgeStickers(size)[WING_COLUMN].forEach((stickerIndices, slot) => {
    const [ownFace, otherFace] = stickerIndices.map((index) => getStickerFace(size, index));
    slots[ownFace * FACE_CODES.length + otherFace] = slot;
  });
  return slots;
});

/** Returns, for each slot of the edge pieces in `column`, the slot in which its piece is solved. */
export function readSolvedEdgeSlots(stickers, size, column) {
  const slotsByFaces = getSlotsByFaces(size);
  const faceCount = FACE_CODES.length;
  return getEdgeStickers(size)[column].map(
    (indices) => slotsByFaces[stickers[indices[0]] * faceCount + stickers[indices[1]]],
  );
}

function listReachableWingSlots(moves) {
  const targetLists = listWingTargets(moves);
  const slots = [0];
  for (let index = 0; index < slots.length; index++) {
    const targetSlots = new Set(targetLists.map((targets) => targets[slots[index]]));
    slots.push(...[...targetSlots].filter((slot) => !slots.includes(slot)));
  }
  return slots;
}

/**
 * Returns the fixed slot classes:
 * - `partnerSlots[slot]`
 * - `highSlots` and their `highMask`
 * - `equatorSlots`, the four high slots between the top and bottom layers
 * - `lastEdgeSlots`, the other eight, and `lastEdgeIndices[slot]`, the index among those of a slot
 *   or its partner, which is -1 on the equator
 */
export const getEdgeSlots = memoizeFunction(() => {
  const midgeStickers = getEdgeStickers(REFERENCE_SIZE)[MIDGE_COLUMN];
  const partnerSlots = midgeStickers.map(([, otherIndex]) =>
    midgeStickers.findIndex(([ownIndex]) => ownIndex === otherIndex),
  );
  const highSlots = listReachableWingSlots(listFourEdgeMoves());
  const lastEdgeSlots = listReachableWingSlots(listLastEdgeMoves());
  return {
    partnerSlots,
    highSlots,
    highMask: createMask(highSlots),
    equatorSlots: highSlots.filter((slot) => !lastEdgeSlots.includes(slot)),
    lastEdgeSlots,
    lastEdgeIndices: createRange(SLOT_COUNT).map((slot) =>
      lastEdgeSlots.findIndex((lastSlot) => lastSlot === slot || lastSlot === partnerSlots[slot]),
    ),
  };
});
