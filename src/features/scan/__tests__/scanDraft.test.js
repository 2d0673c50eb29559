import { LIGHTS } from '../../../../dev/cubePhotos';
import { createPalette } from '../../../puzzles/palette';
import { createCompleteDraft, createPartialDraft } from '../scanDraft';
import { addPhoto, confirmFace, createSession, rotateFace, selectStep } from '../scanSession';
import { createPhoto, createScanPhotos, createStickers } from './support/captures';

const PALETTE = createPalette('cube');
const STICKERS = createStickers(2);

function scanPhotos(photos, palette = PALETTE) {
  return photos.reduce(
    (session, photo) => confirmFace(addPhoto(session, photo, palette)),
    createSession(),
  );
}

function swapCodes(stickers, [a, b]) {
  return stickers.map((code) => ({ [a]: b, [b]: a })[code] ?? code);
}

it.each(['even', 'warm', 'cool', 'dim'])('reads a cube in %s light', (lightName) => {
  const { faces } = scanPhotos(createScanPhotos(STICKERS, LIGHTS[lightName]));

  expect(createCompleteDraft(faces, PALETTE).state).toEqual({
    puzzleId: '333',
    stickers: STICKERS,
    source: 'scan',
  });
});

it("writes the codes of the user's palette", () => {
  const palette = createPalette('cube', { D: 'blue', B: 'yellow' });
  const photos = createScanPhotos(swapCodes(STICKERS, 'DB'), LIGHTS.even);

  const { state } = createCompleteDraft(scanPhotos(photos, palette).faces, palette);

  expect(state.stickers).toEqual(STICKERS);
});

it('keeps the colors of a cube whose arrangement differs from the palette', () => {
  const stickers = swapCodes(STICKERS, 'RL');
  const { faces } = scanPhotos(createScanPhotos(stickers, LIGHTS.warm));

  expect(createCompleteDraft(faces, PALETTE).state.stickers).toEqual(stickers);
});

it('names the face that it rotated', () => {
  const session = scanPhotos(createScanPhotos(STICKERS, LIGHTS.even));
  const { faces } = rotateFace(selectStep(session, 0));

  expect(createCompleteDraft(faces, PALETTE)).toMatchObject({
    state: { stickers: STICKERS },
    notice: 'The white face was rotated to fit.',
  });
});

it('gives a partial draft six different centers when the first face was not the requested one', () => {
  const { stickers } = createPartialDraft(scanPhotos([createPhoto('BBBBBBBBB')]).faces).state;

  expect([4, 13, 22, 31, 40, 49].map((index) => stickers[index]).join('')).toBe('BRFDLU');
});
