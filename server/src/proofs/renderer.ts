import { sum } from '@einvoice/core/money';
import { Refusal } from '@einvoice/core/refusal';
import pLimit from 'p-limit';
import { onePerServer } from '../context';
import { busy } from '../http/problems';
import { startDrawingProcess, type DrawingProcess } from './drawing-process';
import type { Drawing } from './paper';
import { rehearsal } from './rehearsal';

/** Over weeks, rare characters fill a process's caches. */
const MAX_GROWTH_MB = 25;
/** So that a process that cannot start does not keep the machine busy. */
const RESTART_MS = 5000;

/** Runs only at the head of the queue, so that the queue holds no invoices in memory. */
type Load = () => Drawing | Promise<Drawing>;

interface Renderer {
  render(load: Load): Promise<Buffer>;
  /** Spares a long file the second copy that joining it would make. */
  renderParts(load: Load): Promise<Buffer[]>;
  /** From now on a process stands ready, since starting one takes as long as fifty proofs. */
  keepReady(): void;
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
 * Draws in another process, so that no proof holds up a sale.
 * Long documents have a queue of their own, and the counter's proofs pass them.
 */
function createRenderer(): Renderer {
  const quick = createQueue(200);
  const slow = createQueue(3);
  let worker: DrawingProcess | undefined;
  let maxMegabytes: number | undefined;
  let isKeptReady = false;
  let isClosed = false;
  let underWay = 0;

  function getReady(): void {
    if (!isKeptReady || isClosed || worker?.isRunning()) return;
    // A real proof will meet the same failure, and report it.
    for (const drawing of rehearsal()) draw(drawing).catch(() => {});
  }

  /** Ends the process if the server is closing, or replaces it if it has grown large. */
  function whenIdle(): void {
    if (!worker?.isRunning()) return;
    maxMegabytes ??= worker.megabytes() + MAX_GROWTH_MB;
    if (!isClosed && worker.megabytes() <= maxMegabytes) return;
    worker.stop();
    getReady();
  }

  async function draw(drawing: Drawing): Promise<Buffer[]> {
    if (!worker?.isRunning()) {
      worker = startDrawingProcess(() => setTimeout(getReady, RESTART_MS).unref());
      maxMegabytes = undefined;
    }
    // Its size when it is first idle counts as normal. After a long document it is not, so it is replaced.
    if (isLong(drawing)) maxMegabytes ??= 0;
    underWay += 1;
    const parts = await worker.draw(drawing).finally(() => {
      underWay -= 1;
      if (underWay === 0) whenIdle();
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
    keepReady() {
      isKeptReady = true;
      getReady();
    },
    close() {
      isClosed = true;
      if (underWay === 0) whenIdle();
      return Promise.resolve();
    },
  };
}

/** A server's routes and its mail share one, since each would take 80 MB. */
export const rendererOf = onePerServer(createRenderer);
