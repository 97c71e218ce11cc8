import { assignObstacle, spareBooklets } from '@einvoice/core/tracks/booklets';
import { BOOKLET, rangeLabel } from '@einvoice/core/tracks/track';
import { whileClosing } from '../../periods/closing';
import { reportShares, sharesOf } from '../../periods/share-reports';
import { SetupError } from '../../settings';
import { listBranches } from '../../tracks/shares/branches';
import { assignBooklets } from '../../tracks/shares/handing-over';
import type { Check, Round } from './round';

/** The branch that must get a booklet, unless one holds some of this period already. */
async function branchToSupply({ context, period }: Round): Promise<string | undefined> {
  if ((await sharesOf(context, context.store, period)).length > 0) return undefined;
  return (await listBranches(context)).find(({ assignable }) => assignable)?.taxId;
}

export const numbersToShare = async (round: Round): Promise<number> =>
  (await branchToSupply(round)) ? BOOKLET : 0;

async function handOver({ context, period }: Round, sellerTaxId: string): Promise<void> {
  const tracks = await context.store.tracks.of([period]);
  const track = tracks.findLast(
    (each) =>
      each.state === 'active' && spareBooklets(each) > 0 && !assignObstacle(each, context.clock()),
  );
  if (!track)
    throw new SetupError('Item A8 needs a whole unused booklet. Add one, and run this again.');
  await assignBooklets(context, track.id, { sellerTaxId, booklets: 1 }, null);
}

/** Item A8, which only a head office has. It reports the shares and leaves the period open. */
export async function advanceShares(round: Round): Promise<Check[]> {
  const { context, period } = round;
  const branch = await branchToSupply(round);
  if (branch) await handOver(round, branch);
  await whileClosing(context, (trx) => reportShares(context, trx, period));

  const shares = await sharesOf(context, context.store, period);
  if (shares.length === 0) return [];
  const numbers = [...new Set(shares.map(({ share }) => rangeLabel(share)))].join(', ');
  const messages = shares.flatMap(({ message }) => message ?? []);
  return [{ id: 'A8', title: "Branches' shares (E0401)", numbers, messages }];
}
