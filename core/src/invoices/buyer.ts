import type { InvoiceRequest, Sale } from '../api/invoice';
import type { FieldErrors } from '../field-errors';
import { hasTaxIdShape, isTaxId } from '../tax-id';
import { tidyCode } from '../text';

// One bare address: nothing that a mail header would read as a name or a second recipient.
const EMAIL = /^[\w.!#$%&'*+/=?^`{|}~-]{1,64}@[a-z\d-]{1,63}(\.[a-z\d-]{1,63}){1,4}$/i;

type Buyer = Pick<Sale, 'buyerTaxId' | 'buyerName' | 'buyerEmail'>;

export function readBuyer(request: InvoiceRequest, errors: FieldErrors): Buyer {
  const buyerTaxId = tidyCode(request.buyerTaxId ?? '') || null;
  if (request.type === 'B2B') checkTaxId(buyerTaxId, errors);
  else if (buyerTaxId) errors.add('buyerTaxId', 'not_allowed', 'A tax ID needs type "B2B".');

  const buyerName = errors.optionalText('buyerName', request.buyerName, 60);
  if (buyerName && /^0{1,4}$/.test(buyerName)) {
    errors.add('buyerName', 'invalid_format', 'The platform refuses a name of zeros only.');
  }

  const buyerEmail = request.buyerEmail?.trim() || null;
  if (buyerEmail && !EMAIL.test(buyerEmail)) {
    errors.add('buyerEmail', 'invalid_format', 'Must be one e-mail address.');
  }
  return { buyerTaxId, buyerName, buyerEmail };
}

function checkTaxId(taxId: string | null, errors: FieldErrors): void {
  if (!taxId) errors.add('buyerTaxId', 'required', 'Is required for a business buyer.');
  else if (!hasTaxIdShape(taxId)) errors.add('buyerTaxId', 'invalid_format', 'Must be 8 digits.');
  else if (!isTaxId(taxId)) errors.add('buyerTaxId', 'invalid_checksum', 'Fails the checksum.');
}
