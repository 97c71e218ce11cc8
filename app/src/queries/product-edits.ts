import type { SoldItem } from '@einvoice/core/api/invoice';
import { MAX_PAGE_SIZE } from '@einvoice/core/api/page';
import type { Product, ProductDetails, ProductImport } from '@einvoice/core/api/product';
import { byGroup } from '@einvoice/core/products/menu';
import type { UseQueryResult } from '@tanstack/react-query';
import type { Backend } from '../backend/backend';
import type { NamedFile } from '../device/device';
import { useDevice } from '../state';
import { queryClient } from '../state/query-client';
import { useAction, type Action } from './action';
import { MENU_KEY } from './products';
import { useBackend, useServerQuery } from './server-query';

/** Shows a write at once, since a long menu takes a while to read again. */
function amendMenu(amend: (menu: Product[]) => Product[]): void {
  queryClient.setQueryData<Product[]>(MENU_KEY, (menu) => menu && amend(menu));
}

/** For after many writes, so that the list does not first say that it is empty. */
const rereadMenu = (): Promise<void> => queryClient.refetchQueries({ queryKey: MENU_KEY });

const without = (menu: Product[], id: string): Product[] =>
  menu.filter((product) => product.id !== id);

/**
 * Puts each group's products side by side, so that it keeps its place when its first product
 * leaves. Gives an `order` that is after them all.
 */
async function gatherGroups(backend: Backend): Promise<number> {
  const { items } = await backend.listProducts({});
  const ids = byGroup(items).map(({ id }) => id);
  if (items.every(({ id }, at) => id === ids[at])) return (items.at(-1)?.order ?? 0) + 1;
  await backend.orderProducts({ body: { ids } });
  return ids.length + 1;
}

/** Adds a product, or changes `former`. In a group that is new to it, it comes last. */
export function useSaveProduct(
  former: Product | undefined,
  onDone: (saved: Product) => void,
): Action<ProductDetails> {
  const backend = useBackend();
  return useAction(
    async (body) => {
      if (!former) return backend.addProduct({ body });
      const order = body.group === former.group ? undefined : await gatherGroups(backend);
      return backend.changeProduct({ id: former.id, body: { ...body, order } });
    },
    (saved) => {
      amendMenu((menu) =>
        former
          ? menu.map((product) => (product.id === saved.id ? saved : product))
          : [...without(menu, saved.id), saved],
      );
      onDone(saved);
    },
  );
}

export function useDeleteProduct(): (id: string) => Promise<void> {
  const backend = useBackend();
  return async (id) => {
    await gatherGroups(backend);
    await backend.deleteProduct({ id });
    amendMenu((menu) => without(byGroup(menu), id));
  };
}

/** It runs with the whole menu, in its new order. */
export function useOrderProducts(onDone: () => void): Action<Product[]> {
  const backend = useBackend();
  return useAction(async (menu) => {
    await backend.orderProducts({ body: { ids: menu.map(({ id }) => id) } });
    amendMenu(() => menu);
  }, onDone);
}

export const useAllSoldItems = (): UseQueryResult<SoldItem[]> =>
  useServerQuery(
    ['all-sold-items'],
    async (backend) => (await backend.listSoldItems({ query: { limit: MAX_PAGE_SIZE } })).items,
  );

/** It skips names that the menu has, so that a second try after a broken one adds nothing twice. */
export function useAddProducts(onDone: () => void): Action<ProductDetails[]> {
  const backend = useBackend();
  return useAction(async (products) => {
    const names = new Set((await backend.listProducts({})).items.map(({ name }) => name));
    for (const body of products) if (!names.has(body.name)) await backend.addProduct({ body });
    await rereadMenu();
  }, onDone);
}

export interface ImportPreview extends ProductImport {
  file: NamedFile;
}

/** Asks for a spreadsheet, and finds out what importing it would do. */
export function usePreviewImport(onPreview: (preview: ImportPreview) => void): Action {
  const backend = useBackend();
  const device = useDevice();
  return useAction(async () => {
    const file = await device.pickFile();
    if (!file) return;
    onPreview({
      file,
      ...(await backend.importProducts({ query: { preview: true }, body: file })),
    });
  });
}

export function useImportProducts(onDone: () => void): Action<NamedFile> {
  const backend = useBackend();
  return useAction(async (body) => {
    await backend.importProducts({ body });
    await rereadMenu();
  }, onDone);
}

export function useExportProducts(): Action {
  const backend = useBackend();
  const device = useDevice();
  return useAction(async () => device.save(await backend.getProductsCsv({})));
}
