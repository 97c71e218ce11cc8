import type { ReactNode } from 'react';
import { useFieldTexts, useTexts } from '../../i18n';
import { Chip, Field, FieldLabel, Row, Stack } from '../../ui';
import { consentOf, type ConsentEntry, type Way } from './consent';
import { consentTexts } from './texts';

const WAYS = Object.keys(consentTexts.en.ways) as Way[];

interface ConsentFieldsProps {
  entry: ConsentEntry;
  onChange: (entry: ConsentEntry) => void;
  onDone?: () => void;
}

/** Nothing is chosen to begin with, and a second tap takes a choice back. */
export function ConsentFields({ entry, onChange, onDone }: ConsentFieldsProps): ReactNode {
  const t = useTexts(consentTexts);
  const fieldTexts = useFieldTexts();
  const { error } = consentOf(entry);
  return (
    <Stack role="group" aria-label={t.label} gap="sm">
      <FieldLabel>{t.label}</FieldLabel>
      <Row wrap>
        {WAYS.map((way) => (
          <Chip
            key={way}
            label={t.ways[way]}
            aria-pressed={way === entry.way}
            selected={way === entry.way}
            onPress={() => onChange({ ...entry, way: way === entry.way ? undefined : way })}
          />
        ))}
      </Row>
      <Field
        hideLabel
        label={t.details}
        placeholder={t.detailsHint}
        value={entry.details}
        error={error && fieldTexts[error]}
        onChangeText={(details) => onChange({ ...entry, details })}
        onSubmitEditing={onDone}
      />
    </Stack>
  );
}
