import { Readable } from 'node:stream';
import type { Allowance } from '@einvoice/core/api/allowance';
import type { FastifyReply } from 'fastify';
import type { JsonStream } from '../http/route';
import type { Store } from '../store/store';
import { toAllowance } from './replies';

type Whole<Part> = Part & { allowances: Allowance[] };

async function* jsonParts(store: Store, invoice: { id: string }): AsyncIterable<string> {
  yield `${JSON.stringify(invoice).slice(0, -1)},"allowances":[`;
  let separator = '';
  for await (const allowance of store.allowances.each({ invoiceId: invoice.id })) {
    yield separator + JSON.stringify(toAllowance(allowance));
    separator = ',';
  }
  yield ']}';
}

/** The API's whole invoice, ours or an outside one. */
export function withAllowances<Part extends { id: string }>(
  store: Store,
  reply: FastifyReply,
  { invoice, hasAllowances }: { invoice: Part; hasAllowances: boolean },
): Whole<Part> | JsonStream<Whole<Part>> {
  if (!hasAllowances) return { ...invoice, allowances: [] };
  reply.type('application/json; charset=utf-8');
  return Readable.from(jsonParts(store, invoice), { objectMode: false });
}
