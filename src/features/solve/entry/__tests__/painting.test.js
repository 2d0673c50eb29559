import { getFillIndices } from '../net/painting';

const FACE = { stickerIndices: [0, 1, 2], centerStickerIndex: 1 };

it('fills only the blank stickers of an unfinished face', () => {
  expect(getFillIndices({ stickers: ['R', 'U', null] }, FACE)).toEqual([2]);
});

it('fills all of a finished face but its fixed centre', () => {
  expect(getFillIndices({ stickers: ['R', 'U', 'F'] }, FACE)).toEqual([0, 2]);
});
