import type { Seller } from '@einvoice/core/api/terms';
import type { InvoiceHeading } from '@einvoice/core/invoices/heading';
import { taiwanDate, type Instant } from '@einvoice/core/time';

export const GENERAL_TAX = '07';
export const TAX_TYPE_CODES = { taxable: 1, zero: 2, exempt: 3, mixed: 9 } as const;

const CONSUMER = '0000000000';

export const migDate = (at: Instant): string => taiwanDate(at).replaceAll('-', '');

export const sequenceNumber = (seq: number): string => String(seq).padStart(3, '0');

export const buyerId = (invoice: InvoiceHeading): string => invoice.buyerTaxId ?? CONSUMER;

/** The buyer's name may not be empty, so the tax ID, the random code or the word for a consumer stands in. */
export const parties = (seller: Seller, invoice: InvoiceHeading): object => ({
  Seller: { Identifier: seller.taxId, Name: seller.name, Address: seller.address },
  Buyer: {
    Identifier: buyerId(invoice),
    Name: invoice.buyerName ?? invoice.buyerTaxId ?? invoice.randomCode ?? '消費者',
    // A consumer's address is only for posting the proof, and is not the platform's business.
    Address: (invoice.buyerTaxId && invoice.buyerAddress) ?? undefined,
  },
});
