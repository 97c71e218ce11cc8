import type {
  DailySales,
  PeriodReport,
  ReportStanding,
  ShareStanding,
  TrackStanding,
} from '../api/period';
import type { Platform } from '../api/terms';
import { blankReportDueAt, closesAt, filingDueAt } from '../deadline';
import { groupBy } from '../group-by';
import { total } from '../money';
import { isInDoubt } from '../tracks/track';
import { mayClose, type TrackLabels } from './closing';
import { filingFigures, type FiledAmounts, type FiledSales } from './filing';
import type { FilingMark } from './filing-mark';
import { addCounts, trackStanding, type Transmitted } from './standing';

/** The sum of those invoices of one day and track that have the same type and states. */
type Tally = FiledSales & Transmitted & { day: string; trackId: string | null };

/** All that is on record about a period. */
export interface Books {
  tallies: Tally[];
  /** Live allowances. */
  refunds: (FiledAmounts & { count: number })[];
  tracks: TrackLabels[];
  reports: ReportStanding[];
  /** Left out if no range has been split, and empty until the shares are reported. */
  shareReports?: ShareStanding[];
  /** Whether the platform has each share's report. */
  sharesConfirmed: boolean;
  closedAt?: string;
  filing: FilingMark;
  isIncomplete?: boolean;
}

const dailySales = (live: Tally[]): DailySales[] =>
  [...groupBy(live, ({ day }) => day)].map(([date, tallies]) => ({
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

export function reportFrom(
  books: Books,
  period: string,
  platform: Platform,
  now: Date,
): PeriodReport {
  const { tallies, refunds, reports, shareReports } = books;
  const live = tallies.filter(({ status }) => status === 'issued');
  const tracks = standings(books);
  const numbers = addCounts(tracks);
  const closed = closingTime(books, period, now);
  const rows = books.tracks.map(({ track }) => track);
  const unsealed = rows.filter(({ state }) => state !== 'sealed');
  const inDoubt = rows.filter(isInDoubt);
  const settled = closed !== null && unsealed.length === 0 && inDoubt.length === 0;
  const blanksConfirmed =
    reports.every(({ state }) => state === 'uploaded') && total(reports, 'count') === numbers.blank;
  const reported = blanksConfirmed && books.sharesConfirmed;

  return {
    period,
    closedAt: closed,
    closable:
      mayClose(period, platform, now) &&
      (!closed || unsealed.some(({ state }) => state !== 'waiting')),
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
    ...(books.isIncomplete && { incomplete: true }),
    numbers,
    tracks,
    tracksInDoubt: inDoubt.length,
    blankReports: reports,
    ...(shareReports && { shareReports }),
    accountedFor: settled && numbers.unconfirmed === 0 && numbers.missing === 0 && reported,
  };
}
