import { glob, readFile, truncate } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { backUp } from '../../../../test/support/backup';
import { runCli } from '../../../../test/support/processes';
import { openShop, sale } from '../../../../test/support/shop';
import { transmitTimes } from '../../transmission/test/support';

const line = (unitPrice: number, taxType = 'taxable') => ({
  description: '茶',
  quantity: 1,
  unitPrice,
  taxType,
});

it('gives the amounts of all that a restore lost, and names what it cannot read', async () => {
  const shop = await openShop();
  const refund = ({ id }, amount: number) =>
    shop.post(`/v1/invoices/${id}/allowances`, { reason: '退貨', items: [{ seq: 1, amount }] });
  const issue = (price: number) => shop.issue({ items: [line(price)] });
  const [voided, corrected, refunded] = [await issue(100), await issue(200), await issue(420)];
  await shop.transmit();
  const earlier = await refund(refunded, 21);
  await shop.transmit();
  const restore = await backUp(shop);

  await shop.post(`/v1/invoices/${voided.id}/void`, { reason: '打錯' });
  for (const price of [210, 220]) {
    await shop.post(`/v1/invoices/${corrected.id}/annul`, {
      reason: '打錯',
      corrected: sale({ items: [line(price)] }),
    });
    await transmitTimes(shop, 2);
  }
  await shop.post(`/v1/allowances/${earlier.id}/void`, { reason: '打錯' });
  await shop.transmit();
  const later = await refund(refunded, 42);
  await shop.issue({
    type: 'B2B',
    buyerTaxId: '04595257',
    pricesIncludeTax: true,
    items: [line(1050), line(30, 'exempt')],
  });
  await issue(400);
  await shop.transmit();
  await issue(500);
  await restore();
  for await (const path of glob(`${shop.env.TURNKEY_DIR}/UpCast/**/*F0401-AB10000004*`))
    await truncate(path, 700);

  const { output } = await runCli(shop.env, 'restore', 'reconcile');
  expect(output).toContain(
    'Add to the return (8), Damaged XML: look it up (1), Missing XML: look it up (1)',
  );
  const text = await readFile(/\S+\/recovered\/lost-12345675-\S+\.csv/.exec(output)[0], 'utf8');
  const rows = text.trim().split('\r\n').slice(1);
  expect(rows.map((row) => row.split(',').slice(0, 9).join()).sort()).toEqual(
    [
      '作廢發票 Void notice,AB10000000,2027-01-15,,-100,0,0,0,-100',
      '註銷發票 Annulment,AB10000001,2027-01-15,,-200,0,0,0,-200',
      '開立發票 Invoice,AB10000001,2027-01-15,,210,0,0,0,210',
      '註銷發票 Annulment,AB10000001,2027-01-15,,-210,0,0,0,-210',
      '開立發票 Invoice,AB10000001,2027-01-15,,220,0,0,0,220',
      `作廢折讓 Allowance void,${earlier.number},2027-01-15,,20,0,0,1,21`,
      `開立折讓 Allowance,${later.number},2027-01-15,,-40,0,0,-2,-42`,
      "開立發票 Invoice,AB10000003,2027-01-15,'04595257,1000,0,30,50,1080",
      '開立發票 Invoice,AB10000004,,,,,,,',
      '開立發票 Invoice,AB10000005,,,,,,,',
    ].sort(),
  );
});
