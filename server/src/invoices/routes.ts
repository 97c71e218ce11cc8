import { acceptSale } from '@einvoice/core/invoices/sale';
import { taiwanDate } from '@einvoice/core/time';
import { submissionOf } from '../http/idempotency';
import { waitIfLong } from '../http/long-replies';
import type { SectionRoutes } from '../http/route';
import { date, queryText } from '../http/shapes';
import { correctionRoutes } from './corrections/routes';
import { verifyCodes } from './issuing/code-check';
import type { createIssuer } from './issuing/issue';
import { listInvoices } from './listing/list';
import { getInvoice, invoiceBytes } from './queries';
import { invoiceReply } from './reply';
import { invoiceBody, invoiceQuery, limitLines } from './shapes';
import { soldItems } from './sold-items';
import { takingsOf } from './tallies';

export const invoiceRoutes = (
  issue: ReturnType<typeof createIssuer>,
): SectionRoutes<'Invoices'> => ({
  issueInvoice: {
    summary: 'Issue an invoice',
    body: invoiceBody,
    example: { type: 'B2C', items: [{ description: '拿鐵', quantity: 1, unitPrice: 105 }] },
    options: { preValidation: limitLines },
    async handle(context, request, reply) {
      const { sale, warnings } = acceptSale(request.body, context.settings);
      const order = { sale, warnings, submission: submissionOf(request, sale) };
      const { invoice, replayed } = await issue(await verifyCodes(context, order));
      if (replayed) reply.status(200);
      return invoiceReply(context.db, reply, invoice);
    },
  },

  listInvoices: {
    summary: 'List and search invoices',
    query: invoiceQuery,
    handle: ({ db }, { query, caller }) => listInvoices(db, query, caller.name),
  },

  getInvoice: {
    summary: 'Get an invoice with its lines and history',
    async handle({ db }, { params }, reply) {
      await waitIfLong(reply, await invoiceBytes(db, params.id));
      return invoiceReply(db, reply, await getInvoice(db, params.id));
    },
  },

  getTakings: {
    summary: "Get a day's count and total, by till",
    query: { date },
    handle: ({ db, clock }, { query }) => takingsOf(db, query.date ?? taiwanDate(clock())),
  },

  listSoldItems: {
    summary: 'Suggest items sold before',
    query: { q: queryText },
    handle: ({ db }, { query }) => soldItems(db, query.q),
  },

  ...correctionRoutes,
});
