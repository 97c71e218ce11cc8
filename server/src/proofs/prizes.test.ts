import { expect, test } from 'vitest';
import { goOnline, MEMBER } from '../../../test/support/online';
import { pdfPages, pdfText } from '../../../test/support/paper';
import { openPrintShop } from '../../../test/support/print-shop';

const ADDRESS = { recipient: '收件者', address: '臺北市範例路 9 號', phone: '0900000000' };

async function openLottery() {
  const { env } = await goOnline();
  const shop = await openPrintShop({ env: { ...env, CARRIER_COMBINATIONS: 'true' } });
  return Object.assign(shop, {
    async draw(wins) {
      await shop.transmit();
      await shop.runUntil('2027-03-29T10:00:00+08:00');
      shop.turnkey.draw(wins);
      await shop.transmit();
    },
    printed: async (invoice) => (await shop.print(invoice)).json(),
    /** The words on a proof that keep it from claiming. */
    async marks(invoice, print?) {
      const pdf = await shop.file(invoice, `proof.pdf${print ? `?print=${print.id}` : ''}`);
      return (await pdfText(pdf)).match(/補印|預覽|副本/g) ?? [];
    },
    cancel: (invoice, print) =>
      shop.call('POST', `/v1/invoices/${invoice.id}/prints/${print.id}/cancel`, { confirm: true }),
  });
}

test('a winner gets one claimable original, whatever was printed before the draw', async () => {
  const shop = await openLottery();
  const invoice = await shop.issue(MEMBER);
  const winner = async () => (await shop.invoice(invoice.id)).winner;
  await shop.draw([]);
  const copy = await shop.printed(invoice);
  await shop.draw([invoice]);
  expect(await shop.marks(invoice, copy)).toEqual(['副本']);
  expect(await shop.marks(invoice)).toEqual(['預覽']);

  const prints = await Promise.all([1, 2, 3].map(() => shop.printed(invoice)));
  const { original, reprint } = Object.groupBy(prints, (print) => print.copy);
  expect(original).toMatchObject([{ forPrize: true }]);
  expect(await shop.marks(invoice, original[0])).toEqual([]);
  expect(await shop.marks(invoice, reprint[0])).toEqual(['補印']);

  await shop.cancel(invoice, copy);
  expect(await shop.invoice(invoice.id)).toMatchObject({
    printed: true,
    winner: { needsProof: false, printedAt: original[0].createdAt },
  });
  await shop.cancel(invoice, original[0]);
  expect(await winner()).toMatchObject({ needsProof: true, printedAt: null });

  const again = await shop.printed(invoice);
  expect(again.copy).toBe('original');
  await shop.post(`/v1/invoices/${invoice.id}/winner/posted`);
  expect((await shop.cancel(invoice, again)).json()).toMatchObject({ obstacle: 'posted' });
  expect((await shop.printed(invoice)).copy).toBe('reprint');
});

test('a paid, linked, donated or lapsed winner gets only copies', async () => {
  const shop = await openLottery();
  const [paid, linked, paidLater, lapsed, donated] = await Array.fromAsync(
    [{}, {}, {}, {}, { donationCode: '919' }],
    (rest) => shop.issue({ ...MEMBER, ...rest }),
  );
  await shop.draw([
    { ...paid, paid: true },
    { ...linked, linked: true },
    paidLater,
    lapsed,
    donated,
  ]);
  const early = await shop.printed(paidLater);
  await shop.draw([{ ...paidLater, paid: true }]);
  expect(await shop.marks(paidLater, early)).toEqual(['副本']);

  for (const invoice of [paid, linked, donated]) {
    expect(await shop.marks(invoice, await shop.printed(invoice))).toEqual(['副本']);
  }
  await shop.runUntil('2027-07-06T00:00:00+08:00');
  expect(await shop.marks(lapsed, await shop.printed(lapsed))).toEqual(['副本']);
  expect((await shop.invoice(lapsed.id)).winner.printedAt).toBeNull();
});

test('a batch of winners takes those with an address, and puts it on their slips', async () => {
  const shop = await openLottery();
  const invoices = await Array.fromAsync(['W-1', 'W-2', 'W-3'], (orderId) =>
    shop.issue({ ...MEMBER, orderId }),
  );
  const [printed, addressed] = invoices;
  await shop.draw(invoices);
  for (const { id } of [printed, addressed])
    await shop.ask('PUT', `/v1/invoices/${id}/winner/address`, ADDRESS);
  await shop.print(printed);
  expect(await shop.get('/v1/print-batches/waiting')).toEqual({ invoices: 0, winners: 1 });

  const batch = await shop.post('/v1/print-batches', { of: 'winners' });
  expect(batch.numbers).toEqual([addressed.number]);
  const { rawPayload } = await shop.call('GET', `/v1/print-batches/${batch.id}/proofs.pdf`);
  const [proof, detail] = await pdfPages(rawPayload);
  expect(proof.text).not.toMatch(/補印|不得兌獎/);
  expect(detail.text).toContain('訂單編號W-2收件人：收件者地址：臺北市範例路9號電話：0900000000');
  expect((await shop.printed(addressed)).copy).toBe('reprint');

  const posted = `/v1/invoices/${addressed.id}/winner/posted`;
  await shop.post(posted);
  const refusal = await shop.call('POST', `/v1/print-batches/${batch.id}/cancel`, {});
  expect(refusal.json()).toMatchObject({ obstacle: 'posted', invoiceNumber: addressed.number });
  await shop.call('DELETE', posted);
  await shop.post(`/v1/print-batches/${batch.id}/cancel`);
  expect((await shop.invoice(addressed.id)).winner.needsProof).toBe(true);
});
