import type { BlankNumbers } from '../api/period';
import type { Platform } from '../api/terms';
import { closableFrom } from '../deadline';
import { Refusal } from '../refusal';
import { taiwanDate } from '../time';
import type { TrackRecord } from '../tracks/changes';
import { rangesLabelled, type LabelledRange } from '../tracks/labels';
import { merge } from '../tracks/ranges';
import { within } from '../tracks/track';

export const mayClose = (period: string, platform: Platform, now: Date): boolean =>
  platform === 'test' || now >= closableFrom(period);

export function checkClosable(period: string, platform: Platform, now: Date): void {
  if (mayClose(period, platform, now)) return;
  const from = taiwanDate(closableFrom(period));
  throw new Refusal('period_not_closable', `Period ${period} can be closed from ${from}.`);
}

export interface TrackLabels {
  track: TrackRecord;
  ranges: LabelledRange[];
}

/** By prefix. What a track has not drawn is left out unless it `isFinal`. */
export function blankNumbers(
  tracks: TrackLabels[],
  isFinal: (track: TrackRecord) => boolean,
): BlankNumbers[] {
  const blanks = new Map<string, BlankNumbers>();
  for (const { track, ranges } of tracks) {
    const { period, prefix, startNo, endNo, nextNo } = track;
    const part = { startNo, endNo: isFinal(track) ? endNo : nextNo - 1 };
    const earlier = blanks.get(prefix)?.ranges ?? [];
    const blank = within(rangesLabelled(ranges, 'blank'), part);
    blanks.set(prefix, { period, prefix, ranges: merge([...earlier, ...blank]) });
  }
  return [...blanks.values()];
}
