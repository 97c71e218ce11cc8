import type { Message, Settlement } from '../api/message';
import { checkText } from '../field-errors';
import { Refusal } from '../refusal';
import { characterCount } from '../text';
import { isAnnulment, isIssue, issuesInvoice } from './message-kinds';

export const MAX_NOTE_LENGTH = 200;

export const checkNote = (note: string): void =>
  checkText('note', note, MAX_NOTE_LENGTH, characterCount);

/** `attemptId` is set once Turnkey has been given a file for it. */
type Link = Pick<Message, 'id' | 'type' | 'state' | 'allowanceId'> & { attemptId?: string | null };

/** Why it cannot be settled that way. `chain` is all the messages about its invoice, oldest first. */
export function settleObstacle(message: Link, as: Settlement['as'], chain: Link[]): string | null {
  const { id, type, state, allowanceId } = message;
  if (state !== 'failed' && state !== 'taken') {
    return `Only a failed or unanswered message can be settled, and this one is ${state}.`;
  }
  if (as === 'uploaded') return null;
  if (!isIssue(type)) return 'Only an invoice or an allowance can be abandoned.';
  if (issuesInvoice(type) && chain.some((link) => isAnnulment(link.type))) {
    return 'The platform had this invoice before it was annulled, so it must get it again. Resend it, then void it.';
  }
  // It can have left while this one was settled as uploaded, before a verdict said otherwise.
  const sent = chain
    .slice(chain.findIndex((link) => link.id === id) + 1)
    .filter((link) => !allowanceId || link.allowanceId === allowanceId)
    .find((link) => link.attemptId && link.state !== 'failed' && link.state !== 'abandoned');
  return sent
    ? `Its ${sent.type} has gone to Turnkey since, and has not failed. Resend this one instead.`
    : null;
}

/** How an administrator may settle it by hand. */
export const settlementsOf = (message: Link, chain: Link[]): Settlement['as'][] =>
  (['uploaded', 'abandoned'] as const).filter((as) => !settleObstacle(message, as, chain));

export function checkSettle(message: Link, as: Settlement['as'], chain: Link[]): void {
  const obstacle = settleObstacle(message, as, chain);
  if (obstacle) throw new Refusal('settle_not_allowed', obstacle);
}
