import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Files ending in .test.tsx render React Native, which only Jest can load.
    include: ['src/**/*.test.ts', 'test/**/*.test.ts'],
    env: { TZ: 'Asia/Manila' },
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
