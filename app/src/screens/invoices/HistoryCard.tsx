import type { StatusEvent } from '@einvoice/core/api/event';
import type { MessageState, MessageType } from '@einvoice/core/api/message';
import type { ReactNode } from 'react';
import { useCauseText } from '../../components/mail/cause';
import { useTexts, useWords } from '../../i18n';
import { Card, FieldNote, Figure, formatDateTime, formatMoney, Row, Stack, Text } from '../../ui';
import { historyTexts } from './history-texts';

export function HistoryCard({ events }: { events: StatusEvent[] }): ReactNode {
  const t = useTexts(historyTexts);
  const words = useWords();
  const causeText = useCauseText();
  const claims: Record<string, string> = t.claims;
  const steps: Record<string, Record<string, string>> = t.events;

  function describe({ subject, to, allowanceId, note }: StatusEvent): string {
    if (subject === 'prize' && to === 'addressed' && !note) return t.addressRemoved;
    if (subject === 'print' && allowanceId && to !== 'cancelled') return t.allowancePrinted;
    if (steps[subject]) return steps[subject][to] ?? to;
    return `${words.messageType[subject as MessageType]} → ${words.state[to as MessageState]}`;
  }

  /** A prize's note is its amount, after its claim if it has changed: `paid 200`. */
  function noteOf({ subject, to, note }: StatusEvent): (string | null | undefined)[] {
    if (subject === 'mail') return [note, causeText(note)];
    if (subject !== 'prize' || !note || !['won', 'changed'].includes(to)) return [note];
    return note
      .split(' ')
      .map((word) => (/^\d+$/.test(word) ? formatMoney(Number(word)) : (claims[word] ?? word)));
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
            <FieldNote hint={[event.by, ...noteOf(event)].filter(Boolean).join(' · ')} />
            <FieldNote hint={event.consent && t.consent(event.consent)} />
          </Stack>
        ))}
      </Stack>
    </Card>
  );
}
