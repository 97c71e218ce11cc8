import Printer from 'lucide-react-native/icons/printer';
import { useState, type ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useMarkPosted } from '../../queries/winners';
import { Button, ConfirmDialog, ErrorNotice, Text, toast } from '../../ui';
import { Step, type DutyProps } from './Step';
import { winnerTexts } from './texts';

export function ProofStep({ id, winner, canAct }: DutyProps): ReactNode {
  const { number, printedAt, postedAt, postTo } = winner;
  const t = useTexts(winnerTexts);
  const navigation = useAppNavigation();
  const [asking, setAsking] = useState(false);
  // In a filtered list, the row leaves as it is marked.
  const mark = useMarkPosted(
    id,
    (marked) => marked.postedAt && toast(t.markedPosted(marked.number)),
  );

  function markAnyway(): void {
    setAsking(false);
    mark.run(true);
  }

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
            onPress={() => (postedAt || postTo ? mark.run(!postedAt) : setAsking(true))}
          />
        )}
      </Step>
      <ErrorNotice error={mark.error} />
      {asking && (
        <ConfirmDialog
          title={t.fetchedQuestion(number)}
          confirmLabel={t.markPosted}
          onConfirm={markAnyway}
          onClose={() => setAsking(false)}
        >
          <Text>{t.fetchedText}</Text>
        </ConfirmDialog>
      )}
    </>
  );
}
