const baseConfig = require('./playwright.config');

module.exports = {
  ...baseConfig,
  testDir: 'e2e/screenshots',
  testIgnore: [],
  timeout: 180_000,
  use: { ...baseConfig.use, deviceScaleFactor: 2, timezoneId: 'America/New_York' },
};
