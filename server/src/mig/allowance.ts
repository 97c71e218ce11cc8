import type { Allowance } from '@einvoice/core/api/allowance';
import type { Seller } from '@einvoice/core/api/terms';
import type { InvoiceHeading } from '@einvoice/core/invoices/heading';
import { migDate, parties, sequenceNumber, TAX_TYPE_CODES } from './elements';
import { messageXml } from './xml';

export const GIVEN_BY_SELLER = 2;

/** Unlike an invoice, it shows tax to a consumer too, and its total leaves the tax out. */
export const allowanceXml = (
  seller: Seller,
  invoice: InvoiceHeading,
  allowance: Allowance,
): string =>
  messageXml('G0401', 'Allowance', {
    Main: {
      AllowanceNumber: allowance.number,
      AllowanceDate: migDate(allowance.issuedAt),
      ...parties(seller, invoice),
      AllowanceType: GIVEN_BY_SELLER,
    },
    Details: {
      ProductItem: allowance.items.map((line, index) => ({
        OriginalInvoiceDate: migDate(invoice.issuedAt),
        OriginalInvoiceNumber: invoice.number,
        // It is optional, and we cannot know how another system numbered its lines.
        OriginalSequenceNumber: allowance.outsideInvoice ? undefined : sequenceNumber(line.seq),
        OriginalDescription: line.description,
        Quantity: line.quantity,
        Unit: line.unit ?? undefined,
        UnitPrice: line.unitPrice,
        Amount: line.amount - line.taxAmount,
        Tax: line.taxAmount,
        AllowanceSequenceNumber: sequenceNumber(index + 1),
        TaxType: TAX_TYPE_CODES[line.taxType],
      })),
    },
    Amount: { TaxAmount: allowance.taxAmount, TotalAmount: allowance.salesAmount },
  });
