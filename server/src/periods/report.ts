import type { DailySales, PeriodReport, TrackStanding } from '@einvoice/core/api/period';
import { blankReportDueAt, closesAt, filingDueAt } from '@einvoice/core/deadline';
import { total } from '@einvoice/core/money';
import { filingFigures, type FiledAmounts } from '@einvoice/core/periods/filing';
import { addCounts, trackStanding } from '@einvoice/core/periods/standing';
import { isInDoubt } from '@einvoice/core/tracks/track';
import type { Context } from '../context';
import type { Filing } from '../store/filings';
import type { InvoiceTally } from '../store/invoice-tallies';
import type { Tables } from '../store/store';
import { mayClose } from './closing';
import { labelPeriodQuickly, type TrackNumbers } from './numbers';
import { sharesOf, shareStandings, type ReportedShare } from './share-reports';

interface Books {
  tallies: InvoiceTally[];
  refunds: (FiledAmounts & { count: number })[];
  tracks: TrackNumbers[];
  reports: PeriodReport['blankReports'];
  shares: ReportedShare[];
  closedAt?: string;
  filing: Filing;
}

async function readBooks(context: Context, store: Tables, period: string): Promise<Books> {
  const [tallies, refunds, tracks, reports, shares, closedAt, filing] = await Promise.all([
    store.invoiceTallies.of(period),
    store.allowanceTallies.of(period),
    labelPeriodQuickly(store, period),
    store.blankReports.statesIn(period),
    sharesOf(context, store, period),
    store.closedPeriods.closedAt(period),
    store.filings.of(period),
  ]);
  return { tallies, refunds, tracks, reports, shares, closedAt, filing };
}

const dailySales = (live: InvoiceTally[]): DailySales[] =>
  [...Map.groupBy(live, ({ day }) => day)].map(([date, tallies]) => ({
    date,
    count: total(tallies, 'count'),
    totalAmount: total(tallies, 'totalAmount'),
  }));

const standings = ({ tracks, tallies }: Books): TrackStanding[] =>
  tracks.map(({ track, ranges }) => {
    const own = tallies.filter(({ trackId }) => trackId === track.id);
    return trackStanding(track, ranges, own);
  });

/** A period without tracks gives closing nothing to do, so it is closed once its day has come. */
function closingTime({ closedAt, tracks }: Books, period: string, now: Date): string | null {
  const lapsed = tracks.length === 0 && now >= closesAt(period);
  return closedAt ?? (lapsed ? closesAt(period).toISOString() : null);
}

export async function periodReport(context: Context, period: string): Promise<PeriodReport> {
  const books = await context.store.snapshot((store) => readBooks(context, store, period));
  const { tallies, refunds, reports, shares } = books;
  const live = tallies.filter(({ status }) => status === 'issued');
  const tracks = standings(books);
  const numbers = addCounts(tracks);
  const closed = closingTime(books, period, context.clock());
  const rows = books.tracks.map(({ track }) => track);
  const unsealed = rows.filter(({ state }) => state !== 'sealed');
  const inDoubt = rows.filter(isInDoubt);
  const settled = closed !== null && unsealed.length === 0 && inDoubt.length === 0;
  const blanksConfirmed =
    reports.every(({ state }) => state === 'uploaded') && total(reports, 'count') === numbers.blank;
  const reported = blanksConfirmed && shares.every(({ message }) => message?.state === 'uploaded');

  return {
    period,
    closedAt: closed,
    closable:
      mayClose(context, period) && (!closed || unsealed.some(({ state }) => state !== 'waiting')),
    closesAt: closesAt(period).toISOString(),
    blankReportDueAt: blankReportDueAt(period).toISOString(),
    filedAt: books.filing.filedAt,
    filingDueAt: filingDueAt(period).toISOString(),
    changedSinceFiling: books.filing.changes,
    sales: {
      count: total(live, 'count'),
      totalAmount: total(live, 'totalAmount'),
      voidedCount: total(tallies, 'count') - total(live, 'count'),
      days: dailySales(live),
    },
    allowances: { count: total(refunds, 'count'), totalAmount: total(refunds, 'totalAmount') },
    filing: filingFigures(live, refunds),
    numbers,
    tracks,
    tracksInDoubt: inDoubt.length,
    blankReports: reports,
    ...(shares.length > 0 && { shareReports: shareStandings(shares) }),
    accountedFor: settled && numbers.unconfirmed === 0 && numbers.missing === 0 && reported,
  };
}
