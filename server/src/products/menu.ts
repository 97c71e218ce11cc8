import type { Product, ProductDetails, ProductRequest } from '@einvoice/core/api/product';
import { acceptProduct, barcodeTaken, MAX_PRODUCTS } from '@einvoice/core/products/product';
import { invalidField } from '@einvoice/core/refusal';
import { v7 as uuid } from 'uuid';
import type { Store, Transaction } from '../store/store';

export const toProduct = (row: Product): Product => ({
  id: row.id,
  name: row.name,
  price: row.price,
  taxType: row.taxType,
  unit: row.unit,
  barcode: row.barcode,
  group: row.group,
  order: row.order,
});

/** One change at a time, since each looks at the rest of the menu. */
export const editMenu = <Result>(
  store: Store,
  edit: (trx: Transaction) => Promise<Result>,
): Promise<Result> =>
  store.transaction(async (trx) => {
    await trx.lock('menu');
    return edit(trx);
  });

async function refuseTakenBarcode(
  trx: Transaction,
  id: string,
  barcode: string | null,
): Promise<void> {
  const holder = barcode && (await trx.products.withBarcode(barcode));
  if (holder && holder.id !== id.toLowerCase()) throw barcodeTaken(holder);
}

/** Without an `order`, it goes last. */
export async function addProduct(
  trx: Transaction,
  details: ProductDetails,
  order?: number | null,
): Promise<Product> {
  const { count, lastOrder } = await trx.products.extent();
  if (count >= MAX_PRODUCTS) {
    throw invalidField('name', 'too_many', `A menu holds at most ${MAX_PRODUCTS} products.`);
  }
  const product = { id: uuid(), ...details, order: order ?? lastOrder + 1 };
  await refuseTakenBarcode(trx, product.id, product.barcode);
  await trx.products.add([product]);
  return product;
}

export function changeProduct(store: Store, id: string, request: ProductRequest): Promise<Product> {
  const details = acceptProduct(request);
  return editMenu(store, async (trx) => {
    await refuseTakenBarcode(trx, id, details.barcode);
    return toProduct(
      await trx.products.update(id, { ...details, order: request.order ?? undefined }),
    );
  });
}
