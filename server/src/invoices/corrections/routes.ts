import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../../context';
import { optionalSubmissionOf, submissionOf } from '../../http/idempotency';
import { waitIfLong } from '../../http/long-replies';
import { idParams, reasonBody, type ById } from '../../http/shapes';
import { invoiceBytes } from '../queries';
import { invoiceReply } from '../reply';
import { annulInvoice } from './annul';
import { voidInvoice, type Correction } from './void';

type WithReason = ById & { Body: { reason: string } };

const correctionOf = (
  request: FastifyRequest<WithReason>,
  readKey: typeof optionalSubmissionOf,
): Correction => ({
  invoiceId: request.params.id.toLowerCase(),
  reason: request.body.reason,
  by: request.caller.name,
  submission: readKey(request, request.body),
});

export function correctionRoutes(api: FastifyInstance, context: Context): void {
  const { db } = context;
  const handlerOf =
    (correct: typeof voidInvoice, readKey: typeof optionalSubmissionOf) =>
    async (request: FastifyRequest<WithReason>, reply: FastifyReply): Promise<unknown> => {
      const correction = correctionOf(request, readKey);
      await waitIfLong(reply, await invoiceBytes(db, correction.invoiceId));
      return invoiceReply(db, reply, await correct(context, correction));
    };

  api.post<WithReason>('/invoices/:id/void', {
    config: { role: 'cashier' },
    schema: { summary: 'Void an invoice', params: idParams, body: reasonBody },
    handler: handlerOf(voidInvoice, optionalSubmissionOf),
  });

  api.post<WithReason>('/invoices/:id/annul', {
    config: { role: 'admin' },
    schema: { summary: 'Annul an invoice and issue it again', params: idParams, body: reasonBody },
    handler: handlerOf(annulInvoice, submissionOf),
  });
}
