import type { Page } from '@einvoice/core/api/page';
import type { Track } from '@einvoice/core/api/track';
import { periodOf } from '@einvoice/core/period';
import type { Shop } from './shop';

const FIRST_SERIAL = 12_345_000;
const TRACK_SIZE = 500;

const currentPeriod = (shop: Shop): string => periodOf(shop.context.clock());

const tracksOf = async (shop: Shop): Promise<Track[]> =>
  (await shop.ask<Page<Track>>('GET', '/v1/tracks')).items;

const activeTracks = async (shop: Shop): Promise<Track[]> =>
  (await tracksOf(shop)).filter(
    ({ period, state, remaining }) =>
      period === currentPeriod(shop) && state === 'active' && remaining > 0,
  );

export const numbersLeft = async (shop: Shop): Promise<number> =>
  (await activeTracks(shop)).reduce((sum, { remaining }) => sum + remaining, 0);

/** Adds the next range to the current period, with its last `count` numbers free. */
export async function addNumbers(shop: Shop, count = TRACK_SIZE): Promise<void> {
  const startNo = Math.max(FIRST_SERIAL, ...(await tracksOf(shop)).map(({ endNo }) => endNo + 1));
  await shop.ask('POST', '/v1/tracks', {
    period: currentPeriod(shop),
    prefix: 'AB',
    startNo,
    endNo: startNo + TRACK_SIZE - 1,
    firstNo: startNo + TRACK_SIZE - count,
  });
}

export async function leaveTwoNumbers(shop: Shop): Promise<void> {
  for (const { id } of await activeTracks(shop)) {
    await shop.ask('POST', `/v1/tracks/${id}/stop`, { allocated: true });
  }
  await addNumbers(shop, 2);
}
