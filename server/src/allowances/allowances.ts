import { acceptRefund, allowanceObstacle } from '@einvoice/core/allowances/allowance';
import type { Allowance, AllowanceRequest } from '@einvoice/core/api/allowance';
import type { Invoice } from '@einvoice/core/api/invoice';
import { uploadDueAt } from '@einvoice/core/deadline';
import { saleTime } from '@einvoice/core/invoices/issuing';
import { checkReason, refuseObstacle } from '@einvoice/core/invoices/voiding';
import { periodOf } from '@einvoice/core/period';
import type { Knex } from 'knex';
import { v7 as uuid } from 'uuid';
import type { Context } from '../context';
import { insertRows } from '../db/insert-rows';
import { transact } from '../db/transact';
import { once, type Submission } from '../http/idempotency';
import { getAllowance } from '../invoices/allowances';
import { lockInvoice } from '../invoices/queries';
import { queueMessage } from '../outbox/queue';
import { markVoided, queueVoid } from '../outbox/voids';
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

async function store(
  { history }: Context,
  trx: Knex.Transaction,
  invoice: Invoice,
  allowance: Allowance,
): Promise<void> {
  const { id, number, issuedAt: at, issuedBy: by } = allowance;
  const about = { invoiceId: invoice.id, allowanceId: id };
  await insertRows(trx, 'allowances', [allowance]);
  await history.record(trx, [{ ...about, at, subject: 'allowance', to: 'issued', by }]);
  await queueMessage(trx, {
    ...about,
    type: 'G0401',
    reference: number,
    content: null,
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
      await store(context, trx, invoice, allowance);
      return allowance.id;
    });
    return { allowance: await getAllowance(trx, resultId), replayed };
  });

export async function voidAllowance(
  context: Context,
  id: string,
  order: { reason: string; by: string },
  submission: Submission | null,
): Promise<Allowance> {
  checkReason(order.reason);
  const { invoiceId, id: allowanceId } = await getAllowance(context.db, id);
  return transact(context.db, async (trx) => {
    await lockInvoice(trx, invoiceId);
    await once(trx, submission, invoiceId, async () => {
      refuseObstacle('void_not_allowed', allowanceObstacle(await getAllowance(trx, id)));
      await markVoided(context, trx, { invoiceId, allowanceId }, order);
      await queueVoid(trx, { invoiceId, allowanceId });
      return allowanceId;
    });
    return getAllowance(trx, id);
  });
}
