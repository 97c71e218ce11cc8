import type { Knex } from 'knex';
import type { Context } from '../context';
import { transact } from '../db/transact';
import { withdrawFile } from '../turnkey/files';
import { checkFolder } from '../turnkey/folders';
import { fileOf, markTaken } from './attempts';
import { lockMessages, messagesAbout } from './messages';
import { changeStates } from './states';

/**
 * Withdraws a locked, pending invoice at once if it has no file. Otherwise it only notes the intent,
 * which must be committed before the file moves: no crash may leave a live invoice without its file.
 */
export async function beginWithdrawal(
  context: Context,
  trx: Knex.Transaction,
  invoiceId: string,
): Promise<void> {
  // The hand-off may be staging it right now. The lock waits for that, and then shows its attempt.
  // If the hand-off hangs in Turnkey's folder, waiting voids must not use up the connections.
  await trx.raw("set local lock_timeout = '12s'");
  const [message] = await messagesAbout(trx, [invoiceId]).forNoKeyUpdate();
  if (message?.attemptId) {
    await trx('messages').where({ id: message.id }).update({ withdrawing: true });
  } else if (message) {
    await changeStates(context, trx, [{ message, to: 'withdrawn' }]);
  }
}

async function finishWithdrawal(context: Context, id: string): Promise<void> {
  const { db, settings, installation } = context;
  await checkFolder(settings, installation);
  await transact(db, async (trx) => {
    const [message] = await lockMessages(trx, [id]);
    if (!message?.withdrawing || !message.attemptId) return;
    const file = fileOf({ ...message, attemptId: message.attemptId });
    if (await withdrawFile(settings.turnkey.dir, file)) {
      await changeStates(context, trx, [{ message, to: 'withdrawn' }]);
    } else {
      await markTaken(context, trx, [message]);
    }
  });
}

/** Carries out the committed intents. If Turnkey got a file first, its void is queued instead. */
export async function finishWithdrawals(
  context: Context,
  only: { invoiceId?: string } = {},
): Promise<void> {
  const intents = await context.db('messages').whereRaw('withdrawing').where(only).select('id');
  for (const { id } of intents) await finishWithdrawal(context, id);
}
