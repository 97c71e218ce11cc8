import type { Message, MessageState, MessageType } from '../api/message';
import { Refusal } from '../refusal';
import { addDays, dayStart, HOUR, later, MINUTE, taiwanDate, type Instant } from '../time';
import { isReport } from './message-kinds';

/** The platform should have it, and does not yet. */
export const OPEN_STATES: MessageState[] = ['pending', 'taken', 'failed'];
/** It is no longer meant to reach the platform. */
export const DROPPED_STATES: MessageState[] = ['withdrawn', 'abandoned'];

export const isDropped = (state: MessageState): boolean => DROPPED_STATES.includes(state);

const NEXT_STATES: Record<MessageState, MessageState[]> = {
  // A verdict may come before the file is seen to leave.
  pending: ['taken', 'uploaded', 'failed', 'withdrawn', 'abandoned'],
  taken: ['pending', 'uploaded', 'failed', 'abandoned'],
  // The reason for a failure may come after the failure.
  failed: ['pending', 'uploaded', 'failed', 'abandoned'],
  // A verdict confirms or overrides a settlement by hand.
  uploaded: ['uploaded', 'failed'],
  withdrawn: ['uploaded'],
  abandoned: ['uploaded'],
};

export const canBecome = (from: MessageState, to: MessageState): boolean =>
  NEXT_STATES[from].includes(to);

/** Turnkey can lose a file without a word, so an overdue verdict counts like a failure. */
export const canResend = (
  { state, verdictDueAt }: Pick<Message, 'state' | 'verdictDueAt'>,
  now: Instant,
): boolean =>
  state === 'failed' || (verdictDueAt !== null && new Date(verdictDueAt) < new Date(now));

type Queued = Pick<Message, 'type' | 'state' | 'allowanceId'>;

/** Whether a message is held back by an earlier one about the same invoice. */
export function waitsFor(message: Queued, earlier: Queued): boolean {
  if (!OPEN_STATES.includes(earlier.state)) return false;
  // An allowance's void needs only its allowance: an invoice's void may have failed for want of it.
  if (message.type === 'G0501') return message.allowanceId === earlier.allowanceId;
  // Allowances go side by side, but not ahead of a void that frees the amount which they refund.
  return message.type !== 'G0401' || earlier.type !== 'G0401';
}

/** A sending day's summary comes near 01:00 on the next, and Turnkey has yet to fetch it. */
export const summaryDueAt = (date: string): Date => later(dayStart(addDays(date, 1)), 3 * HOUR);

/** How long Turnkey may take to send a file that it has collected. */
export const SENDING_DELAY = 30 * MINUTE;

/** Without Turnkey's database, only the nightly summary is sure to name an accepted invoice. */
export const verdictDueAt = (type: MessageType, takenAt: Instant, hasDatabase: boolean): Date =>
  hasDatabase || isReport(type)
    ? later(takenAt, 2 * HOUR)
    : summaryDueAt(taiwanDate(later(takenAt, SENDING_DELAY)));

export function checkResend(message: Pick<Message, 'state' | 'verdictDueAt'>, now: Instant): void {
  if (canResend(message, now)) return;
  throw new Refusal(
    'resend_not_allowed',
    `A message can be resent once it has failed or its verdict is overdue. This one is ${message.state}.`,
  );
}
