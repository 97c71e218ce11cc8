import type { ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { useMayCancel } from '../../queries/print-cancellation';
import type { Prints } from '../../queries/prints';
import { Button, ErrorNotice, formatDateTime, Notice } from '../../ui';
import { NothingCameOut } from './NothingCameOut';
import { printTexts } from './texts';

const TONES = { recorded: 'plain', sent: 'good', unknown: 'warn' } as const;

interface PrintOutcomeProps {
  prints: Prints;
  /** A button, offered when no paper came of the job. */
  retry?: ReactNode;
}

/** Says how the last job went, and lets the cashier say that nothing came out. */
export function PrintOutcome({ prints, retry }: PrintOutcomeProps): ReactNode {
  const t = useTexts(printTexts);
  const { invoiceId, job, earlier, showCancelled, dismiss } = prints;
  const mayCancel = useMayCancel();
  const latest = prints.latest ?? earlier;
  if (job.busy) return null;
  if (!latest || latest.state === 'cancelled') {
    if (job.error) return <ErrorNotice error={job.error}>{retry}</ErrorNotice>;
    return latest && <Notice text={t.outcome.cancelled}>{retry}</Notice>;
  }
  const title = earlier && t.lastPrint(formatDateTime(earlier.createdAt), earlier.printedBy);
  if (earlier && !mayCancel(earlier)) return <Notice title={title} text={t.adminTakesBack} />;
  // A batch follows each proof with a slip, and the paper may have run out in either.
  const asked = earlier?.batchId ? t.inBatch : { ...t, question: t.outcome[latest.state] };
  return (
    <>
      <ErrorNotice error={job.error ?? prints.latest?.printerError} />
      <Notice tone={TONES[latest.state]} title={title} text={asked.question}>
        {latest.state === 'unknown' && <Button label={asked.itPrinted} onPress={dismiss} />}
        <NothingCameOut
          label={asked.nothingCameOut}
          invoiceId={invoiceId}
          printId={latest.id}
          onCancelled={showCancelled}
        />
      </Notice>
    </>
  );
}
