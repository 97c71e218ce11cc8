import { describe, expect, it } from 'vitest';
import { openShop, type TestShop } from '../../../../test/support/shop';
import {
  batchName,
  CERTIFICATE,
  processResult,
  put,
  states,
  takeFiles,
  transmitTimes,
  voidIt,
} from './support';

const FIRST = 'AB10000000';
const LAST_NIGHT = { now: '2027-02-28T23:59:00+08:00' };

async function passMidnight(shop: TestShop) {
  shop.setTime('2027-03-01T00:01:00+08:00');
  await shop.addTrack();
}

async function soldTwice() {
  const shop = await openShop(LAST_NIGHT);
  await shop.issue();
  await passMidnight(shop);
  expect((await shop.issue()).number).toBe(FIRST);
  return shop;
}

async function accept(shop: TestShop, date?: string) {
  const batch = batchName('20270301-000500000');
  put(shop, `Unpack/${batch}.ProcessResult`, processResult(batch, '00000', FIRST, date));
  await shop.scheduler.run();
}

describe('a number that two periods have', () => {
  it('gets a verdict for each when both go in one batch', async () => {
    const shop = await soldTwice();
    shop.turnkey.rejectNext(CERTIFICATE);
    await shop.transmit();
    const stateOn = (day: string) =>
      shop.turnkey.log.find(({ date }) => date === day).fault ? 'F0401 failed' : 'F0401 uploaded';
    expect(await states(shop)).toEqual([stateOn('20270228'), stateOn('20270301')]);
  });

  it('gets a verdict for each of its voids', async () => {
    const shop = await openShop({ ...LAST_NIGHT, env: { VOID_BEFORE_PICKUP: 'report' } });
    await voidIt(shop, (await shop.issue()).id);
    await passMidnight(shop);
    await voidIt(shop, (await shop.issue()).id);
    await transmitTimes(shop, 2);
    expect(new Set(await states(shop))).toEqual(new Set(['F0401 uploaded', 'F0501 uploaded']));
  });

  it('waits for a verdict with a date while both are under way', async () => {
    const shop = await soldTwice();
    await takeFiles(shop);
    await accept(shop);
    expect(await states(shop)).toEqual(['F0401 taken', 'F0401 taken']);
    await accept(shop, '20270228');
    expect(await states(shop)).toEqual(['F0401 uploaded', 'F0401 taken']);
  });

  it("is another system's in the period in which we never sent it", async () => {
    const shop = await openShop(LAST_NIGHT);
    await shop.issue();
    await takeFiles(shop);
    await passMidnight(shop);
    await accept(shop, '20270301');
    expect(await states(shop)).toEqual(['F0401 taken']);
    expect((await shop.issue()).number).toBe('AB10000001');
  });
});
