import { total } from '../money';
import { addPeriods, periodEnd, periodOf } from '../period';
import { DAY, later } from '../time';
import type { TrackRecord } from '../tracks/changes';
import { isLow, rangeLabel, trackLevel } from '../tracks/track';
import type { AlertFacts } from './describe';

// The platform allocates a period's numbers on the 18th of the month before it.
const NEXT_PERIOD_NOTICE = 10 * DAY;

const activeIn = (tracks: TrackRecord[], period: string): TrackRecord[] =>
  tracks.filter((track) => track.period === period && track.state === 'active');

/** Judged over the whole period: a track that runs out is no trouble if another follows it. */
function supply(tracks: TrackRecord[], now: Date): AlertFacts | [] {
  const period = periodOf(now);
  const levels = activeIn(tracks, period)
    .map((track) => trackLevel(track, now))
    .filter((level) => level.remaining > 0);
  const remaining = total(levels, 'remaining');
  const size = total(levels, 'total');
  if (remaining === 0) return { kind: 'no_numbers', period };
  return isLow({ remaining, total: size }) ? { kind: 'numbers_low', period, count: remaining } : [];
}

function nextPeriod(tracks: TrackRecord[], now: Date): AlertFacts | [] {
  const period = addPeriods(periodOf(now), 1);
  const beginsAt = periodEnd(periodOf(now));
  const supplied = activeIn(tracks, period).some((track) => trackLevel(track, now).remaining > 0);
  if (supplied || later(now, NEXT_PERIOD_NOTICE) < beginsAt) return [];
  return {
    kind: 'no_track_next_period',
    period,
    dueAt: later(beginsAt, -1000).toISOString(),
  };
}

/** One is critical if its period has no other numbers to sell from, now or soon. */
export const waitingTracks = (tracks: TrackRecord[], shortages: AlertFacts[]): AlertFacts[] =>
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

export const shortagesAmong = (tracks: TrackRecord[], now: Date): AlertFacts[] =>
  [supply(tracks, now), nextPeriod(tracks, now)].flat();
