/* global module */

/** Libraries published as source or as ES modules, which Jest must compile as Metro does. */
const COMPILED = ['@?react-native', '@?expo', 'standard-navigation', 'd3-', 'internmap'];

module.exports = {
  preset: 'jest-expo',
  // These need no React Native, so Vitest runs them.
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/lib/'],
  globalSetup: './test/support/global-setup.ts',
  globalTeardown: './test/support/global-teardown.ts',
  setupFilesAfterEnv: ['./test/support/native-modules.ts', './test/support/each-test.ts'],
  // d3's files have this extension, which the preset leaves out.
  transform: { '\\.mjs$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
  transformIgnorePatterns: [
    `/node_modules/(?!${COMPILED.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
    '/node_modules/react-native-reanimated/plugin/',
  ],
  // Node's build of axios, since the phone's needs React Native's own XMLHttpRequest.
  moduleNameMapper: { '^axios$': 'axios/dist/node/axios.cjs' },
  // With an empty cache, the first test compiles the whole app.
  testTimeout: 180_000,
};
