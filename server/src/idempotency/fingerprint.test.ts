import { acceptSale } from '@einvoice/core/invoices/sale';
import { expect, it } from 'vitest';
import { saleFingerprint } from './fingerprint';

const { sale } = acceptSale(
  {
    type: 'B2B',
    buyerTaxId: '04595257',
    buyerName: '買方',
    buyerEmail: 'buyer@example.com',
    carrierCode: '/ABC+123',
    orderId: 'WEB-1',
    remark: '備註',
    customsClearance: true,
    zeroTaxReason: '71',
    items: [
      { description: '拿鐵', quantity: 2, unitPrice: '52.5', unit: '杯' },
      { description: '咖啡豆', quantity: 1, unitPrice: 300, taxType: 'zero' },
    ],
  },
  { carrierCombinations: true },
);

it('is what release 0.1.0 stored for the same sale', () => {
  expect(saleFingerprint(sale)).toBe('XexIzwNlo2gTEfxmPFsZUXql8WvpJUW2fWdBMDlcHiI');
});

it('is not changed by the order of the fields, or by new ones', () => {
  const items = sale.items.map((line) => ({ barcode: null, ...line }));
  const reordered = Object.fromEntries(Object.entries({ ...sale, items }).reverse());
  expect(saleFingerprint({ payment: null, ...reordered })).toBe(saleFingerprint(sale));
});
