import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Many tests wait on real PostgreSQL, ffmpeg or the pose models, on a machine that they all share.
    testTimeout: 120_000,
    hookTimeout: 120_000,
    isolate: false,
    // The default leaves a core free, though many tests only wait for a retry or a time limit.
    maxWorkers: '100%',
    setupFiles: 'test/support/each-file.ts',
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          // The rest of the phone app is tested by Jest, which can load React Native.
          include: ['{apps/api,apps/mobile/src/lib,packages,dev,bench}/**/*.test.ts'],
        },
      },
      {
        extends: true,
        test: {
          name: 'system',
          include: ['test/**/*.test.ts'],
          exclude: ['test/bundles'],
          globalSetup: 'test/support/global-setup.ts',
        },
      },
      { extends: true, test: { name: 'bundles', include: ['test/bundles/*.test.ts'] } },
    ],
  },
});
