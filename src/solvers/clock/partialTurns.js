import { HOUR_COUNT, PINS } from '../../puzzles/clock/dials';
import { packCorners } from './corners';

// A partial turn raises one pin or two adjacent pins, and leaves some edge dials in place. The five
// center and edge dials of a side give five equations in nine unknowns: the eight partial turns and
// the total of the full turns. Any hours for the four single pins determine the other five.

const { UL, UR, DL, DR } = PINS;
const PARTIAL_PIN_SETS = [UL, UR, DL, DR, UL | UR, UL | DL, UR | DR, DL | DR];
const SINGLE_PIN_COUNT = 4;
const SOLUTION_COUNT = HOUR_COUNT ** SINGLE_PIN_COUNT;
const SOLUTIONS_PER_POLL = 2048;

/**
 * Returns the function from an index below 12⁴ to `{ amounts, corners, fullHours }`: the hours of
 * each partial turn, their corner vector, and the total left for the full turns. `targets` holds
 * the hours by which each of a side's nine dials must advance; its corners are ignored.
 */
function createPartialSolver(targets) {
  const [, top, , left, center, right, , bottom] = targets;
  const modulus = HOUR_COUNT;
  // Keeps every difference below positive.
  const base = center + 8 * modulus;
  const pack = packCorners;

  return (index) => {
    const ul = index % modulus;
    const ur = ((index / modulus) | 0) % modulus;
    const dl = ((index / modulus ** 2) | 0) % modulus;
    const dr = (index / modulus ** 3) | 0;
    // An edge dial falls behind the center by the turns that raise neither pin beside it.
    const u = (base - bottom - ul - ur) % modulus;
    const l = (base - right - ul - dl) % modulus;
    const r = (base - left - ur - dr) % modulus;
    const d = (base - top - dl - dr) % modulus;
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
  };
}

/** Returns every solution for `targets`, in lists indexed by their number of partial turns. */
export function listPartialSolutions(targets, job) {
  const getSolution = createPartialSolver(targets);
  const solutionsByCount = Array.from({ length: PARTIAL_PIN_SETS.length + 1 }, () => []);
  for (let index = 0; index < SOLUTION_COUNT; index++) {
    if (index % SOLUTIONS_PER_POLL === 0) job.checkCancelled();
    const solution = getSolution(index);
    solutionsByCount[solution.amounts.filter(Boolean).length].push(solution);
  }
  return solutionsByCount;
}

export function listPartialTurns({ amounts }) {
  return PARTIAL_PIN_SETS.map((pins, index) => ({ pins, hours: amounts[index] })).filter(
    ({ hours }) => hours !== 0,
  );
}
