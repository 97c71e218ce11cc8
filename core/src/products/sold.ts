import Big from 'big.js';
import type { SoldItem } from '../api/invoice';
import type { Product, ProductDetails } from '../api/product';
import { FieldErrors } from '../field-errors';
import { GOODS } from '../invoices/lines';
import { foldName } from './menu';
import { readProduct } from './product';

export interface SoldProduct {
  product: ProductDetails;
  /** The price that it was sold at, if tax came on top. */
  beforeTax: string | null;
}

/** The sold items that the menu lacks and could have. A discount, for one, it could not. */
export function productsFromSold(sold: SoldItem[], menu: Pick<Product, 'name'>[]): SoldProduct[] {
  const names = new Set([GOODS, ...menu.map(({ name }) => foldName(name))]);
  return sold.flatMap(({ description: name, unitPrice, taxType, pricesIncludeTax }) => {
    const beforeTax = taxType === 'taxable' && !pricesIncludeTax ? unitPrice : null;
    // Not rounded, so that taking the tax off gives the same price again.
    const price = beforeTax ? new Big(beforeTax).times('1.05').toFixed() : unitPrice;
    const errors = new FieldErrors();
    const product = readProduct({ name, price, taxType }, errors);
    if (errors.list.length > 0 || names.has(foldName(name))) return [];
    names.add(foldName(name));
    return { product, beforeTax };
  });
}
