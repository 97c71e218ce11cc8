import { kindOfCode } from './carrier';
import { acceptSale, previewSale } from './sale';

const B2B = { type: 'B2B', buyerTaxId: '04595252' };
const MOBILE = { carrierType: 'mobile', carrierCode: '/AB+C.-1' };
const CITIZEN = { carrierType: 'citizen', carrierCode: 'AB12345678901234' };
const DONATED = { carrierType: 'donation', donationCode: '025' };
const MEMBER = { carrierType: 'member', buyerEmail: 'a@example.com' };
const CARD = { carrierTypeCode: '1K0001', carrierCode: '1234', carrierHiddenCode: 'aB+/=' };

const line = (rest = {}) => ({ description: '茶', quantity: 1, unitPrice: 100, ...rest });
const lines = (...items) => ({ items: items.map(line) });
const preview = (request, carrierCombinations = false) =>
  previewSale(
    { type: 'B2C', items: [line()], ...request },
    { carrierCombinations, memberCarrier: true },
  );
const faults = (...request) =>
  preview(...request).errors.map(({ field, code }) => `${field} ${code}`);

test.each([
  ['buyerTaxId required', { type: 'B2B' }],
  ['buyerTaxId invalid_format', { ...B2B, buyerTaxId: '1234567500000' }],
  ['buyerTaxId invalid_checksum', { ...B2B, buyerTaxId: '12345678' }],
  ['buyerTaxId not_allowed', { buyerTaxId: '04595252' }],
  ['buyerName invalid_format', { buyerName: '0000' }],
  ['buyerEmail invalid_format', { buyerEmail: 'a@example.com, b@example.com' }],
  ['carrierCode required', { carrierType: 'mobile' }],
  ['carrierCode invalid_format', { ...MOBILE, carrierCode: '/ABC,123' }],
  ['carrierCode not_allowed', { ...MOBILE, carrierType: 'none' }],
  ['donationCode invalid_format', { ...DONATED, donationCode: '12' }],
  ['donationCode not_allowed', { ...MOBILE, donationCode: '025' }],
  ['printProof not_allowed', { ...MOBILE, printProof: true }],
  ['printProof not_allowed', { ...DONATED, printProof: true }],
  ['carrierType not_allowed', { ...B2B, ...MOBILE }],
  ['buyerEmail required', { carrierType: 'member', memberId: ' ' }],
  ['carrierCode not_allowed', { ...MEMBER, carrierCode: '/ABC+123' }],
  ['donationCode not_allowed', { ...MEMBER, donationCode: '025' }],
  ['carrierType not_allowed', { ...B2B, ...MEMBER }],
  ['printProof not_allowed', { ...MEMBER, printProof: true }],
  ['memberId not_allowed', { ...MOBILE, memberId: '7' }],
  ['carrierHiddenCode required', { ...CARD, carrierHiddenCode: '' }],
  ['carrierCode too_long', { ...CARD, carrierCode: '1'.repeat(401) }],
  ['carrierTypeCode invalid_format', { ...CARD, carrierTypeCode: '1K001' }],
  ['carrierTypeCode not_allowed', { ...CARD, carrierTypeCode: '3j0002' }],
  ['carrierTypeCode not_allowed', { ...CARD, carrierTypeCode: '5G0001' }],
  ['items required', lines()],
  ['items.0.description required', lines({ description: '\u3000' })],
  ['items.1.description too_long', lines({}, { description: '茶'.repeat(257) })],
  ['items.0.description invalid_character', lines({ description: 'a\uD800' })],
  ['items.0.quantity too_small', lines({ quantity: 0.00000001 })],
  ['items.0.unitPrice too_large', lines({ unitPrice: 1e300 })],
  ['items.0.amount amount_mismatch', lines({ amount: 101 })],
  ['items total_too_small', lines({}, { unitPrice: -100 })],
  ['items total_too_large', lines({ unitPrice: 4_294_967_296 })],
  ['items negative_subtotal', lines({ taxType: 'exempt' }, { unitPrice: -10 })],
  ['zeroTaxReason required', { taxType: 'zero', customsClearance: true }],
  ['zeroTaxReason not_allowed', { zeroTaxReason: '71' }],
  [
    'items zero_with_exempt',
    {
      customsClearance: false,
      zeroTaxReason: '71',
      ...lines({ taxType: 'zero' }, { taxType: 'exempt' }),
    },
  ],
])('refuses: %s', (fault, request) => expect(faults(request)).toEqual([fault]));

