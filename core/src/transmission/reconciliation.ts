import type { DayCounts, ReconciledDay } from '../api/message';
import { summaryDueAt } from './message';

const COUNTS: (keyof DayCounts)[] = ['sent', 'accepted', 'failed'];

/** How many were sent, and neither accepted nor rejected. */
export const unanswered = ({ sent, accepted, failed }: DayCounts): number =>
  sent - accepted - failed;

export function dayResult(day: Omit<ReconciledDay, 'result'>, now: Date): ReconciledDay['result'] {
  const { platform } = day;
  if (!platform) return now < summaryDueAt(day.date) ? 'awaiting' : 'missing';
  const agrees = COUNTS.every((count) => day[count] === platform[count]);
  return agrees && unanswered(day) === 0 ? 'matches' : 'differs';
}
