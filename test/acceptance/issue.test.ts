import { describe, expect, test } from 'vitest';
import { accessibilityFaults, openApp } from '../support/browser';
import {
  button,
  choose,
  field,
  goTo,
  invoicesOf,
  lastInvoice,
  priceField,
  see,
  seeValue,
  sell,
} from '../support/counter';

const printToggle = (page) => page.getByRole('switch', { name: 'Print proof' });

describe.each(['phone', 'desktop'] as const)('on a %s', (size) => {
  test('check 2: a consumer sale of 105 is pending, then uploaded without a reload', async () => {
    const { page, shop } = await openApp({ size });
    await see(page, 'No invoices this period');
    await button(page, 'Issue').click();
    expect(await printToggle(page).isChecked()).toBe(true);
    await page.locator(':focus[aria-label="Unit price"]').pressSequentially('105');
    await see(page, 'NT$105');
    expect(await accessibilityFaults(page)).toEqual([]);
    await button(page, 'Submit').click();

    await see(page, 'AB10000000');
    await seeValue(page, 'Sales', 'NT$100');
    await seeValue(page, 'Tax', 'NT$5');
    await see(page, 'Pending');
    await see(page, /confirmation is due overnight/);
    expect(await accessibilityFaults(page)).toEqual([]);

    await shop.transmit();
    await see(page, 'Uploaded');
    await button(page, 'Next sale').click();
    await see(page, 'Last: AB10000000, NT$105');
    expect(await field(page, 'Unit price').inputValue()).toBe('');
  });

  test('check 3: a tax ID that fails the checksum disables Submit', async () => {
    const { page, shop } = await openApp({ size, path: '/issue' });
    await field(page, 'Unit price').fill('1000');
    await choose(page, 'B2B');
    await field(page, 'Buyer tax ID').fill('12345678');
    await see(page, /checksum/);
    expect(await button(page, 'Submit').isDisabled()).toBe(true);

    await field(page, 'Buyer tax ID').fill('04595252');
    await button(page, 'Add discount').click();
    await page.locator(':focus[aria-label="Unit price"]').waitFor();
    await page.keyboard.type('330');
    await button(page, 'Submit').click();
    await see(page, 'Invoice issued');
    expect(await lastInvoice(shop)).toMatchObject({ type: 'B2B', salesAmount: 670, taxAmount: 34 });
  });

  test('check 7: with no numbers left, the form keeps its entries', async () => {
    const { page, shop } = await openApp({ size, path: '/issue', track: false });
    await shop.addTrack({ endNo: 10_000_001 });
    for (const price of ['10', '20']) {
      await sell(page, price);
      await button(page, 'Next sale').click();
    }
    await field(page, 'Description').fill('Bagel');
    await sell(page, '30');
    await see(page, /no numbers available/);
    expect(await field(page, 'Description').inputValue()).toBe('Bagel');

    await shop.addTrack({ prefix: 'CD' });
    await button(page, 'Submit').click();
    await see(page, 'CD10000000');
    expect((await invoicesOf(shop)).map(({ totalAmount }) => totalAmount)).toEqual([30, 20, 10]);
  });
});

test('errors appear at their fields, and the print toggle follows the carrier', async () => {
  const { page, shop } = await openApp({ path: '/issue' });
  await printToggle(page).click();
  await field(page, 'Carrier code').fill('/ABC,123');
  await sell(page, '0');
  await see(page, 'The total must be at least NT$1');
  expect(await field(page, 'Carrier code').getAttribute('aria-invalid')).toBe('true');

  await choose(page, 'None');
  expect(await printToggle(page).isChecked()).toBe(true);
  await choose(page, 'Donation');
  expect(await printToggle(page).isChecked()).toBe(false);
  await field(page, 'Donation code').fill('２７１８');
  await button(page, 'Add line').click();
  await sell(page, '50');
  await see(page, 'Invoice issued');
  expect(await lastInvoice(shop)).toMatchObject({
    donationCode: '2718',
    carrierCode: null,
    printProof: false,
    items: [{ description: '商品' }],
  });
});

test('lines take their own tax type, and zero-rating asks for its two fields', async () => {
  const { page, shop } = await openApp({ path: '/issue' });
  await field(page, 'Unit price').fill('105');
  await button(page, 'Add line').click();
  await field(page, 'Unit price', 1).fill('200');
  await choose(page, 'By line');
  await page.getByRole('group', { name: 'Line 2' }).getByText('Zero-rated').click();
  await field(page, 'Buyer e-mail').fill('buyer@example.com');
  await field(page, 'Remark').fill('外帶');
  await button(page, 'Submit').click();
  await expect.poll(() => page.getByText('Required').count()).toBe(2);

  await choose(page, 'Through customs');
  await button(page, /^Zero-rating reason/).click();
  await choose(page, '71 Exported goods');
  await button(page, 'Submit').click();
  await seeValue(page, 'Zero-rated', 'NT$200');
  expect(await lastInvoice(shop)).toMatchObject({
    taxType: 'mixed',
    taxAmount: 5,
    customsClearance: true,
    zeroTaxReason: '71',
    buyerEmail: 'buyer@example.com',
    remark: '外帶',
  });
});

test('items sold before are suggested, and a second tap adds one more', async () => {
  const { page, shop } = await openApp({ path: null });
  const rice = { description: 'Rice', quantity: 1, unitPrice: 80, taxType: 'exempt' };
  await shop.issue();
  await shop.issue({ items: [rice] });
  await page.goto('/issue');

  await button(page, '拿鐵 $105').click();
  await button(page, '拿鐵 $105').click();
  await button(page, 'Add line').click();
  await field(page, 'Description', 1).fill('ri');
  await page.getByRole('group', { name: 'Sold before' }).getByRole('button').click();
  await button(page, 'Submit').click();

  await see(page, 'Invoice issued');
  expect((await lastInvoice(shop)).items).toMatchObject([
    { description: '拿鐵', quantity: '2', taxType: 'taxable' },
    { description: 'Rice', amount: 80, taxType: 'exempt' },
  ]);
});

test('a suggestion shows a price only if it was quoted on the same basis', async () => {
  const { page, shop } = await openApp({ path: null });
  await shop.issue({ type: 'B2B', buyerTaxId: '04595252' });
  await page.goto('/issue');
  await button(page, '拿鐵').waitFor();

  await choose(page, 'B2B');
  await button(page, '拿鐵 $105').click();
  await see(page, 'NT$110');
});

test('a half-typed sale survives a look at another screen, and removing a line', async () => {
  const { page } = await openApp({ path: '/issue' });
  for (let index = 0; index < 10; index += 1) {
    await field(page, 'Unit price', index).fill(String(index + 1));
    await page.keyboard.press('F4');
  }
  await button(page, 'Remove line 2').click();
  await see(page, 'NT$53');
  expect(await field(page, 'Unit price', 7).inputValue()).toBe('9');
  await goTo(page, 'Invoices');
  await goTo(page, 'Issue');
  await see(page, 'NT$53');

  await button(page, 'Clear').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Clear' }).click();
  await goTo(page, 'Invoices');
  await goTo(page, 'Issue');
  expect(await field(page, 'Unit price').inputValue()).toBe('');
});

test('a half-typed sale does not outlive the demo', async () => {
  const { page } = await openApp({ connected: false });
  const openForm = async () => {
    await button(page, /^Look around/).click();
    await goTo(page, 'Issue');
  };
  await openForm();
  await (await priceField(page)).fill('105');
  await button(page, 'Exit demo').click();
  await openForm();
  expect(await (await priceField(page)).inputValue()).toBe('');
});
