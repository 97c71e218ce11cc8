import type { Allowance, AllowanceQuery, AllowanceRequest } from '@einvoice/core/api/allowance';
import { Faults } from '@einvoice/core/faults';
import { MAX_LINES } from '@einvoice/core/invoices/lines';
import { readDecimal } from '@einvoice/core/money';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import type { Context } from '../context';
import { readPage } from '../db/paging';
import { optionalSubmissionOf, submissionOf } from '../http/idempotency';
import { decimal, idParams, pagedQuery, period, reasonBody, type ById } from '../http/shapes';
import { allowances, getAllowance } from '../invoices/allowances';
import { limitLines } from '../invoices/shapes';
import { giveAllowance, voidAllowance } from './allowances';

const item = Joi.object({
  seq: Joi.number().required(),
  quantity: decimal.allow(null),
  amount: Joi.number().required(),
});

const allowanceBody = Joi.object({ items: Joi.array().items(item).max(MAX_LINES).required() });

/** So that a retry which writes a quantity as "2.0" rather than 2 is the same request. */
const tidied = ({ items }: AllowanceRequest): unknown =>
  items.map(({ seq, quantity, amount }) => [
    seq,
    readDecimal('quantity', quantity ?? '', new Faults())?.toFixed() ?? quantity ?? null,
    amount,
  ]);

export function allowanceRoutes(api: FastifyInstance, context: Context): void {
  const { db } = context;

  api.post<ById & { Body: AllowanceRequest }>('/invoices/:id/allowances', {
    config: { role: 'cashier' },
    schema: { summary: 'Refund lines of an invoice', params: idParams, body: allowanceBody },
    preValidation: limitLines,
    handler: async (request, reply) => {
      const { params, body } = request;
      const submission = submissionOf(request, tidied(body));
      const { allowance, replayed } = await giveAllowance(context, params.id, body, submission);
      reply.status(replayed ? 200 : 201);
      return allowance;
    },
  });

  api.get<{ Querystring: AllowanceQuery }>('/allowances', {
    config: { role: 'readonly' },
    schema: { summary: 'List allowances', querystring: pagedQuery({ period }) },
    handler: ({ query }) =>
      readPage<Allowance>(
        allowances(db).where(query.period ? { period: query.period } : {}),
        query,
      ),
  });

  api.get<ById>('/allowances/:id', {
    config: { role: 'readonly' },
    schema: { summary: 'Get an allowance', params: idParams },
    handler: ({ params }) => getAllowance(db, params.id),
  });

  api.post<ById & { Body: { reason: string } }>('/allowances/:id/void', {
    config: { role: 'cashier' },
    schema: { summary: 'Void an allowance', params: idParams, body: reasonBody },
    handler: (request) => {
      const { params, body, caller } = request;
      const submission = optionalSubmissionOf(request, body);
      return voidAllowance(context, params.id, { ...body, by: caller.name }, submission);
    },
  });
}
