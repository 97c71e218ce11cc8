import { optionalSubmissionOf, submissionOf } from '../../http/idempotency';
import { waitIfLong } from '../../http/long-replies';
import type { Route, Routes } from '../../http/route';
import { correctionBody } from '../../http/shapes';
import { invoiceBytes } from '../queries';
import { invoiceReply } from '../reply';
import { annulInvoice } from './annul';
import { voidInvoice, type Correction } from './void';

type CorrectionId = 'voidInvoice' | 'annulInvoice';

const correctionRoute = (
  summary: string,
  correct: typeof voidInvoice,
  readKey: typeof optionalSubmissionOf,
): Route<CorrectionId> => ({
  summary,
  body: correctionBody,
  async handle(context, request, reply) {
    const correction: Correction = {
      invoiceId: request.params.id.toLowerCase(),
      reason: request.body.reason,
      by: request.caller.name,
      submission: readKey(request, request.body),
    };
    await waitIfLong(reply, await invoiceBytes(context.db, correction.invoiceId));
    return invoiceReply(context.db, reply, await correct(context, correction));
  },
});

export const correctionRoutes: Routes<CorrectionId> = {
  voidInvoice: correctionRoute('Void an invoice', voidInvoice, optionalSubmissionOf),
  annulInvoice: correctionRoute('Annul an invoice and issue it again', annulInvoice, submissionOf),
};
