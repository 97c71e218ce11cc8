import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FieldNote, Row, Stack, Text, useColors } from '../../ui';
import { TONES } from '../../ui/theme';

interface CheckoutNoteProps {
  text: string;
  hint?: string;
  /** Buttons beside the text. */
  trailing?: ReactNode;
  /** Buttons under it. */
  children?: ReactNode;
}

/** A warning above Submit. It is smaller than a `Notice`, to leave a phone room for the form. */
export function CheckoutNote({ text, hint, trailing, children }: CheckoutNoteProps): ReactNode {
  const colors = useColors();
  return (
    <View role="status" style={{ backgroundColor: colors[TONES.warn.wash] }}>
      <Row gap="none">
        <Stack gap="none" padding="sm" grow>
          <Text size="caption" color="warn" bold>
            {text}
          </Text>
          <FieldNote hint={hint} />
        </Stack>
        {trailing}
      </Row>
      {children ? <Row>{children}</Row> : null}
    </View>
  );
}
