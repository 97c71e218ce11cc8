import type {
  BatchKind,
  PrintBatch,
  PrintBatchCancellation,
  WaitingPrints,
} from '@einvoice/core/api/print';
import { useEffect, useState } from 'react';
import { v4 as uuid } from 'uuid';
import { isDefinite, isKeyRefusal, isRefused } from '../backend/errors';
import type { DialogOutcome } from '../device/device';
import { readJson, useDevice } from '../state';
import { useSellerStorage, type SellerStorage } from '../state/per-seller';
import { useAction, type Action } from './action';
import { useBackend, useServerQuery } from './server-query';
import { acceptDelivery, drop, markAwaited, undeliveredKeys } from './undelivered-prints';

/** It is stored until someone has looked at the paper, since a whole pile may depend on it. */
export interface BatchJob {
  key: string;
  printer: string | null;
  /** Left out until the printer has finished, or the PDF is on the device. */
  batch?: PrintBatch;
}

export interface BatchPrinting {
  last: BatchJob | null;
  /** It runs with the printer. While `last` has no batch, it settles that one instead. */
  job: Action<string | null>;
  /** How many a printer that is still at work has taken. */
  progress: number;
  /** Forgets the last job, once someone has said what came out. */
  dismiss: () => void;
}

const nameFor = (of: BatchKind): string => `print-batch ${of}`;

const readJob = (storage: SellerStorage, of: BatchKind): Promise<BatchJob | null> =>
  readJson(storage, nameFor(of));

const printedNothing = (error: unknown): boolean =>
  (isDefinite(error) && !isKeyRefusal(error)) || isRefused(error, 'printer_unreachable');

/** Whether it must be settled before the next, which would take its place. */
export const isUnanswered = (job: BatchJob | null): boolean =>
  job !== null && job.batch?.state !== 'cancelled';

export const useWaitingPrints = (): WaitingPrints | undefined =>
  useServerQuery(['waiting-prints'], (backend) => backend.countWaitingPrints({}), {
    refetchInterval: 5_000,
  }).data;

export function useBatchPrinting(of: BatchKind): BatchPrinting {
  const backend = useBackend();
  const device = useDevice();
  const storage = useSellerStorage();
  const [last, setLast] = useState<BatchJob | null>(null);
  const [progress, setProgress] = useState(0);
  useEffect(() => void readJob(storage, of).then(setLast), [storage, of]);

  async function keep(job: BatchJob | null): Promise<void> {
    await (job ? storage.set(nameFor(of), JSON.stringify(job)) : storage.remove(nameFor(of)));
    setLast(job);
  }

  async function otherTabsJob(): Promise<BatchJob | null> {
    const stored = await readJob(storage, of);
    return stored?.key !== last?.key && isUnanswered(stored) ? stored : null;
  }

  async function send({ key, printer }: BatchJob): Promise<void> {
    await keep({ key, printer });
    const batch = await backend
      .printBatch({ body: { of, printer }, key })
      .catch(async (error: unknown) => {
        if (printedNothing(error)) await keep(null);
        throw error;
      });
    setProgress(batch.numbers.length);
    await (batch.state === 'printing' ? send({ key, printer }) : keep({ key, printer, batch }));
  }

  /** A batch that is too old to cancel stays in view, for an administrator. */
  async function putBack(key: string): Promise<void> {
    let batch: PrintBatch | undefined;
    await drop(storage, of, key, async () => {
      batch = await backend.printBatch({ body: { of }, key });
      batch = await backend.cancelPrintBatch({ id: batch.id, body: {} });
    });
    await keep(batch ? { key, printer: null, batch } : null);
  }

  async function handOver(key: string): Promise<void> {
    await markAwaited(storage, of, key);
    await keep({ key, printer: null });
    let outcome: DialogOutcome = 'cancelled';
    try {
      const batch = await backend.printBatch({ body: { of }, key });
      const pdf = await backend.getPrintBatchPdf({ id: batch.id });
      await keep({ key, printer: null, batch });
      if (await acceptDelivery(storage, of, key)) outcome = await device.print(pdf);
    } finally {
      if (outcome !== 'done') await putBack(key);
    }
  }

  const job = useAction(async (printer: string | null) => {
    setProgress(0);
    const newer = await otherTabsJob();
    if (newer) return setLast(newer);
    for (const key of await undeliveredKeys(storage, of)) await putBack(key);
    if (!last || last.batch) await (printer ? send({ key: uuid(), printer }) : handOver(uuid()));
    else if (last.printer) await send(last);
    // Another tab may have had the PDF after all.
    else setLast(await readJob(storage, of).then((stored) => (stored?.batch ? stored : null)));
  });

  return { last, job, progress, dismiss: () => void otherTabsJob().then(keep) };
}

export function useCancelBatch(
  id: string,
  onCancelled: () => void,
): Action<PrintBatchCancellation> {
  const backend = useBackend();
  return useAction((body) => backend.cancelPrintBatch({ id, body }), onCancelled);
}
