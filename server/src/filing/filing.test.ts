import { describe, expect, it } from 'vitest';
import { line, openShop } from '../../../test/support/shop';
import { alertOf, CERTIFICATE, settle, transmitTimes } from '../transmission/test/support';

const FEBRUARY = '/v1/periods/202702';

async function setUp(env = {}) {
  const shop = await openShop({ now: '2027-02-28T20:00:00+08:00', env });
  const cashier = { authorization: `Bearer ${await shop.addKey('till', 'cashier')}` };
  const sell = () => shop.issue({ type: 'B2B', buyerTaxId: '04595257', items: [line(1000)] });
  const refund = async () =>
    shop.post(`/v1/invoices/${(await sell()).id}/allowances`, { items: [{ seq: 1, amount: 210 }] });
  async function voidIt({ id, invoiceId }, headers?) {
    const path = `/v1/${invoiceId ? 'allowances' : 'invoices'}/${id}/void`;
    const { obstacle, status } = (
      await shop.call('POST', path, { reason: '統編打錯' }, headers)
    ).json();
    return obstacle ?? status;
  }
  return {
    shop,
    cashier,
    sell,
    refund,
    voidIt,
    alert: () => alertOf(shop, 'filed_period_changed'),
  };
}

describe("voiding the last period's invoice", () => {
  it('is refused by default', async () => {
    const { shop, sell, voidIt } = await setUp();
    const invoice = await sell();
    shop.setTime('2027-03-01T09:00:00+08:00');
    expect(await voidIt(invoice)).toBe('period_over');
  });

  it('is for an administrator with VOID_UNTIL=filing, until the mark or the 15th', async () => {
    const { shop, cashier, sell, voidIt, alert } = await setUp({ VOID_UNTIL: 'filing' });
    const [first, second, third] = [await sell(), await sell(), await sell()];
    await shop.transmit();
    await shop.runUntil('2027-03-01T09:00:00+08:00');
    expect([await voidIt(first, cashier), await voidIt(first)]).toEqual(['admin_only', 'voided']);

    await shop.post(`${FEBRUARY}/filed`);
    expect(await voidIt(second)).toBe('period_filed');
    expect(await shop.ask('DELETE', `${FEBRUARY}/filed`)).toMatchObject({ filedAt: null });
    await shop.runUntil('2027-03-15T23:59:59+08:00');
    await transmitTimes(shop, 2);
    expect(await voidIt(second)).toBe('voided');
    await shop.runUntil('2027-03-16T00:00:00+08:00');
    expect(await voidIt(third)).toBe('period_filed');

    await transmitTimes(shop, 2);
    expect(await shop.get(FEBRUARY)).toMatchObject({
      filing: { box5: 1000 },
      numbers: { issued: 1, voided: 2 },
      accountedFor: true,
    });
    expect(await alert()).toBeUndefined();
  });
});

describe('a filed period', () => {
  it('is marked once, and only after it has ended', async () => {
    const { shop } = await setUp();
    expect((await shop.call('POST', `${FEBRUARY}/filed`)).json().code).toBe('period_not_over');
    shop.setTime('2027-03-01T01:00:00Z');
    await shop.post(`${FEBRUARY}/filed`);
    shop.setTime('2027-03-01T02:00:00Z');
    expect((await shop.post(`${FEBRUARY}/filed`)).filedAt).toBe('2027-03-01T01:00:00.000Z');
  });

  it.each([
    ['by its mark', '2027-03-02T09:00:00+08:00', true],
    ['by the date', '2027-03-16T00:00:00+08:00', false],
  ])(
    'takes an administrator to change, and alerts until that is acknowledged: %s',
    async (_, now, mark) => {
      const { shop, cashier, sell, refund, voidIt, alert } = await setUp();
      const [first, second] = [await refund(), await refund()];
      await transmitTimes(shop, 2);
      shop.turnkey.rejectNext(CERTIFICATE);
      await sell();
      await shop.transmit();
      await shop.runUntil(now);
      if (mark) await shop.post(`${FEBRUARY}/filed`);

      expect(await voidIt(first, cashier)).toBe('filing_over');
      expect(await alert()).toBeUndefined();
      await voidIt(first);
      expect(await alert()).toMatchObject({
        period: '202702',
        difference: { salesAmount: 200, taxAmount: 10 },
        message: expect.stringContaining('Sales before tax: +NT$200. Tax: +NT$10.'),
      });

      await settle(shop, 'failed', 'abandoned');
      const stale = await shop.post(`${FEBRUARY}/acknowledge`, { count: 1 });
      expect(stale.changedSinceFiling).toMatchObject({ count: 2, before: { box21: 2600 } });
      expect((await alert()).difference).toEqual({ salesAmount: -800, taxAmount: -40 });

      await shop.post(`${FEBRUARY}/acknowledge`, { count: 2 });
      expect(await alert()).toBeUndefined();
      await voidIt(second);
      expect((await alert()).difference).toEqual({ salesAmount: 200, taxAmount: 10 });
    },
  );
});
