import type { Message } from './message';

export type AlertKind =
  | 'database_behind'
  | 'clock_behind'
  | 'period_not_closed'
  | 'messages_failed'
  | 'deadline_missed'
  | 'deadline_near'
  | 'verdict_overdue'
  | 'day_differs'
  | 'abandoned_but_accepted'
  | 'turnkey_not_collecting'
  | 'turnkey_folder_unusable'
  | 'turnkey_database_unreachable'
  | 'result_unreadable'
  | 'unknown_number'
  | 'no_numbers'
  | 'numbers_low'
  | 'no_track_next_period'
  | 'track_needs_first_number'
  | 'track_incomplete'
  | 'filing_setting_missing';

export type Failure = Pick<Message, 'type' | 'reference' | 'rejectCode' | 'rejectReason'>;

/** Something that needs attention. It clears by itself once the cause is gone. */
export interface Alert {
  /** The same for as long as the cause lasts. */
  id: string;
  kind: AlertKind;
  severity: 'critical' | 'warning';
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
}
