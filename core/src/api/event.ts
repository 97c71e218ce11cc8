import type { MessageType } from './message';

/**
 * What an event is about, which gives `from` and `to` their meaning:
 * `invoice`: issued, voided, annulled or corrected. `allowance`: issued or voided.
 * `offer`: an allowance offer's state. `print`: original, reprint or cancelled.
 * `mail`: requested, sent, deferred, refused or dismissed.
 * `prize`: won, changed, notified, addressed, posted or unposted.
 * A message type: that message's state.
 */
export type EventSubject =
  'invoice' | 'allowance' | 'offer' | 'print' | 'mail' | 'prize' | MessageType;

/** One step in an invoice's history. */
export interface StatusEvent {
  invoiceId: string;
  /** Also of an offer, whose allowance gets the same id. */
  allowanceId: string | null;
  at: string;
  subject: EventSubject;
  from: string | null;
  to: string;
  note: string | null;
  /** How the buyer agreed to a void or an allowance, if that was noted. */
  consent?: string;
  /** The key's name, or null when the server, the platform or the buyer acted. */
  by: string | null;
}
