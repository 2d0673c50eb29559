import { rotateCells } from '../faceGrid';
import { findMissingColorPair, isSameFace } from '../findDuplicateFace';
import { createSamples, createStickers } from './support/captures';

const SAMPLES = createSamples([...'RFBLUDDRF']);
const CRIMSON = [150, 20, 50];

function splitFaces(samples) {
  return [0, 9, 18, 27, 36, 45].map((start) => ({ samples: samples.slice(start, start + 9) }));
}

it('recognizes a face that is photographed again, rotated and darker', () => {
  const darkerSamples = SAMPLES.map((rgb) => rgb.map((value) => value * 0.7));

  expect(isSameFace(rotateCells(darkerSamples), SAMPLES)).toBe(true);
});

it('recognizes a repeated center among different stickers', () => {
  expect(isSameFace(SAMPLES, createSamples([...'BBBBUBBBB']))).toBe(true);
});

it('distinguishes a solved red face from a solved orange face', () => {
  expect(isSameFace(createSamples([...'RRRRRRRRR']), createSamples([...'LLLLLLLLL']))).toBe(false);
});

it('pairs two red centers when no center has the color of the green stickers', () => {
  const faces = splitFaces(createSamples(createStickers(1)).with(22, CRIMSON));

  expect(findMissingColorPair(faces)).toEqual([faces[2], faces[1]]);
});

it('does not pair two similar centers when every sticker matches a center', () => {
  const stickers = createStickers(1);
  const samples = createSamples(stickers).map((rgb, index) =>
    stickers[index] === 'L' ? CRIMSON : rgb,
  );

  expect(findMissingColorPair(splitFaces(samples))).toBeNull();
});
