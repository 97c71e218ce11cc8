import { expect, it } from 'vitest';
import { line, openShop } from '../../../test/support/shop';

it('keeps a menu in its order, which sales do not change', async () => {
  const shop = await openShop();
  const menu = async () => (await shop.get('/v1/products')).items;
  const latte = await shop.post('/v1/products', {
    name: '拿鐵',
    price: 105,
    barcode: ' ４７１0001 ',
  });
  const beans = await shop.post('/v1/products', {
    name: '生豆',
    price: '29.5',
    taxType: 'exempt',
    unit: '兩',
  });
  const tea = await shop.post('/v1/products', { name: '紅茶', price: 30, group: '茶' });
  const version = await shop.get('/v1/products/version');
  await shop.issue({ items: [line(1), line(99, { description: '紅茶' })] });
  expect(await menu()).toEqual([latte, beans, tea]);
  expect([latte.barcode, latte.taxType, beans.price]).toEqual(['4710001', 'taxable', 29.5]);

  expect(await shop.get('/v1/products/version')).toEqual(version);
  await shop.call('POST', '/v1/products/order', { ids: [tea.id] });
  expect(await shop.get('/v1/products/version')).not.toEqual(version);
  await shop.ask('PUT', `/v1/products/${latte.id}`, { ...latte, price: 110, order: null });
  expect((await menu()).map(({ price }) => price)).toEqual([30, 110, 29.5]);

  expect((await shop.call('DELETE', `/v1/products/${tea.id}`)).statusCode).toBe(204);
  expect((await shop.call('DELETE', `/v1/products/${tea.id}`)).statusCode).toBe(404);
  expect(await menu()).toHaveLength(2);
});

it('names each bad field, and gives a barcode to one product only', async () => {
  const shop = await openShop();
  const add = (body) => shop.call('POST', '/v1/products', body);
  const bad = await add({
    name: ' ',
    price: -1,
    unit: '杯'.repeat(7),
    barcode: '47 1',
    group: '\u0000',
  });
  expect(bad.json().errors.map(({ field }) => field)).toEqual([
    'name',
    'price',
    'unit',
    'barcode',
    'group',
  ]);

  const twins = await Promise.all(
    ['拿鐵', '紅茶'].map((name) => add({ name, price: 1, barcode: 'a100' })),
  );
  expect(twins.flatMap((reply) => reply.json().errors ?? [])).toMatchObject([
    { field: 'barcode', code: 'duplicate' },
  ]);
});

it('adds a product once for an idempotency key', async () => {
  const shop = await openShop();
  const add = (price) =>
    shop.call('POST', '/v1/products', { name: '拿鐵', price }, { 'idempotency-key': '1' });
  expect((await add(-1)).statusCode).toBe(422);
  const replies = await Promise.all([add(105), add('105.0')]);
  expect(replies.map(({ statusCode }) => statusCode).sort()).toEqual([200, 201]);
  expect(replies[1].json()).toEqual(replies[0].json());
  expect((await add(110)).json().code).toBe('idempotency_key_reused');
  expect((await shop.get('/v1/products')).items).toEqual([replies[0].json()]);
});
