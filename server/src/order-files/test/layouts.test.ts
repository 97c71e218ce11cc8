import { expect, it } from 'vitest';
import { workbook } from '../../../../test/support/workbook';
import { SAMPLES } from './samples';
import { briefs, cellsOf, read, readAsSuggested, withRows } from './support';

const INVOICES = {
  own: [
    '1001: 禮盒 2400 + 折扣 -300 = 2100 for 04595252',
    '1002: 拿鐵 105 = 105 for /AB+C.-1',
    '1003: 生豆 450 exempt = 450 for 8999',
    '1004: 濾紙 60 = 60 for member',
  ],
  ecpay: [
    'E1: 生豆 300 exempt + 白米 100 exempt = 400 for M7',
    'E2: 禮盒 1050 = 1050 for 04595252',
    'E3: 拿鐵 105 = 105 for /ABC1234',
    'E4: 拿鐵 105 = 105 for 8999',
    'E5: 禮盒 900 zero = 900 for none',
  ],
  ezpay: [
    'Z1: 禮盒 1000 = 1050 for 04595252',
    'Z2: 拿鐵 105 = 105 for /ABC1234',
    'Z3: 拿鐵 105 + 生豆 300 exempt = 405 for member',
  ],
  amego: ['G1: 拿鐵 210 + 生豆 300 exempt = 510 for member', 'G2: 禮盒 1050 = 1050 for 04595252'],
  shopee: [
    '2701S1: 禮盒 大 1200 + 濾紙 300 + 折扣 -100 = 1400 for shopee:buyer1',
    '2701S2: cancelled',
  ],
  shopline: [
    '#20270115001: 禮盒 大 1200 + 濾紙 300 + 運費 80 + 附加費 30 + 折扣 -120 + 購物金及點數折抵 -60 = 1430 for /ABC1234',
    '#20270115002: 濾紙 150 = 150 for 04595252',
    '#20270115003: invoiced_elsewhere',
  ],
  momo: [
    '66270115000001: 濾紙 白 大 917 + 生豆 300 exempt + 運費 45 = 1262 for none',
    '66270115000002: 禮盒 1200 = 1200 for 04595252',
  ],
  mapped: ['501: 商品 1200 + 運費 60 + 折扣 -100 = 1160 for member', '502: cancelled'],
};

it.each(Object.keys(SAMPLES))(
  'reads the layout %s, as text and as Excel saves it again',
  async (layout) => {
    const rows = cellsOf(SAMPLES[layout]);
    const width = Math.max(...rows.map(({ length }) => length));
    const padded = rows.map((row) => row.join() + ','.repeat(width - row.length)).join('\r\n');
    const typed = rows.map((row) =>
      row.map((cell) => (/^-?[\d.]+$/.test(cell) ? Number(cell) : cell)),
    );
    for (const file of [SAMPLES[layout], padded, workbook({ 訂單: typed })]) {
      expect(await readAsSuggested(file)).toMatchObject({
        file: { layout },
        briefs: INVOICES[layout],
      });
    }
  },
);

it('gives paper where the shop has no member carrier', async () => {
  const { orders } = await read(SAMPLES.ecpay, {
    rules: { carrierCombinations: false, memberCarrier: false },
  });
  expect(orders[0].sale).toMatchObject({ carrierType: 'none', memberId: null, printProof: true });
});

it('takes a zero rate from the columns, and a missing reason from the settings', async () => {
  const file =
    '訂單編號,品名,數量,單價,課稅別,通關方式,零稅率原因\nA,茶,1,9,零稅率,非經海關,72\nB,茶,1,9,2,2,\nC,茶,1,9,零稅率,,72';
  const sales = [...(await read(file)).orders, (await read(SAMPLES.ecpay)).orders[4]].map(
    ({ sale }) => sale && [sale.customsClearance, sale.zeroTaxReason],
  );
  expect(sales).toEqual([[false, '72'], [true, '71'], null, [true, '71']]);
  expect((await briefs(file, { zeroTaxReason: null })).slice(1)).toEqual([
    'B: 3 零稅率原因 zeroTaxReason.required',
    'C: 4 通關方式 customsClearance.required',
  ]);
});

