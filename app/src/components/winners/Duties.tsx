import type { Winner } from '@einvoice/core/api/winner';
import { hasLapsed } from '@einvoice/core/winners/duties';
import type { ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useCan, useHealth } from '../../queries/health';
import { Button, Notice, Stack, Text } from '../../ui';
import { AddressStep } from './AddressStep';
import { NoticeStep } from './NoticeStep';
import { ProofStep } from './ProofStep';
import { winnerTexts } from './texts';
import { UnwantedOriginal } from './UnwantedOriginal';

/** What the shop owes a winner, step by step, or why it owes nothing. */
export function Duties({ winner }: { winner: Winner }): ReactNode {
  const t = useTexts(winnerTexts);
  const navigation = useAppNavigation();
  const { invoiceId: id, claim } = winner;
  const lapsed = hasLapsed(winner, useHealth().serverTime);
  const canAct = useCan('cashier') && !lapsed;

  if (winner.owedElsewhere && !lapsed) return <Notice tone="warn" text={t.owedElsewhere} />;
  if (id && claim === 'paper' && winner.awaitsPrint && !lapsed) {
    return (
      <Notice tone="warn" title={t.noPrint} text={t.noPrintText}>
        <Button label={t.openProof} onPress={() => navigation.navigate('Proof', { id })} />
      </Notice>
    );
  }
  if (id && claim !== 'proof' && winner.printedAt && !lapsed) {
    return <UnwantedOriginal id={id} winner={winner} reason={t.claims[claim]} />;
  }
  if (claim !== 'proof') return <Text color="faded">{t.claims[claim]}</Text>;
  if (!id) return null;
  return (
    <Stack gap="sm">
      {lapsed && <Text color="faded">{t.lapsed(winner.claimUntil)}</Text>}
      <NoticeStep {...{ id, winner, canAct }} />
      <AddressStep {...{ id, winner, canAct }} />
      {winner.slipIsOutdated && !winner.postedAt && !lapsed && (
        <Notice
          tone="warn"
          title={t.slipOutdated}
          text={winner.postTo ? t.useThisAddress : t.addressRemoved}
        />
      )}
      <ProofStep {...{ id, winner, canAct }} />
    </Stack>
  );
}
