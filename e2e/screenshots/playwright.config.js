const { defineConfig } = require('@playwright/test');
const baseConfig = require('../../playwright.config');

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];

module.exports = defineConfig(baseConfig, {
  testDir: '.',
  testMatch: '*.screens.js',
  outputDir: '../../test-results',
  projects: ['light', 'dark'].flatMap((colorScheme) =>
    VIEWPORTS.map((viewport) => ({
      name: `${colorScheme}-${viewport.width}`,
      use: { colorScheme, viewport, deviceScaleFactor: 2 },
    })),
  ),
});
