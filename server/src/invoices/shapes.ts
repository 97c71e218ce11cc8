import {
  CARRIER_TYPES,
  INVOICE_TYPES,
  PAYMENTS,
  ZERO_TAX_REASONS,
  type InvoiceQuery,
  type InvoiceRequest,
  type IssueRequest,
  type LineRequest,
} from '@einvoice/core/api/invoice';
import { MESSAGE_STATES } from '@einvoice/core/api/message';
import { DOCUMENT_STATUSES, TAX_TYPES } from '@einvoice/core/api/terms';
import { MAX_LINES } from '@einvoice/core/invoices/lines';
import type { preValidationHookHandler } from 'fastify';
import Joi from 'joi';
import {
  date,
  decimal,
  identifier,
  oneOf,
  optionalFlag,
  optionalText,
  paging,
  period,
  queryText,
  text,
  uuid,
  type Shape,
} from '../http/shapes';
import { shapeRefusal } from '../http/validation';

const dollars = Joi.number().integer().min(0);

export const line: Shape<LineRequest> = {
  description: text.required(),
  quantity: decimal.required(),
  unitPrice: decimal.required(),
  amount: Joi.number().allow(null),
  taxType: oneOf(TAX_TYPES).allow(null),
  unit: optionalText,
};

export const saleBody: Shape<Omit<InvoiceRequest, 'issuedAt'>> = {
  type: oneOf(INVOICE_TYPES).required(),
  items: Joi.array().items(Joi.object(line)).max(MAX_LINES).required(),
  buyerTaxId: optionalText,
  buyerName: optionalText,
  buyerEmail: optionalText,
  buyerAddress: optionalText,
  carrierType: oneOf(CARRIER_TYPES).allow(null),
  carrierCode: optionalText,
  carrierHiddenCode: optionalText,
  carrierTypeCode: optionalText,
  memberId: optionalText,
  donationCode: optionalText,
  printProof: optionalFlag,
  taxType: oneOf([...TAX_TYPES, 'mixed']).allow(null),
  pricesIncludeTax: optionalFlag,
  customsClearance: optionalFlag,
  zeroTaxReason: oneOf(ZERO_TAX_REASONS).allow(null),
  orderId: optionalText,
  remark: optionalText,
  payment: oneOf(PAYMENTS).allow(null),
};

export const invoiceBody: Shape<InvoiceRequest> = { ...saleBody, issuedAt: optionalText };

export const issueBody: Shape<IssueRequest> = { ...invoiceBody, replaces: uuid.allow(null) };

const lineCount = Joi.object({ items: Joi.array().max(MAX_LINES) }).unknown();

/**
 * Joi counts a list only after checking every entry, which is too late to refuse it quickly.
 * `field` holds the sale, unless the sale is the whole body.
 */
export function limitLinesOf(field?: string): preValidationHookHandler {
  const schema = field ? Joi.object({ [field]: lineCount }).unknown() : lineCount;
  return ({ body }, _reply, done) => {
    const sale = field ? (Object(body) as Record<string, unknown>)[field] : body;
    const { items } = Object(sale) as { items?: unknown };
    const tooMany = Array.isArray(items) && items.length > MAX_LINES;
    const error = tooMany ? schema.validate(body).error : undefined;
    done(error && shapeRefusal(error));
  };
}

export const limitLines = limitLinesOf();

export const invoiceQuery: Shape<InvoiceQuery> = {
  ...paging,
  period,
  status: oneOf(DOCUMENT_STATUSES),
  transmission: oneOf(MESSAGE_STATES),
  type: oneOf(INVOICE_TYPES),
  from: date,
  to: date,
  issuedBy: queryText,
  q: queryText,
  number: identifier,
  orderId: identifier,
  memberId: identifier,
  minAmount: dollars,
  maxAmount: dollars,
  idempotencyKey: identifier,
  awaitingPrint: Joi.boolean(),
  mailRefused: Joi.boolean(),
};
