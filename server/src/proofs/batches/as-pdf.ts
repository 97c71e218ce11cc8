import { nothingToPrint } from '@einvoice/core/invoices/prints';
import type { Context } from '../../context';
import { paperOf, type Drawing } from '../paper';
import { asDrawnFor, subjectOf, wasCancelled } from '../subject';
import {
  addToBatch,
  isLive,
  lockInvoices,
  printsOf,
  readBatch,
  replay,
  type BatchCommand,
  type BatchOutcome,
} from './batch';
import { nextInLine } from './waiting';

/** Records all its prints at once. The caller then fetches the PDF and prints it. */
export const recordBatch = (context: Context, command: BatchCommand): Promise<BatchOutcome> =>
  context.store.transaction(async (trx) => {
    // A second batch waits here, and then takes the invoices after ours.
    await trx.lock('prints');
    const earlier = await replay(trx, command.idempotency);
    if (earlier) return earlier;

    const ids = await nextInLine(trx, command.of, context.clock());
    await lockInvoices(trx, ids);
    let isEmpty = true;
    for (const id of ids) {
      if (await addToBatch(context, trx, command, id, isEmpty)) isEmpty = false;
    }
    if (isEmpty) throw nothingToPrint();
    return { batch: await readBatch(trx, command.batchId), replayed: false };
  });

export async function batchPdf(context: Context, id: string, keyName: string): Promise<Drawing> {
  const now = context.clock();
  const prints = await printsOf(context.store, id);
  const proofs = await Array.fromAsync(prints.filter(isLive), async (print) =>
    paperOf(context, await subjectOf(context.store, now, print, asDrawnFor(print, keyName, now))),
  );
  if (proofs.length === 0) throw wasCancelled();
  return { form: 'batch', format: 'pdf', paper: { proofs, printedAt: prints[0].createdAt } };
}
