import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Builds into a folder that belongs to this test run, and gives the function that deletes it. */
export async function inBuildFolder(build: (folder: string) => Promise<void>) {
  const folder = await mkdtemp(join(tmpdir(), 'einvoice-build-'));
  const remove = () => rm(folder, { recursive: true });
  try {
    await build(folder);
  } catch (error) {
    await remove();
    throw error;
  }
  return remove;
}
