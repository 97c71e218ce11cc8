import type { Winner } from '@einvoice/core/api/winner';
import type { ReactNode } from 'react';
import { useWords } from '../../i18n';
import { Card, formatMoney, ValueRow } from '../../ui';

export function WinnerCard({ winner }: { winner: Winner }): ReactNode {
  return (
    <Card title={useWords().destination.Winners}>
      <ValueRow figure label={winner.number} value={formatMoney(winner.prizeAmount)} />
    </Card>
  );
}
