// Packages that publish only ES modules, Flow or JSX.
const TRANSFORMED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@shopify/flash-list',
  'standard-navigation',
  'd3-[^/]+',
  'internmap',
  '@noble',
  '@scure',
  '@open-draft',
  'rettime',
  'until-async',
];

process.env.TZ = 'UTC';

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test'],
  resolver: 'react-native-reanimated/jest/resolver',
  transform: { '\\.(js|jsx|mjs|ts|tsx)$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
    '<rootDir>/test/setup/clock.js',
    '<rootDir>/test/setup/libraryMocks.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/setup/lifecycle.js'],
  // The first render in a file also transforms the React Native modules that it loads lazily.
  testTimeout: 120_000,
};
