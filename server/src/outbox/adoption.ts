import type { Context } from '../context';
import type { Tables } from '../store/store';
import type { OutboundFile } from '../turnkey/folders';

/** An invoice that was corrected has a file for each version. Their random codes tell them apart. */
async function isOfAnotherVersion(
  store: Tables,
  invoiceId: string | null,
  xml: string,
): Promise<boolean> {
  const [, randomCode] = /<RandomNumber>(\d{4})</.exec(xml) ?? [];
  if (!invoiceId || !randomCode) return false;
  return randomCode !== (await store.invoices.getHead(invoiceId)).randomCode;
}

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
    if (!message || (await isOfAnotherVersion(trx, message.invoiceId, xml))) return false;
    const attempt = { id, type, reference, messageId: message.id, stagedAt: message.createdAt };
    await trx.attempts.add([attempt]);
    await trx.attemptFiles.add([{ id, xml }]);
    await trx.inTransit.markStaged([attempt], message.updatedAt);
    return true;
  });
