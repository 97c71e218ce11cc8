import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { NO_LAYER, stylesFor } from './styles';
import { space, type Space } from './theme';

interface StackProps extends ViewProps {
  gap?: Space;
  padding?: Space;
  align?: keyof typeof aligned;
  justify?: keyof typeof justified;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Stack({
  gap = 'md',
  padding,
  align,
  justify,
  grow,
  style,
  ...rest
}: StackProps): ReactNode {
  return (
    <View
      style={[
        styles.stack,
        gaps[gap],
        padding && paddings[padding],
        align && aligned[align],
        justify && justified[justify],
        grow && styles.grow,
        style,
      ]}
      {...rest}
    />
  );
}

export function Row({ wrap, style, ...rest }: StackProps & { wrap?: boolean }): ReactNode {
  return (
    <Stack gap="sm" align="center" style={[styles.row, wrap && styles.wrap, style]} {...rest} />
  );
}

const gaps = stylesFor(space, (gap) => ({ gap }));
const paddings = stylesFor(space, (padding) => ({ padding }));

const aligned = StyleSheet.create({
  'flex-start': { alignItems: 'flex-start' },
  center: { alignItems: 'center' },
  stretch: { alignItems: 'stretch' },
});

const justified = StyleSheet.create({
  center: { justifyContent: 'center' },
  'flex-end': { justifyContent: 'flex-end' },
  'space-between': { justifyContent: 'space-between' },
});

const styles = StyleSheet.create({
  stack: { ...NO_LAYER },
  grow: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
