import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { useTexts } from '../../i18n';
import { useReconciledDays } from '../../queries/messages';
import { Empty, PagedList } from '../../ui';
import { DayRow } from './DayRow';
import { reconciliationTexts } from './texts';

export function ReconciliationScreen(): ReactNode {
  const t = useTexts(reconciliationTexts);
  const query = useReconciledDays();
  return (
    <Screen title={t.title} scroll={false} onRefresh={query.refetch}>
      <PagedList
        query={query}
        keyOf={({ date }) => date}
        renderItem={(day) => <DayRow day={day} />}
        empty={<Empty icon={ListChecks} title={t.empty} text={t.emptyHint} />}
      />
    </Screen>
  );
}
