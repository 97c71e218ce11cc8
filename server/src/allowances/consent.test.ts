import { expect, it } from 'vitest';
import { line, openShop } from '../../../test/support/shop';

async function afterSale() {
  const shop = await openShop({
    now: '2027-02-27T10:00:00+08:00',
    env: { PUBLIC_URL: 'https://shop.example' },
  });
  const invoice = await shop.issue({ items: [line(1000)] });
  await shop.transmit();
  const refund = (kind: string, amount: number, headers?) =>
    shop.call(
      'POST',
      `/v1/invoices/${invoice.id}/${kind}`,
      { items: [{ seq: 1, amount }], reason: '瑕疵' },
      headers,
    );
  return {
    shop,
    invoice,
    refund,
    offer: async (amount: number) => (await refund('offers', amount)).json(),
    answer: async ({ id }, verb: string) =>
      (await shop.app.inject().post(`${new URL(invoice.buyerUrl).pathname}/offers/${id}/${verb}`))
        .statusCode,
  };
}

it('keeps the reason and the consent of a void or an allowance in the history and the exports', async () => {
  const { shop, invoice } = await afterSale();
  const give = (consent: string) =>
    shop.call(
      'POST',
      `/v1/invoices/${invoice.id}/allowances`,
      { items: [{ seq: 1, amount: 100 }], reason: '=瑕疵', consent },
      { 'idempotency-key': '1' },
    );
  expect((await give('同'.repeat(201))).json().errors).toMatchObject([
    { field: 'consent', code: 'too_long' },
  ]);
  const { id } = (await give('電話同意')).json();
  expect((await give('當面同意')).json().code).toBe('idempotency_key_reused');
  await shop.post(`/v1/allowances/${id}/void`, { reason: '改為全退', consent: '來信同意' });
  const { events } = await shop.post(`/v1/invoices/${invoice.id}/void`, {
    reason: '取消訂單',
    consent: '網站取消',
  });

  expect(
    events.filter(({ consent }) => consent).map(({ note, consent }) => `${note} ${consent}`),
  ).toEqual(['=瑕疵 電話同意', '改為全退 來信同意', '取消訂單 網站取消']);
  const csv = async (name: string) =>
    (await shop.call('GET', `/v1/periods/202702/${name}.csv`)).body;
  expect(await csv('invoices')).toMatch(/取消訂單.*網站取消/);
  expect(await csv('allowances')).toMatch(/改為全退.*[^,]=瑕疵.*電話同意.*來信同意/);
});

it('reserves an offer, and counts and sends it only once the buyer has agreed', async () => {
  const { shop, invoice, refund, answer } = await afterSale();
  const offer = (await refund('offers', 30, { 'idempotency-key': '1' })).json();
  expect(offer).toMatchObject({
    state: 'waiting',
    taxAmount: 1,
    expiresAt: '2027-03-02T02:00:00.000Z',
  });
  expect((await refund('offers', 30, { 'idempotency-key': '1' })).json()).toEqual(offer);

  await shop.transmit();
  expect(shop.turnkey.log).toHaveLength(1);
  expect(await shop.get('/v1/takings')).toMatchObject({ refundedAmount: 0 });
  for (const kind of ['offers', 'allowances']) {
    expect((await refund(kind, 971)).json().code).toBe('allowance_exceeds_remaining');
  }
  const voiding = await shop.call('POST', `/v1/invoices/${invoice.id}/void`, { reason: '打錯' });
  expect(voiding.json().obstacle).toBe('has_offer');
  expect((await refund('allowances', 30)).json().taxAmount).toBe(1);

  await shop.runUntil('2027-03-02T09:59:59+08:00');
  expect(await Promise.all([answer(offer, 'agree'), answer(offer, 'agree')])).toEqual([303, 303]);
  await shop.transmit();
  expect((await shop.invoice(invoice.id)).allowances).toMatchObject([
    { period: '202702' },
    {
      id: offer.id,
      period: '202704',
      totalAmount: 30,
      taxAmount: 2,
      reason: '瑕疵',
      consent: '買方於發票網頁同意（2027-03-02 09:59:59，IP 127.0.0.1）',
      transmission: 'uploaded',
    },
  ]);
  expect((await shop.call('POST', `/v1/offers/${offer.id}/withdraw`)).json().code).toBe(
    'offer_closed',
  );
});

it('frees the amount of an offer that is declined, withdrawn or left for 72 hours', async () => {
  const { shop, invoice, refund, offer, answer } = await afterSale();
  const offers = [await offer(500), await offer(300), await offer(200)];
  await answer(offers[0], 'decline');
  await shop.post(`/v1/offers/${offers[1].id}/withdraw`);
  await shop.runUntil('2027-03-02T10:00:00+08:00');

  const page = async () => (await shop.app.inject(new URL(invoice.buyerUrl).pathname)).body;
  for (const each of offers) await answer(each, 'agree');
  expect(await page()).toMatch(/不同意 500 元.*撤回 300 元.*200 元的折讓已超過確認期限/s);
  shop.setTime('2027-03-02T10:00:01+08:00');
  expect((await refund('allowances', 1000)).statusCode).toBe(201);
  expect(await page()).not.toContain('如仍需辦理');
  await shop.scheduler.run();
  const { items } = await shop.get(`/v1/offers?invoiceId=${invoice.id}`);
  expect(items.map(({ state }) => state)).toEqual(['expired', 'withdrawn', 'declined']);
  expect((await shop.invoice(invoice.id)).allowances).toHaveLength(1);

  await shop.restart({ PUBLIC_URL: '' });
  expect((await offer(1)).code).toBe('setting_missing');
});
