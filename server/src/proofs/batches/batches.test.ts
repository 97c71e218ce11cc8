import { expect, test } from 'vitest';
import { pdfPages, pngPicture, scan } from '../../../../test/support/paper';
import { BUSINESS, openPrintShop } from '../../../../test/support/print-shop';
import { line } from '../../../../test/support/shop';

const COUNTER = { printer: 'counter' };
const SAME_KEY = { 'idempotency-key': 'batch-1' };

async function waiting(sales: object[]) {
  const shop = await openPrintShop();
  const invoices = await Array.fromAsync(sales, (sale) => shop.issue(sale));
  return {
    shop,
    invoices,
    printer: shop.printer,
    numbers: invoices.map(({ number }) => number),
    batch: async (body = {}, headers = {}) =>
      (await shop.call('POST', '/v1/print-batches', body, headers)).json(),
    cancel: async ({ id }, body = {}, headers = {}) =>
      (await shop.call('POST', `/v1/print-batches/${id}/cancel`, body, headers)).json(),
    async pages({ id }, headers = {}) {
      const reply = await shop.call(
        'GET',
        `/v1/print-batches/${id}/proofs.pdf`,
        undefined,
        headers,
      );
      return (await pdfPages(reply.rawPayload)).map(({ text }) => text);
    },
    stillWaiting: async () => (await shop.get('/v1/print-batches/waiting')).invoices,
    /** The numbers in the barcodes that the printer has cut off. */
    async onPaper() {
      const codes = await Array.fromAsync(shop.printer.slips, ({ png }) => scan(pngPicture(png)));
      return codes.flatMap(({ barcodes }) => barcodes).map((code) => code.slice(5, 15));
    },
  };
}

const sales = (count: number) => Array<object>(count).fill({});

test('a PDF has each original that waits with its detail, and can be cancelled from any number on', async () => {
  const { shop, invoices, numbers, batch, cancel, pages } = await waiting([
    { orderId: 'A-1', buyerAddress: '臺北市範例路 9 號' },
    { ...BUSINESS, orderId: 'A-2', buyerAddress: '臺中市範例街 3 號' },
    ...sales(3),
    { carrierCode: '/ABC+123' },
  ]);
  await shop.print(invoices[3]);
  await shop.post(`/v1/invoices/${invoices[4].id}/void`, { reason: '取消' });

  const first = await batch({}, SAME_KEY);
  expect(first).toMatchObject({ state: 'recorded', numbers: numbers.slice(0, 3) });
  expect(await batch({}, SAME_KEY)).toEqual(first);
  expect(await batch(COUNTER, SAME_KEY)).toMatchObject({ code: 'idempotency_key_reused' });
  expect(await batch()).toMatchObject({ code: 'nothing_to_print' });

  const texts = await pages(first);
  expect(texts).toEqual(
    [
      /證明聯.*AB-10000000/,
      /交易明細.*AB-10000000訂單編號A-1地址：臺北市範例路9號/,
      /證明聯.*AB-10000001.*交易明細訂單編號A-2收件人：買方股份有限公司地址：臺中市範例街3號/,
      /證明聯.*AB-10000002/,
      /交易明細.*AB-10000002品名/,
    ].map((pattern) => expect.stringMatching(pattern)),
  );
  expect(texts.join()).not.toMatch(/補印|不得兌獎/);
  const alone = await shop.call('GET', `/v1/invoices/${invoices[0].id}/detail.pdf`);
  expect(await pdfPages(alone.rawPayload)).toMatchObject([{ text: texts[1] }]);

  const otherTill = { authorization: `Bearer ${await shop.addKey('other', 'cashier')}` };
  expect((await pages(first, otherTill)).join().match(/補印/g)).toHaveLength(3);
  expect(await cancel(first, {}, otherTill)).toMatchObject({ obstacle: 'not_own_print' });
  expect(await cancel(first, { from: numbers[3] })).toMatchObject({ errors: [{ field: 'from' }] });

  expect(await cancel(first, { from: 'ab-10000001' })).toMatchObject({ numbers: [numbers[0]] });
  expect(await pages(first)).toHaveLength(2);
  expect((await batch()).numbers).toEqual(numbers.slice(1, 3));
  await cancel(first, { from: numbers[1] });
  const { printed, events } = await shop.invoice(invoices[1].id);
  expect(printed).toBe(true);
  expect(events.filter(({ subject }) => subject === 'print')).toMatchObject(
    ['original', 'cancelled', 'original'].map((to) => ({ to, by: 'owner' })),
  );
});

