import { INVOICE_TYPES, type InvoiceType, type Sale } from '@einvoice/core/api/invoice';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTexts, useWords } from '../../i18n';
import { terms } from '../../i18n/terms';
import { usePreferences } from '../../state';
import { optionsOf, Segmented } from '../../ui';
import { useCarrierNotes } from './carrier-notes';
import { CustomerFields } from './customer/CustomerFields';
import { detailsFor } from './customer/filling';
import { useCustomerFilling } from './customer/look-up';
import type { SaleValues } from './values';
import { chooseType } from './edits';
import { SaleField, useFieldFocus } from './fields';
import { applyEdit, useEntryShortcut, useSaleForm, useSaleRules } from './form';
import { rebase } from './price-basis';
import { texts } from './texts';

export function BuyerFields({
  replaced,
  onDone,
}: {
  replaced?: Sale;
  onDone: () => void;
}): ReactNode {
  const t = useTexts(texts);
  const term = useTexts(terms);
  const words = useWords();
  const form = useSaleForm();
  const rules = useSaleRules();
  const notes = useCarrierNotes();
  const usuallyWithTax = usePreferences(({ pricesIncludeTax }) => pricesIncludeTax);
  const type = useWatch<SaleValues, 'type'>({ name: 'type', exact: true });
  const [taxIdField, focusTaxId] = useFieldFocus();
  useCustomerFilling();

  function choose(choice: InvoiceType): void {
    if (choice === 'B2B') focusTaxId();
    if (choice === type) return;
    const values = form.getValues();
    const { carrierType } = values;
    const edit = {
      ...chooseType(values, choice, rules),
      ...rebase(values, choice, usuallyWithTax),
      ...detailsFor(values, choice),
    };
    applyEdit(form, edit);
    if (choice === 'B2B' && edit.carrierType !== carrierType) notes.notForBusiness(carrierType);
  }
  useEntryShortcut('F8', () => choose('B2B'));

  return (
    <>
      <Segmented
        label={t.buyer}
        options={optionsOf(INVOICE_TYPES, words.invoiceType)}
        value={type}
        onChange={choose}
      />
      {type === 'B2B' && (
        <>
          <SaleField
            name="buyerTaxId"
            label={term.buyerTaxId}
            keypad="digits"
            format={t.formats.buyerTaxId}
            ref={taxIdField}
            onSubmitEditing={onDone}
          />
          <CustomerFields replaced={replaced} onDone={onDone} />
        </>
      )}
    </>
  );
}
