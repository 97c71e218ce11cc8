import type { ImportSummary } from '@einvoice/core/api/import';
import type { ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { Figure, formatDateTime, formatMoney, formatNumber, ListRow, Row, Text } from '../../ui';
import { ImportBadge } from './ImportBadge';
import { countIn, needsLook, statesIn } from './orders/states';
import { orderTexts } from './orders/texts';
import { texts } from './texts';

interface ImportRowProps {
  found: ImportSummary;
  onPress: () => void;
}

export function ImportRow({ found, onPress }: ImportRowProps): ReactNode {
  const t = useTexts(texts);
  const { states } = useTexts(orderTexts);
  return (
    <ListRow onPress={onPress}>
      <Row justify="space-between" align="flex-start">
        <Text bold numberOfLines={2}>
          {found.name ?? t.unnamed}
        </Text>
        {found.totalAmount > 0 && (
          <Figure bold style={{ flexShrink: 0 }}>
            {formatMoney(found.totalAmount)}
          </Figure>
        )}
      </Row>
      <Figure size="caption" color="faded">
        {formatDateTime(found.createdAt)} · {found.createdBy}
      </Figure>
      <Row wrap>
        <ImportBadge found={found} />
        {statesIn(found).map((state) => (
          <Text key={state} size="caption" color={needsLook(state) ? 'bad' : 'faded'}>
            {states[state]} {formatNumber(countIn(found, state))}
          </Text>
        ))}
      </Row>
    </ListRow>
  );
}