test('one refusal names every fault', () => {
  const request = { type: 'B2B', ...lines({ quantity: 0 }) };
  expect(() => acceptSale(request, { carrierCombinations: false })).toThrow(
    /buyerTaxId.*items\.0\.quantity/,
  );
});

test('lengths count UTF-16 units, not bytes', () => {
  expect(
    faults(lines({ description: '茶'.repeat(256) }, { description: '𩸽'.repeat(128) })),
  ).toEqual([]);
  expect(faults(lines({ description: '𩸽'.repeat(129) }))).toEqual([
    'items.0.description too_long',
  ]);
});

test('codes are tidied, and names stay as typed', () => {
  expect(
    preview({ ...B2B, buyerTaxId: ' ０４５９５２５２\n', buyerName: ' Ａ&b ' }).sale,
  ).toMatchObject({
    buyerTaxId: '04595252',
    buyerName: ' Ａ&b ',
  });
  expect(preview({ carrierCode: '／ab＋c.-1\u3000' }).sale).toMatchObject(MOBILE);
});

test('an invoice with no carrier and no donation is printed, whatever the caller says', () => {
  expect(preview({})).toMatchObject({ sale: { printProof: true }, warnings: [] });
  expect(preview({ printProof: false })).toMatchObject({
    sale: { printProof: true },
    warnings: ['proof_required'],
  });
  expect(preview(CITIZEN)).toMatchObject({ sale: { printProof: false }, errors: [] });
});

test('carrier combinations allow only what the platform is known to take', () => {
  expect(faults({ ...MOBILE, donationCode: '025' }, true)).toEqual([]);
  expect(faults({ ...CITIZEN, donationCode: '025' }, true)).toEqual([]);
  expect(faults({ ...B2B, ...MOBILE, printProof: true }, true)).toEqual([]);
  expect(faults({ ...MEMBER, donationCode: '025' }, true)).toEqual([]);
  expect(faults({ ...B2B, ...MEMBER }, true)).toEqual([]);
  expect(faults({ ...B2B, ...MEMBER, printProof: true }, true)).toEqual(['printProof not_allowed']);
  expect(faults({ ...B2B, ...CITIZEN }, true)).toEqual(['carrierType not_allowed']);
  expect(faults({ ...B2B, ...MOBILE, donationCode: '025' }, true)).toEqual([
    'donationCode not_allowed',
  ]);
});

test.each([
  [/use a negative price/, lines({ quantity: -1, unitPrice: 10 })],
  [/add a discount line/, lines({ quantity: 14.12, unitPrice: 29.3, amount: 400 })],
  [/CARRIER_COMBINATIONS=true/, { ...MOBILE, donationCode: '025' }],
  [/CARRIER_COMBINATIONS=true/, { ...B2B, ...MOBILE }],
])('a refusal names its cure: %s', (cure, request) => {
  expect(preview(request).errors).toMatchObject([{ message: expect.stringMatching(cure) }]);
});

test.each([
  [/discount/, lines({ amount: 101 })],
  [/CARRIER_COMBINATIONS/, { ...B2B, ...CITIZEN }],
])('a refusal names no cure that would fail: %s', (cure, request) => {
  expect(preview(request).errors).toMatchObject([{ message: expect.not.stringMatching(cure) }]);
});

test("a code's shape tells its kind", () => {
  const codes = ['/abcdefg', 'AB12345678901234', '8999', '04595252'];
  expect(codes.map(kindOfCode)).toEqual(['mobile', 'citizen', 'donation', undefined]);
});
