import {
  REFUND_KINDS,
  type AllowanceQuery,
  type AllowanceRequest,
} from '@einvoice/core/api/allowance';
import { FieldErrors } from '@einvoice/core/field-errors';
import { MAX_LINES } from '@einvoice/core/invoices/lines';
import { readDecimal } from '@einvoice/core/money';
import type { FastifyInstance, FastifyReply } from 'fastify';
import Joi from 'joi';
import type { Context } from '../context';
import { optionalSubmissionOf, submissionOf } from '../http/idempotency';
import { waitIfLong } from '../http/long-replies';
import { decimal, idParams, pagedQuery, period, reasonBody, type ById } from '../http/shapes';
import { getAllowance, getAllowanceHead, listAllowances } from '../invoices/allowances';
import { invoiceBytes } from '../invoices/queries';
import { limitLines } from '../invoices/shapes';
import { giveAllowance, voidAllowance } from './allowances';

const item = Joi.object({
  seq: Joi.number().required(),
  kind: Joi.string()
    .valid(...REFUND_KINDS)
    .allow(null),
  quantity: decimal.allow(null),
  amount: Joi.number().required(),
});

const allowanceBody = Joi.object({ items: Joi.array().items(item).max(MAX_LINES).required() });

/** So that a retry which writes a quantity as "2.0" rather than 2 is the same request. */
const tidied = ({ items }: AllowanceRequest): unknown =>
  items.map(({ seq, quantity, amount, kind }) => [
    seq,
    readDecimal('quantity', quantity ?? '', new FieldErrors())?.toFixed() ?? quantity ?? null,
    amount,
    // Without a kind, the fingerprint is the one that version 0.1.0 stored.
    ...(kind ? [kind] : []),
  ]);

export function allowanceRoutes(api: FastifyInstance, context: Context): void {
  const { db } = context;
  const waitForAllowance = async (reply: FastifyReply, id: string): Promise<void> =>
    waitIfLong(reply, (await getAllowanceHead(db, id)).itemsBytes);

  api.post<ById & { Body: AllowanceRequest }>('/invoices/:id/allowances', {
    config: { role: 'cashier' },
    schema: { summary: 'Refund lines of an invoice', params: idParams, body: allowanceBody },
    preValidation: limitLines,
    handler: async (request, reply) => {
      const { params, body } = request;
      const submission = submissionOf(request, tidied(body));
      await waitIfLong(reply, await invoiceBytes(db, params.id));
      const { allowance, replayed } = await giveAllowance(context, params.id, body, submission);
      reply.status(replayed ? 200 : 201);
      return allowance;
    },
  });

  api.get<{ Querystring: AllowanceQuery }>('/allowances', {
    config: { role: 'readonly' },
    schema: { summary: 'List allowances', querystring: pagedQuery({ period }) },
    handler: ({ query: { period, ...paging } }, reply) =>
      listAllowances(db, period ? { period } : {}, paging, (bytes) => waitIfLong(reply, bytes)),
  });

  api.get<ById>('/allowances/:id', {
    config: { role: 'readonly' },
    schema: { summary: 'Get an allowance', params: idParams },
    handler: async ({ params }, reply) => {
      await waitForAllowance(reply, params.id);
      return getAllowance(db, params.id);
    },
  });

  api.post<ById & { Body: { reason: string } }>('/allowances/:id/void', {
    config: { role: 'cashier' },
    schema: { summary: 'Void an allowance', params: idParams, body: reasonBody },
    handler: async (request, reply) => {
      const { params, body, caller } = request;
      const submission = optionalSubmissionOf(request, body);
      await waitForAllowance(reply, params.id);
      return voidAllowance(
        context,
        params.id,
        { ...body, by: caller.name, role: caller.role },
        submission,
      );
    },
  });
}
