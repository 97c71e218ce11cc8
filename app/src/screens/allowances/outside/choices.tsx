import type { ReactNode } from 'react';
import { useController, type Path, type PathValue } from 'react-hook-form';
import { useFieldTexts } from '../../../i18n';
import { Segmented, SwitchRow } from '../../../ui';
import type { OutsideValues, OutsideControl } from './values';

interface Props<Name> {
  control: OutsideControl;
  name: Name;
  label: string;
}

export function FormChoice<Name extends Path<OutsideValues>>({
  control,
  name,
  ...choice
}: Props<Name> & {
  options: { value: PathValue<OutsideValues, Name>; label: string }[];
  hideLabel?: boolean;
}): ReactNode {
  const { required } = useFieldTexts();
  const { field, fieldState } = useController({ control, name });
  return (
    <Segmented
      {...choice}
      value={field.value}
      error={fieldState.error && required}
      onChange={field.onChange}
    />
  );
}

export function FormSwitch({
  control,
  name,
  label,
}: Props<'hasRefunds' | 'hasTaxTypes'>): ReactNode {
  const { value, onChange } = useController({ control, name }).field;
  return <SwitchRow label={label} value={value} onChange={onChange} />;
}
