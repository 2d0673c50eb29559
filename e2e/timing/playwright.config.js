const { defineConfig } = require('@playwright/test');
const baseConfig = require('../../playwright.config');

module.exports = defineConfig(baseConfig, {
  testDir: '.',
  testMatch: '*.timing.js',
  outputDir: '../../test-results',
  timeout: 180000,
});
