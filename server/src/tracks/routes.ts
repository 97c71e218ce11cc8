import Joi from 'joi';
import { optionalIdempotencyOf } from '../http/idempotency';
import type { SectionRoutes } from '../http/route';
import { paging, period, text } from '../http/shapes';
import { visibleSellers } from '../keys/seller-choice';
import { mapPage } from '../store/paging';
import { deleteTrack, startTrack, stopTrack } from './changes';
import { MAX_CSV_BYTES, readTrackCsv } from './csv';
import { importTracks } from './import';
import { toTrack } from './replies';
import { listBranches } from './shares/branches';
import { assignBooklets, takeBackBooklets } from './shares/handing-over';
import { addTrack } from './typed';

export const trackRoutes: SectionRoutes<'Tracks'> = {
  listTracks: {
    summary: 'List tracks',
    query: { ...paging, period },
    handle: async ({ store, clock }, { query }) =>
      mapPage(await store.tracks.page(query), (row) => toTrack(row, clock())),
  },

  addTrack: {
    summary: 'Add a track',
    body: {
      period: text.required(),
      prefix: text.required(),
      startNo: Joi.number().required(),
      endNo: Joi.number().required(),
      firstNo: Joi.number().allow(null),
      lastNo: Joi.number().allow(null),
    },
    handle: (context, { body }) => addTrack(context, body),
  },

  startTrack: {
    summary: "Say which part of a track is this server's, and draw from it",
    body: { firstNo: Joi.number(), lastNo: Joi.number() },
    handle: (context, { params, body }) => startTrack(context, params.id, body),
  },

  stopTrack: {
    summary: 'Stop drawing from a track',
    body: { allocated: Joi.boolean() },
    handle: (context, { params, body }) => stopTrack(context, params.id, body),
  },

  deleteTrack: {
    summary: 'Delete an unused track',
    query: { allocated: Joi.boolean() },
    async handle(context, { params, query }) {
      await deleteTrack(context, params.id, query);
    },
  },

  importTracks: {
    summary: "Import the platform's track file",
    query: { wait: Joi.boolean() },
    options: { bodyLimit: MAX_CSV_BYTES },
    async handle(context, { body, query, caller }) {
      const rows = readTrackCsv(body ?? Buffer.alloc(0));
      const sellers = (await visibleSellers(context, caller)).map(({ seller }) => seller);
      return importTracks(context, rows, 'csv', { ...query, sellers });
    },
  },

  listBranches: {
    summary: "List a head office's branches, with the booklets that each holds",
    handle: async (context) => ({ items: await listBranches(context), nextCursor: null }),
  },

  assignBooklets: {
    summary: "Hand whole booklets from a track's unused end to a branch",
    body: { sellerTaxId: text.required(), booklets: Joi.number().required() },
    handle(context, request) {
      const { params, body } = request;
      const idempotency = optionalIdempotencyOf(request, [body.sellerTaxId, body.booklets]);
      return assignBooklets(context, params.id, body, idempotency);
    },
  },

  takeBackBooklets: {
    summary: "Take whole booklets back from the unused end of a branch's track",
    body: { booklets: Joi.number().required() },
    handle(context, request) {
      const { params, body } = request;
      const idempotency = optionalIdempotencyOf(request, body.booklets);
      return takeBackBooklets(context, params.id, body, idempotency);
    },
  },
};
