import { ROLES, type ApiKey } from '@einvoice/core/api/key';
import { readPage } from '../db/paging';
import type { Routes } from '../http/route';
import { oneOf, paging, text } from '../http/shapes';
import { allKeys, createKey, revokeUnlessLastAdmin, rotateKey } from './keys';

export const keyRoutes: Routes<'listKeys' | 'createKey' | 'rotateKey' | 'revokeKey'> = {
  listKeys: {
    summary: 'List keys',
    query: paging,
    handle: ({ db }, { query }) => readPage<ApiKey>(allKeys(db), query),
  },

  createKey: {
    summary: 'Create a key',
    body: { name: text.required(), role: oneOf(ROLES).required() },
    handle: ({ db, clock }, { body }) => createKey(db, body, clock()),
  },

  rotateKey: {
    summary: 'Give a key a new secret',
    handle: ({ db }, { params: { id }, caller }) => rotateKey(db, { id }, caller),
  },

  revokeKey: {
    summary: 'Revoke a key',
    handle: ({ db, clock }, { params }) => revokeUnlessLastAdmin(db, params.id, clock()),
  },
};
