import type { ResendReport, Settlement } from '@einvoice/core/api/message';
import { Refusal } from '@einvoice/core/refusal';
import { isDuplicate } from '@einvoice/core/transmission/error-advice';
import { canResend, checkNote, settlementsOf } from '@einvoice/core/transmission/message';
import type { Knex } from 'knex';
import type { Context } from '../context';
import { transact } from '../db/transact';
import { notFound } from '../http/problems';
import { isReissued, lockMessages, sequelsOf, type MessageRow } from '../outbox/messages';
import { changeStates } from '../outbox/states';
import { inBatches } from './loop/pass';
import { toMessage } from './queries';

async function lockMessage(trx: Knex.Transaction, id: string): Promise<MessageRow> {
  const [message] = await lockMessages(trx, [id]);
  if (!message) throw notFound('message');
  return message;
}

/** Its XML is built afresh at hand-off, and so has the seller's current details. */
export async function resendMessage(context: Context, id: string, by: string): Promise<void> {
  await transact(context.db, async (trx) => {
    const message = await lockMessage(trx, id);
    if (!canResend(toMessage(context, message), context.clock())) {
      throw new Refusal(
        'resend_not_allowed',
        `A message can be resent once it has failed or its verdict is overdue. This one is ${message.state}.`,
      );
    }
    await changeStates(context, trx, [{ message, to: 'pending', by }]);
  });
}

/** Resends those that had failed when it began, so that none goes twice. */
export async function resendAll(context: Context, by: string): Promise<ResendReport> {
  const report = { resent: 0, skipped: 0 };
  const ids: string[] = await context.db('messages').where({ state: 'failed' }).pluck('id');
  for (const batch of inBatches(ids)) {
    const { failed, resent } = await transact(context.db, async (trx) => {
      const failed = (await lockMessages(trx, batch)).filter(({ state }) => state === 'failed');
      const resent = failed.filter(({ rejectCode }) => !isDuplicate(rejectCode));
      await changeStates(
        context,
        trx,
        resent.map((message) => ({ message, to: 'pending', by })),
      );
      return { failed, resent };
    });
    report.resent += resent.length;
    report.skipped += failed.length - resent.length;
  }
  return report;
}

async function settleObstacle(
  trx: Knex,
  message: MessageRow,
  as: Settlement['as'],
): Promise<string | null> {
  const allowed = settlementsOf(message);
  if (allowed.length === 0) {
    return `Only a failed or unanswered message can be settled, and this one is ${message.state}.`;
  }
  if (!allowed.includes(as)) return 'Only an invoice or an allowance can be abandoned.';
  if (as === 'uploaded') return null;

  const { type, invoiceId } = message;
  if (type === 'F0401' && invoiceId && (await isReissued(trx, invoiceId))) {
    return 'The platform had this invoice before it was annulled, so it must get it again. Resend it, then void it.';
  }
  // It can have left while this one was settled as uploaded, before a verdict said otherwise.
  const sent = (await sequelsOf(trx, message)).find(
    ({ attemptId, state }) => attemptId && state !== 'failed' && state !== 'abandoned',
  );
  return sent
    ? `Its ${sent.type} has gone to Turnkey since, and has not failed. Resend this one instead.`
    : null;
}

/** Takes an administrator's word for what the platform holds, until a verdict says otherwise. */
export async function settleMessage(
  context: Context,
  id: string,
  { as, note }: Settlement,
  by: string,
): Promise<void> {
  checkNote(note);
  await transact(context.db, async (trx) => {
    const message = await lockMessage(trx, id);
    const obstacle = await settleObstacle(trx, message, as);
    if (obstacle) throw new Refusal('settle_not_allowed', obstacle);
    await changeStates(context, trx, [{ message, to: as, note, by }]);
  });
}
