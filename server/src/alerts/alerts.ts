import { describeAlert } from '@einvoice/core/alerts/describe';
import type { Alert } from '@einvoice/core/api/alert';
import { filingDueAt } from '@einvoice/core/deadline';
import { addPeriods, periodOf } from '@einvoice/core/period';
import type { Context } from '../context';
import type { AlertCheck } from './check';
import { messageAlerts } from './message-alerts';
import { databaseBehind, trackAlerts, unclosedPeriods } from './number-alerts';
import { acceptedAfterAll, differingDays } from './platform-alerts';
import { troubleAlerts, unknownNumbers, unreadableResults } from './turnkey-alerts';

/** From a period's first sale until its return is due. Nothing is filed from the test platform. */
const filingSetting: AlertCheck = async ({ db, clock, settings }) => {
  if (settings.taxRegistration || settings.platform === 'test') return [];
  const current = periodOf(clock());
  const previous = addPeriods(current, -1);
  const unfiled: string[] = await db('invoiceTallies')
    .where('period', '>=', clock() <= filingDueAt(previous) ? previous : current)
    .orderBy('period')
    .limit(1)
    .pluck('period');
  return unfiled.map((period) => ({
    kind: 'filing_setting_missing',
    period,
    subject: 'SELLER_TAX_REGISTRATION',
    dueAt: filingDueAt(period).toISOString(),
  }));
};

const CHECKS = [
  databaseBehind,
  unclosedPeriods,
  trackAlerts,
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
