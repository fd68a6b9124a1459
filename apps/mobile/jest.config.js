/* global module */

/** Libraries published as source or as ES modules, which Jest must compile as Metro does. */
const COMPILED = ['@?react-native', '@?expo', 'standard-navigation', 'd3-', 'internmap'];

const ANDROID_TESTS = '<rootDir>/src/device/android.test.tsx';

const ios = {
  preset: 'jest-expo',
  // The tests in src/lib need no React Native, so Vitest runs them.
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/lib/', ANDROID_TESTS],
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
};

/** Loads each library's Android files, for the few device modules that differ there. */
const android = {
  preset: 'jest-expo/android',
  testMatch: [ANDROID_TESTS],
  // Unlike the default preset, this one does not name Expo's Babel preset itself.
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { presets: ['babel-preset-expo'], caller: { name: 'metro', platform: 'android' } },
    ],
  },
};

module.exports = {
  projects: [ios, android],
  // With an empty cache, the first test compiles the whole app.
  testTimeout: 180_000,
};
