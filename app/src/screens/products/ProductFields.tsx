import type { Product } from '@einvoice/core/api/product';
import { TAX_TYPES } from '@einvoice/core/api/terms';
import { MAX_UNIT_LENGTH } from '@einvoice/core/invoices/lines';
import { MAX_PRODUCTS } from '@einvoice/core/products/product';
import { tidyCode } from '@einvoice/core/text';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { FormField } from '../../components/form/FormField';
import { ScanButton } from '../../components/ScanButton';
import { useTexts, useWords } from '../../i18n';
import { KeyCatcher } from '../../keyboard/relays';
import { useKeyboardScanner } from '../../keyboard/scanner';
import { Card, optionsOf, Row, Segmented, Stack, Text } from '../../ui';
import { formTexts } from './form-texts';
import { GroupChips } from './GroupChips';
import { texts } from './texts';
import { namesakeOf, type ProductValues, type Form } from './values';

interface ProductFieldsProps {
  form: Form;
  /** The rest of the menu. */
  others: Product[];
  autoFocus: boolean;
  onSubmit: () => void;
}

export function ProductFields({
  form,
  others,
  autoFocus,
  onSubmit,
}: ProductFieldsProps): ReactNode {
  const t = { ...useTexts(texts), ...useTexts(formTexts) };
  const words = useWords();
  const { control, getValues, setFocus } = form;
  const [name, barcode, group, taxType] = useWatch({
    control,
    name: ['name', 'barcode', 'group', 'taxType'],
  });
  const namesake = namesakeOf(name, others);
  const code = tidyCode(barcode);
  const holder = others.find((other) => other.barcode === code);
  const taken = holder && t.barcodeTaken(holder.name);

  function enter(entries: Partial<ProductValues>): void {
    for (const [field, value] of Object.entries(entries) as [keyof ProductValues, string][]) {
      form.setValue(field, value, { shouldDirty: true });
      form.clearErrors(field);
    }
  }

  /** Goes to the first entry that a product needs and lacks. False if there is none. */
  function goToMissing(): boolean {
    const missing = (['name', 'price'] as const).find((field) => !getValues(field).trim());
    if (missing) setFocus(missing);
    return missing !== undefined;
  }

  /** A scan is the barcode, whichever field its keys fell into. It never saves. */
  function takeCode(scanned: string, before?: ProductValues): true {
    enter({ ...before, barcode: scanned });
    goToMissing();
    return true;
  }
  useKeyboardScanner({ snapshot: () => ({ ...getValues() }), onCode: takeCode });

  const saving = { control, onSubmitEditing: () => goToMissing() || onSubmit() };
  return (
    <Card>
      <Stack gap="xs">
        <FormField
          control={control}
          name="name"
          label={t.field.name}
          autoFocus={autoFocus}
          enterKeyHint="next"
          onSubmitEditing={() => goToMissing() || setFocus('price')}
          causes={{ too_many: t.full(t.count(MAX_PRODUCTS)) }}
        />
        {namesake !== undefined && (
          <Text role="status" size="caption" color="warn">
            {t.namesake(namesake)}
          </Text>
        )}
      </Stack>
      <Row gap="md" align="flex-start">
        <FormField
          {...saving}
          grow
          name="price"
          label={t.field.price}
          keypad="decimal"
          causes={{ invalid_format: t.priceFormat, too_small: t.negative }}
        />
        <FormField
          {...saving}
          grow
          name="unit"
          label={t.field.unit}
          placeholder={t.optional}
          causes={{ too_long: words.atMost(MAX_UNIT_LENGTH) }}
        />
      </Row>
      <FormField
        control={control}
        name="barcode"
        label={t.field.barcode}
        keypad="code"
        placeholder={t.optional}
        hint={taken}
        causes={{ invalid_format: t.barcodeFormat, duplicate: taken }}
        // A slow scanner cannot be told from typing, so Enter never saves from here.
        onSubmitEditing={goToMissing}
        trailing={<ScanButton label={t.scan} onCode={(scanned) => takeCode(scanned)} />}
      />
      <Segmented
        label={t.field.taxType}
        options={optionsOf(TAX_TYPES, words.taxType)}
        value={taxType}
        onChange={(taxType) => enter({ taxType })}
      />
      <Stack gap="sm">
        <FormField {...saving} name="group" label={t.field.group} placeholder={t.groupHint} />
        <GroupChips menu={others} value={group} onChange={(group) => enter({ group })} />
      </Stack>
      <KeyCatcher />
    </Card>
  );
}
