import { useLayoutEffect, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTexts } from '../../i18n';
import { terms } from '../../i18n/terms';
import { savePreferences } from '../../state';
import { booleanOptions, Segmented, space, Text } from '../../ui';
import { useKnownCustomer } from './customer/look-up';
import type { SaleValues } from './values';
import { Entries } from './Entries';
import { applyEdit, useSaleForm } from './form';
import { chooseBasis, isOnMenuBasis, releaseBasis } from './price-basis';
import { texts } from './texts';

/** Whether a business buyer's prices include tax. */
export function PriceBasis(): ReactNode {
  const t = useTexts(texts);
  const term = useTexts(terms);
  const form = useSaleForm();
  const withTax = useWatch<SaleValues, 'pricesIncludeTax'>({ name: 'pricesIncludeTax' });
  const forced = useWatch({
    compute: (values: SaleValues) => isOnMenuBasis(values) && !chooseBasis(values, false),
  });
  const customer = useKnownCustomer();

  const released = useWatch({ compute: (values: SaleValues) => releaseBasis(values) !== null });
  useLayoutEffect(() => {
    if (released) applyEdit(form, releaseBasis(form.getValues()) ?? {});
  }, [form, released]);

  function choose(pricesIncludeTax: boolean): void {
    applyEdit(form, {
      ...chooseBasis(form.getValues(), pricesIncludeTax),
      basisChosen: true,
      heldWithTax: false,
    });
    // A known customer has a basis of its own. The device remembers the one for all others.
    if (!customer) void savePreferences({ pricesIncludeTax });
  }

  const warning = customer?.pricesIncludeTax === !withTax && (
    <Text role="status" size="caption" color="warn" bold>
      {forced ? t.menuPricesIncludeTax : t.usualBasis(customer.pricesIncludeTax)}
    </Text>
  );
  if (forced) return warning;
  return (
    <Entries style={{ flexGrow: 1, maxWidth: '100%', gap: space.xs }}>
      {warning}
      <Segmented
        hideLabel
        label={term.pricesIncludeTax}
        options={booleanOptions(term.priceBasis)}
        value={withTax}
        onChange={choose}
      />
    </Entries>
  );
}
