import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Text } from './Text';
import { sizes, space, useColors } from './theme';

interface ChipProps extends Pick<TappableProps, 'repeatable' | 'aria-label'> {
  label: string;
  onPress: () => void;
  selected?: boolean;
  'aria-pressed'?: boolean;
  /** After the label. */
  icon?: Glyph;
}

/** A filter or a suggestion. */
export function Chip({ label, onPress, selected, icon, ...rest }: ChipProps): ReactNode {
  const colors = useColors();
  const color = selected ? 'paper' : 'ink';
  return (
    <Tappable
      onPress={() => onPress()}
      fill={selected ? 'ink' : undefined}
      style={[styles.chip, { borderColor: selected ? colors.ink : colors.outline }]}
      {...rest}
    >
      <Text color={color}>{label}</Text>
      {icon && <Icon glyph={icon} color={color} size={16} />}
    </Tappable>
  );
}

interface ToggleChipProps {
  label: string;
  value: boolean | undefined;
  /** Off is undefined, which keeps the filter out of links and queries. */
  onChange: (value: true | undefined) => void;
}

export function ToggleChip({ label, value = false, onChange }: ToggleChipProps): ReactNode {
  return (
    <Chip
      label={label}
      aria-pressed={value}
      selected={value}
      icon={value ? Check : undefined}
      onPress={() => onChange(value ? undefined : true)}
    />
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderRadius: sizes.corner,
  },
});
