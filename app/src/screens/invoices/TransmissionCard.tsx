import type { Invoice } from '@einvoice/core/api/invoice';
import type { Message } from '@einvoice/core/api/message';
import type { ReactNode } from 'react';
import { useTexts, useWords } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useHealth } from '../../queries/health';
import { Card, FieldNote, ListRow, Text } from '../../ui';
import { detailTexts } from './detail-texts';

interface TransmissionCardProps {
  invoice: Invoice;
  messages: Message[];
}

export function TransmissionCard({ invoice, messages }: TransmissionCardProps): ReactNode {
  const t = useTexts(detailTexts);
  const navigation = useAppNavigation();
  const { id: invoiceId, status, transmission, voidTransmission } = invoice;
  const withdrawing = status === 'voided' && transmission === 'pending' && !voidTransmission;
  return (
    <Card rows title={t.transmission}>
      {withdrawing ? (
        <ListRow>
          <Text>{t.withdrawing}</Text>
        </ListRow>
      ) : (
        messages.map((message) => (
          <Progress key={message.id} message={message} titled={messages.length > 1} />
        ))
      )}
      <ListRow
        chevron
        title={t.messages}
        onPress={() => navigation.navigate('Messages', { invoiceId })}
      />
    </Card>
  );
}

function Progress({ message, titled }: { message: Message; titled: boolean }): ReactNode {
  const t = useTexts(detailTexts);
  const { messageType } = useWords();
  const { turnkeyDatabase } = useHealth().features;
  const { type, state, waiting, settledBy } = message;
  const underWay = state === 'taken' || (state === 'pending' && !waiting);
  const settled = state === 'uploaded' && settledBy && t.settledAsUploaded(settledBy);
  return (
    <ListRow title={titled ? messageType[type] : undefined}>
      <Text color={state === 'failed' ? 'bad' : 'ink'}>
        {waiting ? t.heldBack : settled || t.progress[state]}
      </Text>
      {underWay && !turnkeyDatabase && <FieldNote hint={t.nextNight} />}
    </ListRow>
  );
}
