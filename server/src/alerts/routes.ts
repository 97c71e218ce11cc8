import type { Routes } from '../http/route';
import { listAlerts } from './alerts';

export const alertRoutes: Routes<'listAlerts'> = {
  listAlerts: {
    summary: 'List what needs attention',
    handle: async (context) => ({ items: await listAlerts(context), nextCursor: null }),
  },
};
