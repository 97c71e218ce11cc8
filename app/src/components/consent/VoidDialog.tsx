import type { VoidRequest } from '@einvoice/core/api/terms';
import { useState, type ReactNode } from 'react';
import { ReasonDialog, type ReasonDialogProps } from '../../ui/ReasonDialog';
import { consentOf, NO_CONSENT } from './consent';
import { ConsentFields } from './ConsentFields';

interface VoidDialogProps extends Omit<ReasonDialogProps, 'onConfirm' | 'moreFields'> {
  onConfirm: (reason: string, consent: VoidRequest['consent']) => void;
}

/** Asks for the reason, and then for how the buyer agreed. */
export function VoidDialog({ onConfirm, disabled, ...dialog }: VoidDialogProps): ReactNode {
  const [entry, setEntry] = useState(NO_CONSENT);
  const { consent, error } = consentOf(entry);
  return (
    <ReasonDialog
      {...dialog}
      disabled={disabled || Boolean(error)}
      onConfirm={(reason) => onConfirm(reason, consent ?? undefined)}
      moreFields={(confirm) => <ConsentFields entry={entry} onChange={setEntry} onDone={confirm} />}
    />
  );
}
