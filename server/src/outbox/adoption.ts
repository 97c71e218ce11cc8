import type { Context } from '../context';
import type { OutboundFile } from '../turnkey/folders';

/**
 * A message that had no file when a backup was made may have been sent since. This gives it that
 * file back, so that it is not sent twice and gets its verdict. False if no message wants the file.
 */
export const adoptFile = (
  { store }: Context,
  { id, type, reference }: OutboundFile,
  xml: string,
): Promise<boolean> =>
  store.transaction(async (trx) => {
    const message = await trx.inTransit.lockFileless(type, reference);
    if (!message) return false;
    const attempt = { id, type, reference, messageId: message.id, stagedAt: message.createdAt };
    await trx.attempts.add([attempt]);
    await trx.attemptFiles.add([{ id, xml }]);
    await trx.inTransit.markStaged([attempt], message.updatedAt);
    return true;
  });
