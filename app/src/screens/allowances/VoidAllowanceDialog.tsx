import type { Allowance } from '@einvoice/core/api/allowance';
import { isFiled } from '@einvoice/core/deadline';
import { MAX_REASON_LENGTH } from '@einvoice/core/invoices/voiding';
import type { ReactNode } from 'react';
import { useTexts, useWords } from '../../i18n';
import { useVoidAllowance } from '../../queries/allowances';
import { useHealth } from '../../queries/health';
import { useVoidTerms } from '../../queries/periods';
import { Notice, ReasonDialog, Text, toast } from '../../ui';
import { texts } from './texts';

interface VoidAllowanceDialogProps {
  allowance: Allowance;
  onClose: () => void;
}

export function VoidAllowanceDialog({ allowance, onClose }: VoidAllowanceDialogProps): ReactNode {
  const t = useTexts(texts);
  const words = useWords();
  const { currentPeriod, serverTime } = useHealth();
  const { id, period } = allowance;
  const { filedAt } = useVoidTerms(period);
  const warning = isFiled(period, filedAt, serverTime)
    ? t.voidNeedsCorrection
    : t.voidChangesReturn;
  const voiding = useVoidAllowance(id, () => {
    toast(t.voided);
    onClose();
  });
  return (
    <ReasonDialog
      destructive
      title={t.voidTitle}
      confirmLabel={t.voidTitle}
      maxLength={MAX_REASON_LENGTH}
      busy={voiding.busy}
      error={voiding.error}
      onConfirm={voiding.run}
      onClose={onClose}
    >
      <Text>{t.voidText}</Text>
      {period < currentPeriod && <Notice tone="warn" text={warning(words.period(period))} />}
    </ReasonDialog>
  );
}
