import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import type { FieldRef } from './Field';

/** On a phone, hardware keys reach only a focused input. This one shows no text and no keyboard. */
export function UnseenInput(props: TextInputProps & { ref?: Ref<FieldRef> }): ReactNode {
  return (
    <TextInput
      aria-hidden
      value=""
      autoCorrect={false}
      keyboardType="ascii-capable"
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      style={{ position: 'absolute', width: 1, height: 1, opacity: 0 }}
      {...props}
    />
  );
}
