import { setTimeout } from 'node:timers/promises';
import { onePerServer } from '../context';
import type { Printer } from '../settings';
import { unreachable } from './printer';

const MAX_WAIT_MS = 6000;

/** A long job can ask whether another waits behind it, and make way. */
type Job<Result> = (isAwaited: () => boolean) => Promise<Result>;

export type PrinterQueue = <Result>(printer: Printer, job: Job<Result>) => Promise<Result>;

/** A printer takes one connection at a time. A job that would wait long for it is refused. */
export function createPrinterQueue(): PrinterQueue {
  const lastInLine = new Map<string, Promise<unknown>>();

  return (printer, job) => {
    const ahead = lastInLine.get(printer.name);
    const wait = Promise.race([ahead, setTimeout(MAX_WAIT_MS, 'too late', { ref: false })]);
    const result = wait.then((outcome) => {
      if (outcome === 'too late') throw unreachable(printer, 'busy');
      return job(() => lastInLine.get(printer.name) !== place);
    });
    const place: Promise<unknown> = Promise.allSettled([ahead, result]).then(() => 'free');
    lastInLine.set(printer.name, place);
    return result;
  };
}

export const printerQueueOf = onePerServer(createPrinterQueue);
