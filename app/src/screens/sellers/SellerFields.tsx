import { tidyCode } from '@einvoice/core/text';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { FormField } from '../../components/form/FormField';
import { useFieldTexts, useTexts } from '../../i18n';
import { useSeller, useSellers } from '../../state';
import { Card, FieldNote, SwitchRow } from '../../ui';
import { formTexts } from './form-texts';
import type { SellerControl, TextName } from './values';

interface SellerFieldsProps {
  control: SellerControl;
  isNew: boolean;
  focus: (name: TextName) => void;
}

export function SellerFields({ control, isNew, focus }: SellerFieldsProps): ReactNode {
  const t = useTexts(formTexts);
  const head = useSeller(tidyCode(useWatch({ control, name: 'headTaxId' })));
  const field = (name: TextName, next?: TextName) => ({
    control,
    name,
    label: t.label[name],
    ...(next && ({ enterKeyHint: 'next', onSubmitEditing: () => focus(next) } as const)),
  });
  return (
    <>
      <Card>
        {isNew && (
          <FormField
            {...field('taxId', 'name')}
            autoFocus
            keypad="digits"
            hint={t.taxIdHint}
            causes={{ invalid_format: t.digits(8) }}
          />
        )}
        <FormField {...field('name', 'address')} hint={t.nameHint} />
        <FormField {...field('address', 'qrAesKey')} />
        <FormField
          {...field('qrAesKey', 'taxRegistration')}
          keypad="code"
          autoComplete="off"
          hint={isNew ? t.qrAesKeyHint : t.keptIfEmpty}
          causes={{ invalid_format: t.qrAesKeyFormat }}
        />
        <FormField
          {...field('taxRegistration', 'headTaxId')}
          keypad="digits"
          hint={t.taxRegistrationHint}
          causes={{ invalid_format: t.digits(9) }}
        />
        <FormField
          {...field('headTaxId')}
          keypad="digits"
          hint={head ? t.branchOf(head.name) : t.headHint}
          causes={{ invalid_format: t.digits(8), not_allowed: t.branchOfBranch }}
        />
      </Card>
      <Printers control={control} />
    </>
  );
}

function Printers({ control }: { control: SellerControl }): ReactNode {
  const t = useTexts(formTexts);
  const { invalid_choice } = useFieldTexts();
  // The first seller may use every printer that the server has.
  const all = useSellers()[0]?.printers ?? [];
  const { field, fieldState } = useController({ control, name: 'printers' });
  if (all.length === 0) return null;
  return (
    <Card title={t.label.printers}>
      {all.map((name) => (
        <SwitchRow
          key={name}
          label={name}
          value={field.value.includes(name)}
          onChange={(on) =>
            field.onChange(all.filter((each) => (each === name ? on : field.value.includes(each))))
          }
        />
      ))}
      <FieldNote hint={t.printersHint} error={fieldState.error && invalid_choice} />
    </Card>
  );
}
