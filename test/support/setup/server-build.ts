import { mkdir, symlink } from 'node:fs/promises';
import { join } from 'node:path';
import type { TestProject } from 'vitest/node';
import { ROOT } from '../../../dev/processes';
import { run } from '../../native/tools';
import { inBuildFolder } from './build-folder';

declare module 'vitest' {
  interface ProvidedContext {
    /** A twin of server/, with the build in its dist/. */
    serverDir: string;
  }
}

/** Builds the server for production, for the tests that start it, its CLI or its workers. */
export default (project: TestProject) =>
  inBuildFolder(async (folder) => {
    const serverDir = join(folder, 'server');
    await mkdir(serverDir);
    for (const path of [
      'node_modules',
      'server/node_modules',
      'server/package.json',
      'server/src',
    ]) {
      await symlink(join(ROOT, path), join(folder, path));
    }
    await run(process.execPath, [join(ROOT, 'server/build.ts')], serverDir);
    project.provide('serverDir', serverDir);
    // For built-workers.ts, which runs outside Vitest.
    process.env.SERVER_DIST = join(serverDir, 'dist');
  });
