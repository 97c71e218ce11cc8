import type { Branch } from '@einvoice/core/api/track';
import { forAllSellers, type Context, type KnownSeller } from '../../context';
import { toTrack } from '../replies';

const allSellers = async (context: Context): Promise<KnownSeller[]> =>
  (await forAllSellers(context)).map(({ seller }) => seller);

/** The sellers here that name this one as their head office, retired or not. */
export const branchesOf = async (context: Context): Promise<KnownSeller[]> =>
  (await allSellers(context)).filter(({ headTaxId }) => headTaxId === context.seller.taxId);

/** Those that can be handed booklets, and any others that still hold some. */
export async function listBranches(context: Context): Promise<Branch[]> {
  const { store, seller: head, clock } = context;
  const held = await store.allSellers.tracks.assignedBy(head.taxId, { shareSealed: false });
  const bySeller = Map.groupBy(held, ({ sellerId }) => sellerId);
  return (await allSellers(context))
    .map(({ id, taxId, name, headTaxId, retiredAt }) => ({
      taxId,
      name,
      assignable: headTaxId === head.taxId && !retiredAt,
      tracks: (bySeller.get(id) ?? []).map((track) => toTrack(track, clock())),
    }))
    .filter(({ assignable, tracks }) => assignable || tracks.length > 0);
}
