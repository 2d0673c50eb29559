import { getPuzzle, listPuzzles } from '../../puzzles/catalog';
import { createPalette } from '../../puzzles/palette';
import { getIcon, resolveIconColors } from '../icons';
import { createPicture } from '../picture';
import { getPuzzleColors } from '../stickerColors';

it.each(listPuzzles())('has the output of scripts/generatePuzzleIcons.js for $id', ({ id }) => {
  const puzzle = getPuzzle(id);
  const icon = getIcon(id);
  const palette = createPalette(puzzle.colorSchemeId);
  const puzzleColors = getPuzzleColors(false);
  const options = { state: puzzle.createSolvedState(), size: icon.size, palette, puzzleColors };

  const paths = resolveIconColors(icon, palette, puzzleColors);

  expect(paths).toEqual(createPicture(puzzle, options).paths);
});
