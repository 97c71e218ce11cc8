import type { DraftSummary } from '@einvoice/core/api/draft';
import type { ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { Badge, Figure, formatDateTime, Row, STATE_LOOKS } from '../../ui';
import { texts } from './texts';

const LOOKS = { held: STATE_LOOKS.pending, issued: {}, dropped: STATE_LOOKS.abandoned };

/** A draft's state, with when it is due, or what became of it. */
export function Standing({ draft }: { draft: DraftSummary }): ReactNode {
  const t = useTexts(texts);
  const { state, failure, issueAt, closedAt, invoiceNumber } = draft;
  const due = issueAt ? t.dueAt(formatDateTime(issueAt)) : t.noTime;
  return (
    <Row wrap>
      {failure ? (
        <Badge label={t.failed} {...STATE_LOOKS.failed} />
      ) : (
        <Badge label={t.states[state]} {...LOOKS[state]} />
      )}
      <Figure size="caption" color="faded">
        {closedAt ? (invoiceNumber ?? formatDateTime(closedAt)) : due}
      </Figure>
    </Row>
  );
}
