import type { PageQuery } from '@einvoice/core/api/page';
import type {
  TrackImportOptions,
  TrackPart,
  TrackRequest,
  TrackRetirement,
} from '@einvoice/core/api/track';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import type { Context } from '../context';
import { idParams, pagedQuery, period, query, text, type ById } from '../http/shapes';
import { deleteTrack, startTrack, stopTrack } from './changes';
import { MAX_CSV_BYTES, readTrackCsv } from './csv';
import { importTracks } from './import';
import { listTracks } from './queries';
import { addTrack } from './typed';

const trackBody = Joi.object({
  period: text.required(),
  prefix: text.required(),
  startNo: Joi.number().required(),
  endNo: Joi.number().required(),
  firstNo: Joi.number().allow(null),
  lastNo: Joi.number().allow(null),
});
const startBody = Joi.object({ firstNo: Joi.number(), lastNo: Joi.number() });
const importQuery = query({ wait: Joi.boolean() });
const retirement = Joi.object({ allocated: Joi.boolean() });

export function trackRoutes(api: FastifyInstance, context: Context): void {
  api.get<{ Querystring: PageQuery & { period?: string } }>('/tracks', {
    config: { role: 'readonly' },
    schema: { summary: 'List tracks', querystring: pagedQuery({ period }) },
    handler: ({ query }) => listTracks(context, query),
  });

  api.post<{ Body: TrackRequest }>('/tracks', {
    config: { role: 'admin' },
    schema: { summary: 'Add a track', body: trackBody },
    handler: async ({ body }, reply) => reply.status(201).send(await addTrack(context, body)),
  });

  api.post<ById & { Body: Partial<TrackPart> }>('/tracks/:id/start', {
    config: { role: 'admin' },
    schema: {
      summary: "Say which part of a track is this server's, and draw from it",
      params: idParams,
      body: startBody,
    },
    handler: ({ params, body }) => startTrack(context, params.id, body),
  });

  api.post<ById & { Body: TrackRetirement }>('/tracks/:id/stop', {
    config: { role: 'admin' },
    schema: { summary: 'Stop drawing from a track', params: idParams, body: retirement },
    handler: ({ params, body }) => stopTrack(context, params.id, body),
  });

  api.delete<ById & { Querystring: TrackRetirement }>('/tracks/:id', {
    config: { role: 'admin' },
    schema: { summary: 'Delete an unused track', params: idParams, querystring: retirement },
    handler: async ({ params, query }, reply) => {
      await deleteTrack(context, params.id, query);
      return reply.status(204).send();
    },
  });

  // In a scope of its own, since it alone takes a file.
  api.register(async (files) => {
    files.removeAllContentTypeParsers();
    files.addContentTypeParser('text/csv', { parseAs: 'buffer' }, (_, file, done) =>
      done(null, file),
    );
    files.post<{ Body?: Buffer; Querystring: TrackImportOptions }>('/tracks/import', {
      config: { role: 'admin' },
      schema: { summary: "Import the platform's track file", querystring: importQuery },
      bodyLimit: MAX_CSV_BYTES,
      handler: async ({ body, query }) =>
        importTracks(context, readTrackCsv(body ?? Buffer.alloc(0)), 'csv', query),
    });
  });
}
