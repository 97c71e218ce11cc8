import { availableParallelism } from 'node:os';
import { defaultExclude, defineConfig } from 'vitest/config';

const IN_CHROMIUM = 'test/acceptance/**/*.test.ts';

export default defineConfig({
  test: {
    // Each worker runs servers of its own, and PostgreSQL allows 100 connections by default.
    maxWorkers: Math.min(availableParallelism(), 3),
    testTimeout: 60_000,
    hookTimeout: 120_000,
    // The server's worker threads inherit this, and run from source.
    execArgv: ['--import', 'tsx'],
    expect: { poll: { timeout: 20_000 } },
    projects: [
      {
        extends: true,
        test: {
          name: 'node',
          include: ['{server,dev,test}/**/*.test.ts'],
          exclude: [...defaultExclude, 'test/deployment/**', IN_CHROMIUM],
        },
      },
      {
        extends: true,
        test: {
          name: 'acceptance',
          include: [IN_CHROMIUM],
          globalSetup: 'test/support/web-build.ts',
          testTimeout: 120_000,
        },
      },
    ],
  },
});
