import type { PrinterFault } from '@einvoice/core/api/problem';
import { nothingToPrint } from '@einvoice/core/invoices/prints';
import { Refusal } from '@einvoice/core/refusal';
import type { Context } from '../../context';
import type { Printer } from '../../settings';
import { faultOf, openPrinter, type PrinterLink } from '../printer';
import { printerQueueOf } from '../printer-queue';
import type { PrinterStatus } from '../printer-status';
import { drawJob, WHILE_DRAWING } from '../printing';
import { markSent } from '../prints';
import { addToBatch, replay, type BatchCommand, type BatchOutcome } from './batch';
import { nextInLine } from './waiting';

/** With its buffer full, a printer reads only as fast as it prints: at the least, 50 mm a second. */
const printingMs = (job: Buffer): number => Math.ceil(job.length / 19);

/**
 * An invoice's print is recorded only once the printer has taken the one before. Whatever stops the
 * batch, a crash too, at most one is in doubt, and the rest still wait.
 */
async function sendInTurn(
  context: Context,
  printer: Printer,
  command: BatchCommand,
): Promise<PrinterFault | undefined> {
  const ids = await nextInLine(context.store, command.of, context.clock());
  let isFirst = true;

  async function sendOne(link: PrinterLink, id: string): Promise<PrinterStatus> {
    const next = await context.store.transaction(async (trx) => {
      const print = await addToBatch(context, trx, command, id, isFirst);
      return print && { print, job: await drawJob(context, trx, print, printer) };
    }, WHILE_DRAWING);
    if (!next) return 'ready';
    isFirst = false;
    const status = await link.send(next.job, printingMs(next.job));
    if (status === 'ready') await markSent(context, next.print);
    return status;
  }

  /** A batch takes minutes, so it lets a buyer at the counter go first. */
  async function sendUntilAwaited(isAwaited: () => boolean): Promise<PrinterStatus> {
    const link = await openPrinter(printer);
    try {
      for (let id = ids.shift(); id; id = ids.shift()) {
        const status = await sendOne(link, id);
        if (status !== 'ready' || isAwaited() || !link.isOpen()) return status;
      }
      return 'ready';
    } finally {
      link.close();
    }
  }

  let status: PrinterStatus = 'ready';
  while (ids.length > 0 && status === 'ready') {
    status = await printerQueueOf(context)(printer, sendUntilAwaited);
  }
  return faultOf(status);
}

/** Refuses only if nothing was printed. Otherwise the batch says how far it came. */
export async function sendBatch(
  context: Context,
  printer: Printer,
  command: BatchCommand,
): Promise<BatchOutcome> {
  const earlier = await replay(context.store, command.idempotency);
  if (earlier) return earlier;

  let refusal = nothingToPrint();
  const printerFault = await sendInTurn(context, printer, command).catch((error: unknown) => {
    if (!(error instanceof Refusal)) throw error;
    refusal = error;
    return error.extras.printerFault;
  });
  const { batch } = (await replay(context.store, command.idempotency)) ?? {};
  if (!batch) throw refusal;
  return { batch: { ...batch, printerFault }, replayed: batch.id !== command.batchId };
}
