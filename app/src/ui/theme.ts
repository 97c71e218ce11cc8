import { Platform, useColorScheme, useWindowDimensions } from 'react-native';
import { stylesFor } from './styles';

const light = {
  ground: '#ECEDEE',
  paper: '#FFFFFF',
  pressed: '#E3E5E7',
  ink: '#141618',
  faded: '#565C62',
  outline: '#80868C',
  rule: '#C4C8CC',
  good: '#14663A',
  goodWash: '#E4F3EA',
  warn: '#7D4B00',
  warnWash: '#FDF1D6',
  bad: '#B01E19',
  badWash: '#FCE9E7',
  scrim: '#14161899',
};

const dark: typeof light = {
  ground: '#0C0D0E',
  paper: '#191B1D',
  pressed: '#2B2E31',
  ink: '#F1F2F3',
  faded: '#A6ACB2',
  outline: '#787F86',
  rule: '#3E4246',
  good: '#74D69C',
  goodWash: '#14291D',
  warn: '#F2C064',
  warnWash: '#322610',
  bad: '#FF9A92',
  badWash: '#391B19',
  scrim: '#000000B3',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

interface Theme {
  colors: Colors;
  /** Each colour as a style for text, and as one for a background. */
  inks: Record<ColorName, { color: string }>;
  fills: Record<ColorName, { backgroundColor: string }>;
}

const themeOf = (colors: Colors): Theme => ({
  colors,
  inks: stylesFor(colors, (color) => ({ color })),
  fills: stylesFor(colors, (backgroundColor) => ({ backgroundColor })),
});

const THEMES = { light: themeOf(light), dark: themeOf(dark) };

export const useTheme = (): Theme => (useColorScheme() === 'dark' ? THEMES.dark : THEMES.light);

export const useColors = (): Colors => useTheme().colors;

export type Tone = 'plain' | 'good' | 'warn' | 'bad';

export const TONES: Record<Tone, { color: ColorName; wash: ColorName }> = {
  plain: { color: 'faded', wash: 'ground' },
  good: { color: 'good', wash: 'goodWash' },
  warn: { color: 'warn', wash: 'warnWash' },
  bad: { color: 'bad', wash: 'badWash' },
};

export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export type Space = keyof typeof space;

export const sizes = {
  corner: 2,
  heavyRule: 2,
  target: 44,
  mainButton: 52,
  dialog: 440,
  narrow: 600,
  wide: 960,
};

export const TEXT_SIZES = {
  caption: { fontSize: 13, lineHeight: 18 },
  body: { fontSize: 16, lineHeight: 23 },
  heading: { fontSize: 18, lineHeight: 25, fontWeight: '700' },
  title: { fontSize: 22, lineHeight: 30, fontWeight: '700' },
  total: { fontSize: 34, lineHeight: 42, fontWeight: '700' },
} as const;
export type TextSize = keyof typeof TEXT_SIZES;

/** How far a phone's text setting may enlarge each size. Large sizes grow less, as iOS's own do. */
export const MAX_TEXT_SCALE: Record<TextSize, number> = {
  caption: 2,
  body: 2,
  heading: 1.8,
  title: 1.5,
  total: 1.2,
};

export const MONOSPACE = Platform.select({ ios: 'Menlo', default: 'Menlo, Consolas, monospace' });

export type Layout = 'phone' | 'tablet' | 'desktop';

export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  if (width < 760) return 'phone';
  return width < 1100 ? 'tablet' : 'desktop';
}
