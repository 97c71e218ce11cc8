import { customerAfter } from '@einvoice/core/customer';
import { expect, it } from 'vitest';
import { line, openShop } from '../../../test/support/shop';

const business = { type: 'B2B', buyerTaxId: '04595257' };
const details = {
  buyerName: '晨光設計 100%',
  buyerEmail: 'mei@example.com；books@example.com ',
  buyerAddress: '台北市範例路1號',
};
const known = {
  taxId: '04595257',
  name: '晨光設計 100%',
  emails: ['mei@example.com', 'books@example.com'],
  address: '台北市範例路1號',
  pricesIncludeTax: false,
  correctedAt: null,
};

async function setUp() {
  const shop = await openShop();
  await shop.issue({ ...business, ...details });
  const find = async (q = '') => (await shop.get(`/v1/customers?q=${encodeURIComponent(q)}`)).items;
  return { shop, find };
}

it('remembers business buyers, and finds them by tax ID or name', async () => {
  const { shop, find } = await setUp();
  await shop.issue({ buyerName: '晨光', buyerEmail: 'someone@example.com' });
  await shop.issue({ type: 'B2B', buyerTaxId: '04595252', buyerName: '臺灣設光 Ｓｔｕｄｉｏ' });

  expect(await find()).toMatchObject([{ taxId: '04595252', emails: [] }, known]);
  for (const q of ['04595257', '０４５９５２５７', '晨光', '光設', '%'])
    expect(await find(q), q).toEqual([known]);
  expect(await find('0459')).toHaveLength(2);
  for (const q of ['studio', '台灣', '％']) expect(await find(q), q).toHaveLength(1);
  expect(await find('_')).toEqual([]);
});

it('takes what the last invoice says, and keeps what it leaves out', async () => {
  const { shop, find } = await setUp();
  const later = { ...business, buyerEmail: 'new@example.com', pricesIncludeTax: true };
  await Promise.all([shop.issue(later), shop.issue(later), shop.issue(later)]);
  expect(await find()).toEqual([{ ...known, emails: ['new@example.com'], pricesIncludeTax: true }]);
});

it("keeps a customer's price basis after a sale at the menu's prices", async () => {
  const { shop, find } = await setUp();
  await shop.post('/v1/products', { name: '網站代管', price: 10_000 });
  async function basisAfter(price) {
    const items = [line(500), line(price, { description: '網站代管' })];
    await shop.issue({ ...business, pricesIncludeTax: true, items });
    return (await find())[0].pricesIncludeTax;
  }
  expect(await basisAfter(10_000)).toBe(false);
  expect(await basisAfter(9_000)).toBe(true);
  expect(await basisAfter(10_000)).toBe(true);
});

it('forgets what a voided invoice said', async () => {
  const { shop, find } = await setUp();
  for (const buyerTaxId of ['04595257', '04595252']) {
    const { id } = await shop.issue({
      type: 'B2B',
      buyerTaxId,
      buyerName: '別家',
      buyerEmail: 'other@example.com',
    });
    await shop.post(`/v1/invoices/${id}/void`, { reason: '統編打錯' });
    expect(await find()).toEqual([known]);
  }
});

it('corrects and deletes a customer, and leaves its invoices alone', async () => {
  const { shop, find } = await setUp();
  const path = '/v1/customers/04595257';
  const [invoice] = (await shop.get('/v1/invoices')).items;
  const refusal = await shop.call('PUT', '/v1/customers/12345678', {
    name: '名'.repeat(61),
    emails: ['mei'],
  });
  expect(refusal.json().errors.map(({ field }) => field)).toEqual(['taxId', 'name', 'emails']);

  const corrected = await shop.ask('PUT', path, { name: '晨光設計有限公司' });
  expect(corrected).toEqual({
    ...known,
    name: '晨光設計有限公司',
    emails: [],
    address: null,
    correctedAt: invoice.issuedAt,
  });
  expect(await shop.ask('PUT', path, corrected)).toEqual(corrected);
  await shop.post(`/v1/invoices/${invoice.id}/void`, { reason: '抬頭打錯' });
  expect(await find()).toEqual([corrected]);

  expect((await shop.call('DELETE', path)).statusCode).toBe(204);
  expect((await shop.call('DELETE', path)).statusCode).toBe(404);
  expect(await find()).toEqual([]);
  expect((await shop.invoice(invoice.id)).buyerName).toBe(known.name);
});

it("keeps a customer as core's rule says", async () => {
  const { shop, find } = await setUp();
  const menu = [await shop.post('/v1/products', { name: '貝果', price: 60 })];
  const atMenuPrice = { pricesIncludeTax: true, items: [line(60, { description: '貝果' })] };
  const gross = { pricesIncludeTax: true, buyerName: '新名稱', buyerEmail: 'new@example.com' };
  for (const changes of [atMenuPrice, gross, atMenuPrice, { buyerAddress: '新地址' }]) {
    const [before] = await find();
    const invoice = await shop.issue({ ...business, ...changes });
    expect(await find()).toEqual([customerAfter(before, invoice, menu)]);
  }
});
