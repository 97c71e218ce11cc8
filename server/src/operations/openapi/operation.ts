import { MIMEType } from 'node:util';
import { ENDPOINTS, type Endpoint } from '@einvoice/core/api/endpoints';
import { roleAllows, ROLES, type Role } from '@einvoice/core/api/key';
import type { FastifySchema, RouteOptions } from 'fastify';
import { pageSchema, ref, requestSchema } from './schemas';

const BYTES = { type: 'string', format: 'binary' };

const content = (type: string, schema: object): object => ({ content: { [type]: { schema } } });

const PROBLEM = {
  description: 'A problem, named by its `code`',
  ...content('application/problem+json', ref('Problem')),
};

function rolesFrom(least: Role): string {
  const roles = ROLES.filter((role) => roleAllows(role, least));
  return `Roles: ${roles.map((role) => `\`${role}\``).join(', ')}.`;
}

const IDEMPOTENCY_HEADER = {
  'Idempotency-Key': {
    type: 'string',
    minLength: 1,
    maxLength: 255,
    description: 'Your own name for this request, in printable ASCII. A repeat does nothing new.',
  },
};

const SELLER_HEADER = {
  'X-Seller': {
    type: 'string',
    description:
      "The seller's tax ID. Only a key for all sellers needs it, and only if there are several.",
  },
};

const headersOf = ({ idempotencyKey, sellers }: Endpoint): object => ({
  type: 'object',
  properties: { ...(idempotencyKey && IDEMPOTENCY_HEADER), ...(!sellers && SELLER_HEADER) },
  required: idempotencyKey === 'required' ? ['Idempotency-Key'] : [],
});

function repliesOf({ reply, pageOf, file, status, repeatable, idempotencyKey }: Endpoint): object {
  if (file)
    return { 200: { description: 'The file', ...content(new MIMEType(file).essence, BYTES) } };
  const schema = pageOf ? pageSchema(pageOf) : reply && ref(reply);
  const body = schema ? content('application/json', schema) : { type: 'null' };
  if (status === 202) return { 202: { description: 'Queued', ...body } };
  if (status !== 201) return { [status ?? 200]: { description: 'Done', ...body } };
  return {
    201: { description: 'Created', ...body },
    ...((idempotencyKey ?? repeatable) && {
      200: { description: 'A repeat: what the first request made', ...body },
    }),
  };
}

/** A route as @fastify/swagger wants it: in JSON Schema, and with its replies. */
export function describeRoute({ schema = {}, config }: RouteOptions): FastifySchema {
  if (!config?.operation) return { hide: true };
  const { id, summary, example } = config.operation;
  const endpoint: Endpoint = ENDPOINTS[id];
  const body = requestSchema(schema.body, endpoint.body);
  return {
    operationId: id,
    summary,
    description:
      rolesFrom(endpoint.role) +
      (endpoint.sellers === 'all' ? ' It needs a key for all sellers.' : ''),
    tags: [endpoint.section],
    params: requestSchema(schema.params),
    querystring: requestSchema(schema.querystring, endpoint.query),
    headers: headersOf(endpoint),
    body: example ? { ...body, examples: [example] } : body,
    ...(endpoint.upload && { consumes: [endpoint.upload], body: BYTES }),
    response: { ...repliesOf(endpoint), default: PROBLEM },
  };
}
