import { subtract } from '@einvoice/core/tracks/ranges';
import { rangeLabel, within, type Allocation } from '@einvoice/core/tracks/track';
import type { Context } from '../../context';
import { SetupError } from '../../settings';
import type { SellerRow } from '../../store/sellers';
import type { Transaction } from '../../store/store';
import { allOf } from '../adding';
import { readHoldings, type Holding } from './holdings';
import { allotmentOf, cutOut, giveTo } from './moving';

async function sellerOf(trx: Transaction, taxId: string, holding: Holding): Promise<SellerRow> {
  const seller = await trx.sellers.find(taxId);
  if (seller) return seller;
  throw new SetupError(
    `The backup lacks the seller ${taxId}, which has a share in ${rangeLabel(holding)}. ` +
      'Add that seller again, then run this again.',
  );
}

/** If the backup lacks the range itself. It waits, since nothing shows what another system used of it. */
async function recoverAllotment(trx: Transaction, holding: Holding, now: Date): Promise<void> {
  const { period, prefix, headTaxId, allotment } = holding;
  const known = await trx.allSellers.tracks.overlapping({ period, prefix, ...allotment });
  if (subtract([holding], known).length === 0) return;
  const head = await sellerOf(trx, headTaxId, holding);
  for (const gap of subtract([allotment], known)) {
    await trx.ofSeller(head.id).tracks.add({
      ...allOf({ period, prefix, ...gap }),
      ...{ nextNo: gap.startNo, foreign: [], headTaxId, allotment, source: allotment.source },
      state: 'waiting',
      createdAt: now.toISOString(),
    });
  }
}

/** Gives what it moved. */
async function restore(trx: Transaction, holding: Holding, now: Date): Promise<Holding[]> {
  const { headTaxId, allotment, startNo } = holding;
  const holder = await sellerOf(trx, holding.holderTaxId, holding);
  await recoverAllotment(trx, holding, now);
  for (const { sellerId } of await trx.allSellers.tracks.overlapping(holding)) {
    await trx.ofSeller(sellerId).tracks.lockPeriods([holding.period]);
  }
  const moved: Holding[] = [];
  for (const track of await trx.allSellers.tracks.overlapping(holding)) {
    const isHolders = track.sellerId === holder.id;
    if (isHolders && track.nextNo >= startNo) continue;
    const origin = { headTaxId, allotment: track.allotment ?? allotment };
    const shared = await trx.ofSeller(track.sellerId).tracks.update(track, origin);
    if (isHolders) {
      // It was sold from as a track of its own, so its mark must not pass the numbers before it.
      await cutOut(trx, shared, { startNo, endNo: startNo - 1 });
    } else {
      const part = { ...holding, ...within([holding], track)[0] };
      await cutOut(trx, shared, part);
      await giveTo(trx, holder, part, origin, now);
      moved.push(part);
    }
  }
  return moved;
}

/** A booklet that the seller sold from is its own, though the backup gives it to its head office or a branch. */
async function impliedBy(
  { seller }: Context,
  trx: Transaction,
  sold: Allocation,
): Promise<Holding[]> {
  const holdings: Holding[] = [];
  for (const track of await trx.allSellers.tracks.overlapping(sold)) {
    if (track.sellerId === seller.id) continue;
    const headTaxId = track.headTaxId ?? (await trx.sellers.get(track.sellerId)).taxId;
    if (![seller.taxId, seller.headTaxId].includes(headTaxId)) continue;
    const part = { ...sold, ...within([sold], track)[0] };
    holdings.push({ ...part, holderTaxId: seller.taxId, headTaxId, allotment: allotmentOf(track) });
  }
  return holdings;
}

/**
 * Gives every seller back the booklets that it sold from, or reported, after a restored backup was made.
 * `sold` are those that Turnkey's files show this seller to have sold from, for when STATE_DIR was lost.
 */
export async function restoreShares(context: Context, sold: Allocation[]): Promise<Holding[]> {
  const holdings = await readHoldings(context);
  return context.store.transaction(async (trx) => {
    await trx.lock('tracks');
    const implied = await Array.fromAsync(sold, (booklet) => impliedBy(context, trx, booklet));
    const moved = await Array.fromAsync([...holdings, ...implied.flat()], (holding) =>
      restore(trx, holding, context.clock()),
    );
    return moved.flat();
  });
}
