import { idempotencyOf, optionalIdempotencyOf } from '../../http/idempotency';
import { waitIfLong } from '../../http/long-replies';
import type { Route, Routes } from '../../http/route';
import { correctionBody, voidBody } from '../../http/shapes';
import { hashedVoid } from '../../idempotency/fingerprint';
import { readInvoice } from '../replies';
import { withAllowances } from '../with-allowances';
import { annulInvoice } from './annul';
import { voidInvoice } from './void';

const correcting =
  (
    correct: typeof voidInvoice,
    readKey: typeof optionalIdempotencyOf,
  ): Route<'voidInvoice'>['handle'] =>
  async (context, request, reply) => {
    const { params, body, caller } = request;
    const invoiceId = params.id.toLowerCase();
    const idempotency = readKey(request, hashedVoid(body));
    await waitIfLong(reply, await context.store.invoices.bytes(invoiceId));
    await correct(context, { ...body, invoiceId, by: caller.name, role: caller.role, idempotency });
    return withAllowances(context.store, reply, await readInvoice(context, invoiceId));
  };

export const correctionRoutes: Routes<'voidInvoice' | 'annulInvoice'> = {
  voidInvoice: {
    summary: 'Void an invoice',
    body: voidBody,
    handle: correcting(voidInvoice, optionalIdempotencyOf),
  },
  annulInvoice: {
    summary: 'Annul an invoice and issue it again',
    body: correctionBody,
    handle: correcting(annulInvoice, idempotencyOf),
  },
};
