import { getCase } from '../../../puzzles/lastLayerCases';
import { createRandom } from '../../../puzzles/random';
import { chooseCase } from '../trainer/chooseCase';

const DRAW_COUNT = 2000;
const CASES = [getCase('OLL1'), getCase('OLL2')];

/** Returns the share of draws that choose the first of two cases with these means. */
function measureFirstShare(...meansMs) {
  const records = Object.fromEntries(
    meansMs.map((ms, index) => [CASES[index].id, ms && { recentMs: [ms] }]),
  );
  const random = createRandom(1);
  const draws = Array.from({ length: DRAW_COUNT }, () => chooseCase(CASES, records, random));
  return draws.filter((item) => item === CASES[0]).length / DRAW_COUNT;
}

it('chooses evenly when no case has a time', () => {
  expect(measureFirstShare()).toBeCloseTo(0.5, 1);
});

it('chooses a case that is twice as slow four times as often', () => {
  expect(measureFirstShare(4000, 2000)).toBeCloseTo(0.8, 1);
});

it('prefers an untimed case to an average one', () => {
  expect(measureFirstShare(undefined, 2000)).toBeGreaterThan(0.6);
});

it('still chooses a case that is far faster than the others', () => {
  expect(measureFirstShare(500, 600000)).toBeGreaterThan(0.03);
});
