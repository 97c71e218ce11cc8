import type { PrinterFault } from '@einvoice/core/api/problem';
import { invalidField } from '@einvoice/core/refusal';
import type { Context } from '../context';
import { transact } from '../db/transact';
import { findReceipts, type Submission } from '../http/idempotency';
import type { Printer } from '../settings';
import { paperOf } from './paper';
import { faultOf, openPrinter, unconfirmed } from './printer';
import { createPrinterQueue } from './printer-queue';
import { markSent, recordPrint, subjectOf, type PrintOrder } from './prints';
import type { Renderer } from './renderer';

type Outcome = Promise<Awaited<ReturnType<typeof recordPrint>> & { fault?: PrinterFault }>;

type Printing = (order: PrintOrder, submission: Submission) => Outcome;

function printerNamed(printers: Printer[], name: string): Printer {
  const printer = printers.find((candidate) => candidate.name === name);
  if (printer) return printer;
  const message = "Must be a name from the server's PRINTERS setting.";
  throw invalidField('printer', 'invalid_choice', message);
}

/** Records prints, and sends those that name a printer, each at most once. */
export function createPrinting(context: Context, renderer: Renderer): Printing {
  const { db, settings } = context;
  const inTurn = createPrinterQueue();

  const recordOnly: Printing = (order, submission) =>
    transact(db, (trx) => recordPrint(context, trx, order, submission));

  /** Connects and draws before the commit, so that a failure of either leaves the original unused. */
  async function printOn(printer: Printer, order: PrintOrder, submission: Submission): Outcome {
    const link = await openPrinter(printer);
    try {
      const { print, job } = await transact(db, async (trx) => {
        const { print, replayed } = await recordPrint(context, trx, order, submission);
        if (replayed) return { print, job: null };
        const job = await renderer.render(async () => ({
          paper: paperOf(settings, await subjectOf(trx, order, print)),
          form: order.allowanceId ? 'slip' : 'proof',
          format: 'escpos',
          paperWidth: printer.paperWidth,
        }));
        return { print, job };
      });
      if (!job) return { print, replayed: true };
      const status = await link.send(job);
      if (status !== 'ready') return { print, replayed: false, fault: faultOf(status) };
      return { print: await markSent(db, print), replayed: false };
    } finally {
      link.close();
    }
  }

  async function printOnce(printer: Printer, order: PrintOrder, submission: Submission): Outcome {
    const isRepeat = async (): Promise<boolean> =>
      (await findReceipts(db, [submission])).length > 0;
    try {
      // A repeat waits its turn too, or it would find the first request's job still unconfirmed.
      return await inTurn(printer, async () =>
        (await isRepeat()) ? recordOnly(order, submission) : printOn(printer, order, submission),
      );
    } catch (error) {
      // "Nothing was printed" would be untrue if the first of two equal requests got through.
      if (await isRepeat()) return recordOnly(order, submission);
      throw error;
    }
  }

  return async (order, submission) => {
    if (order.printer === null) return recordOnly(order, submission);
    const printer = printerNamed(settings.printers, order.printer);
    const outcome = await printOnce(printer, order, submission);
    if (outcome.print.state !== 'unknown') return outcome;
    throw unconfirmed(printer, outcome.print.id, outcome.fault);
  };
}
