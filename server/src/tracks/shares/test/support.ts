import { addBranch, BRANCH, WITH_BRANCHES } from '../../../../../test/support/sellers';
import { openShop, type TestShopOptions } from '../../../../../test/support/shop';

export const HEAD = '12345675';
export const SECOND = { taxId: '22099131', name: '範例二店' };
export const PERIOD = '/v1/periods/202702';

export const trackRow = (taxId: string, startNo: number, endNo: number, prefix = 'AB') =>
  `${taxId},07,一般,116/01 ~ 116/02,${prefix},${startNo},${endNo}\n`;

export const importFile = (seller, file: string, query = '') =>
  seller.call('POST', `/v1/tracks/import${query}`, file, { 'content-type': 'text/csv' });

/** Such as `0-399`, lowest first. */
export const rangesOf = async (seller) =>
  (await seller.get('/v1/tracks')).items
    .sort((one, other) => one.startNo - other.startNo)
    .map(({ startNo, endNo }) => `${startNo}-${endNo}`);

/** A head office with AB00000000 to AB00000499, and a branch. It may close its period at any time. */
export async function openChain(options: TestShopOptions = {}) {
  const env = { ...WITH_BRANCHES, EINVOICE_PLATFORM: 'test' };
  const head = await openShop({ track: false, env, ...options });
  const branch = await addBranch(head);
  const [track] = (await importFile(head, trackRow(HEAD, 0, 499))).json().added;
  const assign = async (booklets: number, { id } = track, sellerTaxId = BRANCH.taxId) =>
    (await head.call('POST', `/v1/tracks/${id}/assign`, { sellerTaxId, booklets })).json();
  const takeBack = async (booklets: number, { id }) =>
    (await head.call('POST', `/v1/tracks/${id}/take-back`, { booklets })).json();
  return { head, branch, track, assign, takeBack };
}
