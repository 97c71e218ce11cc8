import type { FieldCode } from '@einvoice/core/api/problem';
import type { ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { useFieldTexts } from '../../i18n';
import { RelayField } from '../../keyboard/relays';
import type { FieldProps } from '../../ui';

export interface FormFieldProps<Form extends FieldValues, Values> extends FieldProps {
  control: Control<Form, unknown, Values>;
  name: Path<Form>;
  /** For errors about which this field can say more than the usual words. */
  causes?: Partial<Record<FieldCode, string>>;
}

export function FormField<Form extends FieldValues, Values>({
  control,
  name,
  causes,
  ...input
}: FormFieldProps<Form, Values>): ReactNode {
  const usual = useFieldTexts();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const code = error?.type as FieldCode | undefined;
  return (
    <RelayField
      ref={ref}
      value={value}
      error={code && (causes?.[code] ?? usual[code])}
      onChangeText={onChange}
      submitBehavior="submit"
      {...input}
    />
  );
}
