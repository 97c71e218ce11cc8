import type { FilingDifference } from '@einvoice/core/api/period';
import { formatChange } from '@einvoice/core/text';
import type { ReactNode } from 'react';
import { defineTexts, useTexts } from '../i18n';
import { Stack, ValueRow } from '../ui';

const texts = defineTexts({
  en: { sales: 'Change in sales, before tax', tax: 'Change in tax' },
  zh: { sales: '銷售額差額（未稅）', tax: '稅額差額' },
});

/** How far a period has moved from its return. */
export function FilingDifferenceRows({ salesAmount, taxAmount }: FilingDifference): ReactNode {
  const t = useTexts(texts);
  return (
    <Stack gap="xs">
      <ValueRow bold figure label={t.sales} value={formatChange(salesAmount)} />
      <ValueRow bold figure label={t.tax} value={formatChange(taxAmount)} />
    </Stack>
  );
}
