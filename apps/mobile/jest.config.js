const { transform, transformIgnorePatterns } = require('jest-expo/jest-preset');

/** Libraries published only as ES modules, which Jest must compile as Metro does. */
const ES_MODULES = ['d3-', 'internmap'];

const [libraries, ...neverCompiled] = transformIgnorePatterns;

// Leaves Node's fetch in place for tests' own calls. Expo's would need its native half.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

module.exports = {
  preset: 'jest-expo',
  globalSetup: './test/support/global-setup.ts',
  globalTeardown: './test/support/global-teardown.ts',
  setupFilesAfterEnv: ['./test/support/native-modules.ts', './test/support/each-test.ts'],
  transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [
    libraries.replace('(?!(', `(?!(${ES_MODULES.join('|')}|`),
    ...neverCompiled,
  ],
  // Node's build of axios, since the phone's needs React Native's own XMLHttpRequest.
  moduleNameMapper: { '^axios$': require.resolve('axios') },
  // With an empty cache, the first test compiles the whole app.
  testTimeout: 180_000,
};
