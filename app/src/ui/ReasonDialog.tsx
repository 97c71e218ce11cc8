import { xmlLength } from '@einvoice/core/text';
import { useState, type ReactNode } from 'react';
import { useFieldTexts, useWords } from '../i18n';
import { ConfirmDialog, type ConfirmDialogProps } from './ConfirmDialog';
import { Field } from './Field';

export interface ReasonDialogProps extends Omit<ConfirmDialogProps, 'onConfirm'> {
  /** "Reason" when left out. */
  label?: string;
  initialReason?: string;
  /** In UTF-16 units, as Turnkey measures text: an emoji counts as two. */
  maxLength: number;
  onConfirm: (reason: string) => void;
  /** Under the reason. */
  moreFields?: (confirm: () => void) => ReactNode;
}

export function ReasonDialog({
  label,
  initialReason = '',
  maxLength,
  onConfirm,
  moreFields,
  children,
  ...dialog
}: ReasonDialogProps): ReactNode {
  const words = useWords();
  const fieldTexts = useFieldTexts();
  const [typed, setTyped] = useState(initialReason);
  const [tried, setTried] = useState(false);
  const reason = typed.trim();
  const tooLong = xmlLength(reason) > maxLength;
  const missing = tried && !reason ? fieldTexts.required : undefined;

  function confirm(): void {
    setTried(true);
    if (reason && !tooLong && !dialog.disabled) onConfirm(reason);
  }

  return (
    <ConfirmDialog {...dialog} onConfirm={confirm}>
      {children}
      <Field
        autoFocus
        label={label ?? words.reason}
        hint={words.atMost(maxLength)}
        error={tooLong ? words.atMost(maxLength) : missing}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={confirm}
      />
      {moreFields?.(confirm)}
    </ConfirmDialog>
  );
}
