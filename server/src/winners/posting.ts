import { isDeepStrictEqual } from 'node:util';
import type { PostalAddress, Winner } from '@einvoice/core/api/winner';
import { notFound, Refusal } from '@einvoice/core/refusal';
import { acceptAddress } from '@einvoice/core/winners/address';
import { isOwedProof, winnerMayGiveAddress } from '@einvoice/core/winners/duties';
import type { Context } from '../context';
import { recordEvents } from '../events/history';
import { toWinner } from '../invoices/replies';
import type { Changes } from '../store/query';
import type { WinnerRow } from '../store/winners';

/** One step on a proof's way to its winner. */
interface Step {
  to: 'notified' | 'addressed' | 'posted' | 'unposted';
  note?: string;
  /** Null if the step has been taken already. */
  changes(winner: WinnerRow, now: string): Changes<WinnerRow> | null;
}

const takeStep = (
  context: Context,
  invoiceId: string,
  by: string | null,
  step: Step,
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

const notOwed = (detail = 'No proof is waiting to be posted to this winner.'): Refusal =>
  new Refusal('proof_not_owed', detail);

export const markNotified = (context: Context, invoiceId: string, by: string): Promise<Winner> =>
  takeStep(context, invoiceId, by, {
    to: 'notified',
    changes(winner, now) {
      if (winner.notifiedAt) return null;
      if (!isOwedProof(winner, now)) throw notOwed('The seller need not tell this winner.');
      return { notifiedAt: now };
    },
  });

/** `by` is null when the winner gives it on their page. */
export async function saveAddress(
  context: Context,
  invoiceId: string,
  request: PostalAddress,
  by: string | null,
): Promise<Winner> {
  const postTo = acceptAddress(request);
  return takeStep(context, invoiceId, by, {
    to: 'addressed',
    note: Object.values(postTo).filter(Boolean).join(' '),
    changes(winner, now) {
      if (isDeepStrictEqual(winner.postTo, postTo)) return null;
      if (!isOwedProof(winner, now) || winner.postedAt) throw notOwed();
      if (by === null && !winnerMayGiveAddress(winner, now)) {
        throw notOwed('The proof is printed, so only the seller can change where it goes.');
      }
      return {
        postTo,
        addressedAt: winner.addressedAt ?? now,
        slipIsOutdated: winner.printedAt !== null,
      };
    },
  });
}

/** It needs no address, since a winner may fetch the proof in person. */
export const markPosted = (context: Context, invoiceId: string, by: string): Promise<Winner> =>
  takeStep(context, invoiceId, by, {
    to: 'posted',
    changes(winner, now) {
      if (winner.postedAt) return null;
      if (winner.claim !== 'proof') throw notOwed();
      if (!winner.printedAt) throw notOwed("Print this winner's original first.");
      return { postedAt: now };
    },
  });

export const unmarkPosted = (context: Context, invoiceId: string, by: string): Promise<Winner> =>
  takeStep(context, invoiceId, by, {
    to: 'unposted',
    changes: ({ postedAt }) => (postedAt ? { postedAt: null } : null),
  });
