import type { RefundableLine } from '@einvoice/core/allowances/refundable';
import type { FieldCode } from '@einvoice/core/api/problem';
import type { ReactNode } from 'react';
import { useFieldTexts, useTexts } from '../../i18n';
import { Field, Figure, formatMoney, formatNumber, Row, Stack, SwitchRow, Text } from '../../ui';
import { fullEntry, withQuantity, type Entry } from './refund-entries';
import { refundTexts } from './texts';

/** A line of a full refund. */
export function RemainingLine({ line }: { line: RefundableLine }): ReactNode {
  const t = useTexts(refundTexts);
  return (
    <Row align="flex-start">
      <Stack gap="none" grow>
        <Text>{line.description}</Text>
        <Text size="caption" color="faded">
          {t.remains(formatMoney(line.remaining), formatMoney(line.paid))}
        </Text>
      </Stack>
      <Figure>{formatNumber(line.remaining)}</Figure>
    </Row>
  );
}

interface RefundLineProps {
  line: RefundableLine;
  /** Undefined while the line is not being refunded. */
  entry: Entry | undefined;
  faultOf: (field: keyof Entry) => FieldCode | undefined;
  onChange: (entry: Entry | undefined) => void;
}

/** A line of a partial refund. */
export function RefundLine({ line, entry, faultOf, onChange }: RefundLineProps): ReactNode {
  const t = useTexts(refundTexts);
  const fieldTexts = useFieldTexts();
  const remaining = formatMoney(line.remaining);

  function errorOf(
    field: keyof Entry,
    own: Partial<Record<FieldCode, string>>,
  ): string | undefined {
    const code = faultOf(field);
    return code && (own[code] ?? fieldTexts[code]);
  }

  return (
    <Stack role="group" aria-label={line.description} gap="sm">
      <SwitchRow
        label={line.description}
        hint={t.remains(remaining, formatMoney(line.paid))}
        disabled={line.remaining === 0}
        value={entry !== undefined}
        onChange={(on) => onChange(on ? fullEntry(line) : undefined)}
      />
      {entry && (
        <Row gap="md" align="flex-start">
          <Field
            grow
            selectTextOnFocus
            label={t.quantity}
            keypad="decimal"
            value={entry.quantity}
            error={errorOf('quantity', { too_large: t.atMost(formatNumber(line.quantity)) })}
            onChangeText={(quantity) => onChange(withQuantity(line, entry, quantity))}
          />
          <Field
            grow
            selectTextOnFocus
            label={t.amount}
            keypad="digits"
            value={entry.amount}
            error={errorOf('amount', {
              too_large: t.atMost(remaining),
              invalid_format: t.wholeDollars,
            })}
            onChangeText={(amount) => onChange({ ...entry, amount })}
          />
        </Row>
      )}
    </Stack>
  );
}
