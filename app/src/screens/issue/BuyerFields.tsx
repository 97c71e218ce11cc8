import { INVOICE_TYPES, type InvoiceType } from '@einvoice/core/api/invoice';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTexts, useWords } from '../../i18n';
import { terms } from '../../i18n/terms';
import { useShortcut } from '../../keyboard/keys';
import { optionsOf, Segmented } from '../../ui';
import type { Draft } from './draft';
import { chooseType } from './edits';
import { SaleChoice, SaleField } from './fields';
import { applyEdit, useSaleForm, useSaleRules } from './form';
import { texts } from './texts';

export function BuyerFields({ onDone }: { onDone: () => void }): ReactNode {
  const t = useTexts(texts);
  const term = useTexts(terms);
  const words = useWords();
  const form = useSaleForm();
  const rules = useSaleRules();
  const type = useWatch<Draft, 'type'>({ name: 'type', exact: true });
  const [chosenByHand, setChosenByHand] = useState(false);

  function choose(choice: InvoiceType): void {
    setChosenByHand(true);
    applyEdit(form, chooseType(form.getValues(), choice, rules));
  }
  useShortcut('F8', () => choose(type === 'B2B' ? 'B2C' : 'B2B'));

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
            autoFocus={chosenByHand}
            onSubmitEditing={onDone}
          />
          <SaleField
            name="buyerName"
            label={term.buyerName}
            placeholder={t.optional}
            onSubmitEditing={onDone}
          />
          <SaleChoice
            name="pricesIncludeTax"
            label={term.pricesIncludeTax}
            options={[false, true].map((value) => ({ value, label: term.priceBasis(value) }))}
          />
        </>
      )}
    </>
  );
}
