import assert from 'node:assert';
import type { NumberRange } from '@einvoice/core/api/track';
import { slice } from '@einvoice/core/tracks/changes';
import { within, type Allocation } from '@einvoice/core/tracks/track';
import type { Allotment } from '../../db/column-types';
import type { Transaction } from '../../store/store';
import type { TrackRow } from '../../store/tracks';

// Numbers pass between a head office and a branch by being cut out of one's track and put into the
// other's, in one transaction. So each number is in one track at all times, and the database refuses
// anything else. The caller holds the lock `tracks` and the numbering locks of both sellers.

/** The range that numbers come from, and the head office that it was allocated to. */
export interface Origin {
  headTaxId: string;
  allotment: Allotment;
}

export const allotmentOf = ({ allotment, startNo, endNo, source }: TrackRow): Allotment =>
  allotment ?? { startNo, endNo, source };

/** The track keeps what lies before the range. What lies after it becomes a track of its own. */
export async function cutOut(trx: Transaction, track: TrackRow, cut: NumberRange): Promise<void> {
  const { id, position, sellerId, skips, lastSaleAt, ...rest } = track;
  const { tracks, lostNumbers } = trx.ofSeller(sellerId);
  await lostNumbers.regainFrom(id, cut.startNo);
  if (track.startNo < cut.startNo) {
    const before = slice(track, track.startNo, cut.startNo - 1);
    await tracks.update(track, { ...before, skips: within(skips, before) });
  } else {
    await tracks.remove(id);
  }
  if (cut.endNo < track.endNo) {
    const after = slice(track, cut.endNo + 1, track.endNo);
    await tracks.add({ ...rest, ...after, firstNo: after.nextNo });
  }
}

/** Gives numbers that are in no track to a seller, as a new track. */
export async function giveTo(
  trx: Transaction,
  holder: { id: number; taxId: string },
  { period, prefix, startNo, endNo }: Allocation,
  { headTaxId, allotment }: Origin,
  now: Date,
): Promise<TrackRow> {
  const track = await trx.ofSeller(holder.id).tracks.add({
    ...{ period, prefix, startNo, endNo, headTaxId, allotment },
    ...{ firstNo: startNo, nextNo: startNo, lastNo: endNo, foreign: [] },
    source: holder.taxId === headTaxId ? allotment.source : 'assigned',
    state: 'active',
    createdAt: now.toISOString(),
  });
  return track ?? assert.fail('The numbers are still in another track');
}
