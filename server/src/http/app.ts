import { notFound } from '@einvoice/core/refusal';
import { MINUTE } from '@einvoice/core/time';
import fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import { sendProblem } from './problems';
import { MAX_BODY_BYTES, useValidation } from './validation';

export function unknownRoute(): never {
  throw notFound('route');
}

/** Fastify with this API's limits, validation and problem replies, and no routes yet. */
export function createApp({ log, settings }: ServerContext): FastifyInstance {
  const loggerInstance: FastifyBaseLogger = log;
  const app = fastify({
    loggerInstance,
    // Fastify's own request log holds the query string, and so what a cashier searched for.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustProxy,
    bodyLimit: MAX_BODY_BYTES,
    // For a request to arrive whole. An order file of 20 MB needs that on a slow line.
    requestTimeout: 5 * MINUTE,
    frameworkErrors: sendProblem,
  });
  app.setErrorHandler(sendProblem);
  useValidation(app);
  return app;
}
