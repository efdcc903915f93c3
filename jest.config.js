const expoPreset = require('jest-expo/jest-preset');

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'd3-',
  'internmap',
];

module.exports = {
  preset: 'jest-expo',
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  // The preset transforms .js and .ts files only, and the d3 packages are published as .mjs.
  transform: { '\\.mjs$': expoPreset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  // The first render of <App> in a worker transpiles React Native when the cache is empty.
  testTimeout: 120_000,
  // Each test file loads React Native again, so a single worker would exhaust Node's heap.
  workerIdleMemoryLimit: '1GB',
};
