import type { Context } from '../context';
import type { StagedMessage } from '../store/messages/in-transit';
import type { MessageRow } from '../store/messages/messages';
import type { Transaction } from '../store/store';
import type { OutboundFile } from '../turnkey/folders';
import { changeStates } from './states';

/** For a transaction that works in Turnkey's folder, which may be a slow share. */
export const WITH_FILES = { keepAliveMs: 60_000 };

export const fileOf = (
  message: Pick<StagedMessage, 'attemptId' | 'type' | 'reference'>,
): OutboundFile => ({
  id: message.attemptId,
  type: message.type,
  reference: message.reference,
});

/** Notes that Turnkey has the files of these locked, pending messages. */
export async function markTaken(
  context: Context,
  trx: Transaction,
  messages: MessageRow[],
): Promise<void> {
  await changeStates(
    context,
    trx,
    messages.map((message) => ({ message, to: 'taken' })),
  );
  const attemptIds = messages.flatMap(({ attemptId }) => attemptId ?? []);
  await trx.attempts.markTaken(attemptIds, context.clock());
}
