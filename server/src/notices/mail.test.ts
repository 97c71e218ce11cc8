import { later, MINUTE } from '@einvoice/core/time';
import { describe, expect, it, vi } from 'vitest';
import { LOCAL_DOMAIN, UNKNOWN_ADDRESS } from '../../../dev/mail-sink';
import { pdfText } from '../../../test/support/paper';
import { openMailSink } from '../../../test/support/receivers';
import { line, openShop } from '../../../test/support/shop';

const buyerEmail = 'buyer@example.com';
const refund = { items: [{ seq: 1, amount: 42 }] };

async function setUp(env = {}) {
  const sink = await openMailSink();
  const shop = await openShop({ env: { ...sink.env, LOG_LEVEL: 'silent', ...env } });
  await shop.listen();
  async function mails(count: number) {
    await expect.poll(() => sink.mails.length).toBe(count);
    return sink.mails;
  }
  return { shop, sink, mails };
}

describe("a buyer's mail", () => {
  it("goes to each of a business's addresses", async () => {
    const { shop, mails } = await setUp();
    await shop.issue({
      type: 'B2B',
      buyerTaxId: '04595257',
      buyerEmail: `${buyerEmail};books@example.com`,
    });
    expect(await mails(1)).toMatchObject([{ recipients: [buyerEmail, 'books@example.com'] }]);
  });

  it('tells of the invoice, an allowance and their voids, and of nothing else', async () => {
    const { shop, mails } = await setUp();
    await shop.issue();
    const items = [line(1050, { description: '<b>拿鐵</b>' })];
    const { id, randomCode } = await shop.issue({ buyerEmail, items });
    await shop.post(`/v1/invoices/${id}/prints`, {});
    await shop.transmit();
    await shop.post(`/v1/invoices/${id}/annul`, { reason: '重傳' });
    await mails(1);
    const allowance = await shop.post(`/v1/invoices/${id}/allowances`, refund);
    await mails(2);
    await shop.post(`/v1/allowances/${allowance.id}/void`, { reason: '金額有誤' });
    await mails(3);
    await shop.post(`/v1/invoices/${id}/void`, { reason: '顧客退貨' });

    const [issued, refunded, unrefunded, voided] = await mails(4);
    expect(issued).toMatchObject({
      recipients: [buyerEmail],
      subject: '範例咖啡有限公司 電子發票開立通知 AB10000001',
      html: false,
      attachments: [],
    });
    expect(issued.text).toContain(`隨機碼：${randomCode}`);
    expect(issued.text).toContain('<b>拿鐵</b> × 1：1,050 元');
    expect(refunded.text).toContain(`折讓證明單號碼：${allowance.number}`);
    expect(refunded.text).toContain('總計：42 元');
    expect(unrefunded.subject).toContain('折讓證明單作廢通知');
    expect(voided.subject).toContain('電子發票作廢通知');
    expect(voided.text).toContain('作廢原因：顧客退貨');
  });

  it('brings a business the A4 proof, and leaves the original to the till', async () => {
    const { shop, mails } = await setUp();
    const { id } = await shop.issue({ type: 'B2B', buyerTaxId: '04595252', buyerEmail });

    const [{ attachments }] = await mails(1);
    expect(attachments).toMatchObject([
      { filename: 'AB10000000.pdf', contentType: 'application/pdf' },
    ]);
    expect(String(await pdfText(attachments[0].content))).toMatch(/副本.*AB10000000.*04595252/s);
    expect(await shop.post(`/v1/invoices/${id}/prints`, {})).toMatchObject({ copy: 'original' });
  });

  it("hides a donated invoice's last three digits, even in what was typed", async () => {
    const { shop, mails } = await setUp();
    const donated = { carrierType: 'donation', donationCode: '8999', orderId: 'ab-10000000' };
    const { id } = await shop.issue({ ...donated, buyerEmail });
    const allowance = await shop.post(`/v1/invoices/${id}/allowances`, refund);
    await shop.post(`/v1/allowances/${allowance.id}/void`, { reason: '有誤' });
    await shop.post(`/v1/invoices/${id}/void`, { reason: 'AB10000000 有誤' });

    for (const mail of await mails(4)) {
      expect(mail.subject).toContain('AB10000***');
      expect(JSON.stringify(mail)).not.toMatch(/10000000|隨機碼/);
    }
  });

  it('says that it is a test on the test platform', async () => {
    const { shop, mails } = await setUp({ EINVOICE_PLATFORM: 'test' });
    await shop.issue({ buyerEmail });

    const [{ subject, text }] = await mails(1);
    expect(subject).toMatch(/^【測試】/);
    expect(text).toMatch(/^這封信來自測試環境/);
  });

  it('waits for a busy mail server, gives up on an unknown address, and logs neither address', async () => {
    const { shop, sink, mails } = await setUp();
    const [warn, error] = [vi.spyOn(shop.context.log, 'warn'), vi.spyOn(shop.context.log, 'error')];
    sink.mood = 'busy';
    await shop.issue({ buyerEmail });
    await expect.poll(() => warn.mock.calls.length).toBe(1);
    sink.mood = 'accepting';
    await shop.issue({ buyerEmail: UNKNOWN_ADDRESS });

    await mails(1);
    const states = () => shop.db('pgboss.job').orderBy('state').pluck('state');
    await expect.poll(states).toEqual(['completed', 'failed']);
    expect([...warn.mock.calls, ...error.mock.calls].map(([{ err }]) => err.message)).toEqual([
      'The mail server did not take it: EENVELOPE RCPT TO 451 4.3.0',
      'The mail server did not take it: EENVELOPE RCPT TO 550 5.1.1',
    ]);
  });

  it.each(['not-relaying', 'not-relaying-tersely'])(
    'outlasts a server that is %s',
    async (mood) => {
      const { shop, sink, mails } = await setUp();
      const warn = vi.spyOn(shop.context.log, 'warn');
      sink.mood = mood;
      await shop.issue({ buyerEmail });
      await expect.poll(() => warn.mock.calls[0]?.[0].err.message).toContain('RCPT TO 550');

      sink.mood = 'accepting';
      expect(await mails(1)).toMatchObject([{ recipients: [buyerEmail] }]);
    },
  );
});

