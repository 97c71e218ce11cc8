import type { Message, Settlement } from '@einvoice/core/api/message';
import { MAX_NOTE_LENGTH, settlementsOf } from '@einvoice/core/transmission/message';
import { useState, type ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { useAction, useBackend } from '../../state';
import { Notice, optionsOf, ReasonDialog, Segmented, Text, toast } from '../../ui';
import { texts } from './texts';

interface SettleDialogProps {
  message: Message;
  onClose: () => void;
}

export function SettleDialog({ message, onClose }: SettleDialogProps): ReactNode {
  const t = useTexts(texts);
  const backend = useBackend();
  // No default: a wrong "uploaded" would hide an invoice that the platform never got.
  const [as, setAs] = useState<Settlement['as']>();
  const settle = useAction(
    (settlement: Settlement) => backend.settle(message.id, settlement),
    () => {
      toast(t.settled);
      onClose();
    },
  );
  return (
    <ReasonDialog
      title={t.settle}
      label={t.note}
      maxLength={MAX_NOTE_LENGTH}
      confirmLabel={t.settleConfirm}
      destructive={as === 'abandoned'}
      disabled={!as}
      busy={settle.busy}
      error={settle.error}
      onConfirm={(note) => as && settle.run({ as, note })}
      onClose={onClose}
    >
      <Text>{t.settleText(message.reference)}</Text>
      <Segmented
        label={t.settleQuestion}
        options={optionsOf(settlementsOf(message), t.settleAs)}
        value={as}
        onChange={setAs}
      />
      {as && <Notice tone={as === 'abandoned' ? 'warn' : 'plain'} text={t.settleEffect[as]} />}
    </ReasonDialog>
  );
}
