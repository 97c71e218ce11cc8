import type { ResendReport, ResendRequest, Settlement } from '@einvoice/core/api/message';
import { isDuplicate } from '@einvoice/core/transmission/error-advice';
import { checkResend } from '@einvoice/core/transmission/message';
import { checkNote, checkSettle } from '@einvoice/core/transmission/settlement';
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
    checkResend(await getMessage(context, id, trx), context.clock());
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
    checkSettle(message, as, await trx.messages.about([message.invoiceId]));
    // Abandoning is a void, so it too is refused while the clock is set back.
    if (as === 'abandoned') await correctionTime(trx, context.clock);
    await changeStates(context, trx, [{ message, to: as, note, by }]);
  });
}
