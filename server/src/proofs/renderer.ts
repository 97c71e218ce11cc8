import { Refusal } from '@einvoice/core/refusal';
import pLimit from 'p-limit';
import { busy } from '../http/problems';
import { createPool } from '../workers';
import type { Drawing } from './paper';

const THREADS = 2;
const MAX_WAITING = 200;
const IDLE_MS = 30_000;

export interface Renderer {
  /** `load` runs only when a thread is free, so that a queue holds no invoices in memory. */
  render(load: () => Drawing | Promise<Drawing>): Promise<Buffer>;
  close(): Promise<void>;
}

/** Draws in worker threads, so that no proof holds up a sale. They come and go with the demand. */
export function createRenderer(): Renderer {
  const inTurn = pLimit(THREADS);
  const pool = createPool<Drawing, Uint8Array | null>(import.meta.url, 'proof-worker', {
    minThreads: 0,
    maxThreads: THREADS,
    idleTimeout: IDLE_MS,
    resourceLimits: { maxYoungGenerationSizeMb: 6, maxOldGenerationSizeMb: 192 },
  });

  return {
    async render(load) {
      if (inTurn.pendingCount >= MAX_WAITING) throw busy();
      const bytes = await inTurn(async () => pool.run(await load()));
      if (!bytes)
        throw new Refusal('too_large', 'This is longer than a roll of paper. Use the PDF.');
      return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
    },
    close: () => pool.destroy(),
  };
}
