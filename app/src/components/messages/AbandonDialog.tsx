import type { Message } from '@einvoice/core/api/message';
import { MAX_NOTE_LENGTH } from '@einvoice/core/transmission/settlement';
import { useState, type ReactNode } from 'react';
import { useTexts, useWords } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useDocument, useSettleMessage, type Document } from '../../queries/messages';
import { formatMoney, ReasonDialog, SwitchRow, Text, toast, ValueRow } from '../../ui';
import { ReturnNotice } from '../ReturnNotice';
import { remedyTexts } from './remedy-texts';

interface AbandonDialogProps {
  message: Message;
  invoiceId: string;
  onClose: () => void;
}

export function AbandonDialog({ message, invoiceId, onClose }: AbandonDialogProps): ReactNode {
  const t = useTexts(remedyTexts);
  const navigation = useAppNavigation();
  const { allowanceId } = message;
  const { data: document, error } = useDocument(message);
  const isLiveSale = !allowanceId && document?.status === 'issued';
  const [again, setAgain] = useState(true);

  const abandon = useSettleMessage(message.id, 'abandoned', () => {
    toast(t.abandoned);
    onClose();
    if (isLiveSale && again) navigation.navigate('Issue', { from: invoiceId }, { pop: true });
  });
  return (
    <ReasonDialog
      destructive
      title={t.abandon}
      label={t.note}
      maxLength={MAX_NOTE_LENGTH}
      confirmLabel={t.abandon}
      disabled={!document}
      busy={abandon.busy}
      error={abandon.error ?? error}
      onConfirm={abandon.run}
      onClose={onClose}
    >
      {document && <Effect document={document} kind={allowanceId ? 'allowance' : 'invoice'} />}
      {isLiveSale && <SwitchRow label={t.issueAgain} value={again} onChange={setAgain} />}
    </ReasonDialog>
  );
}

interface EffectProps {
  document: Document;
  kind: 'invoice' | 'allowance';
}

function Effect({ document, kind }: EffectProps): ReactNode {
  const t = useTexts(remedyTexts);
  const words = useWords();
  const { number, period, status } = document;
  const amount = formatMoney(document.totalAmount);
  return (
    <>
      <ValueRow bold figure label={number} value={amount} />
      {status === 'issued' && (
        <ReturnNotice period={period} title={t.leavesReturn[kind](amount, words.period(period))} />
      )}
      <Text size="caption" color="faded">
        {t.ifAcceptedLater}
      </Text>
    </>
  );
}
