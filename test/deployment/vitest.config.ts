import { join } from 'node:path';
import { defineConfig } from 'vitest/config';

// Apart from `npm test`: these install packages, and need docker-compose, caddy and pg_dump.
export default defineConfig({
  root: join(import.meta.dirname, '../..'),
  test: {
    include: ['test/deployment/*.test.ts'],
    globalSetup: 'test/deployment/image.ts',
    testTimeout: 120_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
