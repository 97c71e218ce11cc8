import type { PeriodReport } from '@einvoice/core/api/period';
import type { ReactNode } from 'react';
import { ForSeller } from '../../components/sellers/ForSeller';
import { useTexts, useWords } from '../../i18n';
import { useHealth } from '../../queries/health';
import { useClosePeriod } from '../../queries/periods';
import { ConfirmDialog, formatNumber, Notice, Text, toast } from '../../ui';
import { numberTexts } from './number-texts';

interface CloseDialogProps {
  report: PeriodReport;
  onClose: () => void;
}

export function CloseDialog({ report, onClose }: CloseDialogProps): ReactNode {
  const t = useTexts(numberTexts);
  const words = useWords();
  const { currentPeriod } = useHealth();
  const { period, closedAt, numbers, tracksInDoubt } = report;
  // The count also holds the numbers of waiting tracks, and those that an earlier closing reported.
  const reportsAll = tracksInDoubt === 0 && closedAt === null;
  const closePeriod = useClosePeriod(period, () => {
    toast(t.done);
    onClose();
  });
  return (
    <ConfirmDialog
      destructive
      title={t.closeTitle(words.period(period))}
      confirmLabel={t.close}
      busy={closePeriod.busy}
      error={closePeriod.error}
      onConfirm={closePeriod.run}
      onClose={onClose}
    >
      <ForSeller />
      <Text>{t.closeText(reportsAll ? formatNumber(numbers.blank) : null)}</Text>
      {period >= currentPeriod && <Notice tone="warn" text={t.stillRunning} />}
      {tracksInDoubt > 0 && <Notice tone="warn" text={t.tracksInDoubt} />}
      {numbers.unconfirmed > 0 && (
        <Notice tone="warn" text={t.stillUnconfirmed(formatNumber(numbers.unconfirmed))} />
      )}
    </ConfirmDialog>
  );
}
