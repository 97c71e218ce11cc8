import { expect, test } from 'vitest';
import { accessibilityFaults, openApp, type AppOptions } from '../support/browser';
import { button, choose, field, goTo, see, seeValue } from '../support/counter';
import { confirm, download } from '../support/office';
import { pdfText } from '../support/paper';
import { BUSINESS } from '../support/print-shop';
import { line } from '../support/shop';

const SALE = { items: [line(105, { quantity: 3 }), line(210, { description: '蛋糕' })] };

async function openRefund(options: AppOptions = {}) {
  const app = await openApp({ ...options, path: null });
  const { id } = await app.shop.issue(SALE);
  await app.shop.transmit();
  const path = `/invoices/${id}/refund`;
  await app.page.goto(path);
  return { ...app, path, allowances: async () => (await app.shop.invoice(id)).allowances };
}

async function refundLattes(page, quantity: string) {
  await choose(page, 'Some lines');
  await page.getByRole('switch', { name: '拿鐵' }).click();
  await field(page, 'Quantity').fill(quantity);
}

async function refundCake(shop, buyer = {}) {
  const { id } = await shop.issue({ ...buyer, ...SALE });
  return shop.post(`/v1/invoices/${id}/allowances`, { items: [{ seq: 2, amount: 210 }] });
}

test.each(['phone', 'desktop'] as const)(
  'on a %s, part of a line is refunded, then the rest',
  async (size) => {
    const { page, path, allowances } = await openRefund({ size });
    await refundLattes(page, '2');
    await field(page, 'Refund with tax').fill('316');
    await see(page, 'At most NT$210');
    expect(await button(page, /^Give allowance ·/).isDisabled()).toBe(true);
    expect(await accessibilityFaults(page)).toEqual([]);
    await field(page, 'Quantity').fill('1');
    await button(page, 'Give allowance · NT$105').dblclick();
    await button(page, 'Print the slip').waitFor();
    await seeValue(page, 'Tax', '5');

    await page.goto(path);
    await button(page, 'Give another').click();
    await see(page, 'NT$210 of NT$315 remains');
    await button(page, 'Give allowance · NT$420').click();
    await button(page, 'Print the slip').waitFor();
    expect(await accessibilityFaults(page)).toEqual([]);
    expect(await allowances()).toMatchObject([
      { totalAmount: 105, items: [{ seq: 1, quantity: '1' }] },
      { totalAmount: 420, items: [{ seq: 1, quantity: '2' }, { seq: 2 }] },
    ]);

    await page.goto(path);
    await see(page, 'Nothing is left to refund');
  },
);

test('a business buyer returns one unit, has the price cut, and returns the other two', async () => {
  const { page, shop } = await openApp({ size: 'desktop' });
  const { id } = await shop.issue({ ...BUSINESS, items: [line(90, { quantity: 3 })] });
  async function give(amount: number) {
    await button(page, `Give allowance · NT$${amount}`).click();
    await button(page, 'Print the slip').waitFor();
    await page.goto(`/invoices/${id}/refund`);
  }
  await page.goto(`/invoices/${id}/refund`);
  await refundLattes(page, '1');
  await give(95);

  await button(page, 'Give another').click();
  await refundLattes(page, '3');
  await see(page, 'At most 2');
  await field(page, 'Quantity').fill('2');
  await choose(page, 'Price cut');
  await field(page, 'Refund with tax').fill('21');
  await give(21);

  await button(page, 'Give another').click();
  await see(page, 'Returned × 2');
  await give(168);
  expect((await shop.invoice(id)).allowances.map(({ items }) => items[0])).toMatchObject([
    { kind: 'return', quantity: '1', unitPrice: '90' },
    { kind: 'price_cut', quantity: '2', unitPrice: '10' },
    { kind: 'return', quantity: '2', unitPrice: '80' },
  ]);
});

test('an amount alone says how many came back, and a fee that was kept stays kept', async () => {
  const { page, path, allowances } = await openRefund();
  await choose(page, 'Some lines');
  await page.getByRole('switch', { name: '拿鐵' }).click();
  await field(page, 'Refund with tax').fill('30');
  await see(page, 'The buyer keeps the goods, and pays less.');
  await field(page, 'Refund with tax').fill('105');
  await see(page, 'The buyer gives the goods back.');
  expect(await field(page, 'Quantity').inputValue()).toBe('1');

  await choose(page, 'Returned');
  await field(page, 'Refund with tax').fill('95');
  await button(page, 'Give allowance · NT$95').click();
  await button(page, 'Print the slip').waitFor();
  await page.goto(path);
  await button(page, 'Give another').click();
  await button(page, 'Give allowance · NT$420').click();
  await button(page, 'Print the slip').waitFor();
  expect((await allowances()).map(({ items }) => items[0])).toMatchObject([
    { kind: 'return', quantity: '1', unitPrice: '95' },
    { kind: 'return', quantity: '2', unitPrice: '105' },
  ]);
});

