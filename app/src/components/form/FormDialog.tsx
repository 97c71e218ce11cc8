import { useState, type ReactNode } from 'react';
import { ConfirmDialog, type ConfirmDialogProps } from '../../ui/ConfirmDialog';
import { DiscardDialog } from './DiscardDialog';

/** A dialog that asks before it loses what was entered. */
export function FormDialog({
  unsaved,
  onClose,
  children,
  ...dialog
}: ConfirmDialogProps & { unsaved: boolean }): ReactNode {
  const [asking, setAsking] = useState(false);
  return (
    <ConfirmDialog {...dialog} onClose={unsaved ? () => setAsking(true) : onClose}>
      {children}
      {asking && (
        <DiscardDialog title={dialog.title} onDiscard={onClose} onKeep={() => setAsking(false)} />
      )}
    </ConfirmDialog>
  );
}
