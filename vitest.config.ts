import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{apps/api,apps/console,packages/*}/src/**/*.test.ts', 'e2e/*.test.ts'],
    globalSetup: 'apps/api/src/testing/global-setup.ts',
    setupFiles: 'apps/api/src/testing/seed.ts',
    // Files share a worker's loaded modules and compiled PGlite, though never a database.
    isolate: false,
    // By default a machine with two cores would use one.
    maxWorkers: Math.max(2, availableParallelism() - 1),
    testTimeout: process.env.FULL_SIZE ? 2_400_000 : 120_000,
    hookTimeout: 120_000,
  },
});
