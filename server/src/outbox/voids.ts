import assert from 'node:assert';
import type { VoidRequest } from '@einvoice/core/api/terms';
import { uploadDueAt } from '@einvoice/core/deadline';
import { latest } from '@einvoice/core/time';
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
  { reason, consent = null, by }: VoidRequest & { by: string | null },
): Promise<void> {
  const { status, period, issuedAt } = await readDocument(trx, document);
  if (status === 'voided') return;
  await noteChange(trx, period, context.clock());
  // Whatever the clock says, a void is never dated before its document.
  const at = latest(context.clock(), issuedAt).toISOString();
  await updateDocument(trx, document, {
    status: 'voided',
    voidReason: reason,
    voidConsent: consent,
    voidedAt: at,
  });
  const subject = document.allowanceId ? 'allowance' : 'invoice';
  if (subject === 'invoice') await trx.winners.update(document.invoiceId, { claim: 'voided' });
  await recordEvents(context, trx, [
    { ...document, at, subject, from: 'issued', to: 'voided', note: reason, consent, by },
  ]);
}

/** Tells the platform of a void, with the reason and the time that our books have for it. */
export async function queueVoid(trx: Transaction, document: Document): Promise<void> {
  const { number, voidReason, voidedAt } = await readDocument(trx, document);
  assert(voidReason && voidedAt, `${number} is not voided`);
  const invoice = await invoiceOf(trx, document);
  await queueMessage(trx, {
    ...document,
    type: document.allowanceId ? 'G0501' : 'F0501',
    reference: number,
    content: { reason: voidReason },
    createdAt: voidedAt,
    dueAt: uploadDueAt(invoice.type, voidedAt).toISOString(),
  });
}
