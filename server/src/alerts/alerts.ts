import { describeAlert } from '@einvoice/core/alerts/describe';
import type { Alert } from '@einvoice/core/api/alert';
import { filingDueAt } from '@einvoice/core/deadline';
import { addPeriods, periodOf } from '@einvoice/core/period';
import type { Context } from '../context';
import type { AlertCheck } from './check';
import { messageAlerts } from './message-alerts';
import { databaseBehind, numbersMissing, trackAlerts, unclosedPeriods } from './number-alerts';
import { acceptedAfterAll, differingDays } from './platform-alerts';
import { troubleAlerts, unknownNumbers, unreadableResults } from './turnkey-alerts';

/** From a period's first sale until its return is due. Nothing is filed from the test platform. */
const filingSetting: AlertCheck = async ({ store, clock, settings }) => {
  if (settings.taxRegistration || settings.platform === 'test') return [];
  const current = periodOf(clock());
  const previous = addPeriods(current, -1);
  const unfiledFrom = clock() <= filingDueAt(previous) ? previous : current;
  const period = await store.invoiceTallies.firstPeriodFrom(unfiledFrom);
  if (!period) return [];
  const dueAt = filingDueAt(period).toISOString();
  return [{ kind: 'filing_setting_missing', period, subject: 'SELLER_TAX_REGISTRATION', dueAt }];
};

const CHECKS = [
  databaseBehind,
  unclosedPeriods,
  trackAlerts,
  numbersMissing,
  troubleAlerts,
  messageAlerts,
  acceptedAfterAll,
  differingDays,
  unknownNumbers,
  unreadableResults,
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
