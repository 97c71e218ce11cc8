import type { InvoiceSummary } from '../api/invoice';
import { roleAllows, type Role } from '../api/key';
import type { Print, PrintBatch } from '../api/print';
import type { Winner } from '../api/winner';
import { tidyNumber } from '../invoice-number';
import { invalidField, Refusal } from '../refusal';
import { HOUR, later, type Instant } from '../time';
import { isOwedProof } from '../winners/duties';
import { refuseObstacle } from './voiding';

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

export interface Canceller {
  name: string;
  role: Role;
  confirmed: boolean;
}

export function checkCancellation(
  print: Print,
  winner: Pick<Winner, 'postedAt'> | undefined,
  { name, role, confirmed }: Canceller,
  now: Instant,
): void {
  if (!isOwnPrint(print, name, now)) {
    if (!roleAllows(role, 'admin')) refuseObstacle('forbidden', 'not_own_print');
    if (!confirmed) refuseObstacle('print_not_allowed', 'not_own_print');
  }
  const isClaimable = print.forPrize && print.copy === 'original';
  if (isClaimable && winner?.postedAt) refuseObstacle('print_not_allowed', 'posted');
}

type Numbered = Print & { number: string };

/** `prints` are in the order of printing, with the cancelled ones. */
export function batchOf(id: string, prints: [Numbered, ...Numbered[]]): PrintBatch {
  const [{ printer, printedBy, createdAt }] = prints;
  const live = prints.filter(({ state }) => state !== 'cancelled');
  const state = live.at(-1)?.state ?? 'cancelled';
  return { id, printer, state, printedBy, createdAt, numbers: live.map(({ number }) => number) };
}

/** A batch's prints from the invoice with that number on. Without a number, all of them. */
export function printsFrom<Item extends Numbered>(prints: Item[], from: string | null): Item[] {
  const start =
    from === null ? 0 : prints.map(({ number }) => number).lastIndexOf(tidyNumber(from));
  if (start >= 0) return prints.slice(start);
  throw invalidField('from', 'invalid_choice', "Must be one of the batch's numbers.");
}

/** What a new or cancelled print adds to the history, and changes about its winner. */
export function printSteps({ copy, forPrize, state, createdAt }: Print): {
  step: { from?: string; to: string };
  winner: Pick<Winner, 'printedAt' | 'slipIsOutdated'> | null;
} {
  const isLive = state !== 'cancelled';
  const isClaimable = forPrize && copy === 'original';
  return {
    step: isLive ? { to: copy } : { from: copy, to: state },
    winner: isClaimable ? { printedAt: isLive ? createdAt : null, slipIsOutdated: false } : null,
  };
}
