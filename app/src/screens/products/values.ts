import type { Product, ProductDetails } from '@einvoice/core/api/product';
import type { TaxType } from '@einvoice/core/api/terms';
import { tidyFigure } from '@einvoice/core/money';
import { foldName } from '@einvoice/core/products/menu';
import { acceptProduct } from '@einvoice/core/products/product';
import type { UseFormReturn } from 'react-hook-form';
import { resolverOf } from '../../components/form/errors';
import { formatMoney } from '../../ui';

/** A product as it is typed. */
export type ProductValues = Record<Exclude<keyof ProductDetails, 'taxType'>, string> & {
  taxType: TaxType;
};

export type Form = UseFormReturn<ProductValues, unknown, ProductDetails>;

export const valuesOf = (product: Partial<ProductDetails>): ProductValues => ({
  name: product.name ?? '',
  price: String(product.price ?? ''),
  taxType: product.taxType ?? 'taxable',
  unit: product.unit ?? '',
  barcode: product.barcode ?? '',
  group: product.group ?? '',
});

export const resolver = resolverOf((values: ProductValues) =>
  acceptProduct({ ...values, price: tidyFigure(values.price) }),
);

/** Describes the product that has this name already, if one has. */
export function namesakeOf(name: string, others: Product[]): string | undefined {
  const wanted = foldName(name);
  const found = others.find((other) => foldName(other.name) === wanted);
  return found && [found.name, formatMoney(found.price), found.group].filter(Boolean).join(' · ');
}
