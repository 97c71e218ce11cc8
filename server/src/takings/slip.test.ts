import { expect, test } from 'vitest';
import { pdfPages, pdfText, pngPicture, scan } from '../../../test/support/paper';
import { openPrintShop } from '../../../test/support/print-shop';
import { line, sale } from '../../../test/support/shop';

const reason = { reason: '打錯' };

const slip = async (shop, name: string) =>
  (await shop.call('GET', `/v1/takings/slip.${name}`)).rawPayload;

const print = (shop, body = {}) =>
  shop.call('POST', '/v1/takings/prints', { printer: 'counter', ...body });

test("the slip has a day's figures, for all tills or for one", async () => {
  const shop = await openPrintShop({ now: '2027-01-14T12:00:00+08:00' });
  const till = { authorization: `Bearer ${await shop.addKey('二樓', 'cashier')}` };
  const yesterdays = await shop.issue({ items: [line(70)] });
  await shop.issue();
  shop.setTime('2027-01-15T21:30:00+08:00');
  const inCash = await shop.issue({ payment: 'cash', items: [line(1200)] });
  await shop.ask('POST', '/v1/invoices', sale({ payment: 'card', items: [line(30)] }), till);
  await shop.post(`/v1/invoices/${(await shop.issue({ payment: 'cash' })).id}/void`, reason);
  await shop.post(`/v1/invoices/${yesterdays.id}/void`, reason);
  await shop.post(`/v1/invoices/${inCash.id}/allowances`, { items: [{ seq: 1, amount: 50 }] });

  const text = [
    '日結單非統一發票不得兌獎範例咖啡有限公司統一編號12345675',
    '營業日期2027-01-15範圍全部收銀機起號AB-10000002迄號AB-10000004',
    '發票2張1,230折讓1張-50淨額（含稅）1,180',
    '作廢1張105作廢金額不列入淨額跨日作廢1張-70扣除跨日作廢後1,110',
    '現金發票1張1,200折讓1張-50淨額1,150',
    '刷卡發票1張30',
    '未註明付款方式發票0張0跨日作廢1張-70扣除跨日作廢後-70',
    '列印時間2027-01-1521:30:00',
  ].join('');
  expect(await pdfPages(await slip(shop, 'pdf'))).toEqual([
    { size: [57, expect.any(Number)], text },
  ]);
  expect(await pdfText(await slip(shop, `pdf?issuedBy=${encodeURIComponent('二樓')}`))).toContain(
    '收銀機二樓起號AB-10000003迄號AB-10000003發票1張30折讓0張0淨額（含稅）30',
  );
  expect(await pdfText(await slip(shop, 'pdf?date=2027-01-14'))).toContain(
    '淨額（含稅）105作廢1張70作廢金額不列入淨額列印時間2027-01-15',
  );
  expect(await pdfText(await slip(shop, 'pdf?date=2027-01-13'))).toContain('起號無迄號無發票0張0');
  expect(await scan(pngPicture(await slip(shop, 'png')))).toEqual({ barcodes: [], qrCodes: [] });
});

test.each([58, 80])('a printer of %i mm prints what the picture shows', async (paperWidth) => {
  const shop = await openPrintShop({ paperWidth });
  await shop.issue({ payment: 'cash' });
  expect((await print(shop)).statusCode).toBe(204);

  const [paper, ...more] = shop.printer.slips.map(({ png }) => pngPicture(png));
  const picture = pngPicture(await slip(shop, 'png'));
  expect([paper.height, more, shop.printer.drawerOpenings]).toEqual([picture.height, [], 0]);
  // The paper has a dot more wherever text would spell a command.
  expect(picture.data.some((shade, at) => shade < paper.data[at])).toBe(false);
});

test("a printer's fault is told, and no slip comes out later", async () => {
  const shop = await openPrintShop();
  for (const [mode, problem] of Object.entries({
    off: { code: 'printer_unreachable' },
    'out-of-paper': { code: 'printer_unreachable', printerFault: 'out_of_paper' },
    'cover-open': { code: 'printer_unreachable', printerFault: 'cover_open' },
    'nearly-out': { code: 'print_outcome_unknown', printerFault: 'out_of_paper' },
  })) {
    await shop.printer.setMode(mode);
    expect((await print(shop)).json(), mode).toMatchObject(problem);
    await shop.printer.setMode('on');
    expect(shop.printer.slips, mode).toEqual([]);
  }
  for (const [field, value] of Object.entries({ printer: 'kitchen', date: '2027-02-30' })) {
    expect((await print(shop, { [field]: value })).json().errors).toMatchObject([{ field }]);
  }
});
