import type { ComponentRef, ReactNode, Ref } from 'react';
import { Pressable, type PressableProps, type View, type ViewProps } from 'react-native';
import { sizes, useColors, type ColorName } from './theme';

export type TappableRef = ComponentRef<typeof View>;

export interface TappableProps extends Omit<PressableProps, 'style'> {
  /** A solid background, for reverse print. */
  fill?: ColorName;
  style?: ViewProps['style'];
  ref?: Ref<TappableRef>;
}

/** The base of all that can be tapped: large enough for a thumb, and showing that it was pressed. */
export function Tappable({ fill, style, ...rest }: TappableProps): ReactNode {
  const colors = useColors();
  const touched = fill ? { opacity: 0.92 } : { backgroundColor: colors.pressed };
  return (
    <Pressable
      role="button"
      style={({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => [
        { minHeight: sizes.target, minWidth: sizes.target, justifyContent: 'center' },
        style,
        fill && { backgroundColor: colors[fill] },
        (pressed || hovered) && touched,
        pressed && { opacity: 0.7 },
        rest.disabled && { opacity: 0.45 },
      ]}
      {...rest}
    />
  );
}
