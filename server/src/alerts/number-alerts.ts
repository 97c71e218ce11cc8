import type { Alert } from '@einvoice/core/api/alert';
import { blankReportDueAt, closesAt } from '@einvoice/core/deadline';
import { invoiceNumber } from '@einvoice/core/invoice-number';
import { isClockBehind } from '@einvoice/core/invoices/issuing';
import { total } from '@einvoice/core/money';
import { addPeriods, periodEnd, periodOf } from '@einvoice/core/period';
import { DAY, later, taiwanDate } from '@einvoice/core/time';
import { isLow, rangeLabel, trackLevel } from '@einvoice/core/tracks/track';
import { duePeriods } from '../periods/closing';
import { latestEntryAt } from '../tracks/clock-check';
import { hasNumbers, type TrackRow } from '../tracks/queries';
import { lastRecovered, recoveredBooklets } from '../tracks/recovered';
import { findMarksAhead } from '../tracks/restore-guard';
import { trustedNow } from '../tracks/trusted-time';
import { counted, newAlert, type AlertCheck } from './alert';

// The platform allocates a period's numbers on the 18th of the month before it.
const NEXT_PERIOD_NOTICE = 10 * DAY;

export const databaseBehind: AlertCheck = async (context) =>
  (await findMarksAhead(context)).slice(0, 1).map(({ prefix, highestNo }) =>
    newAlert({
      kind: 'database_behind',
      severity: 'critical',
      subject: invoiceNumber(prefix, highestNo),
      message: `${invoiceNumber(prefix, highestNo)} was issued, but the database does not know it. Issuing, hand-off and closing have stopped.`,
      action:
        'Restore the latest backup if you have not, then run the command "restore reconcile".',
    }),
  );

/** Periods that are due by the clock, and that the server will not close on its word alone. */
export const unclosedPeriods: AlertCheck = async (context) => {
  const now = context.clock();
  const trusted = await trustedNow(context);
  if (trusted >= now) return [];
  const due = await duePeriods(context.db, now);
  return due
    .filter((period) => trusted < closesAt(period))
    .map((period) =>
      newAlert({
        kind: 'period_not_closed',
        severity: 'critical',
        period,
        subject: taiwanDate(now),
        dueAt: blankReportDueAt(period).toISOString(),
        message: `The server's date went from ${taiwanDate(trusted)} to ${taiwanDate(now)}, so it has not closed period ${period} by itself.`,
        action: "If that is today's date, close the period. If not, set the server's clock right.",
      }),
    );
};

const activeIn = (tracks: TrackRow[], period: string): TrackRow[] =>
  tracks.filter((track) => track.period === period && track.state === 'active');

function clockBehind(latestEntry: Date | null, now: Date): Alert | [] {
  if (!isClockBehind(now, latestEntry)) return [];
  return newAlert({
    kind: 'clock_behind',
    severity: 'critical',
    message: "The server's clock is more than 5 minutes behind the last sale or closing.",
    action:
      "Set the server's clock right. If it is right, the last sale was misdated: stop its track.",
  });
}

/** Judged over the whole period: a track that runs out is no trouble if another follows it. */
function supply(tracks: TrackRow[], now: Date): Alert | [] {
  const period = periodOf(now);
  const levels = activeIn(tracks, period)
    .map((track) => trackLevel(track, now))
    .filter((level) => level.remaining > 0);
  const remaining = total(levels, 'remaining');
  const size = total(levels, 'total');
  const action = 'Take more numbers on the platform and import them under Tracks.';
  if (remaining === 0) {
    const message = `There are no numbers for period ${period}, so no invoice can be issued.`;
    return newAlert({ kind: 'no_numbers', severity: 'critical', period, message, action });
  }
  if (!isLow({ remaining, total: size })) return [];
  const message = `Period ${period} has only ${counted(remaining, 'number')} left.`;
  return newAlert({
    kind: 'numbers_low',
    severity: 'warning',
    period,
    count: remaining,
    message,
    action,
  });
}

function nextPeriod(tracks: TrackRow[], now: Date): Alert | [] {
  const period = addPeriods(periodOf(now), 1);
  const beginsAt = periodEnd(periodOf(now));
  const supplied = activeIn(tracks, period).some(hasNumbers);
  if (supplied || later(now, NEXT_PERIOD_NOTICE) < beginsAt) return [];
  return newAlert({
    kind: 'no_track_next_period',
    severity: 'warning',
    period,
    dueAt: later(beginsAt, -1000).toISOString(),
    message: `Period ${period} begins soon and has no track.`,
    action: 'Take its numbers on the platform and import them under Tracks.',
  });
}

/** One is critical if its period has no other numbers to sell from, now or soon. */
const waitingTracks = (tracks: TrackRow[], shortages: Alert[]): Alert[] =>
  tracks
    .filter(({ state }) => state === 'waiting')
    .map((track) =>
      newAlert({
        id: `track_needs_first_number:${track.id}`,
        kind: 'track_needs_first_number',
        severity: shortages.some(
          ({ kind, period }) => kind !== 'numbers_low' && period === track.period,
        )
          ? 'critical'
          : 'warning',
        period: track.period,
        subject: rangeLabel(track),
        message: `Another system may use part of ${rangeLabel(track)}, so none of it is issued or reported blank yet.`,
        action: 'Give its first free number under Tracks.',
      }),
    );

/** One for all the booklets of a period and prefix, since one import completes them. */
const incompleteTracks = (booklets: TrackRow[]): Alert[] =>
  [...Map.groupBy(booklets, ({ period, prefix }) => period + prefix).values()]
    .flatMap((series) => lastRecovered(series) ?? [])
    .map((booklet) =>
      newAlert({
        id: `track_incomplete:${booklet.id}`,
        kind: 'track_incomplete',
        severity: 'warning',
        period: booklet.period,
        subject: rangeLabel(booklet),
        dueAt: blankReportDueAt(booklet.period).toISOString(),
        message: `The restored backup lacks the track that holds ${rangeLabel(booklet)}, so its other numbers are neither issued nor reported blank.`,
        action: "Import the platform's track file again under Tracks.",
      }),
    );

export const trackAlerts: AlertCheck = async ({ db, clock }) => {
  const now = clock();
  const tracks: TrackRow[] = await db('tracks')
    .where({ deleted: false })
    .whereIn('state', ['active', 'waiting'])
    .orderBy('position');
  const shortages = [supply(tracks, now), nextPeriod(tracks, now)].flat();
  return [
    clockBehind(await latestEntryAt(db, now), now),
    // Starting a track that waits cures a shortage, so nobody should fetch new numbers first.
    waitingTracks(tracks, shortages),
    shortages,
    incompleteTracks(await recoveredBooklets(db)),
  ].flat();
};
