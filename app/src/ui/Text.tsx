import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import {
  MAX_TEXT_SCALE,
  MONOSPACE,
  TEXT_SIZES,
  useColors,
  type ColorName,
  type TextSize,
} from './theme';

export interface TextProps extends NativeTextProps {
  size?: TextSize;
  color?: ColorName;
  bold?: boolean;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  size = 'body',
  color = 'ink',
  bold,
  align,
  style,
  ...rest
}: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_TEXT_SCALE[size]}
      style={[
        TEXT_SIZES[size],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        bold && { fontWeight: '700' },
        style,
      ]}
      {...rest}
    />
  );
}

/** Invoice numbers, codes, amounts and times. */
export function Figure({ style, ...rest }: TextProps): ReactNode {
  return <Text style={[{ fontFamily: MONOSPACE }, style]} {...rest} />;
}

export function Heading({ level = 2, ...rest }: TextProps & { level?: 1 | 2 | 3 }): ReactNode {
  return (
    <Text role="heading" aria-level={level} size={level === 1 ? 'title' : 'heading'} {...rest} />
  );
}
