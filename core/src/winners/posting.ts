import type { PostalAddress, Winner } from '../api/winner';
import { Refusal } from '../refusal';
import { acceptAddress } from './address';
import { isOwedProof, winnerMayGiveAddress } from './duties';

type Posting = Pick<Winner, 'notifiedAt' | 'postTo' | 'slipIsOutdated' | 'postedAt'> & {
  addressedAt?: string | null;
};

/** One step on a proof's way to its winner. */
export interface PostingStep {
  to: 'notified' | 'addressed' | 'posted' | 'unposted';
  note?: string;
  /** Null if the step has been taken already. */
  changes(
    winner: Posting & Pick<Winner, 'claim' | 'claimUntil' | 'printedAt'>,
    now: string,
  ): Partial<Posting> | null;
}

const notOwed = (detail = 'No proof is waiting to be posted to this winner.'): Refusal =>
  new Refusal('proof_not_owed', detail);

export const NOTIFIED: PostingStep = {
  to: 'notified',
  changes(winner, now) {
    if (winner.notifiedAt) return null;
    if (!isOwedProof(winner, now)) throw notOwed('The seller need not tell this winner.');
    return { notifiedAt: now };
  },
};

const ADDRESS_FIELDS = ['recipient', 'address', 'phone'] as const;

export function addressed(request: PostalAddress, { byWinner = false } = {}): PostingStep {
  const postTo = acceptAddress(request);
  return {
    to: 'addressed',
    note: Object.values(postTo).filter(Boolean).join(' '),
    changes(winner, now) {
      if (ADDRESS_FIELDS.every((field) => winner.postTo?.[field] === postTo[field])) return null;
      if (!isOwedProof(winner, now) || winner.postedAt) throw notOwed();
      if (byWinner && !winnerMayGiveAddress(winner, now)) {
        throw notOwed('The proof is printed, so only the seller can change where it goes.');
      }
      return {
        postTo,
        addressedAt: winner.addressedAt ?? now,
        slipIsOutdated: winner.printedAt !== null,
      };
    },
  };
}

/** It needs no address, since a winner may fetch the proof in person. */
export const POSTED: PostingStep = {
  to: 'posted',
  changes(winner, now) {
    if (winner.postedAt) return null;
    if (winner.claim !== 'proof') throw notOwed();
    if (!winner.printedAt) throw notOwed("Print this winner's original first.");
    return { postedAt: now };
  },
};

export const UNPOSTED: PostingStep = {
  to: 'unposted',
  changes: ({ postedAt }) => (postedAt ? { postedAt: null } : null),
};
