import type { Import } from '@einvoice/core/api/import';
import { TEMPLATE_TITLES } from '@einvoice/core/imports/template';
import type { TestShop } from './shop';

/** Our template, with these rows. */
export const orderFile = (rows: string[]) =>
  [Object.values(TEMPLATE_TITLES).join(), ...rows].join('\r\n');

async function afterWork(shop: TestShop, { id }: Import): Promise<Import> {
  await shop.scheduler.run();
  return shop.get(`/v1/imports/${id}`);
}

export const upload = (shop: TestShop, file: string | Buffer): Promise<Import> =>
  shop.ask('POST', '/v1/imports', file, { 'content-type': 'application/octet-stream' });

/** Uploads a file, and gives its import once it has been read. */
export const bring = async (shop: TestShop, file: string | Buffer) =>
  afterWork(shop, await upload(shop, file));

export const answer = async (shop: TestShop, { id }: Import, input: object) =>
  afterWork(shop, await shop.post(`/v1/imports/${id}/input`, input));

export const confirm = async (shop: TestShop, { id }: Import) =>
  afterWork(shop, await shop.post(`/v1/imports/${id}/issue`));

export const ordersOf = async (shop: TestShop, { id }: Import) =>
  (await shop.get(`/v1/imports/${id}/orders?limit=200`)).items;
