const js = require('@eslint/js');
const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import-x');
const playwrightPlugin = require('eslint-plugin-playwright');
const globals = require('globals');

const HERMES_MESSAGE = 'Hermes does not implement this on both platforms.';

const UNSUPPORTED_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

const ITERATOR_HELPER_CALL = [
  'MemberExpression',
  '[property.name=/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/]',
  '[object.callee.property.name=/^(entries|keys|matchAll|values)$/]',
  ':not([object.callee.object.name="Object"])',
].join('');

const RESTRICTED_SYNTAX = [
  { selector: ITERATOR_HELPER_CALL, message: HERMES_MESSAGE },
  { selector: 'Property[key.name="notation"][value.value="compact"]', message: HERMES_MESSAGE },
  { selector: 'Property[key.name="signDisplay"]', message: HERMES_MESSAGE },
  {
    selector: 'Property[key.name="fontWeight"], JSXAttribute[name.name="fontWeight"]',
    message: 'Android selects a custom font by file name: set fontFamily instead of fontWeight.',
  },
  {
    selector: 'BinaryExpression[left.object.name="Platform"][right.value="web"]',
    message: 'The app has no web branch: pass a stand-in from a dev entry point.',
  },
];

const COLOR_LITERAL = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\()/i]',
  message: 'Read colours from the theme.',
};

const IMPORT_BOUNDARIES = [
  { target: ['./src', './index.js'], from: ['./dev', './test', './e2e'] },
  { target: './src/design-system', from: './src/features' },
  { target: ['./src/api', './src/utils', './src/native'], from: './src/features' },
  {
    target: './src/features',
    from: './src/native',
    message: 'Get native capabilities from the services context.',
  },
  {
    target: ['./src/features/*/screens/**', './src/features/*/components/**'],
    from: ['./src/features/*/api.js', './src/*/client.js'],
    message: 'A screen or component reaches the API through a hook.',
  },
];

module.exports = [
  { ignores: ['android/', 'build/', 'ios/', 'server/', 'test-results/', '**/*.d.ts'] },
  js.configs.recommended,
  ...reactNativeConfig,
  {
    files: ['**/*.{js,jsx,mjs}'],
    plugins: { 'import-x': importPlugin },
    settings: {
      'import-x/extensions': ['.js', '.jsx', '.mjs'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [
        importPlugin.createNodeResolver({ extensions: ['.js', '.jsx', '.json'] }),
      ],
    },
    rules: {
      'import-x/named': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/no-restricted-paths': ['error', { zones: IMPORT_BOUNDARIES }],
      'import-x/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      'no-warning-comments': 'error',
    },
  },
  {
    files: ['index.js', 'src/**'],
    rules: {
      'no-restricted-properties': ['error', ...UNSUPPORTED_PROPERTIES],
      'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX],
      'react-native/no-unused-styles': 'error',
    },
  },
  {
    files: ['src/features/*/screens/**'],
    rules: { 'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX, COLOR_LITERAL] },
  },
  {
    files: ['*.config.js', 'dev/**', 'e2e/**', 'test/**'],
    languageOptions: { globals: { ...globals.browser, ...globals.node } },
  },
  {
    files: ['test/**'],
    languageOptions: { globals: globals.jest },
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect', 'expect*'] }],
      'react-native/no-inline-styles': 'off',
    },
  },
  { ...playwrightPlugin.configs['flat/recommended'], files: ['e2e/**'] },
  {
    files: ['e2e/**'],
    rules: {
      // Playwright requires a destructuring pattern, even an empty one, in each fixture.
      'no-empty-pattern': 'off',
      'playwright/expect-expect': ['error', { assertFunctionPatterns: ['^expect', '^capture$'] }],
      // A fixture's `use` callback is not React's `use`.
      'react-hooks/rules-of-hooks': 'off',
    },
  },
];
