import { demoBackend } from './demo-backend';

const demoAt = (time = '2027-01-20T12:00:00+08:00') => demoBackend(() => new Date(time));
const latte = {
  type: 'B2C' as const,
  items: [{ description: '拿鐵', quantity: 1, unitPrice: 105 }],
};

test.each([
  ['2027-01-01T00:00:00+08:00', '202702'],
  ['2027-03-01T00:10:00+08:00', '202704'],
  ['2028-02-29T23:59:59+08:00', '202802'],
])('at %s the samples lie in period %s, none in the future', async (time, period) => {
  const { items } = await demoAt(time).listInvoices({ query: { period } });
  expect(items).toHaveLength(12);
  expect(items.filter(({ issuedAt }) => new Date(issuedAt) > new Date(time))).toEqual([]);
});

test('a sale takes the next number, and voiding it at once withdraws it', async () => {
  const demo = demoAt();
  const invoice = await demo.issueInvoice({ body: latte, key: 'a' });
  expect(invoice).toMatchObject({ number: 'DM41200012', salesAmount: 100, taxAmount: 5 });
  const body = { reason: '打錯' };
  expect(await demo.voidInvoice({ id: invoice.id, body, key: 'b' })).toMatchObject({
    status: 'voided',
    transmission: 'withdrawn',
  });
  await expect(demo.voidInvoice({ id: 'sample-1', body, key: 'c' })).rejects.toMatchObject({
    extras: { obstacle: 'period_over' },
  });
});

test('an allowance on an outside invoice is a refund, and its invoice no sale', async () => {
  const demo = demoAt();
  const before = await demo.getTakings({});
  const invoice = { ...latte, number: 'ZX30000001', date: '2027-01-20', totalAmount: 105 };
  const give = (changes = {}) =>
    demo.giveOutsideAllowance({
      body: { invoice: { ...invoice, ...changes }, items: [{ seq: 1, amount: 105 }] },
      key: 'a',
    });
  const { id, invoiceId } = await give();
  expect(await demo.getTakings({})).toMatchObject({
    totalAmount: before.totalAmount,
    netAmount: before.netAmount - 105,
  });
  await expect(give()).rejects.toMatchObject({ code: 'allowance_exceeds_remaining' });
  await expect(give({ number: 'DM41200001' })).rejects.toMatchObject({
    extras: { obstacle: 'own_invoice' },
  });
  await demo.voidAllowance({ id, body: { reason: '打錯' }, key: 'b' });
  await give({ date: '2027-01-02' });
  expect((await demo.listMessages({ query: { invoiceId } })).items).toHaveLength(3);
});

test('only an unused track can be deleted, and none may overlap', async () => {
  const demo = demoAt();
  const range = { period: '202704', prefix: 'zz', startNo: 0, endNo: 49 };
  const { id } = await demo.addTrack({ body: range });
  await expect(demo.addTrack({ body: range })).rejects.toMatchObject({ code: 'track_overlap' });
  await demo.deleteTrack({ id });
  expect((await demo.listTracks({ query: { period: '202704' } })).items).toEqual([]);
  const [used] = (await demo.listTracks({})).items;
  await expect(demo.deleteTrack({ id: used.id })).rejects.toMatchObject({
    code: 'track_in_use',
  });
});

test('an offer reserves its amount and holds up a void, until it is withdrawn', async () => {
  const demo = demoAt();
  const id = 'WEB-1036';
  const refund = { id, body: { items: [{ seq: 1, amount: 700 }], consent: '電話同意' }, key: 'a' };
  await expect(demo.giveAllowance(refund)).rejects.toMatchObject({
    code: 'allowance_exceeds_remaining',
  });
  await expect(demo.voidInvoice({ id, body: { reason: '退貨' }, key: 'b' })).rejects.toMatchObject({
    extras: { obstacle: 'has_offer' },
  });

  await demo.withdrawOffer({ id: 'offer-1' });
  const given = await demo.giveAllowance(refund);
  const refunded = async () => (await demo.getPeriod({ period: '202702' })).allowances.totalAmount;
  expect([given.consent, await refunded()]).toEqual(['電話同意', 952]);
  await demo.voidAllowance({ id: given.id, body: { reason: '退錯' }, key: 'c' });
  expect(await refunded()).toBe(252);
});

test('refused mail leaves its list once it is sent to another address', async () => {
  const demo = demoAt();
  const refused = async () => (await demo.listInvoices({ query: { mailRefused: true } })).items;
  expect(await refused()).toMatchObject([{ id: 'WEB-1039' }]);
  await demo.mailInvoice({ id: 'WEB-1039', body: { to: 'buyer4@example.com' }, key: 'a' });
  expect(await refused()).toEqual([]);
});

