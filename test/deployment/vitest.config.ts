import { join } from 'node:path';
import { defineConfig } from 'vitest/config';

const IOS = 'test/deployment/ios-bundle.test.ts';

// Apart from `npm test`: these make what a release ships, and need docker-compose, caddy and pg_dump.
export default defineConfig({
  root: join(import.meta.dirname, '../..'),
  test: {
    testTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
    projects: [
      {
        extends: true,
        test: {
          name: 'image',
          include: ['test/deployment/*.test.ts'],
          exclude: [IOS],
          globalSetup: 'test/deployment/image.ts',
        },
      },
      // Afterwards, since Metro takes every core.
      { extends: true, test: { name: 'ios', include: [IOS], sequence: { groupOrder: 1 } } },
    ],
  },
});
