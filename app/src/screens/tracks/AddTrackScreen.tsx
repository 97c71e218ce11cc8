import { addPeriods } from '@einvoice/core/period';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { LeaveGuard } from '../../components/form/LeaveGuard';
import { Screen } from '../../components/Screen';
import { useTexts, useWords } from '../../i18n';
import { useCan, useHealth } from '../../queries/health';
import { Button, Card, Notice, Row, Select } from '../../ui';
import { addTexts } from './add-texts';
import { ConfirmTrackDialog } from './ConfirmTrackDialog';
import { trackResolver, type TypedTrack } from './form';
import { partTexts } from './part-texts';
import { texts } from './texts';
import { TrackField } from './TrackField';

// Some merchants are allocated a year at once.
const PERIODS_AHEAD = 7;

export function AddTrackScreen(): ReactNode {
  const t = useTexts(addTexts);
  const tracks = useTexts(texts);
  const part = useTexts(partTexts);
  const words = useWords();
  const isAdmin = useCan('admin');
  const { currentPeriod, serverTime } = useHealth();
  const [toConfirm, setToConfirm] = useState<TypedTrack | null>(null);
  const [finished, setFinished] = useState(false);
  const { control, formState, handleSubmit, setValue } = useForm({
    defaultValues: {
      period: currentPeriod,
      prefix: '',
      startNo: '',
      endNo: '',
      firstNo: '',
      lastNo: '',
    },
    resolver: trackResolver(serverTime),
  });
  const period = useController({ control, name: 'period' }).field;
  const review = (): Promise<void> => handleSubmit((track) => setToConfirm(track))();
  const shared = { control, onSubmitEditing: review };

  const periods = Array.from({ length: PERIODS_AHEAD }, (_, ahead) => {
    const value = addPeriods(currentPeriod, ahead);
    return { value, label: `${words.period(value)} · ${tracks.otherCalendar(value)}` };
  });

  function choosePeriod(chosen: string): void {
    period.onChange(chosen);
    if (chosen !== currentPeriod) setValue('firstNo', '');
  }

  return (
    <Screen
      title={t.title}
      width="narrow"
      footer={<Button kind="main" label={t.review} disabled={!isAdmin} onPress={review} />}
    >
      <Card>
        <Notice text={isAdmin ? t.preferImport : tracks.askAdmin} />
        <Select
          label={t.field.period}
          options={periods}
          value={period.value}
          onChange={choosePeriod}
        />
        <TrackField
          {...shared}
          name="prefix"
          label={t.field.prefix}
          keypad="code"
          hint={t.twoLetters}
        />
        <Row gap="md" align="flex-start">
          <TrackField
            {...shared}
            grow
            name="startNo"
            label={t.field.startNo}
            hint={t.eightDigits}
          />
          <TrackField {...shared} grow name="endNo" label={t.field.endNo} hint={t.eightDigits} />
        </Row>
        {period.value === currentPeriod && (
          <TrackField {...shared} name="firstNo" label={part.firstNo} hint={t.firstNoHint} />
        )}
        <TrackField {...shared} name="lastNo" label={part.lastNo} hint={t.lastNoHint} />
      </Card>
      {toConfirm && (
        <ConfirmTrackDialog
          track={toConfirm}
          onAdded={() => setFinished(true)}
          onClose={() => setToConfirm(null)}
        />
      )}
      <LeaveGuard title={t.title} unsaved={formState.isDirty} finished={finished} />
    </Screen>
  );
}
