import type { Winner } from '@einvoice/core/api/winner';
import { hasLapsed } from '@einvoice/core/winners/duties';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useCan, useHealth } from '../../queries/health';
import { useMarkNotified, useMarkPosted } from '../../queries/winners';
import { Button, ErrorNotice, Notice, Stack, Text, toast } from '../../ui';
import { ConfirmButton } from '../ConfirmButton';
import { AddressStep } from './AddressStep';
import { Step, type DutyProps } from './Step';
import { winnerTexts } from './texts';

/** What the shop owes a winner, step by step, or why it owes nothing. */
export function Duties({ winner }: { winner: Winner }): ReactNode {
  const t = useTexts(winnerTexts);
  const { invoiceId: id, claim } = winner;
  const lapsed = hasLapsed(winner, useHealth().serverTime);
  const canAct = useCan('cashier') && !lapsed;

  if (winner.owedElsewhere && !lapsed) return <Notice tone="warn" text={t.owedElsewhere} />;
  if (claim !== 'proof') return <Text color="faded">{t.claims[claim]}</Text>;
  if (!id) return null;
  return (
    <Stack gap="sm">
      {lapsed && <Text color="faded">{t.lapsed(winner.claimUntil)}</Text>}
      <NoticeStep {...{ id, winner, canAct }} />
      <AddressStep {...{ id, winner, canAct }} />
      <ProofStep {...{ id, winner, canAct }} />
    </Stack>
  );
}

function NoticeStep({ id, winner: { number, notifiedAt }, canAct }: DutyProps): ReactNode {
  const t = useTexts(winnerTexts);
  const markNotified = useMarkNotified(id);
  if (notifiedAt) return <Step done title={t.told} at={notifiedAt} />;
  const question = { title: t.toldQuestion(number), text: t.toldText };
  return (
    <Step done={false} title={t.notTold}>
      {canAct && <ConfirmButton label={t.markTold} question={question} onConfirm={markNotified} />}
    </Step>
  );
}

function ProofStep({ id, winner: { printedAt, postedAt }, canAct }: DutyProps): ReactNode {
  const t = useTexts(winnerTexts);
  const navigation = useAppNavigation();
  // In a filtered list, the row leaves as it is marked.
  const mark = useMarkPosted(
    id,
    (marked) => marked.postedAt && toast(t.markedPosted(marked.number)),
  );
  if (!printedAt) {
    return (
      <Step done={false} title={t.notPrinted}>
        {canAct && (
          <Button
            icon={Printer}
            label={t.print}
            onPress={() => navigation.navigate('Proof', { id })}
          />
        )}
      </Step>
    );
  }
  return (
    <>
      <Step
        done={postedAt !== null}
        title={postedAt ? t.posted : t.printed}
        at={postedAt ?? printedAt}
      >
        {canAct && (
          <Button
            kind={postedAt ? 'plain' : 'outline'}
            label={postedAt ? t.undo : t.markPosted}
            busy={mark.busy}
            onPress={() => mark.run(!postedAt)}
          />
        )}
      </Step>
      <ErrorNotice error={mark.error} />
    </>
  );
}
