import { DNF } from '../../../times/results';
import { computeHistogram } from '../histogram';

it('counts finished solves in round ranges', () => {
  const bins = computeHistogram([10000, 10990, DNF, 15000]);

  expect(bins.filter(({ count }) => count > 0)).toEqual([
    { label: '10–11', count: 2 },
    { label: '15–16', count: 1 },
  ]);
});

it('puts an outlier in an open last range', () => {
  const results = [...Array(50).fill([10000, 15000]).flat(), 600000];

  expect(computeHistogram(results).at(-1)).toEqual({ label: '15+', count: 51 });
});
