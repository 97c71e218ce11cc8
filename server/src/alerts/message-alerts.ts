import type { AlertFacts } from '@einvoice/core/alerts/describe';
import type { AlertKind, Failure } from '@einvoice/core/api/alert';
import { total } from '@einvoice/core/money';
import { DAY, HOUR, later } from '@einvoice/core/time';
import { verdictDueAt } from '@einvoice/core/transmission/message';
import type { OpenGroup } from '../store/messages/messages';
import type { AlertCheck } from './check';

const NEAR = DAY;
const COLLECTED_WITHIN = HOUR;
const FAILURES_NAMED = 5;

export const messageAlerts: AlertCheck = async ({ store, clock, settings }) => {
  const now = clock();
  const groups = await store.messages.openGroups(now, later(now, NEAR));
  const hasDatabase = settings.turnkey.databaseUrl !== null;
  const failures = (await store.messages.latestFailed(FAILURES_NAMED)).map(
    ({ type, reference, rejectCode, rejectReason }): Failure => ({
      type,
      reference,
      rejectCode,
      rejectReason,
    }),
  );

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
};
