import type { ReactNode } from 'react';
import { useTexts } from '../../i18n';
import { terms } from '../../i18n/terms';
import type { SaleValues } from './values';
import { SaleField } from './fields';
import { texts } from './texts';

/** An address that came with the tax ID stands under it. Otherwise its field is folded away. */
export const hasFilledAddress = ({ type, filled }: SaleValues): boolean =>
  type === 'B2B' && Boolean(filled?.buyerAddress);

export function AddressField({ onDone }: { onDone: () => void }): ReactNode {
  return (
    <SaleField
      name="buyerAddress"
      label={useTexts(terms).buyerAddress}
      placeholder={useTexts(texts).optional}
      onSubmitEditing={onDone}
    />
  );
}
