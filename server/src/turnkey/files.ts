import { open, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { MessageType } from '@einvoice/core/api/message';
import pLimit from 'p-limit';
import { fileName, sourceDir, stagingDir, withdrawnDir, type OutboundFile } from './folders';
import { ifMissing, ignoring } from './fs-errors';

// A file only ever moves onward, by atomic renames: from staging to SRC, and from either of them to
// the withdrawn folder. So whoever looks in that order cannot miss it, whatever others are doing.

/** Node has four threads for files. One is left for the marks that each sale waits for. */
const AT_ONCE = 3;

/** Even after a failure, it ends only when nothing is under way: the caller's locks cover it all. */
async function each<Item>(items: Item[], step: (item: Item) => Promise<unknown>): Promise<void> {
  const limit = pLimit(AT_ONCE);
  const steps = items.map((item) => limit(step, item));
  await Promise.allSettled(steps);
  await Promise.all(steps);
}

/** Makes the folder's names outlast a power cut, on the file systems that can. */
async function syncFolder(path: string): Promise<void> {
  await using folder = await open(path);
  await folder.sync().catch(ignoring('EINVAL', 'ENOTSUP', 'EPERM'));
}

export async function stageFiles(
  dir: string,
  files: (OutboundFile & { xml: string })[],
): Promise<void> {
  await each(files, (file) =>
    writeFile(join(stagingDir(dir), fileName(file)), file.xml, { flush: true }),
  );
  await syncFolder(stagingDir(dir));
}

export const stagedNames = (dir: string): Promise<string[]> => readdir(stagingDir(dir));

export const discardStaged = (dir: string, names: string[]): Promise<void> =>
  each(names, (name) => rm(join(stagingDir(dir), name), { force: true }));

/** Moves staged files into SRC. One that is no longer staged has moved on before, and is left. */
export async function offerFiles(dir: string, files: OutboundFile[]): Promise<void> {
  await each(files, (file) => {
    const name = fileName(file);
    return rename(join(stagingDir(dir), name), join(sourceDir(dir, file.type), name)).catch(
      ifMissing,
    );
  });
  await each([...new Set(files.map(({ type }) => sourceDir(dir, type)))], syncFolder);
}

export type Place = 'ours' | 'withdrawn' | 'taken';

/**
 * Tells where files of these types are, if they were staged before the call. It goes by whole
 * listings, which fail when a folder is away: a file that is merely not found proves nothing.
 */
export async function survey(
  dir: string,
  types: MessageType[],
): Promise<(file: OutboundFile) => Promise<Place>> {
  const ours = new Set(await stagedNames(dir));
  for (const type of types) {
    for (const name of await readdir(sourceDir(dir, type))) ours.add(name);
  }
  let withdrawn: Set<string> | undefined;
  return async (file) => {
    if (ours.has(fileName(file))) return 'ours';
    withdrawn ??= new Set(await readdir(withdrawnDir(dir)));
    return withdrawn.has(fileName(file)) ? 'withdrawn' : 'taken';
  };
}

/** Takes a file back, or finds it taken back. False if Turnkey has it. */
export async function withdrawFile(dir: string, file: OutboundFile): Promise<boolean> {
  const name = fileName(file);
  const takeFrom = (folder: string): Promise<void> =>
    rename(join(folder, name), join(withdrawnDir(dir), name));
  try {
    if ((await takeFrom(stagingDir(dir)).catch(ifMissing)) === null)
      await takeFrom(sourceDir(dir, file.type));
  } catch (error) {
    const placeOf = await survey(dir, [file.type]);
    const place = await placeOf(file);
    if (place === 'ours') throw error;
    if (place === 'taken') return false;
  }
  await syncFolder(withdrawnDir(dir));
  return true;
}
