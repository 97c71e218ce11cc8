import type { Severity } from '../alerts/definition';
import type { ALERT_KINDS } from '../alerts/kinds';
import type { Message } from './message';
import type { FilingDifference } from './period';

export type AlertKind = keyof typeof ALERT_KINDS;

export type Failure = Pick<Message, 'type' | 'reference' | 'rejectCode' | 'rejectReason'>;

/** Something that needs attention. It clears by itself once the cause is gone. */
export interface Alert {
  /** The same for as long as the cause lasts. */
  id: string;
  kind: AlertKind;
  severity: Severity;
  /** What is wrong, in English. The app words it from the other fields. */
  message: string;
  /** What clears it, in English. */
  action: string;
  /** How many messages or numbers it concerns. */
  count: number | null;
  period: string | null;
  /** What it names: a number, a track, a folder, a file, a setting or a date. */
  subject: string | null;
  dueAt: string | null;
  /** With `messages_failed`: the latest few. */
  failures?: Failure[];
  /** With `filed_period_changed`, which alone has to be acknowledged. */
  difference?: FilingDifference;
}
