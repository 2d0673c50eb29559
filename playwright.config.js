const { defineConfig } = require('@playwright/test');
const which = require('which');

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

const executablePath = CHROMIUM_COMMANDS.map((command) =>
  which.sync(command, { nothrow: true }),
).find(Boolean);
if (!executablePath) throw new Error(`None of ${CHROMIUM_COMMANDS.join(', ')} is on PATH`);

module.exports = defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 120000,
  expect: { timeout: 15000 },
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    actionTimeout: 20000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath, args: ['--disable-background-networking', '--disable-quic'] },
  },
});
