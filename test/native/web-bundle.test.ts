import { globSync } from 'node:fs';
import { join } from 'node:path';
import { expect, inject, test } from 'vitest';
import { isDevOrTest, ownSources, readJson } from './tools';

test('the web bundle has the web Device, and nothing of the phone’s, dev/ or test/', async () => {
  const assets = join(inject('webDir'), 'assets');
  const maps = await Promise.all(globSync(join(assets, '*.map')).map(readJson));
  const sources = maps.flatMap((map) => ownSources(assets, map.sources));

  expect(sources).toContain('app/src/device/web/index.ts');
  expect(sources.filter((source) => source.includes('/native/'))).toEqual([]);
  expect(sources.filter(isDevOrTest)).toEqual([]);
});
