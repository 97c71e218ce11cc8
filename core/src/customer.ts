import type { CustomerDetails, CustomerRequest } from './api/customer';
import { FieldErrors } from './field-errors';
import { joinEmails, readBuyer, splitEmails } from './invoices/buyer';
import { invalidInput } from './refusal';

const FIELD_NAMES: Record<string, keyof CustomerDetails> = {
  buyerTaxId: 'taxId',
  buyerName: 'name',
  buyerEmail: 'emails',
  buyerAddress: 'address',
};

/** Holds a customer to the rules for an invoice's buyer, or refuses it. */
export function acceptCustomer(taxId: string, request: CustomerRequest): CustomerDetails {
  const errors = new FieldErrors();
  const buyer = readBuyer(
    {
      type: 'B2B',
      buyerTaxId: taxId,
      buyerName: request.name,
      buyerEmail: joinEmails(request.emails ?? []),
      buyerAddress: request.address,
    },
    errors,
  );
  if ((request.taxId ?? taxId) !== taxId) {
    errors.add(
      'taxId',
      'not_allowed',
      'Cannot be changed. Add the other customer, and delete this one.',
    );
  }
  if (!buyer.buyerTaxId || errors.list.length > 0) {
    throw invalidInput(
      errors.list.map((error) => ({ ...error, field: FIELD_NAMES[error.field] ?? error.field })),
    );
  }
  return {
    taxId: buyer.buyerTaxId,
    name: buyer.buyerName,
    emails: splitEmails(buyer.buyerEmail),
    address: buyer.buyerAddress,
    pricesIncludeTax: request.pricesIncludeTax ?? false,
  };
}
