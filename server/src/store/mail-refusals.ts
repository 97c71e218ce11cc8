import { SellerTable } from './table';

const SUMMARY = /* sql */ `
  select number, (select count(distinct invoice_id) from mail_refusals where seller_id = :sellerId) as count
  from invoices where id = (
    select invoice_id from mail_refusals where seller_id = :sellerId order by refused_at desc, invoice_id desc limit 1
  )
`;

const DAYS = /* sql */ `
  select distinct (refused_at at time zone interval '+08:00')::date as day
  from mail_refusals where seller_id = :sellerId
`;

/** The addresses that refused an invoice's mail, until mail reaches them or they are given up. */
export class MailRefusals extends SellerTable<'mailRefusals'> {
  protected readonly name = 'mailRefusals';

  /** How many invoices have any, and the number of the latest. */
  async summary(): Promise<{ count: number; number: string } | undefined> {
    return (await this.sql<{ count: number; number: string }>(SUMMARY))[0];
  }

  async days(): Promise<string[]> {
    return (await this.sql<{ day: string }>(DAYS)).map(({ day }) => day);
  }

  async addressesOf(invoiceId: string): Promise<string[]> {
    const refusals = await this.rows().where({ invoiceId }).orderBy('address');
    return refusals.map(({ address }) => address);
  }

  async add(invoiceId: string, address: string, refusedAt: string): Promise<void> {
    await this.upsert({ invoiceId, address, refusedAt }, ['invoiceId', 'address']).merge();
  }

  async clear(invoiceId: string, except: string[] = []): Promise<void> {
    await this.rows().where({ invoiceId }).whereRaw('address <> all (?)', [except]).delete();
  }
}
