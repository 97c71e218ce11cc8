import type { FilingFigures } from '@einvoice/core/api/period';
import { isFiled } from '@einvoice/core/deadline';
import { periodOf } from '@einvoice/core/period';
import { filingFigures } from '@einvoice/core/periods/filing';
import { acknowledged, checkEnded, markedFiled } from '@einvoice/core/periods/filing-mark';
import type { Context } from '../context';
import type { Filing } from '../store/filings';
import type { Tables, Transaction } from '../store/store';

export async function readFigures(store: Tables, period: string): Promise<FilingFigures> {
  const sales = await store.invoiceTallies.of(period);
  const live = sales.filter(({ status }) => status === 'issued');
  return filingFigures(live, await store.allowanceTallies.of(period));
}

/** It stays so until the transaction ends. The running period cannot be filed, and needs no lock. */
export async function lockFiling(trx: Transaction, period: string, now: Date): Promise<Filing> {
  if (period >= periodOf(now)) return { period, filedAt: null, changes: null };
  await trx.lock('filing');
  return trx.filings.of(period);
}

/** Call it before changing a period's figures. If the period is filed, that raises an alert. */
export async function noteChange(trx: Transaction, period: string, now: Date): Promise<void> {
  const { filedAt, changes } = await lockFiling(trx, period, now);
  if (!isFiled(period, filedAt, now)) return;
  const { count, before } = changes ?? { count: 0, before: await readFigures(trx, period) };
  await trx.filings.save({ period, filedAt, changes: { count: count + 1, before } });
}

const editFiling = (
  { store, clock }: Context,
  period: string,
  edit: (filing: Filing, now: Date) => Partial<Filing>,
): Promise<void> =>
  store.transaction(async (trx) => {
    const now = clock();
    checkEnded(period, now);
    const filing = await lockFiling(trx, period, now);
    await trx.filings.save({ ...filing, ...edit(filing, now) });
  });

export const markFiled = (context: Context, period: string): Promise<void> =>
  editFiling(context, period, markedFiled);

/** For a mark made by mistake. Changes that have been noted still wait to be acknowledged. */
export const unmarkFiled = (context: Context, period: string): Promise<void> =>
  editFiling(context, period, () => ({ filedAt: null }));

export const acknowledgeChanges = (context: Context, period: string, seen: number): Promise<void> =>
  editFiling(context, period, (filing) => acknowledged(filing, seen));
