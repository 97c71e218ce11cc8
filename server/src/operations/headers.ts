import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

const pageHeaders = helmet({
  contentSecurityPolicy: {
    // The defaults would upgrade to https, which a server on loopback does not speak.
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      // The scanner and the PDF view are WebAssembly.
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ["'self'", 'blob:', 'data:'],
      // A proof is printed from a frame, in which the browser embeds the PDF as an object.
      frameSrc: ["'self'", 'blob:'],
      objectSrc: ['blob:'],
      workerSrc: ["'self'", 'blob:'],
      // Connection Setup takes any server's address.
      connectSrc: ["'self'", 'https:', 'http://localhost:*', 'http://127.0.0.1:*'],
      baseUri: ["'none'"],
      formAction: ["'self'"],
      frameAncestors: ["'self'"],
    },
  },
  strictTransportSecurity: { includeSubDomains: false },
});

// No browser runs an API reply, so these few do, and every sale is spared the rest.
const API_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'x-content-type-options': 'nosniff',
};

export function useSecurityHeaders(app: FastifyInstance): void {
  app.addHook('onRequest', (request, reply, done) => {
    if (/^\/(v1|B2CInvoice)\//.test(request.routeOptions.url ?? '')) {
      reply.headers(API_HEADERS);
      return done();
    }
    reply.header('permissions-policy', 'camera=(self), microphone=(), geolocation=()');
    pageHeaders(request.raw, reply.raw, () => done());
  });
}
