/** A mask is a 24-bit integer with one bit for each slot of an orbit (see slots.js). */
import { memoizeFunction } from '../../puzzles/memoizeFunction';
import { FACE_CODES } from '../cube/cubeLayout';
import { SLOT_COUNT, SLOTS_PER_FACE } from './slots';

const HALF_SLOT_COUNT = SLOT_COUNT / 2;
const HALF_MASK_COUNT = 2 ** HALF_SLOT_COUNT;
const BITS_PER_BYTE = 8;
const FACE_MASK = 0b1111;

export function createMask(slots) {
  return slots.reduce((mask, slot) => mask | (1 << slot), 0);
}

/** Returns the mask of the slots on the faces that `faceCodes` names, such as "FB". */
export function getFaceMask(faceCodes) {
  return [...faceCodes].reduce(
    (mask, code) => mask | (FACE_MASK << (SLOTS_PER_FACE * FACE_CODES.indexOf(code))),
    0,
  );
}

/** Returns the mask of the slots of `orbit` whose sticker belongs on one of `faceCodes`. */
export function readMask(stickers, { stickerIndices }, faceCodes) {
  const isIncludedByFace = FACE_CODES.map((code) => faceCodes.includes(code));
  let mask = 0;
  for (let slot = 0; slot < stickerIndices.length; slot++) {
    if (isIncludedByFace[stickers[stickerIndices[slot]]]) mask |= 1 << slot;
  }
  return mask;
}

/**
 * Returns `{ low, middle, high }`, one table for each byte of a mask. `low[byte][moveIndex]` holds
 * the bits of that byte after the move. `targetLists` comes from `listSlotTargets`.
 */
export function createMaskMoves(targetLists) {
  function createByteRows(firstSlot) {
    let rows = [targetLists.map(() => 0)];
    for (let slot = firstSlot; slot < firstSlot + BITS_PER_BYTE; slot++) {
      const bits = targetLists.map((targets) => 1 << targets[slot]);
      rows = rows.concat(rows.map((row) => row.map((mask, moveIndex) => mask | bits[moveIndex])));
    }
    return rows;
  }
  const [low, middle, high] = [0, 1, 2].map((byte) => createByteRows(byte * BITS_PER_BYTE));
  return { low, middle, high };
}

/** Returns `mask` after a move. The scoring loops inline this, with the three rows looked up once. */
export function moveMask({ low, middle, high }, mask, moveIndex) {
  return (
    low[mask & 0xff][moveIndex] |
    middle[(mask >> 8) & 0xff][moveIndex] |
    high[mask >> 16][moveIndex]
  );
}

/** Returns the number of set bits for each half of a mask, `mask & 0xfff` or `mask >> 12`. */
export const getBitCounts = memoizeFunction(() => {
  const bitCounts = new Uint8Array(HALF_MASK_COUNT);
  for (let half = 1; half < HALF_MASK_COUNT; half++) {
    bitCounts[half] = bitCounts[half >> 1] + (half & 1);
  }
  return bitCounts;
});

/**
 * Numbers the `count` masks that have as many set bits as `exampleMask`. The rank of a mask is
 * `highRanks[mask >> 12] + lowRanks[mask & 0xfff]`.
 */
export function getRanking(exampleMask) {
  const bitCounts = getBitCounts();
  return getRankingByBitCount(bitCounts[exampleMask & 0xfff] + bitCounts[exampleMask >> 12]);
}

const getRankingByBitCount = memoizeFunction((bitCount) => {
  const bitCounts = getBitCounts();
  const halfCountsByBitCount = new Int32Array(HALF_SLOT_COUNT + 1);
  const lowRanks = Int32Array.from(bitCounts, (lowCount) => halfCountsByBitCount[lowCount]++);
  let count = 0;
  const highRanks = Int32Array.from(bitCounts, (highCount) => {
    const firstRank = count;
    if (highCount <= bitCount) count += halfCountsByBitCount[bitCount - highCount];
    return firstRank;
  });
  return { lowRanks, highRanks, count };
});
