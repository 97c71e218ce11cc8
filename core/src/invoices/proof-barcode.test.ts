import { proofBarcode, readProofBarcode } from './proof-barcode';

test.each([
  ['201504', 'UZ17690872', '0122', '10404UZ176908720122'],
  ['202702', 'AB00000007', '0042', '11602AB000000070042'],
])('%s %s %s is %s, and reads back', (period, number, randomCode, barcode) => {
  expect(proofBarcode({ period, number, randomCode })).toBe(barcode);
  expect(readProofBarcode(barcode)).toEqual({ period, number });
});

test.each([
  '*11602AB123456780042*',
  '11602ab123456780042\n',
  '11602AB12345678    ',
  'AB123456781160107004200000069000000690000000004595257+YsFIEkxJCy7g7+hstrPoQ==:**********:1:1:1:咖啡:1:105',
  'AB123456781160228    000003e80000041a1045857004595257YVs+iMDh129GWIAXT6SNQw==',
])('finds the invoice in %j', (scan) => {
  expect(readProofBarcode(scan)).toEqual({ period: '202702', number: 'AB12345678' });
});

test.each(['', '**口罩:1:210', '/ABC+123', 'AB12345678', '11613AB123456780042'])(
  'finds none in %j',
  (scan) => expect(readProofBarcode(scan)).toBeNull(),
);
