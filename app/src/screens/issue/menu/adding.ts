import type { Product } from '@einvoice/core/api/product';
import { useCallback } from 'react';
import { useTexts } from '../../../i18n';
import { toast } from '../../../ui';
import { useFeedback } from '../feedback';
import { applyEdit, useSaleForm } from '../form';
import { basisOf } from '../price-basis';
import { addProduct } from './products';
import { menuTexts } from './texts';

/** Gives the function that puts a tapped or scanned product on the sale. */
export function useAddProduct(): (product: Product) => void {
  const t = useTexts(menuTexts);
  const form = useSaleForm();
  return useCallback(
    (product) => {
      const draft = form.getValues();
      if (basisOf(draft) === false) toast(t.taxPutIn);
      applyEdit(form, addProduct(draft, product));
      useFeedback.setState({ added: { productId: product.id } });
    },
    [form, t],
  );
}
