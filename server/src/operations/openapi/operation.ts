import { roleAllows, ROLES, type Role } from '@einvoice/core/api/key';
import type { FastifySchema, RouteOptions } from 'fastify';
import { camelCase } from '../../db/names';
import { CALLS, type Call } from './calls';
import { pageOf, ref, requestSchema } from './schemas';

const FILE_TYPES: Record<string, string> = {
  pdf: 'application/pdf',
  png: 'image/png',
  escpos: 'application/octet-stream',
  xml: 'application/xml',
  csv: 'text/csv',
  txt: 'text/plain',
};
const BYTES = { type: 'string', format: 'binary' };

/** The reference's sections, in order. A route is in the last one that matches it. */
export const SECTIONS = Object.entries({
  Invoices: /invoices|takings|items/,
  Allowances: /allowances/,
  Proofs: /prints|\.(pdf|png|escpos)/,
  Tracks: /tracks/,
  Transmission: /transmission/,
  Periods: /periods/,
  Server: /health|alerts|keys/,
});

const content = (type: string, schema: object): object => ({ content: { [type]: { schema } } });

const PROBLEM = {
  description: 'A problem, named by its `code`',
  ...content('application/problem+json', ref('Problem')),
};

function rolesFrom(least: Role): string {
  const roles = ROLES.filter((role) => roleAllows(role, least));
  return `Roles: ${roles.map((role) => `\`${role}\``).join(', ')}.`;
}

const idempotencyHeader = (need: Call['idempotencyKey']): object => ({
  type: 'object',
  properties: {
    'Idempotency-Key': {
      type: 'string',
      minLength: 1,
      maxLength: 255,
      description: 'Your own name for this request, in printable ASCII. A repeat does nothing new.',
    },
  },
  required: need === 'required' ? ['Idempotency-Key'] : [],
});

function repliesOf({ gives, creates, idempotencyKey }: Call): object {
  if (!gives) return { 204: { description: 'Done', type: 'null' } };
  const body = content('application/json', Array.isArray(gives) ? pageOf(gives[0]) : ref(gives));
  if (!creates) return { 200: { description: 'Done', ...body } };
  return {
    201: { description: 'Created', ...body },
    ...(idempotencyKey && {
      200: { description: 'A repeat: what the first request made', ...body },
    }),
  };
}

function describeCall(call: Call, { body, querystring }: FastifySchema): FastifySchema {
  const fields = requestSchema(body, call.takes);
  return {
    operationId: call.id,
    querystring: requestSchema(querystring, call.takes),
    headers: call.idempotencyKey && idempotencyHeader(call.idempotencyKey),
    body: call.example ? { ...fields, examples: [call.example] } : fields,
    ...(call.upload && { consumes: [call.upload], body: BYTES }),
    response: { ...repliesOf(call), default: PROBLEM },
  };
}

function describeFile(url: string, { querystring }: FastifySchema): FastifySchema {
  const words = url.replace(/^\/v1|\/:\w+/g, '').split(/[/.]/);
  const type = FILE_TYPES[words.at(-1) ?? ''];
  if (!type) throw new Error(`${url} is missing from CALLS`);
  return {
    operationId: camelCase(`get${words.join('_')}`),
    querystring: requestSchema(querystring),
    response: { 200: { description: 'The file', ...content(type, BYTES) }, default: PROBLEM },
  };
}

/** A route as @fastify/swagger wants it: in JSON Schema, and with its replies. */
export function describeRoute({ method, url, schema = {}, config }: RouteOptions): FastifySchema {
  if (!schema.summary) return { hide: true };
  const call = CALLS[`${method} ${url}`];
  const [section = 'Server'] = SECTIONS.findLast(([, paths]) => paths.test(url)) ?? [];
  return {
    summary: schema.summary,
    description: rolesFrom(config?.role ?? 'admin'),
    tags: [section],
    params: requestSchema(schema.params),
    ...(call ? describeCall(call, schema) : describeFile(url, schema)),
  };
}
