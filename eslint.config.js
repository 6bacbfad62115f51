const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const jestPlugin = require('eslint-plugin-jest');
const globals = require('globals');

// A layer imports only from the layers after it.
const LAYERS = [
  ['./App.js'],
  ['./src/navigation'],
  ['./src/screens'],
  ['./src/components'],
  ['./src/hooks'],
  ['./src/redux'],
  ['./src/services'],
  ['./src/report'],
  ['./src/theme', './src/i18n'],
  ['./src/match'],
];

const restrictedZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1).flat(),
    message: 'Imports point down the layer list in eslint.config.js.',
  })),
  {
    target: LAYERS.flat().filter((directory) => directory !== './src/services'),
    from: './src/services',
    message: 'Only the entry points import src/services.',
  },
  {
    target: ['./index.js', './App.js', './src'],
    from: ['./dev', './tests'],
    message: 'Production code does not import dev/ or tests/.',
  },
];

const propertiesMissingInHermes = [
  { property: 'toSorted' },
  { property: 'toHuman' },
  { property: 'toRelative' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'ListFormat' },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement this.' }));

const TEST_FILES = ['**/*.test.js', 'tests/**', 'benchmarks/**'];

module.exports = defineConfig([
  { ignores: ['ios/', 'android/', 'dist/', 'dev/dist/', '**/.expo/', 'coverage/'] },
  expoConfig,
  prettierConfig,
  { rules: { 'no-unused-vars': ['error', { ignoreRestSiblings: true }], 'no-shadow': 'error' } },
  {
    files: ['index.js', 'App.js', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: restrictedZones }],
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-properties': ['error', ...propertiesMissingInHermes],
    },
  },
  {
    files: ['src/match/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@reduxjs/*', 'redux*'] }],
      'no-restricted-properties': [
        'error',
        ...propertiesMissingInHermes,
        { object: 'Date', property: 'now', message: 'Take nowMs as a parameter.' },
      ],
    },
  },
  {
    files: ['**/*.config.js', 'e2e/**', 'plugins/**', 'scripts/**', ...TEST_FILES],
    languageOptions: { globals: globals.node },
  },
  {
    ...jestPlugin.configs['flat/recommended'],
    files: TEST_FILES,
    ignores: ['e2e/**'],
  },
]);
