import { DNF } from '../../../times/results';
import { runSteps } from '../../../times/steps';
import { chooseTicks, selectChartPoints, splitAtGaps } from '../chartLayout';

const toPoints = (results) => runSteps(selectChartPoints(results, 5, 0)).singles;

it('leaves a gap at a DNF', () => {
  const runs = splitAtGaps(toPoints([1000, 2000, DNF, 3000]));

  expect(runs.map((run) => run.map(({ index }) => index))).toEqual([[0, 1], [3]]);
});

it('ends the rolling average at the last solve', () => {
  const { averages } = runSteps(selectChartPoints([1000, 2000, 3000, 4000], 3, 0));

  expect(averages).toEqual([
    { index: 2, ms: 2000 },
    { index: 3, ms: 3000 },
  ]);
});

it('keeps the best solve when it reduces a long history', () => {
  const results = Array(10000).fill(15000).fill(8000, 4321, 4322);

  const points = toPoints(results);

  expect(points.length).toBeLessThan(250);
  expect(points).toContainEqual({ index: 4321, ms: 8000 });
});

it('does not stretch the axis to an outlier', () => {
  const ticks = chooseTicks(toPoints([...Array(99).fill(15000), 3600000]));

  expect(ticks.at(-1)).toBeLessThan(30000);
});

it('gives equal results an axis with a height', () => {
  expect(chooseTicks(toPoints([10000, 10000]))).toEqual([10000, 10200]);
});
