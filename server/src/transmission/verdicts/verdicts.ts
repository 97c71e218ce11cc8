import { taiwanDate } from '@einvoice/core/time';
import { issuesInvoice } from '@einvoice/core/transmission/message-kinds';
import { OWN_REASONS } from '@einvoice/core/transmission/reasons';
import type { Context } from '../../context';
import { changeStates, type Change } from '../../outbox/states';
import type { Attempt } from '../../store/attempts';
import type { MessageRow } from '../../store/messages/messages';
import type { Transaction } from '../../store/store';
import {
  isTurnkeysOwn,
  type AnyVerdict,
  type Rejection,
  type Verdict,
} from '../../turnkey/verdict';
import { inChunks } from '../chunks';
import { attemptFinder } from './matching';

/** Acceptance is final, unless it turns out that it may have been another system's. */
const overturns = (attempt: Attempt, { outcome, batch }: Verdict): boolean =>
  attempt.outcome === 'accepted' &&
  !attempt.judgedByFile &&
  outcome === 'rejected' &&
  batch?.id !== attempt.batchId;

/** The platform's code says more than Turnkey's own, and any code more than a bare text. */
function weightOf({ code, reason }: Rejection): number {
  if (code) return isTurnkeysOwn(code) ? 2 : 3;
  return reason ? 1 : 0;
}

/** What a verdict adds to an attempt. A failure may yet be explained, or reversed. */
function additionsTo(attempt: Attempt, verdict: AnyVerdict, now: Date): Partial<Attempt> | null {
  const { outcome, batch, code, reason } = verdict;
  const wasAccepted = attempt.outcome === 'accepted';
  if (wasAccepted && !overturns(attempt, verdict)) return null;
  const explains = weightOf(verdict) > weightOf(attempt);
  const rejection = outcome === 'accepted' || explains ? { code, reason } : null;
  const stillFailed = attempt.outcome && !wasAccepted && outcome !== 'accepted';
  if (stillFailed && (attempt.batchId || !batch)) return rejection;

  const sentOn = batch?.sentAt ? taiwanDate(batch.sentAt) : (attempt.sentOn ?? taiwanDate(now));
  return {
    outcome,
    judgedByFile: 'attemptId' in verdict,
    batchId: batch?.id ?? null,
    batchSentAt: batch?.sentAt?.toISOString() ?? null,
    sentOn: outcome === 'refused' ? null : sentOn,
    ...rejection,
  };
}

interface JudgedAttempt {
  attempt: Attempt;
  /** Its outcome until now. */
  was: Attempt['outcome'];
}

function changeOf(message: MessageRow, judged: JudgedAttempt[]): Change | [] {
  // The platform holds it, whichever attempt brought it there and whatever we made of it since.
  if (judged.some(({ attempt }) => attempt.outcome === 'accepted')) {
    return message.state === 'uploaded' && !message.settledBy ? [] : { message, to: 'uploaded' };
  }
  const latest = judged.find(({ attempt }) => attempt.id === message.attemptId);
  if (!latest) return [];
  const { outcome, code, reason } = latest.attempt;
  const rejection = {
    code,
    reason: reason ?? OWN_REASONS[outcome === 'refused' ? outcome : 'rejected'].en,
  };
  const fails = {
    pending: true,
    taken: true,
    failed: rejection.code !== message.rejectCode || rejection.reason !== message.rejectReason,
    // A failure that the administrator already knew of does not undo their settlement.
    uploaded: latest.was === 'accepted' || (latest.was === null && !!message.settledBy),
    withdrawn: false,
    abandoned: false,
  };
  return fails[message.state] ? { message, to: 'failed', rejection } : [];
}

async function applyChunk(
  context: Context,
  trx: Transaction,
  verdicts: AnyVerdict[],
): Promise<number> {
  // Should two servers read results at once, each still sees all the other's verdicts.
  await trx.lock('verdicts');
  const attemptOf = await attemptFinder(trx, verdicts);
  const judged = new Map<Attempt, JudgedAttempt>();
  for (const verdict of verdicts) {
    const attempt = attemptOf(verdict);
    const additions = attempt && additionsTo(attempt, verdict, context.clock());
    if (!additions) continue;
    if (!judged.has(attempt)) judged.set(attempt, { attempt, was: attempt.outcome });
    Object.assign(attempt, additions);
  }
  if (judged.size === 0) return 0;

  const byMessage = Map.groupBy(judged.values(), ({ attempt }) => attempt.messageId);
  const messages = await trx.messages.lock([...byMessage.keys()]);
  await changeStates(
    context,
    trx,
    messages.flatMap((message) => changeOf(message, byMessage.get(message.id) ?? [])),
  );
  await trx.attempts.saveVerdicts([...judged.keys()]);
  return judged.size;
}

/** A batch that both accepts and rejects a number held it twice, and ours may be either copy. */
function withoutContradicted(verdicts: AnyVerdict[]): AnyVerdict[] {
  const invoices = verdicts
    .filter((verdict) => 'type' in verdict)
    .filter(({ type }) => issuesInvoice(type));
  const copies = Map.groupBy(invoices, ({ batch, reference, date }) => batch.id + reference + date);
  const contradicted = new Set<AnyVerdict>(
    [...copies.values()]
      .filter((same) => same.some(({ outcome }) => outcome === 'rejected'))
      .flatMap((same) => same.filter(({ outcome }) => outcome === 'accepted')),
  );
  return verdicts.filter((verdict) => !contradicted.has(verdict));
}

/** Records verdicts from any source, in any order and any number of times. Counts those that were new. */
export async function applyVerdicts(context: Context, verdicts: AnyVerdict[]): Promise<number> {
  let count = 0;
  for (const chunk of inChunks(withoutContradicted(verdicts))) {
    count += await context.store.transaction((trx) => applyChunk(context, trx, chunk));
  }
  return count;
}
