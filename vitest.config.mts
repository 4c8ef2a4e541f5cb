import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{apps,packages}/*/test/**/*.test.ts', '{dev,test}/**/*.test.ts'],
    setupFiles: ['test/support/seed.ts'],
    unstubEnvs: true,
    // The default leaves one core idle, which halves the speed on two.
    maxWorkers: Math.min(availableParallelism(), 4),
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
