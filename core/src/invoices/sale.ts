import type { InvoiceRequest, InvoiceWarning, Line, Sale } from '../api/invoice';
import type { FieldError } from '../api/problem';
import { TAX_TYPES } from '../api/terms';
import { FieldErrors } from '../field-errors';
import { characterCount } from '../text';
import { MAX_TOTAL } from '../money';
import { invalidInput } from '../refusal';
import { readBackdate } from './backdating';
import { readBuyer } from './buyer';
import { readDelivery, type DeliveryRules } from './delivery';
import { readLines } from './lines';
import { price, subtotal } from './pricing';

export type SaleRules = DeliveryRules;

export interface AcceptedSale {
  sale: Sale;
  warnings: InvoiceWarning[];
  /** An earlier day or time for its invoice. Whether that is allowed is known only as the number is drawn. */
  backdate: string | null;
}

/** Tidies, checks and prices a request, or refuses it. */
export function acceptSale(request: InvoiceRequest, rules: SaleRules): AcceptedSale {
  const { sale, warnings, backdate, errors } = previewSale(request, rules);
  if (errors.length > 0) throw invalidInput(errors);
  return { sale, warnings, backdate };
}

/** For a form that is being filled in: prices the lines that it can, and lists what is wrong. */
export function previewSale(
  request: InvoiceRequest,
  rules: SaleRules,
): AcceptedSale & { errors: FieldError[] } {
  const errors = new FieldErrors();
  const buyer = readBuyer(request, errors);
  const delivery = readDelivery(request, rules, errors);
  const items = readLines(request, errors);
  const pricesIncludeTax = readPriceBasis(request, errors);
  const backdate = readBackdate(request, errors);
  const sale: Sale = {
    type: request.type,
    items,
    taxType: taxTypeOf(items, errors),
    pricesIncludeTax,
    orderId: errors.optionalText('orderId', request.orderId, 100, characterCount),
    remark: errors.optionalText('remark', request.remark, 200),
    payment: request.payment ?? null,
    ...buyer,
    ...delivery,
    ...readZeroRating(request, items, errors),
    ...price(items, pricesIncludeTax),
  };
  // A line that could not be priced has its own error, and would make the sums look wrong too.
  if (items.length > 0 && items.length === request.items.length) checkSums(sale, errors);

  const overruled = request.printProof === false && sale.printProof;
  return { sale, warnings: overruled ? ['proof_required'] : [], backdate, errors: errors.list };
}

function readPriceBasis({ type, pricesIncludeTax }: InvoiceRequest, errors: FieldErrors): boolean {
  if (type === 'B2B') return pricesIncludeTax ?? false;
  if (pricesIncludeTax === false) {
    errors.add('pricesIncludeTax', 'not_allowed', "A consumer's prices always include tax.");
  }
  return true;
}

function taxTypeOf(items: Line[], errors: FieldErrors): Sale['taxType'] {
  const types = new Set(items.map((line) => line.taxType));
  if (types.has('zero') && types.has('exempt')) {
    errors.add('items', 'zero_with_exempt', 'Zero-rated and exempt lines need separate invoices.');
  }
  return types.size > 1 ? 'mixed' : (items[0]?.taxType ?? 'taxable');
}

function readZeroRating(
  request: InvoiceRequest,
  items: Line[],
  errors: FieldErrors,
): Pick<Sale, 'customsClearance' | 'zeroTaxReason'> {
  const zeroRated = items.some((line) => line.taxType === 'zero');
  const allPriced = items.length === request.items.length;
  for (const field of ['customsClearance', 'zeroTaxReason'] as const) {
    if (zeroRated && request[field] == null) {
      errors.add(field, 'required', 'Is required for a zero-rated sale.');
    } else if (!zeroRated && allPriced && request[field]) {
      errors.add(field, 'not_allowed', 'Is only for a sale with tax type "zero".');
    }
  }
  return {
    customsClearance: zeroRated ? (request.customsClearance ?? null) : null,
    zeroTaxReason: request.zeroTaxReason ?? null,
  };
}

function checkSums({ items, totalAmount }: Sale, errors: FieldErrors): void {
  const negative = TAX_TYPES.find((taxType) => subtotal(items, taxType) < 0);
  if (totalAmount < 1) {
    errors.add('items', 'total_too_small', 'The total must be at least NT$1.');
  } else if (totalAmount > MAX_TOTAL) {
    errors.add('items', 'total_too_large', `The total must be at most NT$${MAX_TOTAL}.`);
  } else if (negative) {
    errors.add('items', 'negative_subtotal', `Discounts exceed the sales of type "${negative}".`);
  }
}