test('the list and the detail show the verdict as it comes', async () => {
  const { page, shop } = await openApp({ size: 'desktop', path: null });
  const { number } = await refundCake(shop);
  await page.goto('/allowances');
  await button(page, new RegExp(`^${number}`)).click();
  const stamps = (text: string) =>
    expect.poll(() => page.getByText(text, { exact: true }).filter({ visible: true }).count());
  // Its row, its slip and its message.
  await stamps('Pending').toBe(3);

  await shop.transmit();
  await shop.transmit();
  await stamps('Uploaded').toBe(3);
});

test('a lost reply is retried, and gives one allowance', async () => {
  const { page, door, allowances } = await openRefund();
  await refundLattes(page, '1');
  door.loseNextReply('cut');
  await button(page, 'Give allowance · NT$105').click();
  await button(page, 'Print the slip').waitFor();
  expect(await allowances()).toHaveLength(1);
});

test('an app that is closed before the reply shows the allowance before it offers another', async () => {
  const { page, door, allowances } = await openRefund();
  await refundLattes(page, '1');
  door.loseNextReply('silence');
  await button(page, 'Give allowance · NT$105').click();
  await expect.poll(allowances).toHaveLength(1);

  await page.reload();
  await see(page, 'An allowance has just been given');
  await see(page, (await allowances())[0].number);
  expect(await button(page, /^Give allowance ·/).count()).toBe(0);
});

test('the slip and the A4 form are viewed and saved, and the slip goes to the chosen printer', async () => {
  const { page, shop, printer } = await openApp({ size: 'desktop', path: '/settings' });
  const { number } = await refundCake(shop, BUSINESS);
  await button(page, /^Printer/).click();
  await choose(page, 'counter');
  await goTo(page, 'Allowances');
  await button(page, new RegExp(`^${number}`)).click();

  await button(page, 'Print the slip on counter').click();
  await see(page, 'Sent to the printer');
  await expect.poll(() => printer.slips).toHaveLength(1);
  expect(await accessibilityFaults(page)).toEqual([]);

  await button(page, 'View slip').click();
  await page.getByRole('img', { name: 'Allowance slip' }).locator('img').waitFor();
  const { name, bytes } = await download(page, 'Save PDF');
  expect(name).toBe(`${number}-slip.pdf`);
  expect(await pdfText(bytes)).toContain(number);

  await button(page, 'Close').click();
  await button(page, 'A4 form').click();
  await page.getByRole('img', { name: 'A4 form' }).locator('img').first().waitFor();
  const form = await download(page, 'Save PDF');
  expect(form.name).toBe(`${number}-a4.pdf`);
  expect(await pdfText(form.bytes)).toContain(BUSINESS.buyerTaxId);
});

test('voiding an earlier period’s allowance warns that its return changes', async () => {
  const { page, shop } = await openApp({ path: null });
  const { id } = await refundCake(shop);
  shop.setTime('2027-03-02T10:00:00+08:00');
  await page.goto(`/allowances/${id}`);

  await button(page, 'Void').click();
  await see(page, /^This changes the tax return for Jan–Feb 2027/);

  shop.setTime('2027-03-16T00:00:00+08:00');
  await page.reload();
  await button(page, 'Void').click();
  await see(page, /The return will need correcting/);
  await field(page, 'Reason').fill('退錯品項');
  await confirm(page, 'Void allowance');

  await seeValue(page, 'Void reason', '退錯品項');
  expect(await button(page, 'Void').count()).toBe(0);
  expect(await shop.get(`/v1/allowances/${id}`)).toMatchObject({ status: 'voided' });
});

test('a cashier is told why a filed period’s allowance cannot be voided', async () => {
  const { page, shop } = await openApp({ role: 'cashier', path: null });
  const { id } = await refundCake(shop);
  shop.setTime('2027-06-01T10:00:00+08:00');
  await page.goto(`/allowances/${id}`);
  await see(page, /has passed, so only an administrator can void/);
  expect(await button(page, 'Void').count()).toBe(0);
});

test('a read-only key can neither give nor void an allowance', async () => {
  const { page, shop } = await openApp({ role: 'readonly', path: null });
  const { id, invoiceId } = await refundCake(shop);
  await page.goto(`/allowances/${id}`);
  await button(page, 'View slip').waitFor();
  expect(await button(page, 'Void').count()).toBe(0);
  await page.goto(`/invoices/${invoiceId}/refund`);
  await see(page, /^This key is read only/);
});
