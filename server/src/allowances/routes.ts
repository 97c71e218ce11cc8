import { OFFER_STATES } from '@einvoice/core/api/offer';
import type { FastifyReply } from 'fastify';
import type { Context } from '../context';
import { idempotencyOf, optionalIdempotencyOf } from '../http/idempotency';
import { waitIfLong } from '../http/long-replies';
import type { SectionRoutes } from '../http/route';
import { oneOf, paging, period, uuid, voidBody } from '../http/shapes';
import { hashedVoid } from '../idempotency/fingerprint';
import { toAllowance } from '../invoices/replies';
import { limitLines } from '../invoices/shapes';
import { mapPage } from '../store/paging';
import { giveAllowance, voidAllowance } from './allowances';
import { offerAllowance, toOffer, withdrawOffer } from './offers';
import { outsideRoutes } from './outside/routes';
import { allowanceBody, offerBody, tidied } from './shapes';

const waitForAllowance = async (
  { store }: Context,
  reply: FastifyReply,
  id: string,
): Promise<void> => waitIfLong(reply, (await store.allowances.getHead(id)).itemsBytes);

export const allowanceRoutes: SectionRoutes<'Allowances'> = {
  giveAllowance: {
    summary: 'Refund lines of an invoice',
    body: allowanceBody,
    example: { items: [{ seq: 1, amount: 50 }] },
    options: { preValidation: limitLines },
    async handle(context, request, reply) {
      const { params, body } = request;
      const idempotency = idempotencyOf(request, tidied(body));
      await waitIfLong(reply, await context.store.invoices.bytes(params.id));
      const { allowance, replayed } = await giveAllowance(context, params.id, body, idempotency);
      if (replayed) reply.status(200);
      return allowance;
    },
  },

  listAllowances: {
    summary: 'List allowances',
    query: { ...paging, period },
    async handle({ store }, { query: { period, ...paging } }, reply) {
      const filter = period ? { period } : {};
      const page = await store.allowances.page(filter, paging, (bytes) => waitIfLong(reply, bytes));
      return mapPage(page, toAllowance);
    },
  },

  getAllowance: {
    summary: 'Get an allowance',
    async handle(context, { params }, reply) {
      await waitForAllowance(context, reply, params.id);
      return toAllowance(await context.store.allowances.get(params.id));
    },
  },

  voidAllowance: {
    summary: 'Void an allowance',
    body: voidBody,
    async handle(context, request, reply) {
      const { params, body, caller } = request;
      const idempotency = optionalIdempotencyOf(request, hashedVoid(body));
      await waitForAllowance(context, reply, params.id);
      const correction = { ...body, by: caller.name, role: caller.role };
      return voidAllowance(context, params.id, correction, idempotency);
    },
  },

  ...outsideRoutes,

  offerAllowance: {
    summary: 'Offer an allowance, for the buyer to agree to within 72 hours',
    body: offerBody,
    example: { items: [{ seq: 1, amount: 50 }], reason: '退貨' },
    options: { preValidation: limitLines },
    async handle(context, request, reply) {
      const { params, body } = request;
      const idempotency = idempotencyOf(request, tidied(body));
      await waitIfLong(reply, await context.store.invoices.bytes(params.id));
      const { offer, replayed } = await offerAllowance(context, params.id, body, idempotency);
      if (replayed) reply.status(200);
      return offer;
    },
  },

  listOffers: {
    summary: 'List offers of allowances',
    query: { ...paging, invoiceId: uuid.tag('identifier'), state: oneOf(OFFER_STATES) },
    async handle({ store }, { query: { invoiceId, state, ...paging } }, reply) {
      const filter = { ...(invoiceId && { invoiceId }), ...(state && { state }) };
      return mapPage(
        await store.offers.page(filter, paging, (bytes) => waitIfLong(reply, bytes)),
        toOffer,
      );
    },
  },

  withdrawOffer: {
    summary: 'Withdraw an offer that still waits',
    async handle(context, { params: { id }, caller }, reply) {
      await waitIfLong(reply, (await context.store.offers.getHead(id)).itemsBytes);
      await withdrawOffer(context, id, caller.name);
      return toOffer(await context.store.offers.get(id));
    },
  },
};
