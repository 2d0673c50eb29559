import { createRandom } from '../../puzzles/random';
import { computeRollingAverages, findLowestIndex } from '../averages';
import { findBestAverage } from '../bestAverage';
import { DNF } from '../results';
import { AVERAGE_SIZES } from '../statistics';
import { runSteps } from '../steps';

const RESULT_COUNT = 3000;

describe.each([
  ['steady', (random) => 10000 + Math.round(random() * 5000)],
  ['worsening', (random, index) => 10000 + index + Math.round(random() * 5000)],
  ['often tied', (random) => (random() < 0.5 ? 10000 : 11000)],
  ['often DNF', (random) => (random() < 0.1 ? DNF : Math.round(random() * 20000))],
  ['all DNF', () => DNF],
])('with %s results', (_, createResult) => {
  it.each(AVERAGE_SIZES)('finds the first lowest average of %i', (size) => {
    const random = createRandom(size);
    const results = Array.from({ length: RESULT_COUNT }, (_, index) => createResult(random, index));
    const averages = computeRollingAverages(results, size);
    const startIndex = findLowestIndex(averages);

    expect(runSteps(findBestAverage(results, size))).toEqual({
      ms: averages[startIndex],
      startIndex,
    });
  });
});

it('finds no average among too few results', () => {
  expect(runSteps(findBestAverage([1000, 2000], 3))).toBeNull();
});
