import type { Context } from '../context';
import type { Transaction } from '../store/store';
import { withdrawFile } from '../turnkey/files';
import { checkFolder } from '../turnkey/folders';
import { fileOf, markTaken, WITH_FILES } from './attempts';
import { changeStates } from './states';

/**
 * Withdraws a locked, pending invoice at once if it has no file. Otherwise it only notes the intent,
 * which must be committed before the file moves: no crash may leave a live invoice without its file.
 */
export async function beginWithdrawal(
  context: Context,
  trx: Transaction,
  invoiceId: string,
): Promise<void> {
  // The hand-off may be staging it right now. The lock waits for that, and then shows its attempt.
  const message = await trx.inTransit.lockFirstAbout(invoiceId);
  if (message.attemptId) await trx.messages.update([{ id: message.id, withdrawing: true }]);
  else await changeStates(context, trx, [{ message, to: 'withdrawn' }]);
}

async function finishWithdrawal(context: Context, id: string): Promise<void> {
  const { store, settings, installation } = context;
  await checkFolder(settings, installation);
  await store.transaction(async (trx) => {
    const message = await trx.messages.lockOne(id);
    if (!message.withdrawing || !message.attemptId) return;
    const file = fileOf({ ...message, attemptId: message.attemptId });
    if (await withdrawFile(settings.turnkey.dir, file)) {
      await changeStates(context, trx, [{ message, to: 'withdrawn' }]);
    } else {
      await markTaken(context, trx, [message]);
    }
  }, WITH_FILES);
}

/** Carries out the committed intents. If Turnkey got a file first, its void is queued instead. */
export async function finishWithdrawals(
  context: Context,
  only: { invoiceId?: string } = {},
): Promise<void> {
  for (const { id } of await context.store.inTransit.withdrawing(only)) {
    await finishWithdrawal(context, id);
  }
}
