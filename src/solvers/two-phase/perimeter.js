import { HASH_BIT_COUNT, SYMMETRY_BIT_COUNT, SYMMETRY_COUNT } from './symmetryTables';

/**
 * A perimeter records, by hash, every state within `radius` moves of a phase's goal:
 * - `bitmap` has bit `hash` set for each of them;
 * - `margins[hash & MARGIN_INDEX_MASK]` is at least `radius` minus the state's distance.
 * A collision only makes a state look closer than it is, so pruning never loses a solution.
 *
 * Both phases have three coordinates, and their tables have the same names: `primaryMoves`,
 * `secondaryMoves` and `tertiaryMoves`; the class tables of the primary coordinate; `secondaryKeys`
 * and `tertiaryKeys`. A state is hashed under a symmetry `s` that minimises its primary coordinate:
 *
 *   hash = classHash ^ secondaryKeys[secondary * 16 + s] ^ tertiaryKeys[tertiary * 16 + s]
 *
 * The XOR of the last two terms identifies the images of both coordinates.
 */
export const MARGIN_INDEX_MASK = 2 ** 20 - 1;

const BITMAP_BYTE_COUNT = 2 ** HASH_BIT_COUNT / 8;
const VISITED_INDEX_MASK = 2 ** 20 - 1;
const VISITED_PROBE_STRIDE = 65537;
const PRIMARY_VALUE_LIMIT = 2 ** 16;
const FRONTIER_ENTRY_LENGTH = 4;
const ENTRIES_PER_POLL = 512;
const NO_TURN = -1;
// An estimate of the ratio between the sizes of consecutive depths, for progress reports only.
const DEPTH_GROWTH_FACTOR = 8;

/** Returns an exact set of (hash, representative) pairs as its `add`, which is true for a new pair. */
function createVisitedSet() {
  const entries = new Float64Array(VISITED_INDEX_MASK + 1);
  return function addVisited(hash, representative) {
    const entry = hash * PRIMARY_VALUE_LIMIT + representative + 1;
    let index = hash & VISITED_INDEX_MASK;
    while (entries[index] !== 0) {
      if (entries[index] === entry) return false;
      index = (index + VISITED_PROBE_STRIDE) & VISITED_INDEX_MASK;
    }
    entries[index] = entry;
    return true;
  };
}

/** Searches breadth first from the goal, expanding one state of each symmetry class. */
export function buildPerimeter({ tables, moves, radius }, job) {
  const { primaryMoves, secondaryMoves, tertiaryMoves, secondaryKeys, tertiaryKeys } = tables;
  const { representatives, symmetryMasks, classKeys } = tables;
  const symmetryCount = SYMMETRY_COUNT;
  const symmetryBitCount = SYMMETRY_BIT_COUNT;
  const moveCount = moves.length;
  const turnIndices = moves.map(({ turnIndex }) => turnIndex);
  const bitmap = new Uint8Array(BITMAP_BYTE_COUNT);
  const margins = new Uint8Array(MARGIN_INDEX_MASK + 1);
  const addVisited = createVisitedSet();
  const symmetriesByBit = new Uint8Array(2 ** symmetryCount);
  for (let symmetry = 0; symmetry < symmetryCount; symmetry++)
    symmetriesByBit[1 << symmetry] = symmetry;

  /**
   * Records a state under every symmetry that minimises `primary`, because a lookup tries only the
   * first. Returns true if the state is new and inside the outermost depth.
   */
  function addState(primary, secondary, tertiary, margin) {
    const classHash = classKeys[primary] >> symmetryBitCount;
    let isNew = false;
    // `mask & -mask` is the lowest set bit, and `mask & (mask - 1)` clears it.
    for (let mask = symmetryMasks[primary]; mask !== 0; mask &= mask - 1) {
      const symmetry = symmetriesByBit[mask & -mask];
      const hash =
        classHash ^
        secondaryKeys[secondary * symmetryCount + symmetry] ^
        tertiaryKeys[tertiary * symmetryCount + symmetry];
      bitmap[hash >> 3] |= 1 << (hash & 7);
      if (margin > 0 && addVisited(hash, representatives[primary])) {
        isNew = true;
        if (margins[hash & MARGIN_INDEX_MASK] === 0) margins[hash & MARGIN_INDEX_MASK] = margin;
      }
    }
    return isNew;
  }

  /** A frontier is a flat list of entries: three coordinates and the turn that led to them. */
  function expandFrontier(frontier, margin, depthJob) {
    const nextFrontier = [];
    for (let offset = 0; offset < frontier.length; offset += FRONTIER_ENTRY_LENGTH) {
      if (offset % (ENTRIES_PER_POLL * FRONTIER_ENTRY_LENGTH) === 0) {
        depthJob.checkCancelled();
        depthJob.reportProgress(offset / frontier.length);
      }
      const primaryRow = frontier[offset] * moveCount;
      const secondaryRow = frontier[offset + 1] * moveCount;
      const tertiaryRow = frontier[offset + 2] * moveCount;
      const previousTurnIndex = frontier[offset + 3];
      for (let move = 0; move < moveCount; move++) {
        if (turnIndices[move] === previousTurnIndex) continue;
        const primary = primaryMoves[primaryRow + move];
        const secondary = secondaryMoves[secondaryRow + move];
        const tertiary = tertiaryMoves[tertiaryRow + move];
        if (addState(primary, secondary, tertiary, margin)) {
          nextFrontier.push(primary, secondary, tertiary, turnIndices[move]);
        }
      }
    }
    return nextFrontier;
  }

  addState(0, 0, 0, radius);
  let frontier = [0, 0, 0, NO_TURN];
  for (let margin = radius - 1; margin >= 0; margin--) {
    const endFraction = DEPTH_GROWTH_FACTOR ** -margin;
    const depthJob = job.createSubjob(endFraction / DEPTH_GROWTH_FACTOR, endFraction);
    frontier = expandFrontier(frontier, margin, depthJob);
  }
  return { bitmap, margins };
}
