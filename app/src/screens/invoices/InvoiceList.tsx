import CloudOff from 'lucide-react-native/icons/cloud-off';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTexts, useWords } from '../../i18n';
import { KeyCatcher } from '../../keyboard/relays';
import { useAppNavigation } from '../../navigation/routes';
import { useCan, useHealth } from '../../state';
import { Button, Empty, formatTime, Notice, PagedList, Rule, Screen, Stack } from '../../ui';
import { useCounterKeys } from './counter-keys';
import { isNarrowed, queryOf, type Filter } from './filter';
import { Filters, type FilterProps } from './Filters';
import { InvoiceRow } from './InvoiceRow';
import { listTexts } from './list-texts';
import { useLiveList } from './live-list';
import { useSavedPage } from './saved-page';
import { SearchField } from './SearchField';
import { TodaysTakings } from './TodaysTakings';

interface InvoiceListProps extends FilterProps {
  selected: string | undefined;
  onOpen: (id: string) => void;
}

export function InvoiceList({ filter, onFilter, selected, onOpen }: InvoiceListProps): ReactNode {
  const t = useTexts(listTexts);
  const words = useWords();
  const navigation = useAppNavigation();
  const { currentPeriod } = useHealth();
  const asked = queryOf(filter, currentPeriod);
  const narrowed = isNarrowed(filter);
  const usual = !narrowed && asked.period === currentPeriod;
  const list = useLiveList(asked);
  const saved = useSavedPage(usual ? list.query : null);
  const offlineRows = saved ? (usual && list.query.data) || saved.items : undefined;

  const startSale = (): void => navigation.navigate('Issue');
  const takeCode = useCounterKeys({ openInvoice: onOpen, startSale });
  const issueButton = useCan('cashier') && (
    <Button compact kind="main" icon={Plus} label={words.destination.Issue} onPress={startSale} />
  );
  const periodIsEmpty = !narrowed && (offlineRows ?? list.query.data)?.length === 0;

  const controls = (
    <>
      <TodaysTakings />
      <Rule />
      <Stack padding="lg" gap="sm">
        <SearchField filter={filter} onFilter={onFilter} onCode={takeCode} />
        <Filters filter={filter} onFilter={onFilter} />
      </Stack>
      <Rule />
    </>
  );

  return (
    <Screen
      title={words.destination.Invoices}
      scroll={false}
      onRefresh={list.query.refetch}
      actions={!periodIsEmpty && issueButton}
    >
      <KeyCatcher />
      {saved && <Notice tone="warn" icon={CloudOff} text={t.offline(formatTime(saved.asOf))} />}
      <PagedList
        {...list}
        items={offlineRows}
        keyOf={({ id }) => id}
        renderItem={(invoice) => (
          <InvoiceRow
            invoice={invoice}
            selected={invoice.id === selected}
            stale={saved !== null}
            onOpen={onOpen}
          />
        )}
        header={!saved && controls}
        empty={
          periodIsEmpty ? (
            <Empty icon={ReceiptText} title={t.empty}>
              {issueButton}
            </Empty>
          ) : (
            <NoMatch filter={filter} onFilter={onFilter} />
          )
        }
      />
    </Screen>
  );
}

function NoMatch({ filter, onFilter }: FilterProps): ReactNode {
  const t = useTexts(listTexts);
  const cleared: Filter = Object.fromEntries(Object.keys(filter).map((name) => [name, undefined]));
  return (
    <Empty icon={SearchX} title={t.noMatch}>
      <Button label={t.clearFilters} onPress={() => onFilter(cleared)} />
    </Empty>
  );
}
