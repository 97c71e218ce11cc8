import { copiesOf, waitingChanges } from '@einvoice/core/transmission/chain';
import type { MessageRow } from '../store/messages/messages';
import type { Transaction } from '../store/store';

type Link = MessageRow & { invoiceId: string };

/**
 * Works out afresh all that follows from the states of these invoices' messages: which ones wait,
 * and the copies on the invoices and their allowances. The caller has locked the invoices.
 */
export async function refresh(trx: Transaction, invoiceIds: string[]): Promise<void> {
  const messages = (await trx.messages.about(invoiceIds)) as Link[];
  const chains = [...Map.groupBy(messages, ({ invoiceId }) => invoiceId).values()];
  await trx.messages.update(chains.flatMap(waitingChanges));
  await trx.invoices.copyTransmission(copiesOf(messages.filter(({ allowanceId }) => !allowanceId)));
  await trx.allowances.copyTransmission(
    copiesOf(messages.filter(({ allowanceId }) => allowanceId)),
  );
}
