import { useState, type ReactNode } from 'react';
import { fieldErrors } from '../../../backend/errors';
import { useFieldTexts, useTexts } from '../../../i18n';
import { useIsDemo } from '../../../state';
import { Card, Field, Text } from '../../../ui';
import { QuestionScreen, useAnswering, type QuestionProps } from './QuestionScreen';
import { questionTexts } from './texts';

export function PasswordForm({ found, actions }: QuestionProps): ReactNode {
  const t = useTexts(questionTexts);
  const { required } = useFieldTexts();
  const demo = useIsDemo();
  const answering = useAnswering(found);
  const [password, setPassword] = useState('');
  const [missing, setMissing] = useState(false);
  const wrong = fieldErrors(answering.error).some(({ field }) => field === 'password');

  function type(text: string): void {
    setPassword(text);
    setMissing(false);
    if (wrong) answering.reset();
  }

  const submit = (): void => (password ? answering.run({ password }) : setMissing(true));
  return (
    <QuestionScreen
      title={t.passwordTitle}
      found={found}
      actions={actions}
      answering={{ ...answering, error: wrong ? null : answering.error }}
      onSubmit={submit}
    >
      <Card>
        <Text>{t.protected}</Text>
        <Field
          autoFocus
          label={t.password}
          keypad="secret"
          // Or a browser would fill in the API key that it has saved for this site.
          autoComplete="one-time-code"
          value={password}
          hint={demo ? t.anyPassword : t.notKept}
          error={missing ? required : wrong ? t.wrongPassword : undefined}
          submitBehavior="submit"
          onChangeText={type}
          onSubmitEditing={submit}
        />
      </Card>
    </QuestionScreen>
  );
}
