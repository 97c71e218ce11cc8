import assert from 'node:assert';
import { onePerServer, type Context } from '../../context';
import { isOutage } from '../../db/errors';
import { shareCommits } from '../../db/shared-commits';
import type { JointOutcome, SellersSales } from '../../store/joint-sales';
import type { Ground, NumberedSales, SaveOutcome } from '../../store/sales';
import { noteRush } from './rush';

// Each seller numbers its sales in a queue of its own. While one of them is committing, the others'
// commits go together, in the same way as one seller's sales do.

const MAX_SELLERS_PER_COMMIT = 32;

type Call = SellersSales & { context: Context };

const saveAlone = ({ context, tracks, sales }: Call): Promise<SaveOutcome> =>
  context.store.sales.saveIfUnchanged({ tracks, records: [] }, sales);

function outcomeOf({ sellerId, tracks, sales }: Call, joint: JointOutcome): SaveOutcome {
  return {
    saved: !joint.passedOver.includes(sellerId),
    records: [],
    warnings: joint.warnings ?? {},
    tracks: tracks.map((track) => {
      const version = joint.versions?.[track.id];
      const drawn = sales.drawn.find(({ id }) => id === track.id);
      return version ? { ...track, ...drawn, version } : track;
    }),
  };
}

const laneOf = onePerServer(() => ({
  committing: 0,
  saveJointly: shareCommits<Call, SaveOutcome>(async (calls) => {
    const { context } = calls[0] ?? assert.fail();
    try {
      const joint = await context.store.allSellers.sales.saveUnchanged(calls);
      return (call) => outcomeOf(call, joint);
    } catch (error) {
      if (isOutage(error as Error)) throw error;
      // Nothing was stored. Each tries alone, so that only the seller at fault fails.
      return saveAlone;
    }
  }, MAX_SELLERS_PER_COMMIT),
}));

/** Like `saveIfUnchanged`, outside a transaction and for new keys. If it stores nothing, the ground may be stale. */
export function saveWithOthers(
  context: Context,
  { tracks }: Ground,
  sales: NumberedSales,
): Promise<SaveOutcome> {
  const lane = laneOf(context);
  // The joint statement checks no orders, and needs something to insert.
  const canJoin = sales.freeOrders.length === 0 && sales.invoices.length > 0;
  const save = lane.committing > 0 && canJoin ? lane.saveJointly : saveAlone;
  if (lane.committing > 1) noteRush(context);
  lane.committing += 1;
  return save({ context, sellerId: context.seller.id, tracks, sales }).finally(() => {
    lane.committing -= 1;
  });
}
