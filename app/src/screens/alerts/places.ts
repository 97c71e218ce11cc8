import type { Alert, AlertKind } from '@einvoice/core/api/alert';
import { CommonActions, type NavigationAction } from '@react-navigation/native';

const { navigate } = CommonActions;

const toPeriod = ({ period }: Alert): NavigationAction =>
  navigate('Period', { period }, { pop: true });

const PLACES = {
  failures: () => navigate('Transmission', undefined, { pop: true }),
  transmission: () => navigate('Transmission', undefined, { pop: true }),
  unconfirmed: () => navigate('Messages', { state: 'taken', oldestFirst: true }),
  waiting: () => navigate('Messages', { state: 'pending', oldestFirst: true }),
  days: () => navigate('Reconciliation'),
  tracks: () => navigate('Tracks', undefined, { pop: true }),
  period: toPeriod,
  changes: toPeriod,
};

export type Place = keyof typeof PLACES;

export const linkTo = (place: Place, alert: Alert): NavigationAction => PLACES[place](alert);

const PLACE_OF: Record<AlertKind, Place | null> = {
  database_behind: null,
  clock_behind: 'tracks',
  // No button, since the date must be checked before the period is closed.
  period_not_closed: null,
  messages_failed: 'failures',
  deadline_missed: 'transmission',
  deadline_near: 'transmission',
  verdict_overdue: 'unconfirmed',
  day_differs: 'days',
  abandoned_but_accepted: null,
  turnkey_not_collecting: 'waiting',
  turnkey_folder_unusable: null,
  turnkey_database_unreachable: null,
  result_unreadable: null,
  unknown_number: 'tracks',
  numbers_missing: 'period',
  no_numbers: 'tracks',
  numbers_low: 'tracks',
  no_track_next_period: 'tracks',
  track_needs_first_number: 'tracks',
  track_incomplete: 'tracks',
  filed_period_changed: 'changes',
  filing_setting_missing: null,
  mail_refused: null,
  mail_delayed: null,
  winner_list_missing: null,
  winners_not_notified: null,
  proofs_not_posted: null,
  winners_unknown: null,
};

const DELAYS: AlertKind[] = ['messages_failed', 'verdict_overdue', 'turnkey_not_collecting'];

/** Where in the app an alert is dealt with. Null: only on the server. */
export function placeOf({ kind, subject, dueAt }: Alert, alerts: Alert[]): Place | null {
  if (kind === 'result_unreadable' && subject?.includes('E0501')) return 'tracks';
  if (kind !== 'deadline_missed' && kind !== 'deadline_near') return PLACE_OF[kind];
  // Transmission lists only failures, so a deadline leads to whichever delay shares its date.
  const delay = alerts.find((other) => DELAYS.includes(other.kind) && other.dueAt === dueAt);
  return PLACE_OF[delay?.kind ?? kind];
}
