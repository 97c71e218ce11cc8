import {
  ENDPOINTS,
  OPERATION_IDS,
  type Endpoint,
  type OperationId,
} from '@einvoice/core/api/endpoints';
import type { FastifyInstance, FastifyRequest, RouteOptions } from 'fastify';
import type { Context } from '../context';
import type { RequestTo, Routes } from './route';
import { requestSchemas } from './shapes';

/** Gives the context in which a request is served, once its key has been checked. */
export type ContextOf = (request: FastifyRequest) => Context;

function routeOptions<Id extends OperationId>(
  id: Id,
  route: Routes[Id],
  contextOf: ContextOf,
): RouteOptions {
  const { method, path, role, status, file }: Endpoint = ENDPOINTS[id];
  const { summary, example, options, handle } = route;
  return {
    ...options,
    method,
    url: path,
    config: { role, operation: { id, summary, example } },
    schema: requestSchemas(path, route),
    handler(request, reply) {
      reply.status(status ?? 200);
      if (file) reply.type(file);
      // The schemas have checked the request by now.
      return handle(contextOf(request), request as RequestTo<Id>, reply);
    },
  };
}

/** In a scope of its own, so that it takes no JSON and no other route takes its file. */
function registerUpload(api: FastifyInstance, type: string, route: RouteOptions): void {
  api.register((scope, _options, done) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser(type, { parseAs: 'buffer' }, (_, file, parsed) =>
      parsed(null, file),
    );
    scope.route(route);
    done();
  });
}

/** Serves every endpoint in core's table. */
export function registerRoutes(api: FastifyInstance, routes: Routes, contextOf: ContextOf): void {
  for (const id of OPERATION_IDS) {
    const { upload }: Endpoint = ENDPOINTS[id];
    const route = routeOptions(id, routes[id], contextOf);
    if (upload) registerUpload(api, upload, route);
    else api.route(route);
  }
}
