import type { StatusEvent } from '@einvoice/core/api/event';
import type { MessageState, MessageType } from '@einvoice/core/api/message';
import type { ReactNode } from 'react';
import { useTexts, useWords } from '../../i18n';
import { Card, FieldNote, Figure, formatDateTime, Row, Stack, Text } from '../../ui';
import { historyTexts } from './history-texts';

export function HistoryCard({ events }: { events: StatusEvent[] }): ReactNode {
  const t = useTexts(historyTexts);
  const words = useWords();
  const steps: Record<string, Record<string, string>> = t.events;

  function describe({ subject, to, allowanceId }: StatusEvent): string {
    if (subject === 'print' && allowanceId && to !== 'cancelled') return t.allowancePrinted;
    if (steps[subject]) return steps[subject][to] ?? to;
    return `${words.messageType[subject as MessageType]} → ${words.state[to as MessageState]}`;
  }

  return (
    <Card title={t.title}>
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
            <FieldNote hint={event.consent && t.consent(event.consent)} />
          </Stack>
        ))}
      </Stack>
    </Card>
  );
}
