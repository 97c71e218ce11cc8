import { useEffect, useRef, type ReactNode } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useDevice } from '../state';
import { Field, UnseenInput, type FieldProps, type FieldRef } from '../ui';
import { relayKey, useInFront } from './keys';

const REFOCUS_MS = 300;

// A one-line field on iOS reports Enter as a submission, and not reliably as a key.
const relaying = (onSubmitEditing?: TextInputProps['onSubmitEditing']): TextInputProps => ({
  onKeyPress({ nativeEvent: { key }, timeStamp }) {
    if (key !== 'Enter') relayKey(key, timeStamp);
  },
  onSubmitEditing(event) {
    if (!relayKey('Enter', event.timeStamp)) onSubmitEditing?.(event);
  },
});

/** A field on a screen that listens for a scanner. */
export function RelayField({ onSubmitEditing, ...field }: FieldProps): ReactNode {
  return <Field {...field} {...relaying(onSubmitEditing)} />;
}

/** On a phone, gives a scanner's keys somewhere to land while no field has the focus. */
export function KeyCatcher(): ReactNode {
  const { onKey } = useDevice();
  return useInFront() && !onKey ? <SpareFocus /> : null;
}

function SpareFocus(): ReactNode {
  const input = useRef<FieldRef>(null);

  // React Native has no event for the focus leaving the last field.
  useEffect(() => {
    const timer = setInterval(() => {
      if (!TextInput.State.currentlyFocusedInput()) input.current?.focus();
    }, REFOCUS_MS);
    return () => clearInterval(timer);
  }, []);

  return <UnseenInput ref={input} {...relaying()} />;
}
