import type { AlertFacts } from '@einvoice/core/alerts/describe';
import type { AlertKind, Failure } from '@einvoice/core/api/alert';
import type { Message } from '@einvoice/core/api/message';
import { total } from '@einvoice/core/money';
import { DAY, HOUR, later } from '@einvoice/core/time';
import { OPEN_STATES, verdictDueAt } from '@einvoice/core/transmission/message';
import type { AlertCheck } from './check';

const NEAR = DAY;
const COLLECTED_WITHIN = HOUR;
const FAILURES_NAMED = 5;

/** Open messages that stand alike, and have done since the same minute. */
interface Group extends Pick<Message, 'state' | 'type' | 'dueAt'> {
  offered: boolean;
  deadline: 'missed' | 'near' | null;
  since: string;
  count: number;
}

const GROUPS = /* sql */ `
  select state, type, state = 'pending' and attempt_id is not null as offered,
    case when due_at < ? then 'missed' when due_at < ? then 'near' end as deadline,
    min(due_at) as due_at, min(updated_at) as since, count(*)
  from messages where state = any (?) group by 1, 2, 3, 4, date_trunc('minute', updated_at)
`;

export const messageAlerts: AlertCheck = async ({ db, clock, settings }) => {
  const now = clock();
  const groups: Group[] = await db.raw(GROUPS, [now, later(now, NEAR), OPEN_STATES]);
  const hasDatabase = settings.turnkey.databaseUrl !== null;
  const failures: Failure[] = await db('messages')
    .where({ state: 'failed' })
    .orderByRaw('updated_at desc, type, position')
    .limit(FAILURES_NAMED)
    .select('type', 'reference', 'rejectCode', 'rejectReason');

  function about(kind: AlertKind, concerns: (group: Group) => boolean): AlertFacts[] {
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
};
