import { later, MINUTE } from '@einvoice/core/time';
import { describe, expect, it, vi } from 'vitest';
import { LOCAL_DOMAIN, UNKNOWN_ADDRESS } from '../../../dev/mail-sink';
import { openMailShop } from '../../../test/support/mail';
import { MEMBER } from '../../../test/support/online';
import { pdfText } from '../../../test/support/paper';
import { line } from '../../../test/support/shop';

const buyerEmail = 'buyer@example.com';
const refund = { items: [{ seq: 1, amount: 42 }] };

describe("a buyer's mail", () => {
  it('tells of the invoice, an allowance and their voids, and of nothing else', async () => {
    const { shop, mails } = await openMailShop();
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
      html: expect.stringContaining('&#60;b&#62;拿鐵&#60;/b&#62; × 1'),
      attachments: [],
    });
    expect(issued.text).toContain(`隨機碼：${randomCode}`);
    expect(issued.text).toContain('<b>拿鐵</b> × 1：1,050 元');
    expect(issued.text + issued.html).not.toContain('http');
    expect(refunded.text).toContain(`折讓證明單號碼：${allowance.number}`);
    expect(refunded.text).toMatch(/退貨或退款.*總計：42 元/s);
    expect(unrefunded.subject).toContain('折讓證明單作廢通知');
    expect(voided.subject).toContain('電子發票作廢通知');
    expect(voided.text).toContain('作廢原因：顧客退貨');
  });

  it('tells a member of a cloud invoice and an offer, and leads to their page alone', async () => {
    const { shop, mails, history } = await openMailShop({ online: true });
    const items = Array.from({ length: 60 }, () => line());
    const { id, buyerUrl } = await shop.issue({ ...MEMBER, items });
    const [issued] = await mails(1);
    for (const part of [issued.text, issued.html]) {
      expect(part).toMatch(/另有 10 項.*6,300 元.*雲端發票.*中獎，我們會主動通知.*歸戶到手機條碼/s);
      expect(new Set(part.match(/https?:[^\s"<]+/g))).toEqual(new Set([buyerUrl]));
    }
    expect(issued.text.split('\n')).toContain(buyerUrl);

    const offer = await shop.post(`/v1/invoices/${id}/offers`, refund);
    const [, asked] = await mails(2);
    expect(asked.text).toMatch(/請在 2027-01-18 10:00:00 前.*折讓金額：42 元/s);
    expect(asked.html).toContain(`href="${buyerUrl}"`);
    await shop.app.inject({
      method: 'POST',
      url: `${new URL(buyerUrl).pathname}/offers/${offer.id}/agree`,
    });
    expect((await mails(3))[2].subject).toContain('折讓證明單開立通知');
    await expect.poll(() => history(id)).toEqual(Array(3).fill(`sent ${buyerEmail}`));

    const mistaken = await shop.post(`/v1/invoices/${id}/offers`, refund);
    await mails(4);
    await shop.post(`/v1/offers/${mistaken.id}/withdraw`);
    expect((await mails(5))[4].text).toMatch(/已撤回.*42 元/s);
  });

  it("brings a business its A4, which needs no paper then, and its allowance's form", async () => {
    const { shop, mails, quiet } = await openMailShop();
    const business = { type: 'B2B', buyerTaxId: '04595252' };
    const { id } = await shop.issue({ ...business, buyerEmail: `${buyerEmail};books@example.com` });
    const unreached = await shop.issue({ ...business, buyerEmail: UNKNOWN_ADDRESS });
    await mails(1);
    const { number } = await shop.post(`/v1/invoices/${id}/allowances`, refund);

    const [invoice, allowance] = await mails(2);
    expect(invoice).toMatchObject({
      recipients: [buyerEmail, 'books@example.com'],
      attachments: [{ filename: 'AB10000000.pdf', contentType: 'application/pdf' }],
    });
    const a4 = String(await pdfText(invoice.attachments[0].content));
    expect(a4).toMatch(/AB10000000.*04595252/s);
    expect(a4).not.toContain('副本');
    expect(allowance.attachments).toMatchObject([{ filename: `${number}.pdf` }]);
    expect(String(await pdfText(allowance.attachments[0].content))).toContain(number);

    await quiet();
    const waiting = await shop.get('/v1/invoices?awaitingPrint=true');
    expect(waiting.items).toMatchObject([{ id: unreached.id }]);
    expect(await shop.post(`/v1/invoices/${id}/prints`, {})).toMatchObject({ copy: 'original' });
  });

  it("hides a donated invoice's last three digits, even in what was typed", async () => {
    const { shop, mails } = await openMailShop();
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
    const { shop, mails } = await openMailShop({ env: { EINVOICE_PLATFORM: 'test' } });
    await shop.issue({ buyerEmail });

    const [{ subject, text, html }] = await mails(1);
    expect(subject).toMatch(/^【測試】/);
    expect(text).toMatch(/^這封信來自測試環境/);
    expect(html).toContain('這封信來自測試環境');
  });
});

it('keeps an alert for the recipients that were refused, and repeats it to no other', async () => {
  const [owner, bookkeeper] = [`owner@${LOCAL_DOMAIN}`, 'books@example.com'];
  const { shop, sink, mails } = await openMailShop({
    env: {
      ALERT_EMAIL: [owner, bookkeeper, UNKNOWN_ADDRESS].join(),
    },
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
  const { shop, mails } = await openMailShop({
    env: {
      ALERT_EMAIL: 'owner@example.com, books@example.com',
      SELLER_TAX_REGISTRATION: '123456789',
    },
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
