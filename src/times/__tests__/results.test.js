import { formatEntry, formatTime, getResultMs, parseTime } from '../results';

it.each([
  [59997, 'none', '59.99'],
  [62500, 'none', '1:02.50'],
  [12345, 'plus2', '14.34+'],
  [12345, 'dnf', 'DNF'],
  [600990, 'none', '10:00'],
  [3723000, 'none', '1:02:03'],
])('formats %i ms with penalty %s as %s', (ms, penalty, expectedText) => {
  expect(formatEntry({ ms, penalty })).toBe(expectedText);
});

it('formats a missing result as a dash', () => {
  expect(formatTime(null)).toBe('–');
});

it('truncates a single to seconds from 10 minutes', () => {
  expect(getResultMs({ ms: 598990, penalty: 'plus2' })).toBe(600000);
});

it.each([
  ['12.34', 12340],
  ['12,34', 12340],
  ['1:02.5', 62500],
  [' 75 ', 75000],
  ['.5', 500],
  ['1:02:03.456', 3723456],
])('parses "%s"', (text, expectedMs) => {
  expect(parseTime(text)).toBe(expectedMs);
});

it.each(['', 'abc', '-3', '1e3', '1:75', '1:60:00', '1:', '1.2.3', '1:.5'])(
  'rejects "%s"',
  (text) => {
    expect(parseTime(text)).toBeNull();
  },
);
