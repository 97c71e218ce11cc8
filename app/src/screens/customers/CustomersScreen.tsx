import type { Customer } from '@einvoice/core/api/customer';
import { joinEmails } from '@einvoice/core/invoices/buyer';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { useTexts, useWords } from '../../i18n';
import { useSettled } from '../../keyboard/settled';
import { DESTINATION_ICONS } from '../../navigation/icons';
import type { ScreenProps } from '../../navigation/routes';
import { useCustomers } from '../../queries/customers';
import { useCan } from '../../queries/health';
import { Button, Empty, Field, FieldNote, Figure, ListRow, PagedList, Row, Text } from '../../ui';
import { ListColumn } from '../../ui/ListColumn';
import { texts } from './texts';

export function CustomersScreen({ navigation }: ScreenProps<'Customers'>): ReactNode {
  const t = useTexts(texts);
  const words = useWords();
  const canEdit = useCan('cashier');
  const [typed, setTyped] = useState('');
  const search = useSettled(typed.trim());
  const query = useCustomers(search);

  const empty = search ? (
    <Empty icon={SearchX} title={t.noMatch}>
      <Button label={t.showAll} onPress={() => setTyped('')} />
    </Empty>
  ) : (
    <Empty icon={DESTINATION_ICONS.Customers} title={t.empty} text={t.emptyHint} />
  );
  const row = ({ taxId, name, emails, address }: Customer): ReactNode => (
    <ListRow
      chevron={canEdit}
      onPress={canEdit ? () => navigation.navigate('Customer', { taxId }) : undefined}
    >
      <Row justify="space-between" align="flex-start" gap="md">
        <Text bold={name !== null} color={name ? 'ink' : 'faded'}>
          {name ?? t.noName}
        </Text>
        <Figure style={{ flexShrink: 0 }}>{taxId}</Figure>
      </Row>
      <FieldNote hint={joinEmails(emails)} />
      <FieldNote hint={address ?? undefined} />
    </ListRow>
  );

  return (
    <Screen
      title={words.destination.Customers}
      scroll={false}
      width="narrow"
      onRefresh={query.refetch}
      footer={
        canEdit && (
          <Button
            kind="main"
            icon={Plus}
            label={t.add}
            onPress={() => navigation.navigate('AddCustomer')}
          />
        )
      }
    >
      <ListColumn
        tools={
          <Field
            hideLabel
            label={t.search}
            keypad="search"
            placeholder={t.searchHint}
            value={typed}
            onChangeText={setTyped}
          />
        }
      >
        <PagedList
          key={search}
          query={query}
          keyOf={({ taxId }) => taxId}
          renderItem={row}
          empty={empty}
        />
      </ListColumn>
    </Screen>
  );
}
