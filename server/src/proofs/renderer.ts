import { sum } from '@einvoice/core/money';
import { Refusal } from '@einvoice/core/refusal';
import pLimit from 'p-limit';
import { onePerServer } from '../context';
import { busy } from '../http/problems';
import { startDrawingProcess, type DrawingProcess } from './drawing-process';
import type { Drawing } from './paper';

const IDLE_MS = 30_000;

/** Runs only at the head of the queue, so that the queue holds no invoices in memory. */
type Load = () => Drawing | Promise<Drawing>;

export interface Renderer {
  render(load: Load): Promise<Buffer>;
  /** Spares a long file the second copy that joining it would make. */
  renderParts(load: Load): Promise<Buffer[]>;
  close(): Promise<void>;
}

function createQueue(maxWaiting: number): <Result>(work: () => Promise<Result>) => Promise<Result> {
  const queue = pLimit(1);
  return (work) => (queue.pendingCount < maxWaiting ? queue(work) : Promise.reject(busy()));
}

/** From about three metres of paper. */
function isLong({ form, paper }: Drawing): boolean {
  if (form === 'day-close') return false;
  if (form === 'batch') return true;
  const { items } = paper.allowance ?? paper.invoice;
  return items.length > 400 || sum(items.map(({ description }) => description.length)) > 12_000;
}

/**
 * Draws in a process that comes and goes with the demand, so that no proof holds up a sale.
 * Long documents have a queue of their own, and the counter's proofs pass them.
 */
function createRenderer(): Renderer {
  const quick = createQueue(200);
  const slow = createQueue(3);
  let worker: DrawingProcess | undefined;
  let ending: NodeJS.Timeout | undefined;
  let idleMs = IDLE_MS;
  let underWay = 0;

  async function draw(drawing: Drawing): Promise<Buffer[]> {
    clearTimeout(ending);
    if (!worker?.isRunning()) {
      worker = startDrawingProcess();
      idleMs = IDLE_MS;
    }
    // A long document leaves the process large, so it ends at its first pause.
    if (isLong(drawing)) idleMs = 0;
    underWay += 1;
    const parts = await worker.draw(drawing).finally(() => {
      underWay -= 1;
      if (underWay === 0) ending = setTimeout(() => worker?.stop(), idleMs).unref();
    });
    if (parts) return parts;
    throw new Refusal('too_large', 'This is longer than a roll of paper. Use the PDF.');
  }

  async function renderParts(load: Load): Promise<Buffer[]> {
    const outcome = await quick(async () => {
      const drawing = await load();
      return isLong(drawing) ? drawing : draw(drawing);
    });
    return Array.isArray(outcome) ? outcome : slow(() => draw(outcome));
  }

  return {
    renderParts,
    render: async (load) => Buffer.concat(await renderParts(load)),
    close() {
      idleMs = 0;
      if (underWay === 0) worker?.stop();
      return Promise.resolve();
    },
  };
}

/** A server's routes and its mail share one, since each would take 80 MB. */
export const rendererOf = onePerServer(createRenderer);
