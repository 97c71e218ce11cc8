import { globSync, readFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { defaultExclude, defineConfig } from 'vitest/config';
import { LongestFirst, SlowestFiles } from './test/support/schedule.ts';

const ALL = '{server/src,dev,test}/**/*.test.ts';
const ON_WEB_BUILD = ['test/acceptance/**/*.test.ts', 'test/native/web-bundle.test.ts'];
// A mock does not reach the modules that an earlier file has loaded.
const MOCKING = globSync(ALL).filter((file) => readFileSync(file, 'utf8').includes('vi.mock('));
// A fault run that times out goes on trading until its process ends.
const ISOLATED = [...MOCKING, 'test/faults/faults.test.ts'];

export default defineConfig({
  test: {
    // Each worker runs servers of its own, and PostgreSQL allows 100 connections by default.
    maxWorkers: Math.min(availableParallelism(), 6),
    // A worker loads the server and starts Chromium once, for all its files.
    isolate: false,
    globalSetup: ['test/support/setup/template-database.ts', 'test/support/setup/server-build.ts'],
    sequence: { sequencer: LongestFirst },
    reporters: ['default', new SlowestFiles()],
    testTimeout: 60_000,
    hookTimeout: 120_000,
    execArgv: ['--import', './test/support/setup/built-workers.ts'],
    env: { NODE_COMPILE_CACHE: join(import.meta.dirname, 'node_modules/.cache/compiled') },
    expect: { poll: { timeout: 20_000 } },
    projects: [
      {
        extends: true,
        test: {
          name: 'node',
          include: [ALL],
          exclude: [...defaultExclude, 'test/deployment/**', ...ON_WEB_BUILD, ...ISOLATED],
        },
      },
      { extends: true, test: { name: 'isolated', include: ISOLATED, isolate: true } },
      {
        extends: true,
        test: {
          name: 'acceptance',
          include: ON_WEB_BUILD,
          globalSetup: 'test/support/setup/web-build.ts',
          testTimeout: 120_000,
        },
      },
    ],
  },
});
