import { API_PREFIX } from '@einvoice/core/api/endpoints';
import type { FastifyInstance } from 'fastify';
import { alertRoutes } from './alerts/routes';
import { allowanceRoutes } from './allowances/routes';
import { openContext, type Clock, type Context } from './context';
import { createApp, unknownRoute } from './http/app';
import { useLoadLimit } from './http/load-limit';
import { registerRoutes } from './http/register';
import type { Routes } from './http/route';
import { serveWebApp } from './http/web-app';
import { createIssuer } from './invoices/issuing/issue';
import { invoiceRoutes } from './invoices/routes';
import { mergeTallies } from './invoices/tallies';
import { createKeyCheck } from './keys/key-check';
import { keyRoutes } from './keys/routes';
import { useNotices } from './notices/notices';
import { healthRoutes } from './operations/health';
import { useOpenApi } from './operations/openapi/openapi';
import { useOperations } from './operations/operations';
import { closeDuePeriods } from './periods/closing';
import { createDownloads } from './periods/exports/downloads';
import { periodRoutes } from './periods/routes';
import { createPrinting } from './proofs/printing';
import { rendererOf } from './proofs/renderer';
import { proofRoutes } from './proofs/routes';
import type { Settings } from './settings';
import { trackRoutes } from './tracks/routes';
import { createLoop, type Loop } from './transmission/loop/loop';
import { transmissionRoutes } from './transmission/routes';

export interface ServerOptions {
  settings: Settings;
  clock: Clock;
  /** The built browser app, to serve at `/`. */
  webDir?: string;
}

export interface Server {
  /** Listening starts the loop. Closing finishes what was accepted, then frees everything. */
  app: FastifyInstance;
  context: Context;
  loop: Loop;
}

function serveApi(api: FastifyInstance, context: Context): void {
  const renderer = rendererOf(context);
  api.addHook('onClose', () => renderer.close());
  const routes: Routes = {
    ...invoiceRoutes(createIssuer(context)),
    ...allowanceRoutes,
    ...proofRoutes(renderer, createPrinting(context, renderer)),
    ...trackRoutes,
    ...transmissionRoutes,
    ...periodRoutes(createDownloads(context.db)),
    ...healthRoutes,
    ...alertRoutes,
    ...keyRoutes,
  };
  registerRoutes(api, routes, () => context);
  api.all('/*', { config: { role: 'readonly' } }, unknownRoute);
}

export async function createServer({ settings, clock, webDir }: ServerOptions): Promise<Server> {
  const context = await openContext(settings, clock);
  const app = createApp(context);
  // These hooks run last to first, so the database outlasts all that uses it.
  app.addHook('onClose', () => context.db.destroy());

  const requireKey = await createKeyCheck(app, context);
  useOperations(app, context, requireKey);
  await useOpenApi(app);
  const noticeJobs = await useNotices(app, context);
  const loop = createLoop(context, [mergeTallies, closeDuePeriods, ...noticeJobs]);
  app.addHook('onListen', async () => loop.start());
  app.addHook('onClose', () => loop.stop());

  await app.register(
    async (api) => {
      api.addHook('onRequest', requireKey);
      useLoadLimit(api);
      serveApi(api, context);
    },
    { prefix: API_PREFIX },
  );
  if (webDir) await serveWebApp(app, webDir);
  return { app, context, loop };
}
