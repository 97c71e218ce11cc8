import { describe, expect, it } from 'vitest';
import { authorityFile, hasAuthority } from '../../../test/support/authority';
import { openShop } from '../../../test/support/shop';
import { readTrackCsv } from './csv';

const HEADER = '營業人統編,發票類別代號,發票類別,發票期別,發票字軌名稱,發票起號,發票迄號';
const ROW = '04595257,07,一般稅額計算,116/01 ~ 116/02,AA,00001000,00001249';
const NEXT = '04595257,07,一般稅額計算,116/03 ~ 116/04,BB,00002000,00002049';

describe('the track file', () => {
  it.each([
    ['with a byte order mark and CRLF', `\uFEFF${HEADER}\r\n${ROW}\r\n`],
    ['without its header', ROW],
    ['with semicolons', `sep=;\n${HEADER}\n${ROW}`.replaceAll(',', ';')],
    ['with tabs', `${HEADER}\n${ROW}`.replaceAll(',', '\t')],
    ['with a title and empty rows', `116年字軌,,,\n\n${HEADER}\n,,,,,,\n${ROW}\n\n`],
    ['with an empty first column', `,${HEADER}\n,${ROW}`],
    ['with a column of booklets added', `${HEADER},本數\n${ROW},5`],
    ['with its columns moved', [HEADER, ROW].map((row) => row.split(',').reverse()).join('\n')],
    ['without leading zeros', '4595257,7,一般稅額計算,116/1~116/2,aa,1000,1249'],
    ['with formatted numbers', `="04595257",'07,一般,116/01～116/02,AA,"1,000",1249.0`],
    [
      'in Big5',
      Buffer.from(ROW.replace('一般稅額計算', '\xa4\x40\xaf\xeb\xb5\x7c\xc3\x42'), 'latin1'),
    ],
  ])('reads the same %s', (_, file) => {
    expect(readTrackCsv(Buffer.from(file))).toMatchObject([
      {
        sellerTaxId: '04595257',
        invoiceType: 7,
        period: '202702',
        prefix: 'AA',
        startNo: 1000,
        endNo: 1249,
      },
    ]);
  });

  it.skipIf(!hasAuthority)('reads the sample in both of its encodings', () => {
    const rows = readTrackCsv(authorityFile('turnkey/invnoapply-big5.csv'));
    expect(rows).toEqual(readTrackCsv(authorityFile('turnkey/invnoapply-utf8-bom.csv')));
    expect(rows).toMatchObject([{ period: '202112', prefix: 'NQ' }, { endNo: 42_542_049 }]);
  });
});

