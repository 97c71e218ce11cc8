import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { join, relative, resolve } from 'node:path';
import { promisify } from 'node:util';
import { ROOT } from '../../dev/processes';

export const APP = join(ROOT, 'app');

export async function run(command: string, args: string[], cwd = APP) {
  const env = { ...process.env, NODE_ENV: 'production' };
  return (await promisify(execFile)(command, args, { cwd, env })).stdout;
}

export const reactNative = (...args: string[]) =>
  run(join(ROOT, 'node_modules/.bin/react-native'), args);

export const readJson = async (path: string) => JSON.parse(await readFile(path, 'utf8'));

/** Of a bundle's sources, which are relative to `folder`, ours, as paths from the project's root. */
export const ownSources = (folder: string, sources: string[]) =>
  sources
    .map((source) => relative(ROOT, resolve(folder, source)))
    .filter((source) => !source.includes('node_modules/'));

export const isDevOrTest = (source: string) => /(^|\/)(dev|test|bench)\/|\.test\./.test(source);
