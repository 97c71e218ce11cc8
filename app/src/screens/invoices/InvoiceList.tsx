import type { InvoiceSummary } from '@einvoice/core/api/invoice';
import { taiwanDate } from '@einvoice/core/time';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useState, type ReactNode } from 'react';
import { onDemand } from '../../components/on-demand';
import { Screen } from '../../components/Screen';
import { useTexts, useWords } from '../../i18n';
import { KeyCatcher } from '../../keyboard/relays';
import { useAppNavigation } from '../../navigation/routes';
import { useCan, useHealth } from '../../queries/health';
import { useInvoiceList } from '../../queries/invoice-list';
import { useSavedPage } from '../../queries/saved-page';
import { Button, Empty, formatTime, Notice, PagedList, Rule, Stack } from '../../ui';
import { useCounterKeys } from './counter-keys';
import {
  ALL_PERIODS,
  cleared,
  inPeriod,
  isNarrowed,
  mayBeElsewhere,
  queryOf,
  type FilterProps,
} from './filter';
import { FilterBar } from './FilterBar';
import { Filters } from './Filters';
import { InvoiceRow } from './InvoiceRow';
import { listTexts } from './list-texts';
import { SearchField } from './SearchField';
import { TodaysTakings } from './TodaysTakings';

const PrintWaiting = onDemand(
  async () => (await import('../../components/prints/PrintWaiting')).PrintWaiting,
  null,
);

interface InvoiceListProps extends FilterProps {
  selected: string | undefined;
  onOpen: (id: string) => void;
}

/** Makes the controls here, so that they are not drawn again each time that the rows change. */
export function InvoiceList(props: InvoiceListProps): ReactNode {
  const { filter, onFilter, onOpen } = props;
  const words = useWords();
  const navigation = useAppNavigation();
  const startSale = (): void => navigation.navigate('Issue');
  const takeCode = useCounterKeys({ openInvoice: onOpen, startSale });
  const issueButton = useCan('cashier') && (
    <Button compact kind="main" icon={Plus} label={words.destination.Issue} onPress={startSale} />
  );
  // A new search field also drops what has been typed and is not in the filter yet.
  const [timesCleared, setTimesCleared] = useState(0);
  function clear(): void {
    onFilter(cleared(filter));
    setTimesCleared(timesCleared + 1);
  }
  const controls = (
    <>
      <TodaysTakings />
      <Rule />
      <Stack padding="lg" gap="sm">
        <SearchField key={timesCleared} filter={filter} onFilter={onFilter} onCode={takeCode} />
        <Filters filter={filter} onFilter={onFilter} />
        {filter.awaitingPrint && <PrintWaiting of="invoices" />}
      </Stack>
      <Rule />
    </>
  );
  return <LiveInvoices {...props} controls={controls} issueButton={issueButton} onClear={clear} />;
}

function LiveInvoices({
  filter,
  onFilter,
  selected,
  onOpen,
  controls,
  issueButton,
  onClear,
}: InvoiceListProps & {
  controls: ReactNode;
  issueButton: ReactNode;
  onClear: () => void;
}): ReactNode {
  const t = useTexts(listTexts);
  const words = useWords();
  const { currentPeriod, setupOffered } = useHealth();
  const asked = queryOf(filter, currentPeriod);
  const narrowed = isNarrowed(filter);
  const usual = !narrowed && asked.period === currentPeriod;
  const list = useInvoiceList(asked);
  const saved = useSavedPage(usual ? list : null);
  const periodIsEmpty = !narrowed && (saved?.items ?? list.query.data)?.length === 0;
  const stale = saved !== null;
  const renderItem = useCallback(
    (invoice: InvoiceSummary) => (
      <InvoiceRow
        invoice={invoice}
        selected={invoice.id === selected}
        stale={stale}
        onOpen={onOpen}
      />
    ),
    [selected, stale, onOpen],
  );

  return (
    <Screen
      title={words.destination.Invoices}
      scroll={false}
      onRefresh={list.query.refetch}
      actions={!periodIsEmpty && issueButton}
    >
      <KeyCatcher />
      {saved && (
        <Notice
          tone="warn"
          icon={CloudOff}
          title={t[saved.cause](formatTime(saved.asOf))}
          text={t.readOn(taiwanDate(saved.asOf))}
        />
      )}
      <PagedList
        query={list.query}
        onFirstVisibleItemChanged={list.onFirstVisibleItemChanged}
        items={saved?.items}
        keyOf={({ id }) => id}
        renderItem={renderItem}
        header={saved?.cause !== 'offline' && controls}
        empty={
          periodIsEmpty ? (
            <Empty icon={ReceiptText} title={t.empty}>
              {issueButton}
              {setupOffered && <SetupButton kind="outline" />}
            </Empty>
          ) : (
            <NoMatch filter={asked} onFilter={onFilter} />
          )
        }
      />
      {!usual && !saved && <FilterBar asked={asked} onClear={onClear} />}
      {setupOffered && usual && !saved && Boolean(list.query.data?.length) && (
        <SetupButton kind="plain" />
      )}
    </Screen>
  );
}

function SetupButton({ kind }: { kind: 'outline' | 'plain' }): ReactNode {
  const t = useTexts(listTexts);
  const navigation = useAppNavigation();
  const open = (): void => navigation.navigate('Setup');
  return <Button kind={kind} icon={ListChecks} label={t.finishSetup} onPress={open} />;
}

function NoMatch({ filter, onFilter }: FilterProps): ReactNode {
  const t = useTexts(listTexts);
  return (
    <Empty icon={SearchX} title={t.noMatch} text={filter.q ? t.searchFinds : undefined}>
      {mayBeElsewhere(filter) && (
        <Button label={t.searchAllPeriods} onPress={() => onFilter(inPeriod(ALL_PERIODS))} />
      )}
    </Empty>
  );
}
