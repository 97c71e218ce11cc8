import { ZERO_TAX_REASONS } from '@einvoice/core/api/invoice';
import { TAX_TYPES } from '@einvoice/core/api/terms';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTexts, useWords } from '../../i18n';
import { terms } from '../../i18n/terms';
import { booleanOptions, Card, optionsOf, Segmented } from '../../ui';
import type { SaleValues } from './values';
import { EmailField, useIsMember } from './EmailField';
import { SaleChoice, SaleField } from './fields';
import { applyEdit, useSaleForm } from './form';
import { chooseTaxType, hasZeroRated } from './tax-types';
import { texts } from './texts';

/** What most sales leave alone. */
export function TaxCard({
  onDone,
  children,
}: {
  onDone: () => void;
  children: ReactNode;
}): ReactNode {
  const t = useTexts(texts);
  const term = useTexts(terms);
  const words = useWords();
  const form = useSaleForm();
  const taxType = useWatch<SaleValues, 'taxType'>({ name: 'taxType' });
  const type = useWatch<SaleValues, 'type'>({ name: 'type', exact: true });
  const zeroRated = useWatch({ compute: hasZeroRated });
  // A business's address, and a member's, stand in the card above.
  const asksForEmail = !useIsMember() && type === 'B2C';
  return (
    <Card>
      <Segmented<SaleValues['taxType']>
        value={taxType}
        onChange={(choice) => applyEdit(form, chooseTaxType(form.getValues(), choice))}
        label={term.taxType}
        options={[...optionsOf(TAX_TYPES, words.taxType), { value: 'mixed', label: t.byLine }]}
      />
      {zeroRated && (
        <>
          <SaleChoice
            name="customsClearance"
            label={term.customsClearance}
            options={booleanOptions(term.customs)}
          />
          <SaleChoice
            inDialog
            name="zeroTaxReason"
            label={term.zeroTaxReason}
            options={optionsOf(ZERO_TAX_REASONS, term.zeroTaxReasons)}
          />
        </>
      )}
      {asksForEmail && <EmailField onDone={onDone} />}
      <SaleField
        name="remark"
        label={term.remark}
        placeholder={t.optional}
        onSubmitEditing={onDone}
      />
      {children}
    </Card>
  );
}
