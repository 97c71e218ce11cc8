import { expect, it } from 'vitest';
import { openShop } from '../../../test/support/shop';
import { workbook } from '../../../test/support/workbook';

async function setUp() {
  const shop = await openShop();
  const headers = { 'content-type': 'application/octet-stream' };
  const send = async (file, query = '') =>
    (await shop.call('POST', `/v1/products/import?${query}`, Buffer.from(file), headers)).json();
  const faults = async (file) =>
    (await send(file)).errors.map(({ field, code }) => `${field} ${code}`);
  return { shop, send, faults, menu: async () => (await shop.get('/v1/products')).items };
}

it('reads a menu as spreadsheets save it', async () => {
  const { send, menu } = await setUp();
  const files = {
    plain: '品名,售價,條碼\n禮盒,1200,4710001000012',
    titled:
      '\uFEFF一月菜單,,\r\n,,\r\n條碼,商品名稱 ,售價（含稅）\r\n\'4710001000012,禮盒,"NT$1,200"\r\n,,\r\n,合計,1200',
    utf16: Buffer.from(
      '\uFEFF品名\t分類\t售價\t條碼\r\n禮盒\t\t1,200\t４７１０００１００００１２',
      'utf16le',
    ),
    big5: Buffer.from(
      '\xab\x7e\xa6\x57;\xb0\xe2\xbb\xf9;barcode\n\xc2\xa7\xb2\xb0;1200;="4710001000012"',
      'latin1',
    ),
    xlsx: workbook({
      菜單: [[], ['', 'Name', 'Price', 'Barcode'], [], ['', '禮盒', 1200, 4710001000012]],
    }),
  };
  for (const [kind, file] of Object.entries(files)) {
    expect(await send(file, 'preview=true'), kind).toMatchObject({
      added: [{ name: '禮盒', price: 1200, barcode: '4710001000012', group: null }],
    });
  }
  expect(await menu()).toEqual([]);
});

it('understands groups that are named once, and sizes in a column of their own', async () => {
  const { send } = await setUp();
  const files = [
    '分類,品名,規格,售價\n茶,紅茶,中杯,30\n,紅茶,大杯,35\n點心,貝果,,60',
    '產品名稱,規格,金額\n【茶】,,\n紅茶,中杯,30\n紅茶,大杯,35\n【點心】,,\n貝果,,60',
  ];
  for (const file of files) {
    const { added } = await send(file, 'preview=true');
    expect(added.map(({ group, name }) => `${group}/${name}`)).toEqual([
      '茶/紅茶 中杯',
      '茶/紅茶 大杯',
      '點心/貝果',
    ]);
  }
});

it('changes what it knows by barcode or name, and takes its own export back unchanged', async () => {
  const { shop, send, menu } = await setUp();
  await send(
    '品名,售價,課稅別,條碼,分類\n拿鐵,105,,,熱\n生豆,300,免稅,0047100,豆\n=1+1,5,,,\n1/2,9,,,',
  );
  const before = await menu();
  expect(await send((await shop.call('GET', '/v1/products.csv')).body)).toEqual({
    added: [],
    changed: [],
    unchanged: 4,
  });

  await send('品名,售價,條碼,分類\n阿里山生豆,320,47100,豆\n拿鐵,115,,冰\n拿鐵,110,,熱');
  expect(await menu()).toMatchObject([
    { ...before[0], price: 110 },
    { ...before[1], name: '阿里山生豆', price: 320, taxType: 'exempt', barcode: '0047100' },
    { name: '=1+1' },
    { name: '1/2' },
    { name: '拿鐵', price: 115, group: '冰' },
  ]);
});

it('names each fault by its row, and then adds nothing', async () => {
  const { faults, menu } = await setUp();
  const header = '品名,售價,條碼,課稅別\n';
  expect(
    await faults(`${header}拿鐵,105,,\n\n紅茶,時價,4.71E+12,含稅\n禮盒,1,200,,\n,30,,`),
  ).toEqual([
    'rows.4.taxType invalid_choice',
    'rows.4.price invalid_format',
    'rows.4.barcode digits_lost',
    'rows.5 too_many',
    'rows.6.name required',
  ]);
  expect(await faults(`${header}拿鐵,105\n拿鐵,110`)).toEqual(['rows.3.name duplicate']);
  expect(await faults('品名,售價（未稅）\n拿鐵,100')).toEqual(['file required']);
  expect(await faults(header + '拿鐵,1\n'.repeat(5001))).toEqual(['rows too_many']);
  expect(await faults(header + '拿鐵,1\n'.repeat(20_000))).toEqual(['file invalid_format']);
  expect(await menu()).toEqual([]);
});

it('refuses a workbook that is broken, or far larger than it looks', async () => {
  const { faults } = await setUp();
  const files = [
    workbook({ 菜單: [['品名']] }).slice(0, 200),
    workbook({ 菜單: [['x'.repeat(21 * 2 ** 20)]] }),
    workbook({
      菜單: Object.assign([['品名', '售價']], { 1_048_575: Object.assign([], { 16_383: 1 }) }),
    }),
  ];
  for (const file of files) expect(await faults(file)).toEqual(['file invalid_format']);
});

it('changes the namesake that agrees with the row, wherever it stands on the menu', async () => {
  const { shop, send, menu } = await setUp();
  for (const rest of [{ barcode: '4710001' }, {}, { group: '冰' }]) {
    await shop.post('/v1/products', { name: '紅茶', price: 30, ...rest });
  }
  const [bottled, plain, iced] = await menu();
  await send('品名,售價,分類,條碼\n紅茶,35,冰,');
  expect(await menu()).toEqual([bottled, plain, { ...iced, price: 35 }]);
  await send('品名,售價,分類,條碼\n紅茶,25,,');
  expect(await menu()).toEqual([bottled, { ...plain, price: 25 }, { ...iced, price: 35 }]);
});
