import { CERTIFICATE_WARNING_DAYS, expiryFault } from '@einvoice/core/certificate';
import { rocYear } from '@einvoice/core/time';
import { useState, type ReactNode } from 'react';
import { readTypedDay } from '../../components/days/calendar';
import { FormDialog } from '../../components/form/FormDialog';
import { ForSeller } from '../../components/sellers/ForSeller';
import { useTexts } from '../../i18n';
import { useToday } from '../../queries/health';
import { useChangeSetup } from '../../queries/setup';
import { Button, Field, Notice, Text } from '../../ui';
import { Step, type StepProps } from './Step';
import { texts } from './texts';

export function CertificateStep({ setup, state }: StepProps): ReactNode {
  const t = useTexts(texts).certificate;
  const [asking, setAsking] = useState(false);
  const date = setup.certificateExpiresOn;
  const isDue = state === 'open';
  const given = (day: string): string =>
    isDue ? t.renew(day) : t.done(day, CERTIFICATE_WARNING_DAYS);
  return (
    <Step state={state} title={t.title} text={date ? given(date) : t.open}>
      <Button
        kind={date && !isDue ? 'plain' : 'outline'}
        label={date ? t.change : t.give}
        onPress={() => setAsking(true)}
      />
      {asking && <ExpiryDialog before={date ?? ''} onClose={() => setAsking(false)} />}
    </Step>
  );
}

function ExpiryDialog({ before, onClose }: { before: string; onClose: () => void }): ReactNode {
  const t = useTexts(texts).certificate;
  const today = useToday();
  const [typed, setTyped] = useState(before);
  const [tried, setTried] = useState(false);
  const { run, busy, error } = useChangeSetup(onClose);
  const date = readTypedDay(typed);
  const removes = before !== '' && typed.trim() === '';
  const fault = date ? expiryFault(date, today) && t.tooFar : !removes && t.unreadable;

  function save(): void {
    setTried(true);
    if (!fault) run({ certificateExpiresOn: date });
  }

  return (
    <FormDialog
      title={t.title}
      confirmLabel={removes ? t.remove : t.save}
      unsaved={typed !== before}
      busy={busy}
      error={error}
      onConfirm={save}
      onClose={onClose}
    >
      <ForSeller />
      <Text>{t.where}</Text>
      <Field
        autoFocus
        selectTextOnFocus
        label={t.date}
        keypad="code"
        value={typed}
        hint={date ? t.readAs(date, Number(rocYear(date))) : t.forms}
        error={(tried && fault) || undefined}
        onChangeText={setTyped}
        onSubmitEditing={save}
      />
      {date !== null && date < today && <Notice tone="warn" text={t.past} />}
    </FormDialog>
  );
}
