import type { OutsideSale } from '@einvoice/core/api/outside-invoice';
import type { FieldError } from '@einvoice/core/api/problem';
import { TAX_TYPES } from '@einvoice/core/api/terms';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { FormField } from '../../../components/form/FormField';
import { useFieldTexts, useTexts, useWords } from '../../../i18n';
import { terms } from '../../../i18n/terms';
import {
  booleanOptions,
  Button,
  Card,
  FieldNote,
  formatMoney,
  IconButton,
  optionsOf,
  Row,
  Rule,
  Ruled,
  Stack,
} from '../../../ui';
import { FormChoice, FormSwitch } from './choices';
import { outsideTexts } from './texts';
import { NEW_LINE, type OutsideControl } from './values';

interface SoldLinesCardProps {
  control: OutsideControl;
  sale: OutsideSale;
  errors: FieldError[];
}

export function SoldLinesCard({ control, sale, errors }: SoldLinesCardProps): ReactNode {
  const t = useTexts(outsideTexts);
  const term = useTexts(terms);
  const fieldTexts = useFieldTexts();
  const { fields, append, remove } = useFieldArray({ control, name: 'items' });
  const sumError = errors.find(({ field }) => field === 'items');
  const yesOrNo = (
    name: 'pricesIncludeTax' | 'customsClearance',
    word: (value: boolean) => string,
  ): ReactNode => (
    <FormChoice control={control} name={name} label={term[name]} options={booleanOptions(word)} />
  );
  return (
    <Card title={t.lines}>
      <FieldNote hint={t.linesHint} />
      {sale.type === 'B2B' && yesOrNo('pricesIncludeTax', term.priceBasis)}
      <Ruled>
        {fields.map(({ id }, index) => (
          <SoldLine
            key={id}
            control={control}
            index={index}
            onRemove={fields.length > 1 ? () => remove(index) : undefined}
          />
        ))}
      </Ruled>
      <FieldNote error={sumError && fieldTexts[sumError.code]} />
      <Button icon={Plus} label={t.addLine} onPress={() => append(NEW_LINE)} />
      <Stack gap="none">
        <FormSwitch control={control} name="hasTaxTypes" label={t.hasTaxTypes} />
        <FormSwitch control={control} name="hasRefunds" label={t.hasRefunds} />
      </Stack>
      {sale.items.some(({ taxType }) => taxType === 'zero') &&
        yesOrNo('customsClearance', term.customs)}
      <Rule />
      <FormField
        control={control}
        name="totalAmount"
        label={t.total}
        keypad="digits"
        hint={t.totalHint}
        causes={{ amount_mismatch: t.linesComeTo(formatMoney(sale.totalAmount)) }}
      />
    </Card>
  );
}

interface SoldLineProps {
  control: OutsideControl;
  index: number;
  onRemove?: () => void;
}

function SoldLine({ control, index, onRemove }: SoldLineProps): ReactNode {
  const t = useTexts(outsideTexts);
  const term = useTexts(terms);
  const words = useWords();
  const [hasTaxTypes, hasRefunds] = useWatch({ control, name: ['hasTaxTypes', 'hasRefunds'] });
  const path = `items.${index}` as const;
  return (
    <Stack role="group" aria-label={t.line(index + 1)} gap="sm">
      <FormField
        control={control}
        name={`${path}.description`}
        label={t.description}
        trailing={
          onRemove && <IconButton label={t.removeLine(index + 1)} icon={X} onPress={onRemove} />
        }
      />
      <Row gap="md" align="flex-start">
        <FormField
          grow
          selectTextOnFocus
          control={control}
          name={`${path}.quantity`}
          label={t.soldQuantity}
          keypad="decimal"
        />
        {/* A phone's decimal keypad has no minus sign. */}
        <FormField
          grow
          control={control}
          name={`${path}.unitPrice`}
          label={t.unitPrice}
          keypad="code"
          keyboardType="numbers-and-punctuation"
        />
      </Row>
      {hasTaxTypes && (
        <FormChoice
          hideLabel
          control={control}
          name={`${path}.taxType`}
          label={term.taxType}
          options={optionsOf(TAX_TYPES, words.taxType)}
        />
      )}
      {hasRefunds && (
        <FormField
          control={control}
          name={`${path}.refundedAmount`}
          label={t.refunded}
          keypad="digits"
          placeholder="0"
        />
      )}
    </Stack>
  );
}
