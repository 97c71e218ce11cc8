import type { Allowance } from '@einvoice/core/api/allowance';
import { MAX_REASON_LENGTH } from '@einvoice/core/invoices/voiding';
import type { ReactNode } from 'react';
import { VoidDialog } from '../../components/consent/VoidDialog';
import { ReturnNotice } from '../../components/ReturnNotice';
import { useTexts } from '../../i18n';
import { useVoidAllowance } from '../../queries/allowances';
import { Text, toast } from '../../ui';
import { texts } from './texts';

interface VoidAllowanceDialogProps {
  allowance: Allowance;
  onClose: () => void;
}

export function VoidAllowanceDialog({ allowance, onClose }: VoidAllowanceDialogProps): ReactNode {
  const t = useTexts(texts);
  const voiding = useVoidAllowance(allowance.id, () => {
    toast(t.voided);
    onClose();
  });
  return (
    <VoidDialog
      destructive
      title={t.voidTitle}
      confirmLabel={t.voidTitle}
      maxLength={MAX_REASON_LENGTH}
      busy={voiding.busy}
      error={voiding.error}
      onConfirm={(reason, consent) => voiding.run({ reason, consent })}
      onClose={onClose}
    >
      <Text>{t.voidText}</Text>
      <ReturnNotice period={allowance.period} />
    </VoidDialog>
  );
}
