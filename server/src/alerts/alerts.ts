import { describeAlert } from '@einvoice/core/alerts/describe';
import type { Alert } from '@einvoice/core/api/alert';
import type { Context } from '../context';
import { filedPeriodsChanged, filingSetting } from './filing-alerts';
import { mailAlerts } from './mail-alerts';
import { messageAlerts } from './message-alerts';
import { databaseBehind, numbersMissing, trackAlerts, unclosedPeriods } from './number-alerts';
import { offersNotAgreed } from './offer-alerts';
import { draftsFailed, importsStalled } from './order-alerts';
import { acceptedAfterAll, differingDays } from './platform-alerts';
import { troubleAlerts, unknownNumbers, unreadableResults } from './turnkey-alerts';
import { winnerAlerts } from './winner-alerts';

const CHECKS = [
  databaseBehind,
  unclosedPeriods,
  trackAlerts,
  numbersMissing,
  draftsFailed,
  importsStalled,
  troubleAlerts,
  messageAlerts,
  acceptedAfterAll,
  differingDays,
  unknownNumbers,
  unreadableResults,
  winnerAlerts,
  mailAlerts,
  offersNotAgreed,
  filedPeriodsChanged,
  filingSetting,
];

/** All that needs attention now, the critical first. */
export async function listAlerts(context: Context): Promise<Alert[]> {
  const alerts: Alert[] = [];
  // One after another, so that asking never takes the connections that sales need.
  for (const check of CHECKS) alerts.push(...(await check(context)).map(describeAlert));
  const { critical = [], warning = [] } = Object.groupBy(alerts, ({ severity }) => severity);
  return [...critical, ...warning];
}
