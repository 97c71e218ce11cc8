import {
  allowanceObstacle,
  allowanceVoidObstacle,
  refundFrom,
} from '@einvoice/core/allowances/allowance';
import { afterRefund, openingBalance, type Balance } from '@einvoice/core/allowances/refundable';
import type { Allowance, AllowanceRequest } from '@einvoice/core/api/allowance';
import type { InvoiceDocument } from '@einvoice/core/api/invoice';
import type { Role } from '@einvoice/core/api/key';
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
import { eachAllowance, getAllowance, getAllowanceHead } from '../invoices/allowances';
import { getDocument, lockInvoiceRow } from '../invoices/queries';
import { queueMessage } from '../outbox/queue';
import { markVoided, queueVoid } from '../outbox/voids';
import { correctionTime } from '../tracks/clock-check';
import { allowanceNumber } from './number';

/** Taken allowance by allowance, since together they may not fit in memory. */
async function readBalance(trx: Knex, invoice: InvoiceDocument): Promise<Balance> {
  let balance = openingBalance(invoice);
  for await (const allowance of eachAllowance(trx, { invoiceId: invoice.id, status: 'issued' })) {
    balance = afterRefund(balance, allowance);
  }
  return balance;
}

function newAllowance(
  invoice: InvoiceDocument,
  balance: Balance,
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
    ...refundFrom(balance, request),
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
  invoice: InvoiceDocument,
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
    await lockInvoiceRow(trx, invoiceId);
    const invoice = await getDocument(trx, invoiceId);
    const { resultId, replayed } = await once(trx, submission, invoice.id, async () => {
      const balance = await readBalance(trx, invoice);
      const now = await correctionTime(trx, context.clock);
      const allowance = newAllowance(invoice, balance, request, submission.caller, now);
      await store(context, trx, invoice, allowance);
      return allowance.id;
    });
    return { allowance: await getAllowance(trx, resultId), replayed };
  });

export async function voidAllowance(
  context: Context,
  id: string,
  { role = 'cashier', ...order }: { reason: string; by: string; role?: Role },
  submission: Submission | null,
): Promise<Allowance> {
  checkReason(order.reason);
  const { invoiceId, id: allowanceId } = await getAllowanceHead(context.db, id);
  return transact(context.db, async (trx) => {
    await lockInvoiceRow(trx, invoiceId);
    await once(trx, submission, invoiceId, async () => {
      const allowance = await getAllowance(trx, id);
      const now = await correctionTime(trx, context.clock);
      refuseObstacle('void_not_allowed', allowanceVoidObstacle(allowance, role, now));
      await markVoided(context, trx, { invoiceId, allowanceId }, order);
      await queueVoid(trx, { invoiceId, allowanceId });
      return allowanceId;
    });
    return getAllowance(trx, id);
  });
}
