import type { Product } from '@einvoice/core/api/product';
import { GOODS } from '@einvoice/core/invoices/lines';
import { tidyFigure } from '@einvoice/core/money';
import { useCallback } from 'react';
import { useTexts } from '../../../i18n';
import { toast } from '../../../ui';
import { showSale, useFeedback } from '../feedback';
import { applyEdit, useSaleForm, type SaleForm } from '../form';
import { blankLine } from '../line-values';
import { basisOf } from '../price-basis';
import { addProduct, freeIndex } from './products';
import { menuTexts } from './texts';

/** Gives the function that puts a tapped or scanned product on the sale. */
export function useAddProduct(): (product: Product) => void {
  const t = useTexts(menuTexts);
  const form = useSaleForm();
  return useCallback(
    (product) => {
      const values = form.getValues();
      const edit = addProduct(values, product);
      if (basisOf(values) === false && edit.pricesIncludeTax) toast(t.taxPutIn);
      applyEdit(form, edit);
      useFeedback.setState({ added: { name: product.name, search: values.search } });
    },
    [form, t],
  );
}

/** What is typed in the search, if it could be a price. */
export const amountIn = (search: string): string | undefined =>
  /^[1-9]\d{0,6}(\.\d+)?$/.exec(tidyFigure(search))?.[0];

/** Adds goods that are not on the menu, and asks for their price if none is given. */
export function addAmount(form: SaleForm, unitPrice = ''): void {
  const items = [...form.getValues('items')];
  const index = freeIndex(items);
  items[index] = { ...blankLine(), description: GOODS, unitPrice };
  applyEdit(form, { items, search: '' });
  if (unitPrice) return;
  showSale(true);
  // The field is not there until the line has been drawn.
  setTimeout(() => form.setFocus(`items.${index}.unitPrice`));
}
