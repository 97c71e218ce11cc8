import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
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
 * As a `filter` it is a bare chip, which shows its label for as long as the value is undefined.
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

  function choose(choice: Value): void {
    setOpen(false);
    onChange(choice);
  }

  return (
    <Stack gap="xs" style={{ maxWidth: '100%' }}>
      {!filter && <FieldLabel>{label}</FieldLabel>}
      <Chip
        label={filter && value === undefined ? label : chosen}
        aria-label={`${label}: ${chosen}`}
        icon={ChevronDown}
        onPress={() => setOpen(true)}
      />
      <FieldNote error={error} hint={hint} />
      {open && (
        <Dialog title={label} onClose={() => setOpen(false)} closeOnBackdrop>
          <Options label={label} options={options} value={value} onChange={choose} />
        </Dialog>
      )}
    </Stack>
  );
}

function Options<Value>({ label, options, value, onChange }: ChoiceProps<Value>): ReactNode {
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
              <Text bold={option.value === value}>{option.label}</Text>
              {option.value === value && <Icon glyph={Check} />}
            </Row>
          </Tappable>
        ))}
      </Ruled>
    </View>
  );
}
