import type { Invoice } from '@einvoice/core/api/invoice';
import { rulesForRevising } from '@einvoice/core/invoices/delivery';
import { invalidInput, Refusal } from '@einvoice/core/refusal';
import type { FastifyReply } from 'fastify';
import Joi from 'joi';
import type { Context } from '../../context';
import { featuresOf } from '../../features';
import { idempotencyKeyOf, idempotencyOf, optionalIdempotencyOf } from '../../http/idempotency';
import { waitIfLong } from '../../http/long-replies';
import type { JsonStream, Routes } from '../../http/route';
import { correctionBody, paging, voidBody } from '../../http/shapes';
import { hashedAnnulment, hashedVoid } from '../../idempotency/fingerprint';
import { mapPage } from '../../store/paging';
import { acceptRequest } from '../issuing/accept';
import { readInvoice } from '../replies';
import { invoiceBody, limitLinesOf } from '../shapes';
import { withAllowances } from '../with-allowances';
import { annulInvoice } from './annul';
import { toVersion } from './versions';
import { voidInvoice } from './void';

/** Makes the change, and answers with the invoice as it then stands. */
async function changing(
  context: Context,
  id: string,
  reply: FastifyReply,
  change: (invoiceId: string) => Promise<void>,
): Promise<Invoice | JsonStream<Invoice>> {
  const invoiceId = id.toLowerCase();
  await waitIfLong(reply, await context.store.invoices.bytes(invoiceId));
  await change(invoiceId);
  return withAllowances(context.store, reply, await readInvoice(context, invoiceId));
}

/** The rules name a sale's fields as if the sale were the whole request. */
function blameCorrected(error: unknown): never {
  const errors = error instanceof Refusal && error.extras.errors;
  if (!errors || errors[0]?.field === 'reason') throw error;
  throw invalidInput(errors.map((each) => ({ ...each, field: `corrected.${each.field}` })));
}

export const correctionRoutes: Routes<'voidInvoice' | 'annulInvoice' | 'listInvoiceVersions'> = {
  voidInvoice: {
    summary: 'Void an invoice',
    body: voidBody,
    handle(context, request, reply) {
      const { params, body, caller } = request;
      const idempotency = optionalIdempotencyOf(request, hashedVoid(body));
      return changing(context, params.id, reply, (invoiceId) =>
        voidInvoice(context, {
          ...body,
          invoiceId,
          by: caller.name,
          role: caller.role,
          idempotency,
        }),
      );
    },
  },

  annulInvoice: {
    summary: 'Annul an invoice and issue it again, as it is or corrected',
    body: { ...correctionBody, corrected: Joi.object(invoiceBody).allow(null) },
    options: { preValidation: limitLinesOf('corrected') },
    handle(context, request, reply) {
      const { params, body, caller } = request;
      const key = idempotencyKeyOf(request);
      return changing(context, params.id, reply, async (invoiceId) => {
        const { reason } = body;
        const invoice = await context.store.invoices.getHead(invoiceId);
        const rules = rulesForRevising(invoice, featuresOf(context.settings));
        const corrected = body.corrected
          ? await acceptRequest(context, body.corrected, key, rules)
          : undefined;
        const idempotency = idempotencyOf(request, hashedAnnulment(reason, corrected));
        const { name: by, role } = caller;
        await annulInvoice(context, { invoiceId, reason, corrected, by, role, idempotency });
      }).catch(blameCorrected);
    },
  },

  listInvoiceVersions: {
    summary: 'List what an invoice said before each correction',
    query: paging,
    async handle({ store }, { params, query }, reply) {
      const { id: invoiceId } = await store.invoices.getHead(params.id);
      const waitFor = (bytes: number): Promise<void> => waitIfLong(reply, bytes);
      return mapPage(await store.invoiceVersions.page({ invoiceId }, query, waitFor), toVersion);
    },
  },
};
