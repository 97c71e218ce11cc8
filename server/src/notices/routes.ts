import { splitEmails } from '@einvoice/core/invoices/buyer';
import { optionalIdempotencyOf } from '../http/idempotency';
import type { Routes } from '../http/route';
import { optionalText } from '../http/shapes';
import { dismissRefusal, requestMail } from './buyers/requests';

export const mailRoutes: Routes<'mailInvoice' | 'dismissMailRefusal'> = {
  mailInvoice: {
    summary: "Send an invoice's mail again",
    body: { to: optionalText },
    example: {},
    handle(context, request) {
      const { params, body, caller } = request;
      return requestMail(context, {
        ...body,
        invoiceId: params.id,
        by: caller.name,
        idempotency: optionalIdempotencyOf(request, { to: splitEmails(body.to) }),
      });
    },
  },
  dismissMailRefusal: {
    summary: "Give up on an invoice's refused mail",
    handle: (context, { params, caller }) => dismissRefusal(context, params.id, caller.name),
  },
};
