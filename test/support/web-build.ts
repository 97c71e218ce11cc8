import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import type { TestProject } from 'vitest/node';

declare module 'vitest' {
  interface ProvidedContext {
    webDir: string;
  }
}

/** Builds the web app for production, into a folder that belongs to this test run. */
export default async function buildWebApp(project: TestProject) {
  const webDir = await mkdtemp(join(tmpdir(), 'einvoice-web-'));
  const remove = () => rm(webDir, { recursive: true });
  try {
    await promisify(execFile)('npm', ['run', 'build', '-w', 'app', '--', '--outDir', webDir], {
      env: { ...process.env, NODE_ENV: 'production' },
    });
  } catch (error) {
    await remove();
    throw error;
  }
  project.provide('webDir', webDir);
  return remove;
}
