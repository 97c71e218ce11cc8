import type { TestProject } from 'vitest/node';
import { run } from '../../native/tools';
import { inBuildFolder } from './build-folder';

declare module 'vitest' {
  interface ProvidedContext {
    webDir: string;
  }
}

/** Builds the web app for production. Hidden source maps leave its code as it is. */
export default (project: TestProject) =>
  inBuildFolder(async (webDir) => {
    await run('npm', ['run', 'build', '--', '--sourcemap', 'hidden', '--outDir', webDir]);
    project.provide('webDir', webDir);
  });
