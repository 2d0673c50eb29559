import { LIGHTS } from '../../../../dev/cubePhotos';
import { createPalette } from '../../../puzzles/palette';
import { createCompleteDraft, createPartialDraft } from '../scanDraft';
import { rotateFace, selectStep } from '../scanSession';
import {
  createPhoto,
  createScanPhotos,
  createStickers,
  PALETTE,
  scanPhotos,
  swapCodes,
} from './support/captures';

const STICKERS = createStickers(2);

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
  const stickers = swapCodes(STICKERS, 'DB');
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

it('reads a cube whose faces are shown in another order', () => {
  const photos = createScanPhotos(STICKERS, LIGHTS.even);
  const { faces } = scanPhotos([4, 0, 5, 2, 1, 3].map((step) => photos[step]));

  expect(createCompleteDraft(faces, PALETTE).state.stickers).toEqual(STICKERS);
});

it('leaves the faces without a photo blank in a partial draft', () => {
  const { faces } = scanPhotos([createPhoto('RRRRBRRRR')]);

  const { stickers } = createPartialDraft(faces).state;

  expect(stickers.map((code) => code ?? '.').join('')).toBe(
    '....U........R........F........D........L....RRRRBRRRR',
  );
});
