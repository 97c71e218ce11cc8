import { addDays } from '@einvoice/core/time';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { useToday } from '../../queries/health';
import { Chip, IconButton, Row, useColors } from '../../ui';
import { weekdayOf } from './calendar';
import { DayDialog } from './DayDialog';
import { dayTexts } from './texts';

interface DayPickerProps {
  value: string;
  onChange: (date: string) => void;
}

/** The bar over one day's figures. It steps a day at a time or opens a calendar, up to today. */
export function DayPicker({ value, onChange }: DayPickerProps): ReactNode {
  const t = useTexts(dayTexts);
  const colors = useColors();
  const today = useToday();
  const [open, setOpen] = useState(false);
  const name = t.named(value, value === today ? t.today : t.weekdays[weekdayOf(value)]);
  return (
    <Row padding="sm" justify="space-between" style={{ backgroundColor: colors.paper }}>
      <IconButton
        repeatable
        label={t.previousDay}
        icon={ChevronLeft}
        onPress={() => onChange(addDays(value, -1))}
      />
      <Chip
        label={name}
        aria-label={`${t.day}: ${name}`}
        icon={ChevronDown}
        onPress={() => setOpen(true)}
      />
      <IconButton
        repeatable
        label={t.nextDay}
        icon={ChevronRight}
        disabled={value >= today}
        onPress={() => onChange(addDays(value, 1))}
      />
      {open && (
        <DayDialog title={t.day} value={value} onChoose={onChange} onClose={() => setOpen(false)} />
      )}
    </Row>
  );
}
