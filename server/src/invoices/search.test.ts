import { expect, it } from 'vitest';
import { openShop } from '../../../test/support/shop';

it('finds every part of a number or a buyer’s details behind 1,000 newer invoices', async () => {
  const shop = await openShop({ track: false });
  await shop.addTrack({ startNo: 9985, endNo: 10_014 });
  await shop.addTrack({ prefix: 'BA', startNo: 99_999_970, endNo: 99_999_999 });
  await shop.addTrack({ prefix: 'CD', startNo: 22_220_000, endNo: 22_224_999 });
  const { db } = shop;
  const orderIds = ["O'Neil\\&茶:*", 'Web_100%', 'web-9989', 'x'];
  for (const orderId of orderIds) await shop.issue({ orderId });
  await shop.issue({ type: 'B2B', buyerTaxId: '04595257', orderId: 'x', buyerName: '晨光3C設計' });
  await shop.issue({
    buyerEmail: 'Mei.Lin@example.com',
    carrierCode: '/Q.R+S-T',
    buyerName: '臺灣ＪＫＭ',
  });
  for (const length of [54, 500, 500]) {
    await Promise.all(Array.from({ length }, () => shop.issue()));
  }
  const all = await db('invoices').orderBy('position', 'desc');

  const parts = new Set(['ZZ', '57x', 'WEB']);
  for (const text of [
    'AB00009999',
    'AB00010001',
    'BA99999989',
    '04595257',
    '晨光3C設計',
    ...orderIds,
  ]) {
    for (let start = 0; start < text.length; start += 1) {
      for (let end = start + 1; end <= text.length; end += 1) parts.add(text.slice(start, end));
    }
  }
  for (const q of ['mei.lin@example.com', 'LIN@', '@ex', '/Q.R+S-T', '／ｑ．ｒ', '台灣', 'jkm']) {
    const { items } = await shop.get(`/v1/invoices?q=${encodeURIComponent(q)}`);
    expect(items, q).toMatchObject([{ carrierCode: '/Q.R+S-T' }]);
  }
  expect((await shop.get('/v1/invoices?q=AB00009999&minAmount=100')).items).toHaveLength(1);
  for (const q of parts) {
    const holds = (text) => text?.toLowerCase().includes(q.toLowerCase());
    const expected = all.filter((row) =>
      [row.number, row.buyerTaxId, row.orderId, row.buyerName].some(holds),
    );
    const path = `/v1/invoices?limit=9&q=${encodeURIComponent(q)}`;
    const { items, nextCursor } = await shop.get(path);
    if (nextCursor) items.push(...(await shop.get(`${path}&cursor=${nextCursor}`)).items);
    expect(
      items.map(({ id }) => id),
      q,
    ).toEqual(expected.slice(0, 18).map(({ id }) => id));
  }
}, 180_000);
