import {
  ENDPOINTS,
  OPERATION_IDS,
  type Endpoint,
  type OperationId,
} from '@einvoice/core/api/endpoints';
import type { FastifyInstance, RouteOptions } from 'fastify';
import type { RequestTo, Routes } from './route';
import { requestSchemas } from './shapes';

function routeOptions<Id extends OperationId>(id: Id, route: Routes[Id]): RouteOptions {
  const { method, path, role, sellers, status, file }: Endpoint = ENDPOINTS[id];
  const { summary, example, streamed, options, handle } = route;
  return {
    ...options,
    method,
    url: path,
    config: { role, sellers, streamed, operation: { id, summary, example } },
    schema: requestSchemas(path, route),
    handler(request, reply) {
      reply.status(status ?? 200);
      if (file) reply.type(file);
      // The schemas have checked the request by now.
      return handle(request.sellerContext, request as RequestTo<Id>, reply);
    },
  };
}

/** In a scope of its own, so that it takes no JSON and no other route takes its file. */
function registerUpload(api: FastifyInstance, types: string[], route: RouteOptions): void {
  api.register((scope, _options, done) => {
    scope.removeAllContentTypeParsers();
    if (route.config?.streamed) {
      scope.addContentTypeParser(types, (_, _file, parsed) => parsed(null));
    } else {
      scope.addContentTypeParser(types, { parseAs: 'buffer' }, (_, file, parsed) =>
        parsed(null, file),
      );
    }
    scope.route(route);
    done();
  });
}

/** Serves every endpoint in core's table. */
export function registerRoutes(api: FastifyInstance, routes: Routes): void {
  for (const id of OPERATION_IDS) {
    const { upload }: Endpoint = ENDPOINTS[id];
    const route = routeOptions(id, routes[id]);
    if (upload) registerUpload(api, [upload, ...(routes[id].otherTypes ?? [])], route);
    else api.route(route);
  }
}
