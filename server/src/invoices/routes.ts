import { suggestionsFrom } from '@einvoice/core/products/suggestions';
import { idempotencyKeyOf } from '../http/idempotency';
import { waitIfLong } from '../http/long-replies';
import type { SectionRoutes } from '../http/route';
import { paging, queryText } from '../http/shapes';
import { asSeenBy } from './buyer-link';
import { correctionRoutes } from './corrections/routes';
import { acceptRequest } from './issuing/accept';
import { issueInvoice } from './issuing/issue';
import { listInvoices } from './list';
import { readInvoice } from './replies';
import { invoiceQuery, issueBody, limitLines } from './shapes';
import { withAllowances } from './with-allowances';

export const invoiceRoutes: SectionRoutes<'Invoices'> = {
  issueInvoice: {
    summary: 'Issue an invoice',
    body: issueBody,
    example: { type: 'B2C', items: [{ description: '拿鐵', quantity: 1, unitPrice: 105 }] },
    options: { preValidation: limitLines },
    async handle(context, request, reply) {
      const key = idempotencyKeyOf(request);
      const accepted = await acceptRequest(context, request.body, key);
      const replaces = request.body.replaces?.toLowerCase();
      const issued = await issueInvoice(context, { ...accepted, ...key, replaces });
      if (issued.replayed) reply.status(200);
      return withAllowances(context.store, reply, issued);
    },
  },

  listInvoices: {
    summary: 'List and search invoices',
    query: invoiceQuery,
    handle: (context, { query, caller }) => listInvoices(context, query, caller),
  },

  getInvoice: {
    summary: 'Get an invoice with its lines and history',
    async handle(context, { params, caller }, reply) {
      const { store } = context;
      await waitIfLong(reply, await store.invoices.bytes(params.id));
      const read = await readInvoice(context, params.id);
      return withAllowances(store, reply, {
        ...read,
        invoice: asSeenBy(caller.role, read.invoice),
      });
    },
  },

  listSoldItems: {
    summary: 'Suggest items sold before',
    query: { q: queryText, limit: paging.limit },
    handle: async ({ store }, { query: { q = '', limit = 20 } }) => ({
      items: suggestionsFrom(await store.invoices.soldItems(q.trim())).slice(0, limit),
      nextCursor: null,
    }),
  },

  ...correctionRoutes,
};
