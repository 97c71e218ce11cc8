import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { Field, IconButton } from '../../ui';
import { readTypedDay } from './calendar';
import { DayDialog } from './DayDialog';
import { dayTexts } from './texts';

interface DayFieldProps {
  label: string;
  /** As typed. `readTypedDay` makes a day of it. */
  value: string;
  onChangeText: (typed: string) => void;
  error?: string;
  /** For a day from today on. */
  ahead?: boolean;
}

/** A day that is typed, or chosen in a calendar. */
export function DayField({ ahead, ...field }: DayFieldProps): ReactNode {
  const t = useTexts(dayTexts);
  const [open, setOpen] = useState(false);
  const { label, value, onChangeText } = field;
  const date = readTypedDay(value) ?? undefined;
  return (
    <>
      <Field
        {...field}
        keypad="digits"
        placeholder="YYYYMMDD"
        onBlur={() => date && date !== value && onChangeText(date)}
        trailing={
          <IconButton
            label={t.calendarFor(label)}
            icon={CalendarDays}
            onPress={() => setOpen(true)}
          />
        }
      />
      {open && (
        <DayDialog
          title={label}
          ahead={ahead}
          value={date}
          onChoose={onChangeText}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
