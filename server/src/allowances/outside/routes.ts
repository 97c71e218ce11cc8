import { termsOf } from '@einvoice/core/allowances/outside/identity';
import { acceptOutsideSale } from '@einvoice/core/allowances/outside/sale';
import type { OutsideInvoiceRequest, OutsideSale } from '@einvoice/core/api/outside-invoice';
import { tidyNumber } from '@einvoice/core/invoice-number';
import { toEvent } from '@einvoice/core/invoices/history';
import { MAX_LINES } from '@einvoice/core/invoices/lines';
import Joi from 'joi';
import { idempotencyOf } from '../../http/idempotency';
import { waitIfLong } from '../../http/long-replies';
import type { Routes } from '../../http/route';
import { identifier, paging, text, type Shape } from '../../http/shapes';
import { invoiceBody, limitLines, limitLinesOf, line } from '../../invoices/shapes';
import { withAllowances } from '../../invoices/with-allowances';
import { mapPage } from '../../store/paging';
import { allowanceBody, tidied } from '../shapes';
import { giveOutsideAllowance } from './allowances';

const outsideLine = Joi.object({ ...line, refundedAmount: Joi.number().allow(null) });

const outsideInvoice: Shape<OutsideInvoiceRequest> = {
  number: text.required(),
  date: text.required(),
  items: Joi.array().items(outsideLine).max(MAX_LINES).required(),
  totalAmount: Joi.number().required(),
  type: invoiceBody.type,
  buyerTaxId: invoiceBody.buyerTaxId,
  buyerName: invoiceBody.buyerName,
  buyerEmail: invoiceBody.buyerEmail,
  buyerAddress: invoiceBody.buyerAddress,
  pricesIncludeTax: invoiceBody.pricesIncludeTax,
  customsClearance: invoiceBody.customsClearance,
  orderId: invoiceBody.orderId,
  payment: invoiceBody.payment,
};

/** Frozen, as all that goes into a fingerprint. */
// prettier-ignore
const hashed = (sale: OutsideSale): unknown => [
  termsOf(sale), sale.buyerName, sale.buyerEmail, sale.buyerAddress, sale.orderId, sale.payment,
  sale.items.map(({ unit }) => unit),
];

export const outsideRoutes: Routes<
  'giveOutsideAllowance' | 'listOutsideInvoices' | 'getOutsideInvoice'
> = {
  giveOutsideAllowance: {
    summary: 'Refund lines of an invoice that another system issued',
    body: { invoice: Joi.object(outsideInvoice).required(), ...allowanceBody },
    example: {
      invoice: {
        number: 'ZY20000001',
        date: '2026-12-20',
        type: 'B2C',
        items: [{ description: '咖啡豆', quantity: 2, unitPrice: 420 }],
        totalAmount: 840,
      },
      items: [{ seq: 1, quantity: 1, amount: 420 }],
    },
    options: { preValidation: [limitLines, limitLinesOf('invoice')] },
    async handle(context, request, reply) {
      const { invoice, ...refund } = request.body;
      const sale = acceptOutsideSale(invoice, context.clock());
      const idempotency = idempotencyOf(request, [hashed(sale), tidied(refund)]);
      const given = await giveOutsideAllowance(context, sale, refund, idempotency);
      if (given.replayed) reply.status(200);
      return given.allowance;
    },
  },

  listOutsideInvoices: {
    summary: "List other systems' invoices that have had an allowance here",
    query: { ...paging, number: identifier },
    async handle({ store }, { query }) {
      const filter = query.number ? { number: tidyNumber(query.number) } : {};
      const page = await store.outsideInvoices.page(filter, query);
      return mapPage(page, ({ id, number, date }) => ({ id, number, date }));
    },
  },

  getOutsideInvoice: {
    summary: "Get another system's invoice as it was entered, with its allowances",
    async handle({ store }, { params }, reply) {
      await waitIfLong(reply, await store.invoices.bytes(params.id));
      const { id, sale } = await store.outsideInvoices.get(params.id);
      const invoice = { id, ...sale, events: (await store.events.of(id)).map(toEvent) };
      return withAllowances(store, reply, { invoice, hasAllowances: true });
    },
  },
};
