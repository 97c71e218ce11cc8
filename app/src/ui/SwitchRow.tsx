import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldNote } from './Field';
import { Stack } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { sizes, space, useColors } from './theme';

interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch. */
export function SwitchRow({ label, hint, value, onChange, disabled }: SwitchRowProps): ReactNode {
  const { ink, paper, outline } = useColors();
  const track = value
    ? ({ backgroundColor: ink, borderColor: ink, alignItems: 'flex-end' } as const)
    : { borderColor: outline };
  return (
    <Tappable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Stack gap="none" grow>
        <Text>{label}</Text>
        <FieldNote hint={hint} />
      </Stack>
      <View style={[styles.track, track]}>
        <View style={[styles.thumb, { backgroundColor: value ? paper : outline }]} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginHorizontal: -space.sm,
    paddingHorizontal: space.sm,
  },
  track: { width: 48, padding: 3, borderWidth: 1, borderRadius: sizes.corner },
  thumb: { width: 20, height: 20, borderRadius: 1 },
});
