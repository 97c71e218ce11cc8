import type { Role } from '@einvoice/core/api/key';
import type { FastifyReply } from 'fastify';
import Joi from 'joi';
import { date } from '../http/shapes';
import { shapeRefusal } from '../http/validation';
import type { Opened } from './admission';

export interface Asking extends Opened {
  reply: FastifyReply;
}

/** The reply's `Data`. Without a `RtnCode` of its own, it is a success. */
export type Answer = Record<string, unknown>;

export interface Call {
  /** The least role that our own API asks for the same act. */
  role: Role;
  /** Its reply is not encrypted. */
  isPlain?: boolean;
  answer(asking: Asking): Promise<Answer>;
}

/** The deepest that a field lies: `IssueModel.Items.0.ItemName`. */
const MAX_DEPTH = 4;

/** Clients send a number as text or not, and "none" as `""`, null or false. Afterwards it is text, or absent. */
function tidy(value: unknown, depth = 0): unknown {
  if (typeof value === 'string') return value.trim() ? value : undefined;
  if (typeof value === 'number' || value === true) return String(Number(value));
  if (!value || depth === MAX_DEPTH) return undefined;
  if (Array.isArray(value)) return value.map((each) => tidy(each, depth + 1));
  const tidied: Record<string, unknown> = {};
  for (const [name, each] of Object.entries(value)) {
    if (name !== '__proto__') tidied[name] = tidy(each, depth + 1);
  }
  return tidied;
}

/** Fields that the shape does not name are passed over, since clients send many that mean nothing here. */
export function defineCall<Data>(
  role: Role,
  shape: Joi.SchemaMap<Data>,
  answer: (asking: Asking, data: Data) => Promise<Answer>,
): Call {
  const schema = Joi.object<Data>(shape).prefs({ allowUnknown: true });
  return {
    role,
    async answer(asking) {
      const result = schema.validate(tidy(asking.data));
      if (result.error) throw shapeRefusal(result.error);
      return answer(asking, result.value);
    },
  };
}

/** Written with hyphens or slashes, perhaps without leading zeros or with a time after it. */
export const day = date
  .replace(/[ +T].*/s, '')
  .replace(/\//g, '-')
  .replace(/\b\d\b/g, '0$&');

export const wholeNumber = Joi.number().integer();
