import { REFUND_KINDS, type AllowanceRequest } from '@einvoice/core/api/allowance';
import { OFFER_STATES, type OfferRequest } from '@einvoice/core/api/offer';
import { FieldErrors } from '@einvoice/core/field-errors';
import { MAX_LINES } from '@einvoice/core/invoices/lines';
import { readDecimal } from '@einvoice/core/money';
import type { FastifyReply } from 'fastify';
import Joi from 'joi';
import type { Context } from '../context';
import { idempotencyOf, optionalIdempotencyOf } from '../http/idempotency';
import { waitIfLong } from '../http/long-replies';
import type { SectionRoutes } from '../http/route';
import {
  decimal,
  oneOf,
  optionalText,
  paging,
  period,
  uuid,
  voidBody,
  type Shape,
} from '../http/shapes';
import { hashedVoid } from '../idempotency/fingerprint';
import { toAllowance } from '../invoices/replies';
import { limitLines } from '../invoices/shapes';
import { mapPage } from '../store/paging';
import { giveAllowance, voidAllowance } from './allowances';
import { offerAllowance, toOffer, withdrawOffer } from './offers';

const item: Shape<AllowanceRequest['items'][number]> = {
  seq: Joi.number().required(),
  kind: oneOf(REFUND_KINDS).allow(null),
  quantity: decimal.allow(null),
  amount: Joi.number().required(),
};

const offerBody: Shape<OfferRequest> = {
  items: Joi.array().items(Joi.object(item)).max(MAX_LINES).required(),
  reason: optionalText,
};

/** So that a retry which writes a quantity as "2.0" rather than 2 is the same request. */
const tidied = ({ items, reason, consent }: AllowanceRequest): unknown => [
  // Without a kind or a note, the fingerprint is the one that version 0.1.0 stored.
  ...items.map(({ seq, quantity, amount, kind }) => [
    seq,
    readDecimal('quantity', quantity ?? '', new FieldErrors())?.toFixed() ?? quantity ?? null,
    amount,
    ...(kind ? [kind] : []),
  ]),
  ...(reason || consent ? [reason || null, consent || null] : []),
];

const waitForAllowance = async (
  { store }: Context,
  reply: FastifyReply,
  id: string,
): Promise<void> => waitIfLong(reply, (await store.allowances.getHead(id)).itemsBytes);

export const allowanceRoutes: SectionRoutes<'Allowances'> = {
  giveAllowance: {
    summary: 'Refund lines of an invoice',
    body: { ...offerBody, consent: optionalText },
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
