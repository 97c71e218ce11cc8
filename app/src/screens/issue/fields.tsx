import type { FieldCode } from '@einvoice/core/api/problem';
import {
  useImperativeHandle,
  useLayoutEffect,
  useReducer,
  useRef,
  useState,
  type ComponentProps,
  type ReactNode,
  type RefObject,
} from 'react';
import {
  useController,
  type FieldPath,
  type FieldPathByValue,
  type FieldPathValue,
} from 'react-hook-form';
import { useFieldTexts } from '../../i18n';
import { RelayField } from '../../keyboard/relays';
import { Segmented, Select, type FieldProps, type FieldRef } from '../../ui';
import { InView } from '../../ui/InView';
import type { SaleValues } from './values';
import { useFeedback, useShownError } from './feedback';
import { useSending } from './till';

// Each field subscribes to its own value, so a keystroke re-renders no other.

/** Brings a field and its error into view at each submit that it is the first to stop. */
function useScrollCue(name: string, error: FieldCode | undefined): unknown {
  const stop = useFeedback(({ stopped }) => stopped?.field === name && stopped);
  // A bad checksum disables Submit, so it cannot wait for one.
  return error && (stop || error === 'invalid_checksum');
}

/**
 * A field's ref, and the function that focuses it and selects its text. react-hook-form's `setFocus`
 * waits for a timer, which the next key can beat on a busy device.
 */
export function useFieldFocus(): [RefObject<FieldRef | null>, () => void] {
  const field = useRef<FieldRef & { select?: () => void }>(null);
  const [requests, request] = useReducer((count: number) => count + 1, 0);
  useLayoutEffect(() => {
    if (requests === 0) return;
    field.current?.focus();
    field.current?.select?.();
  }, [requests]);
  return [field, request];
}

interface SaleFieldProps extends FieldProps {
  name: FieldPathByValue<SaleValues, string | null>;
  /** Shown as the hint, and as the error when the text does not fit it. */
  format?: string;
}

export function SaleField({ name, format, ref, ...props }: SaleFieldProps): ReactNode {
  const fieldTexts = useFieldTexts();
  const {
    field: { ref: register, value, onChange, onBlur },
    fieldState,
  } = useController<SaleValues, typeof name>({ name });
  const error = useShownError(fieldState);
  const sending = useSending();
  const [focused, setFocused] = useState(false);
  const coverCue = useFeedback(({ checkoutHeight }) => focused && checkoutHeight);
  const input = useRef<FieldRef>(null);
  useImperativeHandle(register, () => input.current, []);
  useImperativeHandle<FieldRef | null, FieldRef | null>(ref, () => input.current, []);
  return (
    <InView cue={useScrollCue(name, error) || coverCue}>
      <RelayField
        readOnly={sending}
        ref={input}
        value={value ?? ''}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          onBlur();
        }}
        // A scanner's Enter must leave the cashier in the field that they were in.
        submitBehavior="submit"
        hint={format}
        error={error && ((error === 'invalid_format' && format) || fieldTexts[error])}
        {...props}
      />
    </InView>
  );
}

interface SaleChoiceProps<Name extends FieldPath<SaleValues>> extends Omit<
  ComponentProps<typeof Segmented<FieldPathValue<SaleValues, Name>>>,
  'value' | 'onChange'
> {
  name: Name;
  /** For more options than fit side by side. */
  inDialog?: boolean;
}

export function SaleChoice<Name extends FieldPath<SaleValues>>({
  name,
  inDialog,
  ...props
}: SaleChoiceProps<Name>): ReactNode {
  const fieldTexts = useFieldTexts();
  const {
    field: { value, onChange },
    fieldState,
  } = useController<SaleValues, Name>({ name });
  const error = useShownError(fieldState);
  const Choice = inDialog ? Select : Segmented;
  return (
    <InView cue={useScrollCue(name, error)}>
      <Choice value={value} onChange={onChange} error={error && fieldTexts[error]} {...props} />
    </InView>
  );
}
