import { HOUR_COUNT, PINS } from '../../puzzles/clock/dials';
import { memoizeFunction } from '../../puzzles/memoizeFunction';
import { getResidue } from '../../puzzles/modular';
import { createRange } from '../search/coordinates';
import { packCorners } from './corners';

// A partial turn raises one pin or two adjacent pins, and leaves some edge dials in place. The five
// center and edge dials of a side give five equations in nine unknowns: the eight partial turns and
// the total of the full turns. Any hours for the four single pins determine the other five.

const { UL, UR, DL, DR } = PINS;
const PARTIAL_PIN_SETS = [UL, UR, DL, DR, UL | UR, UL | DL, UR | DR, DL | DR];

/**
 * An edge dial falls behind the center only in the turns that raise neither pin beside it: those of
 * the two opposite pins, alone or together. Returns the hours of the joint turn, by the sum of the
 * hours of the single ones.
 */
function listPairHours(centerTarget, edgeTarget) {
  return createRange(2 * HOUR_COUNT).map((singleHours) =>
    getResidue(centerTarget - edgeTarget - singleHours, HOUR_COUNT),
  );
}

/** Returns all hours of the four single pins, four bits each, in lists by their partial turn count. */
function groupSingleHours({ u, l, r, d }) {
  const hourCount = HOUR_COUNT;
  const listsByCount = Array.from({ length: PARTIAL_PIN_SETS.length + 1 }, () => []);
  for (let ul = 0; ul < hourCount; ul++) {
    for (let ur = 0; ur < hourCount; ur++) {
      for (let dl = 0; dl < hourCount; dl++) {
        const count = (ul > 0) + (ur > 0) + (dl > 0) + (u[ul + ur] > 0) + (l[ul + dl] > 0);
        const highBits = (ul << 12) | (ur << 8) | (dl << 4);
        for (let dr = 0; dr < hourCount; dr++) {
          listsByCount[count + (dr > 0) + (r[ur + dr] > 0) + (d[dl + dr] > 0)].push(highBits | dr);
        }
      }
    }
  }
  return listsByCount;
}

/**
 * Returns `getSolutions(turnCount)`, which lists the solutions with that many partial turns as
 * `{ amounts, corners, fullHours }`: the hours of each partial turn, their corner vector, and the
 * total left for the full turns. `targets` holds the hours by which each of a side's nine dials must
 * advance; its corners are ignored.
 */
export function createPartialSolver(targets) {
  const [, top, , left, center, right, , bottom] = targets;
  const pairHours = {
    u: listPairHours(center, bottom),
    l: listPairHours(center, right),
    r: listPairHours(center, left),
    d: listPairHours(center, top),
  };
  const [modulus, pack] = [HOUR_COUNT, packCorners];
  // Keeps `fullHours` positive.
  const base = center + PARTIAL_PIN_SETS.length * modulus;

  function createSolution(singleHours) {
    const ul = singleHours >> 12;
    const ur = (singleHours >> 8) & 15;
    const dl = (singleHours >> 4) & 15;
    const dr = singleHours & 15;
    const u = pairHours.u[ul + ur];
    const l = pairHours.l[ul + dl];
    const r = pairHours.r[ur + dr];
    const d = pairHours.d[dl + dr];
    return {
      amounts: [ul, ur, dl, dr, u, l, r, d],
      corners: pack([
        (ul + u + l) % modulus,
        (ur + u + r) % modulus,
        (dl + d + l) % modulus,
        (dr + d + r) % modulus,
      ]),
      fullHours: (base - ul - ur - dl - dr - u - l - r - d) % modulus,
    };
  }

  // Most solutions have seven or eight turns, and a search rarely needs those.
  const singleHoursByCount = groupSingleHours(pairHours);
  return memoizeFunction((turnCount) => singleHoursByCount[turnCount]?.map(createSolution) ?? []);
}

export function listPartialTurns({ amounts }) {
  return PARTIAL_PIN_SETS.map((pins, index) => ({ pins, hours: amounts[index] })).filter(
    ({ hours }) => hours !== 0,
  );
}
