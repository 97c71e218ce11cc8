import type { InvoiceSummary } from '../api/invoice';
import type { Print } from '../api/print';
import type { Winner } from '../api/winner';
import { Refusal } from '../refusal';
import { HOUR, later, type Instant } from '../time';
import { isOwedProof } from '../winners/duties';

/** About 16 metres of paper, and a few minutes of a printer's time. */
export const MAX_BATCH_SIZE = 100;

/** A shop whose tills print their own proofs has every invoice waiting, so counting stops here. */
export const MAX_WAITING_COUNT = 1000;

/**
 * A print belongs to the key that recorded it, for an hour. Only then is someone at the printer who
 * knows whether paper came out, and so may fetch it again or cancel it.
 */
export const isOwnPrint = (
  { printedBy, createdAt }: Pick<Print, 'printedBy' | 'createdAt'>,
  keyName: string,
  now: Instant,
): boolean => printedBy === keyName && new Date(now) < later(createdAt, HOUR);

/**
 * What was printed of a cloud invoice before it won claims nothing, so its winner gets an original
 * of their own. An invoice that was issued for paper never gets a second.
 */
export const isPrintForPrize = (
  { printProof }: Pick<InvoiceSummary, 'printProof'>,
  winner: Pick<Winner, 'claim' | 'claimUntil'> | undefined,
  now: Instant,
): boolean => !printProof && winner !== undefined && isOwedProof(winner, now);

/** A batch is for the post, so it leaves out a winner who has given no address. */
export const awaitsBatch = ({ needsProof, postTo }: Winner): boolean =>
  needsProof && postTo !== null;

export const nothingToPrint = (): Refusal =>
  new Refusal('nothing_to_print', 'Nothing is waiting to be printed.');
