import { rm } from 'node:fs/promises';
import { build } from 'esbuild';
import manifest from './package.json' with { type: 'json' };

await rm('dist', { recursive: true, force: true });
await build({
  entryPoints: ['src/main.ts', 'src/cli/cli.ts', 'src/**/*-worker.ts'],
  // One flat folder, where each worker lies beside the code that starts it.
  entryNames: '[name]',
  outdir: 'dist',
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  external: Object.keys(manifest.dependencies).filter((name) => name !== '@einvoice/core'),
});
