import { describe, expect, it } from 'vitest';
import { openShop } from '../../../test/support/shop';
import { alertOf, annul, refund, voidIt } from '../transmission/test/support';

describe('a clock that was set back', () => {
  it('changes nothing in a closed period', async () => {
    const shop = await openShop();
    const [sold, refunded] = [await shop.issue(), await shop.issue()];
    const allowance = await refund(shop, refunded.id);
    await shop.transmit();
    shop.setTime('2027-03-04T10:00:00+08:00');
    const { filing } = await shop.post('/v1/periods/202702/close');

    shop.setTime('2027-02-20T10:00:00+08:00');
    for (const change of [
      () => shop.issue(),
      () => voidIt(shop, sold.id),
      () => annul(shop, sold.id),
      () => refund(shop, sold.id),
      () => shop.post(`/v1/allowances/${allowance.id}/void`, { reason: '誤按' }),
    ]) {
      await expect(change()).rejects.toThrow('clock_behind');
    }
    expect(await shop.get('/v1/periods/202702')).toMatchObject({ filing });
    expect(await alertOf(shop, 'clock_behind')).toBeDefined();
  });

  it('dates no void before its invoice', async () => {
    const shop = await openShop();
    const { id, issuedAt } = await shop.issue();
    shop.setTime('2027-01-10T10:00:00+08:00');
    await expect(voidIt(shop, id)).rejects.toThrow('clock_behind');
    shop.setTime('2027-01-15T09:57:00+08:00');
    expect(await voidIt(shop, id)).toMatchObject({ voidedAt: issuedAt });
  });
});
