import { createRandom } from '../../puzzles/random';
import {
  computeAverageMs,
  computeCurrentAverageMs,
  computeRollingAverages,
  getDroppedIndices,
  getTrimCount,
} from '../averages';
import { DNF } from '../results';
import { AVERAGE_SIZES, computeStatistics } from '../statistics';
import { runSteps } from '../steps';
import { createEntries } from './support/entries';

it.each([
  ['drops the best and the worst', [10, 11, 12, 13, 14], 12000],
  ['counts one DNF as the worst result', ['DNF', 11, 12, 13, 14], 13000],
  ['is a DNF with two DNFs', ['DNF', 11, 'DNF', 13, 14], DNF],
  ['includes a +2', [{ ms: 10000, penalty: 'plus2' }, 11, 12, 12, 14], 12000],
  ['rounds to hundredths', [3.5, 3.99, 4.72, 4.72, 6], 4480],
  ['truncates the singles first', Array(5).fill(1.009), 1000],
  ['rounds to seconds above 10 minutes', [600, 601, 601], 601000],
  ['of three drops nothing', [10, 11, 'DNF'], DNF],
])('an average %s', (_, results, expectedMs) => {
  expect(computeAverageMs(createEntries(results))).toBe(expectedMs);
});

it('drops 5% at each end, rounded up', () => {
  expect([3, 5, 12, 50, 100].map(getTrimCount)).toEqual([0, 1, 1, 3, 5]);
});

it('has no ao5 with four solves', () => {
  expect(computeCurrentAverageMs(createEntries([10, 11, 12, 13]), 5)).toBeNull();
});

it('drops two different solves when all are equal', () => {
  expect(getDroppedIndices(createEntries(Array(5).fill(10)))).toEqual([0, 4]);
});

it.each(AVERAGE_SIZES)('matches sorting each window of %i results', (size) => {
  const random = createRandom(size);
  const results = Array.from({ length: 400 }, () =>
    random() < 0.05 ? DNF : 10 * Math.floor(random() * 40),
  );
  const expectedAverages = results.slice(size - 1).map((_, start) => {
    const sorted = results.slice(start, start + size).sort((a, b) => a - b || 0);
    const counted = sorted.slice(getTrimCount(size), size - getTrimCount(size));
    return counted.reduce((sum, ms) => sum + ms) / counted.length;
  });

  expect(computeRollingAverages(results, size)).toEqual(expectedAverages);
});

it('excludes DNFs from the mean', () => {
  expect(runSteps(computeStatistics(createEntries([10, 'DNF', 13]))).meanMs).toBe(11500);
});

it('locates the best and the current average', () => {
  const solves = createEntries([20, 10, 11, 12, 13, 14, 30, 31]);

  expect(runSteps(computeStatistics(solves)).averages[5]).toEqual({
    best: { ms: 12000, entries: solves.slice(0, 5) },
    current: { ms: 19000, entries: solves.slice(3) },
  });
});
