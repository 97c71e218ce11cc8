import { acceptRefund, allowanceObstacle } from '@einvoice/core/allowance';
import type { Allowance, AllowanceRequest } from '@einvoice/core/api/allowance';
import type { Invoice } from '@einvoice/core/api/invoice';
import { uploadDueAt } from '@einvoice/core/deadline';
import { saleTime } from '@einvoice/core/issuing';
import { periodOf } from '@einvoice/core/period';
import { checkReason, refuseObstacle } from '@einvoice/core/voiding';
import type { Knex } from 'knex';
import { v7 as uuid } from 'uuid';
import type { Context } from '../context';
import { insertRows } from '../db/insert-rows';
import { transact } from '../db/transact';
import { once, type Submission } from '../http/idempotency';
import { getAllowance } from '../invoices/allowances';
import { lockInvoice } from '../invoices/queries';
import { queueMessage } from '../outbox/queue';
import { allowanceNumber } from './number';

function newAllowance(
  invoice: Invoice,
  request: AllowanceRequest,
  issuedBy: string,
  now: Date,
): Allowance {
  refuseObstacle('allowance_not_allowed', allowanceObstacle(invoice));
  const at = saleTime(now, new Date(invoice.issuedAt));
  return {
    id: uuid(),
    number: allowanceNumber(at),
    invoiceId: invoice.id,
    invoiceNumber: invoice.number,
    period: periodOf(at),
    issuedAt: at.toISOString(),
    issuedBy,
    ...acceptRefund(invoice, request),
    status: 'issued',
    voidReason: null,
    voidedAt: null,
    transmission: 'pending',
    voidTransmission: null,
  };
}

/** Tells the invoice's history and the platform that an allowance was given, or voided. */
async function announce(
  { history }: Context,
  trx: Knex.Transaction,
  invoice: Invoice,
  { id, number, status, issuedAt, voidedAt, voidReason: reason }: Allowance,
  by: string,
): Promise<void> {
  const about = { invoiceId: invoice.id, allowanceId: id };
  const at = voidedAt ?? issuedAt;
  const from = status === 'voided' ? 'issued' : null;
  await history.record(trx, [
    { ...about, at, subject: 'allowance', from, to: status, note: reason, by },
  ]);
  await queueMessage(trx, {
    ...about,
    type: status === 'voided' ? 'G0501' : 'G0401',
    reference: number,
    content: reason === null ? null : { reason },
    createdAt: at,
    dueAt: uploadDueAt(invoice.type, at).toISOString(),
  });
}

export const giveAllowance = (
  context: Context,
  invoiceId: string,
  request: AllowanceRequest,
  submission: Submission,
): Promise<{ allowance: Allowance; replayed: boolean }> =>
  transact(context.db, async (trx) => {
    const invoice = await lockInvoice(trx, invoiceId);
    const { resultId, replayed } = await once(trx, submission, invoice.id, async () => {
      const allowance = newAllowance(invoice, request, submission.caller, context.clock());
      await insertRows(trx, 'allowances', [allowance]);
      await announce(context, trx, invoice, allowance, submission.caller);
      return allowance.id;
    });
    return { allowance: await getAllowance(trx, resultId), replayed };
  });

export async function voidAllowance(
  context: Context,
  id: string,
  { reason, by }: { reason: string; by: string },
  submission: Submission | null,
): Promise<Allowance> {
  checkReason(reason);
  const { invoiceId } = await getAllowance(context.db, id);
  return transact(context.db, async (trx) => {
    const invoice = await lockInvoice(trx, invoiceId);
    await once(trx, submission, invoiceId, async () => {
      const allowance = await getAllowance(trx, id);
      refuseObstacle('void_not_allowed', allowanceObstacle(allowance));
      const changes = {
        status: 'voided',
        voidReason: reason,
        voidedAt: saleTime(context.clock(), new Date(allowance.issuedAt)).toISOString(),
        voidTransmission: 'pending',
      } as const;
      await trx('allowances').where({ id }).update(changes);
      await announce(context, trx, invoice, { ...allowance, ...changes }, by);
      return id;
    });
    return getAllowance(trx, id);
  });
}
