import type { MessageType } from './message';

/**
 * What an event is about, which gives `from` and `to` their meaning:
 * `invoice`: issued, voided or annulled. `allowance`: issued or voided.
 * `print`: original, reprint or cancelled. A message type: that message's state.
 */
export type EventSubject = 'invoice' | 'allowance' | 'print' | MessageType;

/** One step in an invoice's history. */
export interface StatusEvent {
  invoiceId: string;
  allowanceId: string | null;
  at: string;
  subject: EventSubject;
  from: string | null;
  to: string;
  note: string | null;
  /** The key's name, or null when the server or the platform acted. */
  by: string | null;
}
