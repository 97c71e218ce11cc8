import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTexts } from '../../i18n';
import { useHealth } from '../../queries/health';
import { useLastSaleTime } from '../../queries/sales';
import type { SaleValues } from './values';
import { earlierDays } from './earlier-days';
import { SaleChoice } from './fields';
import { texts } from './texts';

/** Offers the few days that a business invoice may bear. */
export function DateChoice(): ReactNode {
  const t = useTexts(texts);
  const { serverTime } = useHealth();
  const lastSaleAt = useLastSaleTime().data;
  const chosen = useWatch<SaleValues, 'issuedAt'>({ name: 'issuedAt' });
  const days = new Set(lastSaleAt === undefined ? [] : earlierDays(serverTime, lastSaleAt));
  // Another till's sale may have ruled it out since. The server then says so, at this field.
  if (chosen) days.add(chosen);
  return (
    <SaleChoice
      name="issuedAt"
      label={t.date}
      options={[
        { value: null, label: t.today },
        ...[...days].map((day) => ({ value: day, label: day.slice(5) })),
      ]}
      hint={t.dateLimits}
    />
  );
}