it("refuses what a provider's template asks for and we would issue otherwise", async () => {
  const ecpay = (number, id, { tax = '1', total = '9', carrier = '', track = '07' } = {}) =>
    `${number},${id},,,,,,,${tax},${total},0,,${carrier},,0,,${track},茶,1,,9,,`;
  expect(
    await briefs(
      withRows(
        SAMPLES.ecpay,
        ecpay(1, 'A', { total: '10' }),
        ecpay(2, 'B', { tax: '9' }),
        ecpay(3, 'C', { track: '08' }),
        ecpay(4, 'D', { carrier: '3' }),
        ecpay(5, ''),
        ecpay(6, 'E'),
        ecpay(7, 'E'),
      ),
    ),
  ).toEqual([
    'A: 2 發票金額 sum_mismatch',
    'B: 3 課稅別 unknown_choice',
    'C: 4 字軌類別 unknown_choice',
    'D: 5 載具編號 carrierCode.required',
    'null: 6 自訂編號 no_order_id',
    'E: 7 自訂編號 repeated_order',
    'E: 8 自訂編號 repeated_order',
  ]);

  const head = (id, rate = 5) => `S,${id},B2C,,,,,,,,Y,1,${rate},,100,5,105,`;
  const line = (id) => `I,${id},茶,1,杯,105,105`;
  expect(
    await briefs([head('A'), line('A'), head('A'), line('B'), head('C', 18), line('C')].join('\n')),
  ).toEqual([
    'A: 3 商店自訂編號 repeated_order',
    'B: 4 商店自訂編號 no_head',
    'C: 5 稅率 unknown_choice',
  ]);
});

it('invoices no order that is unpaid, returned, in doubt or not ours to invoice', async () => {
  const row = (
    id,
    status,
    { refund = '', goods = 300, paid = 300, returned = 0, note = '' } = {},
  ) => `${id},${status},${refund},a***1,${goods},0,${paid},0,0,0,0,茶,,150,2,${returned},${note}`;
  const file = withRows(
    SAMPLES.shopee,
    row('A', '尚未付款'),
    row('B', '已完成', { returned: 2 }),
    row('C', '已完成', { returned: 1 }),
    row('D', '運送中', { refund: '申請處理中' }),
    row('E', '待出貨', { refund: '申請已取消' }),
    row('F', '已完成', { note: '代收轉付' }),
    row('G', '不成立（買家未取貨）'),
    row('H', '已完成', { goods: 450 }),
    row('I', '已完成', { paid: 290 }),
    ...['已完成', '不成立'].map((status) => row('J', status, { goods: 600, paid: 600 })),
  );
  expect(await briefs(file)).toEqual([
    'A: unpaid',
    'B: refunded',
    'C: 4 退貨數量 returned',
    'D: 5 退貨 / 退款狀態 returned',
    'E: 茶 300 = 300 for none',
    'F: marketplace',
    'G: 8 訂單狀態 unknown_status',
    'H: 9 商品總價 sum_mismatch',
    'I: 10 買家總支付金額 sum_mismatch',
    'J: 12 訂單狀態 rows_differ',
  ]);
});

it('stops at a tax ID or a barcode in a Shopee buyer’s note, until a column has it', async () => {
  const file = [
    '訂單編號,商品總價,商品名稱,商品活動價格,數量,買家備註,買方統編,載具號碼',
    'A,300,茶,300,1,請打統編：０４５９５２５２,,',
    'B,300,茶,300,1,"04595252\n統一編號如上",,',
    'C,300,茶,300,1,載具 /abc1234 謝謝,,',
    'D,300,茶,300,1,請打統編 04595252,04595252,',
    'E,300,茶,300,1,載具 /ABC1234,,/ABC1234',
    'F,300,茶,300,1,不用統編，到貨請打 0912345678,,',
    'G,300,茶,300,1,20270115 前送到,,',
  ].join('\n');
  expect(await briefs(file)).toEqual([
    'A: 2 買家備註 asked_in_note',
    'B: 3 買家備註 asked_in_note',
    'C: 4 買家備註 asked_in_note',
    'D: 茶 300 = 300 for 04595252',
    'E: 茶 300 = 300 for /ABC1234',
    'F: 茶 300 = 300 for none',
    'G: 茶 300 = 300 for none',
  ]);
});

