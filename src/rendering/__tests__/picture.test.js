import { getPuzzle, listPuzzles } from '../../puzzles/catalog';
import { createPalette } from '../../puzzles/palette';
import { createPicture } from '../picture';
import { getPuzzleColors } from '../stickerColors';

const SIZE = 64;
const cube = getPuzzle('333');
const cubePalette = createPalette('cube');
const puzzleColors = getPuzzleColors(false);

function createPaths(puzzle, options) {
  const palette = createPalette(puzzle.colorSchemeId);
  const state = puzzle.createSolvedState();
  return createPicture(puzzle, { state, size: SIZE, palette, puzzleColors, ...options }).paths;
}

it.each(listPuzzles())('fits $id in its square', ({ id }) => {
  const coordinates = createPaths(getPuzzle(id)).flatMap(({ d }) =>
    d
      .split(/[MLQZ ]+/)
      .filter(Boolean)
      .map(Number),
  );

  expect(Math.min(...coordinates)).toBeGreaterThanOrEqual(0);
  expect(Math.max(...coordinates)).toBeLessThanOrEqual(SIZE);
});

it('draws a solved cube as one body path and one path per visible colour', () => {
  const fills = createPaths(cube).map(({ fill }) => fill);

  const { U, F, R } = cubePalette;
  expect(fills.sort()).toEqual([puzzleColors.body, U.hex, F.hex, R.hex].sort());
});

it.each(['R', 'L'])('paints the slab nearest the viewer last during %s', (move) => {
  const fills = createPaths(cube, { move, fraction: 0.2 }).map(({ fill }) => fill);

  expect(fills.indexOf(cubePalette.R.hex)).toBeGreaterThan(fills.lastIndexOf(puzzleColors.body));
});

it('uses the fixed colour of a sticker that has one', () => {
  const shape = cube.getShape(cube.createSolvedState());
  const pieces = shape.pieces.map((piece) => ({
    ...piece,
    stickers: piece.stickers.map((sticker) => ({ ...sticker, color: '#c0c0c0' })),
  }));

  const paths = createPaths({ ...cube, getShape: () => ({ ...shape, pieces }) });

  expect(paths.map(({ fill }) => fill)).toEqual([puzzleColors.body, '#c0c0c0']);
});

describe('letters', () => {
  const countLetterPaths = (options) =>
    createPaths(cube, { showLetters: true, ...options }).filter(({ fill }) => fill === 'none')
      .length;

  it('are drawn on a large picture', () => {
    expect(countLetterPaths({ size: 180 })).toBeGreaterThan(0);
  });

  it('are omitted where they would be illegible', () => {
    expect(countLetterPaths({ size: 44 })).toBe(0);
  });

  it('are omitted from dimmed stickers', () => {
    const dimmedIndices = [...cube.geometry.stickers.keys()];

    expect(countLetterPaths({ size: 180, dimmedIndices })).toBe(0);
  });
});

it('draws every dimmed sticker in the same grey', () => {
  const paths = createPaths(cube, { dimmedIndices: [...cube.geometry.stickers.keys()] });

  expect(paths.map(({ fill }) => fill)).toEqual([puzzleColors.body, puzzleColors.dimmed]);
});
