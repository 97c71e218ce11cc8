import { sum } from '@einvoice/core/money';
import { Refusal } from '@einvoice/core/refusal';
import pLimit from 'p-limit';
import { busy } from '../http/problems';
import { createPool } from '../workers';
import type { Drawing } from './paper';

export interface Renderer {
  /** `load` runs only when its turn comes, so that the queue holds no invoices in memory. */
  render(load: () => Drawing | Promise<Drawing>): Promise<Buffer>;
  close(): Promise<unknown>;
}

/** One worker thread, which comes and goes with the demand, and the queue before it. */
interface Lane {
  inTurn<Result>(work: () => Promise<Result>): Promise<Result>;
  draw(drawing: Drawing): Promise<Buffer>;
  close(): Promise<void>;
}

function createLane({ maxWaiting, idleMs }: { maxWaiting: number; idleMs: number }): Lane {
  const queue = pLimit(1);
  const pool = createPool<Drawing, Uint8Array | null>(import.meta.url, 'proof-worker', {
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: idleMs,
    resourceLimits: { maxYoungGenerationSizeMb: 6, maxOldGenerationSizeMb: 128 },
  });
  return {
    inTurn: (work) => (queue.pendingCount < maxWaiting ? queue(work) : Promise.reject(busy())),
    async draw(drawing) {
      const bytes = await pool.run(drawing);
      if (bytes) return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
      throw new Refusal('too_large', 'This is longer than a roll of paper. Use the PDF.');
    },
    close: () => pool.destroy(),
  };
}

/** From about three metres of paper. */
function isLong({ paper }: Drawing): boolean {
  const { items } = paper.allowance ?? paper.invoice;
  return items.length > 400 || sum(items.map(({ description }) => description.length)) > 12_000;
}

/**
 * Draws off the main thread, so that no proof holds up a sale. Long documents have a lane of
 * their own: the counter's proofs pass them, and their memory goes with their thread.
 */
export function createRenderer(): Renderer {
  const quick = createLane({ maxWaiting: 200, idleMs: 30_000 });
  const slow = createLane({ maxWaiting: 3, idleMs: 0 });

  return {
    async render(load) {
      const outcome = await quick.inTurn(async () => {
        const drawing = await load();
        return isLong(drawing) ? drawing : quick.draw(drawing);
      });
      return Buffer.isBuffer(outcome) ? outcome : slow.inTurn(() => slow.draw(outcome));
    },
    close: () => Promise.all([quick.close(), slow.close()]),
  };
}
