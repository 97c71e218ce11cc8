import { describe, expect, it } from 'vitest';
import { line, openShop } from '../../../test/support/shop';

const B2B = { type: 'B2B', buyerTaxId: '04595257' };

async function listed(shop, query: string) {
  const numbers = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await shop.get(`/v1/invoices?limit=7&${query}&cursor=${cursor}`);
    numbers.push(...page.items.map(({ number }) => number));
    cursor = page.nextCursor;
  }
  return numbers;
}

describe('the invoice list', () => {
  it('filters, newest first', async () => {
    const shop = await openShop({ now: '2027-02-28T23:59:59+08:00' });
    await shop.addTrack({ period: '202704', prefix: 'CD' });
    const old = await shop.issue({ orderId: 'Web_100%' });
    await shop.transmit();
    shop.setTime('2027-03-01T00:00:00+08:00');
    const business = await shop.issue({ ...B2B, orderId: 'web-1009' });
    const carried = await shop.issue({ carrierType: 'mobile', carrierCode: '/ABC+123' });
    await shop.post(`/v1/invoices/${business.id}/void`, { reason: '打錯' });

    for (const [query, invoices] of [
      ['period=', [carried, business, old]],
      ['period=202702', [old]],
      ['period=202706', []],
      ['from=2027-03-01', [carried, business]],
      ['to=2027-02-28', [old]],
      ['type=B2B', [business]],
      ['status=voided', [business]],
      ['transmission=uploaded', [old]],
      ['issuedBy=nobody', []],
      ['awaitingPrint=true', [old]],
      ['q=5952', [business]],
      ['q=WEB', [business, old]],
      ['q=b_100%25', [old]],
      ['q=cd-10000001', [carried]],
      ['q=10000000&period=202702', [old]],
    ]) {
      expect(await listed(shop, query), query).toEqual(invoices.map(({ number }) => number));
    }
  });

  it('finds every part of a number, page after page', async () => {
    const shop = await openShop({ track: false });
    await shop.addTrack({ startNo: 9985, endNo: 10_014 });
    await shop.addTrack({ prefix: 'BA', startNo: 99_999_970, endNo: 99_999_999 });
    await Promise.all(Array.from({ length: 60 }, () => shop.issue()));
    const all = await listed(shop, '');
    expect(new Set(all).size).toBe(60);

    const fragments = new Set(['ZZ', '5555']);
    for (const number of ['AB00009999', 'AB00010001', 'BA99999989']) {
      for (let start = 0; start < 10; start += 1) {
        for (let end = start + 1; end <= 10; end += 1) fragments.add(number.slice(start, end));
      }
    }
    for (const q of fragments) {
      expect(await listed(shop, `q=${q}`), q).toEqual(all.filter((number) => number.includes(q)));
    }
  });

  it('names a bad filter', async () => {
    const shop = await openShop();
    for (const query of ['period=202701', 'from=2027-02-30', 'limit=201', 'cursor=x', 'q=%00']) {
      const problem = (await shop.call('GET', `/v1/invoices?${query}`)).json();
      expect(problem).toMatchObject({ status: 422, errors: [{ field: query.split('=')[0] }] });
    }
    expect((await shop.call('GET', '/v1/invoices/nonsense')).statusCode).toBe(404);
  });
});

it('finds by an exact number or order, and by amount', async () => {
  const shop = await openShop();
  await shop.issue({ orderId: 'WEB-1', items: [line(50)] });
  await shop.issue({ orderId: 'WEB-12' });
  await shop.issue({ items: [line(500)] });
  const found = async (query) =>
    (await shop.get(`/v1/invoices?${query}`)).items.map(({ totalAmount }) => totalAmount);

  expect(await found('orderId=WEB-1')).toEqual([50]);
  expect(await found('orderId=WEB')).toEqual([]);
  expect((await shop.call('GET', '/v1/invoices?orderId=')).statusCode).toBe(422);
  expect(await found('number=ab-10000001')).toEqual([105]);
  expect(await found('number=AB1000000')).toEqual([]);
  expect(await found('number=AB10000001&period=202612')).toEqual([]);
  expect(await found('minAmount=105&maxAmount=105')).toEqual([105]);
  expect(await found('minAmount=105')).toEqual([500, 105]);
  expect(await found('maxAmount=105&q=web')).toEqual([105, 50]);
});

it('suggests what was sold before, most sold first, at its usual price', async () => {
  const shop = await openShop();
  await shop.issue({ items: [line(100), line(60, { description: 'Bagel' })] });
  await shop.issue({ items: [line(10), line(10), line(10)] });
  const mistake = await shop.issue({ items: [line(1100, { taxType: 'exempt' })] });
  await shop.post(`/v1/invoices/${mistake.id}/void`, { reason: '金額打錯' });

  expect((await shop.get('/v1/items')).items).toMatchObject([
    { description: '拿鐵', unitPrice: '100', taxType: 'taxable', pricesIncludeTax: true },
    { description: 'Bagel' },
  ]);
  expect((await shop.get('/v1/items?q=bag')).items).toMatchObject([{ unitPrice: '60' }]);
});
