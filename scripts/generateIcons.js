// Writes the app's icons to assets/ from the picture that AppLogo draws.
// Usage: node scripts/generateIcons.js
const { register } = require('node:module');
const path = require('node:path');
const { pathToFileURL } = require('node:url');
const { chromium } = require('@playwright/test');
const which = require('which');
const LOGO = require('../src/data/logo.json');

const IMAGE_SIZE = 1024;
const OUTPUT_DIRECTORY = path.join(__dirname, '../assets');

// `logoRatio` is the logo's side over the image's. Android masks the adaptive icon to a circle of
// 61% of its side; iOS needs an opaque icon.
const ICONS = [
  { fileName: 'icon.png', logoRatio: 0.72, background: 'linear-gradient(#ffffff, #dfe5f5)' },
  { fileName: 'adaptive-icon.png', logoRatio: 0.5, background: 'transparent' },
  { fileName: 'splash-icon.png', logoRatio: 0.84, background: 'transparent' },
];

async function createLogoSvg() {
  register('./sourceModuleHooks.mjs', pathToFileURL(__filename));
  const { getPuzzle } = await import('../src/puzzles/catalog.js');
  const { createPalette } = await import('../src/puzzles/palette.js');
  const { createPicture } = await import('../src/rendering/picture.js');
  const { getPuzzleColors } = await import('../src/rendering/stickerColors.js');

  const puzzle = getPuzzle(LOGO.puzzleId);
  const { paths } = createPicture(puzzle, {
    ...LOGO,
    state: puzzle.createSolvedState(),
    size: IMAGE_SIZE,
    palette: createPalette(puzzle.colorSchemeId),
    puzzleColors: getPuzzleColors(false),
  });
  const elements = paths.map(
    ({ d, fill, stroke = 'none', strokeWidth = 0, strokeLinejoin = 'miter' }) =>
      `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}" stroke-linejoin="${strokeLinejoin}"/>`,
  );
  return `<svg viewBox="0 0 ${IMAGE_SIZE} ${IMAGE_SIZE}">${elements.join('')}</svg>`;
}

async function generateIcons() {
  const logoSvg = await createLogoSvg();
  const browser = await chromium.launch({ executablePath: which.sync('chromium') });
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const { fileName, logoRatio, background } of ICONS) {
    await page.setContent(`
      <style>
        body { margin: 0; height: 100vh; display: grid; place-items: center; background: ${background} }
        svg { width: ${logoRatio * IMAGE_SIZE}px }
      </style>
      ${logoSvg}`);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, fileName),
      omitBackground: background === 'transparent',
    });
  }
  await browser.close();
}

generateIcons();
