import type { Message } from '@einvoice/core/api/message';
import { canResend } from '@einvoice/core/transmission/message';
import type { ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { useHealth } from '../../queries/health';
import { Button, Dialog, formatDateTime, Text } from '../../ui';
import { remedyTexts } from './remedy-texts';

interface MissingDialogProps {
  message: Message;
  onResend: () => void;
  onAbandon: () => void;
  onClose: () => void;
}

/** What the platform lacks should nearly always be sent again, so abandoning takes a further step. */
export function MissingDialog({
  message,
  onResend,
  onAbandon,
  onClose,
}: MissingDialogProps): ReactNode {
  const t = useTexts(remedyTexts);
  const { reference, settlements, verdictDueAt } = message;
  const waitUntil = !canResend(message, useHealth().serverTime) && verdictDueAt;
  const actions = (
    <>
      {settlements.includes('abandoned') && (
        <Button destructive kind="plain" label={t.abandonInstead} onPress={onAbandon} />
      )}
      {waitUntil ? (
        <Button grow kind="main" label={t.wait} onPress={onClose} />
      ) : (
        <Button grow kind="main" label={t.resend} onPress={onResend} />
      )}
    </>
  );
  return (
    <Dialog title={t.missing} actions={actions} onClose={onClose}>
      <Text>
        {waitUntil
          ? t.mayStillArrive(reference, formatDateTime(waitUntil))
          : t.sendAgain(reference)}
      </Text>
    </Dialog>
  );
}
