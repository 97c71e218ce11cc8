import { once } from 'node:events';
import type { FastifyReply } from 'fastify';
import pLimit from 'p-limit';
import { busy } from './problems';

const LONG_BYTES = 100_000;
/** A caller that reads nothing for this long is cut off, so that the next can be served. */
const MAX_STALL_MS = 30_000;

// One queue for the process, since the process's memory is what it guards.
const enqueue = pLimit(1);

async function untilServed({ raw, request }: FastifyReply): Promise<void> {
  raw.setTimeout(MAX_STALL_MS, () => raw.destroy());
  await Promise.allSettled([once(raw, 'close'), request.share.work]);
}

/**
 * Call it before reading `bytes` of lines, which take many times their size on their way out.
 * Requests about long documents are served one at a time, and all others pass them.
 */
export async function waitIfLong(reply: FastifyReply, bytes: number): Promise<void> {
  if (bytes < LONG_BYTES) return;
  await new Promise<void>((begin, refuse) => {
    void enqueue(async () => {
      if (reply.raw.closed) return refuse(busy());
      begin();
      await untilServed(reply);
    });
  });
}
