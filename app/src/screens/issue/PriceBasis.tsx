import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTexts } from '../../i18n';
import { terms } from '../../i18n/terms';
import { savePreferences } from '../../state';
import { Segmented } from '../../ui';
import type { Draft } from './draft';
import { Entries } from './Entries';
import { applyEdit, useSaleForm } from './form';

/** Whether a business buyer's prices include tax. The device remembers the choice. */
export function PriceBasis(): ReactNode {
  const term = useTexts(terms);
  const form = useSaleForm();
  const withTax = useWatch<Draft, 'pricesIncludeTax'>({ name: 'pricesIncludeTax' });

  function choose(pricesIncludeTax: boolean): void {
    applyEdit(form, { pricesIncludeTax });
    void savePreferences({ pricesIncludeTax });
  }

  return (
    <Entries>
      <Segmented
        hideLabel
        label={term.pricesIncludeTax}
        options={[false, true].map((value) => ({ value, label: term.priceBasis(value) }))}
        value={withTax}
        onChange={choose}
      />
    </Entries>
  );
}
