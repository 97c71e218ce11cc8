import { uploadDueAt } from '@einvoice/core/deadline';
import { checkReason } from '@einvoice/core/invoices/voiding';
import { invalidField } from '@einvoice/core/refusal';
import { latest } from '@einvoice/core/time';
import type { Knex } from 'knex';
import type { Clock } from '../context';
import { sequelsOf, type MessageRow } from '../outbox/messages';
import { documentRow } from '../outbox/voids';
import { correctionTime } from '../tracks/clock-check';

/**
 * Mends a locked void or annulment before it is resent, since it may have failed for its own words.
 * A time that a wrong clock put before its document, or in the future, is moved to the nearest that
 * is possible. Any other message is left as it is.
 */
export async function restate(
  trx: Knex.Transaction,
  message: MessageRow,
  clock: Clock,
  newReason?: string,
): Promise<void> {
  const { id, invoiceId, allowanceId, content } = message;
  if (!invoiceId || !content || !('reason' in content)) {
    if (newReason === undefined) return;
    throw invalidField('reason', 'not_allowed', 'Only a void or an annulment has a reason.');
  }
  if (newReason !== undefined) checkReason(newReason);
  const reason = newReason ?? content.reason;

  const document = { invoiceId, allowanceId };
  const { issuedAt } = await documentRow(trx, document).first('issuedAt');
  const { type } = await trx('invoices').where({ id: invoiceId }).first('type');
  // A right time seems to lie ahead too, if it is the clock that has been set back since.
  const isAhead = new Date(message.createdAt) > clock();
  const createdAt = latest(
    issuedAt,
    isAhead ? await correctionTime(trx, clock) : message.createdAt,
  );
  const dueAt = uploadDueAt(type, createdAt);
  await trx('messages').where({ id }).update({ content: { reason }, createdAt, dueAt });

  // A later message means an annulment, which has taken this void out of the books.
  if ((await sequelsOf(trx, message)).length > 0) return;
  await documentRow(trx, document).update({ voidReason: reason, voidedAt: createdAt });
}
