import type { ParamName } from '@einvoice/core/api/operation';
import { MAX_PAGE_SIZE, type PageQuery } from '@einvoice/core/api/page';
import type { CorrectionRequest, VoidRequest } from '@einvoice/core/api/terms';
import type { PostalAddress } from '@einvoice/core/api/winner';
import { isPeriod } from '@einvoice/core/period';
import { hasTaxIdShape } from '@einvoice/core/tax-id';
import { fitsXml } from '@einvoice/core/text';
import { isDate } from '@einvoice/core/time';
import type { FastifySchema } from 'fastify';
import Joi from 'joi';

/** A schema of the right kind for each field of `Type`. The compiler cannot see `required()`. */
export type Shape<Type> = Joi.StrictSchemaMap<Type>;

const passing = (test: (text: string) => boolean, form: string): Joi.StringSchema =>
  Joi.string().custom((value: string, helpers) =>
    test(value) ? value : helpers.message({ custom: `{#label} must be ${form}` }),
  );

/** Any text in a body: core decides what is too short or too long. */
export const text = Joi.string().allow('');
export const optionalText = text.allow(null);
export const optionalFlag = Joi.boolean().allow(null);
export const decimal = Joi.alternatives(Joi.number().unsafe(), text);
export const oneOf = (values: readonly string[]): Joi.StringSchema => Joi.string().valid(...values);

export const uuid = Joi.string().pattern(
  /^[\da-fA-F]{8}(-[\da-fA-F]{4}){3}-[\da-fA-F]{12}$/,
  'UUID',
);
export const period = passing(isPeriod, 'a year and an even month, such as 202702');
export const date = passing(isDate, 'a day, such as 2027-01-31');
export const queryText = passing(fitsXml, 'free of control characters').max(255);

/** Names one record. If it were passed over when empty, the caller would get somebody else's. */
export const identifier = queryText.tag('identifier');

export const correctionBody: Shape<CorrectionRequest> = { reason: text.required() };
export const voidBody: Shape<VoidRequest> = { ...correctionBody, consent: optionalText };

export const addressBody: Shape<PostalAddress> = {
  recipient: text.required(),
  address: text.required(),
  phone: optionalText,
};

export const paging: Shape<PageQuery> = {
  cursor: Joi.string().pattern(/^\d{1,15}$/, 'cursor'),
  limit: Joi.number().integer().min(1).max(MAX_PAGE_SIZE),
};

const PARAMS: Record<ParamName, Joi.StringSchema> = {
  id: uuid.required(),
  printId: uuid.required(),
  period: period.required(),
  taxId: passing(hasTaxIdShape, '8 digits').required(),
};

/** In a query string, an empty value means left out. */
const querySchema = (query: object): Joi.ObjectSchema =>
  Joi.object(query).fork(Object.keys(query), (filter) =>
    filter.describe().tags?.includes('identifier') ? filter : filter.empty(''),
  );

export function requestSchemas(
  path: string,
  { query, body }: { query?: object; body?: object },
): FastifySchema {
  const params = Object.entries(PARAMS).filter(([name]) => path.split('/').includes(`:${name}`));
  return {
    ...(params.length > 0 && { params: Joi.object(Object.fromEntries(params)) }),
    ...(query && { querystring: querySchema(query) }),
    ...(body && { body: Joi.object(body) }),
  };
}
