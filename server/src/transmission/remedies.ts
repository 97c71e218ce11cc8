import type { ResendReport, Settlement } from '@einvoice/core/api/message';
import { isDuplicate } from '@einvoice/core/error-advice';
import { canResend, checkNote, settlementsOf } from '@einvoice/core/message';
import { Refusal } from '@einvoice/core/refusal';
import type { Knex } from 'knex';
import type { Context } from '../context';
import { transact } from '../db/transact';
import { notFound } from '../http/problems';
import { isReissued, lockMessages, type MessageRow } from '../outbox/messages';
import { changeStates } from '../outbox/states';
import { inBatches } from './pass';

async function lockMessage(trx: Knex.Transaction, id: string): Promise<MessageRow> {
  const [message] = await lockMessages(trx, [id]);
  if (!message) throw notFound('message');
  return message;
}

/** Its XML is built afresh at hand-off, and so has the seller's current details. */
export async function resendMessage(context: Context, id: string, by: string): Promise<void> {
  await transact(context.db, async (trx) => {
    const message = await lockMessage(trx, id);
    if (!canResend(message)) {
      throw new Refusal(
        'resend_not_allowed',
        `Only a failed message can be resent, and this one is ${message.state}.`,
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
      const failed = (await lockMessages(trx, batch)).filter(canResend);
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
  if (allowed.length === 0)
    return `Only a failed or unanswered message can be settled, and this one is ${message.state}.`;
  if (!allowed.includes(as)) return 'Only an invoice or an allowance can be abandoned.';
  const { type, invoiceId } = message;
  const wasAccepted =
    as === 'abandoned' && type === 'F0401' && invoiceId && (await isReissued(trx, invoiceId));
  return wasAccepted
    ? 'The platform had this invoice before it was annulled, so it must get it again. Resend it, then void it.'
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