test('a failed invoice that is resent reaches the platform, and its alert clears', async () => {
  let time = new Date('2027-01-20T12:00:00+08:00');
  const demo = demoBackend(() => time);
  const kinds = async () => (await demo.listAlerts({})).items.map(({ kind }) => kind);
  expect(await kinds()).toContain('messages_failed');
  await demo.voidInvoice({ id: 'sample-10', body: { reason: '打錯' }, key: 'a' });
  expect(await demo.resendAll({})).toEqual({ resent: 1, skipped: 0 });
  const messages = async () =>
    (await demo.listMessages({ query: { invoiceId: 'sample-10' } })).items;
  expect(await messages()).toMatchObject([{ type: 'F0501', waiting: true }, { state: 'pending' }]);

  time = new Date('2027-01-20T12:02:00+08:00');
  expect(await messages()).toMatchObject([{ state: 'uploaded' }, { state: 'uploaded' }]);
  expect(await kinds()).not.toContain('messages_failed');
  expect((await demo.getPeriod({ period: '202702' })).numbers).toMatchObject({
    voided: 2,
    unconfirmed: 0,
  });
});

test('an abandoned invoice is voided, and its number is blank', async () => {
  const demo = demoAt();
  const [{ id }] = (await demo.listMessages({ query: { state: 'failed' } })).items;
  await demo.settleMessage({ id, body: { as: 'abandoned', note: '平台查無' } });
  expect(await demo.getInvoice({ id: 'sample-10' })).toMatchObject({
    status: 'voided',
    transmission: 'abandoned',
  });
  expect((await demo.getPeriod({ period: '202702' })).numbers).toMatchObject({
    blank: 89,
    missing: 0,
  });
});

test('the last period can be closed from the 3rd, and is then accounted for', async () => {
  let time = new Date('2027-01-03T12:00:00+08:00');
  const demo = demoBackend(() => time);
  const period = '202612';
  await expect(demo.closePeriod({ period: '202702' })).rejects.toMatchObject({
    code: 'period_not_closable',
  });
  expect(await demo.closePeriod({ period })).toMatchObject({
    blankReports: [{ count: 44 }],
    accountedFor: false,
  });
  time = new Date('2027-01-03T12:01:00+08:00');
  expect(await demo.getPeriod({ period })).toMatchObject({ accountedFor: true });
  expect(await demoAt('2027-01-26T12:00:00+08:00').getPeriod({ period })).toMatchObject({
    accountedFor: true,
    numbers: { issued: 13 },
  });
});

test('a stopped track numbers no sale, and numbers that it skips are accounted for', async () => {
  const demo = demoAt();
  const [{ id }] = (await demo.listTracks({})).items;
  await demo.stopTrack({ id, body: {} });
  await expect(demo.issueInvoice({ body: latte, key: 'a' })).rejects.toMatchObject({
    code: 'no_numbers_available',
  });
  await demo.startTrack({ id, body: { firstNo: 41200020 } });
  expect(await demo.issueInvoice({ body: latte, key: 'a' })).toMatchObject({
    number: 'DM41200020',
  });
  expect((await demo.getPeriod({ period: '202702' })).numbers).toMatchObject({
    elsewhere: 8,
    missing: 0,
  });
});

test('the menu can be changed, and a business sale leaves a customer', async () => {
  const demo = demoAt();
  const { id } = await demo.addProduct({
    body: { name: '貝果', price: '60', barcode: '4710001' },
    key: '1',
  });
  await expect(
    demo.addProduct({ body: { name: '吐司', price: 1, barcode: '4710001' }, key: '2' }),
  ).rejects.toThrow('貝果');
  await demo.orderProducts({ body: { ids: [id] } });
  expect((await demo.listProducts({})).items[0]).toMatchObject({ name: '貝果', price: 60 });

  await demo.issueInvoice({
    body: { ...latte, type: 'B2B', buyerTaxId: '04595252', buyerEmail: 'a@example.com' },
    key: 'a',
  });
  expect((await demo.listCustomers({ query: { q: '設計' } })).items).toMatchObject([
    { name: '範例設計有限公司', emails: ['a@example.com'] },
  ]);
});

test('a draft gets one invoice, and a corrected invoice keeps what it said', async () => {
  const demo = demoAt();
  const { number } = await demo.issueDraft({ id: 'draft-1' });
  expect(await demo.issueDraft({ id: 'draft-1' })).toMatchObject({ number, totalAmount: 1680 });
  await expect(demo.dropDraft({ id: 'draft-1' })).rejects.toMatchObject({ code: 'draft_closed' });

  const id = 'WEB-1039';
  const { totalAmount } = await demo.getInvoice({ id });
  const body = { reason: '打錯', corrected: latte };
  expect(await demo.annulInvoice({ id, body, key: 'a' })).toMatchObject({
    version: 2,
    totalAmount: 105,
  });
  expect((await demo.listInvoiceVersions({ id })).items).toMatchObject([
    { version: 1, totalAmount },
  ]);
});

test('a booklet goes to the branch, and comes back', async () => {
  const demo = demoAt();
  const left = async () => (await demo.getPeriod({ period: '202702' })).numbers.blank;
  const [{ id }] = (await demo.listTracks({})).items;
  const assign = (booklets: number) =>
    demo.assignBooklets({ id, body: { sellerTaxId: '04595257', booklets }, key: 'a' });
  await expect(assign(2)).rejects.toMatchObject({ code: 'invalid_input' });

  const before = await left();
  const held = await assign(1);
  expect((await demo.listBranches({})).items).toMatchObject([{ tracks: [{ remaining: 50 }] }]);
  expect(await left()).toBe(before - 50);
  await demo.takeBackBooklets({ id: held.id, body: { booklets: 1 }, key: 'b' });
  expect(await left()).toBe(before);
});
