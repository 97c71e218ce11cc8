import { useId, type ComponentRef, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { MAX_TEXT_SCALE, MONOSPACE, sizes, space, TEXT_SIZES, useColors } from './theme';

const VERBATIM = { autoCorrect: false, spellCheck: false, autoCapitalize: 'none' } as const;

const KEYPADS = {
  text: {},
  search: { ...VERBATIM, inputMode: 'search' },
  email: { ...VERBATIM, inputMode: 'email' },
  url: { ...VERBATIM, inputMode: 'url' },
  secret: { ...VERBATIM, secureTextEntry: true },
  code: { ...VERBATIM, autoCapitalize: 'characters', keyboardType: 'ascii-capable' },
  digits: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
} satisfies Record<string, TextInputProps>;

const FIGURES = ['code', 'digits', 'decimal'];

export type FieldRef = ComponentRef<typeof TextInput>;

export interface FieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  keypad?: keyof typeof KEYPADS;
  hint?: string;
  error?: string;
  /** A sign that stands in the input, before whatever is typed. */
  prefix?: string;
  /** A button beside the input. */
  trailing?: ReactNode;
  grow?: boolean;
  ref?: Ref<FieldRef>;
}

export function Field({
  label,
  hideLabel,
  keypad = 'text',
  hint,
  error,
  prefix,
  trailing,
  grow,
  style,
  ...input
}: FieldProps): ReactNode {
  const colors = useColors();
  const noteId = useId();
  const box = (
    <View style={styles.box}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={error || hint ? noteId : undefined}
        autoComplete="off"
        placeholderTextColor={colors.faded}
        style={[
          styles.input,
          { color: colors.ink, backgroundColor: colors.paper },
          { borderColor: error ? colors.bad : colors.outline },
          FIGURES.includes(keypad) && { fontFamily: MONOSPACE },
          prefix !== undefined && styles.afterPrefix,
          style,
        ]}
        {...KEYPADS[keypad]}
        {...input}
      />
      {prefix !== undefined && (
        <View aria-hidden style={styles.prefix}>
          <Text bold>{prefix}</Text>
        </View>
      )}
    </View>
  );
  return (
    <Stack gap="xs" grow={grow}>
      {!hideLabel && <FieldLabel>{label}</FieldLabel>}
      {trailing ? (
        <Row gap="xs">
          {box}
          {trailing}
        </Row>
      ) : (
        box
      )}
      <FieldNote id={noteId} error={error} hint={hint} />
    </Stack>
  );
}

export function FieldLabel({ children }: { children: string }): ReactNode {
  return (
    <Text size="caption" color="faded" bold maxFontSizeMultiplier={MAX_TEXT_SCALE.title}>
      {children}
    </Text>
  );
}

/** The error under a control, or else its hint. */
export function FieldNote({
  id,
  error,
  hint,
}: Pick<FieldProps, 'id' | 'error' | 'hint'>): ReactNode {
  if (!error && !hint) return null;
  return (
    <Text id={id} role={error ? 'alert' : undefined} size="caption" color={error ? 'bad' : 'faded'}>
      {error || hint}
    </Text>
  );
}

const styles = StyleSheet.create({
  box: { flexGrow: 1, flexShrink: 1, minWidth: sizes.target, minHeight: sizes.target },
  input: {
    // Out of the flow, or a browser lays out all that holds it again at each keystroke.
    ...Platform.select({ web: { position: 'absolute', width: '100%', height: sizes.target } }),
    minHeight: sizes.target,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: sizes.corner,
    fontSize: TEXT_SIZES.body.fontSize,
  },
  prefix: {
    position: 'absolute',
    left: space.md,
    height: '100%',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  afterPrefix: { paddingLeft: space.xl },
});
