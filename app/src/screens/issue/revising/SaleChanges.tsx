import type { Sale } from '@einvoice/core/api/invoice';
import type { ReactNode } from 'react';
import { useSaleFacts, type SaleFact } from '../../../components/sales/SaleFacts';
import { SaleLines } from '../../../components/sales/SaleLines';
import { saleTexts } from '../../../components/sales/texts';
import { useTexts } from '../../../i18n';
import { terms } from '../../../i18n/terms';
import { FieldNote, formatMoney, Rule, Stack, ValueRow } from '../../../ui';
import type { Comparison } from './comparison';

function useComparedFacts(sale: Sale): SaleFact[] {
  const t = useTexts(saleTexts);
  return [
    ...useSaleFacts(sale),
    { label: t.paper, value: sale.printProof && t.needsPaper },
    { label: t.tax, value: formatMoney(sale.taxAmount), figure: true },
  ].map((fact) => ({ ...fact, value: fact.value || t.none }));
}

/** What differs between two sales, and always the total. */
export function SaleChanges({ before, after }: Comparison): ReactNode {
  const t = useTexts(saleTexts);
  const term = useTexts(terms);
  const oldFacts = useComparedFacts(before);
  const totals = new Set([before, after].map(({ totalAmount }) => formatMoney(totalAmount)));

  const lines = (title: string, { items, taxType }: Sale): ReactNode =>
    items.length > 0 && (
      <Stack gap="none">
        <FieldNote hint={title} />
        <SaleLines items={items} taxType={taxType} />
      </Stack>
    );
  return (
    <Stack gap="sm">
      {lines(t.linesRemoved, before)}
      {lines(t.linesAdded, after)}
      {useComparedFacts(after).map((fact, index) => {
        const old = oldFacts[index]?.value;
        return (
          old !== fact.value && (
            <ValueRow key={fact.label} {...fact} value={`${old} → ${fact.value}`} />
          )
        );
      })}
      <Rule heavy />
      <ValueRow bold figure label={term.total} value={[...totals].join(' → ')} />
    </Stack>
  );
}
