import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { NO_LAYER } from './styles';
import {
  MAX_TEXT_SCALE,
  MONOSPACE,
  TEXT_SIZES,
  useTheme,
  type ColorName,
  type TextSize,
} from './theme';

export interface TextProps extends NativeTextProps {
  size?: TextSize;
  color?: ColorName;
  bold?: boolean;
  align?: 'center' | 'right';
}

export function Text({
  size = 'body',
  color = 'ink',
  bold,
  align,
  style,
  ...rest
}: TextProps): ReactNode {
  const { inks } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE[size]}
      style={[
        styles.text,
        styles[size],
        inks[color],
        align && styles[align],
        bold && styles.bold,
        style,
      ]}
      {...rest}
    />
  );
}

/** Invoice numbers, codes, amounts and times. */
export function Figure({ style, ...rest }: TextProps): ReactNode {
  return <Text style={[styles.figure, style]} {...rest} />;
}

export function Heading({ level = 2, ...rest }: TextProps & { level?: 1 | 2 | 3 }): ReactNode {
  return (
    <Text role="heading" aria-level={level} size={level === 1 ? 'title' : 'heading'} {...rest} />
  );
}

const styles = StyleSheet.create({
  ...TEXT_SIZES,
  text: { flexShrink: 1, ...NO_LAYER },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  bold: { fontWeight: '700' },
  figure: { fontFamily: MONOSPACE },
});
