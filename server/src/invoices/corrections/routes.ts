import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Context } from '../../context';
import { optionalSubmissionOf, submissionOf } from '../../http/idempotency';
import { idParams, reasonBody, type ById } from '../../http/shapes';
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
  api.post<WithReason>('/invoices/:id/void', {
    config: { role: 'cashier' },
    schema: { summary: 'Void an invoice', params: idParams, body: reasonBody },
    handler: (request) => voidInvoice(context, correctionOf(request, optionalSubmissionOf)),
  });

  api.post<WithReason>('/invoices/:id/annul', {
    config: { role: 'admin' },
    schema: { summary: 'Annul an invoice and issue it again', params: idParams, body: reasonBody },
    handler: (request) => annulInvoice(context, correctionOf(request, submissionOf)),
  });
}
