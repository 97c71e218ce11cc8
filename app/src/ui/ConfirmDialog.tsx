import type { ReactNode } from 'react';
import { useWords } from '../i18n';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { ErrorNotice } from './Notice';

export interface ConfirmDialogProps {
  title: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
  destructive?: boolean;
  disabled?: boolean;
  busy?: boolean;
  error?: unknown;
  children?: ReactNode;
}

export function ConfirmDialog({
  title,
  confirmLabel,
  onConfirm,
  onClose,
  error,
  children,
  ...button
}: ConfirmDialogProps): ReactNode {
  const words = useWords();
  const actions = (
    <>
      {/* What has been sent cannot be called back. */}
      <Button grow label={button.busy ? words.close : words.cancel} onPress={onClose} />
      <Button grow kind="main" label={confirmLabel} onPress={onConfirm} {...button} />
    </>
  );
  return (
    <Dialog title={title} onClose={onClose} actions={actions}>
      {children}
      <ErrorNotice error={error} />
    </Dialog>
  );
}
