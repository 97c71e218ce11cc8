import { uploadDueAt } from '@einvoice/core/deadline';
import { latest } from '@einvoice/core/time';
import type { Knex } from 'knex';
import type { Context } from '../context';
import type { MessageRow } from './messages';
import { queueMessage } from './queue';

/** An invoice, or one of its allowances. */
export interface Document extends Pick<MessageRow, 'allowanceId'> {
  invoiceId: string;
}

export const documentRow = (trx: Knex, { invoiceId, allowanceId }: Document): Knex.QueryBuilder =>
  trx(allowanceId ? 'allowances' : 'invoices').where({ id: allowanceId ?? invoiceId });

/** Voids it in our own books, unless it is voided already. */
export async function markVoided(
  { clock, history }: Context,
  trx: Knex.Transaction,
  document: Document,
  { reason, by }: { reason: string; by: string | null },
): Promise<void> {
  const live = await documentRow(trx, document).where({ status: 'issued' }).first('issuedAt');
  if (!live) return;
  // Whatever the clock says, a void is never dated before its document.
  const at = latest(clock(), live.issuedAt).toISOString();
  await documentRow(trx, document).update({ status: 'voided', voidReason: reason, voidedAt: at });
  const subject = document.allowanceId ? 'allowance' : 'invoice';
  await history.record(trx, [
    { ...document, at, subject, from: 'issued', to: 'voided', note: reason, by },
  ]);
}

/** Tells the platform of a void, with the reason and the time that our books have for it. */
export async function queueVoid(trx: Knex.Transaction, document: Document): Promise<void> {
  const { number, voidReason, voidedAt } = await documentRow(trx, document).first(
    'number',
    'voidReason',
    'voidedAt',
  );
  const invoice = await trx('invoices').where({ id: document.invoiceId }).first('type');
  await queueMessage(trx, {
    ...document,
    type: document.allowanceId ? 'G0501' : 'F0501',
    reference: number,
    content: { reason: voidReason },
    createdAt: voidedAt,
    dueAt: uploadDueAt(invoice.type, voidedAt).toISOString(),
  });
}
