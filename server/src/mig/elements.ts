import type { InvoiceSummary } from '@einvoice/core/api/invoice';
import type { Seller } from '@einvoice/core/api/terms';
import { taiwanDate, type Instant } from '@einvoice/core/time';

export const GENERAL_TAX = '07';
export const TAX_TYPE_CODES = { taxable: 1, zero: 2, exempt: 3, mixed: 9 } as const;

const CONSUMER = '0000000000';

export const migDate = (at: Instant): string => taiwanDate(at).replaceAll('-', '');

export const sequenceNumber = (seq: number): string => String(seq).padStart(3, '0');

export const buyerId = (invoice: InvoiceSummary): string => invoice.buyerTaxId ?? CONSUMER;

/** The buyer's name may not be empty, so the tax ID or the random code stands in for it. */
export const parties = (seller: Seller, invoice: InvoiceSummary): object => ({
  Seller: { Identifier: seller.taxId, Name: seller.name, Address: seller.address },
  Buyer: {
    Identifier: buyerId(invoice),
    Name: invoice.buyerName ?? invoice.buyerTaxId ?? invoice.randomCode,
    // A consumer's address is only for posting the proof, and is not the platform's business.
    Address: (invoice.buyerTaxId && invoice.buyerAddress) ?? undefined,
  },
});
