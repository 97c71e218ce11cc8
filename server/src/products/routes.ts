import type { ProductRequest } from '@einvoice/core/api/product';
import { TAX_TYPES } from '@einvoice/core/api/terms';
import { acceptProduct, MAX_PRODUCTS } from '@einvoice/core/products/product';
import Joi from 'joi';
import { asAttachment } from '../http/attachment';
import { optionalIdempotencyOf } from '../http/idempotency';
import type { SectionRoutes } from '../http/route';
import { decimal, oneOf, optionalText, text, uuid, type Shape } from '../http/shapes';
import { hashedProduct } from '../idempotency/fingerprint';
import { onceWithResult } from '../idempotency/kept-results';
import { importMenu } from './import';
import { addProduct, changeProduct, editMenu, toProduct } from './menu';
import { MAX_FILE_BYTES, menuCsv, readMenu } from './spreadsheet';

const body: Shape<ProductRequest> = {
  id: uuid,
  name: text.required(),
  price: decimal.required(),
  taxType: oneOf(TAX_TYPES).allow(null),
  unit: optionalText,
  barcode: optionalText,
  group: optionalText,
  order: Joi.number().integer().min(0).max(1e9).allow(null),
};

const example = { name: '拿鐵', price: 105, group: '咖啡' };

export const productRoutes: SectionRoutes<'Products'> = {
  listProducts: {
    summary: 'Get the whole menu, in its order',
    handle: async ({ store }) => ({
      items: (await store.products.all()).map(toProduct),
      nextCursor: null,
    }),
  },

  getMenuVersion: {
    summary: 'Get a text that changes whenever the menu does',
    handle: ({ store }) => store.products.version(),
  },

  addProduct: {
    summary: 'Add a product',
    body,
    example,
    async handle({ store }, request, reply) {
      const details = acceptProduct(request.body);
      const { order } = request.body;
      const idempotency = optionalIdempotencyOf(request, hashedProduct(details, order));
      const { result, replayed } = await editMenu(store, (trx) =>
        onceWithResult(trx, idempotency, () => addProduct(trx, details, order)),
      );
      if (replayed) reply.status(200);
      return result;
    },
  },

  changeProduct: {
    summary: "Replace a product's details",
    body,
    example,
    handle: ({ store }, request) => changeProduct(store, request.params.id, request.body),
  },

  deleteProduct: {
    summary: 'Take a product off the menu',
    handle: ({ store }, { params }) => editMenu(store, (trx) => trx.products.delete(params.id)),
  },

  orderProducts: {
    summary: "Set the menu's order",
    body: { ids: Joi.array().items(uuid).unique().max(MAX_PRODUCTS).required() },
    handle: ({ store }, request) =>
      editMenu(store, (trx) => trx.products.reorder(request.body.ids)),
  },

  importProducts: {
    summary: 'Add and change products from a CSV or XLSX file',
    query: { preview: Joi.boolean() },
    options: { bodyLimit: MAX_FILE_BYTES },
    handle: async ({ store }, { body: file, query }) =>
      importMenu(store, await readMenu(file ?? Buffer.alloc(0)), query.preview),
  },

  getProductsCsv: {
    summary: 'Export the menu, in the form that an import takes',
    async handle({ store }, _request, reply) {
      const products = await store.products.all();
      return asAttachment(reply, 'products.csv', menuCsv(products));
    },
  },
};