it('keeps an alert for the recipients that were refused, and repeats it to no other', async () => {
  const [owner, bookkeeper] = [`owner@${LOCAL_DOMAIN}`, 'books@example.com'];
  const { shop, sink, mails } = await setUp({
    ALERT_EMAIL: [owner, bookkeeper, UNKNOWN_ADDRESS].join(),
  });
  const warn = vi.spyOn(shop.context.log, 'warn');
  sink.mood = 'not-relaying';
  await shop.runUntil('2027-02-25T10:00:00+08:00');
  await shop.scheduler.run();
  await expect.poll(() => warn.mock.calls.length).toBeGreaterThan(0);

  sink.mood = 'accepting';
  expect(await mails(2)).toMatchObject([{ recipients: [owner] }, { recipients: [bookkeeper] }]);
});

it('mails an alert once, also across a restart, and again if it has news or comes back', async () => {
  const { shop, mails } = await setUp({
    ALERT_EMAIL: 'owner@example.com, books@example.com',
    SELLER_TAX_REGISTRATION: '123456789',
  });
  async function letAMinutePass() {
    shop.setTime(later(shop.context.clock(), MINUTE));
    await shop.scheduler.run();
  }
  async function failASale(code = 'E0310') {
    await shop.issue();
    shop.turnkey.rejectNext({ code, reason: '資料有誤' });
    await shop.transmit();
    await letAMinutePass();
  }

  await failASale();
  const [mail] = await mails(1);
  expect(mail.text).toMatch(
    /號碼：AB10000000（開立發票）.*原因：E0310 .*資料有誤.*處理方式：\p{Script=Han}/su,
  );
  expect(mail).toMatchObject({
    recipients: ['owner@example.com', 'books@example.com'],
    subject: '範例咖啡有限公司 電子發票提醒：1 筆資料上傳失敗',
    text: expect.stringContaining('1 upload failed.'),
  });

  await shop.restart();
  await shop.listen();
  await letAMinutePass();
  await failASale();
  expect(await shop.db('pgboss.job')).toHaveLength(1);

  await failASale('E0201');
  expect((await mails(2))[1].text).toMatch(/號碼：AB10000002.*號碼：AB10000001/s);
  shop.setTime('2027-01-16T10:00:00+08:00');
  await failASale();
  expect((await mails(3))[2].text).toContain('號碼：AB10000003');

  await shop.post('/v1/transmission/resend');
  await shop.transmit();
  await letAMinutePass();
  await failASale();
  await mails(4);
});
