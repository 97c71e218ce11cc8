import type { PostalAddress } from '@einvoice/core/api/winner';
import { notFound, Refusal } from '@einvoice/core/refusal';
import { acceptAddress } from '@einvoice/core/winners/address';
import { isOwedProof } from '@einvoice/core/winners/duties';
import { isDeepStrictEqual } from 'node:util';
import type { Context } from '../context';
import { recordEvents } from '../events/history';

/** `by` is null when the winner gives it on their page. */
export async function saveAddress(
  context: Context,
  invoiceId: string,
  request: PostalAddress,
  by: string | null,
): Promise<void> {
  const postTo = acceptAddress(request);
  await context.store.transaction(async (trx) => {
    await trx.invoices.lock(invoiceId);
    const winner = await trx.winners.ofInvoice(invoiceId);
    const now = context.clock();
    if (!winner) throw notFound('winner');
    if (isDeepStrictEqual(winner.postTo, postTo)) return;
    if (!isOwedProof(winner, now) || winner.postedAt) {
      throw new Refusal('proof_not_owed', 'No proof is waiting to be posted to this winner.');
    }
    await trx.winners.update(invoiceId, { postTo });
    const note = Object.values(postTo).filter(Boolean).join(' ');
    await recordEvents(context, trx, [
      { invoiceId, at: now.toISOString(), subject: 'prize', to: 'addressed', note, by },
    ]);
  });
}
