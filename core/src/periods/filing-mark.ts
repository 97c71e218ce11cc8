import type { AlertFacts } from '../alerts/describe';
import type { FiledChanges, FilingFigures } from '../api/period';
import { periodOf } from '../period';
import { Refusal } from '../refusal';
import { filingDifference } from './filing';

/** Whether a period is marked as filed, and what has changed since. */
export interface FilingMark {
  filedAt: string | null;
  changes: FiledChanges | null;
}

export function checkEnded(period: string, now: Date): void {
  if (period >= periodOf(now)) {
    throw new Refusal(
      'period_not_over',
      `Period ${period} has not ended, so it cannot have been filed.`,
    );
  }
}

/** Marking it again changes nothing. */
export const markedFiled = ({ filedAt }: FilingMark, now: Date): Partial<FilingMark> => ({
  filedAt: filedAt ?? now.toISOString(),
});

/** Does nothing if there have been more changes than the administrator has seen. */
export const acknowledged = ({ changes }: FilingMark, seen: number): Partial<FilingMark> =>
  changes && changes.count > seen ? {} : { changes: null };

export const changedAfterFiling = (
  period: string,
  { count, before }: FiledChanges,
  now: FilingFigures,
): AlertFacts => ({
  // With the count in its id, a further change is mailed too.
  id: `filed_period_changed:${period}:${count}`,
  kind: 'filed_period_changed',
  period,
  count,
  difference: filingDifference(before, now),
});
