import { fitsXml } from '@einvoice/core/text';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { hasAuthority, schemaErrors } from '../../../../test/support/authority';
import { line } from '../../../../test/support/shop';
import { allowanceXml } from '../allowance';
import { allowanceVoidXml, annulXml, voidXml } from '../cancellation';
import { issueXml } from '../invoice';
import { allowanceOf, business, invoiceOf, leaves, seller, zeroRated } from './fixtures';

const issued = (request, stamp?) => leaves(issueXml(seller, invoiceOf(request, stamp)));

const amounts = (sales, exempt, zero, type, rate, tax, total) => ({
  'Amount.SalesAmount': `${sales}`,
  'Amount.FreeTaxSalesAmount': `${exempt}`,
  'Amount.ZeroTaxSalesAmount': `${zero}`,
  'Amount.TaxType': `${type}`,
  'Amount.TaxRate': `${rate}`,
  'Amount.TaxAmount': `${tax}`,
  'Amount.TotalAmount': `${total}`,
});

const exemptLine = line(50, { taxType: 'exempt' });

// prettier-ignore
const KINDS = [
  ['a consumer, with no tax shown', {}, { ...amounts(105, 0, 0, 1, 0.05, 0, 105), 'Main.PrintMark': 'Y' }],
  ['a nameless consumer', {}, { 'Main.Buyer.Identifier': '0000000000', 'Main.Buyer.Name': '0042', 'Main.RandomNumber': '0042' }],
  ['a business', { ...business, items: [line(100)] }, { ...amounts(100, 0, 0, 1, 0.05, 5, 105), 'Main.Buyer.Name': '04595252' }],
  ['a tax ID given after paying', { ...business, pricesIncludeTax: true, items: [line(199)] }, { ...amounts(190, 0, 0, 1, 0.05, 9, 199), 'Details.0.Amount': '190' }],
  ['a coupon', { ...business, items: [line(1000), line(-330)] }, { ...amounts(670, 0, 0, 1, 0.05, 34, 704), 'Details.1.Amount': '-330' }],
  ['a zero-rated service', { taxType: 'zero', ...zeroRated }, { ...amounts(0, 0, 105, 2, 0, 0, 105), 'Main.CustomsClearanceMark': '1', 'Main.ZeroTaxRateReason': '72' }],
  ['an export', { taxType: 'zero', ...zeroRated, customsClearance: true }, { 'Main.CustomsClearanceMark': '2' }],
  ['an exempt sale', { taxType: 'exempt' }, amounts(0, 105, 0, 3, 0, 0, 105)],
  ['mixed, to a consumer', { items: [line(), exemptLine] }, { ...amounts(105, 50, 0, 9, 0.05, 0, 155), 'Details.1.TaxType': '3' }],
  ['mixed, to a business', { ...business, items: [line(100), exemptLine] }, amounts(100, 50, 0, 9, 0.05, 5, 155)],
  ['a barcode with symbols', { carrierCode: '/AB+C.-1' }, { 'Main.CarrierType': '3J0002', 'Main.CarrierId1': '/AB+C.-1', 'Main.CarrierId2': '/AB+C.-1', 'Main.PrintMark': 'N' }],
  ['a certificate with a donation', { carrierCode: 'AB12345678901234', donationCode: '007' }, { 'Main.CarrierType': 'CQ0001', 'Main.DonateMark': '1', 'Main.NPOBAN': '007' }],
  ['a total that does not divide', { items: [line(917 / 3, { quantity: 3 })] }, { 'Details.0.UnitPrice': '305.6666667', 'Details.0.Amount': '917' }],
  ['a product that floats get wrong', { items: [line(7.5, { quantity: 8.2, unit: '公斤' })] }, { 'Details.0.Amount': '62', 'Details.0.Unit': '公斤' }],
  ['the smallest price', { items: [line(1e-7, { quantity: 1e9 })] }, { 'Details.0.UnitPrice': '0.0000001', 'Details.0.Quantity': '1000000000' }],
  ['the longest description', { items: [line(1, { description: '茶'.repeat(256) })] }, { 'Details.0.Description': '茶'.repeat(256) }],
];

function allSchemaErrors(invoice) {
  const allowance = allowanceOf(invoice, [{ seq: 1, amount: 1 }]);
  const why = { reason: '𩸽'.repeat(10), at: allowance.issuedAt };
  return [
    ...schemaErrors('F0401', issueXml(seller, invoice)),
    ...schemaErrors('F0501', voidXml(seller, invoice, why)),
    ...schemaErrors('F0701', annulXml(seller, invoice, why)),
    ...schemaErrors('G0401', allowanceXml(seller, invoice, allowance)),
    ...schemaErrors('G0501', allowanceVoidXml(seller, invoice, allowance, why)),
  ];
}

