import { ROLES } from '@einvoice/core/api/key';
import Joi from 'joi';
import type { Routes } from '../http/route';
import { oneOf, paging, text } from '../http/shapes';
import { mapPage } from '../store/paging';
import { createKey, revokeKey, rotateKey, toApiKey } from './keys';
import { needsAllSellers } from './seller-choice';

export const keyRoutes: Routes<'listKeys' | 'createKey' | 'rotateKey' | 'revokeKey'> = {
  listKeys: {
    summary: 'List keys',
    query: paging,
    async handle({ store, seller }, { query, caller }) {
      const page = caller.allSellers
        ? store.allSellers.apiKeys.pageServing(seller.id, query)
        : store.apiKeys.page(query);
      return mapPage(await page, toApiKey);
    },
  },

  createKey: {
    summary: 'Create a key',
    body: {
      name: text.required(),
      role: oneOf(ROLES).required(),
      ecpay: Joi.boolean(),
      allSellers: Joi.boolean(),
    },
    handle(context, { body, caller }) {
      if (body.allSellers && !caller.allSellers) throw needsAllSellers();
      return createKey(context, body, context.clock());
    },
  },

  rotateKey: {
    summary: 'Give a key a new secret',
    handle: (context, { params: { id }, caller }) => rotateKey(context, { id }, caller),
  },

  revokeKey: {
    summary: 'Revoke a key',
    handle: ({ store, clock }, { params: { id }, caller }) =>
      revokeKey(store, { id }, clock(), caller),
  },
};