describe('importing', () => {
  async function openImporter() {
    const shop = await openShop({ track: false, env: { SELLER_TAX_ID: '04595257' } });
    const csv = { 'content-type': 'text/csv' };
    const send = async (...rows: string[]) =>
      (await shop.call('POST', '/v1/tracks/import', [HEADER, ...rows].join('\n'), csv)).json();
    return { shop, send };
  }

  it('adds ranges once, and skips ended periods with a warning', async () => {
    const { shop, send } = await openImporter();
    const ended = ROW.replace('116/01 ~ 116/02', '115/11 ~ 115/12');
    expect(await send(ROW, NEXT, ended)).toMatchObject({
      added: [{ prefix: 'AA', source: 'csv' }, { prefix: 'BB' }],
      unchanged: [],
      warnings: [{ code: 'period_ended', row: 4 }],
    });
    expect((await shop.issue()).number).toBe('AA00001000');
    expect(await send(ROW, NEXT)).toMatchObject({
      added: [],
      unchanged: [{ used: 1 }, { used: 0 }],
    });
  });

  it('adds nothing from a file with a bad row, and names the row', async () => {
    const { shop, send } = await openImporter();
    for (const [good, bad, field] of [
      ['04595257', '12345675', 'rows.3.sellerTaxId'],
      [',07,', ',08,', 'rows.3.invoiceType'],
      ['116/03', '116/02', 'rows.3'],
      ['00002000', '2.00E+03', 'rows.3.startNo'],
      [',00002049', '', 'rows.3'],
      ['00002000,00002049', '42,519,550,42,522,049', 'rows.3'],
      ['BB', '"BB', 'rows.3'],
      [NEXT, `"${NEXT}"`, 'rows.3'],
    ]) {
      expect(await send(ROW, NEXT.replace(good, bad))).toMatchObject({
        status: 422,
        errors: [{ field }],
      });
    }
    expect(await send(ROW.replace('04595257', '4.60E+06'))).toMatchObject({
      errors: [{ field: 'rows.2.sellerTaxId', code: 'invalid_format' }],
    });
    expect(await send(ROW, ROW.replace('1249', '1299'))).toMatchObject({
      code: 'track_overlap',
      detail: expect.stringContaining('Row 3'),
      otherTrack: 'AA00001000–AA00001249',
    });
    expect(await send()).toMatchObject({ status: 422, errors: [{ field: 'rows' }] });
    expect((await shop.get('/v1/tracks')).items).toEqual([]);
  });

  it('remembers what another system used of a deleted track that comes back', async () => {
    const { shop, send } = await openImporter();
    const [{ id }] = (await send(ROW)).added;
    await shop.post(`/v1/tracks/${id}/start`, { firstNo: 1100, lastNo: 1199 });
    await shop.call('DELETE', `/v1/tracks/${id}`);
    expect((await send(ROW)).added).toMatchObject([{ total: 100 }]);
    expect((await shop.issue()).number).toBe('AA00001100');
  });

  it('asks about the rest of a deleted track when only a part of it is typed in again', async () => {
    const { shop, send } = await openImporter();
    const [{ id }] = (await send(ROW)).added;
    await shop.call('DELETE', `/v1/tracks/${id}`);
    await shop.addTrack({ prefix: 'AA', startNo: 1000, endNo: 1099 });
    const [, rest] = (await shop.get('/v1/tracks')).items;
    expect(rest).toMatchObject({ startNo: 1100, endNo: 1249, state: 'waiting' });

    await shop.runUntil('2027-03-03T10:00:00+08:00');
    await shop.post('/v1/periods/202702/close');
    await shop.post(`/v1/tracks/${rest.id}/start`, { firstNo: 1250 });
    await shop.post('/v1/periods/202702/close');
    await shop.transmit();
    expect(await shop.get('/v1/periods/202702')).toMatchObject({
      numbers: { blank: 100, elsewhere: 150 },
      blankReports: [{ count: 100 }],
      accountedFor: true,
    });
  });

  it('asks about the rest of a range of which a part was typed, and adds it once', async () => {
    const { shop, send } = await openImporter();
    await shop.addTrack({ prefix: 'AA', startNo: 1100, endNo: 1249 });
    expect(await send(ROW)).toMatchObject({
      added: [{ startNo: 1000, endNo: 1099, state: 'waiting' }],
      unchanged: [{ startNo: 1100, source: 'csv' }],
    });
    expect((await send(ROW)).added).toEqual([]);
    expect((await shop.issue()).number).toBe('AA00001100');
  });

  it('takes the place of a mistyped track that was sold from, once that is stopped', async () => {
    const { shop, send } = await openImporter();
    const { id } = await shop.addTrack({ prefix: 'AA', startNo: 1000, endNo: 3_001_249 });
    await shop.issue();
    expect((await send(ROW)).otherTrack).toBe('AA00001000–AA03001249');

    await shop.post(`/v1/tracks/${id}/stop`, { allocated: false });
    expect((await send(ROW)).added).toMatchObject([{ startNo: 1001, endNo: 1249 }]);
    const { numbers } = await shop.get('/v1/periods/202702');
    expect(numbers).toMatchObject({ unconfirmed: 1, blank: 249, unallocated: 0 });
  });

  it('counts a typed track as allocated once the file lists it', async () => {
    const { shop, send } = await openImporter();
    const { id } = await shop.addTrack({ prefix: 'AA', startNo: 1000, endNo: 1249 });
    expect(await send(ROW)).toMatchObject({ added: [], unchanged: [{ id }] });
    await shop.call('DELETE', `/v1/tracks/${id}`);
    expect((await shop.get('/v1/periods/202702')).numbers.blank).toBe(250);
  });
});
