import type { Invoice } from '@einvoice/core/api/invoice';
import type { MessageState } from '@einvoice/core/api/message';
import type { ReactNode } from 'react';
import { useTexts, useWords } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useHealth } from '../../state';
import { FieldNote, ListRow, Slip, Text } from '../../ui';
import { detailTexts } from './detail-texts';

export function TransmissionSlip({ invoice }: { invoice: Invoice }): ReactNode {
  const t = useTexts(detailTexts);
  const { messageType } = useWords();
  const navigation = useAppNavigation();
  const { id: invoiceId, transmission, voidTransmission } = invoice;
  return (
    <Slip rows title={t.transmission}>
      <Progress title={voidTransmission ? messageType.F0401 : undefined} state={transmission} />
      {voidTransmission && <Progress title={messageType.F0501} state={voidTransmission} />}
      <ListRow
        chevron
        title={t.messages}
        onPress={() => navigation.navigate('Messages', { invoiceId })}
      />
    </Slip>
  );
}

function Progress({ title, state }: { title?: string; state: MessageState }): ReactNode {
  const t = useTexts(detailTexts);
  const { turnkeyDatabase } = useHealth().features;
  const unanswered = state === 'pending' || state === 'taken';
  return (
    <ListRow title={title}>
      <Text color={state === 'failed' ? 'bad' : 'ink'}>{t.progress[state]}</Text>
      {unanswered && !turnkeyDatabase && <FieldNote hint={t.nextNight} />}
    </ListRow>
  );
}
