import { MessageChannel } from 'node:worker_threads';
import { asBuffer } from '../spreadsheets/outcome';
import { limitedThread } from '../spreadsheets/thread';
import type { Reading, ReadingJob, ReadOrder, Take } from './job';
import type { ReadingTask } from './order-file-worker';
import type { UnlockingTask } from './unlocking-worker';

export type { Reading, ReadingJob, ReadOrder };

const read = limitedThread<ReadingTask, Reading>('order-file-worker', import.meta.url, {
  heapMegabytes: 128,
  seconds: 600,
});
const unlock = limitedThread<UnlockingTask, Uint8Array>('unlocking-worker', import.meta.url, {
  heapMegabytes: 64,
  seconds: 30,
});

/**
 * Gives `take` the file's orders, a few hundred at a time, unless the file needs an answer first.
 * A file that cannot be read at all is refused, with the field `file`.
 */
export async function readOrderFile(job: ReadingJob, take: Take): Promise<Reading> {
  const { port1: ours, port2: port } = new MessageChannel();
  const failure = new AbortController();
  let taking = Promise.resolve();
  ours.on('message', (orders: string) => {
    taking = take(JSON.parse(orders) as ReadOrder[]).then(
      () => ours.postMessage('taken'),
      (error: unknown) => failure.abort(error),
    );
  });
  try {
    return await read({ job, port }, { stop: failure.signal, transferList: [port] });
  } finally {
    ours.close();
    await taking;
  }
}

/** A protected workbook without its protection. A wrong password is refused, with the field `password`. */
export const unlockWorkbook = async (bytes: Buffer, password: string): Promise<Buffer> =>
  asBuffer(await unlock({ bytes, password }));
