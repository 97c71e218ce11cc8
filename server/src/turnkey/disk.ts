import fs from 'node:fs';
import { promisify } from 'node:util';
import { isMainThread } from 'node:worker_threads';
import pLimit from 'p-limit';
import { ifMissing, ignoring } from './fs-errors';

/** Node has four threads for files. One is left for the marks that each sale waits for. */
const AT_ONCE = 3;

// Blocking calls cost a fraction of the others, but a share that hangs must not stop the sales.
const { open, write, close, rename } = isMainThread
  ? {
      open: promisify(fs.open),
      write: promisify(fs.writeFile),
      close: promisify(fs.close),
      rename: promisify(fs.rename),
    }
  : { open: fs.openSync, write: fs.writeFileSync, close: fs.closeSync, rename: fs.renameSync };
const sync = promisify(fs.fsync);

/** Even after a failure, it ends only when nothing is under way: the caller's locks cover it all. */
export async function allEnded(steps: Promise<unknown>[]): Promise<void> {
  await Promise.allSettled(steps);
  await Promise.all(steps);
}

export function each<Item>(items: Item[], step: (item: Item) => unknown): Promise<void> {
  const limit = pLimit(AT_ONCE);
  return allEnded(items.map((item) => limit(step, item)));
}

/** Writes them all before it syncs any, so that the file system can commit many at a time. */
export async function writeDurably(files: { path: string; text: string }[]): Promise<void> {
  const descriptors: number[] = [];
  try {
    await each(files, async ({ path, text }) => {
      const descriptor = await open(path, 'w');
      descriptors.push(descriptor);
      await write(descriptor, text);
    });
    await each(descriptors, sync);
  } finally {
    await each(descriptors, close);
  }
}

/** Makes the folder's names outlast a power cut, on the file systems that can. */
export async function syncFolder(path: string): Promise<void> {
  await using folder = await fs.promises.open(path);
  await folder.sync().catch(ignoring('EINVAL', 'ENOTSUP', 'EPERM'));
}

/** An atomic rename. False if the file, or either folder, was not found. */
export const move = (from: string, to: string): Promise<boolean> =>
  Promise.try(rename, from, to)
    .catch(ifMissing)
    .then((result) => result !== null);
