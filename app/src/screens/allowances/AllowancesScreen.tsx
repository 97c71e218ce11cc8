import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { AllowanceRow } from '../../components/AllowanceRow';
import { usePeriodOptions } from '../../components/period-options';
import { Screen } from '../../components/Screen';
import { useTexts, useWords } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { useAllowances } from '../../queries/allowances';
import { useCan, useHealth } from '../../queries/health';
import { Button, Empty, PagedList, Row, Rule, Segmented, Select, Split, useLayout } from '../../ui';
import { AllowanceDetail } from './AllowanceDetail';
import { AllOffers, WaitingOffers } from './OfferLists';
import { texts } from './texts';

export function AllowancesScreen({ route, navigation }: ScreenProps<'Allowances'>): ReactNode {
  const t = useTexts(texts);
  const words = useWords();
  const phone = useLayout() === 'phone';
  const periods = usePeriodOptions();
  const { period, selected, offers: showsOffers = false } = route.params ?? {};
  const query = useAllowances(period);
  const { buyerPages } = useHealth().features;
  const setShowsOffers = (shows: boolean): void =>
    navigation.setParams({ offers: shows || undefined });

  function open(id: string): void {
    if (phone) navigation.navigate('Allowance', { id });
    else navigation.setParams({ selected: id });
  }

  const outsideButton = useCan('admin') && (
    <Button
      kind="plain"
      label={t.onOutsideInvoice}
      onPress={() => navigation.navigate('OutsideRefund')}
    />
  );
  const header = (
    <>
      <Row wrap padding="lg" justify="space-between">
        {buyerPages && (
          <Segmented
            hideLabel
            label={t.show}
            options={[
              { value: false, label: t.given },
              { value: true, label: t.offered },
            ]}
            value={showsOffers}
            onChange={setShowsOffers}
          />
        )}
        {!showsOffers && (
          <Select
            filter
            label={t.period}
            options={[{ value: undefined, label: words.all }, ...periods]}
            value={period}
            onChange={(period) => navigation.setParams({ period })}
          />
        )}
        {!showsOffers && outsideButton}
      </Row>
      <Rule />
      {buyerPages && !showsOffers && !period && (
        <WaitingOffers onMore={() => setShowsOffers(true)} />
      )}
    </>
  );
  if (showsOffers) return <Split list={<AllOffers header={header} />} detail={null} />;

  const list = (
    <Screen title={words.destination.Allowances} scroll={false} onRefresh={query.refetch}>
      <PagedList
        query={query}
        header={header}
        keyOf={({ id }) => id}
        renderItem={(allowance) => (
          <AllowanceRow
            allowance={allowance}
            selected={!phone && allowance.id === selected}
            onPress={() => open(allowance.id)}
          />
        )}
        empty={
          <Empty icon={Undo} title={t.empty} text={t.emptyHint}>
            <Button label={t.findInvoice} onPress={() => navigation.popTo('Invoices')} />
          </Empty>
        }
      />
    </Screen>
  );
  const detail = selected ? (
    <AllowanceDetail pane key={selected} id={selected} />
  ) : (
    Boolean(query.data?.length) && <Empty icon={Undo} title={t.choose} />
  );
  return <Split list={list} detail={detail} />;
}
