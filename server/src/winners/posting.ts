import type { PostalAddress, Winner } from '@einvoice/core/api/winner';
import { notFound } from '@einvoice/core/refusal';
import {
  addressed,
  NOTIFIED,
  POSTED,
  UNPOSTED,
  type PostingStep,
} from '@einvoice/core/winners/posting';
import type { Context } from '../context';
import { recordEvents } from '../events/history';
import { toWinner } from '../invoices/replies';

const takeStep = (
  context: Context,
  invoiceId: string,
  by: string | null,
  step: PostingStep,
): Promise<Winner> =>
  context.store.transaction(async (trx) => {
    const invoice = await trx.invoices.lock(invoiceId);
    const winner = await trx.winners.ofInvoice(invoiceId);
    if (!winner) throw notFound('winner');
    const now = context.clock();
    const at = now.toISOString();
    const changes = step.changes(winner, at);
    if (changes) {
      const { to, note } = step;
      await trx.winners.update(invoiceId, changes);
      await recordEvents(context, trx, [{ invoiceId, at, subject: 'prize', to, note, by }]);
    }
    return toWinner({ ...winner, ...changes }, invoice, now);
  });

export const markNotified = (context: Context, invoiceId: string, by: string): Promise<Winner> =>
  takeStep(context, invoiceId, by, NOTIFIED);

/** `by` is null when the winner gives it on their page. */
export const saveAddress = async (
  context: Context,
  invoiceId: string,
  request: PostalAddress,
  by: string | null,
): Promise<Winner> =>
  takeStep(context, invoiceId, by, addressed(request, { byWinner: by === null }));

export const markPosted = (context: Context, invoiceId: string, by: string): Promise<Winner> =>
  takeStep(context, invoiceId, by, POSTED);

export const unmarkPosted = (context: Context, invoiceId: string, by: string): Promise<Winner> =>
  takeStep(context, invoiceId, by, UNPOSTED);
