import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // The rest of the phone app is tested by Jest, which can load React Native.
    include: ['{apps/api,apps/mobile/src/lib,packages,dev,bench,test}/**/*.test.ts'],
    // Many tests wait on real PostgreSQL, ffmpeg or the pose models.
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
