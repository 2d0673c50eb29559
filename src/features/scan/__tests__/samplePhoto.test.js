import { BODIES, LIGHTS } from '../../../../dev/cubePhotos';
import { findPhotoProblem } from '../findPhotoProblem';
import { samplePhoto } from '../samplePhoto';
import { createPhoto } from './support/captures';

const CODES = 'RFBLUDDRF';

function getChroma(rgb) {
  return Math.max(...rgb) - Math.min(...rgb);
}

it('reads a white center around its logo', () => {
  const { cells } = samplePhoto(createPhoto(CODES));

  expect(getChroma(cells[4].rgb)).toBeLessThan(15);
});

it('reads a sticker around a highlight that covers half of its middle', () => {
  const { cells } = samplePhoto(createPhoto('RRRRRRRRR', LIGHTS.glare));

  expect(Math.min(...cells.map(({ rgb }) => getChroma(rgb)))).toBeGreaterThan(120);
});

it.each([
  ['a scrambled face in warm light', CODES, LIGHTS.warm, null],
  ['a solved face', 'BBBBBBBBB', LIGHTS.even, null],
  ['darkness', CODES, LIGHTS.dark, 'dark'],
  ['a reflection', CODES, LIGHTS.glare, 'glare'],
  ['overexposure', 'UUUDDLUFB', { ...LIGHTS.even, tint: [1.8, 1.8, 1.8] }, 'glare'],
  ['an empty table', null, LIGHTS.even, 'noCube'],
])('finds the problem of %s', (_, codes, light, expectedCause) => {
  expect(findPhotoProblem(samplePhoto(createPhoto(codes, light)))).toBe(expectedCause);
});

it.each(['stickerless', 'white'])('accepts a solved face of a cube with a %s body', (bodyName) => {
  const photo = createPhoto('FFFFFFFFF', LIGHTS.even, { body: BODIES[bodyName] });

  expect(findPhotoProblem(samplePhoto(photo))).toBeNull();
});

it('finds no cube in colors that change gradually', () => {
  const size = 72;
  const data = new Uint8ClampedArray(4 * size * size);
  for (let pixel = 0; pixel < size * size; pixel++) {
    data.set([100 + 2 * (pixel % size), 100 + 2 * (pixel / size), 150], 4 * pixel);
  }

  expect(findPhotoProblem(samplePhoto({ width: size, height: size, data }))).toBe('noCube');
});
