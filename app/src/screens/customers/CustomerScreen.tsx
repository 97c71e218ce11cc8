import type { Customer } from '@einvoice/core/api/customer';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactNode } from 'react';
import { LoadingScreen, Screen } from '../../components/Screen';
import { useTexts } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { useCustomer } from '../../queries/customers';
import { useLastRead } from '../../queries/last-read';
import { Empty } from '../../ui';
import { CustomerForm } from './CustomerForm';
import { texts } from './texts';

export const AddCustomerScreen = (): ReactNode => <CustomerForm />;

export function CustomerScreen({ route }: ScreenProps<'Customer'>): ReactNode {
  const t = useTexts(texts);
  const { taxId } = route.params;
  const query = useCustomer(taxId);
  const found = useLastRead(taxId, query.data);
  if (found === undefined) return <LoadingScreen title={t.edit} query={query} />;
  return <Editor key={taxId} found={found} />;
}

function Editor({ found }: { found: Customer | null }): ReactNode {
  const t = useTexts(texts);
  // The form stays as it is when the customer is read again.
  const [customer] = useState(found);
  if (customer) return <CustomerForm customer={customer} />;
  return (
    <Screen title={t.edit}>
      <Empty icon={SearchX} title={t.gone} />
    </Screen>
  );
}
