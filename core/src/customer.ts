import type { Customer, CustomerDetails, CustomerRequest } from './api/customer';
import type { Sale } from './api/invoice';
import type { Product } from './api/product';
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

/**
 * The customer as a business invoice leaves it. The database's trigger `note_customer` does the same
 * within the sale's own statement, and a test holds the two together.
 */
export function customerAfter(
  known: Customer | undefined,
  sale: Sale & { buyerTaxId: string },
  menu: Pick<Product, 'name' | 'price'>[],
): Customer {
  // A sale at the menu's prices includes tax whoever buys, so it says nothing of the customer's basis.
  const isAtMenuPrices = sale.items.some(({ description, unitPrice }) =>
    menu.some(({ name, price }) => name === description && price === Number(unitPrice)),
  );
  return {
    taxId: sale.buyerTaxId,
    name: sale.buyerName ?? known?.name ?? null,
    emails: sale.buyerEmail ? splitEmails(sale.buyerEmail) : (known?.emails ?? []),
    address: sale.buyerAddress ?? known?.address ?? null,
    pricesIncludeTax:
      sale.pricesIncludeTax && (!known || known.pricesIncludeTax || !isAtMenuPrices),
    correctedAt: known?.correctedAt ?? null,
  };
}
