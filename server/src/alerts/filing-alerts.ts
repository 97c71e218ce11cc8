import type { AlertFacts } from '@einvoice/core/alerts/describe';
import { filingDueAt } from '@einvoice/core/deadline';
import { addPeriods, periodOf } from '@einvoice/core/period';
import { changedAfterFiling } from '@einvoice/core/periods/filing-mark';
import { readFigures } from '../filing/filing';
import { FIRST_SELLER_ID } from '../store/sellers';
import type { AlertCheck } from './check';

/** From a period's first sale until its return is due. Nothing is filed from the test platform. */
export const filingSetting: AlertCheck = async ({ store, clock, settings, seller }) => {
  if (settings.taxRegistration || settings.platform === 'test') return [];
  const current = periodOf(clock());
  const previous = addPeriods(current, -1);
  const unfiledFrom = clock() <= filingDueAt(previous) ? previous : current;
  const period = await store.invoiceTallies.firstPeriodFrom(unfiledFrom);
  if (!period) return [];
  const dueAt = filingDueAt(period).toISOString();
  if (seller.id !== FIRST_SELLER_ID) return [{ kind: 'tax_registration_missing', period, dueAt }];
  return [{ kind: 'filing_setting_missing', period, subject: 'SELLER_TAX_REGISTRATION', dueAt }];
};

export const filedPeriodsChanged: AlertCheck = async ({ store }) => {
  const alerts: AlertFacts[] = [];
  for (const { period, changes } of await store.filings.changed()) {
    if (changes) alerts.push(changedAfterFiling(period, changes, await readFigures(store, period)));
  }
  return alerts;
};
