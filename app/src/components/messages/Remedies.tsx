import type { Message } from '@einvoice/core/api/message';
import { MAX_REASON_LENGTH } from '@einvoice/core/invoices/voiding';
import { isDuplicate } from '@einvoice/core/transmission/error-advice';
import { canResend } from '@einvoice/core/transmission/message';
import { useState, type ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { useHealth } from '../../queries/health';
import { useResendMessage } from '../../queries/messages';
import {
  Button,
  ConfirmDialog,
  ErrorNotice,
  ReasonDialog,
  Row,
  Stack,
  Text,
  toast,
} from '../../ui';
import { AbandonDialog } from './AbandonDialog';
import { MissingDialog } from './MissingDialog';
import { remedyTexts } from './remedy-texts';
import { SettleDialog } from './SettleDialog';

type Question = 'duplicate' | 'restate' | 'settle' | 'missing' | 'abandon';

/** An administrator's ways out for a failed or unanswered message. */
export function Remedies({ message }: { message: Message }): ReactNode {
  const t = useTexts(remedyTexts);
  const { serverTime } = useHealth();
  const [asking, setAsking] = useState<Question | null>(null);
  const onClose = (): void => setAsking(null);

  const resend = useResendMessage(message.id, () => {
    toast(t.resent({ resent: 1, skipped: 0 }));
    onClose();
  });
  const resending = { title: t.resend, busy: resend.busy, error: resend.error, onClose };

  function beginResend(): void {
    if (isDuplicate(message.rejectCode)) return setAsking('duplicate');
    if (message.reason !== null) return setAsking('restate');
    onClose();
    resend.run(undefined);
  }

  return (
    <Stack gap="sm" style={{ flexGrow: 1, maxWidth: '100%' }}>
      <Row wrap>
        {canResend(message, serverTime) && (
          <Button label={t.resend} busy={resend.busy} onPress={beginResend} />
        )}
        <Button label={t.settle} onPress={() => setAsking('settle')} />
      </Row>
      {!asking && <ErrorNotice error={resend.error} />}
      {asking === 'duplicate' && (
        <ConfirmDialog
          {...resending}
          destructive
          confirmLabel={t.resendAnyway}
          onConfirm={() => resend.run(undefined)}
        >
          <Text>{t.resendDuplicate}</Text>
        </ConfirmDialog>
      )}
      {asking === 'restate' && (
        <ReasonDialog
          {...resending}
          confirmLabel={t.resend}
          initialReason={message.reason ?? ''}
          maxLength={MAX_REASON_LENGTH}
          onConfirm={resend.run}
        >
          <Text>{t.restate}</Text>
        </ReasonDialog>
      )}
      {asking === 'settle' && (
        <SettleDialog
          message={message}
          onMissing={() => setAsking('missing')}
          onAnother={() => setAsking('abandon')}
          onClose={onClose}
        />
      )}
      {asking === 'missing' && (
        <MissingDialog
          message={message}
          onResend={beginResend}
          onAbandon={() => setAsking('abandon')}
          onClose={onClose}
        />
      )}
      {asking === 'abandon' && message.invoiceId !== null && (
        <AbandonDialog message={message} invoiceId={message.invoiceId} onClose={onClose} />
      )}
    </Stack>
  );
}
