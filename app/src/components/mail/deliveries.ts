import type { StatusEvent } from '@einvoice/core/api/event';
import type { Invoice } from '@einvoice/core/api/invoice';
import { splitEmails } from '@einvoice/core/invoices/buyer';
import { mailEvents } from '../../queries/mail';

/** What last happened to mail for one address. */
export interface Delivery extends Partial<Pick<StatusEvent, 'at' | 'note'>> {
  address: string;
  state: 'none' | 'requested' | 'sent' | 'deferred' | 'refused';
}

// A request is for all addresses. A refusal's note has one, and then the mail server's code.
const concerns = ({ to, note }: StatusEvent, address: string): boolean =>
  to === 'requested' || (note ?? '').split(/,? /).includes(address);

export function deliveriesOf(invoice: Invoice): Delivery[] {
  const newestFirst = mailEvents(invoice)
    .filter(({ to }) => to !== 'dismissed')
    .reverse();
  return splitEmails(invoice.buyerEmail).map((address) => {
    const { to = 'none', at, note } = newestFirst.find((event) => concerns(event, address)) ?? {};
    return { address, state: to as Delivery['state'], at, note };
  });
}
