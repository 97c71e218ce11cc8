import type { Invoice } from '../api/invoice';
import { invalidField, Refusal } from '../refusal';

/** Checks the invoice that a sale names in `replaces`. */
export function checkReplaceable(original?: Pick<Invoice, 'status' | 'replacement'>): void {
  if (original?.status !== 'voided') {
    throw invalidField('replaces', 'not_allowed', 'Must be the id of a voided invoice.');
  }
  if (original.replacement) {
    const { id: invoiceId, number: invoiceNumber } = original.replacement;
    const detail = `That invoice has been issued again already, as ${invoiceNumber}.`;
    throw new Refusal('already_replaced', detail, { invoiceId, invoiceNumber });
  }
}
