import ListChecks from 'lucide-react-native/icons/list-checks';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { MessageRow } from '../../components/messages/MessageRow';
import { Screen } from '../../components/Screen';
import { useTexts, useWords } from '../../i18n';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useCan, useHealth } from '../../queries/health';
import { useTransmissionOverview, type Overview } from '../../queries/messages';
import { Card, ListRow, Loaded, Text } from '../../ui';
import { Counts } from './Counts';
import { ResendAll } from './ResendAll';
import { reconciliationTexts, texts } from './texts';

export function TransmissionScreen({ navigation }: ScreenProps<'Transmission'>): ReactNode {
  const t = useTexts(texts);
  const reconciliation = useTexts(reconciliationTexts);
  const words = useWords();
  const isAdmin = useCan('admin');
  const query = useTransmissionOverview();
  const hasFailures = Boolean(query.data?.failures.items.length);
  return (
    <Screen
      title={words.destination.Transmission}
      onRefresh={query.refetch}
      footer={isAdmin && hasFailures && <ResendAll />}
    >
      <Loaded query={query}>
        {({ summary, failures }) => (
          <>
            <InvoiceCounts summary={summary} />
            {hasFailures && <Failures failures={failures} />}
            <Card title={t.others}>
              <Counts
                label={t.others}
                counts={summary.others}
                onOpen={(state) => navigation.navigate('Messages', { state, type: 'others' })}
              />
              <Text size="caption" color="faded">
                {t.othersDetail}
              </Text>
            </Card>
            <Card rows>
              <ListRow
                chevron
                icon={Send}
                title={t.messages}
                detail={t.messagesDetail}
                onPress={() => navigation.navigate('Messages')}
              />
              <ListRow
                chevron
                icon={ListChecks}
                title={reconciliation.title}
                detail={reconciliation.detail}
                onPress={() => navigation.navigate('Reconciliation')}
              />
            </Card>
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function InvoiceCounts({ summary }: Pick<Overview, 'summary'>): ReactNode {
  const t = useTexts(texts);
  const navigation = useAppNavigation();
  const { currentPeriod, features } = useHealth();
  return (
    <Card title={t.invoices}>
      <Counts
        label={t.invoices}
        counts={summary}
        onOpen={(transmission) =>
          navigation.navigate('Invoices', {
            transmission,
            ...(transmission === 'uploaded' && { period: currentPeriod }),
          })
        }
      />
      <Text size="caption" color="faded">
        {t.countsDetail} {!features.turnkeyDatabase && t.nightly}
      </Text>
    </Card>
  );
}

function Failures({ failures }: Pick<Overview, 'failures'>): ReactNode {
  const t = useTexts(texts);
  const navigation = useAppNavigation();
  return (
    <Card rows title={t.failures}>
      {failures.items.map((message) => (
        <MessageRow key={message.id} message={message} />
      ))}
      {failures.nextCursor !== null && (
        <ListRow
          chevron
          title={t.allFailures}
          onPress={() => navigation.navigate('Messages', { state: 'failed' })}
        />
      )}
    </Card>
  );
}
