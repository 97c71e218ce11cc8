import { alertsAboutMessages, DEADLINE_NEAR, FAILURES_NAMED } from '@einvoice/core/alerts/messages';
import { later } from '@einvoice/core/time';
import type { AlertCheck } from './check';

export const messageAlerts: AlertCheck = async ({ store, clock, settings }) => {
  const now = clock();
  const groups = await store.messages.openGroups(now, later(now, DEADLINE_NEAR));
  const hasDatabase = settings.turnkey.databaseUrl !== null;
  return alertsAboutMessages(
    groups,
    await store.messages.latestFailed(FAILURES_NAMED),
    hasDatabase,
    now,
  );
};
