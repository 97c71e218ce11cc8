import type { DailySales } from '@einvoice/core/api/period';
import { periodEnd, periodStart } from '@einvoice/core/period';
import { addDays, DAY, taiwanDate } from '@einvoice/core/time';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useTexts } from '../../i18n';
import { Figure, formatMoney, formatNumber, Row, Stack, Text, useColors } from '../../ui';
import { texts } from './texts';

/** Every day of the period, also those without a sale. */
function calendar(period: string, sales: DailySales[]): DailySales[] {
  const start = periodStart(period);
  const length = (periodEnd(period).getTime() - start.getTime()) / DAY;
  return Array.from({ length }, (_, index) => {
    const date = addDays(taiwanDate(start), index);
    return sales.find((day) => day.date === date) ?? { date, count: 0, totalAmount: 0 };
  });
}

/** Needs at least one day of sales. Touching a bar reads it out above the chart. */
export function SalesChart({ period, sales }: { period: string; sales: DailySales[] }): ReactNode {
  const t = useTexts(texts);
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const [touchedAt, setTouchedAt] = useState(-1);
  const days = calendar(period, sales);
  const touched = days[touchedAt];
  const best = sales.reduce((a, b) => (b.totalAmount > a.totalAmount ? b : a));

  const describe = ({ date, count, totalAmount }: DailySales): string =>
    [date.slice(5), formatMoney(totalAmount), t.invoiceCount(formatNumber(count))].join(' · ');
  const touch = ({ nativeEvent }: GestureResponderEvent): void =>
    setTouchedAt(Math.floor((nativeEvent.locationX / width) * days.length));

  return (
    <Stack gap="xs">
      <Text size="caption" color="faded">
        {touched ? describe(touched) : `${t.bestDay} ${describe(best)}`}
      </Text>
      <View
        accessible
        role="img"
        aria-label={t.chart(describe(best))}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={touch}
        onResponderMove={touch}
        style={[styles.plot, { borderColor: colors.outline }]}
      >
        {days.map((day) => (
          <View
            key={day.date}
            style={[
              styles.bar,
              day.count > 0 && {
                minHeight: 2,
                height: `${(day.totalAmount / best.totalAmount) * 100}%`,
              },
              { backgroundColor: touched && day !== touched ? colors.outline : colors.ink },
            ]}
          />
        ))}
      </View>
      <Row aria-hidden justify="space-between">
        {days
          .filter(({ date }, index) => date.endsWith('-01') || index === days.length - 1)
          .map(({ date }) => (
            <Figure key={date} size="caption" color="faded">
              {date.slice(5)}
            </Figure>
          ))}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  plot: { flexDirection: 'row', alignItems: 'flex-end', gap: 2, height: 140, borderBottomWidth: 1 },
  // So that a touch's position is measured from the plot's edge, not from the bar's.
  bar: { flex: 1, pointerEvents: 'none' },
});
