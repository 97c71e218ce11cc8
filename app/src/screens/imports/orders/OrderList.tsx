import type { Import, ImportOrder, OrderState } from '@einvoice/core/api/import';
import { useCallback, useState, type ReactNode } from 'react';
import { useTexts, useWords } from '../../../i18n';
import { DESTINATION_ICONS } from '../../../navigation/icons';
import { useAppNavigation } from '../../../navigation/routes';
import { useImportOrders } from '../../../queries/imports';
import { Empty, optionsOf, PagedList, Rule, Segmented, Stack } from '../../../ui';
import { OrderDialog } from './OrderDialog';
import { OrderRow } from './OrderRow';
import { statesIn } from './states';
import { orderTexts } from './texts';

interface OrderListProps {
  found: Import;
  filter: OrderState | undefined;
  header: ReactNode;
}

export function OrderList({ found, filter, header }: OrderListProps): ReactNode {
  const t = useTexts(orderTexts);
  const words = useWords();
  const navigation = useAppNavigation();
  const states = statesIn(found);
  // Once the last ready order is issued, that filter gives way to the whole list.
  const state = states.find((each) => each === filter);
  const orders = useImportOrders(found, state);
  const [opened, setOpened] = useState<ImportOrder | null>(null);
  const open = useCallback(
    (order: ImportOrder) =>
      order.invoiceId ? navigation.navigate('Invoice', { id: order.invoiceId }) : setOpened(order),
    [navigation, setOpened],
  );

  const filters = states.length > 1 && (
    <>
      <Stack padding="lg">
        <Segmented
          hideLabel
          label={t.orders}
          options={[{ value: undefined, label: words.all }, ...optionsOf(states, t.states)]}
          value={state}
          onChange={(orders) => navigation.setParams({ orders })}
        />
      </Stack>
      <Rule />
    </>
  );
  return (
    <>
      <PagedList
        query={orders}
        header={
          <>
            {header}
            {filters}
          </>
        }
        keyOf={({ row }) => String(row)}
        renderItem={(order) => <OrderRow order={order} onOpen={open} />}
        empty={<Empty icon={DESTINATION_ICONS.Imports} title={t.none} />}
      />
      {opened && <OrderDialog order={opened} onClose={() => setOpened(null)} />}
    </>
  );
}
