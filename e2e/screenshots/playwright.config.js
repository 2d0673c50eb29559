const { defineConfig } = require('@playwright/test');
const baseConfig = require('../../playwright.config');

const SMALL_PHONE = { width: 320, height: 568 };
const PHONE = { width: 390, height: 844 };
const LARGE_PHONE = { width: 430, height: 932 };
const TABLET = { width: 820, height: 1180 };
const LARGE_FONT_SCALE = 1.3;

function createProject(colorScheme, viewport, fontScale = 1) {
  const suffix = fontScale === 1 ? '' : '-large-text';
  return {
    name: `${colorScheme}-${viewport.width}${suffix}`,
    use: { colorScheme, viewport, fontScale, deviceScaleFactor: 2 },
  };
}

module.exports = defineConfig(baseConfig, {
  testDir: '.',
  testMatch: '*.screens.js',
  outputDir: '../../test-results',
  projects: [
    createProject('light', SMALL_PHONE),
    createProject('dark', SMALL_PHONE),
    createProject('light', PHONE),
    createProject('dark', PHONE),
    createProject('light', SMALL_PHONE, LARGE_FONT_SCALE),
    createProject('dark', PHONE, LARGE_FONT_SCALE),
    // Wider windows repeat only the main screens.
    { ...createProject('dark', LARGE_PHONE), testMatch: 'overview.screens.js' },
    { ...createProject('light', TABLET), testMatch: 'overview.screens.js' },
  ],
});
