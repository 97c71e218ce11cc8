import type { ProductImport } from '@einvoice/core/api/product';
import { planMenuImport, type ListedProduct } from '@einvoice/core/products/import';
import { v7 as uuid } from 'uuid';
import type { Store } from '../store/store';
import { editMenu, toProduct } from './menu';

export const importMenu = (
  store: Store,
  listed: ListedProduct[],
  preview = false,
): Promise<ProductImport> =>
  editMenu(store, async (trx) => {
    const menu = (await trx.products.all()).map(toProduct);
    const { added, changed, report } = planMenuImport(listed, menu);

    if (!preview) {
      const next = (menu.at(-1)?.order ?? 0) + 1;
      await trx.products.replace(changed);
      await trx.products.add(
        added.map((product, at) => ({ ...product, id: uuid(), order: next + at })),
      );
    }
    return report;
  });
