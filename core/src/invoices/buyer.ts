import type { InvoiceRequest, Sale } from '../api/invoice';
import type { FieldErrors } from '../field-errors';
import { hasTaxIdShape, isTaxId } from '../tax-id';
import { tidyCode } from '../text';

// One bare address: nothing that a mail header would read as a name or a second recipient.
const EMAIL = /^[\w.!#$%&'*+/=?^`{|}~-]{1,64}@[a-z\d-]{1,63}(\.[a-z\d-]{1,63}){1,4}$/i;

/** A business often wants its invoices sent to its accounts department too. */
export const MAX_EMAILS = 5;

type Buyer = Pick<Sale, 'buyerTaxId' | 'buyerName' | 'buyerEmail' | 'buyerAddress'>;

export const splitEmails = (text: string | null | undefined): string[] =>
  (text ?? '').split(/[,;，；、]/).flatMap((part) => part.trim() || []);

export const joinEmails = (emails: string[]): string => emails.join(', ');

export function readBuyer(
  request: Pick<InvoiceRequest, 'type' | keyof Buyer>,
  errors: FieldErrors,
): Buyer {
  const isBusiness = request.type === 'B2B';
  const buyerTaxId = tidyCode(request.buyerTaxId ?? '') || null;
  if (isBusiness) checkTaxId(buyerTaxId, errors);
  else if (buyerTaxId) errors.add('buyerTaxId', 'not_allowed', 'A tax ID needs type "B2B".');

  const buyerName = errors.optionalText('buyerName', request.buyerName, 60);
  if (buyerName && /^0{1,4}$/.test(buyerName)) {
    errors.add('buyerName', 'invalid_format', 'The platform refuses a name of zeros only.');
  }

  const emails = splitEmails(request.buyerEmail);
  if (emails.length > (isBusiness ? MAX_EMAILS : 1) || !emails.every((each) => EMAIL.test(each))) {
    const more = isBusiness ? `, or up to ${MAX_EMAILS} with commas between them` : '';
    errors.add('buyerEmail', 'invalid_format', `Must be one e-mail address${more}.`);
  }
  const buyerAddress = errors.optionalText('buyerAddress', request.buyerAddress, 100);
  return { buyerTaxId, buyerName, buyerEmail: joinEmails(emails) || null, buyerAddress };
}

function checkTaxId(taxId: string | null, errors: FieldErrors): void {
  if (!taxId) errors.add('buyerTaxId', 'required', 'Is required for a business buyer.');
  else if (!hasTaxIdShape(taxId)) errors.add('buyerTaxId', 'invalid_format', 'Must be 8 digits.');
  else if (!isTaxId(taxId)) errors.add('buyerTaxId', 'invalid_checksum', 'Fails the checksum.');
}
