import { uploadDueAt } from '@einvoice/core/deadline';
import { checkReason } from '@einvoice/core/invoices/voiding';
import { invalidField } from '@einvoice/core/refusal';
import { latest } from '@einvoice/core/time';
import { isDuplicate } from '@einvoice/core/transmission/error-advice';
import { isIssue } from '@einvoice/core/transmission/message-kinds';
import type { Clock, Context } from '../context';
import { invoiceOf, readDocument, updateDocument } from '../outbox/documents';
import type { MessageRow } from '../store/messages/messages';
import { detailsOf } from '../store/sellers';
import type { Transaction } from '../store/store';
import { correctionTime } from '../tracks/clock-check';

/**
 * Mends a locked void or annulment before it is resent, since it may have failed for its own words.
 * A time that a wrong clock put before its document, or in the future, is moved to the nearest that
 * is possible. Any other message is left as it is.
 */
async function restateCancellation(
  trx: Transaction,
  message: MessageRow,
  clock: Clock,
  newReason?: string,
): Promise<void> {
  const { id, invoiceId, allowanceId, versionId, content } = message;
  if (!invoiceId || !content || !('reason' in content)) {
    if (newReason === undefined) return;
    throw invalidField('reason', 'not_allowed', 'Only a void or an annulment has a reason.');
  }
  if (newReason !== undefined) checkReason(newReason);
  const reason = newReason ?? content.reason;

  const document = { invoiceId, allowanceId };
  const { issuedAt } = await readDocument(trx, document);
  const { type } = await invoiceOf(trx, { ...document, versionId });
  // A right time seems to lie ahead too, if it is the clock that has been set back since.
  const isAhead = new Date(message.createdAt) > clock();
  const createdAt = latest(
    issuedAt,
    isAhead ? await correctionTime(trx, clock) : message.createdAt,
  ).toISOString();
  const dueAt = uploadDueAt(type, createdAt).toISOString();
  await trx.messages.update([{ id, content: { reason }, createdAt, dueAt }]);

  // A later message means an annulment, which has taken this void out of the books.
  if ((await trx.messages.after(message)).length > 0) return;
  await updateDocument(trx, document, { voidReason: reason, voidedAt: createdAt });
}

/** Readies locked messages for resending. */
export async function restate(
  context: Context,
  trx: Transaction,
  messages: MessageRow[],
  newReason?: string,
): Promise<void> {
  for (const message of messages) await restateCancellation(trx, message, context.clock, newReason);

  // An invoice or an allowance may have failed for the seller's name or address, so it takes today's.
  // One that the platform may have already stays as it was sent.
  const issues = messages.filter(
    ({ type, state, rejectCode }) =>
      isIssue(type) && state === 'failed' && !isDuplicate(rejectCode),
  );
  const ids = issues.flatMap(({ invoiceId, allowanceId }) => allowanceId ?? invoiceId ?? []);
  await trx.invoices.restateSeller(ids, detailsOf(context.seller));
  await trx.allowances.restateSeller(ids, detailsOf(context.seller));
}
