import type { AlertFacts } from '@einvoice/core/alerts/describe';
import { blankReportDueAt, closesAt } from '@einvoice/core/deadline';
import { invoiceNumber } from '@einvoice/core/invoice-number';
import { isClockBehind } from '@einvoice/core/invoices/issuing';
import { total } from '@einvoice/core/money';
import { addPeriods, periodEnd, periodOf } from '@einvoice/core/period';
import { DAY, later, taiwanDate } from '@einvoice/core/time';
import { countNumbers } from '@einvoice/core/tracks/ranges';
import { isLow, rangeLabel, trackLevel } from '@einvoice/core/tracks/track';
import { duePeriods } from '../periods/closing';
import { labelPeriodQuickly, missingNumbers, type TrackNumbers } from '../periods/numbers';
import type { TrackRow } from '../store/tracks';
import { hasNumbers } from '../tracks/numbering';
import { lastRecovered } from '../tracks/recovered';
import { findMarksAhead } from '../tracks/restore-guard';
import { trustedNow } from '../tracks/trusted-time';
import type { AlertCheck } from './check';

// The platform allocates a period's numbers on the 18th of the month before it.
const NEXT_PERIOD_NOTICE = 10 * DAY;

export const databaseBehind: AlertCheck = async (context) =>
  (await findMarksAhead(context)).slice(0, 1).map(({ prefix, highestNo }) => ({
    kind: 'database_behind',
    subject: invoiceNumber(prefix, highestNo),
  }));

/** Periods that are due by the clock, and that the server will not close on its word alone. */
export const unclosedPeriods: AlertCheck = async (context) => {
  const now = context.clock();
  const trusted = await trustedNow(context);
  if (trusted >= now) return [];
  const due = await duePeriods(context.store, now);
  return due
    .filter((period) => trusted < closesAt(period))
    .map((period) => ({
      kind: 'period_not_closed',
      period,
      subject: taiwanDate(now),
      since: taiwanDate(trusted),
      dueAt: blankReportDueAt(period).toISOString(),
    }));
};

export function missingAmong(tracks: TrackNumbers[]): AlertFacts[] {
  const missing = missingNumbers(tracks);
  return missing.slice(0, 1).map((first) => ({
    kind: 'numbers_missing',
    period: first.period,
    count: countNumbers(missing),
    subject: rangeLabel(first),
    dueAt: blankReportDueAt(first.period).toISOString(),
  }));
}

/** In the last year's periods and the next. `doctor` looks at them all. */
export const numbersMissing: AlertCheck = ({ store: outside, clock }) =>
  outside.snapshot(async (store) => {
    const periods = [-6, -5, -4, -3, -2, -1, 0, 1].map((ahead) =>
      addPeriods(periodOf(clock()), ahead),
    );
    const [tracks, counts] = await Promise.all([
      store.tracks.of(periods),
      store.invoiceTallies.countsByTrack(periods),
    ]);
    // Most tracks simply have an invoice for each number that they have gone past.
    const uneven = tracks.filter(
      ({ id, firstNo, nextNo }) => nextNo - firstNo !== (counts.get(id) ?? 0),
    );
    const alerts: AlertFacts[] = [];
    for (const period of new Set(uneven.map((track) => track.period))) {
      alerts.push(...missingAmong(await labelPeriodQuickly(store, period)));
    }
    return alerts;
  });

const activeIn = (tracks: TrackRow[], period: string): TrackRow[] =>
  tracks.filter((track) => track.period === period && track.state === 'active');

const clockBehind = (latestEntry: Date | null, now: Date): AlertFacts | [] =>
  isClockBehind(now, latestEntry) ? { kind: 'clock_behind' } : [];

/** Judged over the whole period: a track that runs out is no trouble if another follows it. */
function supply(tracks: TrackRow[], now: Date): AlertFacts | [] {
  const period = periodOf(now);
  const levels = activeIn(tracks, period)
    .map((track) => trackLevel(track, now))
    .filter((level) => level.remaining > 0);
  const remaining = total(levels, 'remaining');
  const size = total(levels, 'total');
  if (remaining === 0) return { kind: 'no_numbers', period };
  return isLow({ remaining, total: size }) ? { kind: 'numbers_low', period, count: remaining } : [];
}

function nextPeriod(tracks: TrackRow[], now: Date): AlertFacts | [] {
  const period = addPeriods(periodOf(now), 1);
  const beginsAt = periodEnd(periodOf(now));
  const supplied = activeIn(tracks, period).some(hasNumbers);
  if (supplied || later(now, NEXT_PERIOD_NOTICE) < beginsAt) return [];
  return {
    kind: 'no_track_next_period',
    period,
    dueAt: later(beginsAt, -1000).toISOString(),
  };
}

/** One is critical if its period has no other numbers to sell from, now or soon. */
const waitingTracks = (tracks: TrackRow[], shortages: AlertFacts[]): AlertFacts[] =>
  tracks
    .filter(({ state }) => state === 'waiting')
    .map((track) => ({
      id: `track_needs_first_number:${track.id}`,
      kind: 'track_needs_first_number',
      severity: shortages.some(
        ({ kind, period }) => kind !== 'numbers_low' && period === track.period,
      )
        ? 'critical'
        : 'warning',
      period: track.period,
      subject: rangeLabel(track),
    }));

/** One for all the booklets of a period and prefix, since one import completes them. */
const incompleteTracks = (booklets: TrackRow[]): AlertFacts[] =>
  [...Map.groupBy(booklets, ({ period, prefix }) => period + prefix).values()]
    .flatMap((series) => lastRecovered(series) ?? [])
    .map((booklet) => ({
      id: `track_incomplete:${booklet.id}`,
      kind: 'track_incomplete',
      period: booklet.period,
      subject: rangeLabel(booklet),
      dueAt: blankReportDueAt(booklet.period).toISOString(),
    }));

export const trackAlerts: AlertCheck = async ({ store, clock, seller }) => {
  const now = clock();
  const tracks = await store.tracks.activeOrWaiting();
  const shortages = seller.retiredAt ? [] : [supply(tracks, now), nextPeriod(tracks, now)].flat();
  return [
    clockBehind(await store.tracks.latestEntryAt(periodOf(now)), now),
    // Starting a track that waits cures a shortage, so nobody should fetch new numbers first.
    waitingTracks(tracks, shortages),
    shortages,
    incompleteTracks(await store.tracks.recovered()),
  ].flat();
};
