import type { BookletCount, Track, TrackAssignment } from '@einvoice/core/api/track';
import { invalidField, notFound, Refusal } from '@einvoice/core/refusal';
import { tidyCode } from '@einvoice/core/text';
import { checkAssignable, lastBooklets } from '@einvoice/core/tracks/booklets';
import type { Allocation } from '@einvoice/core/tracks/track';
import type { Context } from '../../context';
import { onceWithResult } from '../../idempotency/kept-results';
import type { Idempotency } from '../../idempotency/once';
import type { Transaction } from '../../store/store';
import type { TrackRow } from '../../store/tracks';
import { toTrack } from '../replies';
import { isDatabaseBehind } from '../restore-guard';
import { branchesOf } from './branches';
import { allotmentOf, cutOut, giveTo, type Origin } from './moving';

/** Moves booklets once for each idempotency key, and gives the track that got them. */
async function moveOnce(
  context: Context,
  idempotency: Idempotency | null,
  move: (trx: Transaction) => Promise<TrackRow>,
): Promise<Track> {
  // A restored database takes numbers for unused that any of the sellers may have given out.
  if (await isDatabaseBehind(context)) {
    throw new Refusal(
      'database_behind',
      'An old backup was probably restored. Run the command "restore reconcile".',
    );
  }
  return context.store.transaction(async (trx) => {
    await trx.lock('tracks');
    const moved = async (): Promise<Track> => toTrack(await move(trx), context.clock());
    return (await onceWithResult(trx, idempotency, moved)).result;
  });
}

/** Takes its seller's numbering lock, and gives the track as it stands then. */
async function lockForMove(trx: Transaction, found: TrackRow | undefined): Promise<TrackRow> {
  const locked = found && (await trx.ofSeller(found.sellerId).tracks.lockPeriods([found.period]));
  const track = locked?.find(({ id }) => id === found?.id);
  if (!track) throw notFound('track');
  if (track.state === 'sealed' || track.shareSealed) {
    throw new Refusal('period_closed', 'Its period is closed.');
  }
  if (track.state === 'waiting') {
    throw new Refusal('track_waiting', "Give the track's first free number before it is shared.");
  }
  return track;
}

/** Hands whole booklets from the unused end of a head office's track to one of its branches. */
export async function assignBooklets(
  context: Context,
  id: string,
  { sellerTaxId, booklets }: TrackAssignment,
  idempotency: Idempotency | null,
): Promise<Track> {
  const branch = (await branchesOf(context)).find(({ taxId }) => taxId === tidyCode(sellerTaxId));
  return moveOnce(context, idempotency, async (trx) => {
    const now = context.clock();
    const track = await lockForMove(trx, await trx.tracks.find(id));
    if (track.deleted) throw notFound('track');
    checkAssignable(track, now);
    // The answer is the same whether or not such a seller is on this server.
    if (!branch) {
      throw invalidField('sellerTaxId', 'invalid_choice', 'Must be a branch of this head office.');
    }
    if (branch.retiredAt) throw new Refusal('seller_retired', 'That branch has been retired.');

    const range = { ...track, ...lastBooklets(track, booklets) };
    const origin: Origin = { headTaxId: context.seller.taxId, allotment: allotmentOf(track) };
    await trx.ofSeller(branch.id).tracks.lockPeriods([track.period]);
    await cutOut(trx, await trx.tracks.update(track, origin), range);
    return giveTo(trx, branch, range, origin, now);
  });
}

/** Whether the track can simply run on into the range. */
const leadsTo = (track: TrackRow, range: Allocation, { allotment }: Origin): boolean =>
  track.state === 'active' &&
  track.prefix === range.prefix &&
  track.lastNo === range.startNo - 1 &&
  track.startNo >= allotment.startNo;

/** Takes whole booklets back from the unused end of a branch's track, even a stopped or deleted one. */
export const takeBackBooklets = (
  context: Context,
  id: string,
  { booklets }: BookletCount,
  idempotency: Idempotency | null,
): Promise<Track> =>
  moveOnce(context, idempotency, async (trx) => {
    const { seller, clock } = context;
    const [found] = await trx.allSellers.tracks.assignedBy(seller.taxId, { id });
    const own = found ? await trx.tracks.lockPeriods([found.period]) : [];
    const track = await lockForMove(trx, found);

    const range = { ...track, ...lastBooklets(track, booklets) };
    const origin: Origin = { headTaxId: seller.taxId, allotment: allotmentOf(track) };
    await cutOut(trx, track, range);
    const before = own.find((each) => leadsTo(each, range, origin));
    return before
      ? trx.tracks.update(before, { ...origin, endNo: range.endNo, lastNo: range.endNo })
      : giveTo(trx, seller, range, origin, clock());
  });
