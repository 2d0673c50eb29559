import { drawCubePhoto, LIGHTS } from '../../../../../dev/cubePhotos';
import { createPalette } from '../../../../puzzles/palette';
import { createRandom } from '../../../../puzzles/random';
import { PHOTO_SIZE } from '../../../../services/decodePhoto';
import { createRandomCube } from '../../../../solvers/cube/cube';
import { getCubeStickers } from '../../../../solvers/cube/cubeStickers';
import { addPhoto, confirmFace, createSession } from '../../scanSession';
import { getScanSteps } from '../../scanSteps';

/** Sticker colors as a camera sees them in daylight. */
const RGB_BY_CODE = {
  U: [220, 220, 220],
  R: [190, 25, 30],
  F: [25, 150, 70],
  D: [220, 200, 40],
  L: [235, 105, 25],
  B: [20, 70, 180],
};
export const BETWEEN_RED_AND_ORANGE = [210, 62, 28];
export const PALETTE = createPalette('cube');

export function createStickers(seed) {
  return getCubeStickers(createRandomCube(createRandom(seed)));
}

export function swapCodes(stickers, [a, b]) {
  return stickers.map((code) => ({ [a]: b, [b]: a })[code] ?? code);
}

export function createSamples(stickers) {
  return stickers.map((code) => RGB_BY_CODE[code]);
}

/** `codes` is a string or an array of nine face codes, or null for no cube. */
export function createPhoto(codes, light = LIGHTS.even, { seed = 1, body } = {}) {
  return drawCubePhoto(codes, { light, body, size: PHOTO_SIZE, random: createRandom(seed) });
}

/** Returns the photos of the six steps of a scan. */
export function createScanPhotos(stickers, light, seed = 1) {
  return getScanSteps().map(({ stickerIndices }, step) =>
    createPhoto(
      stickerIndices.map((index) => stickers[index]),
      light,
      { seed: [seed, step] },
    ),
  );
}

/** Returns the session after each of `photos` has been taken and confirmed. */
export function scanPhotos(photos, palette = PALETTE) {
  return photos.reduce(
    (session, photo) => confirmFace(addPhoto(session, photo, palette)),
    createSession(),
  );
}
