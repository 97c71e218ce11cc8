import { headOf } from '@einvoice/core/allowances/outside/sale';
import type { OutsideInvoiceRequest, OutsideSale } from '@einvoice/core/api/outside-invoice';
import type { TaxType } from '@einvoice/core/api/terms';
import { tidyNumber } from '@einvoice/core/invoice-number';
import { tidyFigure } from '@einvoice/core/money';
import type { Control } from 'react-hook-form';
import { readTypedDay } from '../../../components/days/calendar';
import { typedAmount } from '../refund-entries';

type TypedLine = Record<'description' | 'quantity' | 'unitPrice' | 'refundedAmount', string> & {
  taxType: TaxType;
};

type BuyerField = 'buyerTaxId' | 'buyerName' | 'buyerEmail' | 'buyerAddress';

/** An outside invoice as it is typed. What a switch hides is kept here, and left out of the request. */
export interface OutsideValues
  extends
    Record<'number' | 'date' | 'totalAmount' | 'orderId' | BuyerField, string>,
    Pick<OutsideSale, 'type' | 'pricesIncludeTax' | 'customsClearance' | 'payment'> {
  items: TypedLine[];
  hasRefunds: boolean;
  hasTaxTypes: boolean;
}

export type OutsideControl = Control<OutsideValues, unknown, OutsideSale>;

export const NEW_LINE: TypedLine = {
  description: '',
  quantity: '1',
  unitPrice: '',
  refundedAmount: '',
  taxType: 'taxable',
};

export const valuesOf = (sale: Partial<OutsideSale> = {}): OutsideValues => ({
  number: sale.number ?? '',
  date: sale.date ?? '',
  type: sale.type ?? 'B2C',
  buyerTaxId: sale.buyerTaxId ?? '',
  buyerName: sale.buyerName ?? '',
  buyerEmail: sale.buyerEmail ?? '',
  buyerAddress: sale.buyerAddress ?? '',
  orderId: sale.orderId ?? '',
  payment: sale.payment ?? null,
  pricesIncludeTax: sale.pricesIncludeTax ?? false,
  customsClearance: sale.customsClearance ?? null,
  totalAmount: String(sale.totalAmount ?? ''),
  items: sale.items?.map((line) => ({
    ...line,
    refundedAmount: String(line.refundedAmount || ''),
  })) ?? [NEW_LINE],
  hasRefunds: sale.items?.some(({ refundedAmount }) => refundedAmount > 0) ?? false,
  hasTaxTypes: sale.items?.some(({ taxType }) => taxType !== 'taxable') ?? false,
});

export function requestOf({
  hasRefunds,
  hasTaxTypes,
  ...values
}: OutsideValues): OutsideInvoiceRequest {
  const items = values.items.map((line) => ({
    description: line.description.trim(),
    quantity: tidyFigure(line.quantity),
    unitPrice: tidyFigure(line.unitPrice),
    taxType: hasTaxTypes ? line.taxType : null,
    refundedAmount: hasRefunds ? typedAmount(line.refundedAmount) : null,
  }));
  const isZeroRated = items.some(({ taxType }) => taxType === 'zero');
  return {
    ...values,
    ...(values.type === 'B2C' && { buyerTaxId: null, buyerAddress: null, pricesIncludeTax: true }),
    number: tidyNumber(values.number),
    date: readTypedDay(values.date) ?? '',
    items,
    customsClearance: isZeroRated ? values.customsClearance : null,
    totalAmount: typedAmount(values.totalAmount),
  };
}

export const requestFor = (sale: OutsideSale): OutsideInvoiceRequest => ({
  ...headOf(sale),
  items: sale.items.map(({ seq, ...line }) => line),
});
