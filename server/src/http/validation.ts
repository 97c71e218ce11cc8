import type { FieldCode } from '@einvoice/core/api/problem';
import { invalidInput, notFound, type Refusal } from '@einvoice/core/refusal';
import type { FastifyInstance } from 'fastify';
import type Joi from 'joi';
import { parseJson } from './json';

export const MAX_BODY_BYTES = 10 * 1024 * 1024;

const FIELD_CODES: Record<string, FieldCode> = {
  'any.required': 'required',
  'any.only': 'invalid_choice',
  'object.unknown': 'unknown_field',
  'array.max': 'too_many',
  'string.empty': 'required',
  'string.max': 'too_long',
  'number.min': 'too_small',
  'number.max': 'too_large',
  'number.unsafe': 'too_large',
};

export const shapeRefusal = ({ details }: Joi.ValidationError): Refusal =>
  invalidInput(
    details.map(({ path, type, message }) => ({
      field: path.join('.').slice(0, 100) || 'body',
      code: FIELD_CODES[type] ?? (/^\w+\.base$/.test(type) ? 'wrong_type' : 'invalid_format'),
      message: `${message.slice(-200)}.`,
    })),
  );

/** Joi checks shapes only, and stops at the first fault. The rules in core check the values. */
export function useValidation(app: FastifyInstance): void {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('application/json', { parseAs: 'buffer' }, parseJson);
  app.setValidatorCompiler<Joi.Schema>(({ schema, httpPart }) => {
    // A query string holds only text. A body must already have the right types.
    const strict = schema.prefs({ convert: httpPart !== 'body' });
    return (input) => {
      const result: Joi.ValidationResult<unknown> = strict.validate(input ?? {});
      if (!result.error) return { value: result.value };
      const { error } = result;
      const badId = httpPart === 'params' && error.details[0]?.context?.name === 'UUID';
      return { error: badId ? notFound('record') : shapeRefusal(error) };
    };
  });
}
