import { isSameYear } from '@einvoice/core/allowances/outside/identity';
import type { OutsideSale } from '@einvoice/core/api/outside-invoice';
import type { FieldCode } from '@einvoice/core/api/problem';
import { isInvoiceNumber } from '@einvoice/core/invoice-number';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { DayField } from '../../../components/days/DayField';
import { FormField } from '../../../components/form/FormField';
import { useFieldTexts, useTexts } from '../../../i18n';
import { useObstacleTexts } from '../../../i18n/errors';
import { useAppNavigation } from '../../../navigation/routes';
import { useNumberedInvoice } from '../../../queries/numbered-invoice';
import { Button, Notice } from '../../../ui';
import { outsideTexts } from './texts';
import type { OutsideControl } from './values';

type Named = Pick<OutsideSale, 'number' | 'date'>;

interface NumberFieldsProps {
  control: OutsideControl;
  typed: Named;
  /** The date that the number has for its live allowances. */
  enteredDate?: string;
}

export function NumberFields({
  control,
  typed,
  enteredDate = typed.date,
}: NumberFieldsProps): ReactNode {
  const t = useTexts(outsideTexts);
  const fieldTexts = useFieldTexts();
  const { field, fieldState } = useController({ control, name: 'date' });
  const code = fieldState.error?.type as FieldCode | undefined;
  return (
    <>
      <FormField
        autoFocus
        control={control}
        name="number"
        label={t.number}
        keypad="code"
        causes={{ invalid_format: t.numberShape }}
      />
      <DayField
        label={t.date}
        value={field.value}
        error={enteredDate === typed.date ? code && fieldTexts[code] : t.enteredDate(enteredDate)}
        onChangeText={field.onChange}
      />
      {isInvoiceNumber(typed.number) && (
        <OwnInvoiceNotice number={typed.number} date={typed.date} />
      )}
    </>
  );
}

/** The server would refuse it too, but only after all the lines have been typed. */
function OwnInvoiceNotice({ number, date }: Named): ReactNode {
  const t = useTexts(outsideTexts);
  const obstacles = useObstacleTexts();
  const navigation = useAppNavigation();
  const own = useNumberedInvoice(number);
  // One that was abandoned may have had a number that the old system had used.
  if (!own || own.transmission === 'abandoned' || !isSameYear(own.period, date)) return null;
  return (
    <Notice tone="warn" text={obstacles.own_invoice}>
      <Button
        label={t.openInvoice}
        onPress={() => navigation.navigate('Invoice', { id: own.id })}
      />
    </Notice>
  );
}
