import type { InvoiceQuery, InvoiceRequest } from '@einvoice/core/api/invoice';
import { acceptSale } from '@einvoice/core/invoices/sale';
import { taiwanDate } from '@einvoice/core/time';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { submissionOf } from '../http/idempotency';
import { waitIfLong } from '../http/long-replies';
import { date, idParams, query, queryText, type ById } from '../http/shapes';
import { verifyCodes } from './issuing/code-check';
import { createIssuer } from './issuing/issue';
import { listInvoices } from './listing/list';
import { getInvoice, invoiceBytes } from './queries';
import { invoiceReply } from './reply';
import { invoiceBody, invoiceQuery, limitLines } from './shapes';
import { soldItems } from './sold-items';
import { takingsOf } from './tallies';

export function invoiceRoutes(api: FastifyInstance, context: Context): void {
  const { db, clock, settings } = context;
  const issue = createIssuer(context);

  api.post<{ Body: InvoiceRequest }>('/invoices', {
    config: { role: 'cashier' },
    schema: { summary: 'Issue an invoice', body: invoiceBody },
    preValidation: limitLines,
    handler: async (request, reply) => {
      const { sale, warnings } = acceptSale(request.body, settings);
      const order = { sale, warnings, submission: submissionOf(request, sale) };
      const { invoice, replayed } = await issue(await verifyCodes(context, order));
      reply.status(replayed ? 200 : 201);
      return invoiceReply(db, reply, invoice);
    },
  });

  api.get<{ Querystring: InvoiceQuery }>('/invoices', {
    config: { role: 'readonly' },
    schema: { summary: 'List and search invoices', querystring: invoiceQuery },
    handler: (request) => listInvoices(db, request.query, request.caller.name),
  });

  api.get<ById>('/invoices/:id', {
    config: { role: 'readonly' },
    schema: { summary: 'Get an invoice with its lines and history', params: idParams },
    handler: async ({ params }, reply) => {
      await waitIfLong(reply, await invoiceBytes(db, params.id));
      return invoiceReply(db, reply, await getInvoice(db, params.id));
    },
  });

  api.get<{ Querystring: { date?: string } }>('/takings', {
    config: { role: 'readonly' },
    schema: { summary: "Get a day's count and total, by till", querystring: query({ date }) },
    handler: (request) => takingsOf(db, request.query.date ?? taiwanDate(clock())),
  });

  api.get<{ Querystring: { q?: string } }>('/items', {
    config: { role: 'readonly' },
    schema: { summary: 'Suggest items sold before', querystring: query({ q: queryText }) },
    handler: (request) => soldItems(db, request.query.q),
  });
}
