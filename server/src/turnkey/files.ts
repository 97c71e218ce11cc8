import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { MessageType } from '@einvoice/core/api/message';
import { each, move, namesIn, syncFolder, writeDurably } from './disk';
import { fileName, sourceDir, stagingDir, withdrawnDir, type OutboundFile } from './folders';
import { watched } from './watchdog';

// A file only ever moves onward, by atomic renames: from staging to SRC, and from either of them to
// the withdrawn folder. So whoever looks in that order cannot miss it, whatever others are doing.

export async function stageFiles(
  dir: string,
  files: (OutboundFile & { xml: string })[],
): Promise<void> {
  await writeDurably(
    files.map((file) => ({ path: join(stagingDir(dir), fileName(file)), text: file.xml })),
  );
  await syncFolder(stagingDir(dir));
}

export const stagedNames = (dir: string): Promise<string[]> => namesIn(stagingDir(dir));

export const discardStaged = (dir: string, names: string[]): Promise<void> =>
  each(names, (name) => watched(() => rm(join(stagingDir(dir), name), { force: true })));

/** Moves staged files into SRC. One that is no longer staged has moved on before, and is left. */
export async function offerFiles(dir: string, files: OutboundFile[]): Promise<void> {
  await each(files, (file) => {
    const name = fileName(file);
    return move(join(stagingDir(dir), name), join(sourceDir(dir, file.type), name));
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
    for (const name of await namesIn(sourceDir(dir, type))) ours.add(name);
  }
  let withdrawn: Set<string> | undefined;
  return async (file) => {
    if (ours.has(fileName(file))) return 'ours';
    withdrawn ??= new Set(await namesIn(withdrawnDir(dir)));
    return withdrawn.has(fileName(file)) ? 'withdrawn' : 'taken';
  };
}

/** Takes a file back, or finds it taken back. False if Turnkey has it. */
export async function withdrawFile(dir: string, file: OutboundFile): Promise<boolean> {
  const name = fileName(file);
  const takeFrom = (folder: string): Promise<boolean> =>
    move(join(folder, name), join(withdrawnDir(dir), name));
  if (!(await takeFrom(stagingDir(dir))) && !(await takeFrom(sourceDir(dir, file.type)))) {
    const placeOf = await survey(dir, [file.type]);
    const place = await placeOf(file);
    if (place === 'ours') throw new Error(`The folder was away while ${name} was being withdrawn.`);
    if (place === 'taken') return false;
  }
  await syncFolder(withdrawnDir(dir));
  return true;
}
