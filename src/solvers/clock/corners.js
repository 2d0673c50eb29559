import { CORNERS, HOUR_COUNT } from '../../puzzles/clock/dials';
import { getResidue } from '../../puzzles/modular';

// A corner vector holds the hours of the four corner dials. Each of its two bytes holds two dials
// in base 12, so a subtraction is two table reads.

const PAIR_COUNT = HOUR_COUNT ** 2;

/** Every corner vector is below this. */
export const CORNER_RANGE = PAIR_COUNT << 8;

export function packCorners(hours) {
  return ((hours[0] * HOUR_COUNT + hours[1]) << 8) | (hours[2] * HOUR_COUNT + hours[3]);
}

/** Returns the corner vector of a turn by `hours` with `pins` raised. */
export function getTurnCorners(pins, hours) {
  return packCorners(CORNERS.map(({ pin }) => (pins & pin ? hours : 0)));
}

export function listCornerVectors() {
  const vectors = [];
  for (let high = 0; high < PAIR_COUNT; high++) {
    for (let low = 0; low < PAIR_COUNT; low++) vectors.push((high << 8) | low);
  }
  return vectors;
}

/** Returns the table of `first - second` for two bytes, indexed by `first << 8 | second`. */
export function buildPairDifferences() {
  const differences = new Uint8Array(CORNER_RANGE);
  for (const index of listCornerVectors()) {
    const [first, second] = [index >> 8, index & 0xff];
    const high = Math.floor(first / HOUR_COUNT) - Math.floor(second / HOUR_COUNT);
    differences[index] =
      getResidue(high, HOUR_COUNT) * HOUR_COUNT + getResidue(first - second, HOUR_COUNT);
  }
  return differences;
}

/** Returns the function that subtracts one corner vector from another. */
export function createSubtraction(pairDifferences) {
  return (first, second) =>
    (pairDifferences[(first & 0xff00) | (second >> 8)] << 8) |
    pairDifferences[((first & 0xff) << 8) | (second & 0xff)];
}
