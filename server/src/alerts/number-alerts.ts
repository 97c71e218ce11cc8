import type { AlertFacts } from '@einvoice/core/alerts/describe';
import { shortagesAmong, waitingTracks } from '@einvoice/core/alerts/tracks';
import { blankReportDueAt, closesAt } from '@einvoice/core/deadline';
import { invoiceNumber } from '@einvoice/core/invoice-number';
import { isClockBehind } from '@einvoice/core/invoices/issuing';
import { addPeriods, periodOf } from '@einvoice/core/period';
import { taiwanDate } from '@einvoice/core/time';
import { countNumbers } from '@einvoice/core/tracks/ranges';
import { rangeLabel } from '@einvoice/core/tracks/track';
import { duePeriods } from '../periods/closing';
import { labelPeriodQuickly, missingNumbers, type TrackNumbers } from '../periods/numbers';
import type { TrackRow } from '../store/tracks';
import { lastRecovered } from '../tracks/recovered';
import { findMarksAhead } from '../tracks/restore-guard';
import { trustedNow } from '../tracks/trusted-time';
import type { AlertCheck } from './check';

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

const clockBehind = (latestEntry: Date | null, now: Date): AlertFacts | [] =>
  isClockBehind(now, latestEntry) ? { kind: 'clock_behind' } : [];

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
  const shortages = seller.retiredAt ? [] : shortagesAmong(tracks, now);
  return [
    clockBehind(await store.tracks.latestEntryAt(periodOf(now)), now),
    // Starting a track that waits cures a shortage, so nobody should fetch new numbers first.
    waitingTracks(tracks, shortages),
    shortages,
    incompleteTracks(await store.tracks.recovered()),
  ].flat();
};
