import type { FieldCode } from '@einvoice/core/api/problem';
import type { TrackRequest } from '@einvoice/core/api/track';
import { addPeriods } from '@einvoice/core/period';
import { useState, type ReactNode } from 'react';
import { useController, useForm, type Control } from 'react-hook-form';
import { useFieldTexts, useTexts, useWords } from '../../i18n';
import { useCan, useHealth } from '../../state';
import { Button, Field, Notice, Row, Screen, Select, Slip, type FieldProps } from '../../ui';
import { addTexts } from './add-texts';
import { ConfirmTrackDialog } from './ConfirmTrackDialog';
import { trackResolver, type TrackForm } from './form';
import { texts } from './texts';

// Some merchants are allocated a year at once.
const PERIODS_AHEAD = 7;

export function AddTrackScreen(): ReactNode {
  const t = useTexts(addTexts);
  const tracks = useTexts(texts);
  const words = useWords();
  const isAdmin = useCan('admin');
  const { currentPeriod, serverTime } = useHealth();
  const [toConfirm, setToConfirm] = useState<TrackRequest | null>(null);
  const { control, handleSubmit, setValue } = useForm({
    defaultValues: { period: currentPeriod, prefix: '', startNo: '', endNo: '', firstNo: '' },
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
      <Slip>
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
          <TrackField {...shared} name="firstNo" label={tracks.firstNo} hint={t.firstNoHint} />
        )}
      </Slip>
      {toConfirm && <ConfirmTrackDialog track={toConfirm} onClose={() => setToConfirm(null)} />}
    </Screen>
  );
}

interface TrackFieldProps extends FieldProps {
  control: Control<TrackForm, unknown, TrackRequest>;
  name: keyof TrackForm;
}

function TrackField({ control, name, ...input }: TrackFieldProps): ReactNode {
  const t = useTexts(addTexts);
  const causes = {
    ...useFieldTexts(),
    invalid_format: t.mustBe(name === 'prefix' ? t.twoLetters : t.eightDigits),
    too_small: t.belowStart,
  };
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Field
      ref={ref}
      keypad="digits"
      value={value}
      error={error && causes[error.type as FieldCode]}
      onChangeText={onChange}
      {...input}
    />
  );
}
