import type { Context } from '../context';
import { transact } from '../db/transact';
import type { OutboundFile } from '../turnkey/folders';

/**
 * A message that had no file when a backup was made may have been sent since. This gives it that
 * file back, so that it is not sent twice and gets its verdict. False if no message wants the file.
 */
export const adoptFile = (
  { db }: Context,
  { id, type, reference }: OutboundFile,
  xml: string,
): Promise<boolean> =>
  transact(db, async (trx) => {
    const message = await trx('messages')
      .where({ type, reference, attemptId: null })
      .whereIn('state', ['pending', 'withdrawn'])
      .orderBy('position')
      .forNoKeyUpdate()
      .first('id', 'createdAt');
    if (!message) return false;
    await trx('attempts').insert({
      id,
      type,
      reference,
      messageId: message.id,
      stagedAt: message.createdAt,
    });
    await trx('attemptFiles').insert({ id, xml });
    await trx('messages')
      .where({ id: message.id })
      .update({ attemptId: id, waiting: false, stagingOrder: trx.raw("nextval('staging_order')") });
    return true;
  });
