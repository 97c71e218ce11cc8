import type { PrinterFault } from '@einvoice/core/api/problem';
import type { Context } from '../context';
import { isRepeat, type Idempotency } from '../idempotency/once';
import type { Printer } from '../settings';
import type { Transaction } from '../store/store';
import { paperOf, type Content } from './paper';
import { faultOf, openPrinter, printerNamed, unconfirmed } from './printer';
import { printerQueueOf } from './printer-queue';
import { markSent, recordPrint, type PrintCommand, type PrintRecord } from './prints';
import { rendererOf } from './renderer';
import { subjectOf } from './subject';

type Outcome = Promise<Awaited<ReturnType<typeof recordPrint>> & { fault?: PrinterFault }>;

/** A long document takes a while to draw, and its transaction waits for that. */
export const WHILE_DRAWING = { keepAliveMs: 60_000 };

export const drawJob = (
  context: Context,
  trx: Transaction,
  print: PrintRecord,
  { paperWidth }: Printer,
): Promise<Buffer> =>
  rendererOf(context).render(async () => ({
    paper: paperOf(context, await subjectOf(trx, context.clock(), print, print)),
    form: print.allowanceId ? 'slip' : 'proof',
    format: 'escpos',
    paperWidth,
  }));

const recordOnly = (context: Context, command: PrintCommand, idempotency: Idempotency): Outcome =>
  context.store.transaction((trx) => recordPrint(context, trx, command, idempotency));

/** Connects and draws before the commit, so that a failure of either leaves the original unused. */
async function printOn(
  context: Context,
  printer: Printer,
  command: PrintCommand,
  idempotency: Idempotency,
): Outcome {
  const link = await openPrinter(printer);
  try {
    const { print, job } = await context.store.transaction(async (trx) => {
      const { print, replayed } = await recordPrint(context, trx, command, idempotency);
      return { print, job: replayed ? null : await drawJob(context, trx, print, printer) };
    }, WHILE_DRAWING);
    if (!job) return { print, replayed: true };
    const status = await link.send(job);
    if (status !== 'ready') return { print, replayed: false, fault: faultOf(status) };
    return { print: await markSent(context, print), replayed: false };
  } finally {
    link.close();
  }
}

async function printOnce(
  context: Context,
  printer: Printer,
  command: PrintCommand,
  idempotency: Idempotency,
): Outcome {
  const { store } = context;
  try {
    // A repeat joins the queue too, or it would find the first request's job still unconfirmed.
    return await printerQueueOf(context)(printer, async () =>
      (await isRepeat(store, idempotency))
        ? recordOnly(context, command, idempotency)
        : printOn(context, printer, command, idempotency),
    );
  } catch (error) {
    // "Nothing was printed" would be untrue if the first of two equal requests got through.
    if (await isRepeat(store, idempotency)) return recordOnly(context, command, idempotency);
    throw error;
  }
}

/** Records a print, and if it names a printer, sends it there, at most once. */
export async function printDocument(
  context: Context,
  command: PrintCommand,
  idempotency: Idempotency,
): Outcome {
  if (command.printer === null) return recordOnly(context, command, idempotency);
  const printer = printerNamed(context.settings.printers, command.printer);
  const outcome = await printOnce(context, printer, command, idempotency);
  if (outcome.print.state !== 'unknown') return outcome;
  throw unconfirmed(printer, { printId: outcome.print.id, printerFault: outcome.fault });
}

/** For a slip that claims no prize, and so may be printed any number of times. */
export async function printUnrecorded(
  context: Context,
  printerName: string,
  content: Content,
): Promise<void> {
  const printer = printerNamed(context.settings.printers, printerName);
  const { paperWidth } = printer;
  const job = await rendererOf(context).render(() => ({
    ...content,
    format: 'escpos',
    paperWidth,
  }));
  const status = await printerQueueOf(context)(printer, async () => {
    const link = await openPrinter(printer);
    return link.send(job).finally(() => link.close());
  });
  if (status !== 'ready') throw unconfirmed(printer, { printerFault: faultOf(status) });
}
