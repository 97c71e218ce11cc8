import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, inject, test } from 'vitest';
import { isDevOrTest, ownSources } from './tools';

test('the server bundle has nothing of dev/ or test/', () => {
  const folder = inject('serverDir');
  // esbuild heads each module with its path.
  const named = globSync(join(folder, 'dist/*.js')).flatMap(
    (file) => readFileSync(file, 'utf8').match(/(?<=^\/\/ )\S+\.\w+$/gm) ?? [],
  );
  const sources = ownSources(folder, named);
  expect(sources).toEqual(expect.arrayContaining(['server/src/main.ts', 'core/src/period.ts']));
  expect(sources.filter(isDevOrTest)).toEqual([]);
});
