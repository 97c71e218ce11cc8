import { joinEmails, splitEmails } from '@einvoice/core/invoices/buyer';
import type { InvoiceRow } from '../../store/invoices/columns';
import { asOf } from '../../store/invoices/versions';
import type { Store } from '../../store/store';
import { mayHaveLink } from './correction';
import type { BuyerNotice } from './notices';
import { isAmong } from './outcome';

/**
 * The version that the notice's correction replaced, addressed only to those who may have been told of
 * it and will hear nothing of the new one.
 */
export async function asFormerBuyerKnewIt(
  store: Store,
  invoice: InvoiceRow,
  { position }: BuyerNotice,
): Promise<InvoiceRow> {
  const history = await store.events.of(invoice.id);
  const corrections = history.filter(({ to }) => to === 'corrected');
  const version = corrections.findIndex((event) => event.position === position) + 1;
  const replaced = asOf(invoice, await store.invoiceVersions.get(invoice.id, version));
  const dropped = splitEmails(replaced.buyerEmail).filter(
    (address) =>
      !isAmong(splitEmails(invoice.buyerEmail), address) && mayHaveLink(history, address),
  );
  return { ...replaced, buyerEmail: joinEmails(dropped) };
}
