import { drawAt } from '@einvoice/core/deadline';
import type { ListedPrize } from '@einvoice/core/winners/claim';
import type { Context } from '../context';
import { giveWayToSales } from '../invoices/issuing/rush';

const ROWS_AT_ONCE = 5000;

/** An invoice may be listed once for each of two prizes. */
const keyOf = ({ number, prizeAmount }: ListedPrize): string => `${number} ${prizeAmount}`;

/** A part that has as many rows as it counts promises no others. */
const expectedBy = (rows: ListedPrize[]): number =>
  [...Map.groupBy(rows, ({ part }) => part)]
    .filter(([{ total }, ofPart]) => total > ofPart.length)
    .reduce((most, [{ total }]) => Math.max(most, total), 0);

/** A head office's list is its branches' too, so it is also news to one that has no winner in it. */
export const isListFor = (
  { seller, settings }: Context,
  { sellerTaxId, part }: ListedPrize,
): boolean =>
  sellerTaxId === seller.taxId || part.list.startsWith(settings.headTaxId ?? seller.taxId);

/** Notes how much of each list has come. `prizes` has other branches' rows too, as a list's count does. */
export async function countParts(context: Context, prizes: ListedPrize[]): Promise<void> {
  const { store, clock } = context;
  for (const [period, ofPeriod] of Map.groupBy(prizes, (prize) => prize.period)) {
    if (clock() < drawAt(period)) continue;
    for (const [list, rows] of Map.groupBy(ofPeriod, ({ part }) => part.list)) {
      for (let start = 0; start < rows.length; start += ROWS_AT_ONCE) {
        const keys = rows.slice(start, start + ROWS_AT_ONCE).map(keyOf);
        await giveWayToSales(context);
        await store.draws.addListRows(period, list, keys);
      }
      const hasMembers = rows.some((row) => isListFor(context, row) && row.heldOn === 'member');
      await store.draws.countListRows({ period, list, hasMembers, expected: expectedBy(rows) });
    }
  }
}
