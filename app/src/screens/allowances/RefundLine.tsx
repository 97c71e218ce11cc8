import { isAllReturned, openUnits, type RefundableLine } from '@einvoice/core/allowances/returns';
import { REFUND_KINDS } from '@einvoice/core/api/allowance';
import type { FieldCode } from '@einvoice/core/api/problem';
import type { ReactNode } from 'react';
import { useFieldTexts, useTexts } from '../../i18n';
import {
  Field,
  Figure,
  formatMoney,
  formatNumber,
  optionsOf,
  Row,
  Segmented,
  Stack,
  SwitchRow,
  Text,
} from '../../ui';
import {
  amountLimit,
  fullEntry,
  withAmount,
  withKind,
  withQuantity,
  type Entry,
} from './refund-entries';
import { refundTexts } from './refund-texts';
import { texts } from './texts';

/** A line of a full refund. */
export function RemainingLine({ line }: { line: RefundableLine }): ReactNode {
  const t = useTexts(refundTexts);
  const { units } = useTexts(texts);
  const { kind, quantity, amount } = fullEntry(line);
  return (
    <Row align="flex-start">
      <Stack gap="none" grow>
        <Text>{line.description}</Text>
        {line.remaining > 0 && <Text bold>{units(kind, formatNumber(quantity))}</Text>}
        <Text size="caption" color="faded">
          {t.remains(formatMoney(line.remaining), formatMoney(line.paid))}
        </Text>
      </Stack>
      <Figure>{formatNumber(amount)}</Figure>
    </Row>
  );
}

interface RefundLineProps {
  line: RefundableLine;
  /** Undefined while the line is not being refunded. */
  entry: Entry | undefined;
  errorCodeOf: (field: keyof Entry) => FieldCode | undefined;
  onChange: (entry: Entry | undefined) => void;
}

/** A line of a partial refund. */
export function RefundLine({ entry, ...props }: RefundLineProps): ReactNode {
  const t = useTexts(refundTexts);
  const { line, onChange } = props;
  return (
    <Stack role="group" aria-label={line.description} gap="sm">
      <SwitchRow
        label={line.description}
        hint={t.remains(formatMoney(line.remaining), formatMoney(line.paid))}
        disabled={line.remaining === 0}
        value={entry !== undefined}
        onChange={(on) => onChange(on ? fullEntry(line) : undefined)}
      />
      {entry && <EntryFields {...props} entry={entry} />}
    </Stack>
  );
}

function EntryFields({
  line,
  entry,
  errorCodeOf,
  onChange,
}: RefundLineProps & { entry: Entry }): ReactNode {
  const t = useTexts(refundTexts);
  const fieldTexts = useFieldTexts();

  function errorOf(
    field: keyof Entry,
    own: Partial<Record<FieldCode, string>>,
  ): string | undefined {
    const code = errorCodeOf(field);
    return code && (own[code] ?? fieldTexts[code]);
  }

  const amountError = errorOf('amount', {
    too_large: t.atMost(formatMoney(amountLimit(line, entry))),
    invalid_format: t.wholeDollars,
  });
  return (
    <>
      {!isAllReturned(line) && (
        <Segmented
          hideLabel
          label={t.kind}
          options={optionsOf(REFUND_KINDS, t.kinds)}
          value={entry.kind}
          hint={t.kindHints[entry.kind]}
          onChange={(kind) => onChange(withKind(line, entry, kind))}
        />
      )}
      <Row gap="md" align="flex-start">
        <Field
          grow
          selectTextOnFocus
          label={t.quantity}
          keypad="decimal"
          value={entry.quantity}
          error={errorOf('quantity', { too_large: t.atMost(formatNumber(openUnits(line))) })}
          onChangeText={(quantity) => onChange(withQuantity(line, entry, quantity))}
        />
        <Field
          grow
          selectTextOnFocus
          label={t.amount}
          keypad="digits"
          value={entry.amount}
          hint={entry.amount === '' ? t.typeAmount : undefined}
          error={entry.amount === '' ? undefined : amountError}
          onChangeText={(amount) => onChange(withAmount(line, entry, amount))}
        />
      </Row>
    </>
  );
}
