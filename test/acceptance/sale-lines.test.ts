import { expect, test } from 'vitest';
import { accessibilityFaults, openApp } from '../support/browser';
import { button, choose, field, focusOn, isInView, see, submit, type } from '../support/counter';
import { line } from '../support/shop';

const B2B = { type: 'B2B', buyerTaxId: '04595252' };
const FRUIT = line(150, { description: '當季水果', taxType: 'exempt' });

const lineOf = (page, seq: number) => page.getByRole('group', { name: `Line ${seq}` });
const checkedIn = (group) => group.getByRole('radio', { checked: true }).allInnerTexts();
const lineTypes = (page) => checkedIn(page.getByRole('group', { name: /^Line/ }));
const priceBasis = (page) => page.getByRole('radiogroup', { name: 'Prices' });

async function giveTaxId(page) {
  await choose(page, 'B2B');
  await field(page, 'Buyer tax ID').fill('04595252');
}

test('a tax type stays on its own line, and shows there', async () => {
  const { page, shop } = await openApp({ path: null });
  await shop.issue({ items: [FRUIT] });
  await page.goto('/issue');

  await button(page, '當季水果 $150').click();
  await button(page, 'Add discount').click();
  await field(page, 'Unit price', 1).fill('20');
  expect(await lineTypes(page)).toEqual(['Exempt', 'Exempt']);
  await button(page, 'Add line').click();
  await field(page, 'Description', 2).fill('蛋糕');
  await field(page, 'Quantity', 2).fill('2');
  await field(page, 'Unit price', 2).fill('105');
  expect(await lineTypes(page)).toEqual(['Exempt', 'Taxable', 'Taxable']);
  expect(await accessibilityFaults(page)).toEqual([]);
  expect(await submit(page, shop)).toMatchObject({ salesAmount: 331, taxAmount: 9 });

  await button(page, 'Next sale').click();
  await field(page, 'Unit price').fill('80');
  await choose(page, 'Exempt');
  await lineOf(page, 1).getByText('Exempt').waitFor();
  await choose(page, 'By line');
  await button(page, '蛋糕 $105').click();
  expect(await submit(page, shop)).toMatchObject({ exemptAmount: 80, taxAmount: 5 });
});

test('a slip onto Exempt or Taxable loses no tax type of a line', async () => {
  const { page, shop } = await openApp({ path: null });
  await shop.issue({ items: [FRUIT] });
  await page.goto('/issue');
  await button(page, '當季水果 $150').click();
  await button(page, 'Add line').click();
  await field(page, 'Unit price', 1).fill('105');
  for (const slip of ['Exempt', 'Taxable']) {
    await choose(page, slip);
    await choose(page, 'By line');
    expect(await lineTypes(page)).toEqual(['Exempt', 'Taxable']);
  }
});

test('another product typed over a line takes nothing from the one before', async () => {
  const { page, shop } = await openApp({ size: 'desktop', path: null });
  const { id } = await shop.issue({ items: [line(105, { unit: '杯' }), FRUIT] });
  await page.goto('/issue');

  await button(page, '當季水果 $150').click();
  await field(page, 'Description').fill('當季水果（大）');
  expect(await lineTypes(page)).toEqual(['Exempt']);
  await field(page, 'Description').fill('餅乾');
  expect(await submit(page, shop)).toMatchObject({ taxType: 'taxable', totalAmount: 150 });

  await button(page, 'Next sale').click();
  await button(page, '當季水果 $150').click();
  await field(page, 'Description').fill('拿');
  await page.getByLabel('Sold before').getByRole('button', { name: '拿鐵 $105' }).click();
  await see(page, 'NT$105');

  await field(page, 'Description').fill('場地');
  await field(page, 'Unit price').fill('1000');
  await giveTaxId(page);
  expect(await submit(page, shop)).toMatchObject({ totalAmount: 1050 });

  await page.goto(`/issue?from=${id}`);
  await field(page, 'Description').fill('蛋糕');
  expect((await submit(page, shop)).items[0]).toMatchObject({ description: '蛋糕', unit: null });
});

test('a discount comes off, however its figure is entered', async () => {
  const { page, shop } = await openApp({ size: 'desktop', path: '/issue' });
  await field(page, 'Unit price').fill('200');
  await button(page, 'Add discount').click();
  await field(page, 'Description', 1).fill('會員');
  await page.keyboard.press('Tab');
  await page.keyboard.press('Tab');
  await type(page, '20');
  expect(await submit(page, shop)).toMatchObject({ totalAmount: 180 });

  await button(page, 'Next sale').click();
  await field(page, 'Unit price').fill('1,200');
  await button(page, '會員 -$20').click();
  await field(page, 'Unit price', 1).fill('30');
  await button(page, 'Add discount').click();
  await button(page, 'Submit').click();
  await lineOf(page, 3).getByText('Required').waitFor();
  await focusOn(page, 'Unit price');
  await type(page, '-5');
  expect((await submit(page, shop)).items).toMatchObject([
    { amount: 1200 },
    { description: '會員', amount: -30 },
    { description: '折扣', amount: -5 },
  ]);
});

test('a price from an earlier invoice keeps its total when the buyer changes', async () => {
  const { page, shop } = await openApp({ path: null });
  await shop.issue();
  await shop.issue({ ...B2B, items: [line(1000, { description: 'Beans' })] });
  await page.goto('/issue');

  await button(page, '拿鐵 $105').click();
  await giveTaxId(page);
  expect(await submit(page, shop)).toMatchObject({ salesAmount: 100, totalAmount: 105 });

  await button(page, 'Next sale').click();
  await giveTaxId(page);
  await button(page, '拿鐵 $105').click();
  await button(page, 'Beans').waitFor();
  expect(await submit(page, shop)).toMatchObject({ totalAmount: 105 });

  await button(page, 'Next sale').click();
  await choose(page, 'B2B');
  await button(page, 'Beans $1,000').click();
  await choose(page, 'B2C');
  expect(await submit(page, shop)).toMatchObject({ type: 'B2C', totalAmount: 1050 });
});

test('typed business prices are net until the choice beside the total says otherwise', async () => {
  const { page } = await openApp({ path: '/issue' });
  await field(page, 'Unit price').fill('200');
  await giveTaxId(page);
  await see(page, 'NT$210');
  for (const width of [1280, 820, 320]) {
    await page.setViewportSize({ width, height: 568 });
    await expect.poll(() => isInView(priceBasis(page))).toBe(true);
  }
  await choose(page, 'With tax');
  await see(page, 'NT$200');

  await page.reload();
  await choose(page, 'B2B');
  await expect.poll(() => checkedIn(priceBasis(page))).toEqual(['With tax']);
});
