import ListFilter from 'lucide-react-native/icons/list-filter';
import type { ReactNode } from 'react';
import { useTexts, useWords } from '../../i18n';
import { Button, Icon, Row, space, Text, useColors } from '../../ui';
import { amountsLabel, daysLabel, type Filter } from './filter';
import { listTexts } from './list-texts';

/** Says what the list is narrowed to. It stays in view, since the chips scroll away. */
export function FilterBar({ asked, onClear }: { asked: Filter; onClear: () => void }): ReactNode {
  const t = useTexts(listTexts);
  const words = useWords();
  const colors = useColors();
  const { q, period, status, type, transmission } = asked;
  const parts = [
    q && t.quoted(q),
    asked.number,
    asked.orderId,
    asked.memberId && t.member(asked.memberId),
    daysLabel(asked) ?? (period && words.period(period)),
    amountsLabel(asked),
    asked.issuedBy,
    status && words.status[status],
    type && words.invoiceType[type],
    transmission && words.state[transmission],
    asked.awaitingPrint && t.awaitingPrint,
    asked.mailRefused && t.mailRefused,
  ];
  return (
    <Row padding="xs" style={{ paddingLeft: space.lg, backgroundColor: colors.warnWash }}>
      <Icon glyph={ListFilter} color="warn" size={16} />
      <Text role="status" size="caption" color="warn" bold numberOfLines={3} style={{ flex: 1 }}>
        {t.only(parts.filter(Boolean).join(' · '))}
      </Text>
      <Button kind="plain" label={t.clearFilters} onPress={onClear} />
    </Row>
  );
}
