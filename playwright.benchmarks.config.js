const baseConfig = require('./playwright.config');

module.exports = {
  ...baseConfig,
  testDir: 'e2e/benchmarks',
  testMatch: '*.benchmark.js',
  workers: 1,
  timeout: 180_000,
};
