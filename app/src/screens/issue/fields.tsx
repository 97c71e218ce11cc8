import type { ComponentProps, ReactNode } from 'react';
import {
  useController,
  type FieldPath,
  type FieldPathByValue,
  type FieldPathValue,
} from 'react-hook-form';
import { useFieldTexts } from '../../i18n';
import { RelayField } from '../../keyboard/relays';
import { Segmented, Select, type FieldProps } from '../../ui';
import type { Draft } from './draft';
import { shownFault } from './form';

// Each field subscribes to its own value, so a keystroke re-renders no other.

interface SaleFieldProps extends FieldProps {
  name: FieldPathByValue<Draft, string>;
  /** Shown as the hint, and as the error when the text does not fit it. */
  format?: string;
}

export function SaleField({ name, format, ...props }: SaleFieldProps): ReactNode {
  const fieldTexts = useFieldTexts();
  const {
    field: { ref, value, onChange, onBlur },
    ...state
  } = useController<Draft, typeof name>({ name });
  const fault = shownFault(state);
  return (
    <RelayField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      // A scanner's Enter must leave the cashier in the field that they were in.
      submitBehavior="submit"
      hint={format}
      error={fault && ((fault === 'invalid_format' && format) || fieldTexts[fault])}
      {...props}
    />
  );
}

interface SaleChoiceProps<Name extends FieldPath<Draft>> extends Omit<
  ComponentProps<typeof Segmented<FieldPathValue<Draft, Name>>>,
  'value' | 'onChange'
> {
  name: Name;
  /** For more options than fit side by side. */
  inDialog?: boolean;
}

export function SaleChoice<Name extends FieldPath<Draft>>({
  name,
  inDialog,
  ...props
}: SaleChoiceProps<Name>): ReactNode {
  const fieldTexts = useFieldTexts();
  const {
    field: { value, onChange },
    ...state
  } = useController<Draft, Name>({ name });
  const fault = shownFault(state);
  const Choice = inDialog ? Select : Segmented;
  return <Choice value={value} onChange={onChange} error={fault && fieldTexts[fault]} {...props} />;
}
