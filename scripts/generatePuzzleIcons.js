// Writes the picture of each solved puzzle to src/data/puzzleIcons.json, which PuzzleIcon draws.
// Run it after adding a puzzle, or changing a shape or `createPicture`.
// Usage: node scripts/generatePuzzleIcons.js
const fs = require('node:fs');
const { register } = require('node:module');
const path = require('node:path');
const { pathToFileURL } = require('node:url');
const COLOR_SCHEMES = require('../src/data/colorSchemes.json');

const ICON_SIZE = 64;
const OUTPUT_PATH = path.join(__dirname, '../src/data/puzzleIcons.json');

async function generatePuzzleIcons() {
  register('./sourceModuleHooks.mjs', pathToFileURL(__filename));
  const { getPuzzle, listPuzzles } = await import('../src/puzzles/catalog.js');
  const { createPalette } = await import('../src/puzzles/palette.js');
  const { createPicture } = await import('../src/rendering/picture.js');

  /** A color that the user can change is written as its code. */
  function createCodePalette(colorSchemeId) {
    const faces = COLOR_SCHEMES[colorSchemeId]?.faces;
    if (!faces) return createPalette(colorSchemeId);
    return Object.fromEntries(faces.map(({ code }) => [code, { hex: code }]));
  }

  function createIcon(puzzle) {
    const { colorSchemeId } = puzzle;
    const { paths } = createPicture(puzzle, {
      state: puzzle.createSolvedState(),
      size: ICON_SIZE,
      palette: createCodePalette(colorSchemeId),
      puzzleColors: { body: 'body' },
    });
    return { colorSchemeId, size: ICON_SIZE, paths };
  }

  const icons = Object.fromEntries(listPuzzles().map(({ id }) => [id, createIcon(getPuzzle(id))]));
  fs.writeFileSync(OUTPUT_PATH, `${JSON.stringify(icons, null, 2)}\n`);
}

generatePuzzleIcons();
