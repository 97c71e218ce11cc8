import type { Winner } from '@einvoice/core/api/winner';
import { hasLapsed, isBuyersPrize } from '@einvoice/core/winners/duties';
import type { ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { useHealth } from '../../queries/health';
import { Card, FieldNote, Figure, formatMoney } from '../../ui';
import { Duties } from './Duties';
import { winnerTexts } from './texts';

/** An invoice's prize, for Invoice Detail. */
export function WinnerCard({ winner }: { winner: Winner }): ReactNode {
  const t = useTexts(winnerTexts);
  const { serverTime } = useHealth();
  const isClaimable =
    isBuyersPrize(winner) && winner.claim !== 'paid' && !hasLapsed(winner, serverTime);
  return (
    <Card title={t.won} aside={<Figure size="title">{formatMoney(winner.prizeAmount)}</Figure>}>
      <Duties key={winner.invoiceId} winner={winner} />
      {isClaimable && <FieldNote hint={t.claimable(winner.claimFrom, winner.claimUntil)} />}
    </Card>
  );
}
