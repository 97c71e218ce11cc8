import type { Sale } from '@einvoice/core/api/invoice';
import type { ComponentProps, ReactNode } from 'react';
import { useTexts, useWords } from '../../i18n';
import { terms } from '../../i18n/terms';
import { Fact } from '../../ui';
import { saleTexts } from './texts';

export type SaleFact = ComponentProps<typeof Fact>;

/** All that a sale says apart from its lines and sums. Every sale has the same facts, in the same order. */
export function useSaleFacts(sale: Sale): SaleFact[] {
  const t = useTexts(saleTexts);
  const term = useTexts(terms);
  const words = useWords();
  const { customsClearance, zeroTaxReason, payment } = sale;
  const card = sale.carrierType === 'card' && sale.carrierTypeCode;
  const cardNames: Record<string, string> = term.cards;
  return [
    { label: t.type, value: words.invoiceType[sale.type] },
    { label: term.buyerTaxId, value: sale.buyerTaxId, figure: true },
    { label: term.buyerName, value: sale.buyerName },
    { label: term.buyerEmail, value: sale.buyerEmail?.replace(/,\s*/g, '\n') ?? null },
    { label: term.buyerAddress, value: sale.buyerAddress },
    { label: t.carrier, value: words.carrier[sale.carrierType] },
    { label: term.memberId, value: sale.memberId, figure: true },
    { label: term.cardType, value: card && `${cardNames[card] ?? ''} ${card}`.trim() },
    { label: term.carrierCode, value: sale.carrierCode, figure: true },
    { label: term.donationCode, value: sale.donationCode, figure: true },
    { label: term.taxType, value: words.taxType[sale.taxType] },
    {
      label: term.pricesIncludeTax,
      value: sale.type === 'B2B' && term.priceBasis(sale.pricesIncludeTax),
    },
    {
      label: term.customsClearance,
      value: customsClearance !== null && term.customs(customsClearance),
    },
    { label: term.zeroTaxReason, value: zeroTaxReason && term.zeroTaxReasons[zeroTaxReason] },
    { label: term.orderId, value: sale.orderId, figure: true },
    { label: term.payment, value: payment && term.payments[payment] },
    { label: term.remark, value: sale.remark },
  ];
}

export function SaleFacts({ sale }: { sale: Sale }): ReactNode {
  return useSaleFacts(sale).map((fact) => <Fact key={fact.label} {...fact} />);
}
