import { total } from '@einvoice/core/money';
import { DAY, later } from '@einvoice/core/time';
import type { ReportAttempt, ReportResult } from '../../../store/report-results';

/** A report that has had no answer for this long is not expected to get one. */
const LOST_AFTER = 14 * DAY;

/** Results that name one sender, and the unanswered attempts that they can be about. */
export interface Group {
  results: ReportResult[];
  attempts: ReportAttempt[];
}

/** Whether it is as on a server with one seller, which has one report under way. */
export const isPlain = ({ attempts }: Group): boolean =>
  new Set(attempts.map(({ sellerId }) => sellerId)).size <= 1 &&
  attempts.filter(({ isAwaited }) => isAwaited).length <= 1;

/** Those that are plain, and those that have a result for each attempt. Both lists are oldest first. */
export function* completeGroups(
  results: ReportResult[],
  unanswered: ReportAttempt[],
): Generator<Group> {
  let group: Group = { results: [], attempts: [] };
  let heardUntil = 0;
  for (const result of results) {
    const written = unanswered.filter(
      ({ position }) => heardUntil < position && position < result.position,
    );
    heardUntil = result.position;
    const isRecent = ({ stagedAt }: ReportAttempt): boolean =>
      later(stagedAt, LOST_AFTER) > new Date(result.heardAt);
    if (!group.attempts.some(isRecent)) group = { results: [], attempts: [] };
    group.attempts.push(...(written.some(isRecent) ? written.filter(isRecent) : written));
    group.results.push(result);
    if (isPlain(group)) {
      yield group;
      // The result may yet turn out to be another system's.
      group = { results: [], attempts: [...group.attempts] };
    } else if (total(group.results, 'size') >= group.attempts.length) {
      yield group;
      group = { results: [], attempts: [] };
    }
  }
}
