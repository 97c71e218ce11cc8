import { describe, expect, it } from 'vitest';
import { openShop } from '../../../test/support/shop';
import { alertOf, answerFor, CERTIFICATE } from '../transmission/test/support';

const env = { SELLER_TAX_REGISTRATION: '123456789' };
const kinds = async (shop) => (await shop.get('/v1/alerts')).items.map(({ kind }) => kind);

describe('alerts', () => {
  it('follow a message that is stuck at each stage, and clear when it is through', async () => {
    const shop = await openShop({ env });
    await shop.issue();
    await shop.scheduler.run();
    expect(await kinds(shop)).toEqual([]);
    shop.setTime('2027-01-15T11:01:00+08:00');
    expect(await kinds(shop)).toEqual(['turnkey_not_collecting']);

    shop.turnkey.holdVerdicts();
    await shop.transmit();
    shop.setTime('2027-01-16T02:59:00+08:00');
    expect(await kinds(shop)).toEqual([]);
    shop.setTime('2027-01-17T00:00:00+08:00');
    expect(await kinds(shop)).toEqual(['deadline_near', 'verdict_overdue']);
    expect(await alertOf(shop, 'deadline_near')).toMatchObject({
      count: 1,
      dueAt: '2027-01-17T15:59:59.000Z',
    });

    shop.turnkey.rejectNext(CERTIFICATE);
    await shop.turnkey.releaseVerdicts();
    await shop.scheduler.run();
    shop.setTime('2027-01-18T00:00:00+08:00');
    expect(await kinds(shop)).toEqual(['deadline_missed', 'messages_failed']);

    await shop.post('/v1/transmission/resend');
    await shop.transmit();
    expect(await kinds(shop)).toEqual([]);
  });

  it('follow the supply of numbers over the whole period', async () => {
    const shop = await openShop({ env, track: false });
    expect(await kinds(shop)).toEqual(['no_numbers']);
    await shop.addTrack({ startNo: 0, endNo: 10 });
    await Promise.all(Array.from({ length: 10 }, () => shop.issue()));
    expect(await alertOf(shop, 'numbers_low')).toMatchObject({ count: 1, period: '202702' });

    shop.turnkey.allocate([{ period: '202702', prefix: 'CD', startNo: 0, endNo: 49 }]);
    await shop.transmit();
    expect(await kinds(shop)).toEqual(['track_needs_first_number', 'numbers_low']);
    const [waiting] = (await shop.get('/v1/tracks')).items;
    await shop.post(`/v1/tracks/${waiting.id}/start`, { firstNo: 0 });
    expect(await kinds(shop)).toEqual([]);

    shop.setTime('2027-02-19T00:00:00+08:00');
    expect(await alertOf(shop, 'no_track_next_period')).toMatchObject({
      period: '202704',
      dueAt: '2027-02-28T15:59:59.000Z',
    });
    await shop.addTrack({ period: '202704' });
    expect(await kinds(shop)).toEqual([]);
  });

  it('lead with the waiting track that would end a lack of numbers', async () => {
    const shop = await openShop({ env, track: false });
    shop.turnkey.allocate([{ period: '202702', prefix: 'CD', startNo: 0, endNo: 49 }]);
    await shop.transmit();
    expect(await kinds(shop)).toEqual(['track_needs_first_number', 'no_numbers']);
    await shop.addTrack();
    expect(await alertOf(shop, 'track_needs_first_number')).toMatchObject({ severity: 'warning' });
  });

  it('tell of a clock that was set back', async () => {
    const shop = await openShop({ env });
    await shop.issue();
    shop.setTime('2027-01-15T09:54:00+08:00');
    expect(await kinds(shop)).toEqual(['clock_behind']);
    shop.setTime('2027-01-15T09:56:00+08:00');
    expect(await kinds(shop)).toEqual([]);
  });

  it('ask for the tax registration number once there are sales to file', async () => {
    const shop = await openShop();
    expect(await kinds(shop)).toEqual([]);
    await shop.issue();
    expect(await alertOf(shop, 'filing_setting_missing')).toMatchObject({
      subject: 'SELLER_TAX_REGISTRATION',
      dueAt: '2027-03-15T15:59:59.000Z',
    });
    await shop.restart(env);
    expect(await kinds(shop)).toEqual([]);
  });
});

describe('a result for a number that we never issued', () => {
  it('alerts while the number lies ahead of ours, until it is declared as used elsewhere', async () => {
    const shop = await openShop({ env });
    await answerFor(shop, 'AB10000007');
    shop.setTime('2027-02-10T10:00:00+08:00');
    expect(await alertOf(shop, 'unknown_number')).toMatchObject({
      subject: 'AB10000007',
      count: 1,
      period: '202702',
    });

    const [track] = (await shop.get('/v1/tracks')).items;
    await shop.post(`/v1/tracks/${track.id}/start`, { firstNo: 10_000_050 });
    await answerFor(shop, 'AB10000049');
    expect(await kinds(shop)).toEqual([]);
  });

  it('alerts for a week if the number is in none of our tracks', async () => {
    const shop = await openShop({ env });
    await answerFor(shop, 'ZZ00000001');
    expect(await kinds(shop)).toEqual(['unknown_number']);
    shop.setTime('2027-01-22T10:01:00+08:00');
    expect(await kinds(shop)).toEqual([]);
  });
});
