import { MAX_PAGE_SIZE } from '@einvoice/core/api/page';
import { isPeriod } from '@einvoice/core/period';
import { fitsXml } from '@einvoice/core/text';
import { isDate } from '@einvoice/core/time';
import Joi from 'joi';

const passing = (test: (text: string) => boolean, form: string): Joi.StringSchema =>
  Joi.string().custom((value, helpers) =>
    test(value) ? value : helpers.message({ custom: `{#label} must be ${form}` }),
  );

/** Any text in a body: core decides what is too short or too long. */
export const text = Joi.string().allow('');
export const decimal = Joi.alternatives(Joi.number().unsafe(), text);
export const oneOf = (values: readonly string[]): Joi.StringSchema => Joi.string().valid(...values);

export const uuid = Joi.string().pattern(
  /^[\da-fA-F]{8}(-[\da-fA-F]{4}){3}-[\da-fA-F]{12}$/,
  'UUID',
);
export const period = passing(isPeriod, 'a year and an even month, such as 202702');
export const date = passing(isDate, 'a day, such as 2027-01-31');
export const queryText = passing(fitsXml, 'free of control characters').max(255);

export const idParams = Joi.object({ id: uuid.required() });
export const reasonBody = Joi.object({ reason: text.required() });

/** A query string, in which an empty value means left out. */
export const query = (filters: Record<string, Joi.Schema>): Joi.ObjectSchema =>
  Joi.object(filters).fork(Object.keys(filters), (filter) => filter.empty(''));

export const pagedQuery = (filters: Record<string, Joi.Schema> = {}): Joi.ObjectSchema =>
  query({
    cursor: Joi.string().pattern(/^\d{1,15}$/, 'cursor'),
    limit: Joi.number().integer().min(1).max(MAX_PAGE_SIZE),
    ...filters,
  });

export interface ById {
  Params: { id: string };
}
