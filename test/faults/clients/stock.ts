import assert from 'node:assert';
import type { Track } from '@einvoice/core/api/track';
import { sum } from '@einvoice/core/money';
import { addPeriods, periodOf } from '@einvoice/core/period';
import { BOOKLET } from '../../../dev/turnkey/platform';
import type { Holding, Party } from '../journal';
import type { Rig } from '../rig/rig';

/** Gives a step in which the head office adds tracks, and hands their booklets to its branches. */
export function restocking({ client, clock, sellers }: Rig, held: Holding[], trackSize: number) {
  const [head] = sellers;
  const booklets = Math.ceil(trackSize / BOOKLET / 4);
  const handful = booklets * BOOKLET;
  let nextNo = 10_000_000;

  const tracksOf = async (seller: Party, period: string): Promise<Track[]> =>
    (await client.get(`tracks?period=${period}&limit=200`, seller)).items;

  async function addTrack(period: string) {
    const track = { period, prefix: 'AB', startNo: nextNo, endNo: (nextNo += trackSize) - 1 };
    const { status, body } = await client.insist({ path: 'tracks', body: JSON.stringify(track) });
    // It overlaps itself when the first reply was lost.
    assert(status === 201 || body.code === 'track_overlap', `A track was refused: ${body.detail}`);
    held.push({ ...track, seller: head });
  }

  /** From the head office's newest track, on which it may be drawing. */
  async function handOver(branch: Party, period: string) {
    const from = held.findLast((one) => one.seller === head && one.period === period);
    const track = (await tracksOf(head, period)).find(({ startNo }) => startNo === from.startNo);
    if (track.remaining <= handful) return addTrack(period);
    const { status, body } = await client.insist({
      path: `tracks/${track.id}/assign`,
      body: JSON.stringify({ sellerTaxId: branch.taxId, booklets }),
      idempotencyKey: `booklets to ${from.endNo}`,
    });
    // The head office has used them meanwhile, or their period has ended.
    if (body.errors?.[0].code === 'too_large' || body.code === 'assign_not_allowed') return;
    assert(status < 300, `Booklets were refused: ${body.detail}`);
    held.push({ ...from, startNo: from.endNo + 1 - handful, seller: branch });
    from.endNo -= handful;
  }

  return async () => {
    for (const period of [0, 1].map((ahead) => addPeriods(periodOf(clock()), ahead))) {
      for (const seller of sellers) {
        const left = sum((await tracksOf(seller, period)).map(({ remaining }) => remaining));
        if (left < handful / 2)
          await (seller === head ? addTrack(period) : handOver(seller, period));
      }
    }
  };
}
