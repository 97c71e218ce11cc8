import { MAX_HOLD_DAYS } from '@einvoice/core/drafts/draft';
import { addDays, taiwanDate } from '@einvoice/core/time';
import { useState, type ReactNode } from 'react';
import { fieldErrors } from '../../backend/errors';
import { useTexts } from '../../i18n';
import { useHealth } from '../../queries/health';
import { Field, FieldNote, formatTime, Segmented } from '../../ui';
import { ConfirmDialog, type ConfirmDialogProps } from '../../ui/ConfirmDialog';
import { readTypedDay, readTypedTime } from '../days/calendar';
import { DayField } from '../days/DayField';
import { scheduleTexts } from './texts';

interface ScheduleDialogProps extends Omit<ConfirmDialogProps, 'onConfirm'> {
  issueAt?: string | null;
  onConfirm: (issueAt: string | null) => void;
}

/** Asks when a draft is to be issued. */
export function ScheduleDialog({
  issueAt,
  onConfirm,
  error,
  children,
  ...dialog
}: ScheduleDialogProps): ReactNode {
  const t = useTexts(scheduleTexts);
  const { serverTime } = useHealth();
  const [isTimed, setTimed] = useState(Boolean(issueAt));
  const [typedDay, setDay] = useState(
    issueAt ? taiwanDate(issueAt) : addDays(taiwanDate(serverTime), 1),
  );
  const [typedTime, setTime] = useState(issueAt ? formatTime(issueAt) : '09:00');
  const [tried, setTried] = useState(false);
  const day = readTypedDay(typedDay);
  const time = readTypedTime(typedTime);
  const chosen = day && time && `${day}T${time}:00+08:00`;
  // The server would issue it at once, which nobody who types a time means.
  const hasPassed = chosen && new Date(chosen) <= new Date(serverTime);
  const isTooFar = fieldErrors(error).some(({ field }) => field === 'issueAt');
  const dayFault =
    (!day && t.notADay) || (hasPassed && t.passed) || (isTooFar && t.tooFar(MAX_HOLD_DAYS));

  function confirm(): void {
    setTried(true);
    if (!isTimed) onConfirm(null);
    else if (chosen && !hasPassed) onConfirm(chosen);
  }

  return (
    <ConfirmDialog {...dialog} error={isTooFar ? null : error} onConfirm={confirm}>
      {children}
      <Segmented
        label={t.when}
        options={[
          { value: false, label: t.byHand },
          { value: true, label: t.timed },
        ]}
        value={isTimed}
        onChange={setTimed}
      />
      {isTimed && (
        <>
          <DayField
            ahead
            label={t.day}
            value={typedDay}
            onChangeText={setDay}
            error={(tried && dayFault) || undefined}
          />
          <Field
            label={t.time}
            keypad="digits"
            placeholder="HHMM"
            value={typedTime}
            error={tried && !time ? t.notATime : undefined}
            onChangeText={setTime}
            onBlur={() => setTime(time ?? typedTime)}
            onSubmitEditing={confirm}
          />
        </>
      )}
      <FieldNote hint={isTimed ? t.timedHint : t.byHandHint} />
    </ConfirmDialog>
  );
}
