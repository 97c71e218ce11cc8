import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { Screen } from '../../components/Screen';
import { useTexts } from '../../i18n';
import { useCan } from '../../queries/health';
import { Empty } from '../../ui';
import { texts } from './texts';

export function AdminOnly({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const t = useTexts(texts);
  if (useCan('admin')) return children;
  return (
    <Screen title={title}>
      <Empty icon={Lock} title={t.adminOnly} text={t.adminOnlyHint} />
    </Screen>
  );
}
