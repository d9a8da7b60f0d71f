const baseConfig = require('./playwright.config');

module.exports = {
  ...baseConfig,
  testDir: 'e2e/benchmarks',
  testMatch: '*.benchmark.js',
  reporter: [['dot'], ['./e2e/benchmarks/support/TableReporter.js']],
  workers: 1,
  timeout: 240_000,
  projects: [
    { name: '1,000 leads', use: { leadCount: 1_000 }, testIgnore: 'scrolling.*' },
    { name: '100,000 leads', use: { leadCount: 100_000 }, testIgnore: 'storyEditor.*' },
  ],
};
