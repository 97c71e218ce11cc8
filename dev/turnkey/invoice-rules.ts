import { sumOf, type Element } from './element';
import { rule } from './fault';

// What the authority's schema lets through and an invoice must still get right. These rules are
// written apart from the product's pricing on purpose, so that one can catch the other out.

const CONSUMER = '0000000000';
const MOBILE_BARCODE = '3J0002';
const [TAXABLE, ZERO_RATED, EXEMPT, MIXED] = ['1', '2', '3', '9'];

/** As the message states them: a consumer's sales include the tax, and its tax is 0. */
export interface InvoiceAmounts {
  salesAmount: number;
  zeroRatedAmount: number;
  exemptAmount: number;
  taxAmount: number;
  totalAmount: number;
}

export function checkInvoice(invoice: Element): InvoiceAmounts {
  const main = invoice.child('Main');
  const lines = invoice.child('Details').children;
  const amount = invoice.child('Amount');
  const business = main.child('Buyer').partyId('Identifier') !== CONSUMER;

  main.text('InvoiceType', /^07$/);
  if (!business) main.text('RandomNumber', /^\d{4}$/);
  checkDelivery(main, business);
  checkLines(lines);
  checkTaxTypes(main, lines, amount);
  return checkAmounts(lines, amount, business);
}

const CARRIER_ID = /^\S(.{0,398}\S)?$/s;
const CARRIERS_WITH_ONE_ID = [MOBILE_BARCODE, 'CQ0001'];

function checkDelivery(main: Element, business: boolean): void {
  const printed = main.text('PrintMark', /^[YN]$/) === 'Y';
  const donated = main.text('DonateMark', /^[01]$/) === '1';
  const carrier = main.optional('CarrierType');

  rule(printed || donated || carrier, 'PrintMark N needs a carrier or a donation');
  if (carrier) {
    const [visible, hidden] = ['CarrierId1', 'CarrierId2'].map((id) => main.text(id, CARRIER_ID));
    rule(visible === hidden || !CARRIERS_WITH_ONE_ID.includes(carrier), 'The carrier IDs differ');
    rule(!printed || (business && carrier === MOBILE_BARCODE), 'PrintMark Y excludes a carrier');
  }
  if (donated) {
    main.text('NPOBAN', /^\d{3,8}$/);
    rule(!printed, 'PrintMark Y excludes a donation');
    rule(!business, 'A business invoice cannot be donated');
  }
}

function checkLines(lines: Element[]): void {
  for (const line of lines) {
    line.text('Description');
    const quantity = line.decimal('Quantity');
    const gap = Math.abs(quantity * line.decimal('UnitPrice') - line.decimal('Amount'));
    // Room for a till's rounding, for taking the tax out, and for the price's seventh decimal.
    rule(gap < 2 + quantity * 1e-7, 'A line is not its quantity times its price');
  }
  const sequence = new Set(lines.map((line) => line.text('SequenceNumber', /^.{1,4}$/)));
  rule(sequence.size === lines.length, 'A SequenceNumber is repeated');
}

function checkTaxTypes(main: Element, lines: Element[], amount: Element): void {
  const types = [...new Set(lines.map((line) => line.text('TaxType', /^[123]$/)))];
  const header = types.length > 1 ? MIXED : types[0];
  const rate = header === TAXABLE || header === MIXED ? 0.05 : 0;

  rule(amount.text('TaxType') === header, 'TaxType does not fit the lines');
  rule(amount.decimal('TaxRate') === rate, 'TaxRate does not fit TaxType');
  if (types.includes(ZERO_RATED)) {
    main.text('CustomsClearanceMark', /^[12]$/);
    main.text('ZeroTaxRateReason', /^7[1-9]$/);
  }
}

function checkAmounts(lines: Element[], amount: Element, business: boolean): InvoiceAmounts {
  const subtotal = (name: string, taxType: string): number => {
    const stated = amount.dollars(name);
    const own = lines.filter((line) => line.text('TaxType') === taxType);
    rule(Math.abs(stated - sumOf(own, 'Amount')) <= 0.5, `${name} is not the sum of its lines`);
    return stated;
  };
  const salesAmount = subtotal('SalesAmount', TAXABLE);
  const zeroRatedAmount = subtotal('ZeroTaxSalesAmount', ZERO_RATED);
  const exemptAmount = subtotal('FreeTaxSalesAmount', EXEMPT);
  const taxAmount = amount.dollars('TaxAmount');
  const totalAmount = amount.dollars('TotalAmount');

  // Tax taken out of a gross price can be a dollar below the rounded 5%.
  if (business) rule(Math.abs(taxAmount - salesAmount / 20) < 1, 'TaxAmount is not 5% of sales');
  else rule(taxAmount === 0, 'A consumer invoice shows no tax');
  rule(
    totalAmount === salesAmount + zeroRatedAmount + exemptAmount + taxAmount,
    'TotalAmount does not add up',
  );
  return { salesAmount, zeroRatedAmount, exemptAmount, taxAmount, totalAmount };
}
