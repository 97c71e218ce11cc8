import type { InvoiceDocument, Line } from '@einvoice/core/api/invoice';
import type { Seller } from '@einvoice/core/api/terms';
import { carrierOf } from '@einvoice/core/invoices/carrier';
import { declared } from '@einvoice/core/invoices/pricing';
import { taiwanTime } from '@einvoice/core/time';
import { GENERAL_TAX, migDate, parties, sequenceNumber, TAX_TYPE_CODES } from './elements';
import { messageXml } from './xml';

const TAX_RATES = { taxable: '0.05', mixed: '0.05', zero: '0', exempt: '0' };

const customsMark = (throughCustoms: boolean): number => (throughCustoms ? 2 : 1);

const main = (seller: Seller, invoice: InvoiceDocument): object => ({
  InvoiceNumber: invoice.number,
  InvoiceDate: migDate(invoice.issuedAt),
  InvoiceTime: taiwanTime(invoice.issuedAt),
  ...parties(seller, invoice),
  MainRemark: invoice.remark ?? undefined,
  CustomsClearanceMark:
    invoice.customsClearance === null ? undefined : customsMark(invoice.customsClearance),
  InvoiceType: GENERAL_TAX,
  DonateMark: invoice.donationCode ? 1 : 0,
  CarrierType: carrierOf(invoice)?.typeCode ?? invoice.carrierTypeCode ?? undefined,
  CarrierId1: invoice.carrierCode ?? undefined,
  CarrierId2: invoice.carrierHiddenCode ?? invoice.carrierCode ?? undefined,
  PrintMark: invoice.printProof ? 'Y' : 'N',
  NPOBAN: invoice.donationCode ?? undefined,
  RandomNumber: invoice.randomCode,
  ZeroTaxRateReason: invoice.zeroTaxReason ?? undefined,
});

const productItem = (line: Line): object => ({
  Description: line.description,
  Quantity: line.quantity,
  Unit: line.unit ?? undefined,
  UnitPrice: line.unitPrice,
  TaxType: TAX_TYPE_CODES[line.taxType],
  Amount: line.amount,
  SequenceNumber: sequenceNumber(line.seq),
});

export function issueXml(seller: Seller, invoice: InvoiceDocument): string {
  const { items, ...amounts } = declared(invoice);
  return messageXml('F0401', 'Invoice', {
    Main: main(seller, invoice),
    Details: { ProductItem: items.map(productItem) },
    Amount: {
      SalesAmount: amounts.taxableAmount,
      FreeTaxSalesAmount: amounts.exemptAmount,
      ZeroTaxSalesAmount: amounts.zeroRatedAmount,
      TaxType: TAX_TYPE_CODES[invoice.taxType],
      TaxRate: TAX_RATES[invoice.taxType],
      TaxAmount: amounts.taxAmount,
      TotalAmount: amounts.totalAmount,
    },
  });
}
