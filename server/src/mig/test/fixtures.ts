import { acceptRefund } from '@einvoice/core/allowances/allowance';
import { newInvoice } from '@einvoice/core/invoices/issuing';
import { acceptSale } from '@einvoice/core/invoices/sale';
import { XmlDocument } from 'libxml2-wasm';
import { sale } from '../../../../test/support/shop';

export const seller = { taxId: '12345675', name: '範例咖啡', address: '臺北市範例路1號' };
export const business = { type: 'B2B', buyerTaxId: '04595252' };
export const zeroRated = { customsClearance: false, zeroTaxReason: '72' };

export const invoiceOf = (request = {}, stamp = {}) =>
  newInvoice(acceptSale(sale(request), { carrierCombinations: true }), {
    number: 'AB00000007',
    issuedAt: '2027-01-15T02:00:00.000Z',
    randomCode: '0042',
    ...stamp,
  });

export const allowanceOf = (invoice, items, stamp = {}) => ({
  ...acceptRefund({ ...invoice, allowances: [] }, { items }),
  number: 'A270301ABCDEFGHJ',
  issuedAt: '2027-03-01T02:00:00.000Z',
  ...stamp,
});

/** Each innermost element's text as a parser reads it, by a path such as `Details.0.Amount`. */
export function leaves(xml: string): Record<string, string> {
  const walk = (element, path) => {
    const children = element.find('*');
    if (children.length === 0) return [[path.join('.'), element.content]];
    return children.flatMap((child, index) =>
      walk(child, [...path, element.name === 'Details' ? index : child.name]),
    );
  };
  const document = XmlDocument.fromString(xml);
  const found = Object.fromEntries(walk(document.root, []));
  document.dispose();
  return found;
}
