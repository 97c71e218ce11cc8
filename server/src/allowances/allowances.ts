import { allowanceVoidObstacle } from '@einvoice/core/allowances/allowance';
import { acceptNotes, type RefundNotes } from '@einvoice/core/allowances/notes';
import type { Allowance, AllowanceRequest, Refund } from '@einvoice/core/api/allowance';
import type { InvoiceDocument } from '@einvoice/core/api/invoice';
import type { Role } from '@einvoice/core/api/key';
import type { VoidRequest } from '@einvoice/core/api/terms';
import { uploadDueAt } from '@einvoice/core/deadline';
import { saleTime } from '@einvoice/core/invoices/issuing';
import { acceptVoid, refuseObstacle } from '@einvoice/core/invoices/voiding';
import { periodOf } from '@einvoice/core/period';
import { v7 as uuid } from 'uuid';
import type { Context } from '../context';
import type { Mailing } from '../db/column-types';
import { recordEvents } from '../events/history';
import { lockFiling } from '../filing/filing';
import { once, type Idempotency } from '../idempotency/once';
import { toAllowance } from '../invoices/replies';
import { lockEither } from '../outbox/documents';
import { queueMessage } from '../outbox/queue';
import { markVoided, queueVoid } from '../outbox/voids';
import { detailsOf } from '../store/sellers';
import type { Transaction } from '../store/store';
import { correctionTime } from '../tracks/clock-check';
import { checkAndPrice } from './balance';
import { allowanceNumber } from './number';

/** What a caller may choose for an allowance or an offer, besides its content. */
export interface Handling {
  number?: string;
  mailing?: Mailing;
}

/** Gives a refund its number and its time, and queues its message. Lock the invoice first. */
export async function issueAllowance(
  context: Context,
  trx: Transaction,
  invoice: Pick<InvoiceDocument, 'id' | 'number' | 'issuedAt' | 'type' | 'payment'>,
  given: Refund & RefundNotes & Pick<Allowance, 'id' | 'issuedBy' | 'outsideInvoice'>,
  handling: Handling = {},
): Promise<void> {
  const now = await correctionTime(trx, context.clock);
  const at = saleTime(now, new Date(invoice.issuedAt)).toISOString();
  const { number = allowanceNumber(at), mailing } = handling;
  await trx.allowances.add({
    ...given,
    ...detailsOf(context.seller),
    number,
    invoiceId: invoice.id,
    invoiceNumber: invoice.number,
    period: periodOf(at),
    issuedAt: at,
    payment: invoice.payment,
    status: 'issued',
    transmission: 'pending',
  });
  const about = { invoiceId: invoice.id, allowanceId: given.id };
  const { reason: note, consent, issuedBy: by } = given;
  await recordEvents(context, trx, [
    { ...about, at, subject: 'allowance', to: 'issued', note, consent, by, mailing },
  ]);
  await queueMessage(trx, {
    ...about,
    type: 'G0401',
    reference: number,
    content: null,
    createdAt: at,
    dueAt: uploadDueAt(invoice.type, at).toISOString(),
  });
}

export async function giveAllowance(
  context: Context,
  invoiceId: string,
  request: AllowanceRequest,
  idempotency: Idempotency,
): Promise<{ allowance: Allowance; replayed: boolean }> {
  const notes = acceptNotes(request);
  return context.store.transaction(async (trx) => {
    await trx.invoices.lock(invoiceId);
    const invoice = await trx.invoices.get(invoiceId);
    const { resultId, replayed } = await once(trx, idempotency, invoice.id, async () => {
      const refund = await checkAndPrice(trx, invoice, () => request, context.clock());
      const id = uuid();
      await issueAllowance(context, trx, invoice, {
        ...refund,
        ...notes,
        id,
        issuedBy: idempotency.caller,
      });
      return id;
    });
    return { allowance: toAllowance(await trx.allowances.get(resultId)), replayed };
  });
}

export async function voidAllowance(
  context: Context,
  id: string,
  { role = 'cashier', by, ...request }: VoidRequest & { by: string; role?: Role },
  idempotency: Idempotency | null,
): Promise<Allowance> {
  const notes = acceptVoid(request);
  const { invoiceId, id: allowanceId } = await context.store.allowances.getHead(id);
  return context.store.transaction(async (trx) => {
    await lockEither(trx, invoiceId);
    await once(trx, idempotency, invoiceId, async () => {
      const allowance = await trx.allowances.getHead(id);
      const now = await correctionTime(trx, context.clock);
      const { filedAt } = await lockFiling(trx, allowance.period, now);
      refuseObstacle('void_not_allowed', allowanceVoidObstacle(allowance, now, { role, filedAt }));
      await markVoided(context, trx, { invoiceId, allowanceId }, { ...notes, by });
      await queueVoid(trx, { invoiceId, allowanceId });
      return allowanceId;
    });
    return toAllowance(await trx.allowances.get(id));
  });
}
