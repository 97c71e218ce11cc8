import type { StatusEvent } from '@einvoice/core/api/event';
import type { MessageState } from '@einvoice/core/api/message';
import type { ReactNode } from 'react';
import { useTexts, useWords } from '../../i18n';
import { Card, FieldNote, Figure, formatDateTime, Row, Stack, Text } from '../../ui';
import { detailTexts } from './detail-texts';

export function HistoryCard({ events }: { events: StatusEvent[] }): ReactNode {
  const t = useTexts(detailTexts);
  const words = useWords();

  function describe({ subject, to, allowanceId }: StatusEvent): string {
    if (subject === 'print' && allowanceId && to !== 'cancelled') return t.allowancePrinted;
    if (subject === 'invoice' || subject === 'allowance' || subject === 'print') {
      const steps: Record<string, string> = t.events[subject];
      return steps[to] ?? to;
    }
    return `${words.messageType[subject]} → ${words.state[to as MessageState]}`;
  }

  return (
    <Card title={t.history}>
      <Stack role="list">
        {events.map((event, index) => (
          <Stack key={index} role="listitem" gap="none">
            <Row wrap justify="space-between" style={{ rowGap: 0 }}>
              <Text>{describe(event)}</Text>
              <Figure size="caption" color="faded">
                {formatDateTime(event.at)}
              </Figure>
            </Row>
            <FieldNote hint={[event.by, event.note].filter(Boolean).join(' · ')} />
          </Stack>
        ))}
      </Stack>
    </Card>
  );
}
