import type { SoldItem } from '@einvoice/core/api/invoice';
import { MAX_PAGE_SIZE } from '@einvoice/core/api/page';
import type { Product, ProductDetails, ProductImport } from '@einvoice/core/api/product';
import { byGroup } from '@einvoice/core/products/menu';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { v4 as uuid } from 'uuid';
import type { Backend } from '../backend/backend';
import type { NamedFile } from '../device/device';
import { useDevice } from '../state';
import { useAction, type Action } from './action';
import { usePickFile } from './pick-file';
import { MENU_KEY } from './products';
import { useBackend, useServerQuery } from './server-query';

interface MenuWriter {
  backend: Backend;
  /** Shows a write at once, since a long menu takes a while to read again. */
  amendMenu: (amend: (menu: Product[]) => Product[]) => void;
  reread: () => Promise<void>;
  /** For an edit that has amended the menu, and need not wait. Even a failed one may have gone through. */
  rereadLater: () => void;
}

function useMenuWriter(): MenuWriter {
  const queryClient = useQueryClient();
  const reread = (): Promise<void> => queryClient.invalidateQueries({ queryKey: MENU_KEY });
  return {
    backend: useBackend(),
    amendMenu: (amend) =>
      queryClient.setQueryData<Product[]>(MENU_KEY, (menu) => menu && amend(menu)),
    reread,
    rereadLater: () => void reread(),
  };
}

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

async function addProduct(
  { backend, amendMenu }: MenuWriter,
  body: ProductDetails,
  key: string,
): Promise<Product> {
  const added = await backend.addProduct({ body, key });
  amendMenu((menu) => [...without(menu, added.id), added]);
  return added;
}

/** In a group that is new to it, it comes last. */
async function changeProduct(
  { backend, amendMenu }: MenuWriter,
  { id, group }: Product,
  details: ProductDetails,
): Promise<Product> {
  const order = details.group === group ? undefined : await gatherGroups(backend);
  const changed = await backend.changeProduct({ id, body: { ...details, order } });
  amendMenu((menu) => menu.map((product) => (product.id === id ? changed : product)));
  return changed;
}

async function deleteProduct({ backend, amendMenu }: MenuWriter, id: string): Promise<void> {
  await gatherGroups(backend);
  await backend.deleteProduct({ id });
  amendMenu((menu) => without(byGroup(menu), id));
}

async function orderProducts({ backend, amendMenu }: MenuWriter, menu: Product[]): Promise<void> {
  await backend.orderProducts({ body: { ids: menu.map(({ id }) => id) } });
  amendMenu(() => menu);
}

/** Adds a product, or changes `former`. */
export function useSaveProduct(
  former: Product | undefined,
  onDone: (saved: Product) => void,
): Action<ProductDetails> {
  const writer = useMenuWriter();
  return useAction((details, key) => {
    const saving = former
      ? changeProduct(writer, former, details)
      : addProduct(writer, details, key);
    return saving.finally(writer.rereadLater);
  }, onDone);
}

export function useDeleteProduct(): (id: string) => Promise<void> {
  const writer = useMenuWriter();
  return (id) => deleteProduct(writer, id).finally(writer.rereadLater);
}

/** It runs with the whole menu, in its new order. */
export function useOrderProducts(onDone: () => void): Action<Product[]> {
  const writer = useMenuWriter();
  return useAction((menu) => orderProducts(writer, menu).finally(writer.rereadLater), onDone);
}

export const useAllSoldItems = (): UseQueryResult<SoldItem[]> =>
  useServerQuery(
    ['all-sold-items'],
    async (backend) => (await backend.listSoldItems({ query: { limit: MAX_PAGE_SIZE } })).items,
  );

/** It skips names that the menu has, so that a second try after a broken one adds nothing twice. */
async function addMissing(backend: Backend, products: ProductDetails[]): Promise<void> {
  const names = new Set((await backend.listProducts({})).items.map(({ name }) => name));
  for (const body of products)
    if (!names.has(body.name)) await backend.addProduct({ body, key: uuid() });
}

export function useAddProducts(onDone: () => void): Action<ProductDetails[]> {
  const { backend, reread } = useMenuWriter();
  return useAction((products) => addMissing(backend, products).finally(reread), onDone);
}

export interface ImportPreview extends ProductImport {
  file: NamedFile;
}

/** Asks for a spreadsheet, and finds out what importing it would do. */
export function usePreviewImport(onPreview: (preview: ImportPreview) => void): Action {
  const backend = useBackend();
  const pickFile = usePickFile();
  return useAction(async () => {
    const file = await pickFile();
    if (!file) return;
    onPreview({
      file,
      ...(await backend.importProducts({ query: { preview: true }, body: file })),
    });
  });
}

export function useImportProducts(onDone: () => void): Action<NamedFile> {
  const { backend, reread } = useMenuWriter();
  return useAction((body) => backend.importProducts({ body }).finally(reread), onDone);
}

export function useExportProducts(): Action {
  const backend = useBackend();
  const device = useDevice();
  return useAction(async () => device.save(await backend.getProductsCsv({})));
}
