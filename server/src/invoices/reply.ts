import { Readable } from 'node:stream';
import type { Invoice } from '@einvoice/core/api/invoice';
import type { FastifyReply } from 'fastify';
import type { Knex } from 'knex';
import type { JsonStream } from '../http/route';
import { eachAllowance } from './allowances';
import type { StoredInvoice } from './queries';

async function* jsonParts(
  db: Knex,
  { allowances, ...invoice }: StoredInvoice,
): AsyncIterable<string> {
  yield `${JSON.stringify(invoice).slice(0, -1)},"allowances":[`;
  let separator = '';
  for await (const allowance of eachAllowance(db, { invoiceId: invoice.id })) {
    yield separator + JSON.stringify(allowance);
    separator = ',';
  }
  yield ']}';
}

/** The API's whole invoice. Its allowances are read as they are sent, since they have no limit. */
export function invoiceReply(
  db: Knex,
  reply: FastifyReply,
  invoice: StoredInvoice,
): Invoice | JsonStream<Invoice> {
  if (invoice.allowances.length === 0) return { ...invoice, allowances: [] };
  reply.type('application/json; charset=utf-8');
  return Readable.from(jsonParts(db, invoice), { objectMode: false });
}
