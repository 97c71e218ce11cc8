import { criticalFirst, describeAlert, type AlertFacts } from '@einvoice/core/alerts/describe';
import type { Alert } from '@einvoice/core/api/alert';
import type { Context } from '../context';
import { certificateExpiry } from './certificate-alerts';
import type { AlertCheck } from './check';
import { filedPeriodsChanged, filingSetting } from './filing-alerts';
import { mailAlerts } from './mail-alerts';
import { messageAlerts } from './message-alerts';
import { databaseBehind, numbersMissing, trackAlerts, unclosedPeriods } from './number-alerts';
import { offersNotAgreed } from './offer-alerts';
import { draftsFailed, importsStalled } from './order-alerts';
import { acceptedAfterAll, differingDays, unknownNumbers } from './platform-alerts';
import { turnkeyAlertsFor } from './turnkey-alerts';
import { winnerAlerts } from './winner-alerts';

const isAboutFile = ({ kind }: AlertFacts): boolean =>
  kind === 'result_unreadable' || kind === 'winner_list_unreadable';

// An outage explains the late messages, so it comes before them. An unreadable file can wait.
const checksWith = (aboutTurnkey: AlertFacts[]): AlertCheck[] => [
  databaseBehind,
  unclosedPeriods,
  trackAlerts,
  numbersMissing,
  draftsFailed,
  importsStalled,
  async () => aboutTurnkey.filter((alert) => !isAboutFile(alert)),
  certificateExpiry,
  messageAlerts,
  acceptedAfterAll,
  differingDays,
  unknownNumbers,
  async () => aboutTurnkey.filter(isAboutFile),
  winnerAlerts,
  mailAlerts,
  offersNotAgreed,
  filedPeriodsChanged,
  filingSetting,
];

/** A seller's own alerts, and those that `aboutTurnkey` finds. The critical come first. */
export async function gatherAlerts(context: Context, aboutTurnkey: AlertCheck): Promise<Alert[]> {
  const alerts: Alert[] = [];
  // One after another, so that asking never takes the connections that sales need.
  for (const check of checksWith(await aboutTurnkey(context))) {
    alerts.push(...(await check(context)).map(describeAlert));
  }
  return criticalFirst(alerts);
}

/** All that needs attention now, as far as the caller may know of it. */
export const listAlerts = (context: Context, { allSellers = false } = {}): Promise<Alert[]> =>
  gatherAlerts(context, () => turnkeyAlertsFor(context, allSellers));
