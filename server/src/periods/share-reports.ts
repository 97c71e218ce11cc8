import assert from 'node:assert';
import { isDeepStrictEqual } from 'node:util';
import type { Share, ShareStanding } from '@einvoice/core/api/period';
import { countNumbers, merge } from '@einvoice/core/tracks/ranges';
import { overlaps, within, type Allocation } from '@einvoice/core/tracks/track';
import { OPEN_STATES } from '@einvoice/core/transmission/message';
import type { Context } from '../context';
import { changeStates } from '../outbox/states';
import type { MessageRow } from '../store/messages/messages';
import type { Tables, Transaction } from '../store/store';
import type { TrackRow } from '../store/tracks';
import { allotmentOf } from '../tracks/shares/moving';
import { isUnderWay, queueReport } from './report-messages';

// What we take the platform to want of E0401. No source says it all, so these guesses are kept here.
// - The head office sends one for each seller that holds a part of a range, itself included.
// - Each names the whole range as it was allocated, and the seller's parts of it.
// - Sending a range again erases what was stored of it, so if one share changes, all are sent again.

/** A share as it is now, with the message that stands for it, if one does. */
export interface ReportedShare {
  share: Share;
  sellerName: string;
  message?: MessageRow;
}

function shareIn({ content }: MessageRow): Share {
  assert(content && 'parts' in content);
  return content;
}

/** Those that a branch has part of, and those reported as such before all was taken back. */
function splitRanges(tracks: TrackRow[], sent: Share[], headId: number): Allocation[] {
  const split = tracks.filter(
    (track) => track.sellerId !== headId || sent.some((share) => overlaps(share, track)),
  );
  const ranges = split.map((track): [string, Allocation] => {
    const { startNo, endNo } = allotmentOf(track);
    return [track.prefix + startNo, { period: track.period, prefix: track.prefix, startNo, endNo }];
  });
  return [...new Map(ranges).values()];
}

/** Nothing for a seller that has handed no booklet over. */
export async function sharesOf(
  { seller: head }: Context,
  store: Tables,
  period: string,
): Promise<ReportedShare[]> {
  const assigned = await store.allSellers.tracks.assignedBy(head.taxId, { period });
  const messages = await store.messages.reportsOn(period, 'E0401');
  if (assigned.length + messages.length === 0) return [];
  const tracks = [...(await store.tracks.of([period])), ...assigned];
  const sellers = await store.sellers.all();

  return splitRanges(tracks, messages.map(shareIn), head.id).flatMap((range) => {
    const inRange = tracks.filter((track) => overlaps(track, range));
    const sent = messages.filter((message) => overlaps(shareIn(message), range));
    return [...Map.groupBy(inRange, ({ sellerId }) => sellerId)].map(([sellerId, held]) => {
      const { taxId, name } = sellers.find(({ id }) => id === sellerId) ?? assert.fail();
      const share: Share = { ...range, sellerTaxId: taxId, parts: merge(within(held, range)) };
      const last = sent.findLast((message) => shareIn(message).sellerTaxId === taxId);
      const stands = last && last.state !== 'abandoned' && isDeepStrictEqual(last.content, share);
      return { share, sellerName: name, message: stands ? last : undefined };
    });
  });
}

export const shareStandings = (shares: ReportedShare[]): ShareStanding[] =>
  shares.flatMap(({ share: { prefix, sellerTaxId, parts }, sellerName, message }) => {
    if (!message) return [];
    const { id, state } = message;
    return { id, prefix, count: countNumbers(parts), state, sellerTaxId, sellerName };
  });

/** Reports every share of each range that has changed since it was last reported. */
export async function reportShares(
  context: Context,
  trx: Transaction,
  period: string,
): Promise<void> {
  const shares = await sharesOf(context, trx, period);
  const unreported = shares.filter(({ message }) => !message);
  if (unreported.length === 0) return;
  const hasChanged = (range: Allocation): boolean =>
    unreported.some(({ share }) => overlaps(share, range));

  // An outdated one must not be resent after those that replace it.
  const earlier = await trx.messages.reportsOn(period, 'E0401');
  const outdated = earlier.filter((message) => hasChanged(shareIn(message)));
  const unsent = (await trx.messages.lock(outdated.map(({ id }) => id))).filter(
    (message) => OPEN_STATES.includes(message.state) && !isUnderWay(message),
  );
  await changeStates(
    context,
    trx,
    unsent.map((message) => ({ message, to: 'abandoned' })),
  );

  for (const { share } of shares) {
    if (hasChanged(share)) await queueReport(context, trx, 'E0401', share);
  }
}
