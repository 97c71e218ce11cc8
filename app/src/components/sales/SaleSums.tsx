import type { Sale } from '@einvoice/core/api/invoice';
import { TAX_TYPES } from '@einvoice/core/api/terms';
import type { ReactNode } from 'react';
import { useTexts, useWords } from '../../i18n';
import { terms } from '../../i18n/terms';
import { formatMoney, Stack, TotalRow, ValueRow } from '../../ui';
import { saleTexts } from './texts';

export function SaleSums({ sale }: { sale: Sale }): ReactNode {
  const t = useTexts(saleTexts);
  const term = useTexts(terms);
  const words = useWords();
  const sales = {
    taxable: sale.taxableAmount,
    zero: sale.zeroRatedAmount,
    exempt: sale.exemptAmount,
  };
  const parts = sale.taxType === 'mixed' ? TAX_TYPES.filter((type) => sales[type] > 0) : [];
  return (
    <Stack gap="sm">
      <Stack gap="none">
        {parts.map((type) => (
          <ValueRow
            key={type}
            figure
            label={words.taxType[type]}
            value={formatMoney(sales[type])}
          />
        ))}
        <ValueRow figure label={t.sales} value={formatMoney(sale.salesAmount)} />
        <ValueRow figure label={t.tax} value={formatMoney(sale.taxAmount)} />
      </Stack>
      <TotalRow label={term.total} amount={sale.totalAmount} />
    </Stack>
  );
}
