import { execSync } from 'node:child_process';
import { cpSync, globSync, mkdirSync, mkdtempSync, readFileSync, statSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join, matchesGlob, relative } from 'node:path';
import type { TestProject } from 'vitest/node';

// Replays the Dockerfile without a container engine: each stage's WORKDIR is a folder here, and
// this machine's Node stands in for the base image.

interface Image {
  dir: string;
  env: Record<string, string>;
  command: string[];
  healthCheck: string[];
}

declare module 'vitest' {
  interface ProvidedContext {
    image: Image;
  }
}

const WORKDIR = '/app';

const linesOf = (path: string) =>
  readFileSync(path, 'utf8')
    .replaceAll('\\\n', '')
    .split('\n')
    .filter((line) => line && !line.startsWith('#'));

/** As in Docker, the last rule that matches a path or one of its folders decides. */
function readIgnoreRules(root: string) {
  const rules = linesOf(join(root, '.dockerignore'));
  return (path: string) =>
    rules
      .findLast((rule) => matchesGlob(relative(root, path), `${rule.replace('!', '')}{,/**}`))
      ?.startsWith('!') ?? true;
}

function copy(from: string, sources: string[], to: string, filter?: (path: string) => boolean) {
  for (const source of sources) {
    const paths = globSync(join(from, source));
    if (paths.length === 0) throw new Error(`COPY finds no ${source}`);
    for (const path of paths) {
      const target = statSync(path).isDirectory() ? to : join(to, basename(path));
      cpSync(path, target, { recursive: true, verbatimSymlinks: true, filter });
    }
  }
}

function replay(root: string, scratch: string): Image {
  const image: Image = { dir: '', env: {}, command: [], healthCheck: [] };
  const steps: Record<string, (...words: string[]) => unknown> = {
    FROM(base, _as, name = 'final') {
      mkdirSync((image.dir = join(scratch, name)));
      if (!base.startsWith('node:')) copy(join(scratch, base), ['.'], image.dir);
    },
    COPY(...words) {
      const to = join(image.dir, words.pop());
      const [, stage] = words[0].split('--from=');
      if (!stage) return copy(root, words, to, readIgnoreRules(root));
      copy(join(scratch, stage), [relative(WORKDIR, words[1])], to);
    },
    RUN(...words) {
      // vitest's own NODE_ENV would give a development build.
      const { NODE_ENV, ...env } = process.env;
      execSync(words.join(' '), { cwd: image.dir, env, stdio: 'pipe', encoding: 'utf8' });
    },
    ENV(...pairs) {
      for (const [name, value] of pairs.map((pair) => pair.split('='))) {
        image.env[name] = value.replace(WORKDIR, image.dir).replace('$PATH', process.env.PATH);
      }
    },
    CMD: (...words) => (image.command = JSON.parse(words.join(' '))),
    HEALTHCHECK: (...words) => (image.healthCheck = JSON.parse(words.join(' ').split(' CMD ')[1])),
  };
  for (const line of linesOf(join(root, 'Dockerfile'))) {
    const [instruction, ...words] = line.split(/ +/);
    if (!['WORKDIR', 'USER', 'EXPOSE'].includes(instruction)) steps[instruction](...words);
  }
  return image;
}

export default async function buildImage(project: TestProject) {
  const scratch = mkdtempSync(join(tmpdir(), 'einvoice-image-'));
  // This takes many seconds, during which vitest must be free to stop its last worker.
  const remove = () => rm(scratch, { recursive: true });
  try {
    project.provide('image', replay(project.config.root, scratch));
  } catch (error) {
    await remove();
    throw error;
  }
  return remove;
}
