const { defineConfig } = require('@playwright/test');
const { PREVIEW_DIRECTORY } = require('./dev/previewDirectory');
const { findChromium } = require('./scripts/findChromium');

module.exports = defineConfig({
  outputDir: `${PREVIEW_DIRECTORY}-test-results`,
  timeout: 180000,
  expect: { timeout: 15000 },
  fullyParallel: true,
  reporter: 'list',
  use: {
    actionTimeout: 15000,
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    viewport: { width: 390, height: 844 },
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'journeys', testDir: 'e2e/journeys' },
    { name: 'docs', testDir: 'e2e/docs' },
    { name: 'screenshots-en', testDir: 'e2e/screenshots' },
    {
      name: 'screenshots-de',
      testDir: 'e2e/screenshots',
      use: { locale: 'de-DE' },
    },
  ],
});
