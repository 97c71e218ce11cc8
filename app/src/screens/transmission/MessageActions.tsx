import type { Message } from '@einvoice/core/api/message';
import { isDuplicate } from '@einvoice/core/transmission/error-advice';
import { canResend, settlementsOf } from '@einvoice/core/transmission/message';
import FileCode from 'lucide-react-native/icons/file-code';
import { useState, type ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useAction, useBackend, useCan, useDevice, useHealth } from '../../state';
import { Button, ConfirmDialog, ErrorNotice, IconButton, Row, Text, toast } from '../../ui';
import { SettleDialog } from './SettleDialog';
import { texts } from './texts';

export function MessageActions({ message }: { message: Message }): ReactNode {
  const t = useTexts(texts);
  const navigation = useAppNavigation();
  const backend = useBackend();
  const device = useDevice();
  const { serverTime } = useHealth();
  const isAdmin = useCan('admin');
  const [asking, setAsking] = useState<'resend' | 'settle' | null>(null);
  const close = (): void => setAsking(null);

  const saveXml = useAction(async () => device.save(await backend.messageXml(message.id)));
  const resend = useAction(
    () => backend.resend(message.id),
    () => {
      toast(t.resent({ resent: 1, skipped: 0 }));
      close();
    },
  );

  function open(): void {
    const { allowanceId, invoiceId, reference } = message;
    if (allowanceId) navigation.navigate('Allowance', { id: allowanceId });
    else if (invoiceId) navigation.navigate('Invoice', { id: invoiceId });
    else navigation.navigate('Period', { period: reference.slice(0, 6) });
  }

  return (
    <>
      <Row wrap gap="none" justify="flex-end">
        {isAdmin && settlementsOf(message).length > 0 && (
          <Row wrap style={{ flexGrow: 1, maxWidth: '100%' }}>
            {canResend(message, serverTime) && (
              <Button
                label={t.resend}
                busy={resend.busy}
                onPress={isDuplicate(message.rejectCode) ? () => setAsking('resend') : resend.run}
              />
            )}
            <Button label={t.settle} onPress={() => setAsking('settle')} />
          </Row>
        )}
        <Row gap="none">
          <IconButton icon={FileCode} label={t.saveXml} onPress={saveXml.run} />
          <Button kind="plain" label={t.open} onPress={open} />
        </Row>
      </Row>
      {!asking && <ErrorNotice error={resend.error ?? saveXml.error} />}
      {asking === 'settle' && <SettleDialog message={message} onClose={close} />}
      {asking === 'resend' && (
        <ConfirmDialog
          destructive
          title={t.resend}
          confirmLabel={t.resendAnyway}
          busy={resend.busy}
          error={resend.error}
          onConfirm={resend.run}
          onClose={close}
        >
          <Text>{t.resendDuplicate}</Text>
        </ConfirmDialog>
      )}
    </>
  );
}
