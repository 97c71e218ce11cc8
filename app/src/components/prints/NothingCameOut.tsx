import type { Print } from '@einvoice/core/api/print';
import type { ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { useCancelPrint } from '../../queries/print-cancellation';
import { Button, Dialog, ErrorNotice, formatDateTime, Notice, Stack, Text } from '../../ui';
import { printTexts } from './texts';

interface NothingCameOutProps {
  label: string;
  invoiceId: string;
  printId: string;
  onCancelled: (print: Print) => void;
}

export function NothingCameOut({
  label,
  invoiceId,
  printId,
  onCancelled,
}: NothingCameOutProps): ReactNode {
  const t = useTexts(printTexts);
  const { start, original, answer, dismiss } = useCancelPrint(invoiceId, printId, onCancelled);

  const actions = (
    <>
      <Button
        grow
        label={t.originalCameOut}
        disabled={answer.busy}
        onPress={() => answer.run(true)}
      />
      <Button
        grow
        destructive
        label={t.noneCameOut}
        disabled={answer.busy}
        onPress={() => answer.run(false)}
      />
    </>
  );
  return (
    <Stack gap="sm" style={{ flexShrink: 1 }}>
      <Button label={label} busy={start.busy} onPress={start.run} />
      <ErrorNotice error={start.error} />
      {original && (
        <Dialog title={t.askOriginal} onClose={dismiss} actions={actions}>
          <Text>{t.originalWas(formatDateTime(original.createdAt), original.printedBy)}</Text>
          {original.batchId && <Text bold>{t.inBatch.question}</Text>}
          <Notice tone="warn" text={t.twoOriginals} />
          <ErrorNotice error={answer.error} />
        </Dialog>
      )}
    </Stack>
  );
}
