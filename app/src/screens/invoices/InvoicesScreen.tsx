import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { lazy, Suspense, useCallback, type ReactNode } from 'react';
import { useTexts } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { Empty, Loading, Split, useLayout } from '../../ui';
import { InvoiceList } from './InvoiceList';
import { listTexts } from './list-texts';

const InvoiceDetail = lazy(async () => ({
  default: (await import('./InvoiceDetail')).InvoiceDetail,
}));

export function InvoicesScreen({ route, navigation }: ScreenProps<'Invoices'>): ReactNode {
  const t = useTexts(listTexts);
  const phone = useLayout() === 'phone';
  const { selected, ...filter } = route.params ?? {};

  const open = useCallback(
    (id: string) =>
      phone ? navigation.navigate('Invoice', { id }) : navigation.setParams({ selected: id }),
    [navigation, phone],
  );

  return (
    <Split
      list={
        <InvoiceList
          filter={filter}
          onFilter={navigation.setParams}
          selected={phone ? undefined : selected}
          onOpen={open}
        />
      }
      detail={
        selected ? (
          <Suspense fallback={<Loading />}>
            <InvoiceDetail pane key={selected} id={selected} />
          </Suspense>
        ) : (
          <Empty icon={ReceiptText} title={t.noneSelected} text={t.noneSelectedHint} />
        )
      }
    />
  );
}
