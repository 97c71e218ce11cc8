import type { DailySales, PeriodReport, TrackStanding } from '@einvoice/core/api/period';
import { blankReportDueAt, closesAt } from '@einvoice/core/deadline';
import { total } from '@einvoice/core/money';
import { filingFigures, type FiledAmounts, type FiledSales } from '@einvoice/core/periods/filing';
import { addCounts, trackStanding, type Transmitted } from '@einvoice/core/periods/standing';
import { isInDoubt } from '@einvoice/core/tracks/track';
import type { Knex } from 'knex';
import type { Context } from '../context';
import { tracksOf, type TrackRow } from '../tracks/queries';
import { passedOver, usedByOthers, type PassedNumber, type TrackRange } from './blank-numbers';
import { mayClose } from './closing';
import { inSnapshot } from './snapshot';

type Tally = FiledSales & Transmitted & { day: string; trackId: string };

interface Books {
  tallies: Tally[];
  refunds: (FiledAmounts & { count: number })[];
  tracks: TrackRow[];
  lost: TrackRange[];
  used: TrackRange[];
  passed: PassedNumber[];
  reports: PeriodReport['blankReports'];
  closing?: { closedAt: string };
}

async function readBooks(trx: Knex.Transaction, period: string): Promise<Books> {
  const [tallies, refunds, tracks, lost, used, passed, reports, closing] = await Promise.all([
    trx.raw(
      `select day, track_id, type, customs_clearance, status, transmission, void_transmission,
         sum(count) as count, sum(taxable_amount) as taxable_amount,
         sum(zero_rated_amount) as zero_rated_amount, sum(exempt_amount) as exempt_amount,
         sum(tax_amount) as tax_amount, sum(total_amount) as total_amount
       from invoice_tallies where period = ?
       group by 1, 2, 3, 4, 5, 6, 7 having sum(count) > 0 order by day`,
      [period],
    ),
    trx('allowanceTallies').where({ period }),
    tracksOf(trx, [period]),
    trx('lostNumbers').whereIn('trackId', tracksOf(trx, [period]).select('id')),
    usedByOthers(trx, period),
    passedOver(trx, period),
    trx('blankReports')
      .join('messages', 'id', 'messageId')
      .where({ period })
      .orderBy('position')
      .select('id', 'prefix', 'count', 'state'),
    trx('closedPeriods').where({ period }).first(),
  ]);
  return { tallies, refunds, tracks, lost, used, passed, reports, closing };
}

const dailySales = (live: Tally[]): DailySales[] =>
  [...Map.groupBy(live, ({ day }) => day)].map(([date, tallies]) => ({
    date,
    count: total(tallies, 'count'),
    totalAmount: total(tallies, 'totalAmount'),
  }));

function standings({ tracks, tallies, lost, used, passed }: Books): TrackStanding[] {
  return tracks.map((track) => {
    const isOwn = ({ trackId }: { trackId: string }): boolean => trackId === track.id;
    const elsewhere = [...lost, ...passed.filter(({ accepted }) => accepted)].filter(isOwn);
    const blank = passed.filter(({ accepted }) => !accepted).filter(isOwn);
    return trackStanding(track, tallies.filter(isOwn), elsewhere, used.filter(isOwn), blank);
  });
}

/** A period without tracks gives closing nothing to do, so it is closed once its day has come. */
function closedAt({ closing, tracks }: Books, period: string, now: Date): string | null {
  const lapsed = tracks.length === 0 && now >= closesAt(period);
  return closing?.closedAt ?? (lapsed ? closesAt(period).toISOString() : null);
}

export async function periodReport(context: Context, period: string): Promise<PeriodReport> {
  const books = await inSnapshot(context.db, (trx) => readBooks(trx, period));
  const { tallies, refunds, reports } = books;
  const live = tallies.filter(({ status }) => status === 'issued');
  const tracks = standings(books);
  const numbers = addCounts(tracks);
  const closed = closedAt(books, period, context.clock());
  const unsealed = books.tracks.filter(({ state }) => state !== 'sealed');
  const inDoubt = books.tracks.filter(isInDoubt);
  const settled = closed !== null && unsealed.length === 0 && inDoubt.length === 0;
  const blanksConfirmed =
    reports.every(({ state }) => state === 'uploaded') && total(reports, 'count') === numbers.blank;

  return {
    period,
    closedAt: closed,
    closable:
      mayClose(context, period) && (!closed || unsealed.some(({ state }) => state !== 'waiting')),
    closesAt: closesAt(period).toISOString(),
    blankReportDueAt: blankReportDueAt(period).toISOString(),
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
    accountedFor: settled && numbers.unconfirmed === 0 && blanksConfirmed,
  };
}
