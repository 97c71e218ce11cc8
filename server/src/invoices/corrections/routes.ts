import { idempotencyOf, optionalIdempotencyOf } from '../../http/idempotency';
import { waitIfLong } from '../../http/long-replies';
import type { Route, Routes } from '../../http/route';
import { correctionBody } from '../../http/shapes';
import { readInvoice } from '../replies';
import { withAllowances } from '../with-allowances';
import { annulInvoice } from './annul';
import { voidInvoice, type Correction } from './void';

type CorrectionId = 'voidInvoice' | 'annulInvoice';

const correctionRoute = (
  summary: string,
  correct: typeof voidInvoice,
  readKey: typeof optionalIdempotencyOf,
): Route<CorrectionId> => ({
  summary,
  body: correctionBody,
  async handle(context, request, reply) {
    const correction: Correction = {
      invoiceId: request.params.id.toLowerCase(),
      reason: request.body.reason,
      by: request.caller.name,
      role: request.caller.role,
      idempotency: readKey(request, request.body),
    };
    await waitIfLong(reply, await context.store.invoices.bytes(correction.invoiceId));
    await correct(context, correction);
    return withAllowances(
      context.store,
      reply,
      await readInvoice(context.store, correction.invoiceId),
    );
  },
});

export const correctionRoutes: Routes<CorrectionId> = {
  voidInvoice: correctionRoute('Void an invoice', voidInvoice, optionalIdempotencyOf),
  annulInvoice: correctionRoute('Annul an invoice and issue it again', annulInvoice, idempotencyOf),
};
