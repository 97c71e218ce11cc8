import { ROLES, type ApiKey, type KeyRequest } from '@einvoice/core/api/key';
import type { PageQuery } from '@einvoice/core/api/page';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import type { Context } from '../context';
import { readPage } from '../db/paging';
import { idParams, oneOf, pagedQuery, text, type ById } from '../http/shapes';
import { allKeys, createKey, revokeUnlessLastAdmin, rotateKey } from './keys';

const keyBody = Joi.object({ name: text.required(), role: oneOf(ROLES).required() });

export function keyRoutes(api: FastifyInstance, { db, clock }: Context): void {
  api.get<{ Querystring: PageQuery }>('/keys', {
    config: { role: 'admin' },
    schema: { summary: 'List keys', querystring: pagedQuery() },
    handler: ({ query }) => readPage<ApiKey>(allKeys(db), query),
  });

  api.post<{ Body: KeyRequest }>('/keys', {
    config: { role: 'admin' },
    schema: { summary: 'Create a key', body: keyBody },
    handler: async ({ body }, reply) => reply.status(201).send(await createKey(db, body, clock())),
  });

  api.post<ById>('/keys/:id/rotate', {
    config: { role: 'admin' },
    schema: { summary: 'Give a key a new secret', params: idParams },
    handler: ({ params: { id }, caller }) => rotateKey(db, { id }, caller),
  });

  api.delete<ById>('/keys/:id', {
    config: { role: 'admin' },
    schema: { summary: 'Revoke a key', params: idParams },
    handler: async ({ params }, reply) => {
      await revokeUnlessLastAdmin(db, params.id, clock());
      return reply.status(204).send();
    },
  });
}
