import type { ReconciledDay, StateCounts, TransmissionSummary } from '@einvoice/core/api/message';
import type { Page, PageQuery } from '@einvoice/core/api/page';
import { periodEnd, periodOf, periodStart } from '@einvoice/core/period';
import { taiwanDate } from '@einvoice/core/time';
import { dayResult } from '@einvoice/core/transmission/reconciliation';
import type { Context } from '../context';
import { mapPage } from '../store/paging';
import { OTHER_TYPES } from './messages';

const toCounts = (rows: { state: string; count: number }[]): StateCounts => ({
  pending: 0,
  taken: 0,
  uploaded: 0,
  failed: 0,
  ...Object.fromEntries(rows.map(({ state, count }) => [state, count])),
});

export async function summarise({ store, clock }: Context): Promise<TransmissionSummary> {
  const period = periodOf(clock());
  const [invoices, others, uploaded] = await Promise.all([
    store.invoiceTallies.countsByState(period),
    store.messages.openCounts(OTHER_TYPES),
    store.uploadTallies.count(taiwanDate(periodStart(period)), taiwanDate(periodEnd(period))),
  ]);
  return { ...toCounts(invoices), others: { ...toCounts(others), uploaded } };
}

export const reconcileDays = async (
  { store, clock }: Context,
  paging: PageQuery,
): Promise<Page<ReconciledDay>> =>
  mapPage(await store.sendingDays.page(paging), ({ date, sent, accepted, failed, platform }) => {
    const day = { date, sent, accepted, failed, platform };
    return { ...day, result: dayResult(day, clock()) };
  });
