import type { Routes } from '../http/route';
import { listAlerts } from './alerts';

export const alertRoutes: Routes<'listAlerts'> = {
  listAlerts: {
    summary: 'List what needs attention',
    handle: async (context, { caller }) => ({
      items: await listAlerts(context, caller),
      nextCursor: null,
    }),
  },
};
