import type { Message } from '@einvoice/core/api/message';
import { isDuplicate } from '@einvoice/core/transmission/error-advice';
import { isIssue } from '@einvoice/core/transmission/message-kinds';
import { MAX_NOTE_LENGTH } from '@einvoice/core/transmission/settlement';
import { useState, type ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { useDocument, useSettleMessage } from '../../queries/messages';
import {
  formatDateTime,
  formatMoney,
  Notice,
  optionsOf,
  ReasonDialog,
  Segmented,
  Text,
  toast,
  ValueRow,
} from '../../ui';
import { remedyTexts } from './remedy-texts';

const ANSWERS = ['there', 'missing'] as const;

interface SettleDialogProps {
  message: Message;
  onMissing: () => void;
  /** The platform has another system's document under this number. */
  onAnother: () => void;
  onClose: () => void;
}

export function SettleDialog({
  message,
  onMissing,
  onAnother,
  onClose,
}: SettleDialogProps): ReactNode {
  const t = useTexts(remedyTexts);
  const { data: document } = useDocument(message);
  // The number of a duplicate is always there, so the question is whose it is.
  const contested = isDuplicate(message.rejectCode) && message.settlements.includes('abandoned');
  const { question, answers } = contested ? t.whose : t.whether;
  const onNotOurs = contested ? onAnother : onMissing;
  // No default: a wrong "uploaded" would hide an invoice that the platform never got.
  const [answer, setAnswer] = useState<(typeof ANSWERS)[number]>();
  const settle = useSettleMessage(message.id, 'uploaded', () => {
    toast(t.settled);
    onClose();
  });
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
      {document && isIssue(message.type) && (
        <ValueRow
          figure
          label={formatDateTime(document.issuedAt)}
          value={formatMoney(document.totalAmount)}
        />
      )}
      <Segmented
        label={question}
        options={optionsOf(ANSWERS, answers)}
        value={answer}
        onChange={(answer) => (answer === 'missing' ? onNotOurs() : setAnswer(answer))}
      />
      {answer && <Notice text={t.markedUploaded} />}
    </ReasonDialog>
  );
}
