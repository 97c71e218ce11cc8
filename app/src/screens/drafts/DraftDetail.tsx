import type { Draft } from '@einvoice/core/api/draft';
import type { ReactNode } from 'react';
import { SaleContent } from '../../components/sales/SaleContent';
import { Screen } from '../../components/Screen';
import { useTexts } from '../../i18n';
import type { ScreenProps } from '../../navigation/routes';
import { useDraft } from '../../queries/drafts';
import { useCan } from '../../queries/health';
import { Card, Fact, formatDateTime, Loaded, Notice, Rule } from '../../ui';
import { DraftChanges } from './DraftChanges';
import { useCaution } from './failure';
import { InvoiceButton } from './InvoiceButton';
import { Standing } from './Standing';
import { texts } from './texts';

export function DraftScreen({ route: { params } }: ScreenProps<'Draft'>): ReactNode {
  return <DraftDetail key={params.id} id={params.id} />;
}

/** `pane` puts it beside the list. */
export function DraftDetail({ id, pane }: { id: string; pane?: boolean }): ReactNode {
  const t = useTexts(texts);
  const query = useDraft(id);
  const { data } = query;
  const mayChange = useCan('cashier') && data?.state === 'held';
  return (
    <Screen
      title={t.title}
      width="narrow"
      pane={pane}
      onRefresh={query.refetch}
      footer={data && (mayChange || data.invoiceId) && <InvoiceButton draft={data} />}
    >
      <Loaded query={query}>
        {(draft) => (
          <>
            <Cautions draft={draft} />
            <Card>
              <Standing draft={draft} />
              <Rule />
              <SaleContent sale={draft}>
                <Fact figure label={t.heldAt} value={formatDateTime(draft.createdAt)} />
                <Fact label={t.heldBy} value={draft.createdBy} />
              </SaleContent>
            </Card>
            {mayChange && <DraftChanges draft={draft} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function Cautions({ draft }: { draft: Draft }): ReactNode {
  const t = useTexts(texts);
  const caution = useCaution(draft);
  if (!caution) return null;
  if (!draft.failure) return <Notice tone="warn" text={caution} />;
  // A restore takes its time away, so it is not tried again.
  if (!draft.issueAt) return <Notice tone="bad" text={caution} />;
  return <Notice tone="bad" title={t.failedTitle} text={`${caution}\n${t.keepsTrying}`} />;
}
