import type { ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { Button, ErrorNotice, formatDateTime, Notice } from '../../ui';
import type { Prints } from './prints';
import { texts } from './texts';

const TONES = { recorded: 'plain', sent: 'good', unknown: 'warn' } as const;

interface PrintOutcomeProps {
  prints: Prints;
  /** A button, offered when no paper came of the job. */
  retry?: ReactNode;
}

/** Says how the last job went, and lets the cashier say that nothing came out. */
export function PrintOutcome({ prints, retry }: PrintOutcomeProps): ReactNode {
  const t = useTexts(texts);
  const { job, earlier, cancel, dismiss } = prints;
  const latest = prints.latest ?? earlier;
  if (job.busy) return null;
  if (!latest || latest.state === 'cancelled') {
    if (job.error) return <ErrorNotice error={job.error}>{retry}</ErrorNotice>;
    return latest && <Notice text={t.outcome.cancelled}>{retry}</Notice>;
  }
  return (
    <>
      <ErrorNotice error={job.error ?? cancel.error} />
      <Notice
        tone={TONES[latest.state]}
        title={earlier && t.lastPrint(formatDateTime(earlier.createdAt))}
        text={t.outcome[latest.state]}
      >
        {latest.state === 'unknown' && <Button label={t.itPrinted} onPress={dismiss} />}
        <Button label={t.nothingCameOut} busy={cancel.busy} onPress={() => cancel.run(latest.id)} />
      </Notice>
    </>
  );
}
