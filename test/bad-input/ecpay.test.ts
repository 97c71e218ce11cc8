import { randomUUID } from 'node:crypto';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { encrypt, readData } from '../../dev/ecpay-client';
import { CALLS } from '../../server/src/ecpay/calls/calls';
import { connect, item, order, SECRET_KEY } from '../../server/src/ecpay/test/support';
import { openOnlineShop } from '../support/online';
import type { TestShop } from '../support/shop';
import { badValue, damaged, search } from './values';

const JSON_VALUE = /(?<=:)("[^"]*"|\d+)/g;
const SERVER_ERROR = 9_100_500;

async function openClient() {
  const shop = await openOnlineShop({ track: false, env: { SECRET_KEY } });
  await shop.addTrack({ endNo: 10_099_999 });
  return { shop, ...(await connect(shop, 'admin')) };
}

/** Whatever was odd but allowed makes messages that Turnkey takes, and no number lacks its invoice. */
async function expectSoundBooks(shop: TestShop) {
  await shop.transmit();
  expect(shop.turnkey.log.filter(({ fault }) => fault)).toEqual([]);
  expect((await shop.get('/v1/periods/202702')).numbers.missing).toBe(0);
}

describe("ECPay's envelope", { timeout: 300_000 }, () => {
  it('is opened or refused, however it or its content is damaged', async () => {
    const { shop, credentials, envelope } = await openClient();
    const sound = envelope(order());
    const sealed = (text: string) => JSON.stringify({ ...sound, Data: encrypt(credentials, text) });
    const content = JSON.stringify(order());
    const bodies = fc.oneof(
      damaged(JSON.stringify(sound), JSON_VALUE),
      damaged(sound.Data, /.{1,24}/g).map((Data) => JSON.stringify({ ...sound, Data: `${Data}` })),
      damaged(encodeURIComponent(content), /%\w\w/g).map((bytes) => sealed(`${bytes}`)),
      damaged(content, /(?<=:")[^"]*/g).map((bytes) => sealed(encodeURIComponent(`${bytes}`))),
      fc
        .tuple(fc.constantFrom(...Object.keys(sound)), badValue)
        .map(([name, value]) => JSON.stringify({ ...sound, [name]: value })),
    );

    const outcomes = new Set();
    let issued = 0;
    for (const [index, body] of (await fc.sample(bodies, search(400))).entries()) {
      // From many addresses, or the limit on wrong keys would answer most of them.
      const remoteAddress = `10.0.${(index >> 8) & 255}.${index & 255}`;
      const url = '/B2CInvoice/Issue';
      const reply = await shop.app.inject({ method: 'POST', url, body, remoteAddress });
      const { TransCode, Data } = reply.json();
      expect(TransCode, `${body}`).toBeOneOf([1, 104, 110, 111, 115]);
      outcomes.add(TransCode);
      if (TransCode !== 1) continue;
      const { RtnCode } = readData(credentials, Data);
      expect(RtnCode, `${body}`).not.toBe(SERVER_ERROR);
      if (RtnCode === 1) issued += 1;
    }
    expect([...outcomes]).toEqual(expect.arrayContaining([1, 110, 115]));
    expect(await shop.db('invoices')).toHaveLength(issued);
    await expectSoundBooks(shop);
  });

  it('takes no odd value in any call for a fault of the server', async () => {
    const { shop, ask, issue } = await openClient();

    /** One request with the fields of every call, about records that let each go all the way. */
    async function soundRequest() {
      const invoice = await issue({ CustomerEmail: 'buyer@example.com' });
      const refund = { AllowanceAmount: 1, Items: [item(1)] };
      const refunded = await issue({ CustomerEmail: 'buyer@example.com' });
      const { IA_Allow_No } = await ask('Allowance', { ...refunded, ...refund });
      const delay = { Tsr: randomUUID(), DelayFlag: '2', DelayDay: 0 };
      await ask('DelayIssue', order(delay));
      await shop.transmit();
      // prettier-ignore
      return (call: string) => ({
        ...order({
          CustomerID: 'M1', CustomerName: '買方', CustomerAddr: '臺北市', CustomerPhone: '0900000000',
          CustomerEmail: 'buyer@example.com', CarrierNum: '', ClearanceMark: '1', ZeroTaxRateReason: '71',
          TaxAmount: 5, vat: '1', InvoiceRemark: '備註', Items: [item(105, { ItemTaxType: '1', ItemRemark: '少冰' })],
        }),
        ...(call.includes('Allowance') ? { ...refunded, ...refund } : invoice),
        ...delay,
        ...(call === 'DelayIssue' && { Tsr: randomUUID() }),
        AllowanceNo: IA_Allow_No, Reason: '退貨', AllowanceNotify: 'E', NotifyMail: 'buyer@example.com',
        NotifyURL: '', ReturnURL: '', SearchType: '0', Date: '', InvoiceTag: 'I', Notify: 'E', Notified: 'C',
        BeginDate: '2027-01-01', EndDate: '2027-01-31', NumPerPage: 10, ShowingPage: 1, PrintStyle: '1',
        InvoiceYear: 116, InvoiceTerm: 1, InvoiceHeader: '', BarCode: '/ABC1234', LoveCode: '', UnifiedBusinessNo: '04595257',
      });
    }

    const fields = (await soundRequest())('Issue');
    const changes = (names: object) =>
      fc.dictionary(fc.noBias(fc.constantFrom(...Object.keys(names))), badValue, { maxKeys: 3 });
    const trials = fc.tuple(changes(fields), fc.option(changes(fields.Items[0]), { freq: 2 }));
    const done = new Set<string>();
    for (const [changed, inItem] of await fc.sample(trials, search(12))) {
      const sound = await soundRequest();
      // Voids come last, so that the other calls meet live records.
      const isVoid = (call: string) => Number(/Invalid|Cancel/.test(call));
      for (const call of Object.keys(CALLS).sort((one, other) => isVoid(one) - isVoid(other))) {
        const request = sound(call);
        const data = { ...request, Items: [{ ...request.Items[0], ...inItem }], ...changed };
        const models = { VoidModel: { ...data, VoidReason: data.Reason }, IssueModel: data };
        const { RtnCode } = await ask(call, { ...data, ...models });
        expect(RtnCode, `${call} ${JSON.stringify([changed, inItem])}`).not.toBe(SERVER_ERROR);
        if (RtnCode === 1) done.add(call);
      }
    }
    expect([...done]).toEqual(
      expect.arrayContaining(['Issue', 'Allowance', 'DelayIssue', 'Invalid', 'VoidWithReIssue']),
    );
    await expectSoundBooks(shop);
  });
});
