import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors, type ColorName } from './theme';

interface LevelBarProps {
  label: string;
  value: number;
  max: number;
  color?: ColorName;
}

export function LevelBar({ label, value, max, color = 'ink' }: LevelBarProps): ReactNode {
  const colors = useColors();
  const percent = max > 0 ? Math.min(100, (value / max) * 100) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={value}
      style={{ height: 14, padding: 2, borderWidth: 1, borderColor: colors.outline }}
    >
      <View style={{ flex: 1, width: `${percent}%`, backgroundColor: colors[color] }} />
    </View>
  );
}
