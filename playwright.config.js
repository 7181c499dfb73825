const { execSync } = require('node:child_process');

const { defineConfig } = require('@playwright/test');

// The headless shell opens a page with about a third of the full browser's CPU time.
const chromiumPath =
  process.env.CHROMIUM_PATH ??
  execSync('command -v chromium-headless-shell || command -v chromium', { encoding: 'utf8' }).trim();
const catalogue = { testDir: 'e2e/screenshots', testMatch: '*.js', use: { isSeeded: true } };

module.exports = defineConfig({
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: { executablePath: chromiumPath },
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-AU',
    timezoneId: 'Australia/Sydney',
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'tests', testDir: 'e2e', testMatch: '*.spec.js' },
    { name: 'screenshots', ...catalogue },
    { name: 'accessibility', ...catalogue },
    { name: 'benchmarks', testDir: 'e2e/benchmarks', testMatch: 'screens.js', timeout: 1_800_000 },
  ],
});
