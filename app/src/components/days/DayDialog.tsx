import { addDays, isDate } from '@einvoice/core/time';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTexts, useWords } from '../../i18n';
import { useToday } from '../../queries/health';
import {
  Button,
  Dialog,
  Figure,
  IconButton,
  Row,
  sizes,
  space,
  Stack,
  Tappable,
  Text,
  useColors,
} from '../../ui';
import { dayOfMonth, monthAfter, monthBefore, monthOf, weeksOf } from './calendar';
import { dayTexts } from './texts';

interface DayChoice {
  value: string | undefined;
  onChoose: (date: string) => void;
  /** Offers the days from today on, in place of those up to today. */
  ahead?: boolean;
}

interface DayDialogProps extends DayChoice {
  title: string;
  /** Offers "All", for a filter. */
  onClear?: () => void;
  onClose: () => void;
}

/** A calendar. Choosing a day closes it. */
export function DayDialog({
  title,
  value,
  onChoose,
  ahead,
  onClear,
  onClose,
}: DayDialogProps): ReactNode {
  const t = useTexts(dayTexts);
  const words = useWords();
  const today = useToday();
  const [month, setMonth] = useState(monthOf(value && isDate(value) ? value : today));

  function choose(date: string): void {
    onClose();
    onChoose(date);
  }

  const actions = (
    <>
      {onClear && <Button grow label={words.all} onPress={onClear} />}
      {!ahead && <Button grow label={t.yesterday} onPress={() => choose(addDays(today, -1))} />}
      <Button grow label={t.today} onPress={() => choose(today)} />
      {ahead && <Button grow label={t.tomorrow} onPress={() => choose(addDays(today, 1))} />}
    </>
  );
  return (
    <Dialog title={title} onClose={onClose} closeOnBackdrop actions={actions}>
      <Row justify="space-between">
        <IconButton
          repeatable
          label={t.previousMonth}
          icon={ChevronLeft}
          disabled={ahead && month <= monthOf(today)}
          onPress={() => setMonth(monthBefore)}
        />
        <Text bold aria-live="polite">
          {t.month(month)}
        </Text>
        <IconButton
          repeatable
          label={t.nextMonth}
          icon={ChevronRight}
          disabled={!ahead && month >= monthOf(today)}
          onPress={() => setMonth(monthAfter)}
        />
      </Row>
      <Month month={month} ahead={ahead} value={value} onChoose={choose} />
    </Dialog>
  );
}

function Month({ month, value, onChoose, ahead }: DayChoice & { month: string }): ReactNode {
  const t = useTexts(dayTexts);
  const colors = useColors();
  const today = useToday();

  const day = (date: string): ReactNode => (
    <Tappable
      key={date}
      aria-label={t.inFull(t.month(month), dayOfMonth(date))}
      aria-pressed={date === value}
      disabled={ahead ? date < today : date > today}
      fill={date === value ? 'ink' : undefined}
      style={[styles.cell, date === today && { borderColor: colors.outline }]}
      onPress={() => onChoose(date)}
    >
      <Figure align="center" color={date === value ? 'paper' : 'ink'} maxFontSizeMultiplier={1.5}>
        {dayOfMonth(date)}
      </Figure>
    </Tappable>
  );

  return (
    <Stack gap="none">
      <Row gap="none" aria-hidden style={{ marginBottom: space.xs }}>
        {t.weekdays.map((name) => (
          <Text
            key={name}
            size="caption"
            color="faded"
            align="center"
            maxFontSizeMultiplier={1.2}
            style={{ flex: 1 }}
          >
            {name}
          </Text>
        ))}
      </Row>
      {weeksOf(month).map((dates, week) => (
        <Row key={week} gap="none">
          {dates.map((date, weekday) =>
            date ? day(date) : <View key={weekday} style={styles.cell} />,
          )}
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.target,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: sizes.corner,
  },
});
