import { API_PREFIX } from '@einvoice/core/api/endpoints';
import type { FastifyInstance } from 'fastify';
import { alertRoutes } from './alerts/routes';
import { expireOffers } from './allowances/offers';
import { allowanceRoutes } from './allowances/routes';
import { useBuyerPages } from './buyer/pages';
import {
  forFirstSeller,
  openContext,
  type Clock,
  type Context,
  type ServerContext,
} from './context';
import { customerRoutes } from './customers/routes';
import type { Database } from './db/database';
import { issueDueDrafts } from './drafts/issuing';
import { draftRoutes } from './drafts/routes';
import { useCallbacks } from './ecpay/callbacks';
import { useEcpay } from './ecpay/routes';
import { createApp, unknownRoute } from './http/app';
import { useLoadLimit } from './http/load-limit';
import { registerRoutes } from './http/register';
import type { Routes } from './http/route';
import { serveWebApp } from './http/web-app';
import { importSchedules } from './imports/imports';
import { importRoutes } from './imports/routes';
import { invoiceRoutes } from './invoices/routes';
import { createKeyChecks } from './keys/key-check';
import { keyRoutes } from './keys/routes';
import { linkingRoutes } from './linking/routes';
import { useNotices } from './notices/notices';
import { mailRoutes } from './notices/routes';
import { healthRoutes } from './operations/health';
import { useOpenApi } from './operations/openapi/openapi';
import { useOperations } from './operations/operations';
import { closeAllDue } from './periods/closing';
import { periodRoutes } from './periods/routes';
import { productRoutes } from './products/routes';
import { rendererOf } from './proofs/renderer';
import { proofRoutes } from './proofs/routes';
import { createScheduler, type Schedule, type Scheduler } from './scheduler/scheduler';
import { sellerRoutes } from './sellers/routes';
import { checkSecretKey } from './sellers/secret-key';
import type { Settings } from './settings';
import { setupRoutes } from './setup/routes';
import { takingsRoutes } from './takings/routes';
import { trackRoutes } from './tracks/routes';
import { followClock } from './tracks/trusted-time';
import { transmissionRoutes } from './transmission/routes';
import { openTransmission } from './transmission/schedules';
import { winnerRoutes } from './winners/routes';

export interface ServerOptions {
  settings: Settings;
  clock: Clock;
  /** The built browser app, to serve at `/`. */
  webDir?: string;
}

export interface Server {
  /** Listening starts the scheduler. Closing finishes what was accepted, then frees everything. */
  app: FastifyInstance;
  /** That of the first seller. */
  context: Context;
  database: Database;
  scheduler: Scheduler;
}

const ROUTES: Routes = {
  ...invoiceRoutes,
  ...draftRoutes,
  ...importRoutes,
  ...allowanceRoutes,
  ...productRoutes,
  ...customerRoutes,
  ...takingsRoutes,
  ...proofRoutes,
  ...mailRoutes,
  ...linkingRoutes,
  ...winnerRoutes,
  ...trackRoutes,
  ...transmissionRoutes,
  ...periodRoutes,
  ...sellerRoutes,
  ...healthRoutes,
  ...alertRoutes,
  ...setupRoutes,
  ...keyRoutes,
};

const bookkeeping = (server: ServerContext): Schedule => ({
  name: 'bookkeeping',
  everyMs: server.settings.turnkey.pollMs,
  jobs: [
    () => followClock(server),
    () => server.store.allSellers.invoiceTallies.merge(),
    (pass) => closeAllDue(server, pass),
    () => expireOffers(server),
    (pass) => issueDueDrafts(server, pass),
  ],
});

export async function createServer({ settings, clock, webDir }: ServerOptions): Promise<Server> {
  const { context: server, database } = await openContext(settings, clock);
  await checkSecretKey(server.store, settings).catch(async (error: unknown) => {
    await database.close();
    throw error;
  });
  const app = createApp(server);
  // These hooks run last to first, so the database outlasts all that uses it.
  app.addHook('onClose', () => database.close());
  app.addHook('onClose', () => rendererOf(server).close());

  const { requireKey, countWrongKey } = await createKeyChecks(app, server);
  useOperations(app, server, requireKey);
  await useOpenApi(app);

  const { schedules, mailLink, queues } = await useNotices(app, server);
  const { inbound, outbound, close } = openTransmission(server);
  const scheduler = createScheduler(server, [
    inbound,
    bookkeeping(server),
    ...importSchedules(server),
    outbound,
    ...schedules,
    ...(await useCallbacks(server, queues)),
  ]);
  app.addHook('onListen', async () => scheduler.start());
  app.addHook('onClose', () => scheduler.stop().then(close));

  await app.register(
    async (api) => {
      api.addHook('onRequest', requireKey);
      useLoadLimit(api);
      registerRoutes(api, ROUTES);
      api.all('/*', { config: { role: 'readonly' } }, unknownRoute);
    },
    { prefix: API_PREFIX },
  );
  await useEcpay(app, server, countWrongKey);
  await useBuyerPages(app, server, mailLink);
  if (webDir) await serveWebApp(app, webDir);
  return { app, context: forFirstSeller(server), database, scheduler };
}
