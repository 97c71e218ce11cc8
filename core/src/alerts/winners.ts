import type { Winner } from '../api/winner';
import { lastSecondOfDay, winnerNoticeDueAt } from '../deadline';
import { DAY, dayStart, later } from '../time';
import type { AlertFacts } from './describe';

const NOTICE_NEAR = 3 * DAY;
const TIME_TO_POST = 3 * DAY;
/** A letter must still arrive, and its winner get to a bank. */
const CLAIM_END_NEAR = 14 * DAY;
/** With an id of its own, it is mailed once more. */
const critical = (alert: AlertFacts): AlertFacts => ({
  ...alert,
  id: `${alert.kind}:${alert.period}:critical`,
  severity: 'critical',
});

export function dueByNotice(facts: AlertFacts & { period: string }, now: Date): AlertFacts {
  const dueAt = winnerNoticeDueAt(facts.period);
  const alert = { ...facts, dueAt: dueAt.toISOString() };
  return later(now, NOTICE_NEAR) > dueAt ? critical(alert) : alert;
}

const claimEnd = (claimUntil: string): Date => lastSecondOfDay(dayStart(claimUntil));
const isEndNear = (claimUntil: string, now: Date): boolean =>
  later(now, CLAIM_END_NEAR) > claimEnd(claimUntil);

/** A proof is late if its winner gave an address by this time. */
export const lateIfAddressedBy = (claimUntil: string, now: Date): Date =>
  isEndNear(claimUntil, now) ? now : later(now, -TIME_TO_POST);

export function unpostedProofs(
  {
    period,
    claimUntil,
    unposted,
    late,
  }: Pick<Winner, 'period' | 'claimUntil'> & { unposted: number; late: number },
  now: Date,
): AlertFacts[] {
  const alert = {
    kind: 'proofs_not_posted',
    period,
    dueAt: claimEnd(claimUntil).toISOString(),
  } as const;
  if (!isEndNear(claimUntil, now)) return late ? [{ ...alert, count: late }] : [];
  // Those who have given no address now count too, but the seller can only remind them.
  const all = { ...alert, count: unposted };
  return [late ? critical(all) : all];
}
