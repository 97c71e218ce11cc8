import { ROLES } from '@einvoice/core/api/key';
import Joi from 'joi';
import type { Routes } from '../http/route';
import { oneOf, paging, text } from '../http/shapes';
import { mapPage } from '../store/paging';
import { createKey, revokeKey, rotateKey, toApiKey } from './keys';

export const keyRoutes: Routes<'listKeys' | 'createKey' | 'rotateKey' | 'revokeKey'> = {
  listKeys: {
    summary: 'List keys',
    query: paging,
    handle: async ({ store }, { query }) => mapPage(await store.apiKeys.page(query), toApiKey),
  },

  createKey: {
    summary: 'Create a key',
    body: { name: text.required(), role: oneOf(ROLES).required(), ecpay: Joi.boolean() },
    handle: (context, { body }) => createKey(context, body, context.clock()),
  },

  rotateKey: {
    summary: 'Give a key a new secret',
    handle: (context, { params: { id }, caller }) => rotateKey(context, { id }, caller),
  },

  revokeKey: {
    summary: 'Revoke a key',
    handle: ({ store, clock }, { params: { id } }) =>
      revokeKey(store, { id }, clock(), { keepAnAdmin: true }),
  },
};
