import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useCallback, type ReactNode } from 'react';
import { onDemand } from '../../components/on-demand';
import { useTexts } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { Empty, Split, useLayout } from '../../ui';
import type { FilterProps } from './filter';
import { InvoiceList } from './InvoiceList';
import { listTexts } from './list-texts';

const InvoiceDetail = onDemand(async () => (await import('./InvoiceDetail')).InvoiceDetail);

export function InvoicesScreen({ route, navigation }: ScreenProps<'Invoices'>): ReactNode {
  const t = useTexts(listTexts);
  const phone = useLayout() === 'phone';
  const { selected, ...filter } = route.params ?? {};

  const open = useCallback(
    (id: string) =>
      phone ? navigation.navigate('Invoice', { id }) : navigation.setParams({ selected: id }),
    [navigation, phone],
  );
  const setFilter = useCallback<FilterProps['onFilter']>(
    (change) => navigation.setParams(change),
    [navigation],
  );

  return (
    <Split
      list={
        <InvoiceList
          filter={filter}
          onFilter={setFilter}
          selected={phone ? undefined : selected}
          onOpen={open}
        />
      }
      detail={
        selected ? (
          <InvoiceDetail pane key={selected} id={selected} />
        ) : (
          <Empty icon={ReceiptText} title={t.noneSelected} text={t.noneSelectedHint} />
        )
      }
    />
  );
}
