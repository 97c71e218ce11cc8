import { isDeepStrictEqual } from 'node:util';
import type { WinnerImport } from '@einvoice/core/api/winner';
import { drawAt } from '@einvoice/core/deadline';
import { later } from '@einvoice/core/time';
import { mergePrizes, prizeOf, type ListedPrize, type Prize } from '@einvoice/core/winners/claim';
import type { Context } from '../context';
import { giveWayToSales } from '../invoices/issuing/rush';
import type { Transaction } from '../store/store';
import { recordPrizes, TIME_TO_MAIL } from './news';
import { countParts, isListFor } from './parts';

const ROWS_AT_ONCE = 1000;

const byNumber = <Item extends { number: string }>(items: Item[]): Map<string, Item> =>
  new Map(items.map((item) => [item.number, item]));

const byPeriod = (prizes: ListedPrize[]): Map<string, ListedPrize[]> =>
  Map.groupBy(prizes, ({ period }) => period);

async function saveRows(
  context: Context,
  trx: Transaction,
  { period, rows, by }: { period: string; rows: ListedPrize[]; by: string | null },
): Promise<Pick<WinnerImport, 'added' | 'changed'>> {
  const { mail, memberCarrierType } = context.settings;
  const numbers = rows.map(({ number }) => number);
  // An unknown number has no invoice to lock.
  await trx.lock('winners');
  const invoices = byNumber(await trx.winners.lockInvoices(period, numbers));
  const stored = byNumber(await trx.winners.prizes(period, numbers));
  const now = context.clock();

  const merged = new Map(stored);
  for (const row of rows) {
    const prize = prizeOf(row, invoices.get(row.number), memberCarrierType);
    merged.set(row.number, mergePrizes(merged.get(row.number) ?? prize, prize));
  }
  const changed = [...merged.values()].filter(
    (prize) => !isDeepStrictEqual(prize, stored.get(prize.number)),
  );

  const [at, afterMail] = [now.toISOString(), later(now, TIME_TO_MAIL).toISOString()];
  function unreachedFrom({ claim, number }: Prize): string | null {
    if (claim !== 'proof') return null;
    return mail && invoices.get(number)?.buyerEmail ? afterMail : at;
  }
  await trx.winners.save(
    changed.map((prize) => ({ unreachedFrom: unreachedFrom(prize), ...prize })),
  );

  await recordPrizes(context, trx, { prizes: changed, earlier: [...stored.values()], by });
  const added = merged.size - stored.size;
  return { added, changed: changed.length - added };
}

/** By period. A list in which the seller has no winner concerns it only while it waits for one. */
async function listsFor(
  context: Context,
  prizes: ListedPrize[],
): Promise<Map<string, ListedPrize[]>> {
  const { store, seller, clock } = context;
  const listed = prizes.filter((prize) => isListFor(context, prize));
  const drawn = [...byPeriod(listed).keys()].filter((period) => clock() >= drawAt(period));
  const awaited = await store.draws.awaitedAmong(drawn);
  return byPeriod(
    listed.filter(
      ({ sellerTaxId, period }) => sellerTaxId === seller.taxId || awaited.includes(period),
    ),
  );
}

/** Stores the seller's own rows, a few at a time. It is harmless to repeat, also after a crash. */
export async function importPrizes(
  context: Context,
  prizes: ListedPrize[],
  by: string | null,
): Promise<WinnerImport> {
  const { store, seller, clock } = context;
  const own = prizes.filter(({ sellerTaxId }) => sellerTaxId === seller.taxId);
  let [added, changed] = [0, 0];
  for (const [period, listed] of byPeriod(own)) {
    for (let start = 0; start < listed.length; start += ROWS_AT_ONCE) {
      const rows = listed.slice(start, start + ROWS_AT_ONCE);
      await giveWayToSales(context);
      const saved = await store.transaction((trx) => saveRows(context, trx, { period, rows, by }));
      added += saved.added;
      changed += saved.changed;
    }
  }

  const lists = await listsFor(context, prizes);
  // Last, so that a list which was broken off still counts as missing.
  await countParts(context, prizes);
  for (const [period, listed] of lists) {
    const listedAt = clock().toISOString();
    const hasMembers = listed.some(({ heldOn }) => heldOn === 'member');
    // What comes before the draw cannot be its list.
    const membersListedAt = hasMembers && clock() >= drawAt(period) ? listedAt : null;
    const isNews = added + changed > 0 || !(await store.draws.of(period));
    await store.draws.note({
      period,
      listedAt,
      membersListedAt,
      checkedAt: by && isNews ? listedAt : null,
    });
  }
  const repeated = own.length - added - changed;
  return { periods: [...lists.keys()].sort(), added, changed, repeated };
}
