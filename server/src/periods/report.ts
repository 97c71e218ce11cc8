import type { PeriodReport } from '@einvoice/core/api/period';
import { reportFrom, type Books } from '@einvoice/core/periods/report';
import type { Context } from '../context';
import type { Tables } from '../store/store';
import { labelPeriodQuickly } from './numbers';
import { sharesOf, shareStandings } from './share-reports';

async function readBooks(context: Context, store: Tables, period: string): Promise<Books> {
  const [tallies, refunds, tracks, reports, shares, closedAt, filing, isIncomplete] =
    await Promise.all([
      store.invoiceTallies.of(period),
      store.allowanceTallies.of(period),
      labelPeriodQuickly(store, period),
      store.blankReports.statesIn(period),
      sharesOf(context, store, period),
      store.closedPeriods.closedAt(period),
      store.filings.of(period),
      store.incompletePeriods.has(period),
    ]);
  const shareReports = shares.length > 0 ? shareStandings(shares) : undefined;
  const sharesConfirmed = shares.every(({ message }) => message?.state === 'uploaded');
  return {
    tallies,
    refunds,
    tracks,
    reports,
    shareReports,
    sharesConfirmed,
    closedAt,
    filing,
    isIncomplete,
  };
}

export async function periodReport(context: Context, period: string): Promise<PeriodReport> {
  const books = await context.store.snapshot((store) => readBooks(context, store, period));
  return reportFrom(books, period, context.settings.platform, context.clock());
}
