import type { Role } from '@einvoice/core/api/key';

/** The key behind a request. */
export interface Caller {
  name: string;
  role: Role;
}

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller;
  }
  interface FastifyContextConfig {
    /** The least role that may call the route. A route that names none is for administrators. */
    role?: Role;
  }
  interface FastifySchema {
    /** One line for the API reference. */
    summary?: string;
    /** Keeps the route out of the API reference. */
    hide?: boolean;
  }
}
