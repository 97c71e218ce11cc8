import { Platform, StyleSheet, type TextStyle } from 'react-native';

/** A style for each entry. A browser gets these as classes, which cost less than inline styles. */
export const stylesFor = <Name extends string, Value, Style extends TextStyle>(
  values: Record<Name, Value>,
  styleOf: (value: Value) => Style,
): Record<Name, Style> =>
  StyleSheet.create(
    Object.fromEntries(
      Object.entries<Value>(values).map(([name, value]) => [name, styleOf(value)]),
    ),
  ) as Record<Name, Style>;

/** react-native-web gives every element a layer of its own, and each layer costs at every frame. */
export const NO_LAYER = Platform.select<object>({ web: { position: 'static', zIndex: 'auto' } });
