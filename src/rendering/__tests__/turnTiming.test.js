import { easeTurn, getTurnDurationMs } from '../turnTiming';

it('eases from 0 to 1, slowest at both ends', () => {
  expect([easeTurn(0), easeTurn(1)]).toEqual([0, 1]);
  expect(easeTurn(0.1)).toBeLessThan(0.1);
  expect(easeTurn(0.9)).toBeGreaterThan(0.9);
});

it('gives a half turn 1.45 times the duration of a quarter turn', () => {
  expect(getTurnDurationMs(-Math.PI / 2, 200)).toBeCloseTo(200);
  expect(getTurnDurationMs(Math.PI, 200)).toBeCloseTo(290);
});

it('takes three times as long for three half turns as for one', () => {
  expect(getTurnDurationMs(3 * Math.PI, 200)).toBeCloseTo(3 * getTurnDurationMs(Math.PI, 200));
});
