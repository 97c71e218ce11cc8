import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldLabel, FieldNote } from './Field';
import type { ChoiceProps } from './options';
import { Stack } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { sizes, space, useColors } from './theme';

/** One of a few, all in view. Segments wrap onto further lines rather than clip. */
export function Segmented<Value>({
  label,
  hideLabel,
  options,
  value,
  onChange,
  hint,
  error,
}: ChoiceProps<Value> & { hideLabel?: boolean }): ReactNode {
  const colors = useColors();
  return (
    <Stack gap="xs">
      {!hideLabel && <FieldLabel>{label}</FieldLabel>}
      <View
        role="radiogroup"
        aria-label={label}
        style={[styles.group, { backgroundColor: colors.outline }]}
      >
        {options.map((option) => {
          const checked = option.value === value;
          return (
            <Tappable
              key={option.label}
              role="radio"
              aria-checked={checked}
              fill={checked ? 'ink' : undefined}
              onPress={() => onChange(option.value)}
              style={[styles.segment, { backgroundColor: colors.paper }]}
            >
              <Text color={checked ? 'paper' : 'ink'} align="center">
                {option.label}
              </Text>
            </Tappable>
          );
        })}
      </View>
      <FieldNote error={error} hint={hint} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 1, padding: 1, borderRadius: sizes.corner },
  segment: { flexGrow: 1, maxWidth: '100%', padding: space.sm },
});
