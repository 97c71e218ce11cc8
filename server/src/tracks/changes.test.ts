import { describe, expect, it } from 'vitest';
import { openShop, sale } from '../../../test/support/shop';
import { alertOf, answerFor, transmitTimes } from '../transmission/test/support';

/** With the numbers 0 to 2499, of which the first is sold. */
async function openSellingShop() {
  const shop = await openShop({ track: false, env: { EINVOICE_PLATFORM: 'test' } });
  const { id } = await shop.addTrack({ startNo: 0, endNo: 2499 });
  await shop.issue();
  return {
    shop,
    id,
    start: async (part: object) => (await shop.call('POST', `/v1/tracks/${id}/start`, part)).json(),
    sell: async () => Number((await shop.issue()).number.slice(2)),
    async close() {
      await shop.post('/v1/periods/202702/close');
      await transmitTimes(shop, 3);
      return shop.get('/v1/periods/202702');
    },
  };
}

describe('a move of the first free number', () => {
  it('can be undone, wholly or in part, until a number is drawn', async () => {
    const { start, sell, close } = await openSellingShop();
    await start({ firstNo: 10 });
    expect((await start({ firstNo: 2410 })).skips).toEqual([
      { startNo: 1, endNo: 9 },
      { startNo: 10, endNo: 2409 },
    ]);
    expect((await start({ firstNo: 5 })).skips).toEqual([{ startNo: 1, endNo: 4 }]);
    expect((await start({ firstNo: 0 })).code).toBe('track_in_use');

    expect(await sell()).toBe(5);
    expect((await start({ firstNo: 1 })).detail).toBe(
      'The numbers before AB00000006 have been used.',
    );
    expect((await start({})).skips).toEqual([]);
    expect(await close()).toMatchObject({
      numbers: { issued: 2, elsewhere: 4, blank: 2494 },
      accountedFor: true,
    });
  });

  it('can be undone after sales from another track', async () => {
    const { shop, start, sell } = await openSellingShop();
    await shop.addTrack({ startNo: 5000, endNo: 5049 });
    await start({ firstNo: 2500 });
    expect(await sell()).toBe(5000);

    await start({ firstNo: 1 });
    expect(await alertOf(shop, 'database_behind')).toBeUndefined();
    expect(await sell()).toBe(1);
  });

  it('gives back no number that a result has meanwhile shown another system to have used', async () => {
    const { shop, start, sell } = await openSellingShop();
    await start({ firstNo: 100 });
    await answerFor(shop, 'AB00000002');
    await start({ firstNo: 1 });
    expect([await sell(), await sell()]).toEqual([1, 3]);
  });
});

describe('the numbers after the last number', () => {
  it("are another system's: not drawn, not reported blank, and no cause for an alert", async () => {
    const { shop, start, sell, close } = await openSellingShop();
    expect(await start({ lastNo: 1 })).toMatchObject({ total: 2, remaining: 1 });
    expect((await start({ firstNo: 900 })).errors).toMatchObject([{ field: 'firstNo' }]);
    expect(await sell()).toBe(1);
    const refused = await shop.call('POST', '/v1/invoices', sale());
    expect(refused.json().code).toBe('no_numbers_available');

    await answerFor(shop, 'AB00000002');
    await answerFor(shop, 'AB00000900');
    expect(await alertOf(shop, 'unknown_number')).toBeUndefined();
    await start({ lastNo: 49 });
    expect(await sell()).toBe(3);
    expect(await close()).toMatchObject({
      numbers: { issued: 3, elsewhere: 2451, blank: 46 },
      accountedFor: true,
    });
  });
});

it('starts a stopped track again', async () => {
  const { shop, id, start, sell } = await openSellingShop();
  await shop.post(`/v1/tracks/${id}/stop`);
  expect((await start({ firstNo: 1 })).state).toBe('active');
  expect(await sell()).toBe(1);
});
