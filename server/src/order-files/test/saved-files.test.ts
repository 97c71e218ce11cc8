import { describeRowError } from '@einvoice/core/imports/row-errors';
import { Refusal } from '@einvoice/core/refusal';
import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { damaged, search } from '../../../../test/bad-input/values';
import { orderFile } from '../../../../test/support/imports';
import { dateCell, workbook } from '../../../../test/support/workbook';
import { SAMPLES } from './samples';
import { briefs, read, readAsSuggested } from './support';

const HEADER = ['訂單編號', '品名', '數量', '單價', '買方統編'];

it('gets the same order from a file however it was saved', async () => {
  const files = {
    titled:
      '\uFEFF一月訂單,,\r\n,,\r\n買方統編,訂單編號 *,品名,數量,單價（含稅）\r\n\r\n4595252,\'1001,禮盒,1,"NT$ 1,200"\r\n,合計,,1,1200\r\n製表人：會計',
    utf16: Buffer.from(
      `\uFEFF${HEADER.join('\t')}\r\n１００１\t禮盒\t１\t１，２００\t０４５９５２５２`,
      'utf16le',
    ),
    big5: Buffer.from(
      'ad71b3e6bd73b8b92cab7ea6572cbcc6b6712cb3e6bbf92cb652a4e8b2cebd730a313030312cc2a7b2b02c312c313230302c34353935323532',
      'hex',
    ),
    guarded: `${HEADER}\n${HEADER}\n="1001",禮盒,1.00,1200元,"04595252\t"`,
    formatted: `${HEADER}\n1001.0\u200B,禮盒,1,1200,"4,595,252",`,
    xlsx: workbook({
      說明: [
        ['欄位', '說明'],
        ['品名', '必填'],
      ],
      訂單: [
        ['一月訂單', dateCell(46402)],
        [],
        HEADER,
        [
          1001,
          {
            attributes: 't="inlineStr"',
            xml: '<is><r><t>禮</t></r><r><t>盒</t></r><rPh><t>ㄌ</t></rPh></is>',
          },
          1,
          { xml: '<f>1.2*1000</f><v>1199.9999999999998</v>' },
          4595252,
          '旁註',
        ],
      ],
      空白: [HEADER],
    }),
  };
  for (const [kind, file] of Object.entries(files)) {
    expect((await read(file)).briefs, kind).toEqual(['1001: 禮盒 1200 = 1200 for 04595252']);
  }
});

it('names each fault by the row and column that its user sees, in both languages', async () => {
  const { orders, briefs } = await read(
    `一月訂單\n${orderFile(['A,"兩行\n品名",1,30', '', 'B,茶,1,30', 'B,茶,0,時價', '1.2E+13,茶,1,30', 'C,茶,1,30,12345678,,,/ABC,,含稅', 'D,茶,1,30,04595252', 'E,#N/A,1,30', 'D,茶,1,30,12345675', 'F,茶,1,0', 'G,茶,1.250,1.200'])}`,
  );
  expect(briefs).toEqual([
    'A: 兩行 品名 30 = 30 for none',
    'B: 6 單價 not_a_number, 6 數量 quantity.too_small',
    '1.2E+13: 7 訂單編號 rounded',
    'C: 8 課稅別 unknown_choice, 8 買方統編 buyerTaxId.invalid_checksum, 8 載具號碼 carrierCode.invalid_format',
    'D: 11 買方統編 rows_differ',
    'E: 10 品名 formula_failed',
    'F: 12 單價 items.total_too_small',
    'G: 13 單價 point_or_thousands',
  ]);
  const [differing] = orders[4].errors;
  expect(describeRowError(differing, 'en')).toBe(
    'Is "12345675", but row 9 of the same order says "04595252".',
  );
  expect(describeRowError(differing, 'zh')).toBe(
    '這一列是「12345675」，但同一筆訂單的第 9 列是「04595252」。',
  );
  expect(describeRowError(orders[3].errors[1], 'zh')).toBe(
    '「12345678」不是有效的統一編號，檢查碼不符。',
  );
});

it('does not guess what a spreadsheet has lost', async () => {
  const round = '2027011500000010,茶,1,30';
  expect(await briefs(orderFile([round, round]))).toEqual([
    '2027011500000010: 2 訂單編號 too_many_digits',
  ]);
  expect((await briefs(orderFile([round, '2027011500000011,茶,1,30'])))[0]).toContain('= 30');

  const rows = [
    [202701150000000100, '茶', 1, 30],
    [dateCell(46389), '茶', 1, 30],
    ['A', '茶', 1, { xml: '<f>B1</f>' }],
    [{ xml: '<v>2.02701150000001E+14</v>' }, '茶', 1, 30],
  ];
  expect(await briefs(workbook({ 訂單: [HEADER, ...rows] }))).toEqual([
    '202701150000000100: 2 訂單編號 too_many_digits',
    '2027-01-02: 3 訂單編號 became_date',
    'A: 4 單價 formula_failed',
    '202701150000001: 茶 30 = 30 for none',
  ]);
});

it('leaves no order ready that may lack a line', async () => {
  expect(
    await briefs(
      orderFile([
        'A,茶,1,30',
        ',餅,1,20,,甲',
        'B,茶,1,30,,乙',
        'C,茶,1,30',
        'C,禮盒,1,1,200,,,,,,,',
        'D,禮盒,1,1,203',
      ]),
    ),
  ).toEqual([
    'A: 2 訂單編號 stray_row',
    'null: 3 訂單編號 no_order_id',
    'B: 茶 30 = 30 for none',
    'C: 6 訂單編號 shifted',
    'D: 7 買方統編 buyerTaxId.invalid_format',
  ]);
  expect(await briefs('訂單編號,品名,數量,單價,備註\nA,禮盒,1,1,200')).toEqual([
    'A: 2 訂單編號 shifted',
  ]);
  expect(await briefs('品名,訂單編號,數量,單價\n茶,A,1,30\n茶,B,1,30\n餅,大,A,1,20')).toEqual([
    'A: 2 訂單編號 stray_row',
    'B: 茶 30 = 30 for none',
    '大: 4 訂單編號 shifted',
  ]);
});

it('does not double an order whose rows were pasted twice', async () => {
  const pasted = ['A,茶,1,30', 'A,餅,1,20', 'B,茶,1,30'];
  expect(await briefs(orderFile([...pasted, ...pasted, 'C,茶,1,30', 'C,茶,1,30']))).toEqual([
    'A: 5 訂單編號 repeated_rows',
    'B: 7 訂單編號 repeated_rows',
    'C: 茶 30 + 茶 30 = 60 for none',
  ]);
});

it('makes orders of a damaged file or refuses it, and can say each fault in Chinese', async () => {
  let faults = 0;
  for (const sample of Object.values(SAMPLES)) {
    for (const bytes of await fc.sample(damaged(sample, /(?<=^|,)[^,\n]*/gm), search(60))) {
      const file = bytes.toString();
      const { orders } = await readAsSuggested(file).catch((error) => {
        expect(error, file).toBeInstanceOf(Refusal);
        return { orders: [] };
      });
      expect(new Set(orders.map(({ row }) => row)).size, file).toBe(orders.length);
      expect(JSON.stringify(orders), file).not.toMatch(/(?<!\\)\\u(0000|d)/);
      for (const { sale, skipReason, errors } of orders) {
        expect([sale, skipReason, errors[0]].filter(Boolean), file).toHaveLength(1);
        for (const error of errors) expect(describeRowError(error, 'zh')).not.toBe(error.message);
        faults += errors.length;
      }
    }
  }
  expect(faults).toBeGreaterThan(100);
});
