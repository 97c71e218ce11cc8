import type { InvoiceRequest } from '@einvoice/core/api/invoice';
import { acceptSale } from '@einvoice/core/invoices/sale';
import { requestOf, valuesWithBuyer } from '../values';
import { compare } from './comparison';

const latte = { description: '拿鐵', quantity: 1, unitPrice: 105 };
const business = { type: 'B2B', buyerTaxId: '04595252' };
const saleOf = (rest: object) =>
  acceptSale({ type: 'B2C', items: [latte], ...rest } as InvoiceRequest, {
    carrierCombinations: true,
    memberCarrier: true,
  }).sale;

test.each([
  {
    buyerName: '收件人',
    buyerAddress: '範例路1號',
    orderId: 'A-1',
    remark: '外帶',
    payment: 'cash',
  },
  {
    items: [
      { ...latte, quantity: 3, unitPrice: 33.3, amount: 99, unit: '杯' },
      { ...latte, unitPrice: -5 },
    ],
  },
  { items: [latte, { ...latte, taxType: 'exempt' }] },
  { carrierCode: '/ABC+123', donationCode: '8999' },
  { donationCode: '8999' },
  { carrierType: 'member', memberId: 'M1' },
  { carrierType: 'card', carrierTypeCode: '1K0001', carrierCode: '123', carrierHiddenCode: '456' },
  { ...business, carrierCode: '/ABC+123', printProof: true, pricesIncludeTax: true },
  {
    ...business,
    taxType: 'zero',
    zeroTaxReason: '71',
    customsClearance: false,
    buyerEmail: 'a@example.com,b@example.com',
  },
])('a sale comes through the form unchanged: %j', (rest) => {
  const sale = saleOf(rest);
  expect(compare(sale, saleOf(requestOf(valuesWithBuyer(sale))))).toBeNull();
});

test('a line that has moved is no change, and a second one like it is', () => {
  const scone = { ...latte, description: '司康' };
  expect(
    compare(saleOf({ items: [latte, scone] }), saleOf({ items: [scone, latte, latte] })),
  ).toMatchObject({
    before: { items: [] },
    after: { items: [{ seq: 3 }] },
  });
});
