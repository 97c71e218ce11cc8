import { onTestFinished } from 'vitest';
import { createPrinter } from '../../dev/printer/printer';
import { openShop, type TestShopOptions } from './shop';

export const BUSINESS = { type: 'B2B', buyerTaxId: '04595257', buyerName: '買方股份有限公司' };

const pathOf = (document: { id: string }) =>
  `/v1/${'invoiceId' in document ? 'allowances' : 'invoices'}/${document.id}`;

/** A test's shop with a printer named `counter`. Its helpers take an invoice or an allowance. */
export async function openPrintShop(options: TestShopOptions & { paperWidth?: 58 | 80 } = {}) {
  const printer = await createPrinter(options.paperWidth);
  onTestFinished(() => printer.close());
  const shop = await openShop({ ...options, env: { ...printer.env, ...options.env } });

  return Object.assign(shop, {
    printer,
    print: (document: { id: string }, body = {}, headers = {}) =>
      shop.call('POST', `${pathOf(document)}/prints`, body, headers),
    async file(document: { id: string }, name: string) {
      const reply = await shop.call('GET', `${pathOf(document)}/${name}`);
      if (reply.statusCode !== 200) throw new Error(`${name}: ${reply.body}`);
      return reply.rawPayload;
    },
  });
}
