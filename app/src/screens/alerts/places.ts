import type { AlertKind } from '@einvoice/core/api/alert';
import { CommonActions } from '@react-navigation/native';

export const PLACES = {
  failures: CommonActions.navigate('Transmission', undefined, { pop: true }),
  transmission: CommonActions.navigate('Transmission', undefined, { pop: true }),
  unconfirmed: CommonActions.navigate('Messages', { state: 'taken' }),
  waiting: CommonActions.navigate('Messages', { state: 'pending' }),
  tracks: CommonActions.navigate('Tracks', undefined, { pop: true }),
};

/** Where in the app each alert is dealt with. Null: only on the server. */
export const PLACE_OF: Record<AlertKind, keyof typeof PLACES | null> = {
  database_behind: null,
  clock_behind: null,
  // No button, since the date must be checked before the period is closed.
  period_not_closed: null,
  messages_failed: 'failures',
  deadline_missed: 'transmission',
  deadline_near: 'transmission',
  verdict_overdue: 'unconfirmed',
  turnkey_not_collecting: 'waiting',
  turnkey_folder_unusable: null,
  turnkey_database_unreachable: null,
  result_unreadable: null,
  unknown_number: 'tracks',
  no_numbers: 'tracks',
  numbers_low: 'tracks',
  no_track_next_period: 'tracks',
  track_needs_first_number: 'tracks',
  filing_setting_missing: null,
};
