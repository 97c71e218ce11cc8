import type { Message } from '@einvoice/core/api/message';
import { MAX_NOTE_LENGTH } from '@einvoice/core/transmission/settlement';
import { useState, type ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { useAction, useBackend } from '../../state';
import { Notice, optionsOf, ReasonDialog, Segmented, Text, toast } from '../../ui';
import { remedyTexts } from './remedy-texts';

const ANSWERS = ['there', 'missing'] as const;

interface SettleDialogProps {
  message: Message;
  onMissing: () => void;
  onClose: () => void;
}

export function SettleDialog({ message, onMissing, onClose }: SettleDialogProps): ReactNode {
  const t = useTexts(remedyTexts);
  const backend = useBackend();
  // No default: a wrong "uploaded" would hide an invoice that the platform never got.
  const [answer, setAnswer] = useState<(typeof ANSWERS)[number]>();
  const settle = useAction(
    (note: string) => backend.settle(message.id, { as: 'uploaded', note }),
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
      disabled={!answer}
      busy={settle.busy}
      error={settle.error}
      onConfirm={settle.run}
      onClose={onClose}
    >
      <Text>{t.lookItUp(message.reference)}</Text>
      <Segmented
        label={t.question}
        options={optionsOf(ANSWERS, t.answers)}
        value={answer}
        onChange={(answer) => (answer === 'missing' ? onMissing() : setAnswer(answer))}
      />
      {answer && <Notice text={t.markedUploaded} />}
    </ReasonDialog>
  );
}
