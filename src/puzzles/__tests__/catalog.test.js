import { getPuzzle, listPuzzles } from '../catalog';

it('lists the PuzzleType fields of the 3x3', () => {
  expect(listPuzzles()).toContainEqual({
    id: '333',
    name: '3×3',
    faceCount: 6,
    stickerCount: 54,
    inputKind: 'net',
    scannable: true,
    freePlay: true,
  });
});

it('builds a puzzle once', () => {
  expect(getPuzzle('333')).toBe(getPuzzle('333'));
});

it('rejects an unknown puzzleId', () => {
  expect(() => getPuzzle('999')).toThrow('puzzleId "999" is not in the catalog');
});

it('starts an entry with only the centers filled', () => {
  const { stickers } = getPuzzle('333').createEntryState();

  expect(stickers.map((code) => code ?? '.').join('')).toBe(
    '....U........R........F........D........L........B....',
  );
});
