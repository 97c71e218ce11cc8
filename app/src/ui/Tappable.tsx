import type { ComponentRef, ReactNode, Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type View,
  type ViewProps,
} from 'react-native';
import { shieldTap } from './TapShield';
import { sizes, useTheme, type ColorName } from './theme';

export type TappableRef = ComponentRef<typeof View>;

export interface TappableProps extends Omit<PressableProps, 'style'> {
  /** A solid background, for reverse print. */
  fill?: ColorName;
  /** Each of several quick taps counts, as on a keypad. */
  repeatable?: boolean;
  style?: ViewProps['style'];
  ref?: Ref<TappableRef>;
}

/** The base of all that can be tapped: large enough for a thumb, and showing that it was pressed. */
export function Tappable({ fill, repeatable, style, onPress, ...rest }: TappableProps): ReactNode {
  const { fills } = useTheme();
  const touched = fill ? styles.lightened : fills.pressed;
  return (
    <Pressable
      role="button"
      onPress={(event) => {
        if (!repeatable) shieldTap(event);
        onPress?.(event);
      }}
      style={({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => [
        styles.target,
        style,
        fill && fills[fill],
        (pressed || hovered) && touched,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.target, minWidth: sizes.target, justifyContent: 'center' },
  lightened: { opacity: 0.92 },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
