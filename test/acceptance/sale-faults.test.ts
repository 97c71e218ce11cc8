import { expect, onTestFinished, test } from 'vitest';
import { startCodeCheck } from '../../dev/code-check';
import { openApp } from '../support/browser';
import { button, choose, field, isInView, see, sell, submit, text } from '../support/counter';

const BANNER = 'Some entries need correcting.';
const UNKNOWN_CODE = 'The platform does not know this code';

const seeInView = (page, shown: string | RegExp) =>
  expect.poll(() => isInView(text(page, shown))).toBe(true);
const seeNoErrors = (page) =>
  expect.poll(() => page.getByRole('alert').allInnerTexts()).toEqual([]);

test('on a phone, an error is scrolled into view, and goes when its cause does', async () => {
  const codeCheck = await startCodeCheck();
  onTestFinished(codeCheck.close);
  const { page, shop } = await openApp({ path: '/issue', env: codeCheck.env });
  await field(page, 'Buyer e-mail').fill('amy@');
  await field(page, 'Unit price').click();
  await sell(page, '105');
  await see(page, BANNER);
  await seeInView(page, 'Not in the right format');
  await field(page, 'Buyer e-mail').fill('');
  await seeNoErrors(page);

  await choose(page, 'Zero-rated');
  await seeNoErrors(page);
  await field(page, 'Unit price').click();
  await button(page, 'Submit').click();
  await seeInView(page, 'Required');
  await choose(page, 'Taxable');
  await seeNoErrors(page);

  await button(page, 'Add line').click();
  await button(page, 'Add line').click();
  await field(page, 'Quantity', 2).fill('-1');
  await field(page, 'Unit price', 2).fill('10');
  await see(page, /use Add discount or a negative price/);
  await button(page, 'Submit').click();
  await seeInView(page, 'Required');
  await button(page, 'Remove line 3').click();
  await seeNoErrors(page);

  await choose(page, 'Mobile barcode');
  await field(page, 'Carrier code').fill('/NOTREAL');
  await field(page, 'Unit price').click();
  await button(page, 'Submit').click();
  await seeInView(page, UNKNOWN_CODE);
  await field(page, 'Unit price').fill('110');
  await see(page, 'NT$110');
  await see(page, UNKNOWN_CODE);
  await field(page, 'Carrier code').fill('/ABC+123');
  await seeNoErrors(page);
  expect(await submit(page, shop)).toMatchObject({ carrierCode: '/ABC+123', totalAmount: 110 });
});
