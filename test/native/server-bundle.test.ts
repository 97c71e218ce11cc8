import { globSync, readFileSync, symlinkSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { ROOT } from '../../dev/processes';
import { scratchFolder } from '../support/scratch';
import { isDevOrTest, ownSources, run } from './tools';

test('the server bundle has nothing of dev/ or test/', async () => {
  const folder = scratchFolder();
  // The build script empties ./dist, which other tests may be running, so it runs elsewhere.
  symlinkSync(join(ROOT, 'server/src'), join(folder, 'src'));
  await run(process.execPath, [join(ROOT, 'server/build.ts')], folder);

  // esbuild heads each module with its path.
  const named = globSync(join(folder, 'dist/*.js')).flatMap(
    (file) => readFileSync(file, 'utf8').match(/(?<=^\/\/ )\S+\.\w+$/gm) ?? [],
  );
  const sources = ownSources(folder, named);
  expect(sources).toEqual(expect.arrayContaining(['server/src/main.ts', 'core/src/period.ts']));
  expect(sources.filter(isDevOrTest)).toEqual([]);
});
