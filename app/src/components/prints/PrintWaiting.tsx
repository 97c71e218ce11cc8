import type { BatchKind } from '@einvoice/core/api/print';
import { MAX_BATCH_SIZE, MAX_WAITING_COUNT } from '@einvoice/core/invoices/prints';
import Printer from 'lucide-react-native/icons/printer';
import { useState, type ReactNode } from 'react';
import { useTexts, useWords } from '../../i18n';
import { useCan, usePrinter } from '../../queries/health';
import { isUnanswered, useBatchPrinting, useWaitingPrints } from '../../queries/print-batches';
import { Button, ConfirmDialog, ErrorNotice, formatNumber, Notice, Stack, Text } from '../../ui';
import { batchTexts } from './batch-texts';
import { BatchOutcome } from './BatchOutcome';
import { MissingSlip } from './MissingSlip';
import { OldestWaiting } from './OldestWaiting';
import { printTexts } from './texts';

/** Prints all that wait as one job, and says how that went. It is not there while none wait. */
export function PrintWaiting({ of }: { of: BatchKind }): ReactNode {
  const t = useTexts(batchTexts);
  const { printOn, printing } = useTexts(printTexts);
  const words = useWords();
  const canPrint = useCan('cashier');
  const printer = usePrinter();
  const prints = useWaitingPrints();
  const waiting = prints?.[of] ?? 0;
  const { last, job, progress, dismiss } = useBatchPrinting(of);
  const [asking, setAsking] = useState(false);
  const [slipOf, setSlipOf] = useState<string | null>(null);
  const count = formatNumber(waiting) + (waiting < MAX_WAITING_COUNT ? '' : '+');

  function start(): void {
    setAsking(false);
    job.run(printer);
  }

  if (job.busy) {
    const title = last?.printer ? printing(last.printer) : t.preparing;
    return (
      <Notice icon={Printer} title={title} text={progress > 0 ? t.soFar(progress) : undefined} />
    );
  }
  if (!canPrint || (waiting === 0 && !last && !slipOf && !job.error)) return null;
  return (
    <Stack gap="sm">
      <ErrorNotice error={job.error} />
      {last?.batch && (
        <BatchOutcome
          key={last.key}
          batch={last.batch}
          note={waiting > 0 ? t.moreWait(count) : ''}
          onAnswered={dismiss}
          onWhole={setSlipOf}
        />
      )}
      {last && !last.batch && (
        <Notice tone="warn" text={last.printer ? t.unfinished(last.printer) : t.undelivered}>
          <Button label={last.printer ? words.tryAgain : t.putBack} onPress={start} />
        </Notice>
      )}
      {!isUnanswered(last) && slipOf && (
        <MissingSlip number={slipOf} onClose={() => setSlipOf(null)} />
      )}
      {!isUnanswered(last) && waiting > 0 && (
        <Button
          kind={of === 'winners' ? 'main' : 'outline'}
          icon={Printer}
          label={t.printAll[of](count)}
          onPress={() => setAsking(true)}
        />
      )}
      {asking && (
        <ConfirmDialog
          title={t.question(Math.min(waiting, MAX_BATCH_SIZE))}
          confirmLabel={printer ? printOn(printer) : t.print}
          disabled={waiting === 0}
          onConfirm={start}
          onClose={() => setAsking(false)}
        >
          <Text>{t.takes[of]}</Text>
          {of === 'invoices' && prints?.oldestInvoice && (
            <OldestWaiting {...prints.oldestInvoice} />
          )}
          <Text>{t.eachGets}</Text>
          {waiting > MAX_BATCH_SIZE && <Notice text={t.atMost(MAX_BATCH_SIZE, count)} />}
        </ConfirmDialog>
      )}
    </Stack>
  );
}
