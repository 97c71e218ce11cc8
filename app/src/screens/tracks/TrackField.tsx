import type { ReactNode } from 'react';
import { FormField, type FormFieldProps } from '../../components/form/FormField';
import { useTexts } from '../../i18n';
import { addTexts } from './add-texts';

export function TrackField<Form extends Record<string, string>, Values>(
  props: FormFieldProps<Form, Values>,
): ReactNode {
  const t = useTexts(addTexts);
  const causes = {
    invalid_format: t.mustBe(props.name === 'prefix' ? t.twoLetters : t.eightDigits),
    too_small: t.belowStart,
  };
  return <FormField keypad="digits" causes={causes} {...props} />;
}
