import { defineConfig } from 'vitest/config';

/** Checks of the built product as an insurer runs it, with real processes and servers. */
export default defineConfig({
  test: {
    include: ['drill/*.test.ts'],
    fileParallelism: false,
    testTimeout: 1_200_000,
    hookTimeout: 1_200_000,
  },
});
