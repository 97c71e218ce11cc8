import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useColors, type ColorName } from './theme';

/** Import each from `lucide-react-native/icons/NAME`: the package's root brings them all. */
export type Glyph = LucideIcon;

interface IconProps {
  glyph: Glyph;
  color?: ColorName;
  size?: number;
}

export function Icon({ glyph: Drawing, color = 'ink', size = 20 }: IconProps): ReactNode {
  const colors = useColors();
  return <Drawing aria-hidden color={colors[color]} size={size} style={{ flexShrink: 0 }} />;
}
