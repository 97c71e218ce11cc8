import { unzipSync, zipSync } from 'fflate';
import { encrypt } from 'officecrypto-tool';
import { expect, it } from 'vitest';
import { answer, bring, confirm, orderFile } from '../../../../test/support/imports';
import { openShop } from '../../../../test/support/shop';
import { workbook } from '../../../../test/support/workbook';
import { readOrderFile } from '../reading';
import { SAMPLES } from './samples';
import { cellsOf, jobFor, read } from './support';

const manyOrders = (length: number) =>
  orderFile(Array.from({ length }, (_, at) => `${at},茶,1,30,,,,,,,`));

it("asks for Shopee's password each time, and for its amounts once", async () => {
  const shop = await openShop();
  const file = workbook({ orders: cellsOf(SAMPLES.shopee) });
  const locked = await bring(shop, encrypt(file, { password: '012345' }));
  expect(locked).toMatchObject({ state: 'needs_input', file: { needs: 'password' } });
  const wrong = await shop.call('POST', `/v1/imports/${locked.id}/input`, { password: '12345' });
  expect(wrong.json().errors).toMatchObject([{ field: 'password', code: 'invalid_format' }]);

  expect((await answer(shop, locked, { password: '012345' })).file).toMatchObject({
    layout: 'shopee',
    needs: 'amounts',
    choices: { amounts: ['discount'] },
    amounts: [
      { part: 'shipping', sum: 60 },
      { part: 'discount', sum: 100 },
      { part: 'marketplaceDiscount', sum: 40 },
    ],
  });
  await answer(shop, locked, { amounts: ['shipping', 'discount'] });
  const older = SAMPLES.shopee.replace('賣家負擔優惠券,蝦皮負擔優惠券', '賣場優惠券,優惠券');
  expect(await confirm(shop, await bring(shop, older))).toMatchObject({
    issued: 1,
    skipped: 1,
    totalAmount: 1460,
  });
});

it('remembers a mapping for files with the same titles', async () => {
  const shop = await openShop();
  const first = await bring(shop, '單號,內容,實收\nA,茶,30');
  expect(first.file).toMatchObject({ needs: 'columns', choices: { columns: { orderId: '單號' } } });
  expect(first.file.columns[2]).toEqual({ title: '實收', samples: ['30'] });
  expect(
    (await answer(shop, first, { columns: { orderId: '單號', total: '沒這欄' } })).file.needs,
  ).toBe('columns');
  await answer(shop, first, { columns: { orderId: '單號', description: '內容', total: '實收' } });
  expect(await bring(shop, '實收,單號,內容\n45,B,餅')).toMatchObject({
    state: 'previewed',
    totalAmount: 45,
  });
});

it('knows an order whose number has lost its leading zeros, or has them again', async () => {
  const shop = await openShop();
  await confirm(shop, await bring(shop, orderFile(['00123,茶,1,30', '45,茶,1,30'])));
  const mended = orderFile(['123,茶,1,30', '0045,茶,1,30', '450,茶,1,30']);
  expect(await bring(shop, mended)).toMatchObject({ skipped: 2, ready: 1 });
});

it('refuses a file as a whole, and says why', async () => {
  const shop = await openShop();
  const rows = cellsOf(SAMPLES.own);
  const inflated = workbook({ 訂單: rows });
  inflated.writeUInt32LE(2 ** 30, inflated.indexOf('PK\x01\x02') + 24);
  const old = encrypt(inflated, { password: '1', type: 'standard' });
  old.write('Ordinary', old.indexOf('EncryptionInfo', 0, 'utf16le'), 'utf16le');
  const files = {
    no_orders: orderFile([',,,', '合計,,0,0']),
    no_header: 'A,茶,1,30\nB,茶,1,30',
    open_quote: orderFile(['A,"茶,1,30', 'B,茶,1,30', 'C,"餅",1,20']),
    several_sheets: workbook({ 一月: rows, 二月: rows }),
    unreadable: workbook({ 訂單: rows }).subarray(0, 300),
    unpacks_too_large: inflated,
    old_workbook: old,
    pdf: '%PDF-1.4\n1 0 obj',
    own_result: '\uFEFF訂單編號,發票號碼,結果,原因,金額,列號\nA,,尚未開立,,1050,2',
    too_many_rows: manyOrders(100_001),
  };
  for (const [cause, file] of Object.entries(files)) {
    expect(await bring(shop, file), cause).toMatchObject({
      state: 'failed',
      errors: [{ row: null, field: 'file', cause }],
    });
  }
});

it('refuses a workbook in which a figure was damaged on the way', async () => {
  const parts = unzipSync(workbook({ 訂單: [cellsOf(SAMPLES.own)[0], ['A', '禮盒', 1, 1200]] }));
  const file = Buffer.from(zipSync(parts, { level: 0 }));
  expect((await read(file)).briefs).toEqual(['A: 禮盒 1200 = 1200 for none']);
  file.write('9', file.indexOf('1200'));
  await expect(read(file)).rejects.toMatchObject({ extras: { errors: [{ cause: 'unreadable' }] } });
});

it('keeps Chinese whole in a workbook that is unpacked in many pieces', async () => {
  const names = Array.from({ length: 300 }, (_, at) => `${at}${'𩸽茶'.repeat(80)}`);
  const { orders } = await read(
    workbook({ 訂單: [cellsOf(SAMPLES.own)[0], ...names.map((name, at) => [at, name, 1, 30])] }),
  );
  expect(orders.map(({ sale }) => sale.items[0].description)).toEqual(names);
});

it('gives one batch at a time, and ends with the error of whoever takes them', async () => {
  const steps: (number | string)[] = [];
  const reading = readOrderFile(jobFor(manyOrders(2000)), async (orders) => {
    steps.push(orders.length);
    await new Promise(setImmediate);
    if (steps.push('taken') > 2) throw new Error('Overtaken');
  });
  await expect(reading).rejects.toThrow('Overtaken');
  expect(steps).toEqual([600, 'taken', 600, 'taken']);
});
