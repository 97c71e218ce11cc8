import { correctObstacle } from '@einvoice/core/invoices/voiding';
import type { ReactNode } from 'react';
import { ForbiddenScreen } from '../../../components/form/FormScreen';
import { LoadingScreen } from '../../../components/Screen';
import { useTexts } from '../../../i18n';
import { useObstacleTexts } from '../../../i18n/errors';
import type { ScreenProps } from '../../../navigation/routes';
import { useCorrectContent } from '../../../queries/corrections';
import { useCan, useHealth } from '../../../queries/health';
import { useInvoice } from '../../../queries/invoices';
import { useLastRead } from '../../../queries/last-read';
import { RevisionEditor } from './RevisionEditor';
import { revisionTexts } from './texts';

export function CorrectScreen({ route }: ScreenProps<'Correct'>): ReactNode {
  const t = useTexts(revisionTexts).correction;
  const obstacles = useObstacleTexts();
  const { serverTime } = useHealth();
  const { id } = route.params;
  const query = useInvoice(id);
  const invoice = useLastRead(id, query.data);
  const correct = useCorrectContent(id);

  if (!useCan('admin')) return <ForbiddenScreen title={t.name} />;
  if (!invoice) return <LoadingScreen title={t.name} query={query} />;
  const obstacle = correctObstacle(invoice, serverTime);
  const isUnderWay = obstacle === 'not_uploaded' && invoice.version > 1;
  return (
    <RevisionEditor
      key={id}
      needsReason
      current={invoice}
      title={t.title(invoice.number)}
      explanation={t.explanation(invoice.number)}
      obstacle={isUnderWay ? t.underWay : obstacle && obstacles[obstacle]}
      confirmLabel={t.confirm}
      consequence={t.consequence(invoice.status === 'voided')}
      save={({ request, reason }, key) => correct({ reason, corrected: request }, key)}
      savedText={t.saved}
    />
  );
}
