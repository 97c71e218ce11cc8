import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { beforeAll, expect, test } from 'vitest';
import { isDevOrTest, ownSources, readJson, run, scratchFolder } from './tools';

const folder = await scratchFolder();

beforeAll(async () => {
  await run('npm', ['run', 'build', '--', '--sourcemap', 'hidden', '--outDir', folder]);
}, 300_000);

test('the web bundle has the web Device, and nothing of the phone’s, dev/ or test/', async () => {
  const assets = join(folder, 'assets');
  const maps = await Promise.all(globSync(join(assets, '*.map')).map(readJson));
  const sources = maps.flatMap((map) => ownSources(assets, map.sources));

  expect(sources).toContain('app/src/device/web/index.ts');
  expect(sources.filter((source) => source.includes('/native/'))).toEqual([]);
  expect(sources.filter(isDevOrTest)).toEqual([]);
});

test('the web app starts on at most 250 kB of gzipped script', () => {
  const page = readFileSync(join(folder, 'index.html'), 'utf8');
  const scripts = page.match(/(?<=(src|href)=")[^"]+\.js(?=")/g) ?? [];
  const sizes = scripts.map((script) => gzipSync(readFileSync(join(folder, script))).length);

  expect(scripts).toContainEqual(expect.stringMatching(/^\/assets\/index-/));
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(250_000);
});
