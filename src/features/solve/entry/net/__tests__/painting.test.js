import { getPuzzle } from '../../../../../puzzles/catalog';
import { getExpectedCount, getFillIndices, paintStickers } from '../painting';

const GEOMETRY = { stickers: [{}, {}, {}] };
const FACE = { stickerIndices: [0, 1, 2], centerStickerIndex: 1 };

it('fills only the blank stickers of an unfinished face', () => {
  expect(getFillIndices(GEOMETRY, { stickers: ['R', 'U', null] }, FACE)).toEqual([2]);
});

it('fills all of a finished face but its fixed centre', () => {
  expect(getFillIndices(GEOMETRY, { stickers: ['R', 'U', 'F'] }, FACE)).toEqual([0, 2]);
});

describe('the expected count of a Tower colour', () => {
  const tower = getPuzzle('223');

  it.each([
    ['U', 'F', 6],
    ['F', 'U', 4],
  ])('is, for colour %s on face %s, %i', (colorCode, faceCode, expectedCount) => {
    const [index] = tower.geometry.facesByCode[faceCode].stickerIndices;
    const state = paintStickers(tower.createEntryState(), [index], colorCode);

    expect(getExpectedCount(tower, state, colorCode)).toBe(expectedCount);
  });

  it('follows the default arrangement until the colour is entered', () => {
    expect(getExpectedCount(tower, tower.createEntryState(), 'U')).toBe(4);
  });
});
