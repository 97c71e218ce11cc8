import type { Alert, Failure } from '@einvoice/core/api/alert';
import type { Message } from '@einvoice/core/api/message';
import { total } from '@einvoice/core/money';
import { DAY, HOUR, later } from '@einvoice/core/time';
import { OPEN_STATES, verdictDueAt } from '@einvoice/core/transmission/message';
import { counted, newAlert, type AlertCheck } from './alert';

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

interface Rule extends Pick<Alert, 'kind' | 'severity' | 'action' | 'failures'> {
  subject?: string | null;
  groups: Group[];
  message(messages: string): string;
}

const GROUPS = /* sql */ `
  select state, type, state = 'pending' and attempt_id is not null as offered,
    case when due_at < ? then 'missed' when due_at < ? then 'near' end as deadline,
    min(due_at) as due_at, min(updated_at) as since, count(*)
  from messages where state = any (?) group by 1, 2, 3, 4, date_trunc('minute', updated_at)
`;

function alertOf({ groups, message, ...rule }: Rule): Alert | [] {
  const count = total(groups, 'count');
  const [dueAt] = groups.map((group) => group.dueAt).sort();
  return count > 0
    ? newAlert({ ...rule, count, dueAt, message: message(counted(count, 'message')) })
    : [];
}

const describe = ({ type, reference, rejectCode, rejectReason }: Failure): string =>
  `${reference} (${type}): ${[rejectCode, rejectReason].filter(Boolean).join(' ')}`;

export const messageAlerts: AlertCheck = async ({ db, clock, settings }) => {
  const now = clock();
  const groups: Group[] = await db.raw(GROUPS, [now, later(now, NEAR), OPEN_STATES]);
  const hasDatabase = settings.turnkey.databaseUrl !== null;
  const failures: Failure[] = await db('messages')
    .where({ state: 'failed' })
    .orderByRaw('updated_at desc, type, position')
    .limit(FAILURES_NAMED)
    .select('type', 'reference', 'rejectCode', 'rejectReason');

  const rules: Rule[] = [
    {
      kind: 'deadline_missed',
      severity: 'critical',
      groups: groups.filter(({ deadline }) => deadline === 'missed'),
      message: (messages) =>
        `The legal deadline has passed for ${messages} that the platform has not confirmed.`,
      action:
        'Resend what failed and check that Turnkey is running. Putting it right before the tax office asks may spare you the fine.',
    },
    {
      kind: 'messages_failed',
      severity: 'critical',
      groups: groups.filter(({ state }) => state === 'failed'),
      failures,
      subject: failures[0]?.reference ?? null,
      message: (messages) => [`${messages} failed.`, ...failures.map(describe)].join('\n'),
      action:
        'Read the reason under Transmission and mend the cause. Then resend, or settle by hand.',
    },
    {
      kind: 'deadline_near',
      severity: 'warning',
      groups: groups.filter(({ deadline }) => deadline === 'near'),
      message: (messages) => `${messages} must reach the platform within 24 hours.`,
      action: 'Resend what failed and check that Turnkey is running.',
    },
    {
      kind: 'verdict_overdue',
      severity: 'warning',
      groups: groups.filter(
        ({ state, type, since }) =>
          state === 'taken' && verdictDueAt(type, since, hasDatabase) < now,
      ),
      message: (messages) => `The verdict on ${messages} is overdue.`,
      action:
        "Check Turnkey's upload, download and unpack schedules. If no verdict comes, look on the platform: settle what is there, and resend what is not.",
    },
    {
      kind: 'turnkey_not_collecting',
      severity: 'warning',
      groups: groups.filter(
        ({ offered, since }) => offered && later(since, COLLECTED_WITHIN) < now,
      ),
      message: (messages) => `Turnkey has left ${messages} uncollected for over an hour.`,
      action: 'Start Turnkey and check its upload schedule.',
    },
  ];
  return rules.flatMap(alertOf);
};
