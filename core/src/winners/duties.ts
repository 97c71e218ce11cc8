import type { Winner } from '../api/winner';
import { taiwanDate, type Instant } from '../time';

type Prize = Pick<Winner, 'claim' | 'claimUntil'>;

export const hasLapsed = ({ claimUntil }: Prize, now: Instant): boolean =>
  taiwanDate(now) > claimUntil;

/** Whether it falls to the seller to tell this winner, and to supply the one original. */
export const isOwedProof = (prize: Prize, now: Instant): boolean =>
  prize.claim === 'proof' && !hasLapsed(prize, now);

/** Once the original and its address slip are printed, only the seller's staff may change where it goes. */
export const winnerMayGiveAddress = (
  winner: Prize & Pick<Winner, 'printedAt' | 'postTo' | 'postedAt'>,
  now: Instant,
): boolean => isOwedProof(winner, now) && !winner.postedAt && !(winner.printedAt && winner.postTo);

/** A donated invoice's prize is the charity's, and the donor is not told of it. */
export const isBuyersPrize = ({ claim }: Prize): boolean =>
  claim !== 'donated' && claim !== 'voided' && claim !== 'unknown';

export const dutiesOf = (
  winner: Prize & Pick<Winner, 'notifiedAt' | 'printedAt'>,
  now: Instant,
): Pick<Winner, 'needsNotice' | 'needsProof'> => ({
  needsNotice: isOwedProof(winner, now) && !winner.notifiedAt,
  needsProof: isOwedProof(winner, now) && !winner.printedAt,
});
