import { buffer } from 'node:stream/consumers';
import { ORDER_STATES, type Import } from '@einvoice/core/api/import';
import { AMOUNT_PARTS, ORDER_FIELDS } from '@einvoice/core/api/order-file';
import { MAX_ORDER_FILE_MEGABYTES } from '@einvoice/core/imports/limits';
import { RESULT_COLUMNS } from '@einvoice/core/imports/result';
import { checkStep } from '@einvoice/core/imports/steps';
import { TEMPLATE_COLUMNS } from '@einvoice/core/imports/template';
import Joi from 'joi';
import type { Context } from '../context';
import { asAttachment } from '../http/attachment';
import type { SectionRoutes } from '../http/route';
import { oneOf, paging, queryText } from '../http/shapes';
import { withUpload } from '../http/upload';
import { csv } from '../spreadsheets/csv';
import { mapPage } from '../store/paging';
import { answerImport, confirmImport, createImport, discardImport, stopImport } from './imports';
import { toImport, toImportOrder, toImportSummary } from './replies';

async function readImport({ store }: Context, id: string): Promise<Import> {
  const row = await store.imports.get(id);
  return toImport(row, row.state === 'done' && (await store.importOrders.anyAwaitsPrint(id)));
}

export const importRoutes: SectionRoutes<'Imports'> = {
  createImport: {
    summary: 'Upload a CSV or XLSX file of orders, to be read into a preview',
    query: { name: queryText },
    streamed: true,
    otherTypes: [
      'text/csv',
      'text/plain',
      'application/vnd.ms-excel',
      'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    ],
    async handle(context, { raw, query: { name = null }, caller }) {
      const id = await withUpload(context, raw, MAX_ORDER_FILE_MEGABYTES, async (open) =>
        createImport(context, { name, createdBy: caller.name, bytes: await buffer(open()) }),
      );
      return readImport(context, id);
    },
  },

  listImports: {
    summary: 'List imports',
    query: paging,
    handle: async ({ store }, { query }) =>
      mapPage(await store.imports.page(query), toImportSummary),
  },

  getImportTemplate: {
    summary: 'Get our template for order files',
    handle(_context, _request, reply) {
      return asAttachment(reply, 'orders.csv', csv(TEMPLATE_COLUMNS, []));
    },
  },

  getImport: {
    summary: "Get an import's state, counts and faults",
    handle: (context, { params }) => readImport(context, params.id),
  },

  listImportOrders: {
    summary: "List an import's orders",
    query: { ...paging, state: oneOf(ORDER_STATES) },
    async handle({ store }, { params: { id }, query }) {
      const { state } = await store.imports.getHead(id);
      if (state === 'reading') return { items: [], nextCursor: null };
      return mapPage(await store.importOrders.page(id, query), toImportOrder);
    },
  },

  answerImport: {
    summary: "Give a file's password, columns or amounts, and have it read again",
    body: {
      password: queryText,
      columns: Joi.object(Object.fromEntries(ORDER_FIELDS.map((field) => [field, queryText]))),
      amounts: Joi.array().items(oneOf(AMOUNT_PARTS)).unique(),
    },
    example: { amounts: ['shipping', 'discount'] },
    async handle(context, { params: { id }, body }) {
      await answerImport(context, id, body);
      return readImport(context, id);
    },
  },

  issueImport: {
    summary: 'Confirm a preview, and have its ready orders issued',
    query: { ready: Joi.number().integer(), totalAmount: Joi.number().integer() },
    async handle(context, { params: { id }, query, caller }) {
      await confirmImport(context, id, caller.name, query);
      return readImport(context, id);
    },
  },

  stopImport: {
    summary: 'Skip the orders that have not been issued yet',
    async handle(context, { params: { id } }) {
      await stopImport(context, id);
      return readImport(context, id);
    },
  },

  discardImport: {
    summary: 'Delete an import that has not been confirmed',
    handle: (context, { params }) => discardImport(context, params.id),
  },

  getImportResult: {
    summary: 'Get each order with its invoice number, or why it has none',
    async handle({ store }, { params: { id } }, reply) {
      checkStep(await store.imports.getHead(id), 'exported');
      return asAttachment(reply, 'result.csv', csv(RESULT_COLUMNS, store.importOrders.each(id)));
    },
  },
};
