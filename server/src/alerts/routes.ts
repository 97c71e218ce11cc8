import type { Alert } from '@einvoice/core/api/alert';
import type { Page } from '@einvoice/core/api/page';
import type { FastifyInstance } from 'fastify';
import type { Context } from '../context';
import { listAlerts } from './alerts';

export function alertRoutes(api: FastifyInstance, context: Context): void {
  api.get('/alerts', {
    config: { role: 'readonly' },
    schema: { summary: 'List what needs attention' },
    handler: async (): Promise<Page<Alert>> => ({
      items: await listAlerts(context),
      nextCursor: null,
    }),
  });
}
