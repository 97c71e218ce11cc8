import type { ImportSummary } from '@einvoice/core/api/import';
import type { ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { formatNumber, Stack, TotalRow, ValueRow } from '../../ui';
import { countIn, needsLook, statesIn } from './orders/states';
import { orderTexts } from './orders/texts';

export function Counts({ found, total }: { found: ImportSummary; total: string }): ReactNode {
  const { states } = useTexts(orderTexts);
  return (
    <Stack gap="sm">
      {statesIn(found).map((state) => (
        <ValueRow
          key={state}
          figure
          label={states[state]}
          value={formatNumber(countIn(found, state))}
          bold={state === 'ready' || state === 'issued'}
          color={needsLook(state) ? 'bad' : undefined}
        />
      ))}
      <TotalRow label={total} amount={found.totalAmount} />
    </Stack>
  );
}
