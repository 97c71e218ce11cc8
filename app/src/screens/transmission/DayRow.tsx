import type { DayCounts, ReconciledDay } from '@einvoice/core/api/message';
import { summaryDueAt } from '@einvoice/core/transmission/message';
import { unanswered } from '@einvoice/core/transmission/reconciliation';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTexts } from '../../i18n';
import { useAppNavigation } from '../../navigation/routes';
import {
  Badge,
  Button,
  Figure,
  formatDateTime,
  formatNumber,
  Row,
  Stack,
  STATE_LOOKS,
  Text,
} from '../../ui';
import { reconciliationTexts } from './texts';

const COLUMNS = ['sent', 'accepted', 'failed'] as const;

const LOOKS = {
  matches: STATE_LOOKS.uploaded,
  differs: STATE_LOOKS.failed,
  awaiting: STATE_LOOKS.pending,
  missing: { icon: CircleAlert, tone: 'warn' },
} as const;

export function DayRow({ day }: { day: ReconciledDay }): ReactNode {
  const t = useTexts(reconciliationTexts);
  const { date, result, platform } = day;
  return (
    // Most days have nothing to tap, so the keyboard scrolls the list by its days.
    <Row role="group" aria-label={date} tabIndex={0} wrap padding="lg" align="flex-start">
      <Stack gap="xs" style={styles.half}>
        <Row wrap>
          <Figure bold>{date}</Figure>
          <Badge label={t.result[result]} {...LOOKS[result]} />
        </Row>
        <Advice day={day} />
      </Stack>
      <Stack role="table" gap="none" style={styles.half}>
        <Row role="row">
          <Stack role="cell" style={styles.name} />
          {COLUMNS.map((column) => (
            <Text
              key={column}
              role="columnheader"
              maxFontSizeMultiplier={1.2}
              size="caption"
              color="faded"
              style={styles.cell}
            >
              {t.count[column]}
            </Text>
          ))}
        </Row>
        <CountsRow name={t.ours} counts={day} ours={day} />
        {platform && <CountsRow name={t.platform} counts={platform} ours={day} />}
      </Stack>
    </Row>
  );
}

function Advice({ day }: { day: ReconciledDay }): ReactNode {
  const { date, result, sent, platform } = day;
  const t = useTexts(reconciliationTexts);
  const navigation = useAppNavigation();
  if (result === 'matches') return null;
  const surplus = platform ? platform.sent - sent : 0;
  const gap = t[surplus < 0 ? 'fewer' : 'more'](formatNumber(Math.abs(surplus)));
  const open = unanswered(day);
  const sameCount = open > 0 ? t.unanswered(formatNumber(open)) : t.differs;
  const advice = {
    awaiting: t.awaiting(formatDateTime(summaryDueAt(date))),
    missing: t.missing,
    differs: surplus === 0 ? sameCount : gap,
  };
  return (
    <Stack gap="sm">
      <Text size="caption" color="faded">
        {advice[result]}
      </Text>
      {platform && open > 0 && (
        <Row>
          <Button
            label={t.unconfirmed}
            onPress={() => navigation.navigate('Messages', { state: 'taken' })}
          />
        </Row>
      )}
    </Stack>
  );
}

interface CountsRowProps {
  name: string;
  counts: DayCounts;
  /** A figure that differs from these stands out. */
  ours: DayCounts;
}

function CountsRow({ name, counts, ours }: CountsRowProps): ReactNode {
  return (
    <Row role="row">
      <Text role="rowheader" color="faded" style={styles.name}>
        {name}
      </Text>
      {COLUMNS.map((column) => {
        const differs = counts[column] !== ours[column];
        return (
          <Figure
            key={column}
            role="cell"
            bold={differs}
            color={differs ? 'bad' : 'ink'}
            style={styles.cell}
          >
            {formatNumber(counts[column])}
          </Figure>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, flexShrink: 1, flexBasis: 300 },
  name: { flex: 3 },
  cell: { flex: 2, textAlign: 'right' },
});
