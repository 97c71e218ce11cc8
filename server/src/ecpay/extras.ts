import { onePerSeller, type Context } from '../context';
import type { SaleExtras } from '../db/column-types';
import { shareCommits } from '../db/shared-commits';
import type { NewExtras } from '../store/ecpay/extras';
import type { SaleData } from './sale-shape';

const MAX_PER_COMMIT = 200;

/** What to keep for `GetIssue` of the invoice with this idempotency key. Many sales need no row. */
export function extrasRows(data: SaleData, key: string, version = 1): NewExtras[] {
  const remarks = data.Items.map(({ ItemRemark = '' }) => ItemRemark);
  const extras: SaleExtras = {
    customerId: data.CustomerID,
    phone: data.CustomerPhone,
    isNet: data.vat === '0' || undefined,
    remarks: remarks.some(Boolean) ? remarks : undefined,
  };
  return Object.values(extras).some(Boolean) ? [{ key, version, extras }] : [];
}

const queueOf = onePerSeller(({ store }) =>
  shareCommits(async (calls: NewExtras[][]) => {
    await store.ecpayExtras.add(calls.flat());
    return () => {};
  }, MAX_PER_COMMIT),
);

/** Never fails, since no invoice depends on them. */
export async function keepExtras(context: Context, rows: NewExtras[]): Promise<void> {
  if (rows.length === 0) return;
  const enqueue = queueOf(context);
  await enqueue(rows).catch((err: Error) =>
    context.log.warn({ err }, "A sale's extras were not kept"),
  );
}