it.each([
  ['抬頭：範例設計有限公司 04595252', true],
  ['請開三聯式發票', true],
  ['04595252', true],
  ['统编04595252', true],
  ['統編 0459-5252', true],
  ['統編0459525', true],
  ['/abc1234', true],
  ['發票存 /ABC1234 謝謝', true],
  ['手機載具 ABC1234', true],
  ['不用統編，愛心碼 8999', true],
  ['發票幫我捐給基金會', true],
  ['要報帳，請開公司戶', true],
  ['VAT04595252', true],
  ['AB12345678901234', true],
  ['有沒有統編可以打', true],
  ['統編不要打錯', true],
  ['不需要打統編', false],
  ['無需統編', false],
  ['統編：無', false],
  ['不用打統編跟載具', false],
  ['20270116 前送到', false],
  ['電話 02-04595252', false],
  ['照 https://example.com/a/abcdefg1 的顏色', false],
  ['請用紙箱，謝謝', false],
])('a Shopee buyer’s note “%s” stops the order: %s', async (note, stops) => {
  const file = `訂單編號,商品總價,商品名稱,商品活動價格,數量,買家備註\nA,300,茶,300,1,${note}`;
  expect(await briefs(file)).toEqual([
    stops ? 'A: 2 買家備註 asked_in_note' : 'A: 茶 300 = 300 for none',
  ]);
});

it('guesses the columns of other shops, also where there is only a total', async () => {
  const pinkoi =
    '\uFEFF訂單編號,購買品項,商品規格,數量,總金額,電子發票載具,統編,全額退款,已完成退款\nP1,杯,藍,2,900,/ABC1234,,否,\nP1,盤,,1,900,/ABC1234,,否,\nP2,杯,,1,300,,,是,';
  expect(await briefs(Buffer.from(pinkoi.replaceAll(',', '\t'), 'utf16le'))).toEqual([
    'P1: 杯 藍×2、盤 900 = 900 for /ABC1234',
    'P2: refunded',
  ]);
  const typed = (...types: string[]) =>
    briefs(
      ['訂單編號,訂單類型,總金額', ...types.map((type, at) => `T${at},${type},30`)].join('\n'),
    );
  expect(await typed('已出貨', '已取消')).toEqual(['T0: 商品 30 = 30 for none', 'T1: cancelled']);
  expect(await typed('預購')).toEqual(['T0: 商品 30 = 30 for none']);
  expect(await briefs('訂單編號,買家帳號,商品名稱,結帳總金額\nR1,a,杯,300\nR2,b,盤,')).toEqual([
    'R1: 杯 300 = 300 for none',
    'R2: 3 結帳總金額 unitPrice.required',
  ]);
  expect(await briefs('Order ID,Currency,Total\n7,USD,30')).toEqual([
    '7: 2 Currency unknown_choice',
  ]);

  // It has our four titles, names each order once, and has a discount on two tax types.
  const other =
    '訂單編號,品名,數量,單價,課稅別,運費,折扣,訂單總額\nC1,杯,1,300,,60,-40,420\n,米,1,100,免稅,,,\nC2,杯,1,300,,0,0,300\n,米,1,100,,,,';
  expect((await read(other)).file.needs).toBe('columns');
  expect(await briefs(other)).toEqual([
    'C1: 杯 300 + 米 100 exempt + 運費 60 + 折扣 -30 + 折扣 -10 exempt = 420 for none',
    'C2: 4 訂單總額 sum_mismatch',
  ]);
});
