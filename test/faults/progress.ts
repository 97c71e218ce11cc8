import { statfsSync } from 'node:fs';
import { tmpdir } from 'node:os';
import type { Chain } from './rig/chain';
import type { Run } from './run';

const STUCK_AFTER_MS = 30_000;

export const megabytes = (bytes: number) => Math.round(bytes / 2 ** 20);

export function freeGigabytes() {
  const { bavail, bsize } = statfsSync(tmpdir());
  return (bavail * bsize) / 2 ** 30;
}

/** One line on how the run stands. */
export async function describeProgress({ fleet, turnkey, receivers }: Chain, run: Run) {
  const { webhooks, mail, salesAnnounced, ...receiving } = await receivers.ask('counts');
  const invoices = run.staff.journal.sales.length;
  const stuck = [...run.striking].filter(([, since]) => performance.now() > since + STUCK_AFTER_MS);
  return [
    `${Math.round(process.uptime())} s: ${invoices} invoices, ${fleet.seen.kills} kills`,
    `${turnkey.log.length} files, ${webhooks.notices} webhooks`,
    `${Math.max(0, invoices - salesAnnounced)} sales unannounced, ${mail.notices} mails`,
    `MB: ${fleet.seen.peakMegabytes} server, ${megabytes(process.memoryUsage.rss())} clients`,
    `${receiving.megabytes} receivers, ${freeGigabytes().toFixed(1)} GB free`,
    ...stuck.map(([name]) => `waiting on "${name}"`),
  ].join(', ');
}
