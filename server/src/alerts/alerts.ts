import type { Alert } from '@einvoice/core/api/alert';
import { filingDueAt } from '@einvoice/core/deadline';
import { addPeriods, periodOf } from '@einvoice/core/period';
import type { Context } from '../context';
import { newAlert, type AlertCheck } from './alert';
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
  return unfiled.map((period) =>
    newAlert({
      kind: 'filing_setting_missing',
      severity: 'warning',
      period,
      subject: 'SELLER_TAX_REGISTRATION',
      dueAt: filingDueAt(period).toISOString(),
      message: `The filing file for period ${period} needs your tax registration number (稅籍編號).`,
      action: 'Set SELLER_TAX_REGISTRATION and restart the server.',
    }),
  );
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
  for (const check of CHECKS) alerts.push(...(await check(context)));
  const { critical = [], warning = [] } = Object.groupBy(alerts, ({ severity }) => severity);
  return [...critical, ...warning];
}
