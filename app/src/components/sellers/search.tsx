import type { Seller } from '@einvoice/core/api/terms';
import { tidyCode } from '@einvoice/core/text';
import { useState, type ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { Field, type FieldProps } from '../../ui';
import { sellerTexts } from './texts';

/** So many fit on a phone's screen, and need no search. */
const FEW = 6;

interface SellerSearch<Item> {
  found: Item[];
  field: (props?: Partial<FieldProps>) => ReactNode;
}

export function useSellerSearch<Item extends Omit<Seller, 'address'>>(
  sellers: Item[],
): SellerSearch<Item> {
  const t = useTexts(sellerTexts);
  const [typed, setTyped] = useState('');
  const found = sellers.filter(({ name, taxId }) =>
    tidyCode(`${name} ${taxId}`).includes(tidyCode(typed)),
  );
  return {
    found,
    field: (props) =>
      (sellers.length > FEW || typed !== '') && (
        <Field
          hideLabel
          label={t.search}
          placeholder={t.search}
          keypad="search"
          hint={found.length === 0 ? t.noMatch : undefined}
          value={typed}
          onChangeText={setTyped}
          {...props}
        />
      ),
  };
}
