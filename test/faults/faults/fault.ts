import { readdir } from 'node:fs/promises';
import type { AlertKind } from '@einvoice/core/api/alert';
import { ifMissing } from '@einvoice/server/turnkey/fs-errors';
import type { Random } from '../../support/random';
import type { Staff } from '../clients/staff';
import type { Sale } from '../journal';
import type { Chain } from '../rig/chain';
import { until } from '../waiting';

export type Scene = Chain & { staff: Staff; random: Random };

/** Does harm and undoes it. Truthy only if the harm was seen to strike a server. */
export type Fault = (scene: Scene) => Promise<unknown>;

/** How the proxy tells the server's transactions apart. */
export const TRANSACTIONS = {
  'a sale': /"random_?code":/i,
  "a file's name": /"staged_at":/,
  'a pickup': /"state":"taken"/,
  'a verdict': /"state":"uploaded"/,
  'an intent to withdraw': /"withdrawing":true/,
  'a withdrawal': /"state":"withdrawn"/,
  'an allowance': /"subject":"allowance","from":null/,
  "an allowance's void": /"subject":"allowance","from":"issued"/,
  'an annulment': /"to":"annulled"/,
  "a draft's invoice": /"idempotency_?key":"draft:/i,
  "an import's preview": /insert into "?import_orders/,
  'an imported invoice': /"idempotency_?key":"import:/i,
  "an import's progress": /update "?import_orders/,
  "ECPay's Issue": /"idempotency_?key":"ecpay:/i,
  "ECPay's Allowance": /insert into "?ecpay_allowances/,
  'the queuing of notices': /set awaits_notices = false/,
};

const ALERT_POLL_MS = 300;

/** Waits until an alert that mentions this text is raised, or with `raised` false, is gone. */
export const untilAlert = ({ client }: Chain, kind: AlertKind, text: string, raised = true) =>
  until(async () => {
    const { items } = await client.get('alerts');
    return raised === items.some((alert) => alert.kind === kind && alert.message.includes(text));
  }, ALERT_POLL_MS);

/** Waits for such a sale among those acknowledged from now on. */
export function untilSale({ staff }: Scene, test: (sale: Sale) => boolean = () => true) {
  const { sales } = staff.journal;
  const from = sales.length;
  return until(() => sales.slice(from).find(test));
}

/** The latest sale that nobody has corrected and whose file lies in SRC now, if there is one. */
export async function saleOnOffer({ folders, staff }: Scene) {
  const files = (await readdir(folders.source('F0401')).catch(ifMissing)) ?? [];
  const numbers = new Set(files.map((name) => name.split('-')[1]));
  return staff.recentSales().findLast((sale) => numbers.has(sale.number) && !sale.corrections);
}
