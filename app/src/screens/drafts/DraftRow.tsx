import type { DraftSummary } from '@einvoice/core/api/draft';
import type { ReactNode } from 'react';
import { useWords } from '../../i18n';
import { Figure, formatMoney, ListRow, Row, Text } from '../../ui';
import { useFailureText } from './failure';
import { Standing } from './Standing';

interface DraftRowProps {
  draft: DraftSummary;
  selected: boolean;
  onPress: () => void;
}

export function DraftRow({ draft, ...row }: DraftRowProps): ReactNode {
  const words = useWords();
  const failure = useFailureText(draft.failure);
  const { orderId, description, buyerTaxId, buyerName, buyerEmail, memberId } = draft;
  const named = [buyerTaxId, buyerName ?? buyerEmail ?? memberId].filter(Boolean).join(' ');
  const buyer = named || words.carrier[draft.carrierType];
  return (
    <ListRow {...row}>
      <Row justify="space-between" gap="md">
        <Text bold numberOfLines={1}>
          {orderId ?? description}
        </Text>
        <Figure bold style={{ flexShrink: 0 }}>
          {formatMoney(draft.totalAmount)}
        </Figure>
      </Row>
      <Text size="caption" color="faded" numberOfLines={1}>
        {orderId ? `${buyer} · ${description}` : buyer}
      </Text>
      <Standing draft={draft} />
      {failure && (
        <Text size="caption" color="bad">
          {failure}
        </Text>
      )}
    </ListRow>
  );
}
