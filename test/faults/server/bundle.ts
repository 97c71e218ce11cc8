import { symlink } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';

const ROOT = join(import.meta.dirname, '../../..');

// These find files of their own at run time.
// prettier-ignore
const UNBUNDLED = ['piscina', '@napi-rs/canvas', '@fastify/swagger-ui', 'pdfkit', 'fontkit'];
// Knex and pg name these, and load none.
// prettier-ignore
const OTHER_DRIVERS = ['*sqlite3', 'mysql*', 'mariadb*', 'oracledb', 'tedious', 'pg-native', 'pg-query-stream'];

/** Bundles the server with most of its libraries, so that a restart is quick. */
export async function bundleServer(dir: string) {
  await build({
    absWorkingDir: ROOT,
    entryPoints: [
      'test/faults/server/entry.ts',
      'test/faults/server/disk-traps.ts',
      'server/src/**/*-worker.ts',
    ],
    entryNames: '[name]',
    outdir: dir,
    outExtension: { '.js': '.mjs' },
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    external: [...UNBUNDLED, ...OTHER_DRIVERS],
    banner: {
      js: "const require = process.getBuiltinModule('module').createRequire(import.meta.url);",
    },
  });
  await symlink(join(ROOT, 'node_modules'), join(dir, 'node_modules'));
  return {
    entry: join(dir, 'entry.mjs'),
    execArgv: ['--import', join(dir, 'disk-traps.mjs')],
    env: { NODE_COMPILE_CACHE: join(dir, 'cache') },
  };
}

export type Bundle = Awaited<ReturnType<typeof bundleServer>>;
