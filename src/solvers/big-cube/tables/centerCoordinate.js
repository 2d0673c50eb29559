import { createMaskMoves, getFaceMask, moveMask, readMask } from '../masks';
import { listSlotTargets, SLOT_COUNT } from '../slots';
import { buildCoordinate, findKeyIndex } from './coordinate';

// The key is the masks of one or two orbits, as the digits of a 48-bit number.
const MASK_BASE = 2 ** SLOT_COUNT;

function packMasks(masks) {
  return masks.reduce((key, mask, index) => key + mask * MASK_BASE ** index, 0);
}

/** Builds the coordinate of where the centers of `faceCodes` are, in one or two `orbits`. */
export function buildCenterCoordinate({ orbits, faceCodes, moves }, job) {
  const [firstMoves, secondMoves] = orbits.map((orbit) =>
    createMaskMoves(listSlotTargets(orbit, moves)),
  );
  function getNextKey(key, moveIndex) {
    const firstMask = moveMask(firstMoves, key % MASK_BASE, moveIndex);
    if (!secondMoves) return firstMask;
    return firstMask + moveMask(secondMoves, Math.floor(key / MASK_BASE), moveIndex) * MASK_BASE;
  }
  const solvedKey = packMasks(orbits.map(() => getFaceMask(faceCodes)));
  return buildCoordinate({ solvedKey, moves, getNextKey }, job);
}

/** `orbits` may belong to a larger cube than the one on which `coordinate` was built. */
export function readCenterIndex(coordinate, stickers, orbits, faceCodes) {
  const masks = orbits.map((orbit) => readMask(stickers, orbit, faceCodes));
  return findKeyIndex(coordinate, packMasks(masks));
}
