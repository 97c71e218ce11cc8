import type { Invoice } from '@einvoice/core/api/invoice';
import type { Winner } from '@einvoice/core/api/winner';
import {
  winnerListParts,
  type WinnerList,
  type WinningInvoice,
} from '../../../../dev/turnkey/lottery';
import type { TestShop } from '../../../../test/support/shop';

export const AFTER_DRAW = '2027-03-29T10:00:00+08:00';

/** A row for an invoice of 15 January 2027 on the member carrier. */
export const row = (
  { number, randomCode }: { number: string; randomCode?: string },
  rest: Partial<WinningInvoice> = {},
): WinningInvoice => ({
  number,
  randomCode,
  date: '20270115',
  totalAmount: 105,
  carrier: { type: 'EG0999', visibleId: 'member', hiddenId: 'member' },
  ...rest,
});

export const listXml = (winners: WinningInvoice[], rest: Partial<WinnerList> = {}) =>
  winnerListParts({ sellerTaxId: '12345675', period: '202702', type: 'A', winners, ...rest }).join(
    '',
  );

export const envelope = (...lists: string[]) =>
  `<InvoiceEnvelope xmlns="urn:GEINV:InvoiceEnvelope:4.1"><InvoicePack>${lists.join('')}</InvoicePack></InvoiceEnvelope>`;

export const upload = (shop: TestShop, file: string | Buffer, type = 'application/octet-stream') =>
  shop.call('POST', '/v1/winners/import', file, { 'content-type': type });

/** By number. */
export const winners = async (shop: TestShop, query = ''): Promise<Winner[]> =>
  (await shop.get(`/v1/winners?${query}`)).items.sort((one: Winner, other: Winner) =>
    one.number.localeCompare(other.number),
  );

export const prizeEvents = async (shop: TestShop, { id }: Invoice) =>
  (await shop.invoice(id)).events
    .filter(({ subject }) => subject === 'prize')
    .map(({ to, by }) => (by ? `${to} by ${by}` : to));
