import { MESSAGE_STATES } from '@einvoice/core/api/message';
import { typesSent } from '@einvoice/core/transmission/message-kinds';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { MessageRow } from '../../components/messages/MessageRow';
import { Screen } from '../../components/Screen';
import { useTexts, useWords } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { useMessages } from '../../queries/messages';
import { useBranches } from '../../queries/tracks';
import { Button, Empty, optionsOf, PagedList, Row, Rule, Select, ToggleChip } from '../../ui';
import { texts } from './texts';

export function MessagesScreen({ route, navigation }: ScreenProps<'Messages'>): ReactNode {
  const t = useTexts(texts);
  const words = useWords();
  const { state, type, invoiceId, oldestFirst } = route.params ?? {};
  const filters = { state, type, invoiceId, oldestFirst };
  const query = useMessages(filters);
  const hasBranches = useBranches().length > 0 || !!query.data?.some(({ shareOf }) => shareOf);
  const all = { value: undefined, label: words.all };

  const header = (
    <>
      <Row wrap padding="lg">
        <Select
          filter
          label={t.state}
          options={[all, ...optionsOf(MESSAGE_STATES, words.state)]}
          value={state}
          onChange={(state) => navigation.setParams({ state })}
        />
        <Select
          filter
          label={t.type}
          options={[
            all,
            ...optionsOf(typesSent(hasBranches), words.messageType),
            { value: 'others' as const, label: t.allButInvoices },
          ]}
          value={type}
          onChange={(type) => navigation.setParams({ type })}
        />
        <ToggleChip
          label={t.oldestFirst}
          value={oldestFirst}
          onChange={(oldestFirst) => navigation.setParams({ oldestFirst })}
        />
        {Object.values(filters).some(Boolean) && (
          <Button
            kind="plain"
            label={t.clearFilters}
            onPress={() => navigation.replaceParams({})}
          />
        )}
      </Row>
      <Rule />
    </>
  );

  return (
    <Screen title={t.messages} scroll={false} onRefresh={query.refetch}>
      <PagedList
        query={query}
        header={header}
        keyOf={({ id }) => id}
        renderItem={(message) => <MessageRow key={message.id} message={message} />}
        empty={<Empty icon={Send} title={t.noMessages} text={t.noMessagesHint} />}
      />
    </Screen>
  );
}
