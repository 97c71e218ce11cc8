import fs, { type PathLike } from 'node:fs';
import { promisify } from 'node:util';
import { isMainThread } from 'node:worker_threads';
import pLimit from 'p-limit';
import { ifMissing, ignoring } from './fs-errors';
import { eventually, watched } from './watchdog';

/** Only a few calls are queued at a time, so that a void's need not wait for a whole backlog. */
const AT_ONCE = 2;
/** A sale waits while a chunk is parsed, so chunks are small. */
const CHUNK_BYTES = 2 ** 16;

// Blocking calls cost a fraction of the others, but a share that hangs must not stop the sales.
const { open, write, close, rename } = isMainThread
  ? {
      open: (path: PathLike, flags: string) => watched(() => promisify(fs.open)(path, flags)),
      write: (file: number, text: string) => watched(() => promisify(fs.writeFile)(file, text)),
      close: (file: number) => eventually(() => promisify(fs.close)(file)),
      rename: (from: string, to: string) => watched(() => promisify(fs.rename)(from, to)),
    }
  : { open: fs.openSync, write: fs.writeFileSync, close: fs.closeSync, rename: fs.renameSync };
const sync = (file: number): Promise<void> => watched(() => promisify(fs.fsync)(file));

/**
 * Even after a failure, it ends only when nothing is under way: the caller's locks cover it all. A
 * call that hangs does outlast them, which is as safe as another server making it.
 */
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
  const folder = await open(path, 'r');
  await sync(folder)
    .catch(ignoring('EINVAL', 'ENOTSUP', 'EPERM'))
    .finally(() => close(folder));
}

/** An atomic rename. False if the file, or either folder, was not found. */
export const move = (from: string, to: string): Promise<boolean> =>
  Promise.try(rename, from, to)
    .catch(ifMissing)
    .then((result) => result !== null);

export const namesIn = (folder: string): Promise<string[]> =>
  watched(() => fs.promises.readdir(folder));

/** Each chunk is overwritten by the next. */
export async function* chunksOf(path: PathLike): AsyncGenerator<Buffer> {
  const file = await open(path, 'r');
  const buffer = Buffer.allocUnsafe(CHUNK_BYTES);
  try {
    while (true) {
      const read = await watched(() => promisify(fs.read)(file, buffer, 0, CHUNK_BYTES, null));
      if (read.bytesRead === 0) return;
      yield buffer.subarray(0, read.bytesRead);
    }
  } finally {
    await close(file);
  }
}
