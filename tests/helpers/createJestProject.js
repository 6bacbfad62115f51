const path = require('node:path');

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
  'standard-navigation',
  'svg-country-flags',
];

/** Returns the Jest project configuration for `platform`: 'ios' or 'android'. */
function createJestProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: path.resolve(__dirname, '../..'),
    testMatch: ['**/*.test.js'],
    testPathIgnorePatterns: ['/node_modules/', '<rootDir>/e2e/'],
    modulePathIgnorePatterns: ['<rootDir>/dev/dist/'],
    transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/helpers/setupJest.js'],
  };
}

module.exports = { createJestProject };
