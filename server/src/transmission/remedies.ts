import type { ResendReport, ResendRequest, Settlement } from '@einvoice/core/api/message';
import { Refusal } from '@einvoice/core/refusal';
import { isDuplicate } from '@einvoice/core/transmission/error-advice';
import { canResend } from '@einvoice/core/transmission/message';
import { checkNote, settleObstacle } from '@einvoice/core/transmission/settlement';
import type { Knex } from 'knex';
import type { Context } from '../context';
import { transact } from '../db/transact';
import { notFound } from '../http/problems';
import { chainOf, lockMessages, type MessageRow } from '../outbox/messages';
import { changeStates } from '../outbox/states';
import { correctionTime } from '../tracks/clock-check';
import { inBatches } from './loop/pass';
import { getMessage } from './queries';
import { restate } from './restating';

async function lockMessage(trx: Knex.Transaction, id: string): Promise<MessageRow> {
  const [message] = await lockMessages(trx, [id]);
  if (!message) throw notFound('message');
  return message;
}

/** Its XML is built afresh at hand-off, and so has the seller's current details. */
export async function resendMessage(
  context: Context,
  id: string,
  { reason }: ResendRequest,
  by: string,
): Promise<void> {
  await transact(context.db, async (trx) => {
    const message = await lockMessage(trx, id);
    if (!canResend(await getMessage(context, id, trx), context.clock())) {
      throw new Refusal(
        'resend_not_allowed',
        `A message can be resent once it has failed or its verdict is overdue. This one is ${message.state}.`,
      );
    }
    await restate(trx, message, context.clock, reason);
    await changeStates(context, trx, [{ message, to: 'pending', by, reason }]);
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
      for (const message of resent) await restate(trx, message, context.clock);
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

/** Takes an administrator's word for what the platform holds. */
export async function settleMessage(
  context: Context,
  id: string,
  { as, note }: Settlement,
  by: string,
): Promise<void> {
  checkNote(note);
  await transact(context.db, async (trx) => {
    const message = await lockMessage(trx, id);
    const obstacle = settleObstacle(message, as, await chainOf(trx, message));
    if (obstacle) throw new Refusal('settle_not_allowed', obstacle);
    // Abandoning is a void, so it too is refused while the clock is set back.
    if (as === 'abandoned') await correctionTime(trx, context.clock);
    await changeStates(context, trx, [{ message, to: as, note, by }]);
  });
}
