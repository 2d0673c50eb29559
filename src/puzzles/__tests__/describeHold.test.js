import { createPalette } from '../palette';
import { PLANE_CUT_PUZZLES } from './support/planeCutPuzzles';

const palette = createPalette('cube');
const { 222: cube2, 333: cube3 } = PLANE_CUT_PUZZLES;

it.each([
  ['F', 'Green centre facing you, white on top'],
  ['U', 'White centre facing you, blue on top'],
  ['D', 'Yellow centre facing you, green on top'],
])('names the centers for face %s', (faceCode, sentence) => {
  expect(cube3.describeHold(cube3.createEntryState(), palette, faceCode)).toBe(sentence);
});

it('names a corner when there are no centers', () => {
  expect(cube2.describeHold(cube2.createSolvedState(), palette)).toBe(
    'White, green and orange corner at the top left, its green side facing you',
  );
});

it('names positions while a puzzle without centers is incomplete', () => {
  expect(cube2.describeHold(cube2.createEntryState(), palette, 'R')).toBe(
    'Right face towards you, top face above it',
  );
});
