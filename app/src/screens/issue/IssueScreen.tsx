import { useIsFocused } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Eye from 'lucide-react-native/icons/eye';
import { useEffect, useLayoutEffect, type ReactNode } from 'react';
import { isRefused } from '../../backend/errors';
import { LoadingScreen, Screen } from '../../components/Screen';
import { useTexts } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { useCan, useHealth } from '../../queries/health';
import { useInvoice } from '../../queries/invoices';
import { useLastSaleTime } from '../../queries/sales';
import { Empty, Loading, toast } from '../../ui';
import { dayToKeep } from './earlier-days';
import { isBlank } from './line-values';
import { useMenuAwaited } from './menu/steady-menu';
import { SaleEditor } from './SaleEditor';
import { texts } from './texts';
import { closeForm, NEW_SALE, startReissue, useTill, useTillStore } from './till';

export function IssueScreen(props: ScreenProps<'Issue'>): ReactNode {
  const t = useTexts(texts);
  const canIssue = useCan('cashier');
  const isRetired = useHealth().sellerRetired;
  const reissue = useUnfinishedReissue(props);
  const formKey = useTill((till) => till.formKey);
  const menuAwaited = useMenuAwaited();

  // A covered form would go on holding a sale that has since been issued. The till keeps its values.
  if (!useIsFocused()) return null;
  if (!canIssue || isRetired) {
    return (
      <Screen title={t.title}>
        {isRetired ? (
          <Empty icon={Ban} title={t.retired} text={t.retiredHint} />
        ) : (
          <Empty icon={Eye} title={t.readOnly} text={t.readOnlyHint} />
        )}
      </Screen>
    );
  }
  if (menuAwaited) {
    return (
      <Screen title={t.title}>
        <Loading />
      </Screen>
    );
  }
  return reissue ? <Reissue key={reissue} id={reissue} /> : <SaleEditor key={formKey} />;
}

/** The address starts a reissue, and then follows the till, so that a reload finds it again. */
function useUnfinishedReissue({ route, navigation }: ScreenProps<'Issue'>): string | undefined {
  const till = useTillStore();
  const from = route.params?.from;
  const unfinished = useTill(({ reissues }) => reissues.at(-1));

  useLayoutEffect(() => {
    if (!from) return;
    // A barcode that came too late for this invoice has started a sale. The next customer would get it.
    if (till.getState().forms[NEW_SALE]?.items.every(isBlank)) closeForm(till, NEW_SALE);
    startReissue(till, from);
  }, [till, from]);
  useLayoutEffect(() => {
    const latest = till.getState().reissues.at(-1);
    if (latest !== from) navigation.setParams({ from: latest });
  }, [navigation, till, from, unfinished]);
  return unfinished;
}

function Reissue({ id }: { id: string }): ReactNode {
  const t = useTexts(texts);
  const till = useTillStore();
  const query = useInvoice(id);
  const lastSale = useLastSaleTime();
  const { serverTime } = useHealth();
  // A mistyped address must not stand before every new sale.
  const unknown = isRefused(query.error, 'not_found');
  useEffect(() => {
    if (!unknown) return;
    toast(t.noSuchInvoice);
    closeForm(till, id);
  }, [unknown, till, id, t]);

  if (!query.data) return <LoadingScreen title={t.title} query={query} />;
  if (!lastSale.isFetched) return <LoadingScreen title={t.title} query={lastSale} />;
  const day = dayToKeep(query.data, serverTime, lastSale.data ?? null);
  return <SaleEditor original={query.data} day={day} />;
}
