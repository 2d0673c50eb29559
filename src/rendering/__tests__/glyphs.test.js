import COLORS from '../../data/colors.json';
import { getTextStrokes } from '../glyphs';

it.each(Object.values(COLORS))('fits the letter $letter inside a sticker', ({ letter }) => {
  const distances = getTextStrokes(letter)
    .flat()
    .map(([x, y]) => Math.hypot(x, y));

  expect(distances.length).toBeGreaterThan(1);
  expect(Math.max(...distances)).toBeLessThan(0.8);
});
