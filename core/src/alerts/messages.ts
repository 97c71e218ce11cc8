import type { AlertKind, Failure } from '../api/alert';
import type { Message } from '../api/message';
import { total } from '../money';
import { DAY, HOUR, later } from '../time';
import { verdictDueAt } from '../transmission/message';
import type { AlertFacts } from './describe';

export const DEADLINE_NEAR = DAY;
const COLLECTED_WITHIN = HOUR;
export const FAILURES_NAMED = 5;

/** Open messages of one state, type and deadline, which last changed in the same minute. */
export interface OpenGroup extends Pick<Message, 'state' | 'type' | 'dueAt'> {
  offered: boolean;
  deadline: 'missed' | 'near' | null;
  since: string;
  count: number;
}

export function alertsAboutMessages(
  groups: OpenGroup[],
  latestFailed: Failure[],
  hasDatabase: boolean,
  now: Date,
): AlertFacts[] {
  const failures = latestFailed.map(({ type, reference, rejectCode, rejectReason }): Failure => ({
    type,
    reference,
    rejectCode,
    rejectReason,
  }));

  function about(kind: AlertKind, concerns: (group: OpenGroup) => boolean): AlertFacts[] {
    const concerned = groups.filter(concerns);
    const [dueAt] = concerned.map((group) => group.dueAt).sort();
    return concerned.length > 0 ? [{ kind, count: total(concerned, 'count'), dueAt }] : [];
  }

  return [
    about('deadline_missed', ({ deadline }) => deadline === 'missed'),
    about('messages_failed', ({ state }) => state === 'failed').map((facts) => ({
      ...facts,
      subject: failures[0]?.reference,
      failures,
    })),
    about('deadline_near', ({ deadline }) => deadline === 'near'),
    about(
      'verdict_overdue',
      ({ state, type, since }) => state === 'taken' && verdictDueAt(type, since, hasDatabase) < now,
    ),
    about(
      'turnkey_not_collecting',
      ({ offered, since }) => offered && later(since, COLLECTED_WITHIN) < now,
    ),
  ].flat();
}
