const path = require('node:path');
const { defineConfig } = require('@playwright/test');

const { getTestStackSettings } = require('./dev/scripts/stackSettings');
const { findChromium } = require('./e2e/support/chromium');
const { getDaytimeZone } = require('./e2e/support/timeZone');

const stack = getTestStackSettings();

const stackServer = {
  name: 'stack',
  command: 'node dev/scripts/runStack.js --test',
  wait: { stdout: /Leadlight is ready/ },
  stdout: 'pipe',
  timeout: 180_000,
  gracefulShutdown: { signal: 'SIGINT', timeout: 5_000 },
};

module.exports = defineConfig({
  testDir: 'e2e',
  testIgnore: 'e2e/screenshots/**',
  outputDir: path.join('test-results', stack.databaseName),
  globalSetup: './e2e/support/buildPreview.js',
  webServer: process.env.E2E_REUSE_STACK ? undefined : stackServer,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  reporter: 'list',
  timeout: 60_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: stack.previewUrl,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-US',
    timezoneId: getDaytimeZone(),
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-gpu',
        '--disable-quic',
        '--disable-sync',
      ],
    },
  },
});
