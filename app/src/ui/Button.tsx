import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';
import { sizes, space, useColors } from './theme';

interface PressProps extends Pick<
  TappableProps,
  'ref' | 'disabled' | 'repeatable' | 'aria-label' | 'aria-expanded'
> {
  label: string;
  onPress: () => void;
}

export interface ButtonProps extends PressProps {
  /** A screen has one `main` button. */
  kind?: 'main' | 'outline' | 'plain';
  icon?: Glyph;
  destructive?: boolean;
  busy?: boolean;
  /** No taller than other buttons, for a main button in a header. */
  compact?: boolean;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
}

export function Button({
  label,
  onPress,
  kind = 'outline',
  icon,
  destructive,
  busy,
  compact,
  grow,
  ...rest
}: ButtonProps): ReactNode {
  const colors = useColors();
  const ink = destructive ? 'bad' : 'ink';
  const color = kind === 'main' ? 'paper' : ink;
  return (
    <Tappable
      aria-busy={busy}
      // A busy button is not disabled, which would take the keyboard's focus from it.
      onPress={busy ? undefined : () => onPress()}
      fill={kind === 'main' ? ink : undefined}
      style={[
        styles.button,
        !compact && styles[kind],
        { borderColor: colors[ink] },
        grow && styles.grow,
      ]}
      {...rest}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!busy && icon && <Icon glyph={icon} color={color} />}
      <Text bold color={color} align="center">
        {label}
      </Text>
    </Tappable>
  );
}

export function IconButton({
  label,
  icon,
  onPress,
  ...rest
}: PressProps & { icon: Glyph }): ReactNode {
  return (
    <Tappable aria-label={label} onPress={() => onPress()} style={styles.icon} {...rest}>
      <Icon glyph={icon} size={22} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: sizes.corner,
  },
  main: { minHeight: sizes.mainButton, paddingHorizontal: space.xl },
  outline: { borderWidth: 1 },
  plain: { paddingHorizontal: space.sm },
  grow: { flexGrow: 1 },
  icon: { alignItems: 'center', borderRadius: sizes.corner },
});
