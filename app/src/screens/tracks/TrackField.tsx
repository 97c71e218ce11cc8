import type { FieldCode } from '@einvoice/core/api/problem';
import type { ReactNode } from 'react';
import { useController, type Control, type Path } from 'react-hook-form';
import { useFieldTexts, useTexts } from '../../i18n';
import { Field, type FieldProps } from '../../ui';
import { addTexts } from './add-texts';

interface TrackFieldProps<Form extends Record<string, string>, Values> extends FieldProps {
  control: Control<Form, unknown, Values>;
  name: Path<Form>;
}

export function TrackField<Form extends Record<string, string>, Values>({
  control,
  name,
  ...input
}: TrackFieldProps<Form, Values>): ReactNode {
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