test('batches, prints and a void at once give each invoice one original, 100 to a batch', async () => {
  const { shop, invoices, numbers, batch, stillWaiting } = await waiting(sales(105));
  const [one, repeat, other, single] = await Promise.all([
    batch({}, SAME_KEY),
    batch({}, SAME_KEY),
    batch(),
    shop.print(invoices[50]),
    shop.post(`/v1/invoices/${invoices[60].id}/void`, { reason: '取消' }),
  ]);
  expect(repeat).toEqual(one);
  const originals = [...one.numbers, ...other.numbers];
  if (single.json().copy === 'original') originals.push(numbers[50]);
  expect(originals.filter((number) => number !== numbers[60]).sort()).toEqual(
    numbers.toSpliced(60, 1),
  );
  expect(Math.max(one.numbers.length, other.numbers.length)).toBeLessThanOrEqual(100);
  expect(await stillWaiting()).toBe(0);
});

test('a very long invoice has a batch to itself', async () => {
  const { numbers, batch } = await waiting([{}, { items: Array(6000).fill(line()) }, {}]);
  for (const number of numbers) expect((await batch()).numbers).toEqual([number]);
});

test('a printer that is off, or runs out of paper, loses no original and prints none twice', async () => {
  const { printer, numbers, batch, cancel, stillWaiting, onPaper } = await waiting(sales(4));
  await printer.setMode('off');
  expect(await batch(COUNTER, SAME_KEY)).toMatchObject({ code: 'printer_unreachable' });
  expect(await stillWaiting()).toBe(4);

  await printer.setMode('on');
  // Enough for one invoice, and the heading of the next.
  printer.leavePaper(140);
  const stopped = await batch(COUNTER, SAME_KEY);
  expect(stopped).toMatchObject({
    state: 'unknown',
    printerFault: 'out_of_paper',
    numbers: numbers.slice(0, 2),
  });
  expect(await stillWaiting()).toBe(2);

  await printer.setMode('on');
  expect(await batch(COUNTER, SAME_KEY)).toMatchObject({ id: stopped.id, state: 'unknown' });
  expect(await cancel(stopped, { from: numbers[1] })).toMatchObject({ state: 'sent' });
  expect(await batch(COUNTER)).toMatchObject({ state: 'sent', numbers: numbers.slice(1) });
  expect(await onPaper()).toEqual(numbers);
  expect([printer.slips.length, printer.connections]).toEqual([8, 2]);
});

test('on a slow printer, a repeat hears of the progress, and the counter goes first', async () => {
  const { shop, invoices, printer, numbers, batch, onPaper } = await waiting(sales(7));
  await printer.setMode('mute');
  const first = batch(COUNTER, SAME_KEY);
  await expect.poll(() => printer.connections).toBeGreaterThan(0);
  const [repeat, single] = await Promise.all([
    batch(COUNTER, SAME_KEY),
    shop.print(invoices[6], COUNTER),
    shop.post(`/v1/invoices/${invoices[5].id}/void`, { reason: '取消' }),
  ]);
  expect(repeat.state).toBe('printing');
  expect(single.json()).toMatchObject({ copy: 'original', state: 'sent' });
  expect(await first).toMatchObject({ id: repeat.id, state: 'sent', numbers: numbers.slice(0, 5) });
  expect((await onPaper()).sort()).toEqual(numbers.toSpliced(5, 1));
});
