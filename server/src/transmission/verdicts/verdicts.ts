import { taiwanDate } from '@einvoice/core/time';
import type { Knex } from 'knex';
import type { Context } from '../../context';
import { takeLock } from '../../db/locks';
import { transact } from '../../db/transact';
import { updateRows } from '../../db/update-rows';
import type { Attempt } from '../../outbox/attempts';
import { lockMessages, type MessageRow } from '../../outbox/messages';
import { changeStates, type Change } from '../../outbox/states';
import type { AnyVerdict, Verdict } from '../../turnkey/verdict';
import { inBatches } from '../loop/pass';
import { attemptFinder } from './matching';

const UNEXPLAINED = {
  refused: "Turnkey refused the file and moved it to ERR. Turnkey's log has the reason.",
  rejected: "The platform rejected it. Turnkey's log has the reason.",
};

/** What a verdict adds to an attempt. Acceptance is final, and a failure may yet be explained. */
function additionsTo(
  attempt: Attempt,
  { outcome, batch, code, reason }: Verdict,
  now: Date,
): Partial<Attempt> | null {
  if (attempt.outcome === 'accepted') return null;
  const explains = code ? !attempt.code : !!reason && !attempt.code && !attempt.reason;
  const fault = outcome === 'accepted' || explains ? { code, reason } : null;
  if (attempt.outcome && outcome !== 'accepted' && (attempt.batchId || !batch)) return fault;

  const sentOn = batch?.sentAt ? taiwanDate(batch.sentAt) : (attempt.sentOn ?? taiwanDate(now));
  return {
    outcome,
    batchId: batch?.id ?? null,
    batchSentAt: batch?.sentAt?.toISOString() ?? null,
    sentOn: outcome === 'refused' ? null : sentOn,
    ...fault,
  };
}

interface JudgedAttempt {
  attempt: Attempt;
  /** Whether the attempt had no verdict before. Only then does a failure undo a hand settlement. */
  first: boolean;
}

function changeOf(message: MessageRow, judged: JudgedAttempt[]): Change | [] {
  // The platform holds it, whichever attempt brought it there and whatever we made of it since.
  if (judged.some(({ attempt }) => attempt.outcome === 'accepted')) {
    return message.state === 'uploaded' && !message.settledBy ? [] : { message, to: 'uploaded' };
  }
  const latest = judged.find(({ attempt }) => attempt.id === message.attemptId);
  if (!latest) return [];
  const { outcome, code, reason } = latest.attempt;
  const fault = {
    code,
    reason: reason ?? UNEXPLAINED[outcome === 'refused' ? outcome : 'rejected'],
  };
  const fails = {
    pending: true,
    taken: true,
    failed: fault.code !== message.rejectCode || fault.reason !== message.rejectReason,
    uploaded: latest.first && !!message.settledBy,
    withdrawn: false,
    abandoned: false,
  };
  return fails[message.state] ? { message, to: 'failed', fault } : [];
}

async function applyBatch(
  context: Context,
  trx: Knex.Transaction,
  verdicts: AnyVerdict[],
): Promise<number> {
  // Even a server that has lost its turn sees all earlier verdicts before it adds its own.
  await takeLock(trx, 'verdicts');
  const attemptOf = await attemptFinder(trx, verdicts);
  const judged = new Map<Attempt, JudgedAttempt>();
  for (const verdict of verdicts) {
    const attempt = attemptOf(verdict);
    const additions = attempt && additionsTo(attempt, verdict, context.clock());
    if (!additions) continue;
    if (!judged.has(attempt)) judged.set(attempt, { attempt, first: !attempt.outcome });
    Object.assign(attempt, additions);
  }
  if (judged.size === 0) return 0;

  const byMessage = Map.groupBy(judged.values(), ({ attempt }) => attempt.messageId);
  const messages = await lockMessages(trx, [...byMessage.keys()]);
  await changeStates(
    context,
    trx,
    messages.flatMap((message) => changeOf(message, byMessage.get(message.id) ?? [])),
  );
  const rows = [...judged.keys()].map(
    ({ id, outcome, code, reason, batchId, batchSentAt, sentOn }) => ({
      id,
      outcome,
      code,
      reason,
      batchId,
      batchSentAt,
      sentOn,
    }),
  );
  await updateRows(trx, 'attempts', rows);
  return judged.size;
}

/** Records verdicts from any source, in any order and any number of times. Counts those that were new. */
export async function applyVerdicts(context: Context, verdicts: AnyVerdict[]): Promise<number> {
  let count = 0;
  for (const batch of inBatches(verdicts)) {
    count += await transact(context.db, (trx) => applyBatch(context, trx, batch));
  }
  return count;
}
