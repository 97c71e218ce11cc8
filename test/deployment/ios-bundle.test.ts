import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { ROOT } from '../../dev/processes';
import { isDevOrTest, ownSources, reactNative, readJson, run } from '../native/tools';
import { scratchFolder } from '../support/scratch';

const HERMES_MAGIC = 'c61fbc03c103191f';
const COMPILERS = {
  'linux-x64': 'linux64-bin',
  'darwin-x64': 'osx-bin',
  'darwin-arm64': 'osx-bin',
};
const compiler = COMPILERS[`${process.platform}-${process.arch}`];

const folder = scratchFolder(afterAll);
const bundle = join(folder, 'main.jsbundle');

beforeAll(async () => {
  const release = ['--platform', 'ios', '--dev', 'false', '--minify', 'false'];
  const output = ['--bundle-output', bundle, '--sourcemap-output', `${bundle}.map`];
  await reactNative('bundle', '--entry-file', 'index.js', ...release, ...output);
}, 300_000);

test('the iOS bundle has the native Device, and nothing of the browser’s, dev/ or test/', async () => {
  const { sections } = await readJson(`${bundle}.map`);
  const sources = sections.flatMap(({ map }) => ownSources(folder, map.sources));

  expect(sources).toContain('app/src/device/native/index.ts');
  expect(sources).toContain('app/src/screens/proof/ProofScreen.tsx');
  expect(sources.filter((source) => source.includes('/web/'))).toEqual([]);
  expect(sources.filter(isDevOrTest)).toEqual([]);
});

test.skipIf(!compiler)(
  'Hermes compiles it',
  async () => {
    const hermesc = join(ROOT, 'node_modules/hermes-compiler/hermesc', compiler, 'hermesc');
    await run(hermesc, ['-O', '-w', '-emit-binary', '-out', `${bundle}.hbc`, bundle]);

    expect((await readFile(`${bundle}.hbc`)).toString('hex', 0, 8)).toBe(HERMES_MAGIC);
  },
  180_000,
);
