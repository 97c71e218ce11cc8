import type { ReconciledDay, StateCounts, TransmissionSummary } from '@einvoice/core/api/message';
import type { Page, PageQuery } from '@einvoice/core/api/page';
import { periodEnd, periodOf, periodStart } from '@einvoice/core/period';
import { taiwanDate } from '@einvoice/core/time';
import { OPEN_STATES } from '@einvoice/core/transmission/message';
import { dayResult } from '@einvoice/core/transmission/reconciliation';
import type { Context } from '../context';
import { mapPage, readPage } from '../db/paging';
import { OTHER_TYPES } from './queries';

const toCounts = (rows: { state: string; count: number | null }[]): StateCounts => ({
  pending: 0,
  taken: 0,
  uploaded: 0,
  failed: 0,
  ...Object.fromEntries(rows.map(({ state, count }) => [state, count ?? 0])),
});

export async function summarise({ db, clock }: Context): Promise<TransmissionSummary> {
  const period = periodOf(clock());
  const [invoices, others] = await Promise.all([
    db.raw(
      `select transmission as state, sum(count) as count from invoice_tallies
       where transmission = any (?) or (transmission = 'uploaded' and period = ?) group by 1`,
      [OPEN_STATES, period],
    ),
    db.raw(
      `select state, count(*) from messages where state = any (?) and type = any (?) group by 1
       union all select 'uploaded', sum(count) from upload_tallies where day >= ? and day < ?`,
      [OPEN_STATES, OTHER_TYPES, taiwanDate(periodStart(period)), taiwanDate(periodEnd(period))],
    ),
  ]);
  return { ...toCounts(invoices), others: toCounts(others) };
}

export async function reconcileDays(
  { db, clock }: Context,
  paging: PageQuery,
): Promise<Page<ReconciledDay>> {
  const days = db('sendingDays')
    .whereRaw('(sent > 0 or platform is not null)')
    .select('date', 'sent', 'accepted', 'failed', 'platform');
  const page = await readPage<Omit<ReconciledDay, 'result'>>(days, paging);
  return mapPage(page, (day) => ({ ...day, result: dayResult(day, clock()) }));
}
