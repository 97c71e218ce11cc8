import type { ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import { useTodaysTakings } from '../../queries/invoices';
import { Figure, formatMoney, ListRow, Row, Text } from '../../ui';
import { listTexts } from './list-texts';

export function TodaysTakings(): ReactNode {
  const t = useTexts(listTexts);
  const navigation = useAppNavigation();
  const { data } = useTodaysTakings();
  return (
    <ListRow chevron onPress={() => navigation.navigate('DayClose')}>
      <Row wrap justify="space-between">
        <Text bold>
          {t.today}
          {data && (
            <Text color="faded" style={{ fontWeight: '400' }}>{` · ${t.count(data.count)}`}</Text>
          )}
        </Text>
        <Figure size="title">{data ? formatMoney(data.totalAmount) : '—'}</Figure>
      </Row>
    </ListRow>
  );
}
