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
import { v7 as uuid } from 'uuid';
import type { Context } from '../context';
import { recordEvents } from '../events/history';
import { lockFiling } from '../filing/filing';
import { once, type Idempotency } from '../idempotency/once';
import { toAllowance } from '../invoices/replies';
import { queueMessage } from '../outbox/queue';
import { markVoided, queueVoid } from '../outbox/voids';
import { detailsOf } from '../store/sellers';
import type { Transaction } from '../store/store';
import { correctionTime } from '../tracks/clock-check';
import { allowanceNumber } from './number';

/** Taken allowance by allowance, since together they may not fit in memory. */
async function readBalance(trx: Transaction, invoice: InvoiceDocument): Promise<Balance> {
  let balance = openingBalance(invoice);
  for await (const allowance of trx.allowances.each({ invoiceId: invoice.id, status: 'issued' })) {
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

async function save(
  context: Context,
  trx: Transaction,
  invoice: InvoiceDocument,
  allowance: Allowance,
): Promise<void> {
  const { id, number, issuedAt: at, issuedBy: by } = allowance;
  const about = { invoiceId: invoice.id, allowanceId: id };
  await trx.allowances.add({
    ...allowance,
    ...detailsOf(context.seller),
    payment: invoice.payment,
  });
  await recordEvents(context, trx, [{ ...about, at, subject: 'allowance', to: 'issued', by }]);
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
  idempotency: Idempotency,
): Promise<{ allowance: Allowance; replayed: boolean }> =>
  context.store.transaction(async (trx) => {
    await trx.invoices.lock(invoiceId);
    const invoice = await trx.invoices.get(invoiceId);
    const { resultId, replayed } = await once(trx, idempotency, invoice.id, async () => {
      const balance = await readBalance(trx, invoice);
      const now = await correctionTime(trx, context.clock);
      const allowance = newAllowance(invoice, balance, request, idempotency.caller, now);
      await save(context, trx, invoice, allowance);
      return allowance.id;
    });
    return { allowance: toAllowance(await trx.allowances.get(resultId)), replayed };
  });

export async function voidAllowance(
  context: Context,
  id: string,
  { role = 'cashier', ...command }: { reason: string; by: string; role?: Role },
  idempotency: Idempotency | null,
): Promise<Allowance> {
  checkReason(command.reason);
  const { invoiceId, id: allowanceId } = await context.store.allowances.getHead(id);
  return context.store.transaction(async (trx) => {
    await trx.invoices.lock(invoiceId);
    await once(trx, idempotency, invoiceId, async () => {
      const allowance = await trx.allowances.getHead(id);
      const now = await correctionTime(trx, context.clock);
      const { filedAt } = await lockFiling(trx, allowance.period, now);
      refuseObstacle('void_not_allowed', allowanceVoidObstacle(allowance, now, { role, filedAt }));
      await markVoided(context, trx, { invoiceId, allowanceId }, command);
      await queueVoid(trx, { invoiceId, allowanceId });
      return allowanceId;
    });
    return toAllowance(await trx.allowances.get(id));
  });
}
