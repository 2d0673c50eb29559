/**
 * The solver sees a cube as `stickers`, each the index of the face on which it belongs, and reads
 * them one orbit at a time. An orbit is the 24 positions that rotations of the cube give one
 * position. They are its slots, numbered `face * 4 + quarter turns about that face`.
 */
import { getPuzzle } from '../../puzzles/catalog';
import { FACE_CODES } from '../cube/cubeLayout';
import { createRange } from '../search/coordinates';
import { invertPermutation } from '../search/orbit';

export const SLOT_COUNT = 24;
export const SLOTS_PER_FACE = 4;

/** Tables that serve several sizes are built on the 5x5, which has every common kind of orbit. */
export const REFERENCE_SIZE = 5;

export function getCubePuzzle(size) {
  return getPuzzle(String(size).repeat(3));
}

export function getStickerFace(size, stickerIndex) {
  return Math.floor(stickerIndex / (size * size));
}

/** Returns the orbit of the sticker at `row` and `column` of a face, counted from 0. */
export function createOrbit(size, row, column) {
  const last = size - 1;
  const faceOffsets = [
    row * size + column,
    column * size + (last - row),
    (last - row) * size + (last - column),
    (last - column) * size + row,
  ];
  const stickerIndices = FACE_CODES.flatMap((_, face) =>
    faceOffsets.map((offset) => face * size * size + offset),
  );
  return { size, stickerIndices };
}

/** Ring `layer` has the centers that are `layer` rows from the edge. The innermost may be 2x2. */
export function hasTCenters(size, layer) {
  return 2 * layer + 2 < size;
}

/** Returns the orbit of the x-centers at the corners of a ring, then any t-centers next to them. */
export function listRingOrbits(size, layer) {
  const columns = hasTCenters(size, layer) ? [layer, layer + 1] : [layer];
  return columns.map((column) => createOrbit(size, layer, column));
}

/** Returns the slot to which a `permutation` of the stickers sends each slot of the orbit. */
export function getSlotTargets({ stickerIndices }, permutation) {
  return invertPermutation(
    stickerIndices.map((stickerIndex) => stickerIndices.indexOf(permutation[stickerIndex])),
  );
}

/**
 * Returns `targets[moveIndex][slot]`, the slot to which each move sends each slot. The identity
 * follows the last move, so that every table can also score a state without moving it.
 */
export function listSlotTargets(orbit, moves) {
  const { getMovePermutation } = getCubePuzzle(orbit.size);
  const targetLists = moves.map(({ name }) => getSlotTargets(orbit, getMovePermutation(name)));
  return [...targetLists, createRange(SLOT_COUNT)];
}
