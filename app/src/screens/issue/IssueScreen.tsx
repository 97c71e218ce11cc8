import Eye from 'lucide-react-native/icons/eye';
import type { ReactNode } from 'react';
import { useTexts } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { useCan, useInvoice } from '../../state';
import { Empty, LoadingScreen, Screen } from '../../ui';
import { SaleEditor } from './SaleEditor';
import { texts } from './texts';

export function IssueScreen({ route }: ScreenProps<'Issue'>): ReactNode {
  const t = useTexts(texts);
  const from = route.params?.from;
  if (useCan('cashier')) return from ? <Reissue key={from} id={from} /> : <SaleEditor />;
  return (
    <Screen title={t.title}>
      <Empty icon={Eye} title={t.readOnly} text={t.readOnlyHint} />
    </Screen>
  );
}

function Reissue({ id }: { id: string }): ReactNode {
  const t = useTexts(texts);
  const query = useInvoice(id);
  if (query.data) return <SaleEditor original={query.data} />;
  return <LoadingScreen title={t.title} query={query} />;
}
