import type { ReactNode } from 'react';
import { ForbiddenScreen } from '../../../components/form/FormScreen';
import { LoadingScreen } from '../../../components/Screen';
import { useTexts } from '../../../i18n';
import type { ScreenProps } from '../../../navigation/routes';
import { useDraft, useDraftWrites } from '../../../queries/drafts';
import { useCan, useHealth } from '../../../queries/health';
import { useLastRead } from '../../../queries/last-read';
import { formatDateTime } from '../../../ui';
import { draftRequestOf } from '../values';
import { RevisionEditor } from './RevisionEditor';
import { revisionTexts } from './texts';

export function EditDraftScreen({ route }: ScreenProps<'EditDraft'>): ReactNode {
  const t = useTexts(revisionTexts).draft;
  const { serverTime } = useHealth();
  const { id } = route.params;
  const query = useDraft(id);
  const draft = useLastRead(id, query.data);
  const { change } = useDraftWrites(id);

  if (!useCan('cashier')) return <ForbiddenScreen title={t.title} />;
  if (!draft) return <LoadingScreen title={t.title} query={query} />;
  const { state, issueAt, invoiceNumber } = draft;
  const when =
    issueAt && (issueAt > serverTime ? t.issuedAt(formatDateTime(issueAt)) : t.issuedAtOnce);
  return (
    <RevisionEditor
      key={id}
      needsReason={false}
      current={draft}
      title={t.title}
      explanation={t.explanation}
      obstacle={state === 'dropped' ? t.dropped : invoiceNumber && t.issued(invoiceNumber)}
      confirmLabel={t.confirm}
      consequence={when ?? t.staysHeld}
      save={({ request }) => change(draftRequestOf(request, issueAt))}
      savedText={t.saved}
    />
  );
}
