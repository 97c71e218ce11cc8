import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTexts } from '../../i18n';
import { terms } from '../../i18n/terms';
import { savePreferences } from '../../state';
import { FieldNote, Segmented, space, Text } from '../../ui';
import { useKnownCustomer } from './customer/look-up';
import type { Draft } from './draft';
import { Entries } from './Entries';
import { applyEdit, useSaleForm } from './form';
import { hasMenuPrice } from './line-draft';
import { texts } from './texts';

/** Whether a business buyer's prices include tax. */
export function PriceBasis(): ReactNode {
  const t = useTexts(texts);
  const term = useTexts(terms);
  const form = useSaleForm();
  const withTax = useWatch<Draft, 'pricesIncludeTax'>({ name: 'pricesIncludeTax' });
  const fromMenu = useWatch({ compute: ({ items }: Draft) => items.some(hasMenuPrice) });
  const customer = useKnownCustomer();

  function choose(pricesIncludeTax: boolean): void {
    applyEdit(form, { pricesIncludeTax, basisChosen: true });
    // A known customer has a basis of its own. The device remembers the one for all others.
    if (!customer) void savePreferences({ pricesIncludeTax });
  }

  // The other choice would tax the menu's prices twice.
  if (fromMenu && withTax) return <FieldNote hint={t.menuPricesIncludeTax} />;
  return (
    <Entries style={{ gap: space.xs }}>
      {customer?.pricesIncludeTax === !withTax && (
        <Text role="status" size="caption" color="warn" bold>
          {t.usualBasis(customer.pricesIncludeTax)}
        </Text>
      )}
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
