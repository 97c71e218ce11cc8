import { readServerUrl, withoutApiPath, type Credentials } from '@einvoice/core/connection';
import type { ReactNode } from 'react';
import { Controller, type UseFormReturn } from 'react-hook-form';
import { useFieldTexts, useTexts } from '../../i18n';
import { Field } from '../../ui';
import { texts } from './texts';

// All that an HTTP header can carry as one word.
const PRINTABLE_ASCII = /^\s*[!-~]+\s*$/;

interface CredentialFieldsProps {
  form: UseFormReturn<Credentials>;
  onSubmit: () => void;
}

export function CredentialFields({ form, onSubmit }: CredentialFieldsProps): ReactNode {
  const t = useTexts(texts);
  const { required } = useFieldTexts();

  function checkAddress(text: string): true | string {
    const address = readServerUrl(text);
    if (!address) return t.invalidUrl;
    const server = withoutApiPath(address);
    return server ? t.endsInApiPath(server) : true;
  }

  return (
    <>
      <Controller
        control={form.control}
        name="serverUrl"
        rules={{ required, validate: checkAddress }}
        render={({ field, fieldState }) => (
          <Field
            ref={field.ref}
            label={t.serverUrl}
            keypad="url"
            placeholder="https://"
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
            enterKeyHint="next"
            onSubmitEditing={() => form.setFocus('apiKey')}
          />
        )}
      />
      <Controller
        control={form.control}
        name="apiKey"
        rules={{ required, pattern: { value: PRINTABLE_ASCII, message: t.invalidKey } }}
        render={({ field, fieldState }) => (
          <Field
            ref={field.ref}
            label={t.apiKey}
            keypad="secret"
            hint={t.keyHint}
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
            enterKeyHint="go"
            onSubmitEditing={() => onSubmit()}
          />
        )}
      />
    </>
  );
}
