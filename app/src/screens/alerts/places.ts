import type { Alert, AlertKind } from '@einvoice/core/api/alert';
import type { Role } from '@einvoice/core/api/key';
import type { WinnerTask } from '@einvoice/core/api/winner';
import { CommonActions, type NavigationAction } from '@react-navigation/native';

const { navigate } = CommonActions;

const toPeriod = ({ period }: Alert): NavigationAction =>
  navigate('Period', { period }, { pop: true });

const toWinners =
  (task?: WinnerTask) =>
  ({ period }: Alert): NavigationAction =>
    navigate('Winners', { period: period ?? undefined, task }, { pop: true });

const PLACES = {
  failures: () => navigate('Transmission', undefined, { pop: true }),
  transmission: () => navigate('Transmission', undefined, { pop: true }),
  unconfirmed: () => navigate('Messages', { state: 'taken', oldestFirst: true }),
  waiting: () => navigate('Messages', { state: 'pending', oldestFirst: true }),
  days: () => navigate('Reconciliation'),
  tracks: () => navigate('Tracks', undefined, { pop: true }),
  period: toPeriod,
  changes: toPeriod,
  drafts: () => navigate('Drafts', { failed: true }, { pop: true }),
  refusedMail: () => navigate('Invoices', { mailRefused: true }, { pop: true }),
  offers: () => navigate('Allowances', { offers: true }, { pop: true }),
  imports: () => navigate('Imports', undefined, { pop: true }),
  setup: () => navigate('Setup', undefined, { pop: true }),
  winners: toWinners(),
  winnersToTell: toWinners('notify'),
  unknownWinners: toWinners('unknown'),
};

/** An `invoice` has no link until it has been looked up by its number. */
export type Place = keyof typeof PLACES | 'invoice';

export const linkTo = (place: keyof typeof PLACES, alert: Alert): NavigationAction =>
  PLACES[place](alert);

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
  tax_registration_missing: null,
  drafts_failed: 'drafts',
  mail_refused: 'refusedMail',
  mail_delayed: null,
  certificate_expiring: 'setup',
  certificate_expired: 'setup',
  winner_list_missing: 'winners',
  winner_list_unreadable: 'winners',
  winners_not_notified: 'winnersToTell',
  proofs_not_posted: 'winners',
  proof_not_owed: 'invoice',
  winners_unknown: 'unknownWinners',
  offers_not_agreed: 'offers',
  import_stalled: 'imports',
};

const FOR_CASHIERS: AlertKind[] = [
  'drafts_failed',
  'mail_refused',
  'winners_not_notified',
  'proofs_not_posted',
  'offers_not_agreed',
];

export const roleFor = ({ kind }: Alert): Role =>
  FOR_CASHIERS.includes(kind) ? 'cashier' : 'admin';

const DELAYS: AlertKind[] = ['messages_failed', 'verdict_overdue', 'turnkey_not_collecting'];

/** Where in the app an alert is dealt with. Null: only on the server. */
export function placeOf({ kind, subject, dueAt }: Alert, alerts: Alert[]): Place | null {
  if (kind === 'result_unreadable' && subject?.includes('E0501')) return 'tracks';
  if (kind !== 'deadline_missed' && kind !== 'deadline_near') return PLACE_OF[kind];
  // Transmission lists only failures, so a deadline leads to whichever delay shares its date.
  const delay = alerts.find((other) => DELAYS.includes(other.kind) && other.dueAt === dueAt);
  return PLACE_OF[delay?.kind ?? kind];
}
