import assert from 'node:assert';
import type { VoidRequest } from '@einvoice/core/api/terms';
import { messageAbout, voidSteps } from '@einvoice/core/invoices/corrections';
import type { Context } from '../context';
import { recordEvents } from '../events/history';
import { noteChange } from '../filing/filing';
import type { Transaction } from '../store/store';
import { invoiceOf, readDocument, updateDocument, type Document } from './documents';
import { queueMessage } from './queue';

/** Voids it in our own books, unless it is voided already. */
export async function markVoided(
  context: Context,
  trx: Transaction,
  document: Document,
  request: VoidRequest & { by: string | null },
): Promise<void> {
  const { status, period, issuedAt } = await readDocument(trx, document);
  if (status === 'voided') return;
  await noteChange(trx, period, context.clock());
  const { changes, event } = voidSteps({ ...document, issuedAt }, request, context.clock());
  await updateDocument(trx, document, changes);
  if (!document.allowanceId) await trx.winners.update(document.invoiceId, { claim: 'voided' });
  await recordEvents(context, trx, [event]);
}

/** Tells the platform of a void, with the reason and the time that our books have for it. */
export async function queueVoid(trx: Transaction, document: Document): Promise<void> {
  const { number, voidReason, voidedAt } = await readDocument(trx, document);
  assert(voidReason && voidedAt, `${number} is not voided`);
  const { type } = await invoiceOf(trx, document);
  await queueMessage(trx, {
    ...messageAbout({ ...document, number, type }, voidedAt),
    type: document.allowanceId ? 'G0501' : 'F0501',
    content: { reason: voidReason },
  });
}
