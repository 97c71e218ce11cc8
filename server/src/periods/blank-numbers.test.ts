import { describe, expect, it } from 'vitest';
import { openShop, type TestShop } from '../../../test/support/shop';
import { alertOf, answerFor, settle, takeFiles, transmitTimes } from '../transmission/test/support';

const DUPLICATE = { code: 'E1003', reason: '發票重覆開立' };

async function smallShop() {
  const shop = await openShop({ track: false });
  const track = await shop.addTrack({ startNo: 0, endNo: 49 });
  await shop.issue();
  return { shop, track };
}

/** Closes the period, and gives its report with the ranges that stand as blank. */
async function closed(shop: TestShop) {
  await shop.runUntil('2027-03-05T00:00:00+08:00');
  await transmitTimes(shop, 3);
  const reported = (await shop.db('blankReports')).flatMap(({ ranges }) =>
    ranges.map(({ startNo, endNo }) => `${startNo}-${endNo}`),
  );
  return { ...(await shop.get('/v1/periods/202702')), reported };
}

describe('a number that the platform has from another system', () => {
  it('is neither reported nor filed as blank', async () => {
    const { shop } = await smallShop();
    await shop.transmit();
    await answerFor(shop, 'AB00000001', 'E1002');
    await answerFor(shop, 'AB00000001');
    await answerFor(shop, 'AB00000020', 'E1002');

    expect(await closed(shop)).toMatchObject({
      reported: ['2-49'],
      numbers: { issued: 1, elsewhere: 1, blank: 48 },
      accountedFor: true,
    });
    await shop.restart({ SELLER_TAX_REGISTRATION: '123456789' });
    const { body } = await shop.call('GET', '/v1/periods/202702/media.txt');
    expect(body.match(/AB\d{8}/g)).toEqual(['AB00000000', 'AB00000002']);
  });

  it('is taken out of a report that has gone already', async () => {
    const { shop } = await smallShop();
    await shop.transmit();
    await closed(shop);
    await answerFor(shop, 'AB00000010');
    expect(await closed(shop)).toMatchObject({ reported: ['1-9', '11-49'], accountedFor: true });
  });

  it('does not become blank when our duplicate of it is abandoned', async () => {
    const { shop } = await smallShop();
    shop.turnkey.rejectNext(DUPLICATE);
    await shop.transmit();
    await settle(shop, 'failed', 'abandoned');
    expect(await closed(shop)).toMatchObject({
      reported: ['1-49'],
      numbers: { elsewhere: 1, blank: 49 },
      accountedFor: true,
    });
  });

  it('ceases to be blank when the duplicate is only found after closing', async () => {
    const { shop } = await smallShop();
    await takeFiles(shop);
    await settle(shop, 'taken', 'abandoned');
    expect(await closed(shop)).toMatchObject({ reported: ['0-49'] });

    await answerFor(shop, 'AB00000000', DUPLICATE.code);
    expect(await closed(shop)).toMatchObject({ reported: ['1-49'], accountedFor: true });
  });

  it('can be passed over on a track that is in use', async () => {
    const { shop, track } = await smallShop();
    await answerFor(shop, 'AB00000003');
    expect(await alertOf(shop, 'unknown_number')).toBeDefined();

    await shop.post(`/v1/tracks/${track.id}/start`, { firstNo: 10 });
    expect(await alertOf(shop, 'unknown_number')).toBeUndefined();
    expect((await shop.issue()).number).toBe('AB00000010');
    await shop.transmit();
    expect(await closed(shop)).toMatchObject({
      reported: ['11-49'],
      numbers: { issued: 2, elsewhere: 9, blank: 39 },
      accountedFor: true,
    });
  });
});
