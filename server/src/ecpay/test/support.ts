import { randomUUID } from 'node:crypto';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished } from 'vitest';
import { envelopeOf, readData } from '../../../../dev/ecpay-client';
import { listenOnLoopback } from '../../../../dev/loopback';
import { openShop, type TestShop, type TestShopOptions } from '../../../../test/support/shop';

export const SECRET_KEY = '5e'.repeat(32);
export const BUSINESS = { CustomerIdentifier: '04595257', CustomerName: '買方公司' };

export const item = (ItemPrice: unknown = 105, rest = {}) => ({
  ItemName: '拿鐵',
  ItemCount: 1,
  ItemWord: '杯',
  ItemPrice,
  ItemAmount: ItemPrice,
  ...rest,
});

export const order = (rest = {}) => ({
  RelateNumber: randomUUID(),
  CustomerIdentifier: '',
  Print: '1',
  Donation: '0',
  LoveCode: '',
  CarrierType: '',
  TaxType: '1',
  InvType: '07',
  SalesAmount: 105,
  Items: [item()],
  ...rest,
});

/** All that the open-source clients look for in a message, and the codes that may bring each. */
const WORDS: [RegExp, number[]][] = [
  [/查無|查不到|無.*資料/, [2, 7, 2000039, 5070350]],
  [/查無可使用字軌/, [5070350]],
  [/不存在/, [4000001]],
  [/重[覆複]/, [5070357]],
  [/作廢過|已被?作廢/, [5070453, 2000063]],
  [/折讓過|已被?折讓/, [5070450]],
  [/同意/, [5070250]],
  [/金鑰|簽章|未授權/, [9100403]],
  [/財政部.*(失敗|維護)/, [9000001]],
  [/系統(錯誤|異常|忙碌)|請稍後|已開立|已存在|(字軌|號碼).*(用罄|用完|不足|已滿)/, []],
];

/** A client with credentials of its own. It checks the words of every reply against its code. */
export async function connect(shop: TestShop, role = 'cashier') {
  const credentials = await shop.post('/v1/keys', { name: `web ${role}`, role, ecpay: true });
  const envelope = (data: object) => envelopeOf(credentials, data, shop.context.clock());
  const post = (name: string, body: object | string, headers = {}) =>
    shop.app.inject({ method: 'POST', url: `/B2CInvoice/${name}`, body, headers });

  async function ask(name: string, data: object, header = {}) {
    const body = envelope(data);
    const reply = await post(name, { ...body, RqHeader: { ...body.RqHeader, ...header } });
    const { TransCode, Data } = reply.json();
    expect([reply.statusCode, TransCode]).toEqual([200, 1]);
    const answer = name === 'GetIssueList' ? Data : readData(credentials, Data);
    for (const [word, codes] of WORDS) {
      expect(word.test(answer.RtnMsg), `${word} in ${answer.RtnMsg}`).toBe(
        codes.includes(answer.RtnCode),
      );
    }
    return answer;
  }

  return {
    credentials,
    envelope,
    post,
    ask,
    codeOf: async (name: string, data: object) => (await ask(name, data)).RtnCode,
    /** Gives what names the invoice in later calls. */
    async issue(rest = {}) {
      const { RtnMsg, InvoiceNo, InvoiceDate } = await ask('Issue', order(rest));
      expect(InvoiceNo, RtnMsg).toBeDefined();
      return { InvoiceNo, InvoiceDate };
    },
    /** The invoice as our own API gives it. */
    ours: async ({ InvoiceNo }) =>
      shop.invoice((await shop.get(`/v1/invoices?number=${InvoiceNo}`)).items[0].id),
  };
}

export async function openEcpayShop(options: TestShopOptions = {}) {
  const shop = await openShop({ ...options, env: { SECRET_KEY, ...options.env } });
  return { shop, ...(await connect(shop)) };
}

/** A shop's site, which takes callbacks. */
export async function openSite() {
  const server = createServer(async (request, response) => {
    const form = Object.fromEntries(new URLSearchParams(await text(request)));
    site.calls.push({ path: request.url, ...form });
    response.end(site.answer);
  });
  const origin = `http://127.0.0.1:${await listenOnLoopback(server)}`;
  const site = { origin, answer: '1|OK', calls: [] };
  onTestFinished(() => server.close().closeAllConnections());
  return site;
}
