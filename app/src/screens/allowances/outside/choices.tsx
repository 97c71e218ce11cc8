import type { ReactNode } from 'react';
import { useController, type Path, type PathValue } from 'react-hook-form';
import { useFieldTexts } from '../../../i18n';
import { Segmented, SwitchRow } from '../../../ui';
import type { Draft, DraftControl } from './draft';

interface Props<Name> {
  control: DraftControl;
  name: Name;
  label: string;
}

export function DraftChoice<Name extends Path<Draft>>({
  control,
  name,
  ...choice
}: Props<Name> & {
  options: { value: PathValue<Draft, Name>; label: string }[];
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

export function DraftSwitch({
  control,
  name,
  label,
}: Props<'hasRefunds' | 'hasTaxTypes'>): ReactNode {
  const { value, onChange } = useController({ control, name }).field;
  return <SwitchRow label={label} value={value} onChange={onChange} />;
}
