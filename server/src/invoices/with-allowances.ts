import { Readable } from 'node:stream';
import type { Invoice } from '@einvoice/core/api/invoice';
import type { FastifyReply } from 'fastify';
import type { JsonStream } from '../http/route';
import type { Store } from '../store/store';
import { toAllowance, type InvoiceReply } from './replies';

async function* jsonParts(store: Store, invoice: InvoiceReply['invoice']): AsyncIterable<string> {
  yield `${JSON.stringify(invoice).slice(0, -1)},"allowances":[`;
  let separator = '';
  for await (const allowance of store.allowances.each({ invoiceId: invoice.id })) {
    yield separator + JSON.stringify(toAllowance(allowance));
    separator = ',';
  }
  yield ']}';
}

/** The API's whole invoice. */
export function withAllowances(
  store: Store,
  reply: FastifyReply,
  { invoice, hasAllowances }: InvoiceReply,
): Invoice | JsonStream<Invoice> {
  if (!hasAllowances) return { ...invoice, allowances: [] };
  reply.type('application/json; charset=utf-8');
  return Readable.from(jsonParts(store, invoice), { objectMode: false });
}
