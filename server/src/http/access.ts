import type { Endpoint, OperationId } from '@einvoice/core/api/endpoints';
import type { Role } from '@einvoice/core/api/key';
import type { Context } from '../context';

/** The key behind a request. */
export interface Caller {
  name: string;
  role: Role;
  allSellers: boolean;
}

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller;
    sellerContext: Context;
  }
  interface FastifyContextConfig {
    /** The least role that may call the route. A route that names none is for administrators. */
    role?: Role;
    sellers?: Endpoint['sellers'];
    /** For the API reference, which leaves out a route that has none. */
    operation?: { id: OperationId; summary: string; example?: unknown };
  }
}
