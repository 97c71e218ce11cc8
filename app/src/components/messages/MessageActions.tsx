import type { Message } from '@einvoice/core/api/message';
import FileCode from 'lucide-react-native/icons/file-code';
import type { ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useCan } from '../../queries/health';
import { useSaveMessageXml } from '../../queries/messages';
import { Button, ErrorNotice, IconButton, Row } from '../../ui';
import { Remedies } from './Remedies';
import { texts } from './texts';

export function MessageActions({ message }: { message: Message }): ReactNode {
  const t = useTexts(texts);
  const navigation = useAppNavigation();
  const isAdmin = useCan('admin');
  const saveXml = useSaveMessageXml(message.id);

  function open(): void {
    const { allowanceId, invoiceId, reference } = message;
    if (allowanceId) navigation.navigate('Allowance', { id: allowanceId });
    else if (invoiceId) navigation.navigate('Invoice', { id: invoiceId });
    else navigation.navigate('Period', { period: reference.slice(0, 6) });
  }

  return (
    <>
      <Row wrap gap="none" justify="flex-end">
        {isAdmin && message.settlements.length > 0 && <Remedies message={message} />}
        <Row gap="none">
          <IconButton icon={FileCode} label={t.saveXml} onPress={saveXml.run} />
          <Button kind="plain" label={t.open} onPress={open} />
        </Row>
      </Row>
      <ErrorNotice error={saveXml.error} />
    </>
  );
}
