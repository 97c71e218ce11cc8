import { useState, type ReactNode } from 'react';
import { fieldErrors } from '../../backend/errors';
import { useTexts } from '../../i18n';
import { useChangeSetup, useSendTestMail } from '../../queries/setup';
import { Button, ConfirmDialog, ErrorNotice, Field, Notice, Text } from '../../ui';
import { SkipButton, Step, type StepProps } from './Step';
import { texts } from './texts';

export function MailStep({ setup, state }: StepProps): ReactNode {
  const t = useTexts(texts).alertMail;
  const { alertsTo } = setup;
  const [failure, setFailure] = useState<string | null>(null);
  const [asksCode, setAsksCode] = useState(false);
  const send = useSendTestMail((outcome) => {
    setFailure(outcome.failure);
    setAsksCode(outcome.failure === null);
  });
  const open = alertsTo ? t.open(alertsTo) : t.unset;
  const text = { done: t.done(alertsTo ?? ''), skipped: t.skipped, open }[state];
  const details = (
    <>
      {failure && state === 'open' ? (
        <Notice tone="bad" title={t.notSent} text={`${t.notSentHint}\n${failure}`} />
      ) : null}
      <ErrorNotice error={send.error} />
      {asksCode && alertsTo && <CodeDialog sentTo={alertsTo} onClose={() => setAsksCode(false)} />}
    </>
  );
  return (
    <Step state={state} title={t.title} text={text} details={details}>
      {state !== 'done' && (
        <>
          {state === 'open' && alertsTo && (
            <>
              <Button label={t.send} busy={send.busy} onPress={() => send.run()} />
              <Button kind="plain" label={t.enterCode} onPress={() => setAsksCode(true)} />
            </>
          )}
          <SkipButton step="alertMail" setup={setup} />
        </>
      )}
    </Step>
  );
}

function CodeDialog({ sentTo, onClose }: { sentTo: string; onClose: () => void }): ReactNode {
  const t = useTexts(texts).alertMail;
  const [mailCode, setMailCode] = useState('');
  const { run, busy, error, reset } = useChangeSetup(onClose);
  const isWrong = fieldErrors(error).length > 0;
  const confirm = (): void => run({ mailCode });
  return (
    <ConfirmDialog
      title={t.codeTitle}
      confirmLabel={t.confirm}
      busy={busy}
      error={isWrong ? null : error}
      onConfirm={confirm}
      onClose={onClose}
    >
      <Text>{t.sent(sentTo)}</Text>
      <Field
        label={t.code}
        keypad="digits"
        autoComplete="one-time-code"
        value={mailCode}
        hint={t.codeHint}
        error={isWrong ? t.wrongCode : undefined}
        onChangeText={(typed) => {
          setMailCode(typed);
          reset();
        }}
        onSubmitEditing={confirm}
      />
    </ConfirmDialog>
  );
}
