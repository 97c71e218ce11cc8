import { createReadStream } from 'node:fs';
import type { Amounts } from '@einvoice/core/api/invoice';
import type { MessageType } from '@einvoice/core/api/message';
import { sum } from '@einvoice/core/money';
import { isIssue, issuesInvoice } from '@einvoice/core/transmission/message-kinds';
import { TAX_TYPE_CODES } from '../../mig/elements';
import { find, textOf, type Element } from '../../turnkey/inbox/element';
import { Unreadable } from '../../turnkey/inbox/unreadable';
import { newDocument, readParts } from '../../turnkey/inbox/xml';

export type Sums = Omit<Amounts, 'salesAmount'>;

/** What a bookkeeper needs of one of our messages. */
export interface FiledDocument {
  /** The invoice's or the allowance's own, also in a message that voids it. */
  date: string;
  voidDate: string | null;
  buyerTaxId: string | null;
  /** The invoice that an allowance refunds. */
  invoiceNumber: string | null;
  /** A void or an annulment states none. */
  sums: Sums | null;
}

function required(element: Element | undefined, name: string, shape: RegExp): string {
  const text = textOf(element, name);
  if (!shape.test(text)) throw new Unreadable(`It has no valid ${name}.`);
  return text;
}

const amountOf = (element: Element | undefined, name: string): number =>
  Number(required(element, name, /^-?\d+$/));

const dateOf = (root: Element, ...names: [string, string]): string =>
  required(root, find(root, names[0]) ? names[0] : names[1], /^\d{8}$/).replace(
    /(....)(..)(..)/,
    '$1-$2-$3',
  );

const invoiceSums = (root: Element): Sums => ({
  taxableAmount: amountOf(root, 'SalesAmount'),
  zeroRatedAmount: amountOf(root, 'ZeroTaxSalesAmount'),
  exemptAmount: amountOf(root, 'FreeTaxSalesAmount'),
  taxAmount: amountOf(root, 'TaxAmount'),
  totalAmount: amountOf(root, 'TotalAmount'),
});

/** Only its lines have tax types, and its stated total leaves the tax out. */
function allowanceSums(root: Element, lines: Element[]): Sums {
  const subtotal = (code: number): number =>
    sum(
      lines
        .filter((line) => amountOf(line, 'TaxType') === code)
        .map((line) => amountOf(line, 'Amount')),
    );
  const taxAmount = amountOf(root, 'TaxAmount');
  return {
    taxableAmount: subtotal(TAX_TYPE_CODES.taxable),
    zeroRatedAmount: subtotal(TAX_TYPE_CODES.zero),
    exemptAmount: subtotal(TAX_TYPE_CODES.exempt),
    taxAmount,
    totalAmount: amountOf(root, 'TotalAmount') + taxAmount,
  };
}

function checked(sums: Sums): Sums {
  const { totalAmount, ...parts } = sums;
  if (sum(Object.values(parts)) !== totalAmount) throw new Unreadable('Its amounts do not add up.');
  return sums;
}

/** Throws `Unreadable` if the file is damaged. */
export async function readDocument(type: MessageType, path: string): Promise<FiledDocument> {
  const root = newDocument();
  const isLine = ({ name }: Element): boolean => name === 'ProductItem';
  const lines = await Array.fromAsync(readParts(() => createReadStream(path), isLine, root));
  const buyer = textOf(find(root, 'Buyer'), 'Identifier') || textOf(root, 'BuyerId');
  const sums = (): Sums => (issuesInvoice(type) ? invoiceSums(root) : allowanceSums(root, lines));
  return {
    date: dateOf(root, 'InvoiceDate', 'AllowanceDate'),
    voidDate: isIssue(type) ? null : dateOf(root, 'CancelDate', 'VoidDate'),
    // A consumer has ten zeros.
    buyerTaxId: /^\d{8}$/.test(buyer) ? buyer : null,
    invoiceNumber: textOf(lines[0], 'OriginalInvoiceNumber') || null,
    sums: isIssue(type) ? checked(sums()) : null,
  };
}