const anySale = fc
  .record({
    buyer: fc.constantFrom({}, business, { ...business, pricesIncludeTax: true }),
    first: fc.integer({ min: 200_000, max: 1e9 }),
    rest: fc.array(
      fc.record({
        description: fc.constant('品項'),
        quantity: fc.double({ min: 1e-7, max: 100, noNaN: true }),
        unitPrice: fc.integer({ min: -1e5, max: 1e9 }).map((price) => price / 1000),
      }),
    ),
    exempt: fc.subarray([exemptLine]),
  })
  .map(({ buyer, first, rest, exempt }) => ({
    ...buyer,
    items: [line(first), ...rest, ...exempt],
  }));

describe('MIG messages', () => {
  it.each(KINDS)('writes %s', (_, request, expected) => {
    const elements = issued(request);
    expect(elements).toMatchObject(expected);
    expect(Object.values(elements)).not.toContain('');
  });

  it('dates a sale in Taiwan time', () => {
    expect(issued({}, { issuedAt: '2027-02-28T16:00:00Z' })).toMatchObject({
      'Main.InvoiceDate': '20270301',
      'Main.InvoiceTime': '00:00:00',
    });
  });

  it('gives a parser back any text as it was typed', async () => {
    const texts = fc.string({ unit: 'binary', maxLength: 20 });
    const awkward = [
      '堃 𩸽定食 ☕',
      'A&B <大>',
      ' a\r\nb\rc\t',
      ']]>',
      '&amp; &#13;',
      '"$&" \'$1\'',
    ];
    const unchanged = (text: string) => {
      fc.pre(fitsXml(text) && !/^(\s*|0+)$/.test(text));
      const request = { buyerName: text, remark: text, items: [line(1, { description: text })] };
      expect(issued(request)).toMatchObject({
        'Main.Buyer.Name': text,
        'Main.MainRemark': text,
        'Details.0.Description': text,
      });
      const why = { reason: text, at: new Date(0) };
      expect(leaves(voidXml(seller, invoiceOf(), why)).CancelReason).toBe(text);
    };
    await fc.assert(fc.property(texts, unchanged), {
      seed: 41,
      examples: awkward.map((text) => [text]),
    });
  });

  it('has lines and tax that add up to what was paid', async () => {
    const addsUp = (request) => {
      const elements = issued(request);
      const parts = Object.keys(elements).filter((path) => /(\d\.|\.Tax)Amount$/.test(path));
      expect(parts.reduce((total, path) => total + Number(elements[path]), 0)).toBe(
        invoiceOf(request).totalAmount,
      );
    };
    await fc.assert(fc.property(anySale, addsUp), { seed: 41 });
  });

  it("numbers an allowance's lines apart from the invoice's", () => {
    const invoice = invoiceOf({ items: [line(), exemptLine] });
    const allowance = allowanceOf(invoice, [{ seq: 2, amount: 30 }]);
    expect(leaves(allowanceXml(seller, invoice, allowance))).toMatchObject({
      'Main.AllowanceDate': '20270301',
      'Details.0.OriginalInvoiceDate': '20270115',
      'Details.0.OriginalSequenceNumber': '002',
      'Details.0.AllowanceSequenceNumber': '001',
      'Details.0.TaxType': '3',
      'Details.0.Tax': '0',
    });
  });
});

describe.skipIf(!hasAuthority)("against the authority's schemas", () => {
  it.each(KINDS)('every message about %s is valid', (_, request) => {
    expect(allSchemaErrors(invoiceOf(request))).toEqual([]);
  });

  it('every message about a generated sale is valid', async () => {
    const valid = (request) => void expect(allSchemaErrors(invoiceOf(request))).toEqual([]);
    await fc.assert(fc.property(anySale, valid), { seed: 41 });
  });

  it('an invoice of 9,999 lines and its full refund are valid', () => {
    const invoice = invoiceOf({ items: Array(9999).fill(line()) });
    const allowance = allowanceOf(invoice, invoice.items);
    expect(schemaErrors('F0401', issueXml(seller, invoice))).toEqual([]);
    expect(schemaErrors('G0401', allowanceXml(seller, invoice, allowance))).toEqual([]);
  });
});
