import { later, MINUTE } from '@einvoice/core/time';
import type { AlertCheck } from './check';

/** Longer than a mail server takes to restart. */
const PATIENCE_MS = 10 * MINUTE;

const mailRefused: AlertCheck = async ({ store }) => {
  const refused = await store.mailRefusals.summary();
  return refused ? [{ kind: 'mail_refused', count: refused.count, subject: refused.number }] : [];
};

const mailDelayed: AlertCheck = async ({ store, clock }) => {
  const delay = await store.mailDelays.current(clock());
  if (!delay || clock() < later(delay.since, PATIENCE_MS)) return [];
  return [{ kind: 'mail_delayed', subject: 'SMTP_URL', cause: delay.cause }];
};

export const mailAlerts: AlertCheck = async (context) =>
  context.settings.mail ? [...(await mailDelayed(context)), ...(await mailRefused(context))] : [];
