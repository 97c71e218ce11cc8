import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, relative, resolve } from 'node:path';
import { promisify } from 'node:util';
import { afterAll } from 'vitest';

export const ROOT = join(import.meta.dirname, '../..');
export const APP = join(ROOT, 'app');

export async function run(command: string, args: string[], cwd = APP) {
  const env = { ...process.env, NODE_ENV: 'production' };
  return (await promisify(execFile)(command, args, { cwd, env })).stdout;
}

export const reactNative = (...args: string[]) =>
  run(join(ROOT, 'node_modules/.bin/react-native'), args);

/** A folder that lasts as long as the test file. */
export async function scratchFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'einvoice-release-'));
  afterAll(() => rm(folder, { recursive: true }));
  return folder;
}

export const readJson = async (path: string) => JSON.parse(await readFile(path, 'utf8'));

/** Of a bundle's sources, which are relative to `folder`, ours, as paths from the project's root. */
export const ownSources = (folder: string, sources: string[]) =>
  sources
    .map((source) => relative(ROOT, resolve(folder, source)))
    .filter((source) => !source.includes('node_modules/'));

export const isDevOrTest = (source: string) => /(^|\/)(dev|test|bench)\/|\.test\./.test(source);
