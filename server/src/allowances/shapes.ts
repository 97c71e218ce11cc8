import { REFUND_KINDS, type AllowanceRequest } from '@einvoice/core/api/allowance';
import type { OfferRequest } from '@einvoice/core/api/offer';
import { FieldErrors } from '@einvoice/core/field-errors';
import { MAX_LINES } from '@einvoice/core/invoices/lines';
import { readDecimal } from '@einvoice/core/money';
import Joi from 'joi';
import { decimal, oneOf, optionalText, type Shape } from '../http/shapes';

const item: Shape<AllowanceRequest['items'][number]> = {
  seq: Joi.number().required(),
  kind: oneOf(REFUND_KINDS).allow(null),
  quantity: decimal.allow(null),
  amount: Joi.number().required(),
};

export const offerBody: Shape<OfferRequest> = {
  items: Joi.array().items(Joi.object(item)).max(MAX_LINES).required(),
  reason: optionalText,
};

export const allowanceBody: Shape<AllowanceRequest> = { ...offerBody, consent: optionalText };

/** So that a retry which writes a quantity as "2.0" rather than 2 is the same request. */
export const tidied = ({ items, reason, consent }: AllowanceRequest): unknown => [
  // Without a kind or a note, the fingerprint is the one that version 0.1.0 stored.
  ...items.map(({ seq, quantity, amount, kind }) => [
    seq,
    readDecimal('quantity', quantity ?? '', new FieldErrors())?.toFixed() ?? quantity ?? null,
    amount,
    ...(kind ? [kind] : []),
  ]),
  ...(reason || consent ? [reason || null, consent || null] : []),
];
