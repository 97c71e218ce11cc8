import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useWords } from '../i18n';
import { Ruled } from './Card';
import { Chip } from './Chip';
import { Dialog } from './Dialog';
import { FieldLabel, FieldNote } from './Field';
import { Icon } from './Icon';
import type { ChoiceProps } from './options';
import { Row, Stack } from './Stack';
import { Tappable } from './Tappable';
import { Text } from './Text';

/**
 * One of many, picked in a dialog.
 * As a `filter` it is a bare chip. An option whose value is undefined turns the filter off.
 */
export function Select<Value>({
  label,
  filter,
  options,
  value,
  onChange,
  hint,
  error,
}: ChoiceProps<Value> & { filter?: boolean }): ReactNode {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value)?.label ?? '—';
  const canBeOff = filter && options.some((option) => option.value === undefined);

  function choose(choice: Value): void {
    setOpen(false);
    onChange(choice);
  }

  return (
    <Stack gap="xs" style={{ maxWidth: '100%' }}>
      {!filter && <FieldLabel>{label}</FieldLabel>}
      {canBeOff ? (
        <FilterChip
          label={label}
          chosen={value === undefined ? undefined : chosen}
          onPress={() => setOpen(true)}
        />
      ) : (
        <Chip
          label={chosen}
          aria-label={`${label}: ${chosen}`}
          icon={ChevronDown}
          onPress={() => setOpen(true)}
        />
      )}
      <FieldNote error={error} hint={hint} />
      {open && (
        <Dialog title={label} onClose={() => setOpen(false)} closeOnBackdrop>
          <Choices label={label} options={options} value={value} onChange={choose} />
        </Dialog>
      )}
    </Stack>
  );
}

interface FilterChipProps {
  label: string;
  /** Undefined while the filter is off. */
  chosen: string | undefined;
  onPress: () => void;
}

/** Shows a filter's name while it is off, and its choice in reverse print while it is on. */
export function FilterChip({ label, chosen, onPress }: FilterChipProps): ReactNode {
  const words = useWords();
  return (
    <Chip
      label={chosen ?? label}
      aria-label={`${label}: ${chosen ?? words.all}`}
      selected={chosen !== undefined}
      icon={ChevronDown}
      onPress={onPress}
    />
  );
}

/** The list in a `Select`'s dialog. */
export function Choices<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label}>
      <Ruled>
        {options.map((option) => (
          <Tappable
            key={option.label}
            role="radio"
            aria-checked={option.value === value}
            onPress={() => onChange(option.value)}
          >
            <Row padding="md" justify="space-between">
              <Stack gap="none" grow>
                <Text bold={option.value === value}>{option.label}</Text>
                <FieldNote hint={option.detail} />
              </Stack>
              {option.value === value && <Icon glyph={Check} />}
            </Row>
          </Tappable>
        ))}
      </Ruled>
    </View>
  );
}
