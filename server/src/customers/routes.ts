import type { Customer } from '@einvoice/core/api/customer';
import { acceptCustomer } from '@einvoice/core/customer';
import { joinEmails, MAX_EMAILS, splitEmails } from '@einvoice/core/invoices/buyer';
import Joi from 'joi';
import type { SectionRoutes } from '../http/route';
import { optionalFlag, optionalText, paging, queryText, text } from '../http/shapes';
import type { CustomerRow } from '../store/customers';
import { mapPage } from '../store/paging';

const toCustomer = (row: CustomerRow): Customer => ({
  taxId: row.taxId,
  name: row.name,
  emails: splitEmails(row.emails),
  address: row.address,
  pricesIncludeTax: row.pricesIncludeTax,
  correctedAt: row.correctedAt,
});

export const customerRoutes: SectionRoutes<'Customers'> = {
  listCustomers: {
    summary: 'Find business buyers by tax ID or name',
    query: { ...paging, q: queryText },
    handle: async ({ store }, { query }) => mapPage(await store.customers.page(query), toCustomer),
  },

  saveCustomer: {
    summary: 'Add or correct a customer',
    body: {
      taxId: text,
      name: optionalText,
      emails: Joi.array().items(text).max(MAX_EMAILS).allow(null),
      address: optionalText,
      pricesIncludeTax: optionalFlag,
      correctedAt: optionalText,
    },
    example: { name: '範例設計有限公司', emails: ['accounts@example.com'] },
    async handle({ store, clock }, { params, body }) {
      const customer = {
        ...acceptCustomer(params.taxId, body),
        correctedAt: clock().toISOString(),
      };
      await store.customers.save({ ...customer, emails: joinEmails(customer.emails) || null });
      return customer;
    },
  },

  deleteCustomer: {
    summary: 'Forget a customer. Its invoices stay',
    handle: ({ store }, { params }) => store.customers.delete(params.taxId),
  },
};
