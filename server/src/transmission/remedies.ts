import type { ResendReport, ResendRequest, Settlement } from '@einvoice/core/api/message';
import { Refusal } from '@einvoice/core/refusal';
import { isDuplicate } from '@einvoice/core/transmission/error-advice';
import { canResend } from '@einvoice/core/transmission/message';
import { checkNote, settleObstacle } from '@einvoice/core/transmission/settlement';
import type { Context } from '../context';
import { changeStates } from '../outbox/states';
import { correctionTime } from '../tracks/clock-check';
import { inChunks } from './chunks';
import { getMessage } from './messages';
import { restate } from './restating';

export async function resendMessage(
  context: Context,
  id: string,
  { reason }: ResendRequest,
  by: string,
): Promise<void> {
  await context.store.transaction(async (trx) => {
    const message = await trx.messages.lockOne(id);
    if (!canResend(await getMessage(context, id, trx), context.clock())) {
      throw new Refusal(
        'resend_not_allowed',
        `A message can be resent once it has failed or its verdict is overdue. This one is ${message.state}.`,
      );
    }
    await restate(context, trx, [message], reason);
    await changeStates(context, trx, [{ message, to: 'pending', by, reason }]);
  });
}

/** Resends those that had failed when it began, so that none goes twice. */
export async function resendAll(context: Context, by: string): Promise<ResendReport> {
  const report = { resent: 0, skipped: 0 };
  for (const ids of inChunks(await context.store.messages.failedIds())) {
    const { failed, resent } = await context.store.transaction(async (trx) => {
      const failed = (await trx.messages.lock(ids)).filter(({ state }) => state === 'failed');
      const resent = failed.filter(({ rejectCode }) => !isDuplicate(rejectCode));
      await restate(context, trx, resent);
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
  await context.store.transaction(async (trx) => {
    const message = await trx.messages.lockOne(id);
    const obstacle = settleObstacle(message, as, await trx.messages.about([message.invoiceId]));
    if (obstacle) throw new Refusal('settle_not_allowed', obstacle);
    // Abandoning is a void, so it too is refused while the clock is set back.
    if (as === 'abandoned') await correctionTime(trx, context.clock);
    await changeStates(context, trx, [{ message, to: as, note, by }]);
  });
}
